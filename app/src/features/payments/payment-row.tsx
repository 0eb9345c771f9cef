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
import { RowCell } from '../../ui/lists/row-cell';
import { Text } from '../../ui/text';
import { useClub } from '../club';
import { useStudentName } from '../namesakes';

interface Props {
  payment: Omit<ListedPayment, 'payer'>;
  /** Left out in one person's own list, where the day leads. */
  payer?: ListedPayment['payer'];
  /** Sets the details side by side, as in a table. */
  inColumns?: boolean;
}

export function PaymentRow({ payment, payer, inColumns }: Props): ReactElement {
  const { t } = useTranslation();
  const nameOf = useStudentName();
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
  const joined = (...parts: (string | null | undefined)[]): string =>
    parts.filter(Boolean).join(t('payments.separator'));
  const refund = refundOf && t('payments.refund.name');
  const day = payer && format.day(paidOn, yearOf(paidOn) === yearOf(today) ? 'short' : 'medium');
  const method = t(`payments.methods.${payment.method}`);
  const purpose = category === 'fees' ? periodMonth && covered(periodMonth) : t(`payments.categories.${category}`);
  return (
    <ListRow
      title={payer ? t(`payments.payer.${payer.kind}`, { name: nameOf(payer) }) : format.day(paidOn)}
      subtitle={inColumns ? null : joined(refund, day, method, purpose, payment.note)}
      trailing={
        <>
          {inColumns && (
            <>
              <RowCell text={day} width={110} />
              <RowCell text={method} width={120} />
              <RowCell text={joined(refund, purpose, payment.note)} width={250} />
            </>
          )}
          <Column gap="xs" style={[styles.trailing, inColumns && styles.amountColumn]}>
            <Text variant="figure" tone={refundOf ? 'accent' : undefined}>
              {format.money(payment.amountMinor, payment.currency)}
            </Text>
            {doubt && <Tag label={t(`payments.doubts.tags.${doubt}`)} tone="caution" />}
          </Column>
        </>
      }
      onPress={() => router.push(`/payments/${payment.id}`)}
    />
  );
}

const styles = StyleSheet.create({
  trailing: { alignItems: 'flex-end', maxWidth: '60%' },
  amountColumn: { minWidth: 150 },
});
