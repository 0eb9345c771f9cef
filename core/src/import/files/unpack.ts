import { Unzip, UnzipInflate, unzipSync } from 'fflate';
import { sumOf } from '../../lists';
import { RuleError } from '../../problems';
import { checkUnpackedSize } from './limits';
import { pause } from './pause';

/** A workbook's XML files by path. */
export type Parts = Record<string, Uint8Array>;

const NEEDED = /^xl\/(_rels\/workbook\.xml\.rels|(worksheets\/)?[^/]+\.xml)$/;
/** Deflate grows by at most 1,032 times, so one step cannot unpack more than 17 MB. */
const STEP = 16 * 1024;
const STEPS_BETWEEN_PAUSES = 32;
/** The least that a part counts for, so that the size limit also bounds their number. */
const SMALLEST_PART = 100 * 1024;

/** The sizes that the archive states, read without unpacking anything. */
function statedSizes(zip: Uint8Array): Map<string, number> {
  const sizes = new Map<string, number>();
  unzipSync(zip, {
    filter({ name, originalSize }): boolean {
      sizes.set(name, originalSize);
      return false;
    },
  });
  return sizes;
}

function checkIsWorkbook(paths: string[]): void {
  if (paths.includes('xl/workbook.xml')) return;
  if (paths.includes('xl/workbook.bin')) throw new RuleError('oldWorkbook');
  if (paths.includes('content.xml')) throw new RuleError('openDocumentFile');
  if (paths.some((path) => /\.iwa$|Index\.zip$/.test(path))) throw new RuleError('numbersFile');
  throw new RuleError(paths.includes('word/document.xml') ? 'documentFile' : 'zipFile');
}

/** Unpacks in small steps, and stops as soon as a part outgrows its stated size, as that of a zip bomb may. */
export async function unpackWorkbook(zip: Uint8Array): Promise<Parts> {
  const sizes = statedSizes(zip);
  checkIsWorkbook([...sizes.keys()]);
  const awaited = new Map([...sizes].filter(([path]) => NEEDED.test(path) && path !== 'xl/calcChain.xml'));
  checkUnpackedSize(sumOf([...awaited.values()], (size) => Math.max(size, SMALLEST_PART)));

  const parts: Parts = {};
  const partCount = awaited.size;
  const unzip = new Unzip((file) => {
    const size = awaited.get(file.name);
    if (size === undefined) return;
    awaited.delete(file.name);
    const part = new Uint8Array(size);
    let filled = 0;
    file.ondata = (error, piece, isLast) => {
      if (error) throw error;
      if (filled + piece.length > size) throw new RuleError('damagedWorkbook');
      part.set(piece, filled);
      filled += piece.length;
      if (isLast && filled === size) parts[file.name] = part;
    };
    file.start();
  });
  unzip.register(UnzipInflate);
  for (let step = 1; (step - 1) * STEP < zip.length; step++) {
    unzip.push(zip.subarray((step - 1) * STEP, step * STEP), step * STEP >= zip.length);
    if (step % STEPS_BETWEEN_PAUSES === 0) await pause();
  }
  if (Object.keys(parts).length < partCount) throw new RuleError('damagedWorkbook');
  return parts;
}
