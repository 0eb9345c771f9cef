import type { Paid } from '../dues/account';
import { addMonths, type Day, type Month, monthOf } from '../time/days';
import { leftOf } from './refunds';

/** Without a fee plan nobody can be said to owe. */
export type Balance = { state: 'paidFor'; month: Month } | { state: 'lastPaid'; day: Day } | { state: 'none' };

/** The fees that have not been given back in full, in the order given. */
export function keptFees<P extends Paid>(payments: readonly P[]): P[] {
  const refunds = payments.filter(({ refundOf }) => refundOf);
  const refundsOf = ({ id }: P): P[] => refunds.filter(({ refundOf }) => refundOf === id);
  return payments.filter((payment) => payment.category === 'fees' && leftOf(payment, refundsOf(payment)) > 0);
}

const monthsCovered = ({ periodMonth, months }: Paid): Month[] =>
  periodMonth ? Array.from({ length: months }, (_, step) => addMonths(periodMonth, step)) : [];

/** This month, or the first one after it that no fee covers. */
export function nextUncoveredMonth(payments: readonly Paid[], today: Day): Month {
  const covered = new Set(keptFees(payments).flatMap(monthsCovered));
  let month = monthOf(today);
  while (covered.has(month)) month = addMonths(month, 1);
  return month;
}

/** Someone who has paid ahead without a gap is paid for the last of those months. */
export function balanceOf(payments: readonly Paid[], today: Day): Balance {
  const uncovered = nextUncoveredMonth(payments, today);
  if (uncovered > monthOf(today)) return { state: 'paidFor', month: addMonths(uncovered, -1) };
  const day = keptFees(payments)
    .map(({ paidOn }) => paidOn)
    .sort()
    .at(-1);
  return day ? { state: 'lastPaid', day } : { state: 'none' };
}
