import { findPayment } from '@rollbook/client/payments/queries';
import { recordRefund, refundsOf } from '@rollbook/client/payments/refunds';
import { leftOf, type RefundInput, refundForm, refundValuesOf } from '@rollbook/core/payments/refunds';
import type { Payment } from '@rollbook/core/tables/tables';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';
import { useToast } from '../../ui/feedback/toast';
import { useFirstFound } from '../../ui/forms/use-first-found';
import { useSchemaForm } from '../../ui/forms/use-form';
import { useClub, useClubQuery } from '../club';
import { MissingPayment } from './missing-payment';
import { RefundEditor } from './refund-editor';

function NewRefund({ payment, leftMinor }: { payment: Payment; leftMinor: number }): ReactElement {
  const { t } = useTranslation();
  const { money, numberMarks } = useFormat();
  const { store, today } = useClub();
  const toast = useToast();
  const { id, currency, method } = payment;
  const form = useSchemaForm(
    refundForm(currency, numberMarks),
    refundValuesOf({ amountMinor: leftMinor, currency, method, paidOn: today, note: null }, numberMarks),
  );
  async function record(input: RefundInput): Promise<void> {
    await recordRefund(store, id, input);
    toast(t('payments.refund.recorded', { amount: money(input.refundedMinor, currency) }));
  }
  return (
    <RefundEditor
      title={t('payments.refund.record')}
      form={form}
      paymentId={id}
      currency={currency}
      note={t('payments.refund.most', { amount: money(leftMinor, currency) })}
      onSave={record}
    />
  );
}

export function NewRefundScreen(): ReactNode {
  const { t } = useTranslation();
  const { paymentId = '' } = useLocalSearchParams<{ paymentId?: string }>();
  const payment = useFirstFound(useClubQuery(findPayment, paymentId));
  const refunds = useClubQuery(refundsOf, paymentId);
  if (payment === null) return <MissingPayment title={t('payments.refund.record')} />;
  return payment && refunds && <NewRefund payment={payment} leftMinor={Math.max(0, leftOf(payment, refunds))} />;
}
