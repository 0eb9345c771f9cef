import { groupBy } from '../lists';
import { ALL_TIME, addDays, addMonths, addMonthsToDay, type Day, type Month, monthOf } from '../time/days';
import type { Account } from './account';
import { lastMonthOf } from './fees';
import { isPausedIn, type Tariff, type Terms, termsIn } from './terms';

export interface Card {
  planId: string;
  classesLeft: number;
  /** The last day on which it can be used. */
  expiresOn: Day | null;
}

/** One month of a student's dues. */
export interface LedgerMonth {
  month: Month;
  /** Null while the student is on no plan, or has left. */
  terms: Terms | null;
  isPaused: boolean;
  isWaived: boolean;
  /** The month whose charge pays for this one: an earlier one on a plan of several months. */
  chargedIn: Month;
  /** Classes that were charged for, or taken from a card. */
  classes: number;
  chargedMinor: number;
  /** Nothing, until the ledger sets payments against it. */
  paidMinor: number;
  /** The newest card, as it stands at the month's end. */
  card: Card | null;
}

/** The months that one charge of a recurring plan covers. */
interface PaidPeriod {
  planId: string;
  start: Month;
  monthsLeft: number;
}

export const isUsable = (card: Card | null, planId: string, day: Day): card is Card =>
  card?.planId === planId && card.classesLeft > 0 && (!card.expiresOn || day <= card.expiresOn);

/** A class that finds no usable card starts the next one. */
function punch(card: Card | null, { plan }: Terms, days: readonly Day[]): { card: Card | null; started: number } {
  let started = 0;
  let current = card;
  for (const day of days) {
    if (!isUsable(current, plan.id, day)) {
      const expiresOn = plan.validMonths ? addDays(addMonthsToDay(day, plan.validMonths), -1) : null;
      current = { planId: plan.id, classesLeft: plan.classes, expiresOn };
      started++;
    }
    current = { ...current, classesLeft: current.classesLeft - 1 };
  }
  return { card: current, started };
}

/** Without a day of leaving, as in an import, nothing is charged after the last month that they paid for. */
export function lastChargedMonth({ status, leftOn, payments }: Account): Month | null {
  if (status === 'active') return null;
  if (leftOn) return monthOf(leftOn);
  const fees = payments.filter(({ category, refundOf }) => category === 'fees' && !refundOf);
  return fees.map(lastMonthOf).sort().at(-1) ?? monthOf(ALL_TIME.from);
}

/** Every month from the first enrolment on, without end. A pause stops the clock of a recurring plan. */
export function* chargedMonths(first: Month, account: Account, tariff: Tariff): Generator<LedgerMonth, never> {
  const last = lastChargedMonth(account);
  const visits = groupBy([...account.visits].sort(), monthOf);
  const changes = new Set([...account.enrolments, ...tariff.prices].map(({ fromMonth }) => fromMonth));
  let terms: Terms | null = null;
  let period: PaidPeriod | undefined;
  let card: Card | null = null;
  for (let month = first; ; month = addMonths(month, 1)) {
    if (last !== null && month > last) terms = null;
    else if (changes.has(month)) terms = termsIn(month, account.enrolments, tariff);
    const isPaused = !!terms && isPausedIn(month, account.pauses);
    const isWaived = account.waivedMonths.includes(month);
    const kind = terms?.plan.kind;
    const days = kind === 'card' || kind === 'dropIn' ? (visits.get(month) ?? []) : [];
    let charges = kind === 'dropIn' ? days.length : 0;
    if (period && period.planId !== terms?.plan.id) period = undefined;
    if (terms && kind === 'card') ({ card, started: charges } = punch(card, terms, days));
    if (terms && kind === 'recurring' && !isPaused) {
      if (!period?.monthsLeft) {
        period = { planId: terms.plan.id, start: month, monthsLeft: terms.plan.everyMonths };
        charges = 1;
      }
      period.monthsLeft--;
    }
    const chargedIn = period && !isPaused ? period.start : month;
    const chargedMinor = terms && !isWaived ? charges * terms.priceMinor : 0;
    yield { month, terms, isPaused, isWaived, chargedIn, classes: days.length, chargedMinor, paidMinor: 0, card };
  }
}
