import { correctPayment, deletePayment } from '@rollbook/client/payments/actions';
import { findPayment, listPayers, type Payer } from '@rollbook/client/payments/queries';
import { paymentForm, paymentValuesOf } from '@rollbook/core/payments/form';
import type { Payment } from '@rollbook/core/tables/tables';
import { useLocalSearchParams } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import Wallet from 'lucide-react-native/icons/wallet';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';
import { IconButton } from '../../ui/buttons';
import { GoneScreen } from '../../ui/feedback/gone-screen';
import { useClosingStep } from '../../ui/forms/use-closing-step';
import { useSchemaForm } from '../../ui/forms/use-form';
import { useClub, useClubQuery } from '../club';
import { PaymentEditor } from './payment-editor';

function EditPayment({ opened, payers }: { opened: Payment; payers: readonly Payer[] }): ReactElement {
  const { t } = useTranslation();
  const { money, numberMarks } = useFormat();
  const { store } = useClub();
  const form = useSchemaForm(paymentForm(opened.currency, numberMarks), paymentValuesOf(opened, numberMarks));
  const close = useClosingStep(form, '/payments');
  const amount = money(opened.amountMinor, opened.currency);
  const remove = (): Promise<void> =>
    close(() => deletePayment(store, opened.id), t('payments.editor.deleted', { amount }));

  return (
    <PaymentEditor
      title={t('payments.editor.editTitle')}
      form={form}
      currency={opened.currency}
      payers={payers}
      actions={<IconButton label={t('payments.editor.delete')} icon={Trash} tone="accent" onPress={remove} />}
      onSave={(input) => correctPayment(store, opened, input)}
    />
  );
}

function MissingPayment(): ReactElement {
  const { t } = useTranslation();
  return <GoneScreen title={t('payments.editor.editTitle')} subject="payments" icon={Wallet} home="/payments" />;
}

export function EditPaymentScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const payment = useClubQuery(findPayment, id);
  const payers = useClubQuery(listPayers, useFormat().locale);
  // The form keeps the payment as first read, so that no sync changes or closes it under the typist.
  const [opened, setOpened] = useState(payment);
  if (payment && !opened) setOpened(payment);
  if (opened) return payers && <EditPayment opened={opened} payers={payers} />;
  return payment === null && <MissingPayment />;
}
