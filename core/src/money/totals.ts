import { compare } from '../lists';

export interface Money {
  amountMinor: number;
  currency: string;
}

/** Different currencies are never added. The one used most often comes first. */
export function totalsByCurrency(amounts: Iterable<Money>): Money[] {
  const totals = new Map<string, { amountMinor: number; count: number }>();
  for (const { amountMinor, currency } of amounts) {
    const total = totals.get(currency) ?? { amountMinor: 0, count: 0 };
    totals.set(currency, { amountMinor: total.amountMinor + amountMinor, count: total.count + 1 });
  }
  return [...totals]
    .sort(([codeA, a], [codeB, b]) => b.count - a.count || compare(codeA, codeB))
    .map(([currency, { amountMinor }]) => ({ amountMinor, currency }));
}
