import type { Payer } from '@rollbook/client/payments/queries';
import { type PaymentInput, type PaymentValues, paymentInputOf } from '@rollbook/core/payments/form';
import { PAYMENT_METHODS } from '@rollbook/core/tables/payments';
import { monthOf } from '@rollbook/core/time/days';
import { type ReactElement, type ReactNode, useMemo, useRef } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';
import { ChoiceField } from '../../ui/forms/choice-field';
import { DayField } from '../../ui/forms/day-field';
import { FieldRow } from '../../ui/forms/form';
import { FormScreen } from '../../ui/forms/form-screen';
import { MoneyField } from '../../ui/forms/money-field';
import { MonthField } from '../../ui/forms/month-field';
import { SelectField } from '../../ui/forms/select-field';
import { TextField } from '../../ui/forms/text-field';
import { useSave } from '../../ui/forms/use-save';
import { useGoBack } from '../../ui/layout/use-go-back';
import { useClub } from '../club';

interface Props {
  title: string;
  form: UseFormReturn<PaymentValues>;
  currency: string;
  payers: readonly Payer[];
  actions?: ReactNode;
  onSave(input: PaymentInput): Promise<unknown>;
}

export function PaymentEditor({ title, form, currency, payers, actions, onSave }: Props): ReactElement {
  const { t } = useTranslation();
  const { numberMarks } = useFormat();
  const { today } = useClub();
  const goBack = useGoBack('/payments');
  // On a phone the editor can still be tapped while it slides away.
  const isSaved = useRef(false);
  const save = useSave(form, async (values) => {
    if (isSaved.current) return;
    await onSave(paymentInputOf(values, currency, numberMarks));
    isSaved.current = true;
    goBack();
  });
  const payerOptions = useMemo(
    () => payers.map(({ id, name, kind }) => ({ value: id, label: t(`payments.payer.${kind}`, { name }) })),
    [payers, t],
  );
  const methods = PAYMENT_METHODS.map((value) => ({ value, label: t(`payments.methods.${value}`) }));
  const { control } = form;
  return (
    <FormScreen title={title} back="/payments" actions={actions} form={form} save={save}>
      <SelectField control={control} name="payerId" label={t('payments.editor.payer')} options={payerOptions} />
      <FieldRow>
        <MoneyField control={control} name="amount" label={t('payments.editor.amount')} currency={currency} />
        <DayField control={control} name="paidOn" label={t('payments.editor.date')} />
      </FieldRow>
      <ChoiceField control={control} name="method" label={t('payments.editor.method')} options={methods} />
      <MonthField
        control={control}
        name="periodMonth"
        label={t('payments.editor.month')}
        optional
        near={monthOf(today)}
      />
      <TextField control={control} name="note" label={t('payments.editor.note')} optional multiline />
    </FormScreen>
  );
}
