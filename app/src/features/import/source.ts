import { checkFileSize } from '@rollbook/core/import/files/limits';
import { readSheets, sheetsOfText } from '@rollbook/core/import/files/read';
import type { Encoding } from '@rollbook/core/import/files/text';
import type { Sheet } from '@rollbook/core/import/sheet';
import type { PickedFile } from '../../platform/picked-file';

/** What the user has handed over. Pasted text has no file. */
export interface Source {
  file?: PickedFile;
  /** Set only where the user has chosen one. */
  encoding?: Encoding;
  sheets: Sheet[];
}

export async function openFile(file: PickedFile, encoding?: Encoding): Promise<Source> {
  checkFileSize(file.size);
  return { file, encoding, sheets: await readSheets(await file.bytes(), { encoding }) };
}

export const openText = async (text: string): Promise<Source> => ({ sheets: await sheetsOfText(text) });
