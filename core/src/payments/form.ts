import { type AnyObject, type ObjectSchema, object, type StringSchema } from 'yup';
import { amountText, type NumberMarks, readAmount } from '../money/amounts';
import { RuleError } from '../problems';
import { id, LENGTHS, text } from '../tables/fields';
import { payments } from '../tables/payments';
import type { Payment } from '../tables/tables';

type Details = Pick<Payment, 'method' | 'paidOn' | 'category' | 'periodMonth' | 'months' | 'note'>;
/** The payer is a student or a visitor. */
export type PaymentInput = Details & Pick<Payment, 'amountMinor' | 'currency'> & { payerId: string };
export type PaymentValues = Details & { payerId: string; amount: string };

const { method, paidOn, category, periodMonth, months, note } = payments.fields;

/** Only fees cover a month. */
export const coversMonths = (payment: Pick<Payment, 'category' | 'periodMonth'>): boolean =>
  payment.category === 'fees' && !!payment.periodMonth;

export const amountField = (currency: string, marks: NumberMarks): StringSchema<string> =>
  text(LENGTHS.line).test('amount', (typed, { createError }) => {
    const problem = typed && readAmount(typed, currency, marks).problem;
    return problem ? createError({ message: problem }) : true;
  });

export function amountOf(typed: string, currency: string, marks: NumberMarks): number {
  const reading = readAmount(typed, currency, marks);
  if (reading.amountMinor === undefined) throw new RuleError(reading.problem, 'amount');
  return reading.amountMinor;
}

/** A payment as it is entered, with its amount still text. */
export const paymentForm = (currency: string, marks: NumberMarks): ObjectSchema<PaymentValues, AnyObject, unknown> =>
  object({
    payerId: id().required('noPayer'),
    amount: amountField(currency, marks),
    method,
    paidOn,
    category,
    periodMonth,
    // A count that is out of view must not hold up the form.
    months: months.when(['category', 'periodMonth'], ([category, periodMonth], schema) =>
      coversMonths({ category, periodMonth }) ? schema : schema.transform(() => 1),
    ),
    note,
  });

export const payerIdOf = ({ studentId, visitorId }: Payment): string => (studentId ?? visitorId) as string;

export const paymentValuesOf = (payment: Payment, marks: NumberMarks): PaymentValues => ({
  payerId: payerIdOf(payment),
  amount: amountText(payment, marks),
  method: payment.method,
  paidOn: payment.paidOn,
  category: payment.category,
  periodMonth: payment.periodMonth,
  months: payment.months,
  note: payment.note,
});

export const paymentInputOf = (
  { amount, ...rest }: PaymentValues,
  currency: string,
  marks: NumberMarks,
): PaymentInput => ({
  ...rest,
  ...(coversMonths(rest) ? {} : { periodMonth: null, months: 1 }),
  amountMinor: amountOf(amount, currency, marks),
  currency,
});
