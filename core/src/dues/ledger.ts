import { addMonths, type Day, type Month, monthOf, monthsBetween } from '../time/days';
import type { Account, Paid } from './account';
import { type ChargedMonth, chargedMonths } from './charges';
import { firstMonthOf, type Tariff } from './terms';

/** Money paid ahead is set against at most this many months to come. The rest is credit. */
const MOST_MONTHS_AHEAD = 120;

export interface LedgerMonth extends ChargedMonth {
  paidMinor: number;
}

export interface Ledger {
  /** From the first enrolment to the first later month that is not paid for, or that charges nothing. */
  months: LedgerMonth[];
  /** Unpaid charges up to this month. */
  owedMinor: number;
  /** Fees paid that no charge has taken. */
  creditMinor: number;
}

export const unpaidOf = ({ chargedMinor, paidMinor }: LedgerMonth): number => chargedMinor - paidMinor;

/** Each fee less its refunds. A refund whose payment was deleted stands alone, below zero. */
function netFees(payments: readonly Paid[], currency: string): Paid[] {
  const net = new Map(payments.map((payment) => [payment.id, { ...payment }]));
  for (const { id, refundOf, amountMinor } of payments) {
    const refunded = refundOf && net.get(refundOf);
    if (!refunded || refunded.refundOf) continue;
    refunded.amountMinor += amountMinor;
    net.delete(id);
  }
  return [...net.values()].filter((payment) => payment.category === 'fees' && payment.currency === currency);
}

/** Returns what is left of the money. */
function pay(months: readonly (LedgerMonth | undefined)[], amountMinor: number): number {
  let left = amountMinor;
  for (const month of months) {
    if (!month) continue;
    const part = Math.max(0, Math.min(left, unpaidOf(month)));
    month.paidMinor += part;
    left -= part;
  }
  return left;
}

const lastCovered = ({ periodMonth, months }: Paid): Month => (periodMonth ? addMonths(periodMonth, months - 1) : '');
const compare = (a: string, b: string): number => Number(a > b) - Number(a < b);

/**
 * One student's dues. A fee pays for the months that it names; what is over, and a fee that names none, goes to the
 * oldest unpaid month. Fees for a time on no plan are history, and count for nothing.
 */
export function ledgerOf(account: Account, tariff: Tariff, today: Day): Ledger {
  const first = firstMonthOf(account.enrolments);
  if (!first) return { months: [], owedMinor: 0, creditMinor: 0 };
  const now = monthOf(today);
  const coming = chargedMonths(first, account, tariff);
  const months: LedgerMonth[] = [];
  const monthAt = (index: number): LedgerMonth | undefined => {
    while (months.length <= index) months.push({ ...coming.next().value, paidMinor: 0 });
    return months[index];
  };
  const indexOf = (month: Month): number => monthsBetween(first, month);
  const farthest = Math.max(0, indexOf(now)) + MOST_MONTHS_AHEAD;
  monthAt(Math.max(0, indexOf(now)));

  let free = 0;
  // The payment that has the fewest months to go to goes first, so the order of entry changes nothing.
  const fees = netFees(account.payments, tariff.currency).sort(
    (a, b) => compare(lastCovered(a), lastCovered(b)) || a.months - b.months,
  );
  for (const { periodMonth, months: count, amountMinor, paidOn } of fees) {
    if (!periodMonth) {
      if (monthOf(paidOn) >= first) free += amountMinor;
      continue;
    }
    const named = Array.from({ length: count }, (_, step) => monthAt(Math.min(farthest, indexOf(periodMonth) + step)));
    // Money for months to come is never history, even if the student has since left.
    const counted = named.filter((month) => month && (month.terms || month.month > monthOf(paidOn)));
    const share = Math.trunc((amountMinor * counted.length) / count);
    free += pay(
      counted.map((month) => month && months[indexOf(month.chargedIn)]),
      share,
    );
  }
  // Refunds can leave less than nothing, which the newest payments then make good.
  for (const month of [...months].reverse()) {
    const part = Math.min(month.paidMinor, Math.max(0, -free));
    month.paidMinor -= part;
    free += part;
  }

  for (let index = 0; index <= farthest; index++) {
    const month = monthAt(index) as LedgerMonth;
    // A month to come takes money only if that pays for all of it. Until then the money is credit.
    const isAhead = month.month > now;
    if (isAhead && (free < unpaidOf(month) || !isRunning(month, free))) break;
    free = pay([month], free);
  }
  const owedMinor = months.reduce((sum, month) => sum + (month.month <= now ? unpaidOf(month) : 0), 0);
  return { months, owedMinor, creditMinor: Math.max(0, free) };
}

/** Whether a month to come can be paid for ahead, or lead to one that can. */
function isRunning({ terms, isPaused }: LedgerMonth, free: number): boolean {
  return terms?.plan.kind === 'recurring' && terms.priceMinor > 0 && (!isPaused || free > 0);
}
