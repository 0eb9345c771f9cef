import { type Drift, driftOf } from '@rollbook/core/drifting/drift';
import { comparedDays } from '@rollbook/core/drifting/weeks';
import { sortByName } from '@rollbook/core/students/names';
import type { Student } from '@rollbook/core/tables/tables';
import { clockRange, type Day, type Period } from '@rollbook/core/time/days';
import { byStudent } from '../promotions/current-ranks';
import type { Reader } from '../store/reader';
import { lastVisits } from '../students/last-visits';
import { NOT_MERGED } from '../students/merged';

interface Reachable extends Pick<Student, 'id' | 'firstName' | 'lastName' | 'joinedOn' | 'contact'> {
  /** Set where `contact` is the family's. */
  payerName: string | null;
}

export type Drifter = Reachable & Drift & { lastVisit: Day };

const activeStudents = (db: Reader): Promise<Reachable[]> =>
  db.query(
    `SELECT students.id, firstName, lastName, joinedOn, coalesce(families.contact, students.contact) AS contact, payerName
     FROM students LEFT JOIN families ON families.id = familyId AND families.contact IS NOT NULL
     WHERE status = 'active' AND ${NOT_MERGED} ORDER BY students.id`,
  );

async function rollDays(db: Reader): Promise<Day[]> {
  const rows = await db.query<{ day: Day }>(
    `SELECT DISTINCT substr(startsAt, 1, 10) AS day FROM sessions
     WHERE status = 'held' AND EXISTS (SELECT 1 FROM attendance WHERE sessionId = sessions.id)`,
  );
  return rows.map(({ day }) => day);
}

/** Each student's visits, in order of day. They travel as one row a session, since a row a mark is far slower. */
async function visitDays(db: Reader, period: Period): Promise<Map<string, Day[]>> {
  const sessions = await db.query<{ day: Day; studentIds: string | null }>(
    `SELECT substr(startsAt, 1, 10) AS day,
       (SELECT group_concat(studentId) FROM attendance WHERE sessionId = sessions.id) AS studentIds
     FROM sessions WHERE status = 'held' AND startsAt BETWEEN ? AND ? ORDER BY startsAt`,
    clockRange(period),
  );
  const visits = new Map<string, Day[]>();
  for (const { day, studentIds } of sessions) {
    for (const id of studentIds?.split(',') ?? []) {
      const days = visits.get(id);
      if (days) days.push(day);
      else visits.set(id, [day]);
    }
  }
  return visits;
}

/** The most recently seen first, as the likeliest to come back. Someone who never came has not stopped. */
export async function driftingStudents(db: Reader, locale?: string): Promise<Drifter[]> {
  const today = await db.today();
  const { weekStart } = await db.club();
  const days = comparedDays({ today, weekStart, rollDays: await rollDays(db), closures: await db.rows('closures') });
  const from = days.earlier.at(-1);
  if (!from) return [];
  const visits = await visitDays(db, { from, to: today });
  const pauses = byStudent(await db.rows('pauses'));
  const drifting = (await activeStudents(db)).flatMap((student) => {
    const { id, joinedOn } = student;
    const drift = driftOf({ joinedOn, pauses: pauses.get(id) ?? [], visits: visits.get(id) ?? [] }, days, today);
    return drift ? [{ ...student, ...drift }] : [];
  });
  const longAgo = await lastVisits(
    db,
    drifting.map(({ id }) => id).filter((id) => !visits.has(id)),
  );
  return sortByName(drifting, locale)
    .flatMap((student) => {
      const lastVisit = visits.get(student.id)?.at(-1) ?? longAgo.get(student.id);
      return lastVisit ? [{ ...student, lastVisit }] : [];
    })
    .sort((a, b) => b.lastVisit.localeCompare(a.lastVisit));
}

export const countDrifting = async (db: Reader): Promise<number> => (await driftingStudents(db)).length;
