import { CARRIED_TO_REFUNDS, checkRefund, type RefundInput } from '@rollbook/core/payments/refunds';
import { RuleError } from '@rollbook/core/problems';
import { changedFields, pickFields } from '@rollbook/core/tables/rows';
import type { Payment } from '@rollbook/core/tables/tables';
import type { ClubStore } from '../store/club-store';
import type { Reader } from '../store/reader';
import { acceptOwnRepeats } from './doubts';

export const refundsOf = (db: Reader, paymentId: string): Promise<Payment[]> =>
  db.rows('payments', 'WHERE refundOf = ? ORDER BY paidOn, id', [paymentId]);

async function refundable(db: Reader, paymentId: string): Promise<Payment> {
  const payment = await db.find('payments', paymentId);
  if (!payment || payment.refundOf) throw new RuleError('refundedPaymentGone');
  return payment;
}

/** Unless told otherwise, the money goes back today and the way that it came. */
export const recordRefund = (
  store: ClubStore,
  paymentId: string,
  { refundedMinor, ...details }: Pick<RefundInput, 'refundedMinor'> & Partial<RefundInput>,
): Promise<Payment> =>
  store.write(async (db) => {
    const payment = await refundable(db, paymentId);
    const entry = { method: payment.method, paidOn: await db.today(), ...details, amountMinor: -refundedMinor };
    checkRefund(entry, payment, await refundsOf(db, paymentId));
    const { id } = await db.create('payments', {
      ...entry,
      ...pickFields(payment, CARRIED_TO_REFUNDS),
      refundOf: paymentId,
    });
    await acceptOwnRepeats(db, [id]);
    return db.get('payments', id);
  });

/** Writes what differs from `opened`, and brings the refund back in line with a payment that was changed elsewhere. */
export const correctRefund = (
  store: ClubStore,
  opened: Payment,
  { refundedMinor = -opened.amountMinor, ...details }: Partial<RefundInput>,
): Promise<Payment> =>
  store.write(async (db) => {
    const payment = await refundable(db, opened.refundOf ?? '');
    const edited = { ...opened, ...details, amountMinor: -refundedMinor };
    const refund = await db.update('payments', {
      ...pickFields(edited, changedFields('payments', opened, edited)),
      ...pickFields(payment, CARRIED_TO_REFUNDS),
      id: opened.id,
    });
    const others = (await refundsOf(db, payment.id)).filter(({ id }) => id !== refund.id);
    checkRefund(refund, payment, others);
    return refund;
  });
