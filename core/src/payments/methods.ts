import { type Money, totalsByCurrency } from '../money/totals';
import { PAYMENT_METHODS, type PaymentMethod } from '../tables/payments';

type MoneyByMethod = Money & { method: PaymentMethod };

/** One total for each currency, with the part of it that came by each method in use. */
export function totalsByMethod(payments: readonly MoneyByMethod[]): (Money & { methods: MoneyByMethod[] })[] {
  const parts = PAYMENT_METHODS.flatMap((method) =>
    totalsByCurrency(payments.filter((payment) => payment.method === method)).map((total) => ({ ...total, method })),
  );
  return totalsByCurrency(payments).map((total) => ({
    ...total,
    methods: parts.filter(({ currency }) => currency === total.currency),
  }));
}
