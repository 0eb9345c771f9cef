import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays, addMonths } from '../time/days';
import { driftOf, habitOf } from './drift';
import { comparedDays } from './weeks';

const TODAY = '2027-03-17';
const HISTORY = 220;
const DAYS = Array.from({ length: HISTORY + 8 }, (_, back) => addDays(TODAY, -back));
const every = (step, from, to) => DAYS.filter((_, back) => back >= from && back <= to && back % step === 0);

function drift({ weekStart = 1, rollDays = every(1, 0, HISTORY), closures = [], ...person }) {
  const days = comparedDays({ today: TODAY, weekStart, rollDays, closures });
  return driftOf({ joinedOn: '2020-01-01', pauses: [], visits: [], ...person }, days, TODAY);
}

/** Walks back one day at a time, with none of the product's code. */
function naiveDrift({ weekStart, rollDays, closures, joinedOn, pauses, visits }) {
  const weekOf = (day) => Math.floor((Date.parse(day) / 86_400_000 + 4 - weekStart) / 7);
  const weeks = rollDays.map(weekOf);
  const isAway = (day) =>
    day < joinedOn || pauses.some((pause) => day >= pause.fromMonth && day <= `${pause.toMonth ?? '9999'}-99`);
  if (isAway(TODAY)) return null;
  let [counted, recent, earlier, earlierDays] = [0, 0, 0, 0];
  for (const day of DAYS) {
    const came = visits.filter((visit) => visit === day).length;
    if (counted < 21) recent += came;
    if (day === TODAY || !weeks.includes(weekOf(day))) continue;
    if (closures.some((closure) => closure.startDate <= day && day <= closure.endDate)) continue;
    counted++;
    if (counted <= 21 && isAway(day)) return null;
    if (counted > 21 && counted <= 105 && !isAway(day)) [earlier, earlierDays] = [earlier + came, earlierDays + 1];
  }
  if (earlierDays < 21 || (recent > 0 && recent / 21 >= earlier / earlierDays / 2)) return null;
  return { recentVisits: recent, usualPerWeek: (earlier * 7) / earlierDays };
}

test('the rule agrees with a day-by-day walk, whatever the closures, pauses and missing rolls', () => {
  const day = fc.nat(HISTORY).map((back) => DAYS[back]);
  const closure = fc
    .tuple(day, fc.nat(25))
    .map(([startDate, more]) => ({ startDate, endDate: addDays(startDate, more) }));
  const pause = fc.tuple(fc.nat(7), fc.option(fc.nat(2))).map(([back, more]) => ({
    fromMonth: addMonths('2027-03', -back),
    toMonth: more === null ? null : addMonths('2027-03', more - back),
  }));
  const story = fc.record({
    weekStart: fc.integer({ min: 1, max: 7 }),
    rollDays: fc.array(day, { maxLength: 90, size: 'max' }),
    closures: fc.array(closure, { maxLength: 3 }),
    joinedOn: fc.oneof(day, fc.constant('2020-01-01')),
    pauses: fc.array(pause, { maxLength: 1 }),
    visits: fc.array(day, { maxLength: 50, size: 'max' }),
  });
  const outcomes = new Set();
  fc.assert(
    fc.property(story, (told) => {
      const found = drift(told);
      outcomes.add(found && found.recentVisits > 0);
      expect(found).toEqual(naiveDrift(told));
    }),
    { seed: 8, numRuns: 600 },
  );
  expect(outcomes).toEqual(new Set([null, true, false]));
});

const TWICE_A_WEEK = [...every(7, 22, 105), ...every(7, 22, 105)];

test('exactly half the usual rate is not yet drifting', () => {
  expect(drift({ visits: [...TWICE_A_WEEK, ...every(1, 1, 3)] })).toBeNull();
  expect(drift({ visits: [...TWICE_A_WEEK, ...every(1, 1, 2)] })).toEqual({ recentVisits: 2, usualPerWeek: 2 });
});

test('a closure, weeks with no roll, a pause and a recent start accuse nobody', () => {
  const visits = every(3, 22, HISTORY);
  expect(drift({ visits })).toMatchObject({ recentVisits: 0 });
  expect(drift({ visits, closures: [{ startDate: DAYS[21], endDate: TODAY }] })).toBeNull();
  expect(drift({ visits, rollDays: visits })).toBeNull();
  expect(drift({ visits, pauses: [{ fromMonth: '2027-03', toMonth: null }] })).toBeNull();
  expect(drift({ visits, pauses: [{ fromMonth: '2027-02', toMonth: '2027-02' }] })).toBeNull();
  expect(drift({ visits, joinedOn: DAYS[41] })).toBeNull();
});

test.each([
  [2.4, 'timesAWeek', 2],
  [0.7, 'timesAWeek', 1],
  [0.6, 'weeksApart', 2],
  [1 / 12, 'weeksApart', 12],
])('%d a week is said as %s %d', (perWeek, unit, count) => expect(habitOf(perWeek)).toEqual({ unit, count }));
