import {
  type Charges,
  type Collection,
  chargesOf,
  collectionByMonth,
  sumCollection,
} from '@rollbook/core/reports/collection';
import { monthsSince, type ReportRange } from '@rollbook/core/reports/spans';
import { type Month, monthOf } from '@rollbook/core/time/days';
import { type Digest, digestsOf } from '../digests/digest';
import { type DuesSetting, duesSettingOf, hasFeePlans, ledgersIn } from '../dues/accounts';
import type { Reader } from '../store/reader';
import type { OverTime } from './charts';

export const CHARGES: Digest<DuesSetting, Charges> = {
  name: 'charges',
  coversArchived: true,
  settingOf: duesSettingOf,
  async workOut(db, studentIds, setting): Promise<Map<string, Charges>> {
    const ledgers = await ledgersIn(db, setting, studentIds);
    return new Map([...ledgers].map(([id, ledger]) => [id, chargesOf(ledger)]));
  },
};

/** For every month, whatever the period, so that choosing another period reads nothing again. */
export const feeCollection = async (db: Reader): Promise<Map<Month, Collection> | null> =>
  (await hasFeePlans(db)) ? collectionByMonth((await digestsOf(db, CHARGES)).values()) : null;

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
