import { GROUP_COLORS, nextGroupColor } from '@rollbook/core/club/group-colors';
import { studentGroupId } from '@rollbook/core/ids';
import { expect, test } from 'vitest';
import { testStore } from '../testing/test-store';
import { addGroup, deleteGroup, editGroup } from './actions';
import { countGroupMembers, listGroups } from './queries';

const color = GROUP_COLORS.blue;

test('groups sort by name, and a second of one name is refused', async () => {
  const store = await testStore();
  const kids = await addGroup(store, { name: 'Kids', color });
  await addGroup(store, { name: 'Élite', color });
  await expect(addGroup(store, { name: 'kids', color })).rejects.toMatchObject({ problem: 'nameTaken' });
  await expect(editGroup(store, kids, { name: 'Élite' })).rejects.toMatchObject({ problem: 'nameTaken' });
  const groups = await store.read(listGroups);
  expect(groups.map(({ name }) => name)).toEqual(['Élite', 'Kids']);
  expect(nextGroupColor(groups)).toBe(GROUP_COLORS.green);
});

test('an edit keeps what changed while its form was open', async () => {
  const store = await testStore();
  const opened = await addGroup(store, { name: 'Kids', color });
  await editGroup(store, opened, { color: GROUP_COLORS.red });
  await editGroup(store, opened, { name: 'Juniors', color });
  expect(await store.read(listGroups)).toMatchObject([{ name: 'Juniors', color: GROUP_COLORS.red }]);
});

test('deleting a group deletes nobody, and Undo gives it its students back', async () => {
  const store = await testStore();
  const { id: groupId } = await addGroup(store, { name: 'Kids', color });
  await store.write(async (db) => {
    for (const status of ['active', 'archived'] as const) {
      const { id: studentId } = await db.create('students', { firstName: 'Mara', joinedOn: '2026-01-05', status });
      await db.create('studentGroups', { id: studentGroupId(studentId, groupId), studentId, groupId });
    }
  });
  const undo = await deleteGroup(store, groupId);
  expect(await store.read(countGroupMembers)).toEqual({});
  expect(await store.read((db) => db.rows('students'))).toHaveLength(2);
  await undo();
  expect(await store.read(countGroupMembers)).toEqual({ [groupId]: 1 });
});
