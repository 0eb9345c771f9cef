import { randomUUID } from 'node:crypto';
import { studentGroupId } from '@rollbook/core/ids';
import { likelyStart, unplannedClass } from '@rollbook/core/sessions/class-now';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { editSession, planSession } from '../sessions/actions';
import { addStudent, setStudentStatus } from '../students/actions';
import { eraseStudent } from '../students/erase';
import { formerStudents } from '../students/queries';
import { testStore } from '../testing/test-store';
import {
  addVisitor,
  joinBySession,
  markFormerStudent,
  markNewStudent,
  markStudent,
  markStudents,
  removeMark,
  undoRemoveMark,
  unmarkStudent,
} from './actions';
import { knownVisitors, rollOf } from './queries';
import { rollStudents, rosterOf } from './roster';

const EVENING_HOURS = { startsAt: '2027-03-15T18:00', endsAt: '2027-03-15T19:00' };
const EVENING = { title: 'Fundamentals', ...EVENING_HOURS };

async function onTheMat() {
  const store = await testStore();
  const { id } = await planSession(store, EVENING);
  const ana = await store.write((db) => db.create('students', { firstName: 'Ana', joinedOn: '2027-01-01' }));
  const roll = (sessionId = id) => store.read((db) => rollOf(db, sessionId));
  async function listed(regularIds = []) {
    const { students } = await store.read(async (db) => rosterOf(db, await db.get('sessions', id), regularIds));
    return new Set(students.map((student) => student.id));
  }
  return { store, id, ana: ana.id, roll, listed };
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

test('an archived student is not listed, and stays on the rolls that they attended', async () => {
  const { store, id, ana, roll, listed } = await onTheMat();
  await markStudent(store, id, ana);
  await store.write((db) => db.update('students', { id: ana, status: 'archived' }));
  const { presentIds } = await roll();
  expect(await store.read((db) => rollStudents(db, null, presentIds))).toMatchObject([{ firstName: 'Ana' }]);
  expect(await listed()).toEqual(new Set());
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

test('a roll lists the invited groups and its regulars, or everyone once those groups are deleted', async () => {
  const { store, id, ana, listed } = await onTheMat();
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
  expect(await listed()).toEqual(new Set([kid]));
  expect(await listed([ana])).toEqual(new Set([kid, ana]));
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

test('undoing a shortcut takes back only its own marks, and reopens the session only if none is left', async () => {
  const { store, id, ana, roll } = await onTheMat();
  const ben = (await addStudent(store, { firstName: 'Ben' })).id;
  await (await markStudents(store, id, [ana, ben, randomUUID()]))();
  expect(await roll()).toMatchObject({ session: { status: 'planned' }, count: 0 });
  const undoAna = await markStudents(store, id, [ana]);
  await markStudent(store, id, ben);
  await (await markStudents(store, id, [ana, ben]))();
  await undoAna();
  expect(await roll()).toMatchObject({ session: { status: 'held' }, presentIds: [ben] });
});

test('a class that nobody planned exists exactly while someone is marked', async () => {
  const { store, ana } = await onTheMat();
  const steps = {
    tick: (target) => markStudent(store, target, ana),
    untick: (target) => unmarkStudent(store, target, ana),
    everyone: (target) => markStudents(store, target, [ana]),
    undoneEveryone: async (target) => (await markStudents(store, target, [ana]))(),
    undoneNewcomer: async (target) => (await markNewStudent(store, target, { firstName: 'Ben', lastName: null }))(),
  };
  await fc.assert(
    fc.asyncProperty(fc.array(fc.constantFrom(...Object.keys(steps))), async (names) => {
      const target = unplannedClass(randomUUID(), 'Extra class', likelyStart('2027-03-15T18:14'));
      for (const name of names) await steps[name](target);
      const { session, count } = await store.read((db) => rollOf(db, target));
      const saved = await store.read((db) => db.find('sessions', target.id));
      expect(session).toMatchObject(EVENING_HOURS);
      expect(saved?.status).toBe(count > 0 ? 'held' : undefined);
    }),
    { numRuns: 30 },
  );
});

test("a student added at the door is marked and in the class's groups, until that is undone", async () => {
  const { store, id, roll, listed } = await onTheMat();
  const kids = await store.write((db) => db.create('groups', { name: 'Kids', color: '#336699' }));
  await editSession(store, id, { groupIds: [kids.id] });
  const undo = await markNewStudent(store, id, { firstName: 'Ben', lastName: 'Ito' });
  expect((await roll()).presentIds).toHaveLength(1);
  expect(await listed()).toEqual(new Set((await roll()).presentIds));
  await undo();
  expect(await store.read((db) => db.rows('students'))).toMatchObject([{ firstName: 'Ana' }]);
});

test('a former student who is back is made active and marked in one step, until that is undone', async () => {
  const { store, id, ana, roll } = await onTheMat();
  const offered = async () => (await store.read(formerStudents)).map((student) => student.id);
  await setStudentStatus(store, ana, 'archived');
  expect(await offered()).toEqual([ana]);
  const undo = await markFormerStudent(store, id, ana);
  expect([await offered(), (await roll()).presentIds]).toEqual([[], [ana]]);
  await undo();
  expect([await offered(), (await roll()).presentIds]).toEqual([[ana], []]);

  await markStudent(store, id, ana);
  await (await markFormerStudent(store, id, ana))();
  expect((await roll()).presentIds).toEqual([ana]);
  await eraseStudent(store, ana);
  expect(await offered()).toEqual([]);
});

test('a visitor who has become a student is no longer offered', async () => {
  const { store, id, ana } = await onTheMat();
  const { visitorId } = await addVisitor(store, id, { name: 'Ana' });
  await store.write((db) => db.update('visitors', { id: visitorId, studentId: ana }));
  expect(await store.read(knownVisitors)).toEqual([]);
});
