import type { Ledger } from '../dues/ledger';
import type { Month } from '../time/days';

/** Fees go by the month that they cover, whenever they were paid. */
export interface Collection {
  expectedMinor: number;
  collectedMinor: number;
}

export function sumCollection(parts: readonly Collection[]): Collection {
  const total = { expectedMinor: 0, collectedMinor: 0 };
  for (const { expectedMinor, collectedMinor } of parts) {
    total.expectedMinor += expectedMinor;
    total.collectedMinor += collectedMinor;
  }
  return total;
}

/** What all students were charged in each month, and how much of that is paid. */
export function collectionByMonth(ledgers: Iterable<Ledger>): Map<Month, Collection> {
  const byMonth = new Map<Month, Collection>();
  for (const { months } of ledgers) {
    for (const { month, chargedMinor, paidMinor } of months) {
      const sum = byMonth.get(month) ?? { expectedMinor: 0, collectedMinor: 0 };
      sum.expectedMinor += chargedMinor;
      sum.collectedMinor += paidMinor;
      byMonth.set(month, sum);
    }
  }
  return byMonth;
}
