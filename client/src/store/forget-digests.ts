import type { AnyRow, TableName } from '@rollbook/core/tables/tables';
import { IN_LIST, list, type Reader } from './reader';

const own = (table: TableName): string => `SELECT studentId FROM ${table} WHERE id ${IN_LIST}`;

/** For each table that a digest reads by student: whom the stored rows of some ids concern. */
const CONCERNED: Partial<Record<TableName, string>> = {
  students: 'SELECT value FROM json_each(?)',
  sessions: `SELECT studentId FROM attendance WHERE sessionId ${IN_LIST}`,
  attendance: own('attendance'),
  promotions: own('promotions'),
  payments: own('payments'),
  enrolments: own('enrolments'),
  pauses: own('pauses'),
  waivers: own('waivers'),
};

/** So many rows touch most students anyway, and finding out whom would slow a download or an import. */
const TOO_MANY_TO_TRACE = 1000;

/** Comes before the rows of `ids` are replaced or dropped, since a row may be moving from one student to another. */
export async function forgetDigests(
  db: Reader,
  table: TableName,
  ids: readonly string[],
  replacements: readonly AnyRow[] = [],
): Promise<void> {
  const concerned = CONCERNED[table];
  if (!concerned) return;
  if (ids.length >= TOO_MANY_TO_TRACE) return forgetAllDigests(db);
  await db.query(
    `DELETE FROM digests WHERE EXISTS (SELECT 1 FROM digests)
       AND studentId IN (${concerned} UNION ALL SELECT value FROM json_each(?))`,
    [list(ids), list(new Set(replacements.flatMap(({ studentId }) => studentId ?? [])))],
  );
}

/** For whatever writes rows without `putRows` and `dropRows`. */
export async function forgetAllDigests(db: Reader): Promise<void> {
  await db.query('DELETE FROM digests');
}
