import { sumOf } from '../../lists';
import { RuleError, withLimit } from '../../problems';

const MEGABYTE = 1024 * 1024;

/** For a whole file: a workbook's tabs count together. */
export const LIMITS = { megabytes: 30, unpackedMegabytes: 100, rows: 200_000, columns: 2_000, cells: 3_000_000 };

/** The last row and the last column that hold something. */
export interface Extent {
  rows: number;
  columns: number;
}

export function checkFileSize(bytes: number): void {
  if (bytes > LIMITS.megabytes * MEGABYTE) throw new RuleError(withLimit('fileTooLarge', LIMITS.megabytes));
}

export function checkUnpackedSize(bytes: number): void {
  if (bytes > LIMITS.unpackedMegabytes * MEGABYTE) {
    throw new RuleError(withLimit('workbookTooLarge', LIMITS.unpackedMegabytes));
  }
}

/** Empty cells inside an extent count, since they take memory too. */
export function checkExtents(extents: readonly Extent[]): void {
  const total = (count: (extent: Extent) => number): number => sumOf(extents, count);
  if (extents.some(({ columns }) => columns > LIMITS.columns)) {
    throw new RuleError(withLimit('fileTooWide', LIMITS.columns));
  }
  if (total(({ rows }) => rows) > LIMITS.rows) throw new RuleError(withLimit('fileTooLong', LIMITS.rows));
  if (total(({ rows, columns }) => rows * columns) > LIMITS.cells) {
    throw new RuleError(withLimit('fileTooManyCells', LIMITS.cells));
  }
}
