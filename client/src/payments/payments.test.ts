import { totalsByMethod } from '@rollbook/core/payments/methods';
import { ALL_TIME, monthPeriod } from '@rollbook/core/time/days';
import { afterEach, expect, test, vi } from 'vitest';
import type { ClubDetails } from '../club/found-club';
import { putOnPlan } from '../plans/enrolments';
import { addPlan } from '../plans/plans';
import { sampleStore } from '../testing/sample-store';
import { testClock, testStore } from '../testing/test-store';
import { correctPayment, deletePayment, recordPayment } from './actions';
import { changeCurrency, countInClubCurrency } from './currency';
import { balanceOfStudent, likelyPayment, listPayers, paymentsIn } from './queries';
import { recordRefund } from './refunds';

afterEach(() => vi.unstubAllEnvs());

async function clubWithAna(details: Partial<ClubDetails> = {}, clock = testClock('2027-03-15T12:00:00Z')) {
  const store = await testStore(details, clock);
  const ana = await store.write((db) => db.create('students', { firstName: 'Ana', joinedOn: '2026-01-01' }));
  const pay = (input: Partial<Parameters<typeof recordPayment>[1]> = {}) =>
    recordPayment(store, { payerId: ana.id, amountMinor: 5000, method: 'cash', ...input });
  const listed = (period = ALL_TIME) => store.read((db) => paymentsIn(db, period));
  return { store, ana, pay, listed };
}

test.each(['Pacific/Kiritimati', 'Pacific/Pago_Pago'])(
  'on a device in %s, payments around the club’s midnight fall in the club’s months',
  async (zone) => {
    vi.stubEnv('TZ', zone);
    const clock = testClock('2027-03-31T23:30:00+02:00');
    const { pay, listed } = await clubWithAna({}, clock);
    await pay({ amountMinor: 476 });
    clock.set('2027-04-01T00:30:00+02:00');
    await pay({ amountMinor: 1999, periodMonth: '2027-03' });
    expect(await listed(monthPeriod('2027-03'))).toMatchObject([{ amountMinor: 476, paidOn: '2027-03-31' }]);
    expect(await listed(monthPeriod('2027-04'))).toMatchObject([{ amountMinor: 1999, paidOn: '2027-04-01' }]);
  },
);

test('a correction keeps what a colleague changed meanwhile, and can move a payment to a visitor', async () => {
  const { store, pay, listed } = await clubWithAna();
  const sam = await store.write((db) => db.create('visitors', { name: 'Sam Trial' }));
  const opened = await pay();
  await correctPayment(store, opened, { note: 'Receipt given' });
  await correctPayment(store, opened, { payerId: sam.id, amountMinor: 1500, note: null });
  expect(await listed()).toMatchObject([
    { amountMinor: 1500, note: 'Receipt given', payer: { name: 'Sam Trial', kind: 'visitor' } },
  ]);
});

test('a deleted payment comes back with Undo', async () => {
  const { store, pay, listed } = await clubWithAna();
  const { id } = await pay();
  const undo = await deletePayment(store, id);
  expect(await listed()).toEqual([]);
  await undo();
  expect(await listed()).toMatchObject([{ id, amountMinor: 5000 }]);
});

test('a payment from someone deleted meanwhile is refused beside the payer', async () => {
  const { store, ana, pay } = await clubWithAna();
  await store.write((db) => db.remove('students', [ana.id]));
  await expect(pay()).rejects.toMatchObject({ problem: 'gone', field: 'payerId' });
});

test('the balance and the likely payment follow the months covered', async () => {
  const { store, ana, pay } = await clubWithAna();
  const balance = () => store.read((db) => balanceOfStudent(db, ana.id, '2027-03-15'));
  const likely = () => store.read((db) => likelyPayment(db, ana.id));
  expect(await balance()).toEqual({ state: 'none' });
  expect(await likely()).toEqual({ amountMinor: null, method: 'cash', periodMonth: '2027-03', months: 1 });

  await pay({ paidOn: '2027-02-03', periodMonth: '2027-02', amountMinor: 4500, method: 'card' });
  await pay({ paidOn: '2027-01-03', periodMonth: '2027-06' });
  expect(await balance()).toEqual({ state: 'lastPaid', day: '2027-02-03' });
  expect(await likely()).toEqual({ amountMinor: 4500, method: 'card', periodMonth: '2027-03', months: 1 });

  await pay({ periodMonth: '2027-03' });
  expect(await balance()).toEqual({ state: 'paidFor', month: '2027-03' });
  await pay({ periodMonth: '2027-04', currency: 'JPY' });
  expect(await balance()).toEqual({ state: 'paidFor', month: '2027-04' });
  expect(await likely()).toEqual({ amountMinor: null, method: 'cash', periodMonth: '2027-05', months: 1 });
});

test('only fees that were not given back cover months, and one may cover several', async () => {
  const { store, ana, pay } = await clubWithAna();
  const balance = () => store.read((db) => balanceOfStudent(db, ana.id, '2027-03-15'));
  const likely = () => store.read((db) => likelyPayment(db, ana.id));
  await pay({ category: 'equipment', periodMonth: '2027-03', amountMinor: 900 });
  expect(await balance()).toEqual({ state: 'none' });

  const quarter = await pay({ paidOn: '2027-02-03', periodMonth: '2027-02', months: 3, amountMinor: 12_000 });
  await recordRefund(store, quarter.id, { refundedMinor: 2000, method: 'transfer' });
  expect(await balance()).toEqual({ state: 'paidFor', month: '2027-04' });
  expect(await likely()).toEqual({ amountMinor: 12_000, method: 'cash', periodMonth: '2027-05', months: 3 });

  await recordRefund(store, quarter.id, { refundedMinor: 10_000 });
  expect(await balance()).toEqual({ state: 'none' });
  expect(await likely()).toMatchObject({ amountMinor: null, periodMonth: '2027-03' });
});

test('a student on a plan is likely to pay what they owe, and then the next month', async () => {
  const { store, ana, pay } = await clubWithAna();
  const likely = () => store.read((db) => likelyPayment(db, ana.id));
  const plan = await addPlan(store, { name: 'Monthly', kind: 'recurring', everyMonths: 1, amountMinor: 5000 });
  await putOnPlan(store, [ana.id], { planId: plan.id, fromMonth: '2027-02' });
  expect(await likely()).toEqual({ amountMinor: 10_000, method: 'cash', periodMonth: '2027-02', months: 2 });
  await pay({ ...(await likely()), method: 'card' });
  expect(await likely()).toEqual({ amountMinor: 5000, method: 'card', periodMonth: '2027-04', months: 1 });
});

test('payers are active students, then visitors, who cover no month, then archived students', async () => {
  const { store } = await clubWithAna();
  const visitor = await store.write(async (db) => {
    await db.create('students', { firstName: 'Aaron', joinedOn: '2026-01-01', status: 'archived' });
    return db.create('visitors', { name: 'Abe' });
  });
  expect((await store.read((db) => listPayers(db, 'en'))).map(({ name }) => name)).toEqual(['Ana', 'Abe', 'Aaron']);
  expect(await store.read((db) => likelyPayment(db, visitor.id))).toMatchObject({ periodMonth: null });
});

test('a change of currency keeps face values, and leaves other currencies alone', async () => {
  const { store, pay, listed } = await clubWithAna();
  await pay({ amountMinor: 5000 });
  await pay({ amountMinor: 1999, currency: 'USD', paidOn: '2027-03-16' });
  expect(await store.read(countInClubCurrency)).toEqual({ payments: 1, prices: 0 });
  await changeCurrency(store, 'JPY');
  expect(await listed()).toMatchObject([
    { amountMinor: 1999, currency: 'USD' },
    { amountMinor: 50, currency: 'JPY' },
  ]);
  expect(await pay()).toMatchObject({ currency: 'JPY' });
});

test('a change of currency that would round changes nothing', async () => {
  const { store, pay, listed } = await clubWithAna();
  await pay({ amountMinor: 5000 });
  await pay({ amountMinor: 4950 });
  const before = await listed();
  await expect(changeCurrency(store, 'JPY')).rejects.toMatchObject({ problem: 'currencyWouldRound' });
  expect(await listed()).toEqual(before);
  expect(await store.read((db) => db.club())).toMatchObject({ currency: 'EUR' });
});

test('a generated club’s totals by method equal the database’s own sums', async () => {
  const store = await sampleStore('small');
  const totals = totalsByMethod(await store.read((db) => paymentsIn(db, monthPeriod('2027-02'))));
  const sums = await store.read((db) =>
    db.query(
      `SELECT method, currency, sum(amountMinor) AS amountMinor FROM payments WHERE paidOn LIKE '2027-02-%'
       GROUP BY method, currency`,
    ),
  );
  expect(sums.length).toBeGreaterThan(1);
  expect(new Set(totals.flatMap(({ methods }) => methods))).toEqual(new Set(sums));
});

test('prices are counted before a change of currency, also in a club with no payments', async () => {
  const { store } = await clubWithAna();
  await addPlan(store, { name: 'Monthly', kind: 'recurring', amountMinor: 5000 });
  expect(await store.read(countInClubCurrency)).toEqual({ payments: 0, prices: 1 });
});
