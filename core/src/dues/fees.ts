import { addMonths, type Month, monthOf } from '../time/days';
import type { Paid } from './account';

/** The fees paid in one currency, each less its refunds. A refund counts only against its own payment. */
export function netFees(payments: readonly Paid[], currency: string): Paid[] {
  const fees = new Map<string, Paid>();
  const inCurrency = payments.filter((payment) => payment.currency === currency);
  for (const payment of inCurrency) if (payment.category === 'fees' && !payment.refundOf) fees.set(payment.id, payment);
  for (const { refundOf, amountMinor } of inCurrency) {
    const fee = refundOf && fees.get(refundOf);
    if (fee) fees.set(fee.id, { ...fee, amountMinor: fee.amountMinor + amountMinor });
  }
  return [...fees.values()].filter(({ amountMinor }) => amountMinor > 0);
}

/** The last month that a fee names, or else the one in which it was paid. */
export const lastMonthOf = ({ periodMonth, months, paidOn }: Paid): Month =>
  periodMonth ? addMonths(periodMonth, months - 1) : monthOf(paidOn);
