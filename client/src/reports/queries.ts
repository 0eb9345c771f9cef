import type { Money } from '@rollbook/core/money/totals';
import type { DayAttendance } from '@rollbook/core/reports/attendance';
import type { Takings } from '@rollbook/core/reports/income';
import { foldText } from '@rollbook/core/students/names';
import type { SessionKind } from '@rollbook/core/tables/sessions';
import { clockRange, type Day, type Period } from '@rollbook/core/time/days';
import type { Reader } from '../store/reader';

/** The sessions that count in a period, given its `clockRange`. A session counts on the day it starts. */
export const HELD_IN = `sessions.status = 'held' AND startsAt BETWEEN ? AND ?`;
// CROSS JOIN makes SQLite start from the sessions, and so read only their marks.
const MARKS_BY_SESSION = 'sessions CROSS JOIN attendance ON sessionId = sessions.id';

/** From the first held session or payment to the last, or null in a club that has neither. */
export async function recordedPeriod(db: Reader): Promise<Period | null> {
  const held = `SELECT substr(startsAt, 1, 10) FROM sessions WHERE status = 'held' ORDER BY startsAt`;
  const [period] = await db.query<Period>(
    `WITH ends (day) AS (VALUES ((${held} LIMIT 1)), ((${held} DESC LIMIT 1)),
       ((SELECT min(paidOn) FROM payments)), ((SELECT max(paidOn) FROM payments)))
     SELECT min(day) AS "from", max(day) AS "to" FROM ends`,
  );
  return period?.from ? period : null;
}

export const attendanceByDay = (db: Reader, period: Period): Promise<DayAttendance[]> =>
  db.query(
    `SELECT substr(startsAt, 1, 10) AS day, kind, count(*) AS sessions,
       sum((SELECT count(*) FROM attendance WHERE sessionId = sessions.id)) AS participants
     FROM sessions WHERE ${HELD_IN} GROUP BY day, kind ORDER BY day, kind`,
    clockRange(period),
  );

/** One entry for each visitor's mark. */
export const visitorMarks = (db: Reader, period: Period): Promise<{ visitorId: string | null; name: string }[]> =>
  db.query(
    `SELECT visitorId, coalesce(visitors.name, visitorName) AS name
     FROM ${MARKS_BY_SESSION} LEFT JOIN visitors ON visitors.id = visitorId
     WHERE ${HELD_IN} AND attendance.studentId IS NULL`,
    clockRange(period),
  );

/** Students and visitors, each once. Marks that hold only a visitor's name are told apart by that name. */
export async function countDifferentPeople(db: Reader, period: Period): Promise<number> {
  // The plus keeps SQLite walking a student's own marks, where it stops at the first that counts.
  const students = await db.value<number>(
    `SELECT count(*) FROM students WHERE EXISTS (SELECT 1 FROM attendance
       WHERE studentId = students.id AND +sessionId IN (SELECT id FROM sessions WHERE ${HELD_IN}))`,
    clockRange(period),
  );
  const visitors = (await visitorMarks(db, period)).map(({ visitorId, name }) => visitorId ?? foldText(name));
  return (students ?? 0) + new Set(visitors).size;
}

/** Each student's marks at held sessions, of one kind or of all. Students with none are left out. */
export async function visitsByStudent(db: Reader, period: Period, kind?: SessionKind): Promise<Map<string, number>> {
  const counts = `${HELD_IN} AND kind = coalesce(?, kind)`;
  const params = [...clockRange(period), kind ?? null];
  const isMostOfHistory = await db.value(
    `SELECT count(*) * 2 > (SELECT count(*) FROM sessions) FROM sessions WHERE ${counts}`,
    params,
  );
  // Sorting marks by student is the cost. All marks are indexed that way, so over most of the club's history it is
  // quicker to count them all and take away those that don't count.
  const rows = await db.query<{ studentId: string; visits: number }>(
    isMostOfHistory
      ? `SELECT studentId, sum(visits) AS visits FROM (
           SELECT studentId, count(*) AS visits FROM attendance WHERE studentId IS NOT NULL GROUP BY studentId
           UNION ALL SELECT studentId, -1 FROM ${MARKS_BY_SESSION} WHERE NOT (${counts}) AND studentId IS NOT NULL)
         GROUP BY studentId HAVING sum(visits) > 0`
      : `SELECT studentId, count(*) AS visits FROM ${MARKS_BY_SESSION}
         WHERE ${counts} AND studentId IS NOT NULL GROUP BY studentId`,
    params,
  );
  return new Map(rows.map(({ studentId, visits }) => [studentId, visits]));
}

/** By the day paid, with one entry for each currency. */
export const incomeByDay = (db: Reader, { from, to }: Period): Promise<(Money & { day: Day })[]> =>
  db.query(
    `SELECT paidOn AS day, currency, sum(amountMinor) AS amountMinor FROM payments
     WHERE paidOn BETWEEN ? AND ? GROUP BY paidOn, currency ORDER BY paidOn, currency`,
    [from, to],
  );

/** By the day paid, so a refund counts in its own month and not in its payment's. */
export const takingsIn = (db: Reader, { from, to }: Period): Promise<Takings[]> =>
  db.query(
    `SELECT substr(paidOn, 1, 7) AS month, currency, method, category,
       sum(max(amountMinor, 0)) AS receivedMinor, sum(min(amountMinor, 0)) AS refundedMinor
     FROM payments WHERE paidOn BETWEEN ? AND ? GROUP BY 1, 2, 3, 4`,
    [from, to],
  );
