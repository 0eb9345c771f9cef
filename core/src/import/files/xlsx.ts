import { strFromU8, strToU8, zipSync } from 'fflate';
import readXlsxFile from 'read-excel-file/universal';
import { RuleError } from '../../problems';
import { type Cell, type Sheet, sharingTexts } from '../sheet';
import { checkExtents, type Extent } from './limits';
import { PhoneFormats } from './phone-formats';
import { isSharedTexts, SharedTexts } from './shared-texts';
import { type Parts, unpackWorkbook } from './unpack';
import { batchesOf, extentOf, worksheetOf } from './worksheet';

const MINUTE = 60_000;
/** A time of day is stored as a moment of the workbook's day zero, which is in 1899 or on 1 January 1904. */
const DAY_ZERO = /^(1899-12-3[01]|1904-01-01)T/;

/** Hears the share that is done, from 0 to 1. */
export type OnProgress = (share: number) => void;

type Part = [path: string, xml: Uint8Array];

const isWorksheet = ([path, xml]: Part): boolean =>
  path.startsWith('xl/worksheets/') || /<(\w+:)?sheetData/.test(strFromU8(xml));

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

/** The library fills in every cell up to the farthest, so that one at XFD1048576 would take all memory. */
async function checkedRowCount(worksheets: Part[]): Promise<number> {
  const extents: Extent[] = [];
  let count = 0;
  for (const [, worksheet] of worksheets) {
    const extent = { rows: 0, columns: 0 };
    extents.push(extent);
    for await (const batch of batchesOf(worksheet)) {
      for (const { rows, columns } of batch.map(extentOf)) {
        if (rows <= extent.rows) throw new RuleError('damagedWorkbook');
        extent.rows = rows;
        extent.columns = Math.max(extent.columns, columns);
      }
      checkExtents(extents);
      count += batch.length;
    }
  }
  return count;
}

/**
 * The library reads a workbook in one go, which for 100,000 rows stops the screen for seconds and takes ten times
 * their size in memory. So it is handed small copies, each with one batch of rows and the texts that they use.
 * These are not compressed, for which it would want a Worker that phones lack.
 */
async function readParts(parts: Parts, onProgress?: OnProgress): Promise<Sheet[]> {
  const [textsPath = 'xl/sharedStrings.xml', textsXml] =
    Object.entries(parts).find(([, xml]) => isSharedTexts(xml)) ?? [];
  const worksheets = Object.entries(parts).filter((part) => part[0] !== textsPath && isWorksheet(part));
  const rowCount = await checkedRowCount(worksheets);
  const texts = new SharedTexts(textsXml);
  const phoneFormats = new PhoneFormats(parts['xl/styles.xml']);
  const emptied = { ...parts, ...Object.fromEntries(worksheets.map(([path]) => [path, strToU8(worksheetOf([]))])) };
  const sheets: Sheet[] = [];
  const shared = sharingTexts();
  let rowsRead = 0;
  for (const [path, xml] of worksheets) {
    for await (const batch of batchesOf(xml)) {
      if (batch.length === 0) continue;
      onProgress?.(rowsRead / rowCount);
      rowsRead += batch.length;
      const { list, worksheet } = texts.narrowTo(phoneFormats.applyTo(worksheetOf(batch)));
      const copy = zipSync({ ...emptied, [path]: strToU8(worksheet), [textsPath]: strToU8(list) }, { level: 0 });
      const tabs = await readXlsxFile(copy.buffer);
      // A tab that is only a chart has no data at all.
      const place = tabs.findIndex(({ data }) => data?.length);
      const tab = tabs[place];
      if (!tab) continue;
      sheets[place] ??= { name: tab.sheet, rows: [] };
      const { rows } = sheets[place];
      tab.data.forEach((row, index) => {
        const rowNumber = extentOf(batch[index] ?? '').rows;
        while (rows.length < rowNumber - 1) rows.push([]);
        rows.push(row.map(cellOf).map(shared));
      });
    }
  }
  return sheets.filter(Boolean);
}

/** Every tab that holds something, in the workbook's order. */
export async function readWorkbook(bytes: Uint8Array, onProgress?: OnProgress): Promise<Sheet[]> {
  try {
    return await readParts(await unpackWorkbook(bytes), onProgress);
  } catch (error) {
    throw error instanceof RuleError ? error : new RuleError('damagedWorkbook');
  }
}
