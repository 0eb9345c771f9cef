import { addStudent, deleteStudent, editStudent, setStudentStatus } from '@rollbook/client/students/actions';
import { eraseStudent } from '@rollbook/client/students/erase';
import { mergeStudents } from '@rollbook/client/students/merge';
import { NOT_MERGED } from '@rollbook/client/students/merged';
import type { Actions } from './action';

/** These change dues and rolls too, so the stories about those share them. */
export const departures: Actions = {
  archiveOrReturn: [
    1,
    async (user) => {
      const { id, status } = await user.pick('students');
      await user.keepUndo(setStudentStatus(user.store, id, status === 'active' ? 'archived' : 'active'));
    },
  ],
  mergeStudents: [
    2,
    async (user) => {
      const duplicateId = await user.pickId('students', NOT_MERGED);
      const keptId = await user.pickId('students', `${NOT_MERGED} AND id <> '${duplicateId}'`);
      await user.keepUndo(mergeStudents(user.store, duplicateId, keptId));
    },
  ],
  eraseStudent: [1, async (user) => eraseStudent(user.store, await user.pickId('students', NOT_MERGED))],
};

export const students: Actions = {
  addStudent: [2, (user) => addStudent(user.store, { firstName: user.text(), joinedOn: user.day(-90, 5) })],
  editStudent: [
    5,
    async (user) => {
      const field = user.random.pick(['firstName', 'contact', 'alert', 'notes']);
      await editStudent(user.store, await user.pick('students'), { [field]: user.text() });
    },
  ],
  changeJoinDate: [
    1,
    async (user) => editStudent(user.store, await user.pick('students'), { joinedOn: user.day(-90, 0) }),
  ],
  ...departures,
  deleteStudent: [3, async (user) => user.keepUndo(deleteStudent(user.store, await user.pickId('students')))],
};
