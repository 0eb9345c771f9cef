import { fullName } from '@rollbook/core/students/names';
import { expect, test } from 'vitest';
import { testClock, testStore } from '../testing/test-store';
import { addStudent, editStudent } from './actions';
import { findStudent, listStudents } from './queries';

test('a first name is enough, and the student joins on the club’s today', async () => {
  const store = await testStore({ timeZone: 'Pacific/Auckland' }, testClock('2027-03-15T20:00:00Z'));
  const { id } = await addStudent(store, { firstName: ' Ana ', lastName: ' ' });
  expect(await store.read((db) => findStudent(db, id))).toMatchObject({
    firstName: 'Ana',
    lastName: null,
    joinedOn: '2027-03-16',
    status: 'active',
  });
});

test.each([
  [{ firstName: '  ' }, 'firstName: required'],
  [{ firstName: 'a'.repeat(61) }, 'firstName: tooLong:60'],
  [{ firstName: 'Ana', birthDate: '2010-02-30' }, 'birthDate: badDay'],
  [{ firstName: 'Ana', birthDate: '2027-03-16' }, 'birthDate: bornInFuture'],
])('%j is refused by its field, and nothing is stored', async (details, reason) => {
  const store = await testStore();
  await expect(addStudent(store, details)).rejects.toThrow(reason);
  expect(await store.read(listStudents)).toEqual([]);
});

test('an edit keeps what a colleague changed while the form was open', async () => {
  const store = await testStore();
  const opened = await addStudent(store, { firstName: 'Ana', contact: '555 0100', notes: 'Bad knee' });
  await editStudent(store, opened, { contact: '555 0199' });
  const saved = await editStudent(store, opened, { firstName: 'Anna', contact: '555 0100', notes: null });
  expect(saved).toMatchObject({ firstName: 'Anna', contact: '555 0199', notes: null });
  await expect(editStudent(store, saved, { birthDate: '2030-01-01' })).rejects.toThrow('bornInFuture');
});

test('the list holds the active students by name', async () => {
  const store = await testStore();
  for (const firstName of ['Zoe', 'Émile', 'ben']) await addStudent(store, { firstName });
  await store.write((db) => db.create('students', { firstName: 'Ada', joinedOn: '2020-01-01', status: 'archived' }));
  expect((await store.read((db) => listStudents(db, 'en'))).map(fullName)).toEqual(['ben', 'Émile', 'Zoe']);
});
