import { sortByName } from '@rollbook/core/students/names';
import type { Row } from '@rollbook/core/tables/tables';
import type { Reader } from '../store/reader';

export type ListedStudent = Pick<Row<'students'>, 'id' | 'firstName' | 'lastName' | 'birthDate' | 'joinedOn'>;

export async function listStudents(db: Reader, locale?: string): Promise<ListedStudent[]> {
  const students = await db.query<ListedStudent>(
    "SELECT id, firstName, lastName, birthDate, joinedOn FROM students WHERE status = 'active' ORDER BY id",
  );
  return sortByName(students, locale);
}

export const findStudent = (db: Reader, id: string): Promise<Row<'students'> | null> => db.find('students', id);
