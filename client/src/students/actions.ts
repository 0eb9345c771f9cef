import { checkBirthDate, type StudentDetails } from '@rollbook/core/students/details';
import type { Row } from '@rollbook/core/tables/tables';
import type { ClubStore } from '../store/club-store';

type NewStudent = Pick<StudentDetails, 'firstName'> & Partial<StudentDetails>;

/** Without a join date, they join today. */
export const addStudent = (store: ClubStore, details: NewStudent): Promise<Row<'students'>> =>
  store.write(async (db) => {
    const today = await db.today();
    const student = await db.create('students', { ...details, joinedOn: details.joinedOn ?? today });
    checkBirthDate(student.birthDate, today);
    return student;
  });

/** Writes only what differs from `opened`, so a colleague's change that arrived while the form was open survives. */
export const editStudent = (
  store: ClubStore,
  opened: Row<'students'>,
  details: Partial<StudentDetails>,
): Promise<Row<'students'>> =>
  store.write(async (db) => {
    const changes: Partial<StudentDetails> = Object.fromEntries(
      Object.entries(details).filter(([field, value]) => value !== opened[field as keyof StudentDetails]),
    );
    const student = await db.update('students', { ...changes, id: opened.id });
    checkBirthDate(changes.birthDate, await db.today());
    return student;
  });
