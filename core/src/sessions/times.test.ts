import { expect, test } from 'vitest';
import { likelySpan, moveSpan } from './times';

const evening = { startsAt: '2027-03-15T19:00', endsAt: '2027-03-15T20:30' };

test('a moved session keeps its length, also past midnight', () => {
  expect(moveSpan(evening, '2027-03-31T23:00')?.endsAt).toBe('2027-04-01T00:30');
});

test('a half-typed start moves nothing', () => {
  expect(moveSpan(evening, '2027-03-15T')).toBeNull();
});

test('a new session borrows the times of an earlier one', () => {
  expect(likelySpan('2027-03-22', evening)).toEqual({ startsAt: '2027-03-22T19:00', endsAt: '2027-03-22T20:30' });
});
