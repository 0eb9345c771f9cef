import type { ListedPayment } from '@rollbook/client/payments/queries';
import { addMonths, type Month, yearOf } from '@rollbook/core/time/days';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../i18n/use-format';
import { Tag } from '../../ui/chips';
import { Column } from '../../ui/layout/stack';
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
  const { paidOn, periodMonth, months, category, refundOf, doubt } = payment;
  const named = (month: Month): string =>
    yearOf(month) === yearOf(paidOn) ? format.monthName(month) : format.month(month);
  const covered = (from: Month): string =>
    months > 1
      ? t('payments.coversMonths', { from: named(from), to: named(addMonths(from, months - 1)) })
      : t('payments.covers', { month: named(from) });
  const details = [
    refundOf && t('payments.refund.name'),
    payer && format.day(paidOn, yearOf(paidOn) === yearOf(today) ? 'short' : 'medium'),
    t(`payments.methods.${payment.method}`),
    category === 'fees' ? periodMonth && covered(periodMonth) : t(`payments.categories.${category}`),
    payment.note,
  ];
  return (
    <ListRow
      title={payer ? t(`payments.payer.${payer.kind}`, { name: payer.name }) : format.day(paidOn)}
      subtitle={details.filter(Boolean).join(t('payments.separator'))}
      trailing={
        <Column gap="xs" style={styles.trailing}>
          <Text variant="figure" tone={refundOf ? 'accent' : undefined}>
            {format.money(payment.amountMinor, payment.currency)}
          </Text>
          {doubt && <Tag label={t(`payments.doubts.tags.${doubt}`)} tone="caution" />}
        </Column>
      }
      onPress={() => router.push(`/payments/${payment.id}`)}
    />
  );
}

const styles = StyleSheet.create({ trailing: { alignItems: 'flex-end', maxWidth: '60%' } });
