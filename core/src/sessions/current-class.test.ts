import { expect, test } from 'vitest';
import { currentClass } from './current-class';

const DAY = '2027-03-15';
const classes = [
  ['Kids', '17:00', '18:00', 'held'],
  ['Adults', '18:00', '19:30', 'planned'],
  ['Sparring', '19:30', '20:30', 'cancelled'],
].map(([title, start, end, status]) => ({ title, status, startsAt: `${DAY}T${start}`, endsAt: `${DAY}T${end}` }));

test.each([
  ['06:00', 'Kids'],
  ['17:44', 'Kids'],
  ['17:45', 'Adults'],
  ['19:29', 'Adults'],
  ['19:30', undefined],
])('at %s the current class is %s', (time, title) => {
  expect(currentClass(classes, `${DAY}T${time}`)?.title).toBe(title);
});
