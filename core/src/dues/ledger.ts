import { sumOf } from '../lists';
import { type Day, type Month, monthOf, monthsBetween } from '../time/days';
import type { Account, Paid } from './account';
import { chargedMonths, type LedgerMonth } from './charges';
import { lastMonthOf, netFees } from './fees';
import { honourPrepaidCards, type PrepaidCards, type Receipt } from './prepaid-cards';
import { firstMonthOf, type Tariff } from './terms';

/** Money paid ahead is set against at most this many months to come. The rest is credit. */
const MOST_MONTHS_AHEAD = 120;

export type { LedgerMonth };

export interface Ledger {
  /** From the first enrolment to at least the first month to come that is unpaid, or after which nothing is charged. */
  months: LedgerMonth[];
  /** Unpaid charges up to this month. */
  owedMinor: number;
  /** Fees paid that no charge has taken. */
  creditMinor: number;
  /** Cards in that credit, at the price that they were bought for. */
  prepaidCards: PrepaidCards[];
}

type CountedFee = Receipt & Pick<Paid, 'periodMonth' | 'months'> & { last: Month };

export const unpaidOf = ({ chargedMinor, paidMinor }: LedgerMonth): number => chargedMinor - paidMinor;

/** A student's months, each worked out when it is first asked for. */
class Book {
  readonly months: LedgerMonth[] = [];
  readonly length: number;
  private readonly coming: Generator<LedgerMonth, never>;

  constructor(
    readonly first: Month,
    now: Month,
    account: Account,
    tariff: Tariff,
  ) {
    this.coming = chargedMonths(first, account, tariff);
    this.length = Math.max(0, this.indexOf(now)) + 1 + MOST_MONTHS_AHEAD;
  }

  indexOf(month: Month): number {
    return monthsBetween(this.first, month);
  }

  at(index: number): LedgerMonth {
    while (this.months.length <= index) this.months.push(this.coming.next().value);
    return this.months[index] as LedgerMonth;
  }

  between(from: Month, to: Month): LedgerMonth[] {
    const found: LedgerMonth[] = [];
    const last = Math.min(this.indexOf(to), this.length - 1);
    for (let index = Math.max(0, this.indexOf(from)); index <= last; index++) found.push(this.at(index));
    return found;
  }
}

/** Returns what is left of the money. */
function pay(month: LedgerMonth, amountMinor: number): number {
  const part = Math.min(amountMinor, unpaidOf(month));
  month.paidMinor += part;
  return amountMinor - part;
}

/** The part of a fee that counts. What was paid for a past time on no plan is history. */
function countedOf(book: Book, fee: Paid, last: Month): number {
  if (last < book.first) return 0;
  if (!fee.periodMonth) return fee.amountMinor;
  if (last <= monthOf(fee.paidOn) && !book.between(fee.periodMonth, last).some(({ terms }) => terms)) return 0;
  const monthsSinceFirst = Math.min(fee.months, book.indexOf(last) + 1);
  return Math.floor((fee.amountMinor * monthsSinceFirst) / fee.months);
}

/** Returns what is left of the fee for other months. */
function payNamedMonths(book: Book, { periodMonth, last, amountMinor }: CountedFee): number {
  const named = periodMonth ? book.between(periodMonth, last) : [];
  return named.reduce((left, { chargedIn }) => pay(book.at(book.indexOf(chargedIn)), left), amountMinor);
}

/** Whether only a class taken could bring another charge after this month. */
function endsCharges({ month, terms }: LedgerMonth, { enrolments, pauses }: Account): boolean {
  if (pauses.some(({ fromMonth, toMonth }) => fromMonth <= month && !toMonth)) return true;
  const recurs = terms?.plan.kind === 'recurring' && terms.priceMinor > 0;
  return !recurs && enrolments.every(({ fromMonth }) => fromMonth <= month);
}

/**
 * One student's dues. A fee pays for the months that it names; what is over, and a fee that names none, goes to the
 * oldest unpaid month.
 */
export function ledgerOf(account: Account, tariff: Tariff, today: Day): Ledger {
  const first = firstMonthOf(account.enrolments);
  if (!first) return { months: [], owedMinor: 0, creditMinor: 0, prepaidCards: [] };
  const now = monthOf(today);
  const book = new Book(first, now, account, tariff);

  // The fee that has the fewest months to go to goes first, so the order of entry changes nothing.
  const fees = netFees(account.payments, tariff.currency)
    .map((fee): CountedFee => {
      const { periodMonth, months, paidOn } = fee;
      const last = lastMonthOf(fee);
      return { periodMonth, months, last, paidIn: monthOf(paidOn), amountMinor: countedOf(book, fee, last) };
    })
    .sort((a, b) => monthsBetween(b.last, a.last) || a.months - b.months);
  const prepaidCards = honourPrepaidCards(book.between(first, now), fees);
  let creditMinor = sumOf(fees, (fee) => payNamedMonths(book, fee));

  let owedMinor = 0;
  for (let index = 0; index < book.length; index++) {
    const month = book.at(index);
    const isAhead = month.month > now;
    // A month to come takes money only if that pays for all of it. Until then the money is credit.
    if (isAhead && creditMinor < unpaidOf(month)) break;
    creditMinor = pay(month, creditMinor);
    owedMinor += unpaidOf(month);
    if (isAhead && endsCharges(month, account)) break;
  }
  return { months: book.months, owedMinor, creditMinor, prepaidCards };
}
