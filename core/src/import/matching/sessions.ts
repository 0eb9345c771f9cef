import { foldText } from '../../students/names';
import type { Session } from '../../tables/tables';
import { at, minutesBetween } from '../../time/days';
import type { AttendanceRecord } from '../records';

/** A file may hold the time of checking in, not of the class. */
const CHECK_IN_MINUTES = 30;

type Visit = Pick<AttendanceRecord, 'date' | 'time' | 'endTime' | 'title' | 'location'>;

function atTheTime(sessions: readonly Session[], { date, time, endTime }: Visit): Session[] {
  if (!time) return [...sessions];
  const moment = at(date, time);
  const exact = sessions.filter(({ startsAt }) => startsAt === moment);
  if (exact.length > 0 || endTime) return exact;
  const distance = ({ startsAt }: Session): number => Math.abs(minutesBetween(startsAt, moment));
  return sessions
    .filter((session) => distance(session) < CHECK_IN_MINUTES || (session.startsAt < moment && moment < session.endsAt))
    .sort((a, b) => distance(a) - distance(b));
}

/**
 * The sessions of a day that a row could mean, likeliest first. One at the same time will do under another title,
 * if `isSpare` says that the file has no other use for it.
 */
export function sessionsFitting(
  ofTheDay: readonly Session[],
  visit: Visit,
  isSpare: (session: Session) => boolean,
): Session[] {
  const { title, time, location } = visit;
  if (!title) return atTheTime(ofTheDay, visit);
  const titled = atTheTime(
    ofTheDay.filter((session) => foldText(session.title) === foldText(title)),
    visit,
  );
  const isThere = (session: Session): boolean => foldText(session.location ?? '') === foldText(location ?? '');
  if (titled.some(isThere) && location) return titled.filter(isThere);
  return titled.length > 0 || !time ? titled : atTheTime(ofTheDay.filter(isSpare), visit);
}
