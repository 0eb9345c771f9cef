import { withLimit } from '../problems';
import { choice, currency, day, flag, id, integer, LENGTHS, month, optional, text } from './fields';
import { belongsTo, table } from './table';

export const PAYMENT_METHODS = ['cash', 'card', 'transfer', 'other'] as const;
export type PaymentMethod = (typeof PAYMENT_METHODS)[number];
export const PAYMENT_CATEGORIES = ['fees', 'seminar', 'grading', 'equipment', 'other'] as const;
export type PaymentCategory = (typeof PAYMENT_CATEGORIES)[number];
/** Small enough that the sum of a club's payments stays an exact number. */
export const LARGEST_AMOUNT_MINOR = 99_999_999_999;
export const MOST_MONTHS_COVERED = 60;

export const payments = table(
  {
    studentId: optional(id()),
    visitorId: optional(id()),
    /** Below zero in a refund, so that every sum of payments is net of refunds. */
    amountMinor: integer(-LARGEST_AMOUNT_MINOR, LARGEST_AMOUNT_MINOR),
    currency: currency(),
    method: choice(PAYMENT_METHODS),
    paidOn: day(),
    category: choice(PAYMENT_CATEGORIES).default('fees'),
    periodMonth: optional(month()),
    /** How many months it covers, from `periodMonth` on. */
    months: integer(1, MOST_MONTHS_COVERED).default(1),
    refundOf: optional(id()),
    /** Shared by the parts of one payment that was split among a family. */
    splitId: optional(id()),
    /** Someone has said that it is no double entry, though another payment looks the same. */
    isDistinct: flag(),
    /** Its student paid it before joining, so it is no part of their dues. */
    paidAsVisitor: flag(),
    note: optional(text(LENGTHS.notes)),
    recordedBy: id(),
  },
  {
    parents: [belongsTo('studentId', 'students'), belongsTo('visitorId', 'visitors')],
    erasedTo: { note: null },
    together: [
      ['studentId', 'visitorId'],
      ['amountMinor', 'currency', 'refundOf'],
      ['periodMonth', 'months'],
    ],
    rules: [
      { field: 'studentId', problem: 'studentOrVisitor', holds: (row) => !row.studentId !== !row.visitorId },
      {
        field: 'amountMinor',
        problem: withLimit('tooSmall', 1),
        holds: (row) => !!row.refundOf || row.amountMinor > 0,
      },
      {
        field: 'amountMinor',
        problem: withLimit('tooLarge', -1),
        holds: (row) => !row.refundOf || row.amountMinor < 0,
      },
    ],
    defaults: ({ userId, currency }) => ({ recordedBy: userId, currency }),
  },
);
