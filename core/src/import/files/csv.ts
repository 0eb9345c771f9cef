import Papa from 'papaparse';
import { RuleError, withLimit } from '../../problems';
import { type Sheet, sharingTexts } from '../sheet';
import { checkExtents } from './limits';
import { pause } from './pause';
import { type Dialect, guessDialect } from './separator';

/** Characters read between two pauses, and so also the longest row. */
const PART_LENGTH = 512 * 1024;
/** A spreadsheet may save every row that it has, and a last line end. */
const MOST_EMPTY_ROWS = 1_048_577;
/** Excel's way to name the separator. It shows no such row, so the line is not counted. */
const SEPARATOR_LINE = /^"?sep=(.)"?[,;\t ]*(?:\r\n?|\n)/i;

async function* partsOf(text: string, dialect: Dialect): AsyncGenerator<string[][]> {
  const parser = new Papa.Parser(dialect);
  for (let start = 0, rowsRead = 0; ; await pause()) {
    const hasMore = start + PART_LENGTH < text.length;
    const { data, errors, meta }: Papa.ParseResult<string[]> = parser.parse(
      text.slice(start, start + PART_LENGTH),
      0,
      hasMore,
    );
    // A row that the part's end cuts through is left for the next part, with its faults.
    const fault = errors.find(({ row = 0 }) => row < data.length);
    if (fault) throw new RuleError(withLimit('unclosedQuote', rowsRead + (fault.row ?? 0) + 1));
    if (hasMore && data.length === 0) throw new RuleError(withLimit('endlessRow', rowsRead + 1));
    yield data;
    if (!hasMore) return;
    start += meta.cursor;
    rowsRead += data.length;
  }
}

/** Text with any separator, or none. The empty rows and columns that spreadsheets leave at the end are dropped. */
export async function readCsv(text: string): Promise<Sheet> {
  const [separatorLine = '', delimiter] = SEPARATOR_LINE.exec(text) ?? [];
  const body = text.slice(separatorLine.length);
  const rows: string[][] = [];
  const shared = sharingTexts();
  const extent = { rows: 0, columns: 0 };
  let rowNumber = 0;
  for await (const part of partsOf(body, { ...guessDialect(body), ...(delimiter && { delimiter }) })) {
    for (const row of part) {
      rowNumber++;
      const width = row.findLastIndex((cell) => cell.trim()) + 1;
      if (width === 0 && rowNumber <= MOST_EMPTY_ROWS) continue;
      extent.rows = rowNumber;
      extent.columns = Math.max(extent.columns, width);
      checkExtents([extent]);
      // Lines are split at \n, so that one file may mix \n and \r\n.
      row.push(row.pop()?.replace(/\r{1,2}$/, '') ?? '');
      while (rows.length < rowNumber - 1) rows.push([]);
      rows.push(row.slice(0, extent.columns).map(shared));
    }
  }
  return { name: null, rows };
}
