import { type PaymentInput, payerIdOf } from '@rollbook/core/payments/form';
import { CARRIED_TO_REFUNDS, checkCorrection } from '@rollbook/core/payments/refunds';
import { RuleError } from '@rollbook/core/problems';
import { changedFields, pickFields } from '@rollbook/core/tables/rows';
import type { Payment } from '@rollbook/core/tables/tables';
import type { ClubStore } from '../store/club-store';
import type { Reader } from '../store/reader';
import type { Undo } from '../store/undo';
import { acceptOwnRepeats } from './doubts';
import { refundsOf } from './refunds';

type NewPayment = Pick<PaymentInput, 'payerId' | 'amountMinor' | 'method'> & Partial<PaymentInput>;

async function payerFields(db: Reader, id: string): Promise<Pick<Payment, 'studentId' | 'visitorId'>> {
  if (await db.find('students', id)) return { studentId: id, visitorId: null };
  if (await db.find('visitors', id)) return { studentId: null, visitorId: id };
  throw new RuleError('gone', 'payerId');
}

/** Unless told otherwise, it is paid today and in the club's currency. */
export const recordPayment = (store: ClubStore, { payerId, ...details }: NewPayment): Promise<Payment> =>
  store.write(async (db) => {
    const { id } = await db.create('payments', {
      ...details,
      ...(await payerFields(db, payerId)),
      paidOn: details.paidOn ?? (await db.today()),
    });
    await acceptOwnRepeats(db, [id]);
    return db.get('payments', id);
  });

/** Writes only what differs from `opened`, so a colleague's change that arrived while the form was open survives. */
export const correctPayment = (
  store: ClubStore,
  opened: Payment,
  { payerId = payerIdOf(opened), ...details }: Partial<PaymentInput>,
): Promise<Payment> =>
  store.write(async (db) => {
    const edited = { ...opened, ...details, ...(await payerFields(db, payerId)) };
    const changes = pickFields(edited, changedFields('payments', opened, edited));
    const before = await db.get('payments', opened.id);
    const payment = await db.update('payments', { ...changes, id: opened.id });
    const refunds = await refundsOf(db, payment.id);
    checkCorrection(before, payment, refunds);
    await db.updateAll(
      'payments',
      refunds.map(({ id }) => ({ ...pickFields(payment, CARRIED_TO_REFUNDS), id })),
    );
    return payment;
  });

/** A payment's refunds go with it. */
export const deletePayment = (store: ClubStore, id: string): Promise<Undo> =>
  store.writeWithUndo(async (db) =>
    db.remove('payments', [id, ...(await refundsOf(db, id)).map((refund) => refund.id)]),
  );

/** Says that a payment is no double entry. Its look-alike stays as it is, so that a third is still noticed. */
export const keepAsDistinct = (store: ClubStore, id: string): Promise<Undo> =>
  store.writeWithUndo((db) => db.update('payments', { id, isDistinct: true }));
