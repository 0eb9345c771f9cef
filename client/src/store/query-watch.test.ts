import { expect, test } from 'vitest';
import { testStore } from '../testing/test-store';
import { QueryWatch } from './query-watch';

async function watchedStudents() {
  const store = await testStore();
  const counts = [];
  const watch = new QueryWatch(
    store,
    (db) => db.value('SELECT count(*) FROM students'),
    (outcome) => counts.push(outcome.result),
  );
  const add = () => store.write((db) => db.create('students', { firstName: 'Mara', joinedOn: '2027-01-04' }));
  const reported = () => store.read(async () => {}).then(() => store.read(async () => counts));
  return { store, watch, add, reported };
}

test('a query is read again after a commit to a table that it watches, and after no other', async () => {
  const { store, watch, add, reported } = await watchedStudents();
  watch.watch(['students']);
  await reported();
  await store.write((db) => db.create('visitors', { name: 'Jun' }));
  await reported();
  await add();
  expect(await reported()).toEqual([0, 1]);
});

test('after a pause a query catches up only if something has changed', async () => {
  const { watch, add, reported } = await watchedStudents();
  watch.watch('rows');
  await reported();
  watch.pause();
  watch.watch('rows');
  expect(await reported()).toEqual([0]);
  watch.pause();
  await add();
  await add();
  expect(await reported()).toEqual([0]);
  watch.watch('rows');
  expect(await reported()).toEqual([0, 2]);
});

test('after a long pause a query is read again, since it may depend on the time', async () => {
  const { store, watch, reported } = await watchedStudents();
  watch.watch('rows');
  await reported();
  watch.pause();
  const later = store.context.clock.now() + 60_000;
  store.context.clock = { ...store.context.clock, now: () => later };
  watch.watch('rows');
  expect(await reported()).toEqual([0, 0]);
});

test('a query that is stopped while it waits is never run', async () => {
  const store = await testStore();
  let runs = 0;
  const watch = new QueryWatch(
    store,
    async () => runs++,
    () => {},
  );
  watch.watch('rows');
  watch.stop();
  await store.read(async () => {});
  expect(runs).toBe(0);
});
