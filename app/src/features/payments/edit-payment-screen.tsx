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
import { useToast } from '../../ui/feedback/toast';
import { useAttempt } from '../../ui/feedback/use-attempt';
import { useSchemaForm } from '../../ui/forms/use-form';
import { useGoBack } from '../../ui/layout/use-go-back';
import { useClub, useClubQuery } from '../club';
import { PaymentEditor } from './payment-editor';

function EditPayment({ opened, payers }: { opened: Payment; payers: readonly Payer[] }): ReactElement {
  const { t } = useTranslation();
  const { money, numberMarks } = useFormat();
  const { store } = useClub();
  const toast = useToast();
  const attempt = useAttempt();
  const goBack = useGoBack('/payments');
  const [isDeleting, setDeleting] = useState(false);
  const form = useSchemaForm(paymentForm(opened.currency, numberMarks), paymentValuesOf(opened, numberMarks));

  async function remove(): Promise<void> {
    // Unsaved corrections go with the payment, so leaving asks nothing about them.
    form.reset(form.getValues());
    setDeleting(true);
    const undo = await deletePayment(store, opened.id).catch((error: unknown) => {
      setDeleting(false);
      throw error;
    });
    const amount = money(opened.amountMinor, opened.currency);
    toast(t('payments.editor.deleted', { amount }), { label: t('common.undo'), onPress: () => attempt(undo) });
    goBack();
  }

  return (
    <PaymentEditor
      title={t('payments.editor.editTitle')}
      form={form}
      currency={opened.currency}
      payers={payers}
      actions={
        <IconButton
          label={t('payments.editor.delete')}
          icon={Trash}
          tone="accent"
          disabled={isDeleting}
          onPress={() => attempt(remove)}
        />
      }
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
