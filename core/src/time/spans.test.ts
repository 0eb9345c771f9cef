import { expect, test } from 'vitest';
import { timeSince } from './spans';

test.each([
  ['2027-03-16', '2027-03-15', [0, 0, 0]],
  ['2027-02-16', '2027-03-15', [0, 0, 27]],
  ['2027-01-31', '2027-02-28', [0, 1, 0]],
  ['2025-03-16', '2027-03-15', [1, 11, 27]],
  ['2025-03-15', '2027-03-15', [2, 0, 0]],
])('from %s to %s is %j in years, months and days', (from, today, [years, months, days]) => {
  expect(timeSince(from, today)).toEqual({ years, months, days });
});
