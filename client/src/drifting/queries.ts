import { sortByName } from '@rollbook/core/students/names';
import type { Student } from '@rollbook/core/tables/tables';
import { digestsOf } from '../digests/digest';
import { IN_LIST, list, type Reader } from '../store/reader';
import { NOT_MERGED } from '../students/merged';
import { type DatedDrift, DRIFT } from './digest';

interface Reachable extends Pick<Student, 'id' | 'firstName' | 'lastName' | 'joinedOn' | 'contact'> {
  /** Set where `contact` is the family's. */
  payerName: string | null;
}

export type Drifter = Reachable & DatedDrift;

/** The most recently seen first, as the likeliest to come back. */
export async function driftingStudents(db: Reader, locale?: string): Promise<Drifter[]> {
  const drifts = await digestsOf(db, DRIFT);
  const students = await db.query<Reachable>(
    `SELECT students.id, firstName, lastName, joinedOn, coalesce(families.contact, students.contact) AS contact, payerName
     FROM students LEFT JOIN families ON families.id = familyId AND families.contact IS NOT NULL
     WHERE students.id ${IN_LIST} AND ${NOT_MERGED} ORDER BY students.id`,
    [list(drifts.keys())],
  );
  return sortByName(students, locale)
    .map((student) => ({ ...student, ...(drifts.get(student.id) as DatedDrift) }))
    .sort((a, b) => b.lastVisit.localeCompare(a.lastVisit));
}

export const countDrifting = async (db: Reader): Promise<number> => (await driftingStudents(db)).length;
