import { strToU8, zipSync } from 'fflate';
import readXlsxFile from 'read-excel-file/universal';
import { RuleError } from '../../problems';
import type { Cell, Sheet } from '../sheet';
import { checkExtents, type Extent } from './limits';
import { pause } from './pause';
import { type Parts, unpackWorkbook } from './unpack';
import { extend, filledRows } from './worksheet';

const MINUTE = 60_000;
const SMALLEST_BATCH = 1024 * 1024;
/** A time of day is stored as a moment of the workbook's day zero, which is in 1899 or on 1 January 1904. */
const DAY_ZERO = /^(1899-12-3[01]|1904-01-01)T/;

const isWorksheet = (path: string): boolean => /^xl\/(worksheets\/|sheet\d*\.xml$)/.test(path);

function cellOf(value: unknown): Cell {
  // Spreadsheets show 15 digits, and so hide the error in a sum such as 0.1 + 0.2.
  if (typeof value === 'number') return Number.isInteger(value) ? value : Number(value.toPrecision(15));
  if (typeof value === 'boolean') return value ? 'TRUE' : 'FALSE';
  if (!(value instanceof Date)) return String(value ?? '');
  // The library gives the wall clock as UTC, at times a millisecond short.
  const moment = new Date(Math.round(value.getTime() / MINUTE) * MINUTE).toJSON() ?? '#####';
  return moment
    .replace(/:00\.000Z$/, '')
    .replace(DAY_ZERO, '')
    .replace('T00:00', '');
}

/** Gives the rows in batches of about `length` characters, as the XML of each worksheet's share. */
function* batchesOf(worksheets: [string, Uint8Array][], length: number): Generator<Record<string, string>> {
  const emptyBatch = (): Record<string, string> => Object.fromEntries(worksheets.map(([path]) => [path, '']));
  let batch = emptyBatch();
  let filled = 0;
  for (const [path, worksheet] of worksheets) {
    for (const row of filledRows(worksheet)) {
      batch[path] += row;
      filled += row.length;
      if (filled < length) continue;
      yield batch;
      [batch, filled] = [emptyBatch(), 0];
    }
  }
  yield batch;
}

/**
 * The library reads a workbook in one go, and fills in every cell up to the farthest. So it is handed copies that
 * each hold a checked batch of the rows. They are not compressed, for which it would want a Worker that phones lack.
 */
async function readParts(parts: Parts): Promise<Sheet[]> {
  const worksheets = Object.entries(parts).filter(([path]) => isWorksheet(path));
  const sharedLength = Object.entries(parts).reduce(
    (sum, [path, xml]) => sum + (isWorksheet(path) ? 0 : xml.length),
    0,
  );
  const extents = new Map<string, Extent>(worksheets.map(([path]) => [path, { rows: 0, columns: 0 }]));
  const sheets: Sheet[] = [];
  // Each copy repeats the shared texts and styles. Batches at least as long keep the whole work linear.
  for (const batch of batchesOf(worksheets, Math.max(SMALLEST_BATCH, sharedLength))) {
    if (sheets.length > 0) await pause();
    const copy = { ...parts };
    for (const [path, extent] of extents) {
      extend(extent, batch[path] ?? '');
      copy[path] = strToU8(`<worksheet><sheetData>${batch[path]}</sheetData></worksheet>`);
    }
    checkExtents([...extents.values()]);
    const tabs = await readXlsxFile(zipSync(copy, { level: 0 }).buffer);
    tabs.forEach(({ sheet: name, data = [] }, index) => {
      sheets[index] ??= { name, rows: [] };
      const { rows } = sheets[index];
      for (const row of data.slice(rows.length)) rows.push(row.map(cellOf));
    });
  }
  return sheets;
}

/** Every tab, in the workbook's order. */
export async function readWorkbook(bytes: Uint8Array): Promise<Sheet[]> {
  try {
    return await readParts(await unpackWorkbook(bytes));
  } catch (error) {
    throw error instanceof RuleError ? error : new RuleError('damagedWorkbook');
  }
}
