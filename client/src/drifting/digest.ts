import { type Drift, driftOf } from '@rollbook/core/drifting/drift';
import { type ComparedDays, comparedDays, isFullSpan } from '@rollbook/core/drifting/weeks';
import { byStudent } from '@rollbook/core/lists';
import type { Student } from '@rollbook/core/tables/tables';
import { clockRange, type Day, type Period } from '@rollbook/core/time/days';
import type { Digest } from '../digests/digest';
import { IN_LIST, list, type Reader } from '../store/reader';
import { lastVisits } from '../students/last-visits';

interface Setting {
  today: Day;
  days: ComparedDays;
}

export type DatedDrift = Drift & { lastVisit: Day };

const rollDayBefore = (day: string): string => `(
  SELECT substr(startsAt, 1, 10) FROM sessions
  WHERE startsAt < ${day} AND status = 'held' AND EXISTS (SELECT 1 FROM attendance WHERE sessionId = sessions.id)
  ORDER BY startsAt DESC LIMIT 1)`;

/** Steps back from day to day, which spares reading every class of each. */
async function latestRollDays(db: Reader, most: number): Promise<Day[]> {
  return db.json(
    `WITH RECURSIVE rolls (day) AS (
       SELECT ${rollDayBefore("'9999'")} UNION ALL SELECT ${rollDayBefore('day')} FROM rolls WHERE day IS NOT NULL LIMIT ?)
     SELECT json_group_array(day) FROM rolls WHERE day IS NOT NULL`,
    [most],
  );
}

async function settingOf(db: Reader): Promise<Setting> {
  const [today, { weekStart }, closures] = [await db.today(), await db.club(), await db.rows('closures')];
  for (let most = 128; ; most *= 4) {
    const rollDays = await latestRollDays(db, most);
    const days = comparedDays({ today, weekStart, rollDays, closures });
    if (isFullSpan(days) || rollDays.length < most) return { today, days };
  }
}

async function visitDays(db: Reader, studentIds: readonly string[], period: Period): Promise<Map<string, Day[]>> {
  // The plus keeps SQLite from trying every pair of student and session.
  const rows = await db.query<{ studentId: string; days: string }>(
    `SELECT studentId, json_group_array((SELECT substr(startsAt, 1, 10) FROM sessions WHERE id = sessionId)) AS days
     FROM attendance WHERE studentId ${IN_LIST}
       AND +sessionId IN (SELECT id FROM sessions WHERE status = 'held' AND startsAt BETWEEN ? AND ?)
     GROUP BY studentId`,
    [list(studentIds), ...clockRange(period)],
  );
  return new Map(rows.map(({ studentId, days }) => [studentId, JSON.parse(days)]));
}

/** Of those who are drifting. Someone who never came has not stopped. */
export const DRIFT: Digest<Setting, DatedDrift> = {
  name: 'drift',
  coversArchived: false,
  settingOf,
  async workOut(db, studentIds, { today, days }): Promise<Map<string, DatedDrift>> {
    const from = days.earlier.at(-1);
    if (!from) return new Map();
    const visits = await visitDays(db, studentIds, { from, to: today });
    const pauses = byStudent(await db.rows('pauses', `WHERE studentId ${IN_LIST}`, [list(studentIds)]));
    const students = await db.query<Pick<Student, 'id' | 'joinedOn'>>(
      `SELECT id, joinedOn FROM students WHERE id ${IN_LIST}`,
      [list(studentIds)],
    );
    const drifting = students.flatMap(({ id, joinedOn }) => {
      const drift = driftOf({ joinedOn, pauses: pauses.get(id) ?? [], visits: visits.get(id) ?? [] }, days, today);
      return drift ? { id, drift } : [];
    });
    const lastVisitOf = await lastVisits(
      db,
      drifting.map(({ id }) => id),
    );
    return new Map(
      drifting.flatMap(({ id, drift }) => {
        const lastVisit = lastVisitOf.get(id);
        return lastVisit ? [[id, { ...drift, lastVisit }]] : [];
      }),
    );
  },
};
