import {
  joinBySession,
  markFormerStudent,
  markNewStudent,
  markStudent,
  markStudents,
  removeMark,
  undoRemoveMark,
  unmarkStudent,
} from '@rollbook/client/attendance/actions';
import { classHistory } from '@rollbook/client/attendance/class-history';
import { NOT_MERGED } from '@rollbook/client/students/merged';
import { unplannedClass } from '@rollbook/core/sessions/class-now';
import type { Actions } from './action';
import { departures } from './students';
import { addAVisitor } from './visitors';

export const attendance: Actions = {
  markStudent: [
    8,
    async (user) => markStudent(user.store, await user.pickId('sessions'), await user.pickId('students')),
  ],
  // Everyone here and Same as last time differ only in whom they mark.
  markMany: [
    2,
    async (user) => {
      const session = await user.pick('sessions');
      const { lastTime } = await user.store.read((db) => classHistory(db, session));
      const studentIds = lastTime?.studentIds ?? (await user.pickIds('students'));
      await user.keepUndo(markStudents(user.store, session.id, studentIds));
    },
  ],
  markNewStudent: [
    1,
    async (user) =>
      user.keepUndo(
        markNewStudent(user.store, await user.pickId('sessions'), { firstName: user.text(), lastName: null }),
      ),
  ],
  markFormerStudent: [
    1,
    async (user) => {
      const studentId = await user.pickId('students', `status = 'archived' AND ${NOT_MERGED}`);
      await user.keepUndo(markFormerStudent(user.store, await user.pickId('sessions'), studentId));
    },
  ],
  classNow: [
    1,
    async (user) => {
      const target = unplannedClass(user.store.context.newId(), user.text(), `${user.day(0, 0)}T18:00`);
      const studentId = await user.pickId('students');
      await markStudent(user.store, target, studentId);
      user.undos.push(() => unmarkStudent(user.store, target, studentId));
    },
  ],
  ...departures,
  addVisitor: [2, addAVisitor],
  removeMark: [
    5,
    async (user) => {
      const id = await user.pickId('attendance');
      await removeMark(user.store, id);
      user.undos.push(() => undoRemoveMark(user.store, id));
    },
  ],
  joinBySession: [
    1,
    async (user) =>
      user.keepUndo(joinBySession(user.store, await user.pickId('sessions'), [await user.pickId('students')])),
  ],
};
