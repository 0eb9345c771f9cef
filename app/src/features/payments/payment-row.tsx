import type { ListedPayment } from '@rollbook/client/payments/queries';
import { yearOf } from '@rollbook/core/time/days';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';
import { ListRow } from '../../ui/lists/list-row';
import { Text } from '../../ui/text';
import { useClub } from '../club';

interface Props {
  payment: Omit<ListedPayment, 'payer'>;
  /** Left out in one person's own list, where the day leads. */
  payer?: ListedPayment['payer'];
}

export function PaymentRow({ payment, payer }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const router = useRouter();
  const { today } = useClub();
  const { paidOn, periodMonth } = payment;
  const month =
    periodMonth && (yearOf(periodMonth) === yearOf(paidOn) ? format.monthName(periodMonth) : format.month(periodMonth));
  const details = [
    payer && format.day(paidOn, yearOf(paidOn) === yearOf(today) ? 'short' : 'medium'),
    t(`payments.methods.${payment.method}`),
    month && t('payments.covers', { month }),
    payment.note,
  ];
  return (
    <ListRow
      title={payer ? t(`payments.payer.${payer.kind}`, { name: payer.name }) : format.day(paidOn)}
      subtitle={details.filter(Boolean).join(t('payments.separator'))}
      trailing={<Text variant="figure">{format.money(payment.amountMinor, payment.currency)}</Text>}
      onPress={() => router.push(`/payments/${payment.id}`)}
    />
  );
}
