import { amountText } from '../money/amounts';
import type { Named } from '../students/names';
import type { PaymentMethod } from '../tables/payments';
import type { SessionKind } from '../tables/sessions';
import type { Payment, Promotion, Session, Student } from '../tables/tables';
import { type Day, dayOf, timeOf } from '../time/days';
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

/** What one row of each sheet is made from. */
export interface Lines {
  students: Student & BeltNames & { groups: string[]; stripes?: number; beltSince?: Day; classesBefore?: number };
  attendance: Person &
    Pick<Session, 'startsAt' | 'endsAt' | 'title' | 'kind' | 'location'> &
    Pick<BeltNames, 'programme'>;
  payments: Person & Payment;
  promotions: Named & BeltNames & Promotion;
}

export type SheetName = keyof Lines;

type CellWord =
  | `exporting.cells.${'yes' | 'active' | 'archived'}`
  | `sessions.kinds.${SessionKind}`
  | `payments.methods.${PaymentMethod}`;

type Column<Line, Title> = readonly [
  title: Title,
  kind: CellKind,
  cell: (line: Line, t: (word: CellWord) => string) => Cell | undefined,
];

const POINT = { group: '', decimal: '.' };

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
    ['programme', 'text', (line) => line.programme],
    ...NAME,
    ...WHO,
  ],
  payments: [
    ['paidOn', 'day', (line) => line.paidOn],
    ...NAME,
    ['amount', 'number', (line) => amountText(line, POINT)],
    ['currency', 'code', (line) => line.currency],
    ['method', 'text', (line, t) => t(`payments.methods.${line.method}`)],
    ['forMonth', 'text', (line) => line.periodMonth],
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
export const SHEET_NAMES = Object.keys(COLUMNS) as SheetName[];
