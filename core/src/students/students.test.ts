import fc from 'fast-check';
import { expect, test } from 'vitest';
import { ageOn, likelyDuplicate } from './details';
import { fullName, initialsOf, searchByName, sortByName } from './names';

const NAMES = [
  'José Álvarez',
  'Søren Łukasiewicz',
  'Seán O’Brien',
  'Anne-Marie Strauß',
  'İpek Yıldız',
  'Νίκος',
  '山田 太郎',
];
const search = (query: string, names = NAMES) => searchByName(names, query, (name) => name);
const person = (firstName: string, lastName: string | null = null, birthDate: string | null = null) => ({
  firstName,
  lastName,
  birthDate,
});

test.each([
  ['JOSE', 'José Álvarez'],
  [' alv  jo ', 'José Álvarez'],
  ['soren luk', 'Søren Łukasiewicz'],
  ["o'brien", 'Seán O’Brien'],
  ['obrien', 'Seán O’Brien'],
  ['anne marie strauss', 'Anne-Marie Strauß'],
  ['ipek yildiz', 'İpek Yıldız'],
  ['ΝΙΚΟΣ', 'Νίκος'],
  ['太郎', '山田 太郎'],
])('a search for "%s" finds only %s', (query, name) => {
  expect(search(query)).toEqual([name]);
});

test('an empty search finds everyone, and wildcards are only text', () => {
  expect(search('  ')).toEqual(NAMES);
  expect(['%', '.*', '('].flatMap((query) => search(query))).toEqual([]);
});

test('a name is found at every letter of typing it', () => {
  fc.assert(
    fc.property(fc.array(fc.constantFrom(...NAMES.join('')), { maxLength: 20 }), fc.nat(20), (letters, typed) => {
      expect(search(letters.slice(0, typed).join(''), [letters.join('')])).toHaveLength(1);
    }),
    { seed: 1 },
  );
});

test('names sort as the language does', () => {
  const people = [person('Zoe'), person('Åsa'), person('ben', 'Young'), person('Ben', 'Young'), person('Ben', 'Adler')];
  expect(sortByName(people, 'en').map(fullName)).toEqual(['Åsa', 'Ben Adler', 'ben Young', 'Ben Young', 'Zoe']);
  expect(sortByName(people, 'sv').map(fullName).at(-1)).toBe('Åsa');
});

test('initials come from the first and last words', () => {
  expect(['Maria de la Cruz', 'ana', '𠮷田'].map(initialsOf)).toEqual(['MC', 'A', '𠮷']);
});

test('age turns on the birthday', () => {
  expect(['2027-03-14', '2027-03-15'].map((day) => ageOn(day, '2017-03-15'))).toEqual([9, 10]);
  expect(['2027-02-28', '2027-03-01'].map((day) => ageOn(day, '2016-02-29'))).toEqual([10, 11]);
});

test('a namesake is a likely duplicate unless the birth dates differ', () => {
  const father = person('José', 'Silva', '1980-05-01');
  expect(likelyDuplicate(person(' jose', 'SILVA'), [father])).toBe(father);
  expect(likelyDuplicate(person('José', 'Silva', '2012-09-09'), [father])).toBeUndefined();
  expect(likelyDuplicate(person('José'), [father])).toBeUndefined();
});
