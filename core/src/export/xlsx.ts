import { Zip, ZipDeflate } from 'fflate';
import { RuleError } from '../problems';
import { daysBetween } from '../time/days';
import { type Cell, type CellKind, type Heading, joinBytes, type SheetWriter } from './sheet';
import { HEADING_STYLE, NUMBER_FORMATS, partsAround, SHEET_END, SHEET_PATH, sheetStart } from './xlsx-parts';

const MOST_ROWS = 1_048_576;
const DAY_ZERO = '1899-12-30';
/** Excel believes in 29 February 1900 and other spreadsheets do not, so earlier days are written as text. */
const FIRST_AGREED_DAY = '1900-03-01';
const TEXT_STYLE = NUMBER_FORMATS.indexOf('@');
const DAY_STYLE = NUMBER_FORMATS.indexOf('yyyy-mm-dd');

const numberStyle = (number: string): number =>
  NUMBER_FORMATS.indexOf(number.replace(/^-?\d+/, '0').replace(/\d/g, '0'));

const columnName = (index: number): string =>
  (index < 26 ? '' : columnName(Math.floor(index / 26) - 1)) + String.fromCharCode(65 + (index % 26));

/** Rows are compressed as they come. Text is stored as text, which no spreadsheet takes for a formula or a number. */
export function xlsxWriter(headings: readonly Heading[], sheetName: string): SheetWriter {
  const pieces: Uint8Array[] = [];
  const zip = new Zip((error, piece) => {
    if (error) throw error;
    pieces.push(piece);
  });
  const encoder = new TextEncoder();
  const texts = new Map<string, number>();
  const columnNames = headings.map((_, index) => columnName(index));
  let rowCount = 0;

  function openPart(path: string): (xml: string, isLast?: boolean) => void {
    const part = new ZipDeflate(path, { level: 1 });
    zip.add(part);
    return (xml, isLast) => part.push(encoder.encode(xml), isLast);
  }
  function textContent(text: string, style: number): string {
    if (!texts.has(text)) texts.set(text, texts.size);
    return `s="${style}" t="s"><v>${texts.get(text)}</v>`;
  }
  function content(cell: string, kind: CellKind | undefined): string {
    if (kind === 'number') return `s="${numberStyle(cell)}"><v>${cell}</v>`;
    if (kind === 'day' && cell >= FIRST_AGREED_DAY) return `s="${DAY_STYLE}"><v>${daysBetween(DAY_ZERO, cell)}</v>`;
    return textContent(cell, TEXT_STYLE);
  }
  function rowXml(cells: readonly Cell[], contentOf: (cell: string, index: number) => string): string {
    if (++rowCount > MOST_ROWS) throw new RuleError('tooManyForSheet');
    const filled = cells.map((cell, index) =>
      cell ? `<c r="${columnNames[index]}${rowCount}" ${contentOf(cell, index)}</c>` : '',
    );
    return `<row r="${rowCount}">${filled.join('')}</row>`;
  }

  const writeSheet = openPart(SHEET_PATH);
  const titles = headings.map(({ title }) => title);
  writeSheet(sheetStart(headings) + rowXml(titles, (title) => textContent(title, HEADING_STYLE)));
  return {
    add(rows): void {
      writeSheet(rows.map((row) => rowXml(row, (cell, index) => content(cell, headings[index]?.kind))).join(''));
    },
    finish(): Uint8Array {
      writeSheet(SHEET_END, true);
      for (const [path, xml] of partsAround(sheetName, [...texts.keys()])) openPart(path)(xml, true);
      zip.end();
      return joinBytes(pieces);
    },
  };
}
