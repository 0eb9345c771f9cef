import { deletePayment } from '@rollbook/client/payments/actions';
import { refundsOf } from '@rollbook/client/payments/refunds';
import { leftOf } from '@rollbook/core/payments/refunds';
import type { Payment } from '@rollbook/core/tables/tables';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';
import { useConfirm } from '../../ui/feedback/confirm';
import { useAttempt } from '../../ui/feedback/use-attempt';
import { useClosingStep } from '../../ui/forms/use-closing-step';
import { useClub } from '../club';

/** Deletes an editor's payment or refund, with Undo. It asks first if refunds would go too. */
export function useDeletePayment<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  payment: Payment,
): () => Promise<void> {
  const { t } = useTranslation();
  const { money } = useFormat();
  const { store } = useClub();
  const confirm = useConfirm();
  const attempt = useAttempt();
  const close = useClosingStep(form, '/payments');
  const agreesToLose = (refunds: readonly Payment[]): Promise<boolean> =>
    confirm({
      title: t('payments.editor.withRefunds.title'),
      message: t('payments.editor.withRefunds.message', {
        count: refunds.length,
        amount: money(payment.amountMinor - leftOf(payment, refunds), payment.currency),
      }),
      confirmLabel: t('payments.editor.withRefunds.confirm'),
      danger: true,
    });
  return () =>
    attempt(async () => {
      const refunds = await store.read((db) => refundsOf(db, payment.id));
      if (refunds.length > 0 && !(await agreesToLose(refunds))) return;
      const amount = money(Math.abs(payment.amountMinor), payment.currency);
      const message = t(payment.refundOf ? 'payments.refund.deleted' : 'payments.editor.deleted', { amount });
      await close(() => deletePayment(store, payment.id), message);
    });
}
