import fc from 'fast-check';
import { expect, test } from 'vitest';
import { id, moment } from './fields';

const values = fc.oneof(
  fc.anything(),
  fc.uuid(),
  fc.uuid().map((each) => each.toUpperCase()),
  fc.maxSafeInteger(),
  fc.integer({ min: -2, max: 2 }).map((step) => Date.UTC(2200, 0) + step),
);

test.each([
  ['an id', id()],
  ['a moment', moment()],
])('the shortcut for %s lets through nothing that its schema refuses', (_, schema) => {
  const { isValid } = schema.meta();
  fc.assert(
    fc.property(values, (value) => {
      if (isValid(value)) expect(schema.isValidSync(value, { strict: true })).toBe(true);
    }),
    { seed: 1, numRuns: 500 },
  );
});
