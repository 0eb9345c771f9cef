import { expect, test } from 'vitest';
import { localeOf, matchLanguage } from './languages';

test.each([
  [['de-CH', 'en-US'], 'de'],
  [['nl-NL', 'FR'], 'fr'],
  [['pt-PT'], 'pt-BR'],
  [['es-419'], 'es'],
  [['ja-JP', '*', '', 'constructor', 'fry'], 'en'],
  [[], 'en'],
])('a device that wants %j gets %s', (wanted, language) => {
  expect(matchLanguage(wanted)).toBe(language);
});

test.each([
  ['en', ['en-US'], 'en-US'],
  ['en', ['de-DE', 'en-GB'], 'en-GB'],
  ['en', ['zh-Hans-CN'], 'en-GB'],
  ['de', ['de-CH'], 'de-CH'],
  ['fr', ['de-CH'], 'fr-CH'],
  ['fr', ['de-DE'], 'fr'],
  ['es', ['es-419'], 'es-419'],
  ['pt-BR', ['en-US'], 'pt-BR'],
  ['de', ['de'], 'de'],
  ['de', [], 'de'],
] as const)('%s on a device set to %j writes as %s', (language, deviceTags, locale) => {
  expect(localeOf(language, deviceTags)).toBe(locale);
});
