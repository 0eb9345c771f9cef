import { type Collection, collectionByMonth, sumCollection } from '@rollbook/core/reports/collection';
import { monthsSince, type ReportRange } from '@rollbook/core/reports/spans';
import { type Month, monthOf } from '@rollbook/core/time/days';
import { hasFeePlans, ledgersOf } from '../dues/accounts';
import type { Reader } from '../store/reader';
import type { OverTime } from './charts';

/** For every month, whatever the period: deriving all dues is the cost, and choosing another period repeats none of it. */
export const feeCollection = async (db: Reader): Promise<Map<Month, Collection> | null> =>
  (await hasFeePlans(db)) ? collectionByMonth((await ledgersOf(db)).values()) : null;

/** The whole months that a period touches, from the first on any plan up to this one. Null if there are none. */
export function collectionOverTime(
  byMonth: ReadonlyMap<Month, Collection>,
  range: ReportRange,
): OverTime<Collection> | null {
  const [first] = [...byMonth.keys()].sort();
  if (!first) return null;
  const spans = monthsSince(first, range).map((span) => ({
    ...span,
    ...(byMonth.get(monthOf(span.from)) ?? sumCollection([])),
  }));
  return spans.length > 0 ? { grain: 'month', spans, total: sumCollection(spans) } : null;
}
