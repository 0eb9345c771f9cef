import type { Account, Paid } from '../dues/account';
import { lastChargedMonth } from '../dues/charges';
import { ledgerOf } from '../dues/ledger';
import type { Tariff } from '../dues/terms';
import { compare, sumOf } from '../lists';
import { type Day, firstDayOf, isWithin, monthOf, type Period } from '../time/days';

/** Its amount is what it adds to the debt, so a payment's is below zero. A charge is dated the first of its month. */
export type Entry = { day: Day; amountMinor: number } & (
  | { kind: 'charge' | 'waived'; planName: string }
  | { kind: 'payment' | 'refund' }
);

/** A balance is what is owed, and below zero for someone who has paid ahead. */
export interface Statement {
  openingMinor: number;
  lines: (Entry & { balanceMinor: number })[];
  closingMinor: number;
}

const byDay = (a: { day: Day }, b: { day: Day }): number => compare(a.day, b.day);

/** One student's charges and fees. The ledger says how much of each payment counts, so the two always agree. */
export function statementOf(account: Account, tariff: Tariff, period: Period, today: Day): Statement {
  // Where the day of leaving is unknown it is read from the payments, and must not move as they are added.
  const lastMonth = lastChargedMonth(account);
  const leftOn = lastMonth && firstDayOf(lastMonth);
  function counted(payments: readonly Paid[]): number {
    const { months, creditMinor } = ledgerOf({ ...account, leftOn, payments }, tariff, today);
    return creditMinor + sumOf(months, ({ paidMinor }) => paidMinor);
  }
  const charges = ledgerOf(account, tariff, today).months.flatMap(
    ({ month, terms, chargedMinor, isWaived }): Entry[] =>
      terms && month <= monthOf(today) && (chargedMinor > 0 || isWaived)
        ? [
            {
              kind: isWaived ? 'waived' : 'charge',
              day: firstDayOf(month),
              amountMinor: chargedMinor,
              planName: terms.plan.name,
            },
          ]
        : [],
  );
  const entries = charges.filter(({ day }) => isWithin(day, period));
  const taken = account.payments.filter(({ paidOn }) => paidOn < period.from);
  let paidMinor = counted(taken);
  const openingMinor = sumOf(charges, ({ day, amountMinor }) => (day < period.from ? amountMinor : 0)) - paidMinor;

  const payments = account.payments
    .map((payment) => ({ ...payment, day: payment.paidOn }))
    .filter(({ day }) => isWithin(day, period))
    .sort((a, b) => byDay(a, b) || b.amountMinor - a.amountMinor);
  for (const payment of payments) {
    taken.push(payment);
    const amountMinor = paidMinor - counted(taken);
    paidMinor -= amountMinor;
    if (amountMinor !== 0)
      entries.push({ kind: payment.refundOf ? 'refund' : 'payment', day: payment.day, amountMinor });
  }

  let balanceMinor = openingMinor;
  const lines = entries.sort(byDay).map((entry) => {
    balanceMinor += entry.amountMinor;
    return { ...entry, balanceMinor };
  });
  return { openingMinor, lines, closingMinor: balanceMinor };
}
