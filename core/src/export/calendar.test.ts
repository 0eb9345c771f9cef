import { randomUUID } from 'node:crypto';
import ICAL from 'ical.js';
import { expect, test } from 'vitest';
import { type CalendarSession, calendarText } from './calendar';

const session = (startsAt: string, endsAt: string, rest = {}): CalendarSession => ({
  id: randomUUID(),
  title: 'Evening class',
  location: null,
  status: 'planned',
  startsAt,
  endsAt,
  ...rest,
});

const eventsIn = (sessions: CalendarSession[], now = 0) =>
  new ICAL.Component(ICAL.parse(calendarText({ name: 'North Dojo', timeZone: 'Europe/Berlin' }, sessions, now)))
    .getAllSubcomponents('vevent')
    .map((component) => new ICAL.Event(component));

test.each([
  ['before the spring change', '2027-03-27T18:00', '2027-03-27T19:30', '2027-03-27T17:00', '2027-03-27T18:30'],
  ['after the spring change', '2027-03-28T18:00', '2027-03-28T19:30', '2027-03-28T16:00', '2027-03-28T17:30'],
  ['in the skipped hour', '2027-03-28T02:30', '2027-03-28T03:15', '2027-03-28T01:30', '2027-03-28T02:15'],
  ['across the autumn change', '2027-10-30T22:00', '2027-10-31T06:00', '2027-10-30T20:00', '2027-10-31T05:00'],
])('a session %s is at the right moment', (_, startsAt, endsAt, start, end) => {
  const [event] = eventsIn([session(startsAt, endsAt)]);
  expect(event?.startDate.toJSDate()).toEqual(new Date(`${start}Z`));
  expect(event?.endDate.toJSDate()).toEqual(new Date(`${end}Z`));
});

test('a moved and cancelled session keeps its UID', () => {
  const planned = session('2027-03-01T18:00', '2027-03-01T19:00');
  const [before] = eventsIn([planned]);
  const [after] = eventsIn([{ ...planned, startsAt: '2027-03-01T17:00', status: 'cancelled' }], 86_400_000);
  expect(after?.uid).toBe(before?.uid);
  expect(after?.component.getFirstPropertyValue('status')).toBe('CANCELLED');
});

test('text stays text, and notes stay out', () => {
  const title = `Jūdō; kids, 8\\12 ${'🥋'.repeat(40)}`;
  const location = 'Hall\r\nEND:VEVENT\rBEGIN:VEVENT';
  const events = eventsIn([session('2027-03-01T18:00', '2027-03-01T19:00', { title, location, notes: 'Ana is hurt' })]);
  expect(events.map(({ summary, location }) => [summary, location])).toEqual([[title, 'Hall END:VEVENT BEGIN:VEVENT']]);
  expect(String(events[0])).not.toContain('Ana');
});

test('no line is longer than 75 bytes, and a calendar without sessions is named and not empty', () => {
  const text = calendarText({ name: 'North Dojo '.repeat(20), timeZone: 'Europe/Berlin' }, [], 0);
  expect(Math.max(...text.split('\r\n').map((line) => Buffer.byteLength(line)))).toBe(75);
  const calendar = new ICAL.Component(ICAL.parse(text));
  expect(calendar.getFirstPropertyValue('x-wr-calname')).toBe('North Dojo '.repeat(20));
  expect(calendar.getAllSubcomponents()).toHaveLength(1);
});
