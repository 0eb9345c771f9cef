import { expect, test } from 'vitest';
import { ALL_TIME } from '../time/days';
import { spansOf } from './spans';

const range = { grain: 'week', weekStart: 7, today: '2027-03-17' } as const;
const recorded = { from: '2027-03-02', to: '2027-03-10' };

test('weeks start on the club’s day, and those cut by the period or not yet over are partial', () => {
  expect(spansOf({ ...range, period: { from: '2027-03-01', to: '2027-03-31' } }, recorded)).toEqual([
    { from: '2027-03-01', to: '2027-03-06', isPartial: true },
    { from: '2027-03-07', to: '2027-03-13', isPartial: false },
    { from: '2027-03-14', to: '2027-03-20', isPartial: true },
  ]);
});

test('all time runs from the first entry to today, or to a later entry', () => {
  const months = (to: string) => spansOf({ ...range, grain: 'month', period: ALL_TIME }, { from: '2027-02-20', to });
  expect(months('2027-02-20')).toEqual([
    { from: '2027-02-01', to: '2027-02-28', isPartial: false },
    { from: '2027-03-01', to: '2027-03-31', isPartial: true },
  ]);
  expect(months('2027-05-01').map(({ from }) => from.slice(5, 7))).toEqual(['02', '03', '04', '05']);
});

test('a period in the future still has a span to draw', () => {
  expect(spansOf({ ...range, period: { from: '2028-01-02', to: '2028-12-31' } }, null)).toEqual([
    { from: '2028-01-02', to: '2028-01-08', isPartial: true },
  ]);
});
