import { expect, test } from 'vitest';
import { reachOfEveryone, regularsOf } from './regulars';

test('a regular came to three of the last six, and a seventh does not count', () => {
  expect(regularsOf([['a', 'b'], ['a'], [], ['b'], [], ['a'], ['b']])).toEqual(['a']);
});

const people = (count: number) => Array.from({ length: count }, (_, place) => `${place}`);

test.each([
  { listed: 170, regulars: 25, present: 24, who: 'regulars', marks: 25, asksFirst: false },
  { listed: 170, regulars: 25, present: 25, who: 'listed', marks: 170, asksFirst: true },
  { listed: 12, regulars: 10, present: 10, who: 'listed', marks: 12, asksFirst: true },
  { listed: 31, regulars: 0, present: 0, who: 'listed', marks: 31, asksFirst: true },
  { listed: 30, regulars: 0, present: 0, who: 'listed', marks: 30, asksFirst: false },
])('everyone, of $listed listed with $present of $regulars regulars there, is $marks', (roll) => {
  const reach = reachOfEveryone(people(roll.listed), people(roll.regulars), new Set(people(roll.present)));
  expect(reach).toEqual({ who: roll.who, studentIds: people(roll.marks), asksFirst: roll.asksFirst });
});
