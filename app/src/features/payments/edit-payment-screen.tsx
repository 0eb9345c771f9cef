import { correctPayment } from '@rollbook/client/payments/actions';
import { findPayment, listPayers, type Payer } from '@rollbook/client/payments/queries';
import { paymentForm, paymentValuesOf } from '@rollbook/core/payments/form';
import type { Payment } from '@rollbook/core/tables/tables';
import { useLocalSearchParams } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';
import { IconButton } from '../../ui/buttons';
import { useFirstFound } from '../../ui/forms/use-first-found';
import { useSchemaForm } from '../../ui/forms/use-form';
import { useClub, useClubQuery } from '../club';
import { DoubtNotice } from './doubt-notice';
import { EditRefund } from './edit-refund';
import { MissingPayment } from './missing-payment';
import { PaymentActions } from './payment-actions';
import { PaymentEditor } from './payment-editor';
import { useDeletePayment } from './use-delete-payment';

function EditPayment({ opened, payers }: { opened: Payment; payers: readonly Payer[] }): ReactElement {
  const { t } = useTranslation();
  const { numberMarks } = useFormat();
  const { store } = useClub();
  const form = useSchemaForm(paymentForm(opened.currency, numberMarks), paymentValuesOf(opened, numberMarks));
  const remove = useDeletePayment(form, opened);
  return (
    <PaymentEditor
      title={t('payments.editor.editTitle')}
      form={form}
      currency={opened.currency}
      payers={payers}
      actions={<IconButton label={t('payments.editor.delete')} icon={Trash} tone="accent" onPress={remove} />}
      onSave={(input) => correctPayment(store, opened, input)}
    >
      <DoubtNotice paymentId={opened.id} onDelete={remove} />
      <PaymentActions payment={opened} isEdited={form.formState.isDirty} />
    </PaymentEditor>
  );
}

export function EditPaymentScreen(): ReactNode {
  const { t } = useTranslation();
  const opened = useFirstFound(useClubQuery(findPayment, useLocalSearchParams<{ id: string }>().id));
  const payers = useClubQuery(listPayers, useFormat().locale);
  if (opened === null) return <MissingPayment title={t('payments.editor.editTitle')} />;
  if (opened?.refundOf) return <EditRefund opened={opened} paymentId={opened.refundOf} />;
  return opened && payers && <EditPayment opened={opened} payers={payers} />;
}
