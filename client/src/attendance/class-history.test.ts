import { randomUUID } from 'node:crypto';
import { occurrenceId } from '@rollbook/core/ids';
import { addDays } from '@rollbook/core/time/days';
import { expect, test } from 'vitest';
import { addStudent, setStudentStatus } from '../students/actions';
import { testStore } from '../testing/test-store';
import { markStudents } from './actions';
import { classHistory } from './class-history';

const MONDAY = '2027-03-15';

async function club() {
  const store = await testStore();
  const ana = (await addStudent(store, { firstName: 'Ana' })).id;
  const ben = (await addStudent(store, { firstName: 'Ben' })).id;
  async function session(daysAgo: number, present: string[], { lineageId = null, ...details } = {}) {
    const day = addDays(MONDAY, -daysAgo);
    const inSeries = lineageId && { id: occurrenceId(day, lineageId), lineageId, plannedFor: day };
    const row = await store.write((db) =>
      db.create('sessions', {
        title: 'Judo',
        startsAt: `${day}T18:00`,
        endsAt: `${day}T19:00`,
        ...inSeries,
        ...details,
      }),
    );
    await markStudents(store, row.id, present);
    return row;
  }
  return { store, ana, ben, session, historyOf: (row) => store.read((db) => classHistory(db, row)) };
}

test("Monday's regulars are not Wednesday's, and a cancelled or later session does not count", async () => {
  const { ana, ben, session, historyOf } = await club();
  const lineageId = randomUUID();
  for (const daysAgo of [14, 21, 28]) await session(daysAgo, [ana], { lineageId });
  for (const daysAgo of [5, 12, 19, -7]) await session(daysAgo, [ben], { lineageId });
  await session(7, [ben], { lineageId, status: 'cancelled' });
  expect(await historyOf(await session(0, [], { lineageId }))).toEqual({
    regularIds: [ana],
    lastTime: { day: '2027-03-01', studentIds: [ana] },
  });
});

test('outside a series a class is its title, and someone archived is no regular', async () => {
  const { store, ana, ben, session, historyOf } = await club();
  for (const daysAgo of [1, 2, 3]) await session(daysAgo, [ana, ben]);
  await setStudentStatus(store, ben, 'archived');
  expect((await historyOf(await session(0, [], { title: 'judo' }))).regularIds).toEqual([ana]);
  expect(await historyOf(await session(0, [], { title: 'Seminar' }))).toEqual({ regularIds: [], lastTime: null });
});
