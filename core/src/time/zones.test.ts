import fc from 'fast-check';
import { Temporal } from 'temporal-polyfill';
import { expect, test } from 'vitest';
import { isTimeZone, momentOf, wallClockAt } from './zones';

test("the club's clock follows the club's zone", () => {
  const moment = Date.parse('2027-03-31T22:30:00Z');
  expect(wallClockAt(moment, 'Europe/Berlin')).toBe('2027-04-01T00:30');
  expect(wallClockAt(moment, 'America/Los_Angeles')).toBe('2027-03-31T15:30');
});

test('a zone has a name that every device knows', () => {
  expect(['UTC', 'Asia/Tokyo', 'Mars/Olympus', '+02:00', 'PST'].filter(isTimeZone)).toEqual(['UTC', 'Asia/Tokyo']);
});

test('agrees with Temporal in the hours around a change of the clocks', () => {
  const zones = ['Europe/Berlin', 'America/Santiago', 'America/St_Johns', 'Australia/Lord_Howe', 'Pacific/Apia'];
  fc.assert(
    fc.property(
      fc.constantFrom(...zones),
      fc.integer({ min: 2000, max: 2020 }),
      fc.constantFrom(1, 6, 11),
      fc.integer({ min: -12, max: 12 }),
      (timeZone, year, month, quarters) => {
        const from = Temporal.ZonedDateTime.from({ timeZone, year, month, day: 1 });
        const change = from.getTimeZoneTransition('next') ?? from;
        const step = { minutes: quarters * 15 };
        const moment = change.add(step);
        expect(wallClockAt(moment.epochMilliseconds, timeZone)).toBe(moment.toString().slice(0, 16));
        const clock = change.toPlainDateTime().add(step);
        expect(momentOf(clock.toString().slice(0, 16), timeZone)).toBe(
          clock.toZonedDateTime(timeZone).epochMilliseconds,
        );
      },
    ),
    { numRuns: 300 },
  );
});
