import { addVisitor } from '@rollbook/client/attendance/actions';
import { NOT_MERGED } from '@rollbook/client/students/merged';
import { deleteVisitor, editVisitor, makeStudent } from '@rollbook/client/visitors/actions';
import type { Actions, User } from './action';
import { departures } from './students';

const HAS_NOT_JOINED = 'studentId IS NULL';

export const addAVisitor = async (user: User): Promise<unknown> =>
  addVisitor(user.store, await user.pickId('sessions'), { name: user.random.pick(['Ana', 'Ben']) });

export const visitors: Actions = {
  addVisitor: [4, addAVisitor],
  ...departures,
  editVisitor: [
    1,
    async (user) => {
      const opened = await user.pick('visitors', HAS_NOT_JOINED);
      await editVisitor(user.store, opened, { name: opened.name, contact: user.text() });
    },
  ],
  makeStudent: [
    3,
    async (user) => {
      const visitorId = await user.pickId('visitors', HAS_NOT_JOINED);
      const studentId = user.random.chance(0.3) ? await user.pickId('students', NOT_MERGED) : undefined;
      await user.keepUndo(makeStudent(user.store, visitorId, studentId));
    },
  ],
  deleteVisitor: [
    1,
    async (user) => user.keepUndo(deleteVisitor(user.store, await user.pickId('visitors', HAS_NOT_JOINED))),
  ],
};
