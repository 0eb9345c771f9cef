import Papa from 'papaparse';
import { type Cell, type Heading, joinBytes, type SheetWriter } from './sheet';

/** Without it Excel reads the file in the computer's own code page, and accents break. */
const BYTE_ORDER_MARK = '\ufeff';
const LINE_END = '\r\n';

/**
 * A spreadsheet makes a formula of "=1+1" and a number of "07700 900123", unless a tab stands before it.
 * Stored text never starts with white space, so an import's trimming gives it back exactly.
 */
const keptAsText = (text: Cell): Cell => (text && /^\P{L}/u.test(text) ? `\t${text}` : text);

// Spreadsheets also split on tabs and semicolons, which would start a new cell in the middle of a text.
const needsQuotes = (cell: unknown): boolean => typeof cell === 'string' && /[\t;]/.test(cell);

export function csvWriter(headings: readonly Heading[]): SheetWriter {
  const encoder = new TextEncoder();
  const linesOf = (rows: Cell[][]): Uint8Array =>
    encoder.encode(Papa.unparse(rows, { newline: LINE_END, quotes: needsQuotes }) + LINE_END);
  const guard = (cell: Cell, index: number): Cell => (headings[index]?.kind === 'text' ? keptAsText(cell) : cell);
  const pieces = [encoder.encode(BYTE_ORDER_MARK), linesOf([headings.map(({ title }) => title)])];
  return {
    add(rows): void {
      if (rows.length > 0) pieces.push(linesOf(rows.map((row) => row.map(guard))));
    },
    finish: () => joinBytes(pieces),
  };
}
