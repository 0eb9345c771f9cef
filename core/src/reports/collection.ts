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

/** One student's months, each with what was charged and how much of that is paid. */
export type Charges = [month: Month, chargedMinor: number, paidMinor: number][];

export const chargesOf = ({ months }: Ledger): Charges =>
  months.map(({ month, chargedMinor, paidMinor }) => [month, chargedMinor, paidMinor]);

/** The same for all students together. */
export function collectionByMonth(students: Iterable<Charges>): Map<Month, Collection> {
  const byMonth = new Map<Month, Collection>();
  for (const charges of students) {
    for (const [month, chargedMinor, paidMinor] of charges) {
      const sum = byMonth.get(month) ?? { expectedMinor: 0, collectedMinor: 0 };
      sum.expectedMinor += chargedMinor;
      sum.collectedMinor += paidMinor;
      byMonth.set(month, sum);
    }
  }
  return byMonth;
}
