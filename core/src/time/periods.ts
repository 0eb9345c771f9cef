import { object } from 'yup';
import { day } from '../tables/fields';
import {
  ALL_TIME,
  addDays,
  addMonths,
  type Day,
  firstDayOf,
  type Month,
  monthOf,
  monthPeriod,
  type Period,
  startOfWeek,
  type Weekday,
  yearOf,
} from './days';

export const periodForm = object({
  from: day(),
  to: day().test('order', 'endsBeforeStart', (to, { parent }) => !to || !parent.from || to >= parent.from),
});

const yearPeriod = (year: number): Period => ({ from: `${year}-01-01`, to: `${year}-12-31` });

export function weekPeriod(day: Day, weekStart: Weekday): Period {
  const from = startOfWeek(day, weekStart);
  return { from, to: addDays(from, 6) };
}

export type UsualPeriods = Record<
  'thisWeek' | 'thisMonth' | 'last12Weeks' | 'last12Months' | 'thisYear' | 'lastYear' | 'allTime',
  Period
>;

export function usualPeriods(today: Day, weekStart: Weekday): UsualPeriods {
  const thisWeek = weekPeriod(today, weekStart);
  const thisMonth = monthPeriod(monthOf(today));
  return {
    thisWeek,
    thisMonth,
    last12Weeks: { from: addDays(thisWeek.from, -11 * 7), to: thisWeek.to },
    last12Months: { from: firstDayOf(addMonths(monthOf(today), -11)), to: thisMonth.to },
    thisYear: yearPeriod(yearOf(today)),
    lastYear: yearPeriod(yearOf(today) - 1),
    allTime: ALL_TIME,
  };
}

export const isSamePeriod = (a: Period, b: Period): boolean => a.from === b.from && a.to === b.to;

/** The month that a period is, if it is exactly one. */
export function wholeMonthOf(period: Period): Month | null {
  const month = monthOf(period.from);
  return isSamePeriod(period, monthPeriod(month)) ? month : null;
}
