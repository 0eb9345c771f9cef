import { type AnyObject, type ObjectSchema, object } from 'yup';
import { sumOf } from '../lists';
import { amountText, type NumberMarks } from '../money/amounts';
import { RuleError } from '../problems';
import { payments } from '../tables/payments';
import type { Payment } from '../tables/tables';
import { amountField, amountOf } from './form';

type Details = Pick<Payment, 'method' | 'paidOn' | 'note'>;
type Entry = Pick<Payment, 'amountMinor' | 'paidOn'>;
/** The amount is what is given back, and so above zero. */
export type RefundInput = Details & { refundedMinor: number };
export type RefundValues = Details & { amount: string };

export const CARRIED_TO_REFUNDS = ['studentId', 'visitorId', 'category', 'currency'] as const;

/** Below zero when refunds made on several devices add up to more than was paid. */
export const leftOf = (
  payment: Pick<Payment, 'amountMinor'>,
  refunds: readonly Pick<Payment, 'amountMinor'>[],
): number => payment.amountMinor + sumOf(refunds, ({ amountMinor }) => amountMinor);

export function checkRefund(refund: Entry, payment: Entry, otherRefunds: readonly Entry[]): void {
  if (leftOf(payment, [...otherRefunds, refund]) < 0) throw new RuleError('refundTooLarge', 'amount');
  if (refund.paidOn < payment.paidOn) throw new RuleError('refundBeforePayment', 'paidOn');
}

/** Only a change for the worse is refused, so that a payment refunded twice offline can still be corrected. */
export function checkCorrection(before: Entry, after: Entry, refunds: readonly Entry[]): void {
  if (after.amountMinor < before.amountMinor && leftOf(after, refunds) < 0)
    throw new RuleError('lessThanRefunded', 'amount');
  if (after.paidOn > before.paidOn && refunds.some(({ paidOn }) => paidOn < after.paidOn))
    throw new RuleError('paymentAfterRefund', 'paidOn');
}

const { method, paidOn, note } = payments.fields;

export const refundForm = (currency: string, marks: NumberMarks): ObjectSchema<RefundValues, AnyObject, unknown> =>
  object({ amount: amountField(currency, marks), method, paidOn, note });

export const refundValuesOf = (
  refund: Details & Pick<Payment, 'amountMinor' | 'currency'>,
  marks: NumberMarks,
): RefundValues => ({
  amount: amountText(refund, marks),
  method: refund.method,
  paidOn: refund.paidOn,
  note: refund.note,
});

export const refundInputOf = (
  { amount, ...rest }: RefundValues,
  currency: string,
  marks: NumberMarks,
): RefundInput => ({
  ...rest,
  refundedMinor: amountOf(amount, currency, marks),
});
