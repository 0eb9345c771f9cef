import fc from 'fast-check';
import { expect, test } from 'vitest';
import type { Series } from '../tables/tables';
import { addDays, daysBetween, daysOf, startOfWeek, weekdayOf } from '../time/days';
import { changedRepeat, previewOf, repeatForm, repeatOf, repeatValuesOf } from './form';
import { occurrenceOf, repeatFrom, seriesIdOf, turnsOf } from './lineage';
import { type Recurrence, recurringDays } from './recurrence';

const LINEAGE = '3b9c1f0e-6a52-4d18-8f47-c20d5e7a91b4';
const UP_TO = '2029-06-30';
const weekday = fc.integer({ min: 1, max: 7 });
const anyDay = fc.integer({ min: 0, max: 500 }).map((offset) => addDays('2027-01-01', offset));
const anyRecurrence: fc.Arbitrary<Recurrence> = fc.record({
  rule: fc.constantFrom('weekly', 'everyNDays'),
  weekdays: fc.array(weekday, { minLength: 1, maxLength: 7 }),
  interval: fc.integer({ min: 1, max: 10 }),
  weekStart: weekday,
  startDate: anyDay,
  endDate: fc.option(anyDay, { freq: 2 }),
  count: fc.option(fc.integer({ min: 1, max: 40 }), { freq: 2 }),
});
const daily = { rule: 'everyNDays', weekdays: [], interval: 1, weekStart: 1, endDate: null, count: null };
const seriesOf = (fields: object) =>
  ({
    id: LINEAGE,
    lineageId: LINEAGE,
    ...daily,
    startTime: '18:00',
    endTime: '19:00',
    endsAfterDays: 0,
    ...fields,
  }) as Series;

test('a recurrence gives the days that asking about each day in turn gives', () => {
  fc.assert(
    fc.property(anyRecurrence, (recurrence) => {
      const { rule, weekdays, interval, weekStart, startDate, endDate, count } = recurrence;
      const fits = (day: string) =>
        rule === 'weekly'
          ? weekdays.includes(weekdayOf(day)) &&
            Math.floor(daysBetween(startOfWeek(startDate, weekStart), day) / 7) % interval === 0
          : daysBetween(startDate, day) % interval === 0;
      const days = daysOf({ from: startDate, to: UP_TO }).filter((day) => fits(day) && (!endDate || day <= endDate));
      expect([...recurringDays(recurrence, UP_TO)]).toEqual(days.slice(0, count ?? undefined));
    }),
  );
});

test('splitting a series at any of its sessions keeps every day', () => {
  fc.assert(
    fc.property(anyRecurrence, fc.nat(), (recurrence, pick) => {
      const first = seriesOf(recurrence);
      const turns = turnsOf([first], UP_TO);
      fc.pre(turns.length > 0);
      const turn = turns[pick % turns.length];
      const next = { ...first, ...repeatFrom([first], turn), id: 'next', startDate: turn.day };
      expect(turnsOf([first, next], UP_TO).map(({ day }) => day)).toEqual(turns.map(({ day }) => day));
    }),
  );
});

test('a lineage has one session a date, whatever its series and their order', () => {
  const stamped = fc.tuple(
    anyRecurrence,
    fc.constantFrom('2027-01-04', '2027-02-01', '2027-03-03'),
    fc.option(fc.nat(2)),
  );
  fc.assert(
    fc.property(fc.array(stamped, { maxLength: 5 }), (parts) => {
      const lineage = parts.map(([recurrence, startDate, updatedAt], index) =>
        seriesOf({ ...recurrence, startDate, updatedAt, id: `${index}` }),
      );
      const turns = turnsOf(lineage, '2027-06-30');
      const days = turns.map(({ day }) => day);
      expect(days).toEqual([...new Set(days)].sort());
      expect(turnsOf([...lineage].reverse(), '2027-06-30')).toEqual(turns);
      const isOutranked = ({ day, series }) =>
        lineage.some(({ startDate }) => startDate > series.startDate && startDate <= day);
      expect(turns.filter(isOutranked)).toEqual([]);
    }),
  );
});

test('a class that outlives 400 sessions goes on in a new series, and the preview says when', () => {
  const series = seriesOf({ startDate: '2027-01-01' });
  const ids = turnsOf([series], addDays('2027-01-01', 800)).map(seriesIdOf);
  expect([...new Set(ids)].map((id) => ids.filter((other) => other === id).length)).toEqual([400, 400, 1]);
  expect(previewOf(series)).toEqual({ first: '2027-01-01', end: null, fullOn: '2028-02-04' });
  expect(previewOf({ ...series, count: 400 }).fullOn).toBeNull();
});

test('an overnight class ends on the next day', () => {
  const [turn] = turnsOf([seriesOf({ startDate: '2027-01-31', endTime: '01:00', endsAfterDays: 1 })], UP_TO);
  expect(occurrenceOf(turn)).toMatchObject({ startsAt: '2027-01-31T18:00', endsAt: '2027-02-01T01:00' });
});

test('two weekdays for four weeks are eight sessions, from any day', () => {
  fc.assert(
    fc.property(anyDay, weekday, (startDate, weekStart) => {
      const values = {
        ...repeatValuesOf(null, startDate),
        rule: 'weekly',
        weekdays: [3, 1],
        ends: 'afterWeeks',
        weeks: 4,
      };
      const repeat = repeatOf(repeatForm.validateSync(values), startDate);
      expect(previewOf({ ...repeat, startDate, weekStart }).end.count).toBe(8);
    }),
  );
});

test('only the repeat fields in view are checked', () => {
  const check = (typed: object) => () => repeatForm.validateSync({ ...repeatValuesOf(null, '2027-01-04'), ...typed });
  expect(check({ weekdays: [], interval: 'x', count: 0, endDate: null })).not.toThrow();
  expect(check({ rule: 'weekly', weekdays: [] })).toThrow('noWeekday');
  expect(check({ rule: 'everyNDays', ends: 'afterCount', count: 401 })).toThrow('tooLarge:400');
});

test('a weekday that only followed the date is no change to how a class repeats', () => {
  const opened = seriesOf({ rule: 'weekly', weekdays: [1, 3], startDate: '2027-01-04' });
  expect(changedRepeat(opened, { ...opened, weekdays: [2, 3] }, '2027-01-05')).toBeUndefined();
  expect(changedRepeat(opened, { ...opened, weekdays: [2, 3] }, '2027-01-04')).toMatchObject({ weekdays: [2, 3] });
});
