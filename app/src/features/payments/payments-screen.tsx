import { hasPayments, paymentsIn } from '@rollbook/client/payments/queries';
import { searchByName } from '@rollbook/core/students/names';
import type { Period } from '@rollbook/core/time/days';
import { usualPeriods } from '@rollbook/core/time/periods';
import { useRouter } from 'expo-router';
import Search from 'lucide-react-native/icons/search';
import Wallet from 'lucide-react-native/icons/wallet';
import { type ReactElement, useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../ui/feedback/empty-state';
import { useIsSpread } from '../../ui/layout/use-spread';
import { List } from '../../ui/lists/list';
import { PeriodPager } from '../../ui/periods/period-pager';
import { SearchBar } from '../../ui/search-bar';
import { useClub, useClubQuery } from '../club';
import { PaymentRow } from './payment-row';
import { PaymentTotals } from './payment-totals';
import { PaymentsPage, useRecordAction } from './payments-page';

/** `switcher` leads to the dues, in a club that has them. */
export function PaymentsScreen({ switcher }: { switcher?: ReactElement }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const isSpread = useIsSpread();
  const { today, club, role } = useClub();
  const [chosen, setChosen] = useState<Period>();
  const [typed, setTyped] = useState('');
  const query = useDeferredValue(typed);
  const usual = usualPeriods(today, club.weekStart);
  const period = chosen ?? usual.thisMonth;
  const payments = useClubQuery(paymentsIn, period);
  const hasAny = useClubQuery(hasPayments);
  const found = useMemo(
    () => searchByName(payments ?? [], query, ({ payer, note }) => `${payer.name} ${note ?? ''}`),
    [payments, query],
  );
  const record = useRecordAction();
  const setPrices = { label: t('plans.none'), onPress: () => router.push('/club/plans/new') };

  if (!payments || !hasAny) {
    return (
      <PaymentsPage switcher={switcher} isList={false} hasAction={hasAny !== false}>
        {hasAny === false && (
          <EmptyState
            icon={Wallet}
            title={t('payments.empty.title')}
            message={t('payments.empty.message')}
            action={record}
            otherAction={role === 'owner' && !switcher ? setPrices : undefined}
          />
        )}
      </PaymentsPage>
    );
  }

  const nothing =
    payments.length > 0 ? (
      <EmptyState
        icon={Search}
        title={t('payments.noMatch.title', { query: query.trim() })}
        message={t('payments.noMatch.message')}
      />
    ) : (
      <EmptyState icon={Wallet} title={t('payments.emptyPeriod.title')} message={t('payments.emptyPeriod.message')} />
    );
  return (
    <PaymentsPage
      switcher={switcher}
      pager={<PeriodPager period={period} usual={usual} onChoose={setChosen} />}
      search={<SearchBar label={t('payments.search')} value={typed} onChange={setTyped} />}
      isList
    >
      <List
        data={found}
        startsOverOn={`${period.from} ${period.to} ${query}`}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <PaymentRow payment={item} payer={item.payer} inColumns={isSpread} />}
        ListHeaderComponent={found.length > 0 ? <PaymentTotals payments={found} /> : null}
        ListEmptyComponent={nothing}
      />
    </PaymentsPage>
  );
}
