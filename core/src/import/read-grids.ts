import type { Money } from '../money/totals';
import { LENGTHS } from '../tables/fields';
import type { PaymentMethod } from '../tables/payments';
import { addMonthsToDay, type Day, firstDayOf, monthOf, monthsBetween } from '../time/days';
import { readMark, readMethod, readPaid } from './cells/choices';
import { DAY_IN_ENTRY, readDate, readMonth } from './cells/dates';
import { readWrittenAmount } from './cells/money';
import { readTimes } from './cells/times';
import { textOf } from './cells/words';
import { splitGridTitle } from './grid-titles';
import { methodIn } from './read-lists';
import { readWho } from './read-people';
import type { Default } from './reading';
import type { Who } from './records';
import type { RowReader } from './row-reader';

interface GridColumn {
  at: number;
  /** The first, where the title is a month. */
  day: Day;
  /** The class's, where the title has one. */
  name: string;
  /** What was assumed to read its title. */
  defaults: readonly Default[];
}

/** Reads the titles once. Those without a year run on into the next: November, December, January. */
function gridColumns(reader: RowReader, field: 'gridDay' | 'gridMonth', year?: string): GridColumn[] {
  const columns: GridColumn[] = [];
  const { row, cells } = reader;
  reader.start(reader.layout.headerRow, []);
  for (const at of reader.all(field)) {
    const whole = reader.layout.columns[at]?.title ?? '';
    const { when, name } = splitGridTitle(whole);
    const title = when || whole;
    if (!title) reader.refuse('gridColumnWithoutTitle');
    const isMonth = field === 'gridMonth' && (!!readMonth(title) || !readDate(title));
    const hasYear = (isMonth ? readMonth(title) : readDate(title))?.year !== null;
    const written = year && !hasYear ? `${title} ${year}` : title;
    const month = isMonth ? reader.monthIn(written, at) : null;
    let day = isMonth ? month && firstDayOf(month) : reader.dayIn(written, at);
    const before = columns.at(-1)?.day;
    // A step back of a few months is a column out of place, or a grid that runs backwards.
    while (day && before && !hasYear && monthsBetween(monthOf(day), monthOf(before)) > 5) day = addMonthsToDay(day, 12);
    const defaults = reader.takeDefaults();
    reader.keep(columns, day ? { at, day, name, defaults } : null);
  }
  reader.start(row, cells);
  return columns;
}

/** Gives the months of the row being read, which depend on its own year where the grid has a column for that. */
function monthColumns(reader: RowReader): () => GridColumn[] {
  const at = reader.at('year');
  const byYear = new Map<string | undefined, GridColumn[]>();
  return () => {
    const text = reader.textAt(at);
    const year = /^(?:19|20)\d\d\b/.exec(text)?.[0];
    if (text && !year) {
      reader.keep([], reader.refuse('unreadableDate', at));
      return [];
    }
    const columns = byYear.get(year) ?? gridColumns(reader, 'gridMonth', year);
    byYear.set(year, columns);
    return columns;
  };
}

function eachFilledCell(
  reader: RowReader,
  columns: GridColumn[],
  read: (who: Who, column: GridColumn, text: string) => void,
): void {
  // Some registers mark presence with a dot, so it is not taken for a blank.
  const entryAt = (at: number): string => reader.textAt(at) || (textOf(reader.cells[at]) === '.' ? '.' : '');
  const filled = columns.filter(({ at }) => entryAt(at));
  if (filled.length === 0) return;
  const people: Who[] = [];
  reader.keep(people, readWho(reader));
  const [who] = people;
  if (!who) return;
  for (const column of filled) {
    reader.start(reader.row, reader.cells);
    for (const name of column.defaults) reader.apply(name);
    read(who, column, entryAt(column.at));
  }
}

const isZero = (text: string): boolean => /^[^\d]{0,4}0+(?:[.,]0+)?[^\d]{0,4}$/.test(text);

export function attendanceGridReader(reader: RowReader): () => void {
  const columns = gridColumns(reader, 'gridDay');
  return () =>
    eachFilledCell(reader, columns, (who, { at, day, name }, text) => {
      const arrived = text.includes(':') ? readTimes(text)?.start : null;
      // Beside P, a J may be "justificada" and an S "sick", and no longer "ja" and "sí".
      const isUnclear = reader.conventions.marksWithP && /^[js]$/i.test(text);
      const said = arrived ? 'yes' : isUnclear ? undefined : readMark(text);
      if (said === 'no' || isZero(text)) return;
      if (!said) reader.refuse('unknownMark', at);
      const time = arrived ?? readDate(reader.layout.columns[at]?.title ?? '')?.time ?? null;
      reader.keep(reader.reading.records.attendance, {
        ...who,
        date: day,
        time,
        title: reader.text('title', LENGTHS.line, name || undefined),
      });
    });
}

/** What a tick is worth: the row's own fee, or else the user's answer. */
function feeFor(reader: RowReader, tick: string): Money | null {
  reader.apply('feeForTick');
  const at = reader.at('fee');
  if (reader.textAt(at)) return reader.money(reader.cells[at] ?? '', at);
  const answer = reader.options.answers?.fee;
  return answer ? reader.money(answer, at) : reader.ask('fee', tick);
}

const isUnpaid = (text: string): boolean => readPaid(text) === 'no';
const methodNamed = (text: string): PaymentMethod | null => (readMethod(text) === 'other' ? null : readMethod(text));

/** Takes a cell such as `45`, `x`, `45 cash` or `pago 10/01` apart. Null if it says anything else. */
function entryIn(text: string): { amount: string; date: string; method: PaymentMethod | null } | null {
  const [date = ''] = DAY_IN_ENTRY.exec(text) ?? [];
  const rest = date
    ? text
        .replace(date, ' ')
        .replace(/(?:^|\s)[-–]\s|[()]/g, ' ')
        .trim()
    : text;
  if (readPaid(rest) === 'yes') return { amount: '', date, method: null };
  if (readWrittenAmount(rest)) return { amount: rest, date, method: null };
  const [amount = ''] = /(?:[\p{Lu}]{0,2}\p{Sc}\s?)?\d[\d.,]*(?:\s?\p{Sc})?/u.exec(rest) ?? [];
  const words = rest
    .replace(amount, '')
    .replace(/[()]|(?:^|\s)-\s/g, ' ')
    .trim();
  const method = methodNamed(words);
  const isPaid = readPaid(words) === 'yes' || (method && !/[\d-]/.test(words) && !words.split(' ').some(isUnpaid));
  // The number after a card's name is no amount.
  const isCardNumber = method === 'card' && /^\d{4}$/.test(amount);
  return (isPaid && !isCardNumber) || (date && !words) ? { amount, date, method } : null;
}

export function paymentsGridReader(reader: RowReader): () => void {
  const columnsOfRow = monthColumns(reader);
  return () => {
    const columns = columnsOfRow();
    // Fees for each class have a column for each day. Otherwise a date stands for its month.
    const areDays = new Set(columns.map(({ day }) => monthOf(day))).size < new Set(columns.map(({ day }) => day)).size;
    eachFilledCell(reader, columns, (who, { at, day }, text) => {
      if (isZero(text)) return;
      if (isUnpaid(text)) {
        reader.skip('notPaid');
        return;
      }
      const entry = entryIn(text);
      if (!entry) {
        reader.keep([], reader.refuse('unreadableAmount', at));
        return;
      }
      const { amount, date, method } = entry;
      const money = amount
        ? reader.money(amount === text ? (reader.cells[at] ?? '') : amount, at)
        : feeFor(reader, text);
      if (!date && !areDays) reader.apply('paidOnFirstOfMonth');
      const periodMonth = monthOf(day);
      const paidOn = date ? reader.dayNear(date, at, day) : areDays ? day : firstDayOf(periodMonth);
      const payment =
        money && paidOn ? { ...who, ...money, paidOn, method: method ?? methodIn(reader), periodMonth } : null;
      reader.keep(reader.reading.records.payments, payment);
    });
  };
}
