import { takingsBy } from '@rollbook/core/reports/income';
import { ALL_TIME } from '@rollbook/core/time/days';
import { beforeAll, expect, test } from 'vitest';
import { familyStatement } from '../documents/family-statement';
import { accountsOf, ledgersOf } from '../dues/accounts';
import { sampleStore } from '../testing/sample-store';
import { testStore } from '../testing/test-store';
import { incomeOverTime } from './charts';
import { collectionOverTime, feeCollection } from './collection';

const TODAY = '2027-03-15';
const rangeOf = (period) => ({ period, grain: 'week', weekStart: 1, today: TODAY });
const sum = (items, field = 'amountMinor') => items.reduce((total, item) => total + item[field], 0);

let store;
let payments;
let ledgers;
beforeAll(async () => {
  store = await sampleStore('typical');
  payments = await store.read((db) => db.rows('payments'));
  ledgers = await store.read((db) => ledgersOf(db));
});

test('income by method and by category equals a naive count, net of refunds', async () => {
  expect(payments.some(({ refundOf }) => refundOf)).toBe(true);
  for (const period of [ALL_TIME, { from: '2026-06-11', to: '2027-01-20' }]) {
    const paid = payments.filter(({ paidOn }) => paidOn >= period.from && paidOn <= period.to);
    const [{ takings, total }] = await store.read((db) => incomeOverTime(db, rangeOf(period)));
    for (const by of ['method', 'category']) {
      const parts = takingsBy(takings, by);
      expect(parts.length).toBeGreaterThan(1);
      expect(sum(parts)).toBe(total.amountMinor);
      for (const { key, amountMinor, refundedMinor } of parts) {
        const own = paid.filter((payment) => payment[by] === key);
        expect([amountMinor, refundedMinor]).toEqual([sum(own), sum(own.filter(({ refundOf }) => refundOf))]);
      }
    }
  }
});

test('fees expected and collected are each month’s sum over all students, and differ by all that is owed', async () => {
  const byMonth = await store.read(feeCollection);
  const { spans, total } = collectionOverTime(byMonth, rangeOf(ALL_TIME));
  const months = [...ledgers.values()].flatMap((ledger) => ledger.months);
  for (const { from, expectedMinor, collectedMinor } of spans) {
    const own = months.filter(({ month }) => from.startsWith(month));
    expect([expectedMinor, collectedMinor]).toEqual([sum(own, 'chargedMinor'), sum(own, 'paidMinor')]);
  }
  expect(total.expectedMinor - total.collectedMinor).toBe(sum([...ledgers.values()], 'owedMinor'));
  const touched = collectionOverTime(byMonth, rangeOf({ from: '2027-01-20', to: '2027-06-01' }));
  expect(touched.spans.map(({ from }) => from)).toEqual(['2027-01-01', '2027-02-01', '2027-03-01']);
  expect(collectionOverTime(byMonth, rangeOf({ from: '1990-01-01', to: '1990-12-31' }))).toBeNull();
  expect(await (await testStore()).read(feeCollection)).toBeNull();
});

test('a statement opens where the one before closed, lists the fees paid, and closes on what is owed', async () => {
  const families = await store.read((db) => db.rows('families', 'ORDER BY id LIMIT 12'));
  const accounts = await store.read((db) => accountsOf(db));
  const students = await store.read((db) => db.rows('students'));
  let checked = 0;
  for (const { id } of families) {
    const statement = (from, to) => store.read((db) => familyStatement(db, id, { from, to }));
    const [before, after] = [await statement('2026-07-01', '2026-12-20'), await statement('2026-12-21', '2027-12-31')];
    expect(after.period.to).toBe(TODAY);
    for (const [index, { name, openingMinor, lines, closingMinor }] of after.members.entries()) {
      expect(openingMinor).toBe(before.members[index].closingMinor);
      const student = students.find((one) => one.familyId === id && name.startsWith(one.firstName));
      const ledger = ledgers.get(student.id);
      if (!ledger) continue;
      const ahead = sum(
        ledger.months.filter(({ month }) => month > '2027-03'),
        'paidMinor',
      );
      expect(closingMinor).toBe(ledger.owedMinor - ledger.creditMinor - ahead);
      const fees = accounts
        .get(student.id)
        .payments.filter((one) => one.category === 'fees' && one.paidOn > '2026-12-20');
      expect(sum(lines.filter(({ kind }) => kind === 'payment' || kind === 'refund')) + sum(fees)).toBe(0);
      checked += fees.length;
    }
  }
  expect(checked).toBeGreaterThan(10);
});
