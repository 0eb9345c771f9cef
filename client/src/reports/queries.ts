import type { Money } from '@rollbook/core/money/totals';
import type { DayAttendance } from '@rollbook/core/reports/attendance';
import type { Takings } from '@rollbook/core/reports/income';
import { foldText } from '@rollbook/core/students/names';
import { addDays, clockRange, type Day, firstDayOf, lastDayOf, monthOf, type Period } from '@rollbook/core/time/days';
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

export const attendanceByDay = (db: Reader, { from, to }: Period): Promise<DayAttendance[]> =>
  db.query('SELECT * FROM dayTallies WHERE day BETWEEN ? AND ? AND sessions > 0 ORDER BY day, kind', [from, to]);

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

/** Each student's marks at held sessions of any kind. Students with none are left out. */
export async function visitsByStudent(db: Reader, period: Period): Promise<Map<string, number>> {
  const rows = await db.query<{ studentId: string; visits: number }>(
    `SELECT studentId, count(*) AS visits FROM ${MARKS_BY_SESSION}
     WHERE ${HELD_IN} AND studentId IS NOT NULL GROUP BY studentId`,
    clockRange(period),
  );
  return new Map(rows.map(({ studentId, visits }) => [studentId, visits]));
}

/** The same for trainings alone: the tallies of the months that the period touches, less their days outside it. */
export async function trainingsByStudent(db: Reader, { from, to }: Period): Promise<Map<string, number>> {
  const [first, last] = [monthOf(from), monthOf(to)];
  const tallies = await db.query<{ studentId: string; marks: number }>(
    'SELECT studentId, sum(trainings) AS marks FROM trainingTallies WHERE month BETWEEN ? AND ? GROUP BY studentId',
    [first, last],
  );
  const marksIn = `SELECT studentId FROM ${MARKS_BY_SESSION} WHERE ${HELD_IN} AND kind = 'training'`;
  const outside = await db.query<{ studentId: string; marks: number }>(
    `SELECT studentId, count(*) AS marks FROM (${marksIn} UNION ALL ${marksIn}) GROUP BY studentId`,
    [
      ...clockRange({ from: firstDayOf(first), to: addDays(from, -1) }),
      ...clockRange({ from: addDays(to, 1), to: lastDayOf(last) }),
    ],
  );
  const surplus = new Map(outside.map(({ studentId, marks }) => [studentId, marks]));
  const trainings = new Map<string, number>();
  for (const { studentId, marks } of tallies) {
    const within = marks - (surplus.get(studentId) ?? 0);
    if (within > 0) trainings.set(studentId, within);
  }
  return trainings;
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
     FROM payments INDEXED BY paymentsByMonth
     WHERE substr(paidOn, 1, 7) BETWEEN ? AND ? AND paidOn BETWEEN ? AND ? GROUP BY 1, 2, 3, 4`,
    [monthOf(from), monthOf(to), from, to],
  );
