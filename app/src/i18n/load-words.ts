import type { Language } from '@rollbook/core/languages';
import { english } from './english';
import { type Words, wordsOf } from './words';

interface Folder {
  files: { keys(): string[]; (file: string): object };
}

/** Metro makes each language's folder one file of its own, which a browser reads only when it is asked for. */
export async function loadWords(language: Language): Promise<Words> {
  if (language === 'en') return english;
  const folders = require.context('.', true, /^\.\/[\w-]+\/index\.ts$/, 'lazy');
  const { files } = await folders<Promise<Folder>>(`./${language}/index.ts`);
  return wordsOf(Object.fromEntries(files.keys().map((file) => [file.replace(/^\.\/|\.json$/g, ''), files(file)])));
}
