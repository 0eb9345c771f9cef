import { duesList } from '@rollbook/client/dues/list';
import { type Debt, type Household, searchHouseholds } from '@rollbook/core/dues/households';
import Search from 'lucide-react-native/icons/search';
import { type ReactElement, useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';
import { EmptyState } from '../../ui/feedback/empty-state';
import { List } from '../../ui/lists/list';
import { SearchBar } from '../../ui/search-bar';
import { useClubQuery } from '../club';
import { PaymentsPage } from '../payments';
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
  const [typed, setTyped] = useState('');
  const [reminded, setReminded] = useState<Household>();
  const query = useDeferredValue(typed);
  const settling = useSettling();
  const dues = useClubQuery(duesList, useFormat().locale);
  const households = useHouseholds(dues?.households ?? NOBODY);

  const owingIds = new Set(dues?.households.flatMap(({ debts }) => debts.map(({ id }) => id)));
  const isOpen = ({ id }: Debt): boolean => owingIds.has(id) && !settling.settlements.has(id);
  const found = searchHouseholds(households, query);

  return (
    <PaymentsPage
      switcher={switcher}
      search={households.length > 0 && <SearchBar label={t('dues.search')} value={typed} onChange={setTyped} />}
      isList={households.length > 0}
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
    </PaymentsPage>
  );
}
