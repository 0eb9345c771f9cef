import { type Break, isPausedIn } from '../dues/terms';
import { type Day, monthOf } from '../time/days';
import { type ComparedDays, RECENT_DAYS } from './weeks';

/** With less behind them, a newcomer has no habit to fall short of. */
const FEWEST_EARLIER_DAYS = 21;

export interface Attender {
  joinedOn: Day;
  pauses: readonly Break[];
  /** The day of each class that they came to, from the first compared day up to today. */
  visits: readonly Day[];
}

export interface Drift {
  recentVisits: number;
  /** In the earlier weeks. It is 0 for someone who stopped before those. */
  usualPerWeek: number;
}

/** Null for someone who keeps up at least half their rate, is on a pause, or is too new or too freshly back to tell. */
export function driftOf({ joinedOn, pauses, visits }: Attender, days: ComparedDays, today: Day): Drift | null {
  const isExpected = (day: Day): boolean => day >= joinedOn && !isPausedIn(monthOf(day), pauses);
  const recentFrom = days.recent.at(-1);
  if (!recentFrom || !isExpected(today) || !days.recent.every(isExpected)) return null;
  const earlier = new Set(days.earlier.filter(isExpected));
  if (earlier.size < FEWEST_EARLIER_DAYS) return null;
  // A visit today, or to an open mat during a closure, shows just as well that someone is still around.
  const recentVisits = visits.filter((day) => day >= recentFrom).length;
  const earlierVisits = visits.filter((day) => earlier.has(day)).length;
  const isUnderHalf = 2 * recentVisits * earlier.size < earlierVisits * RECENT_DAYS;
  return recentVisits === 0 || isUnderHalf ? { recentVisits, usualPerWeek: (earlierVisits * 7) / earlier.size } : null;
}

/** A rate as people say it: so many times a week, or once every so many weeks. */
export function habitOf(perWeek: number): { unit: 'timesAWeek' | 'weeksApart'; count: number } {
  const weeksApart = Math.round(1 / perWeek);
  return weeksApart > 1
    ? { unit: 'weeksApart', count: weeksApart }
    : { unit: 'timesAWeek', count: Math.round(perWeek) };
}
