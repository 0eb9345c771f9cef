import { groupBy } from '../lists';
import {
  addDays,
  addMonthsToDay,
  type Day,
  dayOf,
  daysOf,
  firstDayOf,
  lastDayOf,
  monthOf,
  type Period,
  startOfWeek,
  type WallClock,
  type Weekday,
} from '../time/days';

export const CALENDAR_VIEWS = ['month', 'week'] as const;
export type CalendarView = (typeof CALENDAR_VIEWS)[number];

/** The whole weeks that a view shows around a day. */
export function periodShown(view: CalendarView, day: Day, weekStart: Weekday): Period {
  const [first, last] = view === 'week' ? [day, day] : [firstDayOf(monthOf(day)), lastDayOf(monthOf(day))];
  return { from: startOfWeek(first, weekStart), to: addDays(startOfWeek(last, weekStart), 6) };
}

export function weeksOf(period: Period): Day[][] {
  const days = daysOf(period);
  return Array.from({ length: days.length / 7 }, (_, week) => days.slice(week * 7, week * 7 + 7));
}

export const turnPage = (view: CalendarView, day: Day, pages: number): Day =>
  view === 'week' ? addDays(day, pages * 7) : addMonthsToDay(day, pages);

/** A session counts on the day that it starts. */
export const byStartDay = <T extends { startsAt: WallClock }>(sessions: readonly T[]): Map<Day, T[]> =>
  groupBy(sessions, ({ startsAt }) => dayOf(startsAt));
