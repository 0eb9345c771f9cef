import type { Session } from '../tables/tables';
import { addMinutes, type WallClock } from '../time/days';

type Timed = Pick<Session, 'startsAt' | 'endsAt' | 'status'>;

/** Students arrive this long before their class, while the one before may still be on. */
const ARRIVAL_MINUTES = 15;

/** Of a day's sessions, earliest first: the one that is on or about to begin, or else the next. None once all are over. */
export function currentClass<T extends Timed>(sessions: readonly T[], now: WallClock): T | undefined {
  const ahead = sessions.filter(({ status, endsAt }) => status !== 'cancelled' && endsAt > now);
  const arriving = addMinutes(now, ARRIVAL_MINUTES);
  return ahead.findLast(({ startsAt }) => startsAt <= arriving) ?? ahead[0];
}
