import {
  ALL_TIME,
  addDays,
  type Day,
  daysBetween,
  earlierOf,
  firstDayOf,
  lastDayOf,
  laterOf,
  type Month,
  monthOf,
  monthPeriod,
  type Period,
  type Weekday,
} from '../time/days';
import { isSamePeriod, weekPeriod } from '../time/periods';

export const GRAINS = ['week', 'month'] as const;
export type Grain = (typeof GRAINS)[number];

export interface ReportRange {
  period: Period;
  grain: Grain;
  weekStart: Weekday;
  today: Day;
}

/** The days of one week or month that lie within a report's period. */
export interface Span extends Period {
  /** The period cuts it short, or it is not over yet. */
  isPartial: boolean;
}

const HALF_A_YEAR = 183;

export const suitedGrain = ({ from, to }: Period): Grain => (daysBetween(from, to) > HALF_A_YEAR ? 'month' : 'week');

/**
 * A report's weeks or months, empty ones included. `recorded` runs from the club's first entry to its last:
 * all time starts there, and the future is left out beyond it.
 */
export function spansOf({ period, grain, weekStart, today }: ReportRange, recorded: Period | null): Span[] {
  const wholeAround = (day: Day): Period => (grain === 'week' ? weekPeriod(day, weekStart) : monthPeriod(monthOf(day)));
  const first = isSamePeriod(period, ALL_TIME) ? wholeAround(recorded?.from ?? today).from : period.from;
  const last = earlierOf(period.to, laterOf(first, laterOf(today, recorded?.to ?? today)));
  const spans: Span[] = [];
  for (let from = first; from <= last; ) {
    const whole = wholeAround(from);
    const span = { from, to: earlierOf(whole.to, period.to) };
    spans.push({ ...span, isPartial: !isSamePeriod(span, whole) || whole.to >= today });
    from = addDays(whole.to, 1);
  }
  return spans;
}

/** The whole months that a report's period touches, from `first` up to this one. */
export function monthsSince(first: Month, range: ReportRange): Span[] {
  const from = firstDayOf(laterOf(monthOf(range.period.from), first));
  const to = lastDayOf(monthOf(earlierOf(range.period.to, range.today)));
  return from > to ? [] : spansOf({ ...range, period: { from, to }, grain: 'month' }, null);
}

/** Gives each span the sum of its days' entries, which must be in order of day and start within the first span. */
export function sumBySpan<Entry extends { day: Day }, Sum>(
  spans: readonly Span[],
  entries: readonly Entry[],
  sum: (entries: Entry[]) => Sum,
): (Span & Sum)[] {
  let end = 0;
  return spans.map((span) => {
    const start = end;
    while (end < entries.length && (entries[end] as Entry).day <= span.to) end++;
    return { ...span, ...sum(entries.slice(start, end)) };
  });
}
