import type { Session } from '../tables/tables';
import { addMinutes, at, type Day, dayOf, isWallClock, minutesBetween, timeOf, type WallClock } from '../time/days';

export type Span = Pick<Session, 'startsAt' | 'endsAt'>;

const USUAL_START = '18:00';
const USUAL_MINUTES = 60;

/** The likeliest times for a new session: those of an earlier one, or else an evening hour. */
export function likelySpan(day: Day, earlier?: Span): Span {
  const startsAt = at(day, earlier ? timeOf(earlier.startsAt) : USUAL_START);
  return { startsAt, endsAt: earlier ? endAfterMove(earlier, startsAt) : addMinutes(startsAt, USUAL_MINUTES) };
}

/** Moving a session's start keeps its length. A span that is half typed or runs backwards has none to keep. */
export function endAfterMove(span: Span, startsAt: WallClock): WallClock {
  const hasLength = [span.startsAt, span.endsAt, startsAt].every(isWallClock) && span.endsAt > span.startsAt;
  return hasLength ? addMinutes(startsAt, minutesBetween(span.startsAt, span.endsAt)) : span.endsAt;
}

export const endsOnLaterDay = ({ startsAt, endsAt }: Span): boolean => dayOf(endsAt) > dayOf(startsAt);
