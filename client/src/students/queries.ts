import { type Money, totalsByCurrency } from '@rollbook/core/money/totals';
import { startingBeltOf } from '@rollbook/core/promotions/details';
import type { HeldRank } from '@rollbook/core/promotions/history';
import type { StudentDetails } from '@rollbook/core/students/details';
import { sortByName } from '@rollbook/core/students/names';
import type { Session, Student, TableName } from '@rollbook/core/tables/tables';
import { listProgrammes } from '../belts/queries';
import { paymentsOf } from '../payments/queries';
import { currentRanks } from '../promotions/current-ranks';
import { startingEntries } from '../promotions/starting-belts';
import type { Reader } from '../store/reader';
import { NOT_MERGED } from './merged';

export type ListedStudent = Pick<Student, 'id' | 'firstName' | 'lastName' | 'birthDate' | 'joinedOn' | 'status'>;
export type DirectoryEntry = Omit<ListedStudent, 'birthDate' | 'joinedOn'> & { groupIds: string[]; ranks: HeldRank[] };
export type FormerStudent = Pick<Student, 'id' | 'firstName' | 'lastName'>;
export type Visit = Pick<Session, 'id' | 'title' | 'kind' | 'startsAt'>;

const VISITS = "FROM attendance JOIN sessions ON sessions.id = sessionId WHERE studentId = ? AND status = 'held'";

/** Archived students too. */
export async function listStudents(db: Reader, locale?: string): Promise<ListedStudent[]> {
  const students = await db.query<ListedStudent>(
    `SELECT id, firstName, lastName, birthDate, joinedOn, status FROM students WHERE ${NOT_MERGED} ORDER BY joinedOn, id`,
  );
  return sortByName(students, locale);
}

/** Archived students who may come back, the latest to leave first. */
export const formerStudents = (db: Reader): Promise<FormerStudent[]> =>
  db.query(
    `SELECT id, firstName, lastName FROM students
     WHERE status = 'archived' AND ${NOT_MERGED} AND id NOT IN (SELECT id FROM erasures) ORDER BY leftOn DESC, id`,
  );

export const DIRECTORY_TABLES: readonly TableName[] = [
  'students',
  'merges',
  'studentGroups',
  'promotions',
  'ranks',
  'programmes',
];

/** Everyone by name, with their groups and belts. */
export async function studentDirectory(db: Reader, locale?: string): Promise<DirectoryEntry[]> {
  const ranks = await currentRanks(db);
  const students = await db.json<Omit<DirectoryEntry, 'ranks'>[]>(
    `SELECT json_group_array(json_object('id', id, 'firstName', firstName, 'lastName', lastName, 'status', status,
       'groupIds', (SELECT json_group_array(groupId) FROM studentGroups WHERE studentId = listed.id)))
     FROM (SELECT id, firstName, lastName, status FROM students WHERE ${NOT_MERGED} ORDER BY joinedOn, id) AS listed`,
  );
  return sortByName(students, locale).map((student) => Object.assign(student, { ranks: ranks[student.id] ?? [] }));
}

export const findStudent = (db: Reader, id: string): Promise<Student | null> => db.find('students', id);

export async function groupIdsOf(db: Reader, studentId: string): Promise<string[]> {
  const places = await db.rows('studentGroups', 'WHERE studentId = ? ORDER BY groupId', [studentId]);
  return places.map(({ groupId }) => groupId);
}

/** What the editor opens with. */
export async function findStudentDetails(db: Reader, id: string): Promise<StudentDetails | null> {
  const student = await findStudent(db, id);
  if (!student) return null;
  const { firstName, lastName, birthDate, contact, joinedOn, alert, notes } = student;
  const belts: StudentDetails['belts'] = [];
  for (const programme of await listProgrammes(db)) {
    const [start] = await startingEntries(db, id, programme.id);
    belts.push(startingBeltOf(programme.id, start, joinedOn));
  }
  return {
    firstName,
    lastName,
    birthDate,
    contact,
    joinedOn,
    alert,
    notes,
    belts,
    planId: null,
    groupIds: await groupIdsOf(db, id),
  };
}

const countVisits = async (db: Reader, studentId: string): Promise<number> =>
  (await db.value<number>(`SELECT count(*) ${VISITS}`, [studentId])) ?? 0;

/** The held sessions that a student attended: how many, and the latest of them, newest first. */
export async function visitsOf(
  db: Reader,
  studentId: string,
  most: number,
): Promise<{ total: number; latest: Visit[] }> {
  const latest = await db.query<Visit>(
    `SELECT sessions.id, title, kind, startsAt ${VISITS} ORDER BY startsAt DESC, sessions.id LIMIT ?`,
    [studentId, most],
  );
  return { total: await countVisits(db, studentId), latest };
}

/** What deleting a student would take along. */
export async function lostWithStudent(db: Reader, studentId: string): Promise<{ visits: number; paid: Money[] }> {
  return { visits: await countVisits(db, studentId), paid: totalsByCurrency(await paymentsOf(db, studentId)) };
}
