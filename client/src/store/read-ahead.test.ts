import { expect, test, vi } from 'vitest';
import { testStore } from '../testing/test-store';
import { readAhead, resultAhead } from './read-ahead';

const countNamed = (db, name) => db.value('SELECT count(*) FROM students WHERE firstName = ?', [name]);

async function storeReadAhead() {
  const store = await testStore();
  await readAhead(store, countNamed, 'Mara');
  return store;
}

test('a result that was read ahead answers only the same query with the same arguments', async () => {
  const store = await storeReadAhead();
  expect(resultAhead(store, countNamed, ['Mara'])).toEqual({ result: 0 });
  expect(resultAhead(store, countNamed, ['Jun'])).toBeUndefined();
  expect(resultAhead(store, async () => 0, ['Mara'])).toBeUndefined();
});

test('it outlasts a commit that changes no row, and no other', async () => {
  const store = await storeReadAhead();
  await store.maintain((tx) => tx.setMeta('note', 1));
  expect(resultAhead(store, countNamed, ['Mara'])).toEqual({ result: 0 });
  await store.write((db) => db.create('students', { firstName: 'Mara', joinedOn: '2027-01-04' }));
  expect(resultAhead(store, countNamed, ['Mara'])).toBeUndefined();
});

test('a screen that opens a minute later is not given it', async () => {
  const store = await storeReadAhead();
  const { clock } = store.context;
  const now = vi.spyOn(clock, 'now').mockReturnValue(clock.now() + 60_000);
  expect(resultAhead(store, countNamed, ['Mara'])).toBeUndefined();
  now.mockRestore();
});
