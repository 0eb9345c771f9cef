import { type Day, type Month, monthOf } from '../time/days';
import { isUsable } from './charges';
import { type Ledger, type LedgerMonth, unpaidOf } from './ledger';
import { cardsBoughtBy } from './prepaid-cards';

/** Where a student on a plan stands. `due` is for this month alone; `overdue` has an earlier month in it. */
export type Standing =
  | { state: 'due' | 'overdue'; amountMinor: number; since: Month }
  | { state: 'inCredit'; amountMinor: number; paidUntil?: Month }
  | { state: 'paidUntil' | 'startsIn'; month: Month }
  | { state: 'classesLeft'; classes: number; expiresOn: Day | null }
  | { state: 'paused' | 'free' | 'settled' };

function paidUntil(fromNow: readonly LedgerMonth[]): Month {
  const gap = fromNow.findIndex((month) => unpaidOf(month) > 0 || month.terms?.plan.kind !== 'recurring');
  const paid = (gap < 0 ? fromNow : fromNow.slice(0, gap)).filter(({ isPaused }) => !isPaused);
  return (paid.at(-1) as LedgerMonth).month;
}

/** Null for someone who is on no plan and has nothing open. */
export function standingOf({ months, owedMinor, creditMinor, prepaidCards }: Ledger, today: Day): Standing | null {
  const now = monthOf(today);
  const since = months.find((month) => unpaidOf(month) > 0)?.month;
  if (owedMinor > 0 && since) return { state: since < now ? 'overdue' : 'due', amountMinor: owedMinor, since };

  const fromNow = months.filter(({ month }) => month >= now);
  const current = fromNow[0]?.month === now ? fromNow[0] : undefined;
  const terms = current?.terms;
  if (current?.isPaused) return { state: 'paused' };
  if (terms?.plan.kind === 'card' && terms.priceMinor > 0) {
    const card = current && isUsable(current.card, terms.plan.id, today) ? current.card : null;
    const unused = cardsBoughtBy(creditMinor, prepaidCards, terms.priceMinor).cards * terms.plan.classes;
    const classes = (card?.classesLeft ?? 0) + unused;
    if (classes > 0 || creditMinor === 0) return { state: 'classesLeft', classes, expiresOn: card?.expiresOn ?? null };
  }
  const recurs = terms?.plan.kind === 'recurring' && terms.priceMinor > 0;
  if (creditMinor > 0)
    return { state: 'inCredit', amountMinor: creditMinor, ...(recurs && { paidUntil: paidUntil(fromNow) }) };
  if (!terms) {
    const start = fromNow.find((month) => month.terms);
    return start ? { state: 'startsIn', month: start.month } : null;
  }
  if (terms.priceMinor === 0) return { state: 'free' };
  return recurs ? { state: 'paidUntil', month: paidUntil(fromNow) } : { state: 'settled' };
}
