import type { Habit } from '@rollbook/core/dues/households';
import { IN_LIST, list, type Reader } from '../store/reader';

/** How each of these students last paid. Someone who never has is taken to pay cash. */
export async function habitsOf(db: Reader, studentIds: readonly string[]): Promise<(studentId: string) => Habit> {
  // SQLite takes the other columns from the row that has the maximum.
  const rows = await db.query<Habit & { studentId: string }>(
    `SELECT studentId, method, max(paidOn) AS lastPaidOn FROM payments
     WHERE studentId ${IN_LIST} AND refundOf IS NULL GROUP BY studentId`,
    [list(studentIds)],
  );
  const habits = new Map(rows.map(({ studentId, ...habit }) => [studentId, habit]));
  return (studentId) => habits.get(studentId) ?? { method: 'cash', lastPaidOn: null };
}
