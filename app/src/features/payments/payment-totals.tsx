import type { ListedPayment } from '@rollbook/client/payments/queries';
import { totalsByCurrency } from '@rollbook/core/money/totals';
import { totalsByMethod } from '@rollbook/core/payments/methods';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../i18n/use-format';
import { Column, Row } from '../../ui/layout/stack';
import { Text } from '../../ui/text';
import { useColors } from '../../ui/theme/use-colors';

export function PaymentTotals({ payments }: { payments: readonly Omit<ListedPayment, 'payer'>[] }): ReactElement {
  const { t } = useTranslation();
  const { money, list } = useFormat();
  const colors = useColors();
  const totals = useMemo(() => totalsByMethod(payments), [payments]);
  const refunds = payments.filter(({ refundOf }) => refundOf);
  const counts = [
    t('payments.count', { count: payments.length - refunds.length }),
    ...(refunds.length > 0 ? [t('payments.refundCount', { count: refunds.length })] : []),
  ];
  const refunded = totalsByCurrency(refunds).map(({ amountMinor, currency }) => money(-amountMinor, currency));
  return (
    <Column
      padded
      gap="sm"
      role="group"
      aria-label={t('payments.totals')}
      style={[styles.totals, { backgroundColor: colors.surface, borderColor: colors.outline }]}
    >
      <Text variant="label" tone="muted">
        {counts.join(t('payments.separator'))}
      </Text>
      {totals.map(({ amountMinor, currency, methods }) => (
        <Row key={currency} wrap gap="md" style={styles.currency}>
          <Text variant="display">{money(amountMinor, currency)}</Text>
          <Row wrap gap="lg" style={styles.methods}>
            {methods.map((part) => (
              <View key={part.method}>
                <Text variant="small" tone="muted">
                  {t(`payments.methods.${part.method}`)}
                </Text>
                <Text variant="strong">{money(part.amountMinor, currency)}</Text>
              </View>
            ))}
          </Row>
        </Row>
      ))}
      {refunded.length > 0 && (
        <Text variant="small" tone="muted">
          {t('payments.refunded', { amount: list(refunded) })}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  totals: { borderBottomWidth: 1 },
  currency: { justifyContent: 'space-between' },
  methods: { flexShrink: 1 },
});
