import type { Debt, Household } from '@rollbook/core/dues/households';
import { sortByName } from '@rollbook/core/students/names';
import type { Student } from '@rollbook/core/tables/tables';
import { digestsOf } from '../digests/digest';
import { IN_LIST, list, type Reader } from '../store/reader';
import { DUES } from './digest';

export interface DuesList {
  isAnyoneOnPlan: boolean;
  /** By name, a family under its first student's. */
  households: Household[];
}

type Debtor = Pick<Student, 'id' | 'firstName' | 'lastName' | 'status'> &
  Pick<Household, 'payerName' | 'contact'> & { householdId: string };

export async function duesList(db: Reader, locale?: string): Promise<DuesList> {
  const owed = await digestsOf(db, DUES, 'debt');
  const isAnyoneOnPlan = owed.size > 0 || (await digestsOf(db, DUES)).size > 0;
  const debtors = await db.query<Debtor>(
    `SELECT students.id, firstName, lastName, status, payerName,
       coalesce(families.id, students.id) AS householdId, coalesce(families.contact, students.contact) AS contact
     FROM students LEFT JOIN families ON families.id = familyId WHERE students.id ${IN_LIST} ORDER BY students.id`,
    [list(owed.keys())],
  );
  const households = new Map<string, Household>();
  for (const { householdId: id, payerName, contact, ...student } of sortByName(debtors, locale)) {
    const debt = { ...student, ...owed.get(student.id)?.debt } as Debt;
    const known = households.get(id);
    households.set(id, { id, payerName, contact: known?.contact ?? contact, debts: [...(known?.debts ?? []), debt] });
  }
  return { isAnyoneOnPlan, households: [...households.values()] };
}
