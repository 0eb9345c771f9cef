import { isId } from '../tables/fields';
import {
  readAttended,
  readCategory,
  readFlag,
  readMark,
  readMethod,
  readPaid,
  readSessionKind,
  readStatus,
} from './cells/choices';
import { readDate, readMonth } from './cells/dates';
import { readWrittenAmount } from './cells/money';
import { hasLetter, isBelt, isEmail, isPhone, withoutListMark } from './cells/people';
import { readTimes } from './cells/times';
import { isTotal } from './cells/words';
import { type Column, cellsFit, columnsOf, mostly } from './columns';
import { findHeaderRow, isNameTitle } from './find-header';
import { isDayNumber } from './grid-titles';
import { FIELDS_OF, type Field, type Layout, NAME_FIELDS, REPEATABLE, type SheetKind } from './layout';
import type { Sheet } from './sheet';
import { tableBreaksIn, tablesIn } from './side-by-side';
import { isAside, isOutcome, type Meaning } from './titles';

const LEAST_DAYS = 5;
const OF_ATTENDANCE = /attend|pr[eé]sen|frequ|asistenc|anwesen/i;

type Has = (...meanings: Meaning[]) => boolean;

const isName = (text: string): boolean =>
  hasLetter(text) && !readFlag(text) && !/^[a-z]$/i.test(text) && !/[@\d]/.test(withoutListMark(text));
const isContact = (text: string): boolean => isEmail(text) || (isPhone(text) && !readDate(text));
const hasNames = (has: Has): boolean => has('name', 'fullName', 'paidBy', 'firstName', 'lastName');

function gridKind(columns: Column[], has: Has, caption: string): SheetKind | null {
  const dated = columns.filter(({ when }) => when);
  // Days that lack their month: each is then listed as a problem, and the marks are not lost unseen.
  if (
    dated.length === 0 &&
    columns.filter(({ title }) => isDayNumber(title)).length >= LEAST_DAYS &&
    !has('birthDate', 'date')
  )
    return 'attendanceGrid';
  if (
    dated.length === 0 ||
    has('date') ||
    (has('paidOn') && dated.length < 2) ||
    (dated.length === 1 && has('birthDate', 'joinedOn'))
  )
    return null;
  // Counts of classes by month are no payments, though they cannot be imported as visits either.
  if (
    OF_ATTENDANCE.test(caption) &&
    !has('fee', 'amount') &&
    dated.every(({ values }) => values.every((text) => /^\d\d?$/.test(text)))
  )
    return 'attendanceGrid';
  const values = dated.flatMap((column) => column.values).filter((text) => text !== '0');
  const holdsMoney = mostly(
    values,
    (text) => !readAttended(text) && (readPaid(text) || /^(?!\d$)\D*\d[^:]*$/.test(text)),
  );
  // "Sep 14, Sep 16" could be years too, but then no month would come twice.
  const months = dated.map(({ when }) => readMonth(when));
  const areMonths = months.every((month, at) => month && month.month !== months[at - 1]?.month);
  const areFirstDays = dated.length > 1 && dated.every(({ title }) => /^\d{4}-\d\d-01/.test(title));
  return holdsMoney || areMonths || areFirstDays ? 'paymentsGrid' : 'attendanceGrid';
}

/** Whether someone has several rows, as in a history. */
function namesRepeat(columns: Column[]): boolean {
  const names = columns.filter(({ title }) => isNameTitle(title));
  const rows = names[0]?.values.map((_, at) => names.map(({ values }) => values[at]).join()) ?? [];
  return rows.length > 1 && new Set(rows).size * 5 <= rows.length * 4;
}

/** The caption is the tab's name and the text above the header. */
function guessKind(columns: Column[], has: Has, caption: string): SheetKind {
  const grid = gridKind(columns, has, caption);
  if (grid) return grid;
  const isRoster = has('birthDate', 'joinedOn', 'beltSince', 'beltDate');
  const givesBelt = columns.some(({ meaning, title }) => meaning === 'belt' && isOutcome(title));
  const isGrading = givesBelt
    ? has('date', 'promotedOn')
    : has('belt') && has('promotedOn') && (has('passed', 'paymentStatus') || namesRepeat(columns));
  if (isGrading && !has('joinedOn')) return 'promotions';
  const hasSum = columns.some(
    ({ meaning, values }) =>
      meaning === 'amount' ||
      meaning === 'methodAmount' ||
      ((meaning === 'fee' || meaning === 'paid') && mostly(values, readWrittenAmount)),
  );
  const arePayments = has('date', 'paidOn', 'periodMonth')
    ? !has('birthDate', 'joinedOn') || namesRepeat(columns)
    : has('amount') && !isRoster && !has('belt');
  if (hasSum && arePayments) return 'payments';
  if (has('date') && (has('time', 'attended') || (has('title') && !isRoster))) return 'attendance';
  if (isRoster) return 'students';
  if (has('belt') && has('date', 'promotedOn') && !has('contact', 'groups', 'status')) return 'promotions';
  return has('date') && !has('belt') ? 'attendance' : 'students';
}

/** The field that a column is meant as, whether or not this kind of sheet has it. */
function fieldFor({ title, when, meaning, values }: Column, kind: SheetKind, has: Has): Field | null {
  if (kind === 'attendanceGrid' && (readDate(when) || isDayNumber(title))) return 'gridDay';
  if (kind === 'paymentsGrid' && when) return 'gridMonth';
  const isPayments = kind === 'payments';
  switch (meaning) {
    case 'name':
      // Google Contacts gives some people a whole name only. It is read where the first name is missing.
      if (kind === 'students' && has('firstName') && has('lastName') && !has('fullName')) return 'fullName';
      if (has('fullName') || (has('firstName') && has('lastName'))) {
        // Zen Planner's "Name" is the class's.
        return kind === 'attendance' && has('fullName') && has('firstName')
          ? 'title'
          : has('firstName')
            ? null
            : 'fullName';
      }
      return has('firstName') ? 'lastName' : has('lastName') ? 'firstName' : 'fullName';
    case 'paidBy':
      // Often a parent, so a student's own name goes first.
      return has('name', 'fullName', 'firstName', 'lastName') ? null : 'fullName';
    case 'fullName':
      if (has('firstName') && has('lastName')) return null;
      return mostly(values, (text) => !hasLetter(text) || readPaid(text)) ? null : meaning;
    case 'studentId':
      return values.some(isId) || (values.length === 0 && has('visitor')) ? meaning : null;
    case 'status':
      // It may be the member's. A payment's in unknown words is read, so that its rows are listed and not taken as paid.
      if (isPayments)
        return (values.some(readPaid) || !values.some(readStatus)) && !has('paymentStatus') ? 'paymentStatus' : null;
      return kind === 'attendance' ? (values.some(readAttended) ? 'attended' : null) : meaning;
    case 'date':
      return isPayments ? (has('paidOn') ? null : 'paidOn') : meaning;
    case 'joinedOn':
      return kind === 'attendance' && mostly(values, readTimes) ? 'time' : meaning;
    case 'paymentStatus':
      return kind === 'promotions' ? 'passed' : meaning;
    case 'promotedOn':
      return kind === 'promotions' ? 'date' : 'beltSince';
    case 'title':
      return kind === 'students' ? 'groups' : meaning;
    case 'groups':
      // "Category" also stands over age groups, so the cells decide.
      if (isPayments) return mostly(values, readCategory) ? 'category' : null;
      return kind.startsWith('attendance') && !has('title') ? 'title' : meaning;
    case 'programme':
      // The German "Art" is a kind of payment.
      return isPayments && cellsFit('method', values) ? 'method' : meaning;
    case 'kind':
      return values.every(readSessionKind) ? meaning : has('title') ? null : 'title';
    case 'amount':
      if (isPayments && has('methodAmount')) return null;
      return kind === 'paymentsGrid' && !isTotal(title) ? 'fee' : meaning;
    case 'fee':
      return isPayments && !has('amount', 'methodAmount', 'paid') ? 'amount' : meaning;
    case 'paid':
      if (mostly(values, readPaid)) return 'paymentStatus';
      if (mostly(values, readWrittenAmount)) return 'amount';
      return mostly(values, readDate) ? 'paidOn' : 'method';
    case undefined:
      // Card processors date a payment by when it was made.
      if (isPayments && /^created\b/i.test(title) && !has('date', 'paidOn')) return 'paidOn';
      // A grid turned on its side, with a row for each date.
      if (kind === 'attendance' && !hasNames(has) && isName(title) && !isTotal(title) && mostly(values, readMark))
        return 'gridPerson';
      if (title) return null;
      return mostly(values, isContact) ? 'contact' : has('name', 'fullName') && mostly(values, isBelt) ? 'belt' : null;
    default:
      return meaning;
  }
}

/** Of several columns for one field, the first whose cells fit is read. A "Total" comes after an "Amount". */
function withoutRivals(fields: (Field | null)[], columns: Column[]): (Field | null)[] {
  const rank = (at: number): number => {
    const { title = '', meaning, values = [] } = columns[at] ?? {};
    const isPreferred = (fields[at] === 'belt' || fields[at] === 'amount') && isOutcome(title);
    return (values.length === 0 ? 6 : cellsFit(meaning, values) ? 0 : 3) + Number(isTotal(title)) - Number(isPreferred);
  };
  const best = new Map<Field | null, number>();
  fields.forEach((field, at) => {
    const rival = best.get(field);
    if (rival === undefined || rank(at) < rank(rival)) best.set(field, at);
  });
  return fields.map((field, at) => (field && (REPEATABLE.has(field) || best.get(field) === at) ? field : null));
}

/** Where no title says so, names, belts and contacts are known by what the cells hold. */
function fillFromCells(fields: (Field | null)[], columns: Column[], isTitled: boolean): void {
  if (fields.some((field) => field && (NAME_FIELDS.includes(field) || field === 'gridPerson'))) return;
  columns.forEach(({ title, values }, at) => {
    if (!fields[at])
      fields[at] = mostly(values, isContact) ? 'contact' : !isAside(title) && mostly(values, isBelt) ? 'belt' : null;
  });
  const holdsNames = (at: number): boolean =>
    !fields[at] && mostly(columns[at]?.values.filter(withoutListMark) ?? [], isName);
  // Under titles, such as a bank's, the names are not always the first words: theirs is the column that varies most.
  const variety = columns.map(({ values }, at) => {
    const people = values.filter((text) => text.includes(' ') && readMethod(text) === 'other');
    return holdsNames(at) ? 1 + (isTitled ? new Set(people).size : 0) : 0;
  });
  const first = variety.indexOf(Math.max(1, ...variety));
  if (first < 0) return;
  const areSingleWords = !mostly(columns[first]?.values ?? [], (text) => text.includes(' '));
  if (!isTitled && areSingleWords && holdsNames(first + 1)) fields.splice(first, 2, 'firstName', 'lastName');
  else fields[first] = 'fullName';
}

function guessTable(table: Sheet, headerRow: number, chosenKind?: SheetKind): Layout {
  const columns = columnsOf(table, headerRow);
  const meanings = new Set(columns.map(({ meaning }) => meaning));
  const has: Has = (...wanted) => wanted.some((meaning) => meanings.has(meaning));

  const caption = [table.name, ...table.rows.slice(0, Math.max(0, headerRow - 1))].join();
  const kind = chosenKind ?? guessKind(columns, has, caption);
  const offered = (field: Field | null): Field | null => FIELDS_OF[kind].find((known) => known === field) ?? null;
  const fields = columns.map((column) => offered(fieldFor(column, kind, has)));
  fillFromCells(fields, columns, headerRow > 0);
  const kept = withoutRivals(fields.map(offered), columns);
  return { kind, headerRow, columns: columns.map(({ title }, at) => ({ title, field: kept[at] ?? null })) };
}

/** Guesses how to read a sheet. What the user has already chosen is kept, and the rest is guessed to fit it. */
export function guessLayout(sheet: Sheet, chosen: Partial<Pick<Layout, 'kind' | 'headerRow'>> = {}): Layout {
  const headerRow = chosen.headerRow ?? findHeaderRow(sheet);
  const tableBreaks = tableBreaksIn(sheet, headerRow);
  const [first = sheet, ...others] = tablesIn(sheet, { headerRow, tableBreaks });
  const layout = guessTable(first, headerRow, chosen.kind);
  others.forEach((table, at) => {
    const start = tableBreaks[at] as number;
    while (layout.columns.length < start) layout.columns.push({ title: '', field: null });
    layout.columns.splice(start, Infinity, ...guessTable(table, headerRow, layout.kind).columns.slice(start));
  });
  return { ...layout, tableBreaks };
}
