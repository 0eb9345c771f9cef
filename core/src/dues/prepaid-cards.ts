import { type Month, monthsBetween } from '../time/days';
import type { LedgerMonth } from './charges';

/** Cards that were paid for in full at one price, and are not begun. */
export interface PrepaidCards {
  priceMinor: number;
  count: number;
}

export interface Receipt {
  paidIn: Month;
  amountMinor: number;
}

/** Uses up the oldest prepaid cards first, and gives what they save on the month's price. */
function begin(prepaid: readonly PrepaidCards[], cards: number, priceMinor: number): number {
  let left = cards;
  let savedMinor = 0;
  for (const batch of prepaid) {
    const taken = Math.min(left, batch.count);
    batch.count -= taken;
    left -= taken;
    savedMinor += taken * (priceMinor - batch.priceMinor);
  }
  return savedMinor;
}

/**
 * Money that is over at a month's end buys whole cards at that month's price, which a later rise does not touch.
 * Lowers the months' charges to match, and gives the cards that are still waiting.
 */
export function honourPrepaidCards(months: readonly LedgerMonth[], receipts: readonly Receipt[]): PrepaidCards[] {
  if (!months.some(({ terms }) => terms?.plan.kind === 'card')) return [];
  const coming = [...receipts].sort((a, b) => monthsBetween(a.paidIn, b.paidIn));
  let prepaid: PrepaidCards[] = [];
  let planId: string | undefined;
  let overMinor = 0;
  for (const month of months) {
    const { terms } = month;
    while (coming.length > 0 && (coming.at(-1) as Receipt).paidIn <= month.month)
      overMinor += (coming.pop() as Receipt).amountMinor;
    const priceMinor = terms?.plan.kind === 'card' ? terms.priceMinor : 0;
    if (priceMinor === 0 || terms?.plan.id !== planId) prepaid = [];
    planId = terms?.plan.id;
    if (priceMinor === 0) {
      overMinor -= month.chargedMinor;
      continue;
    }
    for (const batch of prepaid) batch.priceMinor = Math.min(batch.priceMinor, priceMinor);
    month.chargedMinor -= begin(prepaid, month.chargedMinor / priceMinor, priceMinor);
    overMinor -= month.chargedMinor;
    const spareMinor = prepaid.reduce((spare, batch) => spare - batch.count * batch.priceMinor, overMinor);
    prepaid = [...prepaid, { priceMinor, count: Math.floor(spareMinor / priceMinor) }].filter(({ count }) => count > 0);
  }
  return prepaid;
}

/** How many cards a credit pays for, the prepaid ones at their own price, and what is left of it. */
export function cardsBoughtBy(
  creditMinor: number,
  prepaid: readonly PrepaidCards[],
  priceMinor: number,
): { cards: number; restMinor: number } {
  let cards = 0;
  let restMinor = creditMinor;
  for (const batch of [...prepaid, { priceMinor, count: Number.POSITIVE_INFINITY }]) {
    const bought = Math.min(batch.count, Math.floor(restMinor / batch.priceMinor));
    cards += bought;
    restMinor -= bought * batch.priceMinor;
  }
  return { cards, restMinor };
}
