import fc from 'fast-check';
import { Temporal } from 'temporal-polyfill';
import { expect, test } from 'vitest';
import { addDays, addMonthsToDay, daysBetween, isDay, isWallClock, startOfWeek, weekdayOf } from './days';

const dates = fc
  .integer({ min: -20_000, max: 40_000 })
  .map((days) => Temporal.PlainDate.from('1970-01-01').add({ days }));

test('day arithmetic agrees with Temporal', () => {
  fc.assert(
    fc.property(
      dates,
      fc.integer({ min: -100, max: 100 }),
      fc.integer({ min: 1, max: 7 }),
      (date, steps, weekStart) => {
        const day = date.toString();
        expect(addDays(day, steps)).toBe(date.add({ days: steps }).toString());
        expect(addMonthsToDay(day, steps)).toBe(date.add({ months: steps }).toString());
        expect(weekdayOf(day)).toBe(date.dayOfWeek);
        expect(weekdayOf(startOfWeek(day, weekStart))).toBe(weekStart);
        expect([0, 1, 2, 3, 4, 5, 6]).toContain(daysBetween(startOfWeek(day, weekStart), day));
      },
    ),
  );
});

test('only real days and times are valid', () => {
  expect(['2028-02-29', '2027-02-29', '2027-13-01', '2027-3-1', '0001-01-01'].filter(isDay)).toEqual(['2028-02-29']);
  expect(['2027-03-15T23:59', '2027-03-15T24:00', '2027-03-15T18:00Z'].filter(isWallClock)).toEqual([
    '2027-03-15T23:59',
  ]);
});
