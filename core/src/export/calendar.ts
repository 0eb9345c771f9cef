import ICAL from 'ical.js';
import { Temporal } from 'temporal-polyfill';
import type { Club, Session } from '../tables/tables';
import { minutesBetween, type WallClock } from '../time/days';

/** All that a calendar tells of a session: no notes and no people. */
export type CalendarSession = Pick<Session, 'id' | 'title' | 'startsAt' | 'endsAt' | 'location' | 'status'>;

/** A property as jCal (RFC 7265) holds it. */
type Property = [name: string, parameters: object, type: string, value: string];

const MINUTE = 60_000;

const text = (name: string, value: string): Property => [name, {}, 'text', value.replace(/\p{Cc}+/gu, ' ')];

const instant = (name: string, moment: number): Property => [
  name,
  {},
  'date-time',
  `${new Date(moment).toISOString().slice(0, 19)}Z`,
];

const momentOf = (clock: WallClock, timeZone: string): number =>
  Temporal.PlainDateTime.from(clock).toZonedDateTime(timeZone).epochMilliseconds;

function eventOf(session: CalendarSession, timeZone: string, now: number): unknown[] {
  const start = momentOf(session.startsAt, timeZone);
  const end = momentOf(session.endsAt, timeZone);
  // A start in the hour that the clocks skip moves on by an hour, and may pass the end.
  const laterEnd = end > start ? end : start + minutesBetween(session.startsAt, session.endsAt) * MINUTE;
  const properties = [
    text('uid', session.id),
    instant('dtstamp', now),
    instant('dtstart', start),
    instant('dtend', laterEnd),
    text('summary', session.title),
    ...(session.location ? [text('location', session.location)] : []),
    text('status', session.status === 'cancelled' ? 'CANCELLED' : 'CONFIRMED'),
  ];
  return ['vevent', properties, []];
}

/** Sessions as iCalendar. Times are in UTC, so no reader needs the zone's rules to get a clock change right. */
export function calendarText(
  club: Pick<Club, 'name' | 'timeZone'>,
  sessions: readonly CalendarSession[],
  now: number,
): string {
  const properties = [text('version', '2.0'), text('prodid', '-//Rollbook//Calendar//EN'), text('name', club.name)];
  return ICAL.stringify(['vcalendar', properties, sessions.map((session) => eventOf(session, club.timeZone, now))]);
}
