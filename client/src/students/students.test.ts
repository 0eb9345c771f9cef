import { startingBeltOf } from '@rollbook/core/promotions/details';
import type { StudentDetails } from '@rollbook/core/students/details';
import { filterStudents, type StudentFilter } from '@rollbook/core/students/filter';
import { fullName } from '@rollbook/core/students/names';
import { expect, test } from 'vitest';
import { markStudent } from '../attendance/actions';
import { addTestBelts } from '../testing/test-belts';
import { testClock, testStore } from '../testing/test-store';
import { addStudent, deleteStudent, editStudent, setStudentStatus } from './actions';
import { findStudent, findStudentDetails, listStudents, lostWithStudent, studentDirectory, visitsOf } from './queries';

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

test('the list is by name, and is filtered by search, group and status', async () => {
  const store = await testStore();
  const kids = await store.write((db) => db.create('groups', { name: 'Kids', color: '#123456' }));
  for (const firstName of ['Zoe', 'Eva', 'ben']) await addStudent(store, { firstName });
  await addStudent(store, { firstName: 'Élodie', groupIds: [kids.id] });
  const undo = await setStudentStatus(store, (await addStudent(store, { firstName: 'Ada' })).id, 'archived');
  const names = async (filter: Partial<StudentFilter>) =>
    filterStudents(await store.read((db) => studentDirectory(db, 'en')), {
      query: '',
      groupId: null,
      status: 'active',
      ...filter,
    }).map(fullName);

  expect(await names({})).toEqual(['ben', 'Élodie', 'Eva', 'Zoe']);
  expect(await names({ query: 'elo' })).toEqual(['Élodie']);
  expect(await names({ groupId: kids.id })).toEqual(['Élodie']);
  expect(await names({ status: 'archived' })).toEqual(['Ada']);
  expect(await names({ status: 'any' })).toHaveLength(5);
  await undo();
  expect(await names({ status: 'archived' })).toEqual([]);
});

test('groups and the starting belt are saved, and an edit leaves those that it did not touch', async () => {
  const store = await testStore();
  const { programmeId, blue } = await addTestBelts(store);
  const [kids, team] = (await store.write(async (db) =>
    (
      await db.createAll(
        'groups',
        ['Kids', 'Team'].map((name) => ({ name, color: '#123456' })),
      )
    ).map(({ id }) => id),
  )) as [string, string];
  const belt = { programmeId, rankId: blue.id, stripes: 2, heldSince: '2024-05-01', classesBefore: 30 };
  const { id } = await addStudent(store, { firstName: 'Ana', groupIds: [kids], belts: [belt] });
  const read = async () => (await store.read((db) => findStudentDetails(db, id))) as StudentDetails;
  const opened = await read();
  expect(opened.belts).toContainEqual(belt);

  await editStudent(store, { ...opened, id }, { groupIds: [team], belts: [{ ...belt, stripes: 3 }] });
  await editStudent(store, { ...opened, id }, { ...opened, contact: '555 0100' });
  expect(await read()).toMatchObject({ groupIds: [team], contact: '555 0100' });
  expect((await read()).belts).toContainEqual({ ...belt, stripes: 3 });

  const change = (fields: object) => editStudent(store, { ...opened, id }, { belts: [{ ...belt, ...fields }] });
  await expect(change({ stripes: 5 })).rejects.toThrow('belts.0.stripes: tooManyStripes:4');
  await expect(change({ heldSince: '2027-03-16' })).rejects.toThrow('belts.0.heldSince: rankInFuture');
  await change({ rankId: null });
  expect((await read()).belts).toContainEqual(startingBeltOf(programmeId));
});

test('deleting a student takes the visits and sums that it names, and Undo brings them back', async () => {
  const store = await testStore();
  const { id } = await addStudent(store, { firstName: 'Ana' });
  const session = await store.write(async (db) => {
    const paid = { studentId: id, method: 'cash', paidOn: '2027-03-01' } as const;
    await db.createAll('payments', [
      { ...paid, amountMinor: 4950 },
      { ...paid, amountMinor: 50 },
    ]);
    return db.create('sessions', { title: 'Class', startsAt: '2027-03-15T18:00', endsAt: '2027-03-15T19:00' });
  });
  await markStudent(store, session.id, id);
  const lost = () => store.read((db) => lostWithStudent(db, id));
  expect(await lost()).toEqual({ visits: 1, paid: [{ amountMinor: 5000, currency: 'EUR' }] });
  const undo = await deleteStudent(store, id);
  expect(await lost()).toEqual({ visits: 0, paid: [] });
  await undo();
  expect(await lost()).toEqual({ visits: 1, paid: [{ amountMinor: 5000, currency: 'EUR' }] });
  expect((await store.read((db) => visitsOf(db, id, 5))).latest).toMatchObject([{ id: session.id }]);
});
