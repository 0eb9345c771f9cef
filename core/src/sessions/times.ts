import type { Session } from '../tables/tables';
import { addMinutes, at, type Day, dayOf, isWallClock, minutesBetween, timeOf, type WallClock } from '../time/days';

export type Span = Pick<Session, 'startsAt' | 'endsAt'>;

const USUAL_START = '18:00';
export const USUAL_MINUTES = 60;

/** The likeliest times for a new session: those of an earlier one, or else an evening hour. */
export function likelySpan(day: Day, earlier?: Span): Span {
  const startsAt = at(day, earlier ? timeOf(earlier.startsAt) : USUAL_START);
  return (earlier && moveSpan(earlier, startsAt)) ?? { startsAt, endsAt: addMinutes(startsAt, USUAL_MINUTES) };
}

/** Moving a session keeps its length. Times that are half typed or run backwards have none to keep. */
export function moveSpan(span: Span, startsAt: WallClock): Span | null {
  if (![span.startsAt, span.endsAt, startsAt].every(isWallClock) || span.endsAt <= span.startsAt) return null;
  return { startsAt, endsAt: addMinutes(startsAt, minutesBetween(span.startsAt, span.endsAt)) };
}

export const endsOnLaterDay = ({ startsAt, endsAt }: Span): boolean => dayOf(endsAt) > dayOf(startsAt);
