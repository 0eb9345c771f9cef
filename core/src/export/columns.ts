import { amountText } from '../money/amounts';
import type { Named } from '../students/names';
import type { PaymentCategory, PaymentMethod } from '../tables/payments';
import type { SessionKind } from '../tables/sessions';
import type { Enrolment, Payment, Promotion, Session, Student, TableName } from '../tables/tables';
import { type Day, dayOf, type Month, timeOf } from '../time/days';
import type { Cell, CellKind } from './sheet';

/** A student, or else a visitor, whose whole name is in `firstName`. */
interface Person extends Named {
  studentId: string | null;
  visitorContact: string | null;
}

interface BeltNames {
  programme: string | null;
  belt: string | null;
}

/** What a student is charged this month, and who pays. */
export interface FeeDetails {
  plan: string | null;
  enrolment: Enrolment | undefined;
  isPaused: boolean;
  payerName: string | null;
  payerContact: string | null;
}

/** Of a refund, the payment that it gives money back from. */
interface Refunded {
  refundedOn: Day | null;
  refundedMinor: number | null;
  refundedMonth: Month | null;
}

/** What one row of each sheet is made from. */
export interface Lines {
  students: Student &
    BeltNames &
    FeeDetails & { groups: string[]; stripes?: number; beltSince?: Day; classesBefore?: number };
  attendance: Person &
    Pick<Session, 'startsAt' | 'endsAt' | 'title' | 'kind' | 'location' | 'taughtBy'> &
    Pick<BeltNames, 'programme'>;
  payments: Person & Payment & Refunded;
  promotions: Named & BeltNames & Promotion;
}

export type SheetName = keyof Lines;

type CellWord =
  | `exporting.cells.${'yes' | 'active' | 'archived'}`
  | `sessions.kinds.${SessionKind}`
  | `payments.methods.${PaymentMethod}`
  | `payments.categories.${PaymentCategory}`;

type Column<Line, Title> = readonly [
  title: Title,
  kind: CellKind,
  cell: (line: Line, t: (word: CellWord) => string) => Cell | undefined,
];

const POINT = { group: '', decimal: '.' };

function figure(amountMinor: number | null, currency: string): Cell {
  if (amountMinor === null) return null;
  return `${amountMinor < 0 ? '-' : ''}${amountText({ amountMinor: Math.abs(amountMinor), currency }, POINT)}`;
}

const NAME = [
  ['firstName', 'text', (line: Named) => line.firstName],
  ['lastName', 'text', (line: Named) => line.lastName],
] as const;

const WHO = [
  [
    'visitor',
    'text',
    (line: Person, t: (word: CellWord) => string) => (line.studentId ? null : t('exporting.cells.yes')),
  ],
  ['contact', 'text', (line: Person) => line.visitorContact],
  ['studentId', 'code', (line: Person) => line.studentId],
] as const;

const DECLARED = {
  students: [
    ...NAME,
    ['birthDate', 'day', (line) => line.birthDate],
    ['contact', 'text', (line) => line.contact],
    ['groups', 'text', (line) => line.groups.join('; ')],
    ['programme', 'text', (line) => line.programme],
    ['belt', 'text', (line) => line.belt],
    ['stripes', 'number', (line) => line.stripes?.toString()],
    ['beltSince', 'day', (line) => line.beltSince],
    ['classesSoFar', 'number', (line) => line.classesBefore?.toString()],
    ['joined', 'day', (line) => line.joinedOn],
    [
      'status',
      'text',
      (line, t) => t(line.status === 'active' ? 'exporting.cells.active' : 'exporting.cells.archived'),
    ],
    ['leftOn', 'day', (line) => line.leftOn],
    ['plan', 'text', (line) => line.plan],
    ['ownPrice', 'number', ({ enrolment }) => enrolment && figure(enrolment.amountMinor, enrolment.currency)],
    ['priceCurrency', 'code', ({ enrolment }) => (enrolment?.amountMinor === null ? null : enrolment?.currency)],
    ['priceReason', 'text', (line) => line.enrolment?.reason],
    ['feesPaused', 'text', (line, t) => (line.isPaused ? t('exporting.cells.yes') : null)],
    ['payerName', 'text', (line) => line.payerName],
    ['payerContact', 'text', (line) => line.payerContact],
    ['alert', 'text', (line) => line.alert],
    ['notes', 'text', (line) => line.notes],
    ['studentId', 'code', (line) => line.id],
  ],
  attendance: [
    ['date', 'day', (line) => dayOf(line.startsAt)],
    ['time', 'code', (line) => timeOf(line.startsAt)],
    ['endDate', 'day', (line) => (dayOf(line.endsAt) === dayOf(line.startsAt) ? null : dayOf(line.endsAt))],
    ['endTime', 'code', (line) => timeOf(line.endsAt)],
    ['class', 'text', (line) => line.title],
    ['kind', 'text', (line, t) => t(`sessions.kinds.${line.kind}`)],
    ['location', 'text', (line) => line.location],
    ['taughtBy', 'text', (line) => line.taughtBy],
    ['programme', 'text', (line) => line.programme],
    ...NAME,
    ...WHO,
  ],
  payments: [
    ['paidOn', 'day', (line) => line.paidOn],
    ...NAME,
    ['amount', 'number', (line) => figure(line.amountMinor, line.currency)],
    ['currency', 'code', (line) => line.currency],
    ['method', 'text', (line, t) => t(`payments.methods.${line.method}`)],
    ['category', 'text', (line, t) => t(`payments.categories.${line.category}`)],
    ['forMonth', 'text', (line) => line.periodMonth ?? line.refundedMonth],
    ['months', 'number', (line) => (line.periodMonth ? String(line.months) : null)],
    ['refundedOn', 'day', (line) => line.refundedOn],
    ['refundedAmount', 'number', (line) => figure(line.refundedMinor, line.currency)],
    ['paidAsVisitor', 'text', (line, t) => (line.paidAsVisitor ? t('exporting.cells.yes') : null)],
    ['note', 'text', (line) => line.note],
    ...WHO,
  ],
  promotions: [
    ['promotedOn', 'day', (line) => line.date],
    ...NAME,
    ['programme', 'text', (line) => line.programme],
    ['belt', 'text', (line) => line.belt],
    ['stripes', 'number', (line) => String(line.stripes)],
    ['note', 'text', (line) => line.note],
    ['startingBelt', 'text', (line, t) => (line.isStart ? t('exporting.cells.yes') : null)],
    ['classesSoFar', 'number', (line) => String(line.classesBefore)],
    ['studentId', 'code', (line) => line.studentId],
  ],
} as const satisfies { [Name in SheetName]: readonly Column<Lines[Name], string>[] };

type Title = (typeof DECLARED)[SheetName][number][0];
export type SheetWord = CellWord | `exporting.columns.${Title}` | `exporting.sheets.${SheetName}`;

/** Each sheet's columns, in order. The import must know every title. */
export const COLUMNS: { [Name in SheetName]: readonly Column<Lines[Name], Title>[] } = DECLARED;
/** Columns that a club only gets once it has a row in that table. */
export const OPTIONAL_COLUMNS: Partial<Record<Title, TableName>> = {
  plan: 'feePlans',
  ownPrice: 'feePlans',
  priceCurrency: 'feePlans',
  priceReason: 'feePlans',
  feesPaused: 'feePlans',
  payerName: 'families',
  payerContact: 'families',
};
export const SHEET_NAMES = Object.keys(COLUMNS) as SheetName[];
