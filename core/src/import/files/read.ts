import { filetypemime } from 'magic-bytes.js';
import { RuleError } from '../../problems';
import type { Sheet } from '../sheet';
import { readCsv } from './csv';
import { checkFileSize } from './limits';
import { type Encoding, textOf } from './text';
import { readTypedList } from './typed-list';
import { isVCard, readVCards } from './vcard';
import { type OnProgress, readWorkbook } from './xlsx';

const ZIP = [0x50, 0x4b, 0x03, 0x04];
/** Holds Excel's old workbooks, and also new ones that have a password. */
const COMPOUND_FILE = [0xd0, 0xcf, 0x11, 0xe0];
const HEAD_LENGTH = 4_096;
/** Text may hold a stray control character. In compressed data, one byte in 64 is among the first four. */
const STRAY_CONTROL_SHARE = 1 / 200;

interface FileOptions {
  encoding?: Encoding;
  /** Called only for workbooks, since text takes a moment. */
  onProgress?: OnProgress;
}

const startsWith = (bytes: Uint8Array, start: number[]): boolean => start.every((byte, index) => bytes[index] === byte);

function filled(sheets: Sheet[]): Sheet[] {
  if (!sheets[0]?.rows.length) throw new RuleError('emptyFile');
  return sheets;
}

/** Pasted text, or that of a file. Throws a `RuleError` that names the cause and the way out. */
export async function sheetsOfText(text: string): Promise<Sheet[]> {
  checkFileSize(text.length);
  // Programs leave a second byte order mark, NULs and a closing Ctrl+Z behind, and chats put ``` around a table.
  const body = text.replace(/^\ufeff+|\0|\cZ|^```\w*$/gm, '');
  if (!/[^\s,;"]/.test(body)) throw new RuleError('emptyFile');
  return filled([await (isVCard(body) ? readVCards(body) : (readTypedList(body) ?? readCsv(body)))]);
}

const isWorkbook = (bytes: Uint8Array): boolean => startsWith(bytes, ZIP);

/** A file is known by its contents, never by its name. Throws a `RuleError` that names the cause and the way out. */
export async function readSheets(bytes: Uint8Array, { encoding, onProgress }: FileOptions = {}): Promise<Sheet[]> {
  checkFileSize(bytes.length);
  if (isWorkbook(bytes)) return filled(await readWorkbook(bytes, onProgress));
  if (startsWith(bytes, COMPOUND_FILE)) {
    throw new RuleError(textOf(bytes, 'utf-16le').includes('EncryptedPackage') ? 'lockedWorkbook' : 'oldWorkbook');
  }
  const text = textOf(bytes, encoding);
  const head = text.slice(0, HEAD_LENGTH);
  if (head.startsWith('%PDF-')) throw new RuleError('pdfFile');
  if (head.startsWith('{\\rtf')) throw new RuleError('documentFile');
  if (/^\s*<(\?xml|!doctype|html|head|meta|style|table|div)/i.test(head)) throw new RuleError('webPageFile');
  if (head.split(/\0|\cA|\cB|\cC/).length - 1 > Math.max(1, head.length * STRAY_CONTROL_SHARE)) {
    const isPicture = filetypemime(bytes.subarray(0, HEAD_LENGTH)).some((type) => type.startsWith('image/'));
    throw new RuleError(isPicture ? 'pictureFile' : 'notATable');
  }
  return sheetsOfText(text);
}
