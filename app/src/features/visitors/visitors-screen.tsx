import { type ListedVisitor, listVisitors } from '@rollbook/client/visitors/queries';
import { totalsByCurrency } from '@rollbook/core/money/totals';
import { searchByName } from '@rollbook/core/students/names';
import { dayOf } from '@rollbook/core/time/days';
import { useRouter } from 'expo-router';
import DoorOpen from 'lucide-react-native/icons/door-open';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';
import { EmptyState } from '../../ui/feedback/empty-state';
import { Screen } from '../../ui/layout/screen';
import { Column } from '../../ui/layout/stack';
import { List } from '../../ui/lists/list';
import { ListRow } from '../../ui/lists/list-row';
import { Monogram } from '../../ui/lists/monogram';
import { SearchBar } from '../../ui/search-bar';
import { Text } from '../../ui/text';
import { useClubQuery } from '../club';

function VisitorRow({ visitor: { id, name, visits, payments } }: { visitor: ListedVisitor }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const router = useRouter();
  const [last] = visits;
  const paid = totalsByCurrency(payments).map(({ amountMinor, currency }) => format.money(amountMinor, currency));
  return (
    <ListRow
      leading={<Monogram name={name} />}
      title={name}
      subtitle={
        last
          ? t('visitors.summary', { count: visits.length, day: format.day(dayOf(last.startsAt)) })
          : t('visitors.noVisits')
      }
      trailing={paid.length > 0 && <Text variant="small">{format.list(paid)}</Text>}
      chevron
      onPress={() => router.push(`/students/visitors/${id}`)}
    />
  );
}

export function VisitorsScreen(): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const visitors = useClubQuery(listVisitors);
  const found = searchByName(visitors ?? [], query, ({ name, contact }) => `${name} ${contact ?? ''}`);
  const hasVisitors = !!visitors?.length;
  return (
    <Screen
      title={t('visitors.title')}
      back="/students"
      scroll={false}
      toolbar={hasVisitors && <SearchBar label={t('visitors.search')} value={query} onChange={setQuery} />}
    >
      {visitors?.length === 0 && (
        <EmptyState icon={DoorOpen} title={t('visitors.empty.title')} message={t('visitors.empty.message')} />
      )}
      {hasVisitors && found.length === 0 && (
        <Column padded>
          <Text tone="muted">{t('common.noMatches')}</Text>
        </Column>
      )}
      {hasVisitors && (
        <List
          startsOverOn={query}
          data={found}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => <VisitorRow visitor={item} />}
        />
      )}
    </Screen>
  );
}
