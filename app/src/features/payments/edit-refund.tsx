import { correctRefund } from '@rollbook/client/payments/refunds';
import { refundForm, refundValuesOf } from '@rollbook/core/payments/refunds';
import type { Payment } from '@rollbook/core/tables/tables';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';
import { IconButton } from '../../ui/buttons';
import { useSchemaForm } from '../../ui/forms/use-form';
import { useClub } from '../club';
import { DoubtNotice } from './doubt-notice';
import { PaymentActions } from './payment-actions';
import { RefundEditor } from './refund-editor';
import { useDeletePayment } from './use-delete-payment';

export function EditRefund({ opened, paymentId }: { opened: Payment; paymentId: string }): ReactElement {
  const { t } = useTranslation();
  const { numberMarks } = useFormat();
  const { store } = useClub();
  const form = useSchemaForm(refundForm(opened.currency, numberMarks), refundValuesOf(opened, numberMarks));
  const remove = useDeletePayment(form, opened);
  return (
    <RefundEditor
      title={t('payments.refund.editTitle')}
      form={form}
      paymentId={paymentId}
      currency={opened.currency}
      actions={<IconButton label={t('payments.refund.delete')} icon={Trash} tone="accent" onPress={remove} />}
      onSave={(input) => correctRefund(store, opened, input)}
    >
      <DoubtNotice paymentId={opened.id} onDelete={remove} />
      <PaymentActions payment={opened} isEdited={form.formState.isDirty} />
    </RefundEditor>
  );
}
