import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { baseOf, type Language } from '@rollbook/core/languages';
import type { TFunction } from 'i18next';
import { i18n } from '../i18n';
import { type Words, wordsOf } from '../words';

export const folderOf = (language: Language): string => join(import.meta.dirname, '..', language);

/** What `loadWords` gives where there is no Metro. */
export function readWords(language: Language): Words {
  const folder = folderOf(language);
  const files = readdirSync(folder).filter((file) => file.endsWith('.json'));
  const read = (file: string): object => JSON.parse(readFileSync(join(folder, file), 'utf8'));
  return wordsOf(Object.fromEntries(files.map((file) => [file.replace('.json', ''), read(file)])));
}

/** With the plural rules that the phones use. */
export async function translator(language: Language): Promise<TFunction> {
  await import(/* @vite-ignore */ `@formatjs/intl-pluralrules/locale-data/${baseOf(language)}.js`);
  i18n.addResourceBundle(language, 'translation', readWords(language).translation);
  return i18n.getFixedT(language);
}
