import { object } from 'yup';
import { day } from '../tables/fields';
import { ALL_TIME, type Day, type Month, monthOf, monthPeriod, type Period, yearOf } from '../time/days';

export const periodForm = object({
  from: day(),
  to: day().test('order', 'endsBeforeStart', (to, { parent }) => !to || !parent.from || to >= parent.from),
});

const yearPeriod = (year: number): Period => ({ from: `${year}-01-01`, to: `${year}-12-31` });

export const usualPeriods = (today: Day): Record<'thisMonth' | 'thisYear' | 'lastYear' | 'allTime', Period> => ({
  thisMonth: monthPeriod(monthOf(today)),
  thisYear: yearPeriod(yearOf(today)),
  lastYear: yearPeriod(yearOf(today) - 1),
  allTime: ALL_TIME,
});

export const isSamePeriod = (a: Period, b: Period): boolean => a.from === b.from && a.to === b.to;

/** The month that a period is, if it is exactly one. */
export function wholeMonthOf(period: Period): Month | null {
  const month = monthOf(period.from);
  return isSamePeriod(period, monthPeriod(month)) ? month : null;
}
