import { studentGroupId } from '@rollbook/core/ids';
import { checkBirthDate, type StudentDetails } from '@rollbook/core/students/details';
import type { Student } from '@rollbook/core/tables/tables';
import { dropIfEmpty } from '../families/actions';
import { enrol } from '../plans/enrolments';
import { pauseTimeAway } from '../plans/pauses';
import { saveStartingBelts } from '../promotions/starting-belts';
import type { ClubStore } from '../store/club-store';
import type { Editor } from '../store/editor';
import { patchSince } from '../store/patch';
import type { Undo } from '../store/undo';
import { forgetVisitorsOf } from '../visitors/nameless';
import { moveJoinDate } from './join-date';
import { withMergedIds } from './merged';

type NewStudent = Pick<StudentDetails, 'firstName'> & Partial<StudentDetails>;

/** Without a join date, they join today. A fee plan starts this month, or when they join if that is later. */
export const addStudent = (
  store: ClubStore,
  { groupIds = [], belts = [], planId, ...details }: NewStudent,
): Promise<Student> =>
  store.write(async (db) => {
    const today = await db.today();
    const student = await db.create('students', { ...details, joinedOn: details.joinedOn ?? today });
    checkBirthDate(student.birthDate, today);
    await changeGroups(db, student.id, [], groupIds);
    await saveStartingBelts(db, student, belts);
    if (planId) await enrol(db, [student.id], { planId, notBeforeJoining: true });
    return student;
  });

/** Writes only what differs from `opened`, so a colleague's change that arrived while the form was open survives. */
export const editStudent = (
  store: ClubStore,
  opened: Pick<Student, 'id'> & Partial<StudentDetails>,
  { groupIds, belts = [], ...details }: Partial<StudentDetails>,
): Promise<Student> =>
  store.write(async (db) => {
    const { joinedOn, ...changes } = patchSince(opened, details);
    if (joinedOn) await moveJoinDate(db, opened.id, joinedOn);
    const student = await db.update('students', changes);
    checkBirthDate(changes.birthDate, await db.today());
    if (groupIds) await changeGroups(db, student.id, opened.groupIds ?? [], groupIds);
    await saveStartingBelts(db, student, belts, opened.belts);
    return student;
  });

export const setStudentStatus = (store: ClubStore, id: string, status: Student['status']): Promise<Undo> =>
  store.writeWithUndo((db) => changeStatus(db, id, status));

/** Dues stop after the month of archiving, and start again in the month of coming back. */
export async function changeStatus(db: Editor, id: string, status: Student['status']): Promise<void> {
  if ((await db.get('students', id)).status === status) return;
  if (status === 'active') await pauseTimeAway(db, id);
  await db.update('students', { id, status, leftOn: status === 'active' ? null : await db.today() });
}

/** Their marks, payments, promotions and places in groups go too. */
export const deleteStudent = (store: ClubStore, id: string): Promise<Undo> =>
  store.writeWithUndo(async (db) => {
    const student = await db.find('students', id);
    const ids = await withMergedIds(db, id);
    await forgetVisitorsOf(db, ids);
    await db.remove('students', ids);
    await dropIfEmpty(db, [student?.familyId ?? null]);
  });

export async function changeGroups(db: Editor, studentId: string, before: string[], after: string[]): Promise<void> {
  const left = before.filter((groupId) => !after.includes(groupId));
  await db.remove(
    'studentGroups',
    left.map((groupId) => studentGroupId(studentId, groupId)),
  );
  // A group that was deleted while the form was open can no longer be unticked, so it is passed over.
  const joined = (await db.rows('groups')).filter(({ id }) => after.includes(id) && !before.includes(id));
  await db.createAll(
    'studentGroups',
    joined.map(({ id: groupId }) => ({ id: studentGroupId(studentId, groupId), studentId, groupId })),
  );
}
