import { deletePayment, recordPayment } from '@rollbook/client/payments/actions';
import { amountText } from '@rollbook/core/money/amounts';
import { amountField, amountOf, type PaymentInput } from '@rollbook/core/payments/form';
import { payments } from '@rollbook/core/tables/payments';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { useFormat } from '../../i18n/use-format';
import { Chip } from '../../ui/chips';
import { useUndoOffer } from '../../ui/feedback/use-undoable';
import { FormDialog } from '../../ui/forms/form-dialog';
import { MoneyField } from '../../ui/forms/money-field';
import { useSchemaForm } from '../../ui/forms/use-form';
import { useSave } from '../../ui/forms/use-save';
import { Row } from '../../ui/layout/stack';
import { useClub } from '../club';
import { MethodField } from '../payments';

interface Props {
  title: string;
  name: string;
  /** As the form opens. Its amount and method can be changed. */
  fee: Pick<PaymentInput, 'payerId' | 'amountMinor' | 'method'> & Partial<PaymentInput>;
  prices?: readonly { name: string; amountMinor: number }[];
  onClose(): void;
  children: ReactNode;
}

/** Takes a fee at the door, over the roll. */
export function FeeDialog({ title, name, fee, prices = [], onClose, children }: Props): ReactElement {
  const { t } = useTranslation();
  const { money, numberMarks } = useFormat();
  const { store, club } = useClub();
  const offerUndo = useUndoOffer();
  const { currency } = club;
  const textOf = (amountMinor: number): string => amountText({ amountMinor, currency }, numberMarks);
  const form = useSchemaForm(object({ amount: amountField(currency, numberMarks), method: payments.fields.method }), {
    amount: textOf(fee.amountMinor),
    method: fee.method,
  });
  const save = useSave(form, async ({ amount, method }) => {
    const amountMinor = amountOf(amount, currency, numberMarks);
    const { id } = await recordPayment(store, { ...fee, amountMinor, method });
    offerUndo(t('dues.roll.recorded', { name, amount: money(amountMinor, currency) }), () => deletePayment(store, id));
    onClose();
  });
  return (
    <FormDialog title={title} intro={children} save={save} saveLabel={t('dues.paid')} onClose={onClose}>
      {prices.length > 1 && (
        <Row wrap>
          {prices.map((price) => (
            <Chip
              key={price.name}
              label={t('dues.roll.planPrice', { name: price.name, amount: money(price.amountMinor, currency) })}
              onPress={() => form.setValue('amount', textOf(price.amountMinor), { shouldValidate: true })}
            />
          ))}
        </Row>
      )}
      <MoneyField control={form.control} name="amount" label={t('payments.editor.amount')} currency={currency} />
      <MethodField control={form.control} name="method" label={t('payments.editor.method')} />
    </FormDialog>
  );
}
