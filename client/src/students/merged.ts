import type { Reader } from '../store/reader';

/** A merged student stays as a hidden, archived row, so that entries from an offline device have somewhere to land. */
export const NOT_MERGED = 'students.id NOT IN (SELECT studentId FROM merges)';

/** A student's id, with those of all who were merged into them. */
export async function withMergedIds(db: Reader, studentId: string): Promise<string[]> {
  const found = await db.query<{ id: string }>(
    `WITH RECURSIVE same (id) AS (VALUES (?) UNION SELECT studentId FROM merges JOIN same ON intoId = same.id)
     SELECT id FROM same`,
    [studentId],
  );
  return found.map(({ id }) => id);
}
