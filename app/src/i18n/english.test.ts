import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { english } from './english';

const RAISED = /(?:new RuleError\(|withLimit\(|shaped\(|typeError\(|required\(|problem: )'(\w+)'/g;

function problemsRaisedIn(part: string): string[] {
  const folder = join(import.meta.dirname, '../../..', part, 'src');
  return readdirSync(folder, { recursive: true, encoding: 'utf8' })
    .filter((file) => /(?<!\.test)\.tsx?$/.test(file))
    .flatMap((file) => [...readFileSync(join(folder, file), 'utf8').matchAll(RAISED)].map((match) => match[1]));
}

// Problems are plain strings, so the compiler cannot see one that has no words.
test('every problem that the code raises has words', () => {
  const raised = new Set(['core', 'client', 'server', 'app'].flatMap(problemsRaisedIn));
  expect(raised).toContain('tooLong');
  expect([...raised].filter((problem) => !(problem in english.problems))).toEqual([]);
});

test('no two subjects word the same problem', () => {
  const keys = Object.values(english.translation).flatMap((subject) => Object.keys(subject.problems ?? {}));
  expect(keys.filter((key, index) => keys.indexOf(key) !== index)).toEqual([]);
});
