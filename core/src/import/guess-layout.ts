import { isId } from '../tables/fields';
import { readAttended, readCategory, readFlag, readMethod, readPaid, readSessionKind } from './cells/choices';
import { isWeekday, readDate, readMonth } from './cells/dates';
import { readWrittenAmount } from './cells/money';
import { hasLetter, isBelt, isEmail, isPhone } from './cells/people';
import { readTimes } from './cells/times';
import { isFilled, isPlaceholder, isTotal, textOf } from './cells/words';
import { findHeaderRow } from './find-header';
import { isDayNumber, isGridTitle, titlesAt } from './grid-titles';
import { FIELDS_OF, type Field, type Layout, REPEATABLE, type SheetKind } from './layout';
import type { Sheet } from './sheet';
import { beltInTitle, isOutcome, type Meaning, meaningOf } from './titles';

const SAMPLED_ROWS = 300;
const LEAST_DAYS = 5;

interface Column {
  title: string;
  meaning: Meaning | undefined;
  /** The first of its cells that hold something. */
  values: string[];
}

type Has = (...meanings: Meaning[]) => boolean;

const mostly = (values: string[], fits: (text: string) => unknown): boolean =>
  values.filter(fits).length * 2 > values.length;

const isName = (text: string): boolean =>
  hasLetter(text) && !readFlag(text) && !/^[a-z]$/i.test(text) && !/[@\d]/.test(text.replace(/^\d+[.)]/, ''));
const isContact = (text: string): boolean => isEmail(text) || (isPhone(text) && !readDate(text));
const isFullDate = (text: string): boolean => /\D/.test(text) && !!readDate(text)?.year;

function isPrice(text: string): boolean {
  const amount = readWrittenAmount(text);
  return !!amount && (amount.sign !== '' || /^\d+[.,]\d\d$/.test(text));
}

/** In a sheet without titles. Days of classes and payments come again and again, and birth dates do not. */
function meaningOfCells(values: string[], hasPrices: boolean): Meaning | undefined {
  if (mostly(values, isPrice)) return 'amount';
  if (mostly(values, isFullDate)) {
    const areEvents = new Set(values).size * 3 <= values.length * 2 || mostly(values, (text) => readDate(text)?.time);
    return hasPrices || areEvents ? 'date' : 'birthDate';
  }
  if (hasPrices && mostly(values, (text) => readMethod(text) !== 'other')) return 'method';
  return mostly(values, (text) => text.includes(':') && readTimes(text)) ? 'time' : undefined;
}

/** "Check-in", "Day" and "Time" stand over dates, times, weekdays or ticks, so the cells decide. */
function meaningWith(title: string, values: string[]): Meaning | undefined {
  const meaning = meaningOf(title);
  if (meaning === 'left' && !values.every(readFlag)) return mostly(values, readDate) ? 'leftOn' : undefined;
  if (meaning === 'year') return mostly(values, (text) => /^20\d\d\b/.test(text)) ? meaning : undefined;
  if (!meaning && isBelt(beltInTitle(title)) && mostly(values, isFullDate)) return 'beltDate';
  if (/^(?:to|para|nach)$/i.test(title) && mostly(values, isBelt)) return 'belt';
  if (meaning !== 'date' && meaning !== 'time' && meaning !== 'attended') return meaning;
  if (mostly(values, (text) => readDate(text) && !(meaning === 'time' && readTimes(text) && !/^\d{4}-/.test(text))))
    return 'date';
  if (mostly(values, readAttended)) return 'attended';
  if (mostly(values, isWeekday)) return undefined;
  return mostly(values, (text) => text.includes(':') && readTimes(text)) ? 'time' : meaning;
}

function gridKind(columns: Column[], has: Has): SheetKind | null {
  const dated = columns.filter(({ title }) => isGridTitle(title));
  // Days that lack their month: each is then listed as a problem, and the marks are not lost unseen.
  if (
    dated.length === 0 &&
    columns.filter(({ title }) => isDayNumber(title)).length >= LEAST_DAYS &&
    !has('birthDate', 'date')
  )
    return 'attendanceGrid';
  if (dated.length === 0 || has('date', 'paidOn') || (dated.length === 1 && has('birthDate', 'joinedOn'))) return null;
  const values = dated.flatMap((column) => column.values).filter((text) => text !== '0');
  const holdsMoney = mostly(
    values,
    (text) => !readAttended(text) && (readPaid(text) || /^(?!\d$)\D*\d[^:]*$/.test(text)),
  );
  // "Sep 14, Sep 16" could be years too, but then no month would come twice.
  const months = dated.map(({ title }) => readMonth(title));
  const areMonths = months.every((month, at) => month && month.month !== months[at - 1]?.month);
  const areFirstDays = dated.length > 1 && dated.every(({ title }) => /^\d{4}-\d\d-01/.test(title));
  return holdsMoney || areMonths || areFirstDays ? 'paymentsGrid' : 'attendanceGrid';
}

function guessKind(columns: Column[], has: Has): SheetKind {
  const grid = gridKind(columns, has);
  if (grid) return grid;
  const isRoster = has('birthDate', 'joinedOn', 'beltSince', 'beltDate');
  const hasSum = columns.some(
    ({ meaning, values }) =>
      meaning === 'amount' || ((meaning === 'fee' || meaning === 'paid') && mostly(values, readWrittenAmount)),
  );
  if (
    hasSum &&
    (has('date', 'paidOn', 'periodMonth') ? !has('birthDate', 'joinedOn') : has('amount') && !isRoster && !has('belt'))
  )
    return 'payments';
  if (has('date') && (has('time', 'attended') || (has('title') && !isRoster))) return 'attendance';
  if (isRoster) return 'students';
  if (has('belt') && has('date', 'promotedOn') && !has('contact', 'groups', 'status')) return 'promotions';
  return has('date') && !has('belt') ? 'attendance' : 'students';
}

/** The field that a column is meant as, whether or not this kind of sheet has it. */
function fieldFor({ title, meaning, values }: Column, kind: SheetKind, has: Has): Field | null {
  if (kind === 'attendanceGrid' && (readDate(title) || isDayNumber(title))) return 'gridDay';
  if (kind === 'paymentsGrid' && isGridTitle(title)) return 'gridMonth';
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
    case 'fullName':
      return has('firstName') && has('lastName')
        ? null
        : mostly(values, (text) => !hasLetter(text) || readPaid(text))
          ? null
          : meaning;
    case 'studentId':
      return values.some(isId) || (values.length === 0 && has('visitor')) ? meaning : null;
    case 'status':
      if (isPayments) return values.some(readPaid) && !has('paymentStatus') ? 'paymentStatus' : null;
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
    case 'kind':
      return values.every(readSessionKind) ? meaning : has('title') ? null : 'title';
    case 'amount':
      return kind === 'paymentsGrid' && !isTotal(title) ? 'fee' : meaning;
    case 'fee':
      return isPayments && !has('amount', 'paid') ? 'amount' : meaning;
    case 'paid':
      if (mostly(values, readPaid)) return 'paymentStatus';
      if (mostly(values, readWrittenAmount)) return 'amount';
      return mostly(values, readDate) ? 'paidOn' : 'method';
    case undefined:
      // Card processors date a payment by when it was made.
      if (isPayments && /^created\b/i.test(title) && !has('date', 'paidOn')) return 'paidOn';
      if (title) return null;
      return mostly(values, isContact) ? 'contact' : has('name', 'fullName') && mostly(values, isBelt) ? 'belt' : null;
    default:
      return meaning;
  }
}

/** Of several columns for one field, the first that holds something is read. A "Total" comes after an "Amount". */
function withoutRivals(fields: (Field | null)[], columns: Column[]): (Field | null)[] {
  const rank = (at: number): number => {
    const { title = '', values = [] } = columns[at] ?? {};
    const isPreferred = (fields[at] === 'belt' || fields[at] === 'amount') && isOutcome(title);
    return (values.length > 0 ? 0 : 3) + Number(isTotal(title)) - Number(isPreferred);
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
  if (fields.some((field) => field === 'fullName' || field === 'firstName' || field === 'lastName')) return;
  columns.forEach(({ values }, at) => {
    if (!fields[at]) fields[at] = mostly(values, isContact) ? 'contact' : mostly(values, isBelt) ? 'belt' : null;
  });
  const holdsNames = (at: number): boolean => !fields[at] && mostly(columns[at]?.values ?? [], isName);
  const first = columns.findIndex((_, at) => holdsNames(at));
  if (first < 0) return;
  const areSingleWords = !mostly(columns[first]?.values ?? [], (text) => text.includes(' '));
  if (!isTitled && areSingleWords && holdsNames(first + 1)) fields.splice(first, 2, 'firstName', 'lastName');
  else fields[first] = 'fullName';
}

/** Guesses how to read a sheet. What the user has already chosen is kept, and the rest is guessed to fit it. */
export function guessLayout(sheet: Sheet, chosen: Partial<Pick<Layout, 'kind' | 'headerRow'>> = {}): Layout {
  const headerRow = chosen.headerRow ?? findHeaderRow(sheet);
  const titles = headerRow > 0 ? titlesAt(sheet.rows, headerRow, sheet.name) : [];
  const sample = sheet.rows
    .slice(headerRow, headerRow + SAMPLED_ROWS)
    .filter((row) => !isTotal(textOf(row.find(isFilled))));
  const width = sheet.rows.reduce(
    (widest, row) => Math.max(widest, row.findLastIndex(isFilled) + 1),
    titles.findLastIndex(Boolean) + 1,
  );
  const hasPrices = headerRow === 0 && sample.filter((row) => row.map(textOf).some(isPrice)).length * 2 > sample.length;
  const columns = Array.from({ length: width }, (_, at): Column => {
    const title = titles[at] ?? '';
    const values = sample
      .map((row) => textOf(row[at]))
      .filter((text) => text && text !== title && !isPlaceholder(text));
    return { title, meaning: headerRow > 0 ? meaningWith(title, values) : meaningOfCells(values, hasPrices), values };
  });
  const meanings = new Set(columns.map(({ meaning }) => meaning));
  const has: Has = (...wanted) => wanted.some((meaning) => meanings.has(meaning));

  const kind = chosen.kind ?? guessKind(columns, has);
  const offered = (field: Field | null): Field | null => FIELDS_OF[kind].find((known) => known === field) ?? null;
  const fields = columns.map((column) => offered(fieldFor(column, kind, has)));
  fillFromCells(fields, columns, headerRow > 0);
  const kept = withoutRivals(fields.map(offered), columns);
  return { kind, headerRow, columns: columns.map(({ title }, at) => ({ title, field: kept[at] ?? null })) };
}
