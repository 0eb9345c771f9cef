import type { Payment } from '../tables/tables';
import { addMonths, type Day, type Month, monthOf } from '../time/days';

type Paid = Pick<Payment, 'paidOn' | 'periodMonth'>;

/** Without a fee plan nobody can be said to owe. */
export type Balance = { state: 'paidFor'; month: Month } | { state: 'lastPaid'; day: Day } | { state: 'none' };

/** This month, or the first one after it that no payment covers. */
export function nextUncoveredMonth(payments: readonly Paid[], today: Day): Month {
  const covered = new Set(payments.map(({ periodMonth }) => periodMonth));
  let month = monthOf(today);
  while (covered.has(month)) month = addMonths(month, 1);
  return month;
}

/** Someone who has paid ahead without a gap is paid for the last of those months. */
export function balanceOf(payments: readonly Paid[], today: Day): Balance {
  const uncovered = nextUncoveredMonth(payments, today);
  if (uncovered > monthOf(today)) return { state: 'paidFor', month: addMonths(uncovered, -1) };
  const day = payments
    .map(({ paidOn }) => paidOn)
    .sort()
    .at(-1);
  return day ? { state: 'lastPaid', day } : { state: 'none' };
}
