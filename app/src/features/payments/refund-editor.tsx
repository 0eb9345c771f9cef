import { listedPayment } from '@rollbook/client/payments/queries';
import { type RefundInput, type RefundValues, refundInputOf } from '@rollbook/core/payments/refunds';
import type { ReactElement, ReactNode } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';
import { DayField } from '../../ui/forms/day-field';
import { FieldRow } from '../../ui/forms/form';
import { FormScreen } from '../../ui/forms/form-screen';
import { MoneyField } from '../../ui/forms/money-field';
import { TextField } from '../../ui/forms/text-field';
import { useSaveAndLeave } from '../../ui/forms/use-save-and-leave';
import { Section } from '../../ui/layout/section';
import { useClubQuery } from '../club';
import { MethodField } from './method-field';
import { PaymentRow } from './payment-row';

interface Props {
  title: string;
  form: UseFormReturn<RefundValues>;
  paymentId: string;
  currency: string;
  /** Stands under the payment. */
  note?: string;
  actions?: ReactNode;
  /** Stands above the fields. */
  children?: ReactNode;
  onSave(input: RefundInput): Promise<unknown>;
}

export function RefundEditor({ form, paymentId, currency, note, children, onSave, ...header }: Props): ReactElement {
  const { t } = useTranslation();
  const { numberMarks } = useFormat();
  const payment = useClubQuery(listedPayment, paymentId);
  const save = useSaveAndLeave(form, '/payments', (values) => onSave(refundInputOf(values, currency, numberMarks)));
  const { control } = form;
  return (
    <FormScreen {...header} back="/payments" form={form} save={save}>
      {children}
      {payment && (
        <Section title={t('payments.refund.of')} note={note}>
          <PaymentRow payment={payment} payer={payment.payer} />
        </Section>
      )}
      <FieldRow>
        <MoneyField control={control} name="amount" label={t('payments.refund.amount')} currency={currency} />
        <DayField control={control} name="paidOn" label={t('payments.editor.date')} hint={t('payments.refund.dated')} />
      </FieldRow>
      <MethodField control={control} name="method" label={t('payments.refund.method')} />
      <TextField control={control} name="note" label={t('payments.editor.note')} optional multiline />
    </FormScreen>
  );
}
