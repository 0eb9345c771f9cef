import { type AnyObject, type ObjectSchema, object } from 'yup';
import { amountText, type NumberMarks, readAmount } from '../money/amounts';
import { RuleError } from '../problems';
import { id, LENGTHS, text } from '../tables/fields';
import { payments } from '../tables/payments';
import type { Payment } from '../tables/tables';

type Details = Pick<Payment, 'method' | 'paidOn' | 'periodMonth' | 'note'>;
/** The payer is a student or a visitor. */
export type PaymentInput = Details & Pick<Payment, 'amountMinor' | 'currency'> & { payerId: string };
export type PaymentValues = Details & { payerId: string; amount: string };

const { method, paidOn, periodMonth, note } = payments.fields;

/** A payment as it is entered, with its amount still text. */
export const paymentForm = (currency: string, marks: NumberMarks): ObjectSchema<PaymentValues, AnyObject, unknown> =>
  object({
    payerId: id().required('noPayer'),
    amount: text(LENGTHS.line).test('amount', (typed, { createError }) => {
      const problem = typed && readAmount(typed, currency, marks).problem;
      return problem ? createError({ message: problem }) : true;
    }),
    method,
    paidOn,
    periodMonth,
    note,
  });

export const payerIdOf = ({ studentId, visitorId }: Payment): string => (studentId ?? visitorId) as string;

export const paymentValuesOf = (payment: Payment, marks: NumberMarks): PaymentValues => ({
  payerId: payerIdOf(payment),
  amount: amountText(payment, marks),
  method: payment.method,
  paidOn: payment.paidOn,
  periodMonth: payment.periodMonth,
  note: payment.note,
});

export function paymentInputOf({ amount, ...rest }: PaymentValues, currency: string, marks: NumberMarks): PaymentInput {
  const reading = readAmount(amount, currency, marks);
  if (reading.amountMinor === undefined) throw new RuleError(reading.problem, 'amount');
  return { ...rest, amountMinor: reading.amountMinor, currency };
}
