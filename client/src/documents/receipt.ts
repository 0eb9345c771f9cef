import type { Receipt, ReceiptLine } from '@rollbook/core/documents/receipt';
import { RuleError } from '@rollbook/core/problems';
import type { Among } from '../payments/doubts';
import { listPayments } from '../payments/queries';
import { IN_LIST, list, type Reader } from '../store/reader';
import { letterheadOf } from './letterhead';

const linesOf = async (db: Reader, among: Among): Promise<(ReceiptLine & { id: string })[]> =>
  (await listPayments(db, among)).map(({ payer, ...line }) => ({ ...line, name: payer.name })).reverse();

/** Any part of a family's payment gives the receipt for all that was handed over with it. */
export async function receiptFor(db: Reader, paymentId: string): Promise<Receipt> {
  const { id, studentId, splitId, refundOf, paidOn, method } = await db.get('payments', paymentId);
  const parts = await linesOf(db, [
    'entry.paidOn = ? AND entry.method = ? AND (entry.id = ? OR entry.splitId = ?)',
    paidOn,
    method,
    id,
    splitId,
  ]);
  const [first, ...others] = parts.sort((a, b) => a.name.localeCompare(b.name));
  if (!first) throw new RuleError('gone');
  const original = refundOf ? await db.find('payments', refundOf) : null;
  const familyPayer =
    (original?.splitId ?? splitId) &&
    (await db.value<string>(
      'SELECT payerName FROM students JOIN families ON families.id = familyId WHERE students.id = ?',
      [studentId],
    ));
  return {
    letterhead: await letterheadOf(db),
    payerName: familyPayer || first.name,
    lines: [first, ...others],
    refunds: await linesOf(db, [`entry.refundOf ${IN_LIST}`, list(parts.map((part) => part.id))]),
    refunded: original && { ...original, name: first.name },
  };
}
