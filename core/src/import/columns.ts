import { readAttended, readFlag, readMark, readMethod, readPassed, readStatus } from './cells/choices';
import { isWeekday, readDate, readMonth } from './cells/dates';
import { readWrittenAmount } from './cells/money';
import { isBelt, readCount } from './cells/people';
import { readTimes } from './cells/times';
import { isFilled, isPlaceholder, isTotal, keyOf, textOf } from './cells/words';
import { isNameTitle } from './find-header';
import { splitGridTitle, titlesAt } from './grid-titles';
import type { Sheet } from './sheet';
import { beltInTitle, hintsIn, isAside, isOutcome, type Meaning, meaningOf } from './titles';

const SAMPLED_ROWS = 300;

export interface Column {
  title: string;
  meaning: Meaning | undefined;
  /** The day or month in its title, where it could be a grid's column. */
  when: string;
  /** The first of its cells that hold something. */
  values: string[];
}

export const mostly = (values: string[], fits: (text: string) => unknown): boolean =>
  values.filter(fits).length * 2 > values.length;

const isFullDate = (text: string): boolean => /\D/.test(text) && !!readDate(text)?.year;
const isClock = (text: string): boolean => /\d(?::|h|\s?[ap]m)/i.test(text) && !!readTimes(text);
const isMethod = (text: string): boolean => readMethod(text) !== 'other';

function isPrice(text: string): boolean {
  const amount = readWrittenAmount(text);
  return !!amount && (amount.sign !== '' || /^\d+[.,]\d\d$/.test(text));
}

const DAYS: Meaning[] = ['birthDate', 'joinedOn', 'leftOn', 'beltSince', 'promotedOn', 'paidOn', 'date'];

/** What the cells look like under a title of that meaning. */
const LOOKS: Partial<Record<Meaning, (text: string) => unknown>> = {
  ...Object.fromEntries(DAYS.map((meaning) => [meaning, isFullDate])),
  time: isClock,
  attended: readAttended,
  passed: readPassed,
  belt: isBelt,
  stripes: (text) => readCount(text) !== null,
  status: readStatus,
  method: isMethod,
  amount: readWrittenAmount,
  fee: readWrittenAmount,
  periodMonth: readMonth,
};

/** Whether the cells bear the meaning out. Text such as a name always does. */
export const cellsFit = (meaning: Meaning | undefined, values: string[]): boolean =>
  mostly(values, (meaning && LOOKS[meaning]) || Boolean);

/** In a sheet without titles. Days of classes and payments come again and again, and birth dates do not. */
function meaningOfCells(values: string[], hasPrices: boolean): Meaning | undefined {
  if (mostly(values, isPrice)) return 'amount';
  if (mostly(values, isFullDate)) {
    const areEvents = new Set(values).size * 3 <= values.length * 2 || mostly(values, (text) => readDate(text)?.time);
    return hasPrices || areEvents ? 'date' : 'birthDate';
  }
  if (hasPrices && mostly(values, isMethod)) return 'method';
  return mostly(values, isClock) ? 'time' : undefined;
}

/** "Check-in", "Day" and "Time" stand over dates, times, weekdays or ticks. */
function meaningOfWhen(meaning: Meaning, values: string[]): Meaning | undefined {
  if (mostly(values, (text) => readDate(text) && !(meaning === 'time' && readTimes(text) && !/^\d{4}-/.test(text))))
    return 'date';
  if (mostly(values, readAttended)) return 'attended';
  if (mostly(values, isWeekday)) return undefined;
  return mostly(values, isClock) ? 'time' : meaning;
}

/** A listed title's meaning. Where a title has several, the cells decide. */
function listedMeaning(title: string, values: string[]): Meaning | undefined {
  const meaning = meaningOf(title);
  switch (meaning) {
    case 'date':
    case 'time':
    case 'attended':
      return meaningOfWhen(meaning, values);
    case 'left':
      return values.every(readFlag) ? meaning : mostly(values, readDate) ? 'leftOn' : undefined;
    case 'year':
      return mostly(values, (text) => /^20\d\d\b/.test(text)) ? meaning : undefined;
    case 'paidBy':
      return mostly(values, isMethod) ? 'method' : meaning;
    case 'joinedOn':
    case 'promotedOn':
      if (/start|begin/i.test(title) && mostly(values, (text) => readDate(text)?.time)) return 'date';
      // "Registered" may stand over ticks, and "Inscription" over a fee.
      return mostly(values, (text) => readFlag(text) || isPrice(text) || /^\d{1,3}$/.test(text)) ? undefined : meaning;
    case undefined:
      return isBelt(beltInTitle(title)) && mostly(values, isFullDate) ? 'beltDate' : undefined;
    default:
      return meaning;
  }
}

/**
 * An "Apelido" is a last name in Portugal, but a nickname beside Brazil's whole names. An "Aniversário" is a birthday
 * in Brazil, but a wedding day beside a "Cumpleaños".
 */
function isFalseFriend(column: Column, columns: Column[]): boolean {
  const key = keyOf(column.title);
  const saysSame = ({ meaning, values }: Column): boolean =>
    meaning === column.meaning ||
    (key === 'apelido' && meaning === 'name' && mostly(values, (text) => text.includes(' ')));
  return (
    (key === 'apelido' || key === 'aniversario') &&
    columns.some((other) => keyOf(other.title) !== key && saysSame(other))
  );
}

/** Where the titles give half a name, the column beside it whose title also speaks of a name has the other half. */
function completeName(columns: Column[]): void {
  const [half, ...others] = columns.filter(({ title }) => isNameTitle(title));
  if (!half || others.length > 0 || half.meaning === 'fullName') return;
  if (half.meaning === 'name' && mostly(half.values, (text) => text.includes(' '))) return;
  const at = columns.indexOf(half);
  const words = half.meaning === 'lastName' ? /name|nom/i : /surname|last|family|apellido|sobrenome|nachname|\bnom\b/i;
  const other = columns
    .slice(Math.max(0, at - 2), at + 3)
    .find(
      ({ title, meaning, values }) =>
        !meaning &&
        words.test(title) &&
        !/parent|emergenc/i.test(title) &&
        mostly(values, (text) => !/[\d@]/.test(text)),
    );
  if (other) other.meaning = half.meaning === 'lastName' ? 'firstName' : 'lastName';
}

/** A cash book may have a column of amounts for each method. */
function methodColumnsIn(columns: Column[]): Column[] {
  const found = columns.filter(
    ({ title, meaning, values }) =>
      !meaning && isMethod(title) && !/fee|\bno\b|num|#/i.test(title) && values.every(readWrittenAmount),
  );
  return new Set(found.map(({ title }) => readMethod(title))).size > 1 ? found : [];
}

/** "14/09 No-Gi" over ticks is a grid's, and "Belt on 14/09" over belts is not. */
function whenOf(title: string, values: string[]): string {
  const { when, name } = splitGridTitle(title);
  return !name || values.length === 0 || mostly(values, readMark) ? when : '';
}

/** A sheet's columns, each with what its title and its cells say that it holds. */
export function columnsOf(sheet: Sheet, headerRow: number): Column[] {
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
    return {
      title,
      when: whenOf(title, values),
      meaning: headerRow > 0 ? listedMeaning(title, values) : meaningOfCells(values, hasPrices),
      values,
    };
  });

  for (const column of columns.filter((each) => isFalseFriend(each, columns))) column.meaning = undefined;
  for (const column of methodColumnsIn(columns)) column.meaning = 'methodAmount';
  const listed = new Set(columns.flatMap(({ meaning, values }) => (cellsFit(meaning, values) ? meaning : [])));
  for (const column of columns) {
    const { title, meaning, when, values } = column;
    if (meaning || when || !title) continue;
    const isMoney = !isAside(title) && mostly(values, (text) => readWrittenAmount(text)?.sign);
    const hinted = hintsIn(title).find((hint) => cellsFit(hint, values)) ?? (isMoney ? 'fee' : undefined);
    if (hinted && (!listed.has(hinted) || (hinted === 'belt' && isOutcome(title)))) column.meaning = hinted;
  }
  completeName(columns);
  return columns;
}
