import { dayOfLeaving, type Membership, membershipBetween, type Stay } from '@rollbook/core/reports/membership';
import { monthsSince, type ReportRange } from '@rollbook/core/reports/spans';
import { byTeacher, type Teaching } from '@rollbook/core/reports/teachers';
import type { Student } from '@rollbook/core/tables/tables';
import { clockRange, earlierOf, monthOf, type Period } from '@rollbook/core/time/days';
import type { Reader } from '../store/reader';
import { lastVisits } from '../students/last-visits';
import { NOT_MERGED } from '../students/merged';
import type { OverTime } from './charts';
import { HELD_IN } from './queries';

export interface Teachers {
  named: Teaching[];
  /** Held sessions that name nobody. */
  unnamed: number;
}

export interface PeopleReport {
  membership: OverTime<Membership> | null;
  teachers: Teachers;
}

export const peopleReport = async (db: Reader, range: ReportRange): Promise<PeopleReport> => ({
  membership: membershipOverTime(await listStays(db), range),
  teachers: await teachersIn(db, range.period),
});

async function listStays(db: Reader): Promise<Stay[]> {
  // A visitor may have become a student who was then merged into another.
  const students = await db.query<Pick<Student, 'id' | 'status' | 'joinedOn' | 'leftOn'> & { wasVisitor: number }>(
    `WITH RECURSIVE formerVisitors (id) AS (SELECT studentId FROM visitors WHERE studentId IS NOT NULL
       UNION SELECT intoId FROM merges JOIN formerVisitors ON studentId = formerVisitors.id)
     SELECT id, status, joinedOn, leftOn, id IN formerVisitors AS wasVisitor FROM students WHERE ${NOT_MERGED}`,
  );
  const undated = students.filter(({ status, leftOn }) => status === 'archived' && !leftOn).map(({ id }) => id);
  const visits = await lastVisits(db, undated);
  return students.map((student) => ({
    joinedOn: student.joinedOn,
    leftOn: dayOfLeaving(student, visits.get(student.id)),
    wasVisitor: !!student.wasVisitor,
  }));
}

/** Counted up to today. Null for a period in which the club had nobody yet. */
function membershipOverTime(stays: readonly Stay[], range: ReportRange): OverTime<Membership> | null {
  const [firstDay] = stays.map(({ joinedOn }) => joinedOn).sort();
  const months = firstDay ? monthsSince(monthOf(firstDay), range) : [];
  const [first, last] = [months[0], months.at(-1)];
  if (!first || !last) return null;
  const sumOf = ({ from, to }: Period): Membership => membershipBetween(stays, from, earlierOf(to, range.today));
  return {
    grain: 'month',
    spans: months.map((month) => ({ ...month, ...sumOf(month) })),
    total: sumOf({ from: first.from, to: last.to }),
  };
}

async function teachersIn(db: Reader, period: Period): Promise<Teachers> {
  const rows = await db.query<{ name: string | null; sessions: number }>(
    `SELECT taughtBy AS name, count(*) AS sessions FROM sessions WHERE ${HELD_IN} GROUP BY name ORDER BY name`,
    clockRange(period),
  );
  return {
    named: byTeacher(rows.flatMap(({ name, sessions }) => (name ? [{ name, sessions }] : []))),
    unnamed: rows.find(({ name }) => !name)?.sessions ?? 0,
  };
}
