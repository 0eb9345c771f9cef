import { type AnyObject, array, type ObjectSchema, object } from 'yup';
import type { NumberMarks } from '../money/amounts';
import { type PaymentValues, paymentForm } from '../payments/form';
import { id } from '../tables/fields';
import { families } from '../tables/people';
import type { Family } from '../tables/tables';

export type FamilyDetails = Pick<Family, 'payerName' | 'contact'>;
export type FamilyPaymentValues = Pick<PaymentValues, 'amount' | 'method' | 'paidOn' | 'note'> & {
  studentIds: string[];
};

export const familyForm = object({ payerName: families.fields.payerName, contact: families.fields.contact });

export const familyPaymentForm = (
  currency: string,
  marks: NumberMarks,
): ObjectSchema<FamilyPaymentValues, AnyObject, unknown> =>
  paymentForm(currency, marks)
    .pick(['amount', 'method', 'paidOn', 'note'])
    .shape({ studentIds: array(id()).required() });
