import type { Wording } from '../documents/wording';
import type { StandingClass } from './standing-classes';

export type LimitWord = `timetable.${'from' | 'until' | 'between' | 'only' | 'everyWeeks'}`;

/** What keeps a class from being on every week, for the screen and the printed sheet alike. */
export function limitsOf(
  { from, until, interval }: StandingClass,
  { t, format }: Pick<Wording<LimitWord>, 't' | 'format'>,
): string[] {
  const limits = interval > 1 ? [t('timetable.everyWeeks', { count: interval })] : [];
  const days = { from: from ? format.day(from, 'short') : '', until: until ? format.day(until, 'short') : '' };
  if (from && until) limits.push(t(from === until ? 'timetable.only' : 'timetable.between', days));
  else if (from || until) limits.push(t(from ? 'timetable.from' : 'timetable.until', days));
  return limits;
}
