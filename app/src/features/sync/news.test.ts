import { expect, test } from 'vitest';
import { newsAfter } from './news';

function spoken(looks) {
  const told = [undefined];
  for (const look of looks) told.push(newsAfter(told.at(-1), look));
  return told.filter((news, index) => news !== told[index - 1]);
}

test('entries that sync as usual are not announced', () => {
  expect(spoken(['syncing', 'synced', 'pending', 'synced', 'pending', 'synced'])).toEqual([]);
});

test('trouble is announced once, and so is its end', () => {
  const looks = ['synced', 'offline', 'offlinePending', 'pending', 'synced', 'pending', 'synced', 'failed'];
  expect(spoken(looks)).toEqual(['offline', 'synced', 'failed']);
});
