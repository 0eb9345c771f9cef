import { fileNameOf } from '@rollbook/core/documents/file-name';
import { ALL_TIME, type Period } from '@rollbook/core/time/days';
import { isSamePeriod, wholeMonthOf } from '@rollbook/core/time/periods';
import type { Reader } from '../store/reader';

/** "North Dojo Payments 2027-03". A file of all time carries the day on which it was made. */
export async function exportName(db: Reader, subject: string, period: Period): Promise<string> {
  const dates = isSamePeriod(period, ALL_TIME)
    ? await db.today()
    : (wholeMonthOf(period) ?? `${period.from} ${period.to}`);
  return fileNameOf((await db.club()).name, `${subject} ${dates}`);
}
