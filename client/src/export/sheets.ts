import { COLUMNS, OPTIONAL_COLUMNS, type SheetName, type SheetWord } from '@rollbook/core/export/columns';
import { type ExportedFile, SHEET_FORMATS, type SheetFormat } from '@rollbook/core/export/formats';
import { RuleError } from '@rollbook/core/problems';
import type { Period } from '@rollbook/core/time/days';
import type { ClubStore } from '../store/club-store';
import { exportName } from './file-name';
import { SOURCES } from './lines';

interface SheetOrder<Name extends SheetName> {
  sheet: Name;
  format: SheetFormat;
  period: Period;
  t(word: SheetWord): string;
  /** From 0 to 1. */
  onProgress?(share: number): void;
}

const WIDTHS = { text: 20, code: 11, day: 12, number: 10 };

/** Each batch is a read of its own, so a long export holds up neither the screen nor a roll. */
export async function exportSheet<Name extends SheetName>(
  store: ClubStore,
  { sheet, format, period, t, onProgress }: SheetOrder<Name>,
): Promise<ExportedFile> {
  const source = SOURCES[sheet];
  const columns: (typeof COLUMNS)[Name][number][] = [];
  for (const column of COLUMNS[sheet]) {
    const table = OPTIONAL_COLUMNS[column[0]];
    if (!table || (await store.read((db) => db.value(`SELECT 1 FROM ${table} LIMIT 1`)))) columns.push(column);
  }
  // Looking a word up is slow, and a few words fill a quarter of a million cells.
  const words: Partial<Record<SheetWord, string>> = {};
  const word = (key: SheetWord): string => (words[key] ??= t(key));
  const sheetTitle = word(`exporting.sheets.${sheet}`);
  const headings = columns.map(([key, kind]) => {
    const title = word(`exporting.columns.${key}`);
    return { title, kind, width: Math.max(WIDTHS[kind], title.length + 2) };
  });
  const { mimeType, writer: openWriter } = SHEET_FORMATS[format];
  const writer = openWriter(headings, sheetTitle);

  const ids = (await store.read((db) => source.ids(db, period))).map(({ id }) => id);
  let lineCount = 0;
  for (let done = 0; done < ids.length; done += source.batchSize) {
    onProgress?.(done / ids.length);
    const lines = await store.read((db) => source.lines(db, ids.slice(done, done + source.batchSize)));
    writer.add(lines.map((line) => columns.map(([, , cell]) => cell(line, word) ?? null)));
    lineCount += lines.length;
  }
  if (lineCount === 0) throw new RuleError('nothingToExport');
  const name = await store.read((db) => exportName(db, sheetTitle, period));
  return { name: `${name}.${format}`, mimeType, bytes: writer.finish() };
}
