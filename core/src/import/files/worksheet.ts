import { RuleError } from '../../problems';
import type { Extent } from './limits';
import { pause } from './pause';

// Some programs give every tag a prefix, as in `<x:row>`.
const ROW_END = /<\/(?:\w+:)?row>/;
const ROW_START = /<(?:\w+:)?row[\s>]/g;
const VALUE = /<(?:\w+:)?(?:v|is)[\s>]/;
/** A row or a cell up to its address: the column's letters, and then the row's number. */
const ADDRESS = /(<(?:\w+:)?(?:c|row)(?:\s[^<>]*?)??\sr=["']([^\d"'<]*))(\d*)/g;
const EMPTY_CELL = /<(?:\w+:)?c\s[^<>]*\/>/g;
/** The library reads an error such as #N/A as an empty cell, so it is handed over as text. */
const ERROR_TYPE = /(<(?:\w+:)?c\s[^<>]*?\bt=["'])e(?=["'])/g;
const BATCH_BYTES = 128 * 1024;
const BATCHES_BETWEEN_PAUSES = 4;

function bareRow(piece: string): string {
  const opening = piece.match(ROW_START)?.at(-1) ?? '';
  return `${piece.slice(piece.lastIndexOf(opening)).replace(EMPTY_CELL, '').replace(ERROR_TYPE, '$1str')}</${opening.slice(1, -1)}>`;
}

/** The XML of the rows that hold a value, some at a time. Formatting alone often reaches down to row 1,048,576. */
export async function* batchesOf(worksheet: Uint8Array): AsyncGenerator<string[]> {
  const decoder = new TextDecoder();
  let rest = '';
  for (let start = 0, count = 1; start < worksheet.length; count++) {
    const end = start + Math.max(BATCH_BYTES, rest.length);
    const pieces = (rest + decoder.decode(worksheet.subarray(start, end), { stream: true })).split(ROW_END);
    rest = pieces.pop() ?? '';
    start = end;
    yield pieces.filter((piece) => VALUE.test(piece)).map(bareRow);
    if (count % BATCHES_BETWEEN_PAUSES === 0) await pause();
  }
}

/** The row's number, and that of its last column. */
export function extentOf(row: string): Extent {
  const extent = { rows: 0, columns: 0 };
  for (const [, , letters = '', number] of row.matchAll(ADDRESS)) {
    let column = 0;
    for (let index = 0; index < letters.length; index++) column = column * 26 + letters.charCodeAt(index) - 64;
    extent.columns = Math.max(extent.columns, column);
    extent.rows = Number(number);
  }
  if (!extent.rows) throw new RuleError('damagedWorkbook');
  return extent;
}

/** A worksheet of just these rows, moved up to start at row 1. */
export function worksheetOf(rows: string[]): string {
  const moved = rows.map((row, index) => row.replace(ADDRESS, (_, upToNumber: string) => upToNumber + (index + 1)));
  return `<worksheet><sheetData>${moved.join('')}</sheetData></worksheet>`;
}
