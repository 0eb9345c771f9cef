import type { Money } from '../money/totals';
import type { Payment } from '../tables/tables';
import type { Month } from '../time/days';

/** What came in, and what was given back, in one month by one method for one category. */
export interface Takings extends Pick<Payment, 'currency' | 'method' | 'category'> {
  month: Month;
  receivedMinor: number;
  /** Zero or below. */
  refundedMinor: number;
}

export type TakingsSum = Pick<Takings, 'receivedMinor' | 'refundedMinor'> & Pick<Money, 'amountMinor'>;
export type Breakdown = 'method' | 'category';

/** Of one currency. The amount is net of refunds. */
export function sumTakings(takings: readonly Takings[]): TakingsSum {
  let receivedMinor = 0;
  let refundedMinor = 0;
  for (const part of takings) {
    receivedMinor += part.receivedMinor;
    refundedMinor += part.refundedMinor;
  }
  return { receivedMinor, refundedMinor, amountMinor: receivedMinor + refundedMinor };
}

/** One sum for each method or category in use, the largest first. */
export function takingsBy<By extends Breakdown>(
  takings: readonly Takings[],
  by: By,
): (TakingsSum & { key: Takings[By] })[] {
  return [...new Set(takings.map((part) => part[by]))]
    .sort()
    .map((key) => ({ key, ...sumTakings(takings.filter((part) => part[by] === key)) }))
    .sort((a, b) => b.amountMinor - a.amountMinor);
}
