import {
  addVisitor,
  joinBySession,
  markStudent,
  removeMark,
  undoRemoveMark,
} from '@rollbook/client/attendance/actions';
import type { Actions } from './action';

export const attendance: Actions = {
  markStudent: [
    8,
    async (user) => markStudent(user.store, await user.pickId('sessions'), await user.pickId('students')),
  ],
  addVisitor: [
    2,
    async (user) => addVisitor(user.store, await user.pickId('sessions'), { name: user.random.pick(['Ana', 'Ben']) }),
  ],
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
