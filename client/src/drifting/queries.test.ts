import { addDays } from '@rollbook/core/time/days';
import { expect, test } from 'vitest';
import { markStudent } from '../attendance/actions';
import { pauseFees } from '../plans/pauses';
import { setStudentStatus } from '../students/actions';
import { testStore } from '../testing/test-store';
import { driftingStudents } from './queries';

const weeksAgo = (weeks) => addDays('2027-03-15', -7 * weeks);

/** One class every Monday for 20 weeks. Each student came until so many weeks ago. */
async function clubWith(lastCame: Record<string, number>) {
  const store = await testStore();
  const ids = {};
  const sessions = [];
  for (const firstName of Object.keys(lastCame))
    ids[firstName] = (
      await store.write((db) => db.create('students', { firstName, joinedOn: '2026-01-01', contact: 'own' }))
    ).id;
  for (let week = 1; week <= 20; week++) {
    const times = { startsAt: `${weeksAgo(week)}T18:00`, endsAt: `${weeksAgo(week)}T19:00` };
    const { id } = await store.write((db) => db.create('sessions', { title: 'Judo', ...times }));
    sessions[week] = id;
    for (const [name, last] of Object.entries(lastCame)) if (week >= last) await markStudent(store, id, ids[name]);
  }
  return { store, ids, sessions, list: () => store.read((db) => driftingStudents(db, 'en')) };
}

test('lists those who come less or have stopped, the most recently seen first', async () => {
  const { store, ids, list } = await clubWith({
    Keen: 1,
    Gone: 18,
    Less: 3,
    Stopped: 4,
    Never: 99,
    Left: 5,
    Paused: 5,
  });
  await setStudentStatus(store, ids.Left, 'archived');
  await pauseFees(store, ids.Paused, { fromMonth: '2027-03' });
  expect(await list()).toMatchObject([
    { firstName: 'Less', recentVisits: 1, usualPerWeek: 1, lastVisit: weeksAgo(3) },
    { firstName: 'Stopped', recentVisits: 0, usualPerWeek: 1, lastVisit: weeksAgo(4) },
    { firstName: 'Gone', recentVisits: 0, usualPerWeek: 0, lastVisit: weeksAgo(18) },
  ]);
});

test('a closure and a cancelled class take their days out of the count', async () => {
  const { store, sessions, list } = await clubWith({ Keen: 1, Less: 3 });
  const undo = await store.writeWithUndo((db) =>
    db.create('closures', { startDate: weeksAgo(1), endDate: weeksAgo(0) }),
  );
  expect(await list()).toEqual([]);
  await undo();
  expect(await list()).toHaveLength(1);
  await store.write((db) => db.update('sessions', { id: sessions[1], status: 'cancelled' }));
  expect(await list()).toEqual([]);
});

test("the family's contact is used where it has one", async () => {
  const { store, ids, list } = await clubWith({ Keen: 1, Ada: 4, Ben: 4 });
  await store.write(async (db) => {
    await db.update('students', {
      id: ids.Ada,
      familyId: (await db.create('families', { payerName: 'Eva', contact: 'hers' })).id,
    });
    await db.update('students', { id: ids.Ben, familyId: (await db.create('families', { payerName: 'Tom' })).id });
  });
  expect(await list()).toMatchObject([
    { contact: 'hers', payerName: 'Eva' },
    { contact: 'own', payerName: null },
  ]);
});
