import { at, type Day } from '@rollbook/core/time/days';
import { IN_LIST, list, type Reader } from '../store/reader';

/** The day of each student's latest held class up to today. Those who never came are left out. */
export async function lastVisits(db: Reader, studentIds: readonly string[]): Promise<Map<string, Day>> {
  const rows = await db.query<{ studentId: string; day: Day }>(
    `SELECT studentId, substr(max(startsAt), 1, 10) AS day FROM attendance CROSS JOIN sessions ON sessions.id = sessionId
     WHERE studentId ${IN_LIST} AND status = 'held' AND startsAt <= ? GROUP BY studentId`,
    [list(studentIds), at(await db.today(), '23:59')],
  );
  return new Map(rows.map(({ studentId, day }) => [studentId, day]));
}
