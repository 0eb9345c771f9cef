import { expect, test } from 'vitest';
import { RecentTaps } from './recent-taps';

test('a tick shows only once it is saved, and then gives way to the roll', async () => {
  const taps = new RecentTaps();
  const saved = taps.toggle('ana', async () => {});
  expect(taps.savedFor('ana')).toBeUndefined();
  await saved;
  expect(taps.savedFor('ana')).toBe(true);
  taps.catchUp(new Set(['ben']));
  expect(taps.savedFor('ana')).toBe(true);
  taps.catchUp(new Set(['ana']));
  expect(taps.savedFor('ana')).toBeUndefined();
});

test('a second tap undoes one that is still being saved, and hides no later mark by a colleague', async () => {
  const taps = new RecentTaps();
  const asked: boolean[] = [];
  const save = async (present: boolean) => asked.push(present);
  await Promise.all([taps.toggle('ana', save), taps.toggle('ana', save)]);
  expect(asked).toEqual([true, false]);
  taps.catchUp(new Set(['ana']));
  expect(taps.savedFor('ana')).toBeUndefined();
});

test('a tap that failed shows nothing, and the next one tries the same again', async () => {
  const taps = new RecentTaps();
  await expect(taps.toggle('ana', () => Promise.reject(new Error('full')))).rejects.toThrow('full');
  expect(taps.savedFor('ana')).toBeUndefined();
  await taps.toggle('ana', async () => {});
  expect(taps.savedFor('ana')).toBe(true);
});
