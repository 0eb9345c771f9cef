import { studentGroupId } from '@rollbook/core/ids';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { planSession } from '../sessions/actions';
import { testStore } from '../testing/test-store';
import { addVisitor, joinBySession, markStudent, removeMark, undoRemoveMark, unmarkStudent } from './actions';
import { rollOf } from './queries';

const EVENING = { title: 'Fundamentals', startsAt: '2027-03-15T18:00', endsAt: '2027-03-15T19:00' };

async function onTheMat() {
  const store = await testStore();
  const { id } = await planSession(store, EVENING);
  const ana = await store.write((db) => db.create('students', { firstName: 'Ana', joinedOn: '2027-01-01' }));
  return { store, id, ana: ana.id, roll: (sessionId = id) => store.read((db) => rollOf(db, sessionId)) };
}

test('a student marked twice and a visitor make two, and the session held', async () => {
  const { store, id, ana, roll } = await onTheMat();
  await markStudent(store, id, ana);
  await markStudent(store, id, ana);
  await addVisitor(store, id, { name: ' Sam Trial ', contact: '555 0100' });
  expect(await roll()).toMatchObject({
    session: { status: 'held' },
    count: 2,
    presentIds: [ana],
    students: [{ id: ana }],
    visitors: [{ name: 'Sam Trial', contact: '555 0100' }],
  });
});

test('of any quick taps on one row, the last stands', async () => {
  const { store, id, ana, roll } = await onTheMat();
  await fc.assert(
    fc.asyncProperty(fc.array(fc.boolean(), { minLength: 1 }), async (taps) => {
      await Promise.all(taps.map((present) => (present ? markStudent : unmarkStudent)(store, id, ana)));
      expect((await roll())?.count).toBe(Number(taps.at(-1)));
    }),
  );
});

test('a mark that fails leaves the session planned', async () => {
  const { store, id, ana, roll } = await onTheMat();
  await store.write((db) => db.remove('students', [ana]));
  await expect(markStudent(store, id, ana)).rejects.toMatchObject({ problem: 'gone' });
  expect(await roll()).toMatchObject({ session: { status: 'planned' }, count: 0 });
});

test('an archived student stays only on the rolls that they attended', async () => {
  const { store, id, ana, roll } = await onTheMat();
  const other = await planSession(store, EVENING);
  await markStudent(store, id, ana);
  await store.write((db) => db.update('students', { id: ana, status: 'archived' }));
  expect((await roll())?.students).toHaveLength(1);
  expect((await roll(other.id))?.students).toEqual([]);
});

test('a visitor is the same person on their return, and a namesake with another number is not', async () => {
  const { store, id } = await onTheMat();
  const next = await planSession(store, EVENING);
  const first = await addVisitor(store, id, { name: 'Sam Trial', contact: '555 0100' });
  const again = await addVisitor(store, next.id, { name: 'sam  trial' });
  const namesake = await addVisitor(store, next.id, { name: 'Sam Trial', contact: '555 0199' });
  expect(again.visitorId).toBe(first.visitorId);
  expect(namesake.visitorId).not.toBe(first.visitorId);
});

test.each([
  ['Sam Trial', 'alreadyOnRoll'],
  ['  ', 'required'],
  ['x'.repeat(81), 'tooLong:80'],
])('the visitor "%s" is refused as %s', async (name, problem) => {
  const { store, id } = await onTheMat();
  await addVisitor(store, id, { name: 'Sam Trial' });
  await expect(addVisitor(store, id, { name })).rejects.toMatchObject({ problem, field: 'name' });
});

test('removing a visitor can be undone', async () => {
  const { store, id, roll } = await onTheMat();
  const mark = await addVisitor(store, id, { name: 'Sam Trial' });
  await removeMark(store, mark.id);
  expect((await roll())?.visitors).toEqual([]);
  await undoRemoveMark(store, mark.id);
  expect((await roll())?.visitors).toMatchObject([{ markId: mark.id }]);
});

test('a roll lists the invited groups and anyone marked, or everyone once those groups are deleted', async () => {
  const { store, id, ana, roll } = await onTheMat();
  const { kids, kid, adult } = await store.write(async (db) => {
    const kids = await db.create('groups', { name: 'Kids', color: '#336699' });
    const [kid, adult, archived] = await db.createAll('students', [
      { firstName: 'Kid', joinedOn: '2027-01-01' },
      { firstName: 'Adult', joinedOn: '2027-01-01' },
      { firstName: 'Archived', joinedOn: '2027-01-01', status: 'archived' },
    ]);
    for (const student of [kid, archived])
      await db.create('studentGroups', {
        id: studentGroupId(student.id, kids.id),
        studentId: student.id,
        groupId: kids.id,
      });
    await db.update('sessions', { id, groupIds: [kids.id] });
    return { kids: kids.id, kid: kid.id, adult: adult.id };
  });
  const listed = async () => new Set((await roll())?.listedIds);
  expect(await listed()).toEqual(new Set([kid]));
  expect((await roll())?.students).toHaveLength(3);
  await markStudent(store, id, ana);
  expect(await listed()).toEqual(new Set([kid, ana]));
  await store.write((db) => db.remove('groups', [kids]));
  expect(await listed()).toEqual(new Set([kid, ana, adult]));
});

test('joining dates move back to a session, never forward, and that can be undone', async () => {
  const { store, id, ana } = await onTheMat();
  const late = await store.write((db) => db.create('students', { firstName: 'Ben', joinedOn: '2027-03-16' }));
  const joinDates = async () =>
    (await store.read((db) => db.rows('students', 'ORDER BY firstName'))).map(({ joinedOn }) => joinedOn);
  const undo = await joinBySession(store, id, [ana, late.id]);
  expect(await joinDates()).toEqual(['2027-01-01', '2027-03-15']);
  await undo();
  expect(await joinDates()).toEqual(['2027-01-01', '2027-03-16']);
});
