import fc from 'fast-check';
import { expect, test } from 'vitest';
import { dyesOf, meaningOf, meanTheSame, withNewRanks } from './belt-names';

const rank = (name) => ({ name, maxStripes: 0, ...dyesOf(meaningOf(name)) });

test.each([
  ['Blue', ['Blue belt', 'azul', 'Faixa Azul', 'Blau', 'Blaugurt', 'Ceinture bleue', 'Cinturón azul'], true],
  ['Grey and white', ['grey/white', 'Cinza e branca', 'Grau-Weiß'], true],
  ['Yellow (5th kyu)', ['5. Kyu', '5º kyu', 'Gelbgurt'], true],
  ['Yellow', ['Yellow tag', 'Yellow and white', 'Green', ''], false],
  ['1st dan', ['1st kyu', '2nd dan'], false],
])('%s and %j mean the same: %s', (name, others, isSame) => {
  for (const other of others) expect(meanTheSame(meaningOf(other), meaningOf(name)), other).toBe(isSame);
});

test.each([
  [['White', 'Blue', 'Purple', 'Brown', 'Black', 'Red and black', 'Red']],
  [['White', 'Grey/white', 'Grey', 'Grey/black', 'Yellow']],
  [['White', 'Yellow', 'Yellow tag', 'Green', 'Red', '1st dan', '2nd dan']],
  [['6th kyu', '5th kyu', '1st kyu', '1st dan']],
])('new belts find the order %j from any order', (names) => {
  const shuffled = fc.shuffledSubarray(names, { minLength: names.length });
  fc.assert(
    fc.property(shuffled, (given) => {
      expect(withNewRanks([], given.map(rank)).map(({ name }) => name)).toEqual(names);
    }),
    { seed: 1, numRuns: 30 },
  );
});
