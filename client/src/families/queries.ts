import { type Likeness, likenessTo } from '@rollbook/core/families/relatives';
import type { Member } from '@rollbook/core/families/split';
import { fullName, sortByName } from '@rollbook/core/students/names';
import type { PaymentMethod } from '@rollbook/core/tables/payments';
import type { Family, Student } from '@rollbook/core/tables/tables';
import { hasFeePlans, ledgersOf } from '../dues/accounts';
import type { Reader } from '../store/reader';
import { NOT_MERGED } from '../students/merged';

export type NamedMember = Member & { name: string };

export interface FamilyAccount extends Family {
  members: NamedMember[];
  /** How any of its members last paid. */
  lastMethod: PaymentMethod;
}

interface FamilyTies {
  student: Student;
  family: Family | null;
  otherNames: string[];
}

/** Another student, with whom one could share a payer. */
export interface Relative extends Pick<Student, 'id' | 'contact'> {
  name: string;
  family: Family | null;
  likeness: Likeness | null;
}

/** Always in the same order, so that a payment is split as its preview showed. */
export const studentsOfFamily = async (db: Reader, familyId: string): Promise<Student[]> =>
  sortByName(await db.rows('students', `WHERE familyId = ? AND ${NOT_MERGED} ORDER BY id`, [familyId]));

export async function membersOf(db: Reader, familyId: string): Promise<NamedMember[]> {
  const students = await studentsOfFamily(db, familyId);
  const ledgers = await ledgersOf(
    db,
    students.map(({ id }) => id),
  );
  return students.map((student) => ({
    id: student.id,
    name: fullName(student),
    isArchived: student.status === 'archived',
    ledger: ledgers.get(student.id) ?? null,
  }));
}

export async function familyAccount(db: Reader, familyId: string): Promise<FamilyAccount | null> {
  const family = await db.find('families', familyId);
  if (!family) return null;
  const lastMethod = await db.value<PaymentMethod>(
    `SELECT method FROM payments WHERE studentId IN (SELECT id FROM students WHERE familyId = ?) AND refundOf IS NULL
     ORDER BY paidOn DESC, id LIMIT 1`,
    [familyId],
  );
  return { ...family, members: await membersOf(db, familyId), lastMethod: lastMethod ?? 'cash' };
}

/** Null in a club without fee plans. A student whose family was dissolved on another device has none. */
export async function familyTies(db: Reader, studentId: string): Promise<FamilyTies | null> {
  const student = await db.find('students', studentId);
  if (!student || !(await hasFeePlans(db)) || (await db.find('erasures', studentId))) return null;
  const family = student.familyId ? await db.find('families', student.familyId) : null;
  const members = family ? await studentsOfFamily(db, family.id) : [];
  return { student, family, otherNames: members.filter(({ id }) => id !== studentId).map(fullName) };
}

/** The active students outside this one's family: first those with the same contact, then those with the same last name. */
export async function possibleRelatives(db: Reader, studentId: string, locale?: string): Promise<Relative[]> {
  const student = await db.find('students', studentId);
  if (!student) return [];
  const likenessOf = likenessTo(student);
  const families = new Map((await db.rows('families')).map((family) => [family.id, family]));
  const others = await db.query<Pick<Student, 'id' | 'firstName' | 'lastName' | 'contact' | 'familyId'>>(
    `SELECT id, firstName, lastName, contact, familyId FROM students
     WHERE status = 'active' AND id != ? AND coalesce(familyId, '') IS NOT ? AND id NOT IN (SELECT id FROM erasures)`,
    [studentId, families.has(student.familyId ?? '') ? student.familyId : null],
  );
  const relatives = sortByName(others, locale).map((other) => ({
    id: other.id,
    name: fullName(other),
    contact: other.contact,
    family: families.get(other.familyId ?? '') ?? null,
    likeness: likenessOf(other),
  }));
  return ['contact', 'lastName', null].flatMap((reason) => relatives.filter(({ likeness }) => likeness === reason));
}
