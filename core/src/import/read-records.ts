import { blockFinder } from './blocks';
import { isWeekday, readDate } from './cells/dates';
import { hasLetter, withoutListMark } from './cells/people';
import { isErrorValue, isFilled, isTotal, textOf } from './cells/words';
import { Conventions } from './conventions';
import { isDayNumber, isGridTitle } from './grid-titles';
import { addsUpRowsAbove } from './grid-totals';
import { type Heading, readHeading } from './headings';
import { type Field, type Layout, NAME_FIELDS, type SheetKind, tableOf } from './layout';
import { attendanceGridReader, paymentsGridReader } from './read-grids';
import { attendanceReader, readPayment } from './read-lists';
import { readPromotion, readStudent } from './read-people';
import type { Reading, ReadingOptions } from './reading';
import { RowReader } from './row-reader';
import type { Cell, Sheet } from './sheet';
import { tablesIn } from './side-by-side';

const CELLS_PER_STEP = 10_000;

/** Each kind's reader, and the fields that it needs. Any field of an inner list will do. */
const KINDS: Record<
  SheetKind,
  { needs: (readonly Field[])[]; readerFor(reader: RowReader): (reader: RowReader) => void }
> = {
  students: { needs: [NAME_FIELDS], readerFor: () => readStudent },
  attendance: { needs: [[...NAME_FIELDS, 'gridPerson'], ['date']], readerFor: attendanceReader },
  attendanceGrid: { needs: [NAME_FIELDS, ['gridDay']], readerFor: attendanceGridReader },
  payments: {
    needs: [NAME_FIELDS, ['amount', 'methodAmount'], ['paidOn', 'periodMonth']],
    readerFor: () => readPayment,
  },
  paymentsGrid: { needs: [NAME_FIELDS, ['gridMonth']], readerFor: paymentsGridReader },
  promotions: { needs: [NAME_FIELDS, ['date'], ['belt']], readerFor: () => readPromotion },
};

const missingFieldsOf = ({ kind, columns }: Layout): Field[] =>
  KINDS[kind].needs.flatMap((choices) =>
    columns.some(({ field }) => field && choices.includes(field)) ? [] : choices.slice(0, 1),
  );

/** A remark such as "Printed: 6 January", "Season 2026" or "Club roster", where a name would stand. */
const REMARK =
  /^#|:|\b(?:19|20)\d\d\b|^\d+ \p{L}+$|^page \d|^\*.+\*|^list[ae]? d|\b(?:roster|student list|member list)$|..liste$/iu;

/** Tells the rows that hold no record: empty ones, titles and totals. */
function furnitureTest(reader: RowReader, { rows }: Sheet): (cells: readonly Cell[], isLast: boolean) => boolean {
  const { kind, headerRow } = reader.layout;
  const nameColumns = NAME_FIELDS.flatMap((field) => reader.all(field)).sort((a, b) => a - b);

  return (cells, isLast) => {
    const first = cells.findIndex(isFilled);
    if (first < 0) return true;
    const names = nameColumns.map((at) => textOf(cells[at]));
    if (reader.isExport && (reader.textAt(reader.at('studentId')) || reader.textAt(reader.at('visitor')))) return false;

    const name = names.find(hasLetter);
    const leading = textOf(cells[first]);
    const isAlone = cells.findLastIndex(isFilled) === first;
    if (name) return isTotal(name) || (isAlone && REMARK.test(name));
    const texts = cells.filter(isFilled).map(textOf);
    if (texts.some(isTotal) || texts.every((text) => /^[-=_*]+$/.test(text))) return true;
    // Units under the titles.
    if (reader.row === headerRow + 1 && texts.every((text) => /^[([].*[)\]]$|^[€£$]$|^[A-Z]{3}$/.test(text)))
      return true;
    // A remark, or a number in a list that nobody has put their name to.
    if (kind === 'students') return isAlone && first === 0 && (REMARK.test(leading) || !withoutListMark(leading));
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

/** The text of a row that holds nothing else. */
function loneTextIn(cells: readonly Cell[] = []): string {
  const first = cells.findIndex(isFilled);
  return first >= 0 && cells.findLastIndex(isFilled) === first ? textOf(cells[first]) : '';
}

/** A row such as "Kids" among a list's names. */
function headingIn({ layout, isExport }: RowReader, cells: readonly Cell[] = []): Heading | null {
  const text = isExport || layout.kind !== 'students' ? '' : loneTextIn(cells);
  if (!text) return null;
  const nameAt = layout.columns.findLastIndex(({ field }) => field && NAME_FIELDS.includes(field));
  return cells.findIndex(isFilled) <= nameAt ? readHeading(text) : null;
}

/** A grid's own cells are judged one by one, so that one of them does not cost the row. */
function errorColumnIn({ layout, isExport }: RowReader, cells: readonly Cell[]): number {
  return isExport
    ? -1
    : cells.findIndex((cell, at) => isErrorValue(cell) && layout.columns[at]?.field?.startsWith('grid') === false);
}

/** Gives what reads a row under one header. */
function blockReader(sheet: Sheet, reader: RowReader, isFirst: boolean): (isLast: boolean) => void {
  const { layout } = reader;
  const isFurniture = furnitureTest(reader, sheet);
  const isShifted = shiftTest(sheet, layout);
  const readRow = KINDS[layout.kind].readerFor(reader);
  return (isLast) => {
    const { row, cells } = reader;
    if (isFurniture(cells, isLast)) return;
    const errorAt = errorColumnIn(reader, cells);
    if (errorAt >= 0) reader.keep([], reader.refuse('spreadsheetError', errorAt));
    else if (isFirst && isShifted(cells)) reader.keep([], reader.refuse('extraCells'));
    else if (isLast && addsUpRowsAbove(sheet.rows, row - 1, layout, true))
      reader.keep([], reader.refuse('looksLikeTotal'));
    else readRow(reader);
  };
}

/** Reads one table, and gives the index of each row as it is done. */
function* readTable(sheet: Sheet, layout: Layout, readerOf: (layout: Layout) => RowReader): Generator<number> {
  const { rows } = sheet;
  const blockAt = blockFinder(sheet, layout);
  let reader = readerOf(layout);
  let readRow = blockReader(sheet, reader, true);
  // Above a sheet's only list, "Adults" is just its title.
  if (
    layout.kind === 'students' &&
    (layout.tableBreaks?.length || rows.some((_, at) => at >= layout.headerRow && blockAt(at + 1)))
  )
    reader.heading = headingIn(reader, rows[layout.headerRow - 2]) ?? {};
  const hasTitles = layout.columns.filter(({ title }) => title).length > 1;
  const last = rows.findLastIndex((cells) => cells.some(isFilled));
  for (let at = layout.headerRow; at <= last; at++) {
    const cells = rows[at] ?? [];
    reader.start(at + 1, cells);
    const block = blockAt(at + 1);
    const heading = headingIn(reader, cells);
    if (block) {
      const above = reader.heading;
      reader = readerOf(block);
      reader.heading = above;
      readRow = blockReader(sheet, reader, false);
      listNewColumns(reader, layout);
    } else if (heading) reader.heading = heading;
    else if (!(hasTitles && loneTextIn(cells) && blockAt(at + 2))) readRow(at === last);
    yield at;
  }
}

/** The user can only choose the columns of the first header, so one that comes later must not go unseen. */
function listNewColumns({ layout, reading }: RowReader, first: Layout): void {
  for (const { title, field } of layout.columns) {
    if (title && !field && !first.columns.some((column) => column.title === title))
      reading.records.problems.push({ row: layout.headerRow, problem: 'laterColumn', column: title, value: title });
  }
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

  const tables = tablesIn(sheet, layout);
  const readerOf = (block: Layout): RowReader => new RowReader(block, conventions, options, reading);
  for (const [index, table] of tables.entries()) {
    const columns = layout.columns.map((column, at) =>
      tableOf(layout, at) === index ? column : { title: '', field: null },
    );
    if (!columns.some(({ field }) => field)) continue;
    for (const at of readTable(table, { ...layout, columns }, readerOf)) {
      if (at % step === step - 1) yield (1 + (3 * (index + at / rows.length)) / tables.length) / 4;
    }
  }
  return reading;
}

export function readRecords(sheet: Sheet, layout: Layout, options: ReadingOptions): Reading {
  const steps = readRecordsInSteps(sheet, layout, options);
  let step = steps.next();
  while (!step.done) step = steps.next();
  return step.value;
}
