import { TextDecoder } from '@exodus/bytes/encoding-browser.js';
import { ensureString } from 'ensure-string';

// Phones decode only UTF-8, and Node 20 misreads the € and ’ of Windows-1252. Browsers get their own decoder back.
Object.assign(globalThis, { TextDecoder });

/** What a user may choose when the letters look wrong. */
export const ENCODINGS = [
  'utf-8',
  'windows-1252',
  'macintosh',
  'windows-1250',
  'windows-1251',
  'windows-1253',
  'windows-1254',
  'windows-1255',
  'windows-1256',
  'windows-1257',
  'shift_jis',
  'euc-kr',
  'gb18030',
  'big5',
  'utf-16le',
  'utf-16be',
] as const;
export type Encoding = (typeof ENCODINGS)[number];

/** With no encoding given: UTF-16 if the file says so, else UTF-8 if it is valid, else Windows-1252. */
export const textOf = (bytes: Uint8Array, encoding?: string): string => ensureString(bytes, { encoding });
