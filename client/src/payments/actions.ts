import { type PaymentInput, payerIdOf } from '@rollbook/core/payments/form';
import { RuleError } from '@rollbook/core/problems';
import { changedFields, pickFields } from '@rollbook/core/tables/rows';
import type { Payment } from '@rollbook/core/tables/tables';
import type { ClubStore } from '../store/club-store';
import type { Reader } from '../store/reader';
import type { Undo } from '../store/undo';

type NewPayment = Pick<PaymentInput, 'payerId' | 'amountMinor' | 'method'> & Partial<PaymentInput>;

async function payerFields(db: Reader, id: string): Promise<Pick<Payment, 'studentId' | 'visitorId'>> {
  if (await db.find('students', id)) return { studentId: id, visitorId: null };
  if (await db.find('visitors', id)) return { studentId: null, visitorId: id };
  throw new RuleError('gone', 'payerId');
}

/** Unless told otherwise, it is paid today and in the club's currency. */
export const recordPayment = (store: ClubStore, { payerId, ...details }: NewPayment): Promise<Payment> =>
  store.write(async (db) =>
    db.create('payments', {
      ...details,
      ...(await payerFields(db, payerId)),
      paidOn: details.paidOn ?? (await db.today()),
    }),
  );

/** Writes only what differs from `opened`, so a colleague's change that arrived while the form was open survives. */
export const correctPayment = (
  store: ClubStore,
  opened: Payment,
  { payerId = payerIdOf(opened), ...details }: Partial<PaymentInput>,
): Promise<Payment> =>
  store.write(async (db) => {
    const edited = { ...opened, ...details, ...(await payerFields(db, payerId)) };
    return db.update('payments', { ...pickFields(edited, changedFields('payments', opened, edited)), id: opened.id });
  });

export const deletePayment = (store: ClubStore, id: string): Promise<Undo> =>
  store.writeWithUndo((db) => db.remove('payments', [id]));
