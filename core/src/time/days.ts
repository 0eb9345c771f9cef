// Days, months and times are the club's wall clock, kept as text that sorts in time order.
// Arithmetic borrows Date's UTC calendar, which has no clock changes, so no day ever shifts.

/** `2027-03-15` */
export type Day = string;
/** `2027-03` */
export type Month = string;
/** `18:00` */
export type Time = string;
/** `2027-03-15T18:00` */
export type WallClock = string;
/** 1 is Monday, 7 is Sunday. */
export type Weekday = number;
/** Both days are included. */
export interface Period {
  from: Day;
  to: Day;
}

const MS_PER_DAY = 86_400_000;
const MS_PER_MINUTE = 60_000;
export const ALL_TIME: Period = { from: '1900-01-01', to: '2199-12-31' };
export const WEEKDAYS: readonly Weekday[] = [1, 2, 3, 4, 5, 6, 7];

const toNumber = (day: Day): number => Date.parse(day) / MS_PER_DAY;
const fromNumber = (days: number): Day => new Date(days * MS_PER_DAY).toISOString().slice(0, 10);

export function isDay(text: string): boolean {
  if (!/^\d{4}-\d{2}-\d{2}$/.test(text) || !isWithin(text, ALL_TIME)) return false;
  const days = toNumber(text);
  return !Number.isNaN(days) && fromNumber(days) === text;
}
export const isMonth = (text: string): boolean => isDay(`${text}-01`);
export const isTime = (text: string): boolean => /^([01]\d|2[0-3]):[0-5]\d$/.test(text);
export const isWallClock = (text: string): boolean => text[10] === 'T' && isDay(dayOf(text)) && isTime(timeOf(text));
export const isWithin = (day: Day, { from, to }: Period): boolean => from <= day && day <= to;

export const dayOf = (clock: WallClock): Day => clock.slice(0, 10);
export const timeOf = (clock: WallClock): Time => clock.slice(11);
export const monthOf = (day: Day): Month => day.slice(0, 7);
export const yearOf = (day: Day | Month): number => Number(day.slice(0, 4));
export const at = (day: Day, time: Time): WallClock => `${day}T${time}`;

export const addDays = (day: Day, days: number): Day => fromNumber(toNumber(day) + days);
export const daysBetween = (from: Day, to: Day): number => toNumber(to) - toNumber(from);
export const weekdayOf = (day: Day): Weekday => new Date(day).getUTCDay() || 7;
export const startOfWeek = (day: Day, weekStart: Weekday): Day => addDays(day, -((weekdayOf(day) - weekStart + 7) % 7));

export const addMinutes = (clock: WallClock, minutes: number): WallClock =>
  new Date(Date.parse(`${clock}Z`) + minutes * MS_PER_MINUTE).toISOString().slice(0, 16);
export const minutesBetween = (from: WallClock, to: WallClock): number =>
  (Date.parse(`${to}Z`) - Date.parse(`${from}Z`)) / MS_PER_MINUTE;

const monthNumber = (month: Month): number => yearOf(month) * 12 + Number(month.slice(5, 7)) - 1;
export const monthsBetween = (from: Month, to: Month): number => monthNumber(to) - monthNumber(from);

export function addMonths(month: Month, months: number): Month {
  const number = monthNumber(month) + months;
  return `${Math.floor(number / 12)}-${String((number % 12) + 1).padStart(2, '0')}`;
}

export const laterOf = <When extends Day | Month>(a: When, b: When): When => (a > b ? a : b);
export const earlierOf = <When extends Day | Month>(a: When, b: When): When => (a < b ? a : b);
export const firstDayOf = (month: Month): Day => `${month}-01`;
export const lastDayOf = (month: Month): Day => addDays(firstDayOf(addMonths(month, 1)), -1);
export const monthPeriod = (month: Month): Period => ({ from: firstDayOf(month), to: lastDayOf(month) });

/** The same day of a later or earlier month, or that month's last day if it is shorter. */
export function addMonthsToDay(day: Day, months: number): Day {
  const month = addMonths(monthOf(day), months);
  const sameDay = `${month}${day.slice(7)}`;
  const lastDay = lastDayOf(month);
  return earlierOf(sameDay, lastDay);
}

export const daysOf = ({ from, to }: Period): Day[] =>
  Array.from({ length: daysBetween(from, to) + 1 }, (_, index) => addDays(from, index));

/** The first and last wall-clock minute of a period, for comparing with a session's start. */
export const clockRange = ({ from, to }: Period): [WallClock, WallClock] => [at(from, '00:00'), at(to, '23:59')];
