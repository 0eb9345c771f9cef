import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays, daysOf, monthOf, monthPeriod, weekdayOf } from '../time/days';
import { periodShown, turnPage, weeksOf } from './calendar';

const anyDay = fc.integer({ min: 0, max: 20_000 }).map((days) => addDays('2000-01-01', days));

test('a month is shown whole, in weeks that each hold part of it and begin on the club’s first weekday', () => {
  fc.assert(
    fc.property(anyDay, fc.integer({ min: 1, max: 7 }), (day, weekStart) => {
      const weeks = weeksOf(periodShown('month', day, weekStart));
      expect(weeks.flat()).toEqual(expect.arrayContaining(daysOf(monthPeriod(monthOf(day)))));
      for (const week of weeks) {
        expect(week).toHaveLength(7);
        expect(weekdayOf(week[0] as string)).toBe(weekStart);
        expect(week.map(monthOf)).toContain(monthOf(day));
      }
    }),
  );
});

test('a week may cross the new year', () => {
  expect(periodShown('week', '2027-01-01', 7)).toEqual({ from: '2026-12-27', to: '2027-01-02' });
});

test('turning the page from the 31st does not skip February', () => {
  expect(turnPage('month', '2027-01-31', 1)).toBe('2027-02-28');
});
