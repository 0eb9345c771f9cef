import type { YearSummary } from '@rollbook/core/documents/year-summary';
import { addMonths, firstDayOf, lastDayOf, type Month } from '@rollbook/core/time/days';
import { takingsIn } from '../reports/queries';
import type { Reader } from '../store/reader';
import { letterheadOf } from './letterhead';

/** Twelve months from any first one, since a financial year need not start in January. */
export const yearSummary = async (db: Reader, firstMonth: Month): Promise<YearSummary> => ({
  letterhead: await letterheadOf(db),
  firstMonth,
  takings: await takingsIn(db, { from: firstDayOf(firstMonth), to: lastDayOf(addMonths(firstMonth, 11)) }),
});
