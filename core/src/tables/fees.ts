import { enrolmentId, planPriceId, waiverId } from '../ids';
import { choice, currency, flag, id, integer, LENGTHS, month, optional, text } from './fields';
import { LARGEST_AMOUNT_MINOR } from './payments';
import { belongsTo, table } from './table';

export const PLAN_KINDS = ['recurring', 'card', 'dropIn', 'free'] as const;
export type PlanKind = (typeof PLAN_KINDS)[number];

export const feePlans = table(
  {
    name: text(LENGTHS.name),
    kind: choice(PLAN_KINDS),
    /** How many months one charge of a recurring plan covers. */
    everyMonths: integer(1, 24).default(1),
    /** How many classes a card holds. */
    classes: integer(1, 500).default(10),
    /** A card expires this many months after its first class. */
    validMonths: optional(integer(1, 60)),
    retired: flag(),
  },
  { writer: 'owner', together: [['kind', 'everyMonths', 'classes', 'validMonths']] },
);

/** A price stands until the plan's next one. The first also holds for the months before it. */
export const planPrices = table(
  { planId: id(), fromMonth: month(), amountMinor: integer(0, LARGEST_AMOUNT_MINOR), currency: currency() },
  {
    writer: 'owner',
    parents: [belongsTo('planId', 'feePlans')],
    idOf: ({ planId, fromMonth }) => planPriceId(planId, fromMonth),
    together: [['amountMinor', 'currency']],
    defaults: ({ currency }) => ({ currency }),
  },
);

/** Puts a student on a plan, or with none takes them off it, until their next enrolment. */
export const enrolments = table(
  {
    studentId: id(),
    fromMonth: month(),
    planId: optional(id()),
    /** The student's own price, in place of the plan's. */
    amountMinor: optional(integer(0, LARGEST_AMOUNT_MINOR)),
    currency: currency(),
    reason: optional(text(LENGTHS.line)),
  },
  {
    parents: [belongsTo('studentId', 'students')],
    idOf: ({ studentId, fromMonth }) => enrolmentId(studentId, fromMonth),
    together: [['planId', 'amountMinor', 'currency']],
    erasedTo: { reason: null },
    defaults: ({ currency }) => ({ currency }),
  },
);

/** Both months are included. Without an end it lasts until one is given. */
export const pauses = table(
  { studentId: id(), fromMonth: month(), toMonth: optional(month()), reason: optional(text(LENGTHS.line)) },
  {
    parents: [belongsTo('studentId', 'students')],
    together: [['fromMonth', 'toMonth']],
    erasedTo: { reason: null },
    rules: [
      { field: 'toMonth', problem: 'endsBeforeStart', holds: (row) => !row.toMonth || row.toMonth >= row.fromMonth },
    ],
  },
);

/** Lets a student off whatever is charged in one month. */
export const waivers = table(
  { studentId: id(), month: month(), reason: optional(text(LENGTHS.line)) },
  {
    parents: [belongsTo('studentId', 'students')],
    idOf: ({ studentId, month }) => waiverId(studentId, month),
    erasedTo: { reason: null },
  },
);
