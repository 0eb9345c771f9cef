import { splitPayment } from '@rollbook/core/families/split';
import { enrolmentId } from '@rollbook/core/ids';
import { addMonths } from '@rollbook/core/time/days';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { deleteStudent } from '../students/actions';
import { mergeStudents } from '../students/merge';
import { testStore } from '../testing/test-store';
import { joinFamily, leaveFamily, recordFamilyPayment, startFamily } from './actions';
import { familyTies, membersOf, possibleRelatives } from './queries';

const TODAY = '2027-03-15';
const sum = (amounts) => amounts.reduce((total, amount) => total + amount, 0);
const rowsOf = (store, table) => store.read((db) => db.rows(table));

/** Each child is [first month, own price]. */
async function familyOf(children) {
  const store = await testStore();
  const ids = await store.write(async (db) => {
    const plan = await db.create('feePlans', { name: 'Monthly', kind: 'recurring' });
    const made = [];
    for (const [index, [fromMonth, amountMinor]] of children.entries()) {
      const { id } = await db.create('students', { firstName: `Child ${index}`, joinedOn: '2026-01-01' });
      await db.create('enrolments', {
        id: enrolmentId(id, fromMonth),
        studentId: id,
        planId: plan.id,
        fromMonth,
        amountMinor,
      });
      made.push(id);
    }
    return made;
  });
  const { id: familyId } = await startFamily(store, { payerName: 'Maria Silva', contact: null }, ids);
  return { store, ids, familyId, members: () => store.read((db) => membersOf(db, familyId)) };
}

test('any payment is split to the minor unit, with no zero part and the oldest debts first', async () => {
  const child = fc.tuple(
    fc.integer({ min: -6, max: 2 }).map((months) => addMonths('2027-03', months)),
    fc.oneof(fc.nat(9000), fc.nat(9_000_000_000)),
  );
  const amount = fc.oneof(fc.integer({ min: 1, max: 60_000 }), fc.integer({ min: 1, max: 99_999_999_999 }));
  await fc.assert(
    fc.asyncProperty(fc.array(child, { minLength: 1, maxLength: 4 }), amount, async (children, amountMinor) => {
      const { store, familyId, members } = await familyOf(children);
      const owedBefore = sum((await members()).map(({ ledger }) => ledger.owedMinor));
      await recordFamilyPayment(store, { familyId, amountMinor, method: 'cash' });
      const parts = await rowsOf(store, 'payments');
      expect(sum(parts.map((part) => part.amountMinor))).toBe(amountMinor);
      expect(parts.filter((part) => part.amountMinor <= 0)).toEqual([]);
      expect(new Set(parts.map(({ splitId }) => splitId))).toEqual(new Set([expect.any(String)]));

      const ledgers = (await members()).map(({ ledger }) => ledger);
      expect(sum(ledgers.map(({ owedMinor }) => owedMinor))).toBe(Math.max(0, owedBefore - amountMinor));
      const months = ledgers.flatMap((ledger) => ledger.months).filter(({ month }) => month <= '2027-03');
      const [oldestOpen] = months
        .filter((one) => one.paidMinor < one.chargedMinor)
        .map(({ month }) => month)
        .sort();
      expect(months.filter(({ month, paidMinor }) => month > oldestOpen && paidMinor > 0)).toEqual([]);
    }),
    { seed: 1, numRuns: 40 },
  );
});

test('what no debt takes is shared by the size of each fee, and one Undo takes all parts back', async () => {
  const { store, ids, familyId, members } = await familyOf([
    ['2027-02', 5000],
    ['2027-03', 4000],
  ]);
  expect(splitPayment(23_000, await members(), TODAY)).toEqual([
    { studentId: ids[0], amountMinor: 15_000, periodMonth: '2027-02', months: 3 },
    { studentId: ids[1], amountMinor: 8000, periodMonth: '2027-03', months: 2 },
  ]);
  const undo = await recordFamilyPayment(store, { familyId, amountMinor: 23_000, method: 'card' });
  expect(await rowsOf(store, 'payments')).toHaveLength(2);
  await undo();
  expect(await rowsOf(store, 'payments')).toEqual([]);
  await expect(
    recordFamilyPayment(store, { familyId, amountMinor: 1, method: 'card', studentIds: [] }),
  ).rejects.toMatchObject({ problem: 'noPayer' });
});

test('a family goes with its last member, and Undo brings both back', async () => {
  const { store, ids, familyId } = await familyOf([
    ['2027-03', 1],
    ['2027-03', 1],
  ]);
  await leaveFamily(store, ids[0]);
  expect(await rowsOf(store, 'families')).toHaveLength(1);
  const undo = await leaveFamily(store, ids[1]);
  expect(await rowsOf(store, 'families')).toEqual([]);
  await expect(joinFamily(store, ids[0], familyId)).rejects.toMatchObject({ problem: 'gone' });
  await undo();
  expect(await store.read((db) => familyTies(db, ids[1]))).toMatchObject({ family: { payerName: 'Maria Silva' } });
});

test('a family also goes when its last member is merged into another family, or deleted', async () => {
  const { store, ids } = await familyOf([
    ['2027-03', 1],
    ['2027-03', 1],
  ]);
  const other = await startFamily(store, { payerName: 'Rui Silva', contact: null }, [ids[1]]);
  await mergeStudents(store, ids[0], ids[1]);
  expect(await rowsOf(store, 'families')).toMatchObject([{ id: other.id }]);
  const undo = await deleteStudent(store, ids[1]);
  expect(await rowsOf(store, 'families')).toEqual([]);
  await undo();
  expect((await store.read((db) => familyTies(db, ids[1]))).family.id).toBe(other.id);
});

test('students with the same contact are suggested first, then those with the same last name', async () => {
  const store = await testStore();
  const [{ id }] = await store.write((db) =>
    db.createAll(
      'students',
      [
        ['Ana', 'Núñez', '0171 555-01'],
        ['Bo', null, null],
        ['Cy', 'nunez', null],
        ['Di', 'Lee', '(0171) 55501'],
      ].map(([firstName, lastName, contact]) => ({ firstName, lastName, contact, joinedOn: TODAY })),
    ),
  );
  const relatives = await store.read((db) => possibleRelatives(db, id));
  expect(relatives.map(({ name, likeness }) => [name, likeness])).toEqual([
    ['Di Lee', 'contact'],
    ['Cy nunez', 'lastName'],
    ['Bo', null],
  ]);
});
