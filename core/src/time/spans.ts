import { addMonthsToDay, type Day, daysBetween, monthOf, monthsBetween } from './days';

/** Whole years and months, and the days left over. Nothing is negative: a day still to come gives zeros. */
export function timeSince(from: Day, today: Day): { years: number; months: number; days: number } {
  if (from >= today) return { years: 0, months: 0, days: 0 };
  const turned = monthsBetween(monthOf(from), monthOf(today));
  const months = addMonthsToDay(from, turned) > today ? turned - 1 : turned;
  return {
    years: Math.floor(months / 12),
    months: months % 12,
    days: daysBetween(addMonthsToDay(from, months), today),
  };
}
