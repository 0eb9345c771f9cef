import { expect, test } from 'vitest';
import { rollOf } from '../attendance/queries';
import { rosterOf } from '../attendance/roster';
import { sessionsIn } from '../sessions/queries';
import { countPending } from '../sync/unsent';
import { sampleStore } from './sample-store';

test('a sample store has rolls to take today, and nothing waiting to be sent', async () => {
  const store = await sampleStore('small');
  const today = await store.read((db) => db.today());
  const [session] = await store.read((db) => sessionsIn(db, { from: today, to: today }));
  const roll = await store.read((db) => rollOf(db, session.id));
  expect((await store.read((db) => rosterOf(db, roll.session, []))).students.length).toBeGreaterThan(0);
  expect(roll.count).toBe(0);
  expect(await store.read(countPending)).toBe(0);
});
