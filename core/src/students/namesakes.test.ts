import fc from 'fast-check';
import { expect, test } from 'vitest';
import { namesakesAmong } from './namesakes';

const ana = (id: string, joinedOn: string, more = {}) => ({
  id,
  firstName: 'Ana',
  lastName: 'Silva',
  birthDate: null,
  joinedOn,
  status: 'active',
  ...more,
});
const told = (...students) => Object.fromEntries(namesakesAmong(students));

test('namesakes are numbered as they joined, each with a clue that fits no other', () => {
  expect(
    told(
      ana('child', '2025-09-01', { birthDate: '2016-05-02', firstName: 'ANA', lastName: 'Sílva' }),
      ana('first', '2021-03-04', { birthDate: '1990-01-01' }),
      ana('peer', '2025-09-20', { birthDate: '1990-12-31' }),
      ana('other', '2021-03-04', { lastName: 'Silveira' }),
    ),
  ).toEqual({
    first: { number: 1, clue: { joined: '2021-03' } },
    child: { number: 2, clue: { born: 2016 } },
    peer: { number: 3, clue: null },
  });
});

test('leaving changes no number, and the last one who trains has a plain name again', () => {
  const left = ana('a', '2020-01-01', { status: 'archived' });
  expect(told(left, ana('b', '2021-01-01'), ana('c', '2022-01-01'))).toMatchObject({
    b: { number: 2 },
    c: { number: 3 },
  });
  expect(Object.keys(told(left, ana('b', '2021-01-01')))).toEqual(['a']);
});

test('no two students read the same, in whatever order a device holds them', () => {
  const details = fc.record({
    firstName: fc.constantFrom('Ana', 'Bo', 'Cy'),
    joinedOn: fc.constantFrom('2024-01-01', '2024-02-01'),
    status: fc.constantFrom('active', 'archived'),
  });
  fc.assert(
    fc.property(fc.array(details), (all) => {
      const students = all.map((more, index) => ana(`s${index}`, more.joinedOn, more));
      const namesakes = told(...students);
      const shown = students.map(({ id, firstName }) => `${firstName} ${namesakes[id]?.number}`);
      expect(new Set(shown).size).toBe(students.length);
      expect(told(...students.reverse())).toEqual(namesakes);
    }),
    { seed: 1 },
  );
});
