import { isWeekday, readDate } from './cells/dates';
import { hasLetter } from './cells/people';
import { isErrorValue, isFilled, isTotal, keyOf, textOf } from './cells/words';
import { Conventions } from './conventions';
import { isDayNumber, isGridTitle, titlesAt } from './grid-titles';
import { addsUpRowsAbove } from './grid-totals';
import { type Heading, readHeading } from './headings';
import type { Field, Layout, SheetKind } from './layout';
import { attendanceGridReader, paymentsGridReader } from './read-grids';
import { readAttendance, readPayment } from './read-lists';
import { readPromotion, readStudent } from './read-people';
import type { Reading, ReadingOptions } from './reading';
import { RowReader } from './row-reader';
import type { Cell, Sheet } from './sheet';

const CELLS_PER_STEP = 10_000;
const NAMES: Field[] = ['fullName', 'firstName', 'lastName'];

/** Each kind's reader, and the fields that it needs. Any field of an inner list will do. */
const KINDS: Record<SheetKind, { needs: Field[][]; readerFor(reader: RowReader): (reader: RowReader) => void }> = {
  students: { needs: [NAMES], readerFor: () => readStudent },
  attendance: { needs: [NAMES, ['date']], readerFor: () => readAttendance },
  attendanceGrid: { needs: [NAMES, ['gridDay']], readerFor: attendanceGridReader },
  payments: { needs: [NAMES, ['amount'], ['paidOn', 'periodMonth']], readerFor: () => readPayment },
  paymentsGrid: { needs: [NAMES, ['gridMonth']], readerFor: paymentsGridReader },
  promotions: { needs: [NAMES, ['date'], ['belt']], readerFor: () => readPromotion },
};

const missingFieldsOf = ({ kind, columns }: Layout): Field[] =>
  KINDS[kind].needs.flatMap((choices) =>
    columns.some(({ field }) => field && choices.includes(field)) ? [] : choices.slice(0, 1),
  );

/** A remark such as "Printed: 6 January" or "Season 2026", where a name would stand. */
const REMARK = /^#|:|\b(?:19|20)\d\d\b|^\d+ \p{L}+$|^page \d/iu;

/** Tells the rows that hold no record: empty ones, titles, totals and the header again. */
function furnitureTest(reader: RowReader, { rows }: Sheet): (cells: readonly Cell[], isLast: boolean) => boolean {
  const { kind, headerRow } = reader.layout;
  const header = (rows[headerRow - 1] ?? []).map((cell) => keyOf(textOf(cell)));
  const nameColumns = NAMES.flatMap((field) => reader.all(field)).sort((a, b) => a - b);
  const isHeader = (cells: readonly Cell[]): boolean => header.every((title, at) => title === keyOf(textOf(cells[at])));
  const nameTitles = nameColumns.map((at) => textOf(rows[headerRow - 1]?.[at]).toLowerCase());

  return (cells, isLast) => {
    const first = cells.findIndex(isFilled);
    if (first < 0) return true;
    const names = nameColumns.map((at) => textOf(cells[at]));
    if (headerRow > 0 && names[0]?.toLowerCase() === nameTitles[0] && isHeader(cells)) return true;
    if (reader.isExport && (reader.textAt(reader.at('studentId')) || reader.textAt(reader.at('visitor')))) return false;

    const name = names.find(hasLetter);
    const leading = textOf(cells[first]);
    const isAlone = cells.findLastIndex(isFilled) === first;
    // The title of the next block, which starts with the header again.
    if (isAlone && header.length > 1 && isHeader(rows[reader.row] ?? [])) return true;
    if (name) return isTotal(name) || (isAlone && REMARK.test(name));
    const texts = cells.filter(isFilled).map(textOf);
    if (texts.some(isTotal) || texts.every((text) => /^[-=_*]+$/.test(text))) return true;
    // Units under the titles.
    if (reader.row === headerRow + 1 && texts.every((text) => /^[([].*[)\]]$|^[€£$]$|^[A-Z]{3}$/.test(text)))
      return true;
    if (kind === 'students') return isAlone && first === 0 && REMARK.test(leading);
    if (kind.endsWith('Grid')) {
      const isHeading =
        texts.every((text) => isWeekday(text) || isGridTitle(text)) ||
        (reader.row === headerRow + 1 && texts.every(isDayNumber));
      return isHeading || (!texts.some(hasLetter) && (isLast || addsUpRowsAbove(rows, reader.row - 1, reader.layout)));
    }
    // A heading within a list, or a sum under its column.
    return isAlone && (hasLetter(leading) ? !readDate(leading)?.year : isLast && first === reader.at('amount'));
  };
}

/**
 * Tells a row of text that runs past the last title because "49,50" or "Park, Jun" was split at its comma.
 * A remark in a column without a title is only left out.
 */
function shiftTest({ name, rows }: Sheet, { headerRow, columns }: Layout): (cells: readonly Cell[]) => boolean {
  const header = rows[headerRow - 1];
  if (name !== null || !header || columns.slice(header.length).some(({ field }) => field)) return () => false;
  const isSpaced = (cell: Cell): boolean => /^ \S/.test(String(cell));
  const amountAt = columns.findIndex(({ field }) => field === 'amount');
  return (cells) =>
    cells.slice(header.length).some(isFilled) &&
    ((cells.some(isSpaced) && !header.some(isSpaced)) || (amountAt >= 0 && /^\d/.test(String(cells[amountAt + 1]))));
}

/** A row such as "Kids" among a list's names. */
function headingIn({ layout, isExport }: RowReader, cells: readonly Cell[]): Heading | null {
  if (isExport || layout.kind !== 'students') return null;
  const first = cells.findIndex(isFilled);
  const isAlone = first >= 0 && cells.findLastIndex(isFilled) === first;
  const canBeHeading = first === 0 || NAMES.some((field) => field === layout.columns[first]?.field);
  return isAlone && canBeHeading ? readHeading(textOf(cells[first])) : null;
}

/** A grid may go on below with other dates, under a header of its own. Null for any other row. */
function nextBlock({ name, rows }: Sheet, { kind, headerRow, columns }: Layout, row: number): Layout | null {
  if (!kind.endsWith('Grid')) return null;
  const nameAt = columns.findIndex(({ field }) => field && NAMES.includes(field));
  if (textOf(rows[row - 1]?.[nameAt]) !== textOf(rows[headerRow - 1]?.[nameAt]) || !rows[row - 1]?.some(isFilled))
    return null;
  const titles = titlesAt(rows, row, name);
  if (!titles.some(isGridTitle) || (!titles[nameAt] && !rows[row - 1]?.map(textOf).some(isGridTitle))) return null;
  const dated = kind === 'attendanceGrid' ? 'gridDay' : 'gridMonth';
  const fieldUnder = (title: string, at: number): Field | null => {
    const same = columns[at]?.title === title ? columns[at] : columns.find((column) => column.title === title);
    return same ? same.field : isGridTitle(title) ? dated : null;
  };
  return { kind, headerRow: row, columns: titles.map((title, at) => ({ title, field: fieldUnder(title, at) })) };
}

/** A grid's own cells are judged one by one, so that one of them does not cost the row. */
function errorColumnIn({ layout, isExport }: RowReader, cells: readonly Cell[]): number {
  return isExport
    ? -1
    : cells.findIndex((cell, at) => isErrorValue(cell) && layout.columns[at]?.field?.startsWith('grid') === false);
}

/** Reads a few thousand cells at a time, and says after each step how much is done, from 0 to 1. */
export function* readRecordsInSteps(sheet: Sheet, layout: Layout, options: ReadingOptions): Generator<number, Reading> {
  const reading: Reading = {
    records: { students: [], attendance: [], promotions: [], payments: [], problems: [] },
    questions: [],
    missingFields: missingFieldsOf(layout),
    dateOrder: null,
    defaults: {},
    skipped: {},
    leftOut: [],
  };
  const { rows } = sheet;
  const step = Math.ceil(CELLS_PER_STEP / Math.max(1, layout.columns.length));

  const conventions = new Conventions(sheet, layout, options);
  for (let at = layout.headerRow; at < rows.length; at++) {
    conventions.learn(rows[at] ?? []);
    if (at % step === step - 1) yield at / rows.length / 4;
  }
  reading.leftOut = layout.columns.flatMap(({ field }, at) => (!field && conventions.filled.has(at) ? [at] : []));
  if (reading.missingFields.length > 0) return reading;

  const isShifted = shiftTest(sheet, layout);
  let reader = new RowReader(layout, conventions, options, reading);
  let isFurniture = furnitureTest(reader, sheet);
  let readRow = KINDS[layout.kind].readerFor(reader);
  const last = rows.findLastIndex((cells) => cells.some(isFilled));
  for (let at = layout.headerRow; at <= last; at++) {
    const cells = rows[at] ?? [];
    reader.start(at + 1, cells);
    const block = nextBlock(sheet, layout, at + 1);
    const heading = headingIn(reader, cells);
    if (block) {
      reader = new RowReader(block, conventions, options, reading);
      isFurniture = furnitureTest(reader, sheet);
      readRow = KINDS[layout.kind].readerFor(reader);
    } else if (heading) reader.heading = heading;
    else if (!isFurniture(cells, at === last)) {
      const errorAt = errorColumnIn(reader, cells);
      if (errorAt >= 0) reader.keep([], reader.refuse('spreadsheetError', errorAt));
      else if (reader.layout === layout && isShifted(cells))
        reading.records.problems.push({ row: at + 1, problem: 'extraCells' });
      else readRow(reader);
    }
    if (at % step === step - 1) yield (1 + (3 * at) / rows.length) / 4;
  }
  return reading;
}

export function readRecords(sheet: Sheet, layout: Layout, options: ReadingOptions): Reading {
  const steps = readRecordsInSteps(sheet, layout, options);
  let step = steps.next();
  while (!step.done) step = steps.next();
  return step.value;
}
