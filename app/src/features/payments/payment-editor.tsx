import { hasFeePlans } from '@rollbook/client/dues/accounts';
import type { Payer } from '@rollbook/client/payments/queries';
import { type PaymentInput, type PaymentValues, paymentInputOf } from '@rollbook/core/payments/form';
import { PAYMENT_CATEGORIES } from '@rollbook/core/tables/payments';
import { monthOf } from '@rollbook/core/time/days';
import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';
import { DayField } from '../../ui/forms/day-field';
import { FieldRow } from '../../ui/forms/form';
import { FormScreen } from '../../ui/forms/form-screen';
import { MoneyField } from '../../ui/forms/money-field';
import { MonthField } from '../../ui/forms/month-field';
import { NumberField } from '../../ui/forms/number-field';
import { SelectField } from '../../ui/forms/select-field';
import { TextField } from '../../ui/forms/text-field';
import { useSaveAndLeave } from '../../ui/forms/use-save-and-leave';
import { useClub, useClubQuery } from '../club';
import { useStudentName } from '../namesakes';
import { MethodField } from './method-field';

interface Props {
  title: string;
  form: UseFormReturn<PaymentValues>;
  currency: string;
  payers: readonly Payer[];
  actions?: ReactNode;
  /** Stands above the fields. */
  children?: ReactNode;
  /** Save waits for it, or a quick tap would store the values of the payer chosen before. */
  untilFilled?(): Promise<unknown>;
  onSave(input: PaymentInput): Promise<unknown>;
}

/** Stays true, so that a field does not vanish while it is being corrected. */
function useHasBeen(isSo: boolean): boolean {
  const [hasBeen, setHasBeen] = useState(isSo);
  if (isSo && !hasBeen) setHasBeen(true);
  return hasBeen;
}

export function PaymentEditor({
  form,
  currency,
  payers,
  children,
  untilFilled,
  onSave,
  ...header
}: Props): ReactElement {
  const { t } = useTranslation();
  const nameOf = useStudentName();
  const { numberMarks } = useFormat();
  const { today } = useClub();
  const save = useSaveAndLeave(form, '/payments', (values) => onSave(paymentInputOf(values, currency, numberMarks)));
  async function submit(): Promise<void> {
    await untilFilled?.();
    await save.submit();
  }
  const payerOptions = useMemo(
    () =>
      payers.map((payer) => ({ value: payer.id, label: t(`payments.payer.${payer.kind}`, { name: nameOf(payer) }) })),
    [payers, t, nameOf],
  );
  const categories = PAYMENT_CATEGORIES.map((value) => ({ value, label: t(`payments.categories.${value}`) }));
  const { control } = form;
  const [category, periodMonth, months] = useWatch({ control, name: ['category', 'periodMonth', 'months'] });
  const hasPlans = !!useClubQuery(hasFeePlans);
  const showsCategory = useHasBeen(hasPlans || category !== 'fees');
  const showsMonths = useHasBeen(hasPlans || months !== 1);
  return (
    <FormScreen {...header} back="/payments" form={form} save={{ ...save, submit }}>
      {children}
      <SelectField control={control} name="payerId" label={t('payments.editor.payer')} options={payerOptions} />
      <FieldRow>
        <MoneyField control={control} name="amount" label={t('payments.editor.amount')} currency={currency} />
        <DayField control={control} name="paidOn" label={t('payments.editor.date')} />
      </FieldRow>
      <MethodField control={control} name="method" label={t('payments.editor.method')} />
      {showsCategory && (
        <SelectField control={control} name="category" label={t('payments.editor.category')} options={categories} />
      )}
      {category === 'fees' && (
        <>
          <MonthField
            control={control}
            name="periodMonth"
            label={t('payments.editor.month')}
            optional
            near={monthOf(today)}
          />
          {periodMonth && showsMonths && (
            <NumberField control={control} name="months" label={t('payments.editor.months')} />
          )}
        </>
      )}
      <TextField control={control} name="note" label={t('payments.editor.note')} optional multiline />
    </FormScreen>
  );
}
