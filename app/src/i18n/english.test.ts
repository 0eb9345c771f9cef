import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { english } from './english';
import { textsOf, withoutPluralForm } from './testing/texts';
import { unusedKeys } from './testing/unused-keys';

const RAISED = /(?:new RuleError\(|withLimit\(|shaped\(|typeError\(|required\(|problem: )'(\w+)'/g;

function sourcesOf(part: string): string[] {
  const folder = join(import.meta.dirname, '../../..', part, 'src');
  return readdirSync(folder, { recursive: true, encoding: 'utf8' })
    .filter((file) => /(?<!\.test)\.tsx?$/.test(file) && !file.includes('testing'))
    .map((file) => readFileSync(join(folder, file), 'utf8'));
}

const SOURCE = ['core', 'client', 'server', 'app'].flatMap(sourcesOf).join('\n');

// Problems are plain strings, so the compiler cannot see one that has no words.
test('every problem that the code raises has words', () => {
  const raised = new Set([...SOURCE.matchAll(RAISED)].map((match) => match[1]));
  expect(raised).toContain('tooLong');
  expect([...raised].filter((problem) => !(problem in english.problems))).toEqual([]);
});

test('no two subjects word the same problem', () => {
  const keys = Object.values(english.translation).flatMap((subject) => Object.keys(subject.problems ?? {}));
  expect(keys.filter((key, index) => keys.indexOf(key) !== index)).toEqual([]);
});

test('every key is used', () => {
  const keys = new Set(textsOf(english.translation).map(([key]) => withoutPluralForm(key)));
  expect(unusedKeys([...keys], SOURCE)).toEqual([]);
});

test('a key that nothing asks for is found, also under a prefix that is used', () => {
  const strays = ['common.strayWord', 'common.tabs.strayWord', 'common.problems.strayWord', 'common.tabs.club.title'];
  expect(unusedKeys([...strays, 'common.tabs.club'], SOURCE)).toEqual(strays);
});
