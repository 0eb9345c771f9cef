import CRC32 from 'crc-32';
import { Zip, type ZipInputFile } from 'fflate';
import { Deflate } from 'pako/browser/deflate';
import { remembered } from '../lists';
import { RuleError } from '../problems';
import { daysBetween } from '../time/days';
import { type Cell, type CellKind, type Heading, joinBytes, type SheetWriter } from './sheet';
import { HEADING_STYLE, NUMBER_FORMATS, partsAround, SHEET_END, SHEET_PATH, sheetStart } from './xlsx-parts';

const MOST_ROWS = 1_048_576;
const DEFLATED = 8;
const DAY_ZERO = '1899-12-30';
/** Excel believes in 29 February 1900 and other spreadsheets do not, so earlier days are written as text. */
const FIRST_AGREED_DAY = '1900-03-01';
const TEXT_STYLE = NUMBER_FORMATS.indexOf('@');
const DAY_STYLE = NUMBER_FORMATS.indexOf('yyyy-mm-dd');

const numberStyle = (number: string): number =>
  NUMBER_FORMATS.indexOf(number.replace(/^-?\d+/, '0').replace(/\d/g, '0'));

const columnName = (index: number): string =>
  (index < 26 ? '' : columnName(Math.floor(index / 26) - 1)) + String.fromCharCode(65 + (index % 26));

/** As fflate's `ZipDeflate`, which without a JIT takes about half as long again for a sheet's XML. */
function openPart(zip: Zip, filename: string): (xml: string, isLast?: boolean) => void {
  const part: ZipInputFile = { filename, size: 0, crc: 0, compression: DEFLATED };
  zip.add(part);
  const deflate = new Deflate({ raw: true, level: 1, memLevel: 5, legacyHash: true });
  deflate.onData = (piece): void => part.ondata?.(null, piece, false);
  deflate.onEnd = (): void => part.ondata?.(null, new Uint8Array(), true);
  const encoder = new TextEncoder();
  return (xml, isLast = false) => {
    const bytes = encoder.encode(xml);
    part.size += bytes.length;
    part.crc = CRC32.buf(bytes, part.crc);
    deflate.push(bytes, isLast);
  };
}

/** Rows are compressed as they come. Text is stored as text, which no spreadsheet takes for a formula or a number. */
export function xlsxWriter(headings: readonly Heading[], sheetName: string): SheetWriter {
  const pieces: Uint8Array[] = [];
  const zip = new Zip((error, piece) => {
    if (error) throw error;
    pieces.push(piece);
  });
  const texts = new Map<string, number>();
  const placeOf = (text: string): number => remembered(texts, text, () => texts.size);
  let rowCount = 0;

  function content(cell: string, kind: CellKind): string {
    if (kind === 'number') return ` s="${numberStyle(cell)}"><v>${cell}`;
    if (kind === 'day' && cell >= FIRST_AGREED_DAY) return ` s="${DAY_STYLE}"><v>${daysBetween(DAY_ZERO, cell)}`;
    // The style keeps "0770" text when it is edited. Words need none, and a tenth of the sheet is saved.
    return `${/^\p{L}/u.test(cell) ? '' : ` s="${TEXT_STYLE}"`} t="s"><v>${placeOf(cell)}`;
  }
  const columns = headings.map(({ kind }, index) => ({
    start: `<c r="${columnName(index)}`,
    kind,
    endings: new Map<string, string>(),
  }));
  function rowXml(cells: readonly Cell[], contentOf = content): string {
    if (++rowCount > MOST_ROWS) throw new RuleError('tooManyForSheet');
    const number = String(rowCount);
    let xml = `<row r="${number}">`;
    columns.forEach(({ start, kind, endings }, index) => {
      const cell = cells[index];
      if (!cell) return;
      if (!endings.has(cell)) endings.set(cell, `"${contentOf(cell, kind)}</v></c>`);
      xml += start + number + endings.get(cell);
    });
    return `${xml}</row>`;
  }

  const writeSheet = openPart(zip, SHEET_PATH);
  const titles = headings.map(({ title }) => title);
  writeSheet(sheetStart(headings) + rowXml(titles, (title) => ` s="${HEADING_STYLE}" t="s"><v>${placeOf(title)}`));
  // A cell that says the same as its title is no heading.
  for (const { endings } of columns) endings.clear();
  return {
    add(rows): void {
      writeSheet(rows.map((row) => rowXml(row)).join(''));
    },
    finish(): Uint8Array {
      writeSheet(SHEET_END, true);
      for (const [path, xml] of partsAround(sheetName, [...texts.keys()])) openPart(zip, path)(xml, true);
      zip.end();
      return joinBytes(pieces);
    },
  };
}
