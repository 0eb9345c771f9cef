import { type AnySchema, type InferType, mixed, object } from 'yup';
import { choice, day, integer, listOf, weekday } from '../tables/fields';
import { MOST_SESSIONS_IN_SERIES, series } from '../tables/sessions';
import { addDays, type Day, type Weekday, weekdayOf } from '../time/days';
import { firstRecurringDay, isEndless, moveWeekdays, type Recurrence, type Repeat, recurringDays } from './recurrence';

export const RULES = ['none', 'weekly', 'everyNDays'] as const;
export const ENDINGS = ['never', 'onDate', 'afterCount', 'afterWeeks'] as const;
type Rule = (typeof RULES)[number];
type Ending = (typeof ENDINGS)[number];

const MOST_WEEKS = 520;
const USUAL_COUNT = 10;
const USUAL_WEEKS = 4;

/** A field that is out of sight may hold anything. */
const checkedIf = <Field extends AnySchema>(field: Field, isShown: (rule: Rule, ends: Ending) => boolean): Field =>
  field.when(['rule', 'ends'], ([rule, ends]) => (rule !== 'none' && isShown(rule, ends) ? field : mixed().nullable()));

export const repeatFields = {
  rule: choice(RULES),
  weekdays: checkedIf(listOf(weekday()).min(1, 'noWeekday'), (rule) => rule === 'weekly'),
  interval: checkedIf(series.fields.interval, () => true),
  ends: choice(ENDINGS),
  endDate: checkedIf(day(), (_, ends) => ends === 'onDate'),
  count: checkedIf(integer(1, MOST_SESSIONS_IN_SERIES), (_, ends) => ends === 'afterCount'),
  weeks: checkedIf(integer(1, MOST_WEEKS), (_, ends) => ends === 'afterWeeks'),
};
export const repeatForm = object(repeatFields);

export type RepeatValues = InferType<typeof repeatForm>;

const lastDayOfWeeks = (startDate: Day, weeks: number): Day => addDays(startDate, 7 * weeks - 1);

function endingOf(repeat: Repeat | null): Ending {
  if (repeat?.count) return 'afterCount';
  return repeat?.endDate ? 'onDate' : 'never';
}

export const repeatValuesOf = (repeat: Repeat | null, startDate: Day): RepeatValues => ({
  rule: repeat?.rule ?? 'none',
  weekdays: repeat?.rule === 'weekly' ? repeat.weekdays : [weekdayOf(startDate)],
  interval: repeat?.interval ?? 1,
  ends: endingOf(repeat),
  endDate: repeat?.endDate ?? lastDayOfWeeks(startDate, USUAL_WEEKS),
  count: repeat?.count ?? USUAL_COUNT,
  weeks: USUAL_WEEKS,
});

export function repeatOf(values: RepeatValues, startDate: Day): Repeat | null {
  const { rule, weekdays, interval, ends, endDate, count, weeks } = values;
  if (rule === 'none') return null;
  const lastDay = ends === 'afterWeeks' ? lastDayOfWeeks(startDate, weeks) : endDate;
  return {
    rule,
    weekdays: rule === 'weekly' ? [...weekdays].sort() : [],
    interval,
    endDate: ends === 'afterWeeks' || ends === 'onDate' ? lastDay : null,
    count: ends === 'afterCount' ? count : null,
  };
}

const sameWeekdays = (a: readonly Weekday[], b: readonly Weekday[]): boolean =>
  `${[...a].sort()}` === `${[...b].sort()}`;

export const sameRhythm = (a: Repeat, b: Repeat): boolean =>
  a.rule === b.rule && a.interval === b.interval && (a.rule !== 'weekly' || sameWeekdays(a.weekdays, b.weekdays));

/** What was entered, unless it is how the class went on anyway. A weekday that only followed the date is no change. */
export function changedRepeat(opened: Recurrence | null, entered: Repeat | null, startDate: Day): Repeat | undefined {
  if (!opened || !entered) return entered ?? undefined;
  const moved = { ...opened, weekdays: moveWeekdays(opened.weekdays, opened.startDate, startDate) };
  const isSame = sameRhythm(moved, entered) && opened.endDate === entered.endDate && opened.count === entered.count;
  return isSame ? undefined : entered;
}

export interface Preview {
  first: Day;
  /** Null for a class that never ends. */
  end: { count: number; last: Day } | null;
  /** The last day of the first series, if the class outlives it. */
  fullOn: Day | null;
}

/** What saving would give, or null if that is no session at all. */
export function previewOf(recurrence: Recurrence): Preview | null {
  const first = firstRecurringDay(recurrence);
  if (!first) return null;
  const endless = isEndless(recurrence);
  const days = [...recurringDays(endless ? { ...recurrence, count: MOST_SESSIONS_IN_SERIES + 1 } : recurrence)];
  return {
    first,
    end: endless ? null : { count: days.length, last: days[days.length - 1] ?? first },
    fullOn: days.length > MOST_SESSIONS_IN_SERIES ? (days[MOST_SESSIONS_IN_SERIES - 1] ?? null) : null,
  };
}
