import { addMonths } from '@rollbook/core/time/days';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { listDeleted } from '../deleted/queries';
import { ledgersOf } from '../dues/accounts';
import { waiveMonth } from '../dues/waivers';
import { startFamily } from '../families/actions';
import { putOnPlan } from '../plans/enrolments';
import { pauseFees } from '../plans/pauses';
import { addPlan } from '../plans/plans';
import { testStore } from '../testing/test-store';
import { mergeStudents } from './merge';

const MONTHS = Array.from({ length: 8 }, (_, index) => addMonths('2026-08', index));

async function club() {
  const store = await testStore();
  const { id: planId } = await addPlan(store, { name: 'Adults', kind: 'recurring', amountMinor: 5000 });
  async function add({ starts, leftIn }) {
    const left = leftIn && { status: 'archived', leftOn: `${leftIn}-10` };
    const { id } = await store.write((db) =>
      db.create('students', { firstName: 'Mara', joinedOn: '2026-08-01', ...left }),
    );
    for (const [fromMonth, amountMinor] of starts) await putOnPlan(store, [id], { planId, fromMonth, amountMinor });
    return id;
  }
  async function charges(id) {
    const months = (await store.read(ledgersOf)).get(id)?.months ?? [];
    return MONTHS.map((month) => months.find((charged) => charged.month === month)?.chargedMinor ?? 0);
  }
  return { store, add, charges };
}

test('each month is charged as the kept record was, or else as the duplicate was, and Undo parts them', async () => {
  const month = fc.constantFrom(...MONTHS);
  const record = fc.record({
    starts: fc
      .array(fc.tuple(month, fc.constantFrom(null, 3000, 4000)), { maxLength: 3 })
      .map((starts) => starts.sort()),
    leftIn: fc.option(month, { freq: 2 }),
  });
  await fc.assert(
    fc.asyncProperty(record, record, async (first, second) => {
      const { store, add, charges } = await club();
      const [kept, duplicate] = [await add(first), await add(second)];
      const [own, other] = [await charges(kept), await charges(duplicate)];
      const undo = await mergeStudents(store, duplicate, kept);
      expect(await charges(kept)).toEqual(own.map((amount, index) => amount || other[index]));
      expect((await store.read(ledgersOf)).has(duplicate)).toBe(false);
      expect(await store.read(listDeleted)).toEqual([]);
      await undo();
      expect([await charges(kept), await charges(duplicate)]).toEqual([own, other]);
    }),
    { seed: 1, numRuns: 40 },
  );
});

test('one who left during a pause and came back as a new student keeps their family and waiver, and pays again', async () => {
  const { store, add, charges } = await club();
  const old = await add({ starts: [['2026-08']], leftIn: '2026-10' });
  const kept = await add({ starts: [['2027-02']], leftIn: null });
  await waiveMonth(store, old, '2026-09', 'Helped out');
  await pauseFees(store, old, { fromMonth: '2026-10' });
  const family = await startFamily(store, { payerName: 'Rita', contact: null }, [old]);
  await mergeStudents(store, old, kept);
  expect(await charges(kept)).toEqual([5000, 0, 0, 0, 0, 0, 5000, 5000]);
  expect(await store.read((db) => db.get('students', kept))).toMatchObject({ familyId: family.id, leftOn: null });
  expect(await store.read(listDeleted)).toEqual([]);
});
