import fc from 'fast-check';
import { expect, test } from 'vitest';
import { keepOrder } from './roll-order';

const people = fc.uniqueArray(fc.record({ id: fc.constantFrom(...'abcdefgh'), name: fc.string() }), {
  selector: ({ id }) => id,
});
const ids = (rows: { id: string }[]) => rows.map(({ id }) => id);

test('whoever joins, leaves or is renamed, no line moves and everyone is listed once', () => {
  fc.assert(
    fc.property(people, people, (shown, current) => {
      const rows = keepOrder(shown, current);
      expect(ids(rows).slice(0, shown.length)).toEqual(ids(shown));
      expect(rows).toEqual(expect.arrayContaining(current));
      expect(new Set(ids(rows)).size).toBe(rows.length);
    }),
  );
});
