import type { Money } from '../money/totals';
import { LENGTHS } from '../tables/fields';
import { addMonthsToDay, type Day, firstDayOf, monthOf, monthsBetween } from '../time/days';
import { readAttended, readMethod, readPaid } from './cells/choices';
import { readDate, readMonth } from './cells/dates';
import { readWrittenAmount } from './cells/money';
import { readTimes } from './cells/times';
import { methodIn } from './read-lists';
import { readWho } from './read-people';
import type { Default } from './reading';
import type { Who } from './records';
import type { RowReader } from './row-reader';

interface GridColumn {
  at: number;
  /** A month's is its first. */
  day: Day;
  /** What was assumed to read its title. */
  defaults: readonly Default[];
}

/** Reads the titles once. Those without a year run on into the next: November, December, January. */
function gridColumns(reader: RowReader, field: 'gridDay' | 'gridMonth', year?: string): GridColumn[] {
  const columns: GridColumn[] = [];
  const { row, cells } = reader;
  reader.start(reader.layout.headerRow, []);
  for (const at of reader.all(field)) {
    const title = reader.layout.columns[at]?.title ?? '';
    if (!title) reader.refuse('gridColumnWithoutTitle');
    const hasYear = ((field === 'gridMonth' && readMonth(title)) || readDate(title))?.year !== null;
    const month = field === 'gridMonth' ? reader.monthIn(year && !hasYear ? `${title} ${year}` : title, at) : null;
    let day = field === 'gridDay' ? reader.dayIn(title, at) : month && firstDayOf(month);
    const before = columns.at(-1)?.day;
    // A step back of a few months is a column out of place, or a grid that runs backwards.
    while (day && before && !hasYear && monthsBetween(monthOf(day), monthOf(before)) > 5) day = addMonthsToDay(day, 12);
    const defaults = reader.takeDefaults();
    reader.keep(columns, day ? { at, day, defaults } : null);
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
  const filled = columns.filter(({ at }) => reader.textAt(at));
  if (filled.length === 0) return;
  const people: Who[] = [];
  reader.keep(people, readWho(reader));
  const [who] = people;
  if (!who) return;
  for (const column of filled) {
    reader.start(reader.row, reader.cells);
    for (const name of column.defaults) reader.apply(name);
    read(who, column, reader.textAt(column.at));
  }
}

const isZero = (text: string): boolean => /^[^\d]{0,4}0+(?:[.,]0+)?[^\d]{0,4}$/.test(text);

export function attendanceGridReader(reader: RowReader): () => void {
  const columns = gridColumns(reader, 'gridDay');
  return () =>
    eachFilledCell(reader, columns, (who, { at, day }, text) => {
      const arrived = text.includes(':') ? readTimes(text)?.start : null;
      // A 2 is two classes that day, and a stroke is a register's tick.
      const said = arrived || /^(?:[1-4](?:[.,]0+)?|[/*+])$/.test(text) ? 'yes' : readAttended(text);
      if (said === 'no' || isZero(text)) return;
      if (!said) reader.refuse('unknownMark', at);
      const time = arrived ?? readDate(reader.layout.columns[at]?.title ?? '')?.time ?? null;
      reader.keep(reader.reading.records.attendance, {
        ...who,
        date: day,
        time,
        title: reader.text('title', LENGTHS.line),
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

export function paymentsGridReader(reader: RowReader): () => void {
  const columnsOfRow = monthColumns(reader);
  return () =>
    eachFilledCell(reader, columnsOfRow(), (who, { at, day }, text) => {
      if (isZero(text)) return;
      const said = readPaid(text);
      if (said === 'no') {
        reader.skip('notPaid');
        return;
      }
      const cell = reader.cells[at] ?? '';
      const isDate = /\d[./-]\d\d?[./-]\d/.test(text) && !!readDate(text);
      const named =
        readWrittenAmount(cell) || readMethod(text) === 'other' || /\d/.test(text) ? null : readMethod(text);
      const money = said || isDate || named ? feeFor(reader, text) : reader.money(cell, at);
      if (!isDate) reader.apply('paidOnFirstOfMonth');
      const paidOn = isDate ? reader.dayIn(text, at) : day;
      const payment =
        money && paidOn
          ? { ...who, ...money, paidOn, method: named ?? methodIn(reader), periodMonth: monthOf(day) }
          : null;
      reader.keep(reader.reading.records.payments, payment);
    });
}
