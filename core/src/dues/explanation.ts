import { type Day, type Month, monthOf } from '../time/days';
import { type Ledger, type LedgerMonth, unpaidOf } from './ledger';
import type { Terms } from './terms';

/** `covered` is a later month of a period that was charged in `chargedIn`. */
export type MonthState = 'open' | 'partPaid' | 'paid' | 'waived' | 'paused' | 'covered' | 'noCharge';

export interface ExplainedMonth extends LedgerMonth {
  terms: Terms;
  state: MonthState;
  isAhead: boolean;
}

function stateOf(month: LedgerMonth): MonthState {
  if (month.isWaived) return 'waived';
  if (unpaidOf(month) > 0) return month.paidMinor > 0 ? 'partPaid' : 'open';
  if (month.chargedMinor > 0) return 'paid';
  if (month.isPaused) return 'paused';
  return month.chargedIn === month.month || month.terms?.priceMinor === 0 ? 'noCharge' : 'covered';
}

/** The months on a plan, newest first. Of those to come, only the ones that are paid into or waived. */
export function explainedMonths({ months }: Ledger, today: Day): ExplainedMonth[] {
  const now: Month = monthOf(today);
  return months
    .flatMap((month) => {
      const isAhead = month.month > now;
      if (!month.terms || (isAhead && month.paidMinor === 0 && !month.isWaived)) return [];
      return { ...month, terms: month.terms, state: stateOf(month), isAhead };
    })
    .reverse();
}
