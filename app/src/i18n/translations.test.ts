import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { baseOf, LANGUAGES } from '@rollbook/core/languages';
import { describe, expect, test } from 'vitest';
import { english } from './english';
import { textsOf, withoutPluralForm } from './testing/texts';
import { folderOf, readWords, translator } from './testing/translations';

const ENGLISH = new Map(textsOf(english.translation));

const placeholdersIn = (text = '') => [...text.matchAll(/\{\{.*?\}\}/g)].map(([placeholder]) => placeholder);
const lacking = (wanted, found) => [...new Set(wanted)].filter((each) => !found.includes(each));

/** English's keys, with the plural forms of another language. `_zero` is i18next's own, and goes with English's. */
function keysFor(language) {
  const [cardinal, ordinal] = ['cardinal', 'ordinal'].map(
    (type) => new Intl.PluralRules(language, { type }).resolvedOptions().pluralCategories,
  );
  return [...ENGLISH.keys()].flatMap((key) => {
    const stem = withoutPluralForm(key);
    if (stem === key || key.endsWith('_zero')) return [key];
    return key.includes('_ordinal_')
      ? ordinal.map((form) => `${stem}_ordinal_${form}`)
      : cardinal.map((form) => `${stem}_${form}`);
  });
}

describe.each(LANGUAGES)('%s', (language) => {
  const texts = textsOf(readWords(language).translation);

  test('has the keys of English, with the plural forms of its own grammar', async () => {
    await translator(language);
    const [wanted, found] = [keysFor(language), texts.filter(([, text]) => text).map(([key]) => key)];
    expect({ missing: lacking(wanted, found), extra: lacking(found, wanted) }).toEqual({ missing: [], extra: [] });
  });

  test('has the placeholders of English', () => {
    const misfits = texts.filter(([key, text]) => {
      const plural = ENGLISH.get(key.replace(/_(one|two|few|many)$/, '_other'));
      // Where English says "Every week" for one, another language may still need the number.
      const [needed, allowed] = [placeholdersIn(ENGLISH.get(key) ?? plural), placeholdersIn(plural)];
      const found = placeholdersIn(text);
      return lacking(needed, found).length > 0 || lacking(found, [...needed, ...allowed]).length > 0;
    });
    expect(misfits).toEqual([]);
  });
});

test.each(LANGUAGES.filter((language) => language !== 'en'))('%s brings its plural rules to the phones', (language) => {
  expect(readFileSync(join(folderOf(language), 'index.ts'), 'utf8')).toContain(`locale-data/${baseOf(language)}.js`);
});
