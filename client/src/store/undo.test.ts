import { expect, test } from 'vitest';
import { markStudent } from '../attendance/actions';
import { testStore } from '../testing/test-store';

const A_SESSION = { title: 'Randori', startsAt: '2027-03-15T18:00', endsAt: '2027-03-15T19:00' };
const addStudent = (db, firstName) => db.create('students', { firstName, joinedOn: '2027-01-04' });

test('Undo takes back what an action added, edited and deleted', async () => {
  const store = await testStore();
  const [mara, jun] = await store.write(async (db) => [await addStudent(db, 'Mara'), await addStudent(db, 'Jun')]);
  const session = await store.write((db) => db.create('sessions', A_SESSION));
  await markStudent(store, session.id, jun.id);
  const everything = () =>
    store.read(async (db) => [await db.rows('students', 'ORDER BY id'), await db.rows('attendance')]);
  const before = await everything();
  const undo = await store.writeWithUndo(async (db) => {
    await addStudent(db, 'Ada');
    await db.update('students', { id: mara.id, status: 'archived' });
    await db.remove('students', [jun.id]);
  });
  expect(await everything()).not.toEqual(before);
  await undo();
  expect(await everything()).toEqual(before);
});

test('Undo leaves alone what has been done since', async () => {
  const store = await testStore();
  const { id } = await store.write((db) => addStudent(db, 'Mara'));
  const sessionId = crypto.randomUUID();
  const undo = await store.writeWithUndo(async (db) => {
    await db.update('students', { id, notes: 'first', contact: 'first' });
    await db.create('sessions', { ...A_SESSION, id: sessionId });
  });
  await store.write((db) => db.update('students', { id, notes: 'second' }));
  await markStudent(store, sessionId, id);
  await undo();
  expect(await store.read((db) => db.find('students', id))).toMatchObject({ notes: 'second', contact: null });
  expect(await store.read((db) => db.find('sessions', sessionId))).not.toBeNull();
});
