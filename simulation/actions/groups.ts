import { addGroup, deleteGroup, editGroup } from '@rollbook/client/groups/actions';
import { editStudent } from '@rollbook/client/students/actions';
import type { Actions } from './action';

export const groups: Actions = {
  addGroup: [1, (user) => addGroup(user.store, { name: user.text(), color: '#aa0000' })],
  renameGroup: [1, async (user) => editGroup(user.store, await user.pick('groups'), { name: user.text() })],
  deleteGroup: [2, async (user) => user.keepUndo(deleteGroup(user.store, await user.pickId('groups')))],
  joinGroup: [
    3,
    async (user) =>
      editStudent(user.store, { id: await user.pickId('students') }, { groupIds: [await user.pickId('groups')] }),
  ],
  leaveGroup: [
    2,
    async (user) => {
      const { studentId, groupId } = await user.pick('studentGroups');
      await editStudent(user.store, { id: studentId, groupIds: [groupId] }, { groupIds: [] });
    },
  ],
};
