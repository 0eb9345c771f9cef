import ICAL from 'ical.js';
import type { Club, Session } from '../tables/tables';
import { minutesBetween } from '../time/days';
import { momentOf } from '../time/zones';

/** All that a calendar tells of a session: no notes and no people. */
export type CalendarSession = Pick<Session, 'id' | 'title' | 'startsAt' | 'endsAt' | 'location' | 'status'>;

/** A property as jCal (RFC 7265) holds it. */
type Property = [name: string, parameters: object, type: string, value: string];

const MINUTE = 60_000;

// A line holds 75 bytes, and ical.js does not count the space that starts a folded one.
ICAL.foldLength = 74;

/** A calendar must hold some component, so one without sessions holds this. */
const UTC_ZONE = ICAL.parse(
  `BEGIN:VTIMEZONE
TZID:UTC
BEGIN:STANDARD
DTSTART:19700101T000000
TZOFFSETFROM:+0000
TZOFFSETTO:+0000
END:STANDARD
END:VTIMEZONE`,
);

const text = (name: string, value: string): Property => [name, {}, 'text', value.replace(/\p{Cc}+/gu, ' ')];

const instant = (name: string, moment: number): Property => [
  name,
  {},
  'date-time',
  `${new Date(moment).toISOString().slice(0, 19)}Z`,
];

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
  const properties = [
    text('version', '2.0'),
    text('prodid', '-//Rollbook//Calendar//EN'),
    text('name', club.name),
    // The common calendar apps know only this older form of NAME.
    text('x-wr-calname', club.name),
  ];
  const events = sessions.map((session) => eventOf(session, club.timeZone, now));
  return ICAL.stringify(['vcalendar', properties, events.length > 0 ? events : [UTC_ZONE]]);
}
