import { recordFamilyPayment } from '@rollbook/client/families/actions';
import type { FamilyAccount } from '@rollbook/client/families/queries';
import { familyPaymentForm } from '@rollbook/core/families/forms';
import { likelyAmount, likelySharers } from '@rollbook/core/families/split';
import { amountText } from '@rollbook/core/money/amounts';
import { amountOf } from '@rollbook/core/payments/form';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';
import { useUndoOffer } from '../../ui/feedback/use-undoable';
import { DayField } from '../../ui/forms/day-field';
import { FieldRow } from '../../ui/forms/form';
import { FormScreen } from '../../ui/forms/form-screen';
import { MoneyField } from '../../ui/forms/money-field';
import { TextField } from '../../ui/forms/text-field';
import { useSchemaForm } from '../../ui/forms/use-form';
import { useSaveAndLeave } from '../../ui/forms/use-save-and-leave';
import { useClub } from '../club';
import { MethodField } from '../payments';
import { SplitPreview } from './split-preview';
import { WithFamily } from './with-family';

function FamilyPayment({ family: { id, payerName, members, lastMethod } }: { family: FamilyAccount }): ReactElement {
  const { t } = useTranslation();
  const { money, numberMarks } = useFormat();
  const { store, club, today } = useClub();
  const { currency } = club;
  const offerUndo = useUndoOffer();
  const likelyMinor = likelyAmount(members, today);
  const form = useSchemaForm(familyPaymentForm(currency, numberMarks), {
    amount: likelyMinor > 0 ? amountText({ amountMinor: likelyMinor, currency }, numberMarks) : '',
    method: lastMethod,
    paidOn: today,
    note: null,
    studentIds: likelySharers(members),
  });
  const save = useSaveAndLeave(form, '/payments', async ({ amount, ...details }) => {
    const amountMinor = amountOf(amount, currency, numberMarks);
    const undo = await recordFamilyPayment(store, { ...details, familyId: id, amountMinor });
    offerUndo(t('payments.editor.recorded', { amount: money(amountMinor, currency) }), undo);
  });
  const { control } = form;
  return (
    <FormScreen
      title={t('payments.record')}
      subtitle={payerName}
      back={`/students/families/${id}`}
      form={form}
      save={save}
    >
      <FieldRow>
        <MoneyField control={control} name="amount" label={t('payments.editor.amount')} currency={currency} />
        <DayField control={control} name="paidOn" label={t('payments.editor.date')} />
      </FieldRow>
      <SplitPreview control={control} members={members} />
      <MethodField control={control} name="method" label={t('payments.editor.method')} />
      <TextField control={control} name="note" label={t('payments.editor.note')} optional multiline />
    </FormScreen>
  );
}

export const FamilyPaymentScreen = (): ReactElement => <WithFamily screen={FamilyPayment} />;
