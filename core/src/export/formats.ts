import { csvWriter } from './csv';
import type { Heading, SheetWriter } from './sheet';
import { xlsxWriter } from './xlsx';
import { SPREADSHEET_TYPE } from './xlsx-parts';

export interface ExportedFile {
  name: string;
  mimeType: string;
  bytes: Uint8Array;
}

/** Also the file's extension. */
export type SheetFormat = 'xlsx' | 'csv';

interface Format {
  mimeType: string;
  writer(headings: readonly Heading[], sheetName: string): SheetWriter;
}

export const SHEET_FORMATS: Record<SheetFormat, Format> = {
  xlsx: { mimeType: `${SPREADSHEET_TYPE}.sheet`, writer: xlsxWriter },
  csv: { mimeType: 'text/csv', writer: csvWriter },
};
