import { hasPayments, paymentsIn } from '@rollbook/client/payments/queries';
import { searchByName } from '@rollbook/core/students/names';
import type { Period } from '@rollbook/core/time/days';
import { usualPeriods } from '@rollbook/core/time/periods';
import { useRouter } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import Wallet from 'lucide-react-native/icons/wallet';
import { type ReactElement, useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconButton } from '../../ui/buttons';
import { EmptyState } from '../../ui/feedback/empty-state';
import { Screen } from '../../ui/layout/screen';
import { useIsWide } from '../../ui/layout/use-is-wide';
import { List } from '../../ui/lists/list';
import { PeriodPager } from '../../ui/periods/period-pager';
import { SearchBar } from '../../ui/search-bar';
import { useClub, useClubQuery } from '../club';
import { DoubtfulPayments } from './doubtful-payments';
import { PaymentRow } from './payment-row';
import { PaymentTotals } from './payment-totals';

/** `switcher` leads to the dues, in a club that has them. */
export function PaymentsScreen({ switcher }: { switcher?: ReactElement }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const isWide = useIsWide();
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
  const title = t('payments.title');
  const record = { label: t('payments.record'), icon: Plus, onPress: () => router.push('/payments/new') };

  const setPrices = { label: t('plans.none'), onPress: () => router.push('/club/plans/new') };

  if (!payments || !hasAny) {
    return (
      <Screen title={title} toolbar={switcher}>
        {hasAny === false && (
          <EmptyState
            icon={Wallet}
            title={t('payments.empty.title')}
            message={t('payments.empty.message')}
            action={record}
            otherAction={role === 'owner' && !switcher ? setPrices : undefined}
          />
        )}
      </Screen>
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
    <Screen
      title={title}
      scroll={false}
      toolbar={
        <>
          {switcher}
          <DoubtfulPayments />
          <PeriodPager period={period} usual={usual} onChoose={setChosen} />
          <SearchBar label={t('payments.search')} value={typed} onChange={setTyped} />
        </>
      }
      actions={isWide ? <Button {...record} /> : <IconButton {...record} filled />}
    >
      <List
        data={found}
        startsOverOn={`${period.from} ${period.to} ${query}`}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <PaymentRow payment={item} payer={item.payer} />}
        ListHeaderComponent={found.length > 0 ? <PaymentTotals payments={found} /> : null}
        ListEmptyComponent={nothing}
      />
    </Screen>
  );
}
