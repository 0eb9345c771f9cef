import type { PaymentRecord } from '@rollbook/core/import/records';
import { addTo } from '@rollbook/core/lists';
import { checkRefund, leftOf } from '@rollbook/core/payments/refunds';
import { RuleError } from '@rollbook/core/problems';
import type { Payment } from '@rollbook/core/tables/tables';

export type Paid = Pick<
  Payment,
  'id' | 'studentId' | 'visitorId' | 'amountMinor' | 'currency' | 'paidOn' | 'periodMonth' | 'category' | 'refundOf'
>;

/** The club's payments and the file's, which a refund's row names by payer, day, amount and month. */
export class Refundable {
  private readonly byKey = new Map<string, Paid[]>();
  private readonly refunds = new Map<string, Paid[]>();

  note(paid: Paid): void {
    const { studentId, visitorId, paidOn, amountMinor, currency, periodMonth, refundOf } = paid;
    if (refundOf) addTo(this.refunds, refundOf, paid);
    else addTo(this.byKey, [studentId ?? visitorId, paidOn, amountMinor, currency, periodMonth].join(), paid);
  }

  paymentFor(payerId: string | undefined, refund: PaymentRecord): Paid {
    const { refunded, currency, periodMonth, category } = refund;
    const key = [payerId, refunded?.paidOn, refunded?.amountMinor, currency, periodMonth].join();
    const candidates = (this.byKey.get(key) ?? []).filter((paid) => !category || paid.category === category);
    const refundsOf = ({ id }: Paid): Paid[] => this.refunds.get(id) ?? [];
    const payment = candidates.find((paid) => leftOf(paid, [...refundsOf(paid), refund]) >= 0) ?? candidates[0];
    if (!payment) throw new RuleError('refundWithoutPayment');
    checkRefund(refund, payment, refundsOf(payment));
    return payment;
  }
}
