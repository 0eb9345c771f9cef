import { duesList } from '@rollbook/client/dues/list';
import { type Debt, type Household, searchHouseholds } from '@rollbook/core/dues/households';
import { useRouter } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import { type ReactElement, useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';
import { Button, IconButton } from '../../ui/buttons';
import { EmptyState } from '../../ui/feedback/empty-state';
import { Screen } from '../../ui/layout/screen';
import { useIsWide } from '../../ui/layout/use-is-wide';
import { List } from '../../ui/lists/list';
import { SearchBar } from '../../ui/search-bar';
import { useClubQuery } from '../club';
import { DoubtfulPayments } from '../payments';
import { linesOf } from './dues-lines';
import { DuesRow } from './dues-row';
import { DuesTotal } from './dues-total';
import { NoDues } from './no-dues';
import { RemindDialog } from './remind-dialog';
import { useHouseholds } from './use-households';
import { useSettling } from './use-settling';

const NOBODY: readonly Household[] = [];

export function DuesScreen({ switcher }: { switcher: ReactElement }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const isWide = useIsWide();
  const [typed, setTyped] = useState('');
  const [reminded, setReminded] = useState<Household>();
  const query = useDeferredValue(typed);
  const settling = useSettling();
  const dues = useClubQuery(duesList, useFormat().locale);
  const households = useHouseholds(dues?.households ?? NOBODY);

  const owingIds = new Set(dues?.households.flatMap(({ debts }) => debts.map(({ id }) => id)));
  const isOpen = ({ id }: Debt): boolean => owingIds.has(id) && !settling.settlements.has(id);
  const found = searchHouseholds(households, query);
  // A floating button would cover the rows' own.
  const record = { label: t('payments.record'), icon: Plus, onPress: () => router.push('/payments/new') };

  return (
    <Screen
      title={t('payments.title')}
      scroll={households.length === 0}
      actions={isWide ? <Button {...record} /> : <IconButton filled {...record} />}
      toolbar={
        <>
          {switcher}
          <DoubtfulPayments />
          {households.length > 0 && <SearchBar label={t('dues.search')} value={typed} onChange={setTyped} />}
        </>
      }
    >
      {households.length === 0 ? (
        dues && <NoDues isAnyoneOnPlan={dues.isAnyoneOnPlan} />
      ) : (
        <List
          data={linesOf(found, isOpen)}
          startsOverOn={query}
          keyExtractor={({ id }) => id}
          getItemType={({ kind }) => kind}
          renderItem={({ item }) => <DuesRow line={item} settling={settling} onRemind={setReminded} />}
          ListHeaderComponent={
            found.length > 0 ? <DuesTotal debts={found.flatMap(({ debts }) => debts.filter(isOpen))} /> : null
          }
          ListEmptyComponent={
            <EmptyState
              icon={Search}
              title={t('dues.noMatch.title', { query: query.trim() })}
              message={t('dues.noMatch.message')}
            />
          }
        />
      )}
      {reminded && <RemindDialog household={reminded} onClose={() => setReminded(undefined)} />}
    </Screen>
  );
}
