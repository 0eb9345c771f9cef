import type { Series } from '../tables/tables';
import { ALL_TIME, addDays, type Day, earlierOf, startOfWeek, WEEKDAYS, type Weekday, weekdayOf } from '../time/days';

/** How often a session repeats, and until when. A count means sessions, and an end date is included. */
export type Repeat = Pick<Series, 'rule' | 'weekdays' | 'interval' | 'endDate' | 'count'>;
export type Recurrence = Repeat & Pick<Series, 'startDate' | 'weekStart'>;

/** Every day of a recurrence, earliest first. Weeks are counted from the one that holds the start date. */
export function* recurringDays(recurrence: Recurrence, upTo: Day = ALL_TIME.to): Generator<Day, void> {
  const { rule, weekdays, interval, weekStart, startDate, endDate, count } = recurrence;
  const isWeekly = rule === 'weekly';
  const last = earlierOf(endDate ?? upTo, upTo);
  const offsets = isWeekly ? [...new Set(weekdays)].map((weekday) => (weekday - weekStart + 7) % 7).sort() : [0];
  const step = isWeekly ? interval * 7 : interval;
  let left = count ?? Number.POSITIVE_INFINITY;
  for (let turn = isWeekly ? startOfWeek(startDate, weekStart) : startDate; turn <= last; turn = addDays(turn, step)) {
    for (const offset of offsets) {
      const day = offset === 0 ? turn : addDays(turn, offset);
      if (day < startDate) continue;
      if (day > last || left-- === 0) return;
      yield day;
    }
  }
}

export const firstRecurringDay = (recurrence: Recurrence): Day | null => recurringDays(recurrence).next().value ?? null;

export const isEndless = ({ endDate, count }: Repeat): boolean => !endDate && !count;

/** Moving Monday's class to a Tuesday makes it a Tuesday class, unless Tuesday already has one. */
export function moveWeekdays(weekdays: readonly Weekday[], from: Day, to: Day): Weekday[] {
  if (weekdays.includes(weekdayOf(to))) return [...weekdays];
  return weekdays.map((weekday) => (weekday === weekdayOf(from) ? weekdayOf(to) : weekday)).sort();
}

export const weekdaysFrom = (weekStart: Weekday): Weekday[] => WEEKDAYS.map((day) => ((day + weekStart - 2) % 7) + 1);
