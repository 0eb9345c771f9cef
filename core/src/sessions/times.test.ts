import { expect, test } from 'vitest';
import { endAfterMove, likelySpan } from './times';

const evening = { startsAt: '2027-03-15T19:00', endsAt: '2027-03-15T20:30' };

test('a moved session keeps its length, also past midnight', () => {
  expect(endAfterMove(evening, '2027-03-31T23:00')).toBe('2027-04-01T00:30');
});

test('a half-typed start leaves the end alone', () => {
  expect(endAfterMove(evening, '2027-03-15T')).toBe(evening.endsAt);
});

test('a new session borrows the times of an earlier one', () => {
  expect(likelySpan('2027-03-22', evening)).toEqual({ startsAt: '2027-03-22T19:00', endsAt: '2027-03-22T20:30' });
});
