const NAME = ['fullName', 'firstName', 'middleName', 'lastName', 'secondLastName'] as const;
const PERSON = [...NAME, 'visitor', 'contact', 'studentId'] as const;
const STUDENT = [
  ...NAME,
  'birthDate',
  'contact',
  'groups',
  'programme',
  'belt',
  'stripes',
  'beltSince',
  'beltDate',
  'classesSoFar',
  'joinedOn',
  'status',
  'left',
  'leftOn',
  'plan',
  'ownPrice',
  'currency',
  'priceReason',
  'feesPaused',
  'payerName',
  'payerContact',
  'alert',
  'notes',
  'studentId',
] as const;

/** What a sheet can hold, and what a column can then be. A grid has a column for each day, month or person. */
export const FIELDS_OF = {
  students: STUDENT,
  attendance: [
    ...PERSON,
    'date',
    'time',
    'endDate',
    'endTime',
    'title',
    'kind',
    'location',
    'taughtBy',
    'programme',
    'attended',
    'cancelled',
    'gridPerson',
  ],
  attendanceGrid: [...NAME, 'title', 'gridDay'],
  payments: [
    ...PERSON,
    'paidOn',
    'amount',
    'methodAmount',
    'currency',
    'method',
    'category',
    'periodMonth',
    'months',
    'refundedOn',
    'refundedAmount',
    'paidAsVisitor',
    'paymentStatus',
    'cancelled',
    'notes',
  ],
  paymentsGrid: [...NAME, 'fee', 'method', 'year', 'gridMonth'],
  promotions: [
    ...NAME,
    'date',
    'programme',
    'belt',
    'stripes',
    'passed',
    'notes',
    'isStart',
    'classesSoFar',
    'studentId',
  ],
} as const;

export type SheetKind = keyof typeof FIELDS_OF;
export type Field = (typeof FIELDS_OF)[SheetKind][number];
export const SHEET_KINDS = Object.keys(FIELDS_OF) as SheetKind[];

/** Any of these says whom a row is about. */
export const NAME_FIELDS: readonly Field[] = ['fullName', 'firstName', 'lastName'];

/** Fields that several columns can feed. Any other is read from one column. */
export const REPEATABLE: ReadonlySet<Field> = new Set([
  'contact',
  'groups',
  'notes',
  'beltDate',
  'attended',
  'cancelled',
  'methodAmount',
  'gridDay',
  'gridMonth',
  'gridPerson',
]);

export interface LayoutColumn {
  /** As the file has it. Empty where it has none. */
  title: string;
  /** Null leaves the column out. */
  field: Field | null;
}

/** How a sheet is read. It starts as a guess, and the user may change any of it. */
export interface Layout {
  kind: SheetKind;
  /** Counts from 1. It is 0 for a sheet without titles, such as a bare list of names. */
  headerRow: number;
  columns: LayoutColumn[];
  /** Where tables stand side by side, the first column of each after the first. */
  tableBreaks?: number[];
}

/** Which table a column is in, from 0. */
export const tableOf = ({ tableBreaks = [] }: Layout, column: number): number =>
  tableBreaks.findLastIndex((start) => start <= column) + 1;

/** Gives a column a field, and takes that field from the column of its table that had it. */
export function withField(layout: Layout, index: number, field: Field | null): Layout {
  const columns = layout.columns.map((column, at) => {
    if (at === index) return { ...column, field };
    const isRival = column.field === field && tableOf(layout, at) === tableOf(layout, index);
    return field && isRival && !REPEATABLE.has(field) ? { ...column, field: null } : column;
  });
  return { ...layout, columns };
}
