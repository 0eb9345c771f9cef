import { choice, currency, day, id, integer, LENGTHS, month, optional, text } from './fields';
import { belongsTo, table } from './table';

export const PAYMENT_METHODS = ['cash', 'card', 'transfer', 'other'] as const;
export type PaymentMethod = (typeof PAYMENT_METHODS)[number];
/** Small enough that the sum of a club's payments stays an exact number. */
export const LARGEST_AMOUNT_MINOR = 99_999_999_999;

export const payments = table(
  {
    studentId: optional(id()),
    visitorId: optional(id()),
    amountMinor: integer(1, LARGEST_AMOUNT_MINOR),
    currency: currency(),
    method: choice(PAYMENT_METHODS),
    paidOn: day(),
    periodMonth: optional(month()),
    note: optional(text(LENGTHS.notes)),
    recordedBy: id(),
  },
  {
    parents: [belongsTo('studentId', 'students'), belongsTo('visitorId', 'visitors')],
    erasedTo: { note: null },
    together: [
      ['studentId', 'visitorId'],
      ['amountMinor', 'currency'],
    ],
    rules: [{ field: 'studentId', problem: 'studentOrVisitor', holds: (row) => !row.studentId !== !row.visitorId }],
    defaults: ({ userId, currency }) => ({ recordedBy: userId, currency }),
  },
);
