import type { Ledger } from '@rollbook/core/dues/ledger';
import { nextPaymentOf } from '@rollbook/core/dues/next-payment';
import { expect, test } from 'vitest';
import { markStudent, unmarkStudent } from '../attendance/actions';
import { recordPayment } from '../payments/actions';
import { putOnPlan, takeOffPlan } from '../plans/enrolments';
import { pauseFees } from '../plans/pauses';
import { addPlan, changePrice, type PlanDetails } from '../plans/plans';
import { cancelSession, planSession } from '../sessions/actions';
import { addStudent, setStudentStatus } from '../students/actions';
import { testClock, testStore } from '../testing/test-store';
import { ledgersOf } from './accounts';
import { duesOfStudent } from './student-dues';
import { takeBackWaiver, waiveMonth } from './waivers';

/** Mara on a plan of 50.00, on 15 March 2027 unless told otherwise. */
async function member(plan: PlanDetails, fromMonth?: string, clock = testClock()) {
  const store = await testStore({}, clock);
  const { id: planId } = await addPlan(store, { name: 'Adults', kind: 'recurring', amountMinor: 5000, ...plan });
  const { id } = await addStudent(store, { firstName: 'Mara' });
  await putOnPlan(store, [id], { planId, fromMonth });
  const dues = () => store.read(async (db) => duesOfStudent(db, id, await db.today()));
  return {
    store,
    id,
    planId,
    goTo: (day: string) => clock.set(`${day}T12:00:00Z`),
    dues,
    standing: async () => (await dues()).standing,
    states: async () => (await dues()).months.map(({ month, state }) => `${month} ${state}`),
    next: () => store.read(async (db) => nextPaymentOf((await ledgersOf(db)).get(id) as Ledger, await db.today())),
    pay: (amountMinor: number, more = {}) =>
      recordPayment(store, { payerId: id, method: 'cash', amountMinor, ...more }),
    async train(day: string) {
      const session = await planSession(store, { title: 'Randori', startsAt: `${day}T09:00`, endsAt: `${day}T10:00` });
      await markStudent(store, session.id, id);
      return session.id;
    },
  };
}

test.each(['2027-01-31', '2027-12-31'])('who joins on %s is charged once in every month', async (day) => {
  // Half an hour before the club's midnight.
  const clock = testClock(`${day}T22:30:00Z`);
  const mara = await member({}, undefined, clock);
  const seen = new Set<string>();
  for (let days = 0; days < 430; days++) {
    const today = new Date(Date.parse(day) + days * 86_400_000).toISOString().slice(0, 10);
    if (Number(today.slice(8)) > 1 && Number(today.slice(8)) < 28) continue;
    seen.add(today.slice(0, 7));
    mara.goTo(today);
    const { months } = await mara.dues();
    expect(months.map(({ month, chargedMinor }) => [month, chargedMinor]).reverse()).toEqual(
      [...seen].map((month) => [month, 5000]),
    );
  }
});

test('part payments add up, and one without a month goes to the oldest unpaid', async () => {
  const mara = await member({}, '2027-01');
  await mara.pay(2000, { periodMonth: '2027-02' });
  await mara.pay(3000, { periodMonth: '2027-02' });
  await mara.pay(4999);
  expect(await mara.states()).toEqual(['2027-03 open', '2027-02 paid', '2027-01 partPaid']);
  expect(await mara.standing()).toEqual({ state: 'overdue', amountMinor: 5001, since: '2027-01' });
  expect(await mara.next()).toEqual({ amountMinor: 5001, periodMonth: '2027-01', months: 3 });
  await mara.pay(1);
  expect(await mara.standing()).toEqual({ state: 'due', amountMinor: 5000, since: '2027-03' });
  await mara.pay(15_000, { periodMonth: '2027-03', months: 3 });
  expect(await mara.standing()).toEqual({ state: 'paidUntil', month: '2027-05' });
  await mara.pay(700);
  expect(await mara.standing()).toEqual({ state: 'inCredit', amountMinor: 700, paidUntil: '2027-05' });
  expect(await mara.next()).toEqual({ amountMinor: 4300, periodMonth: '2027-06', months: 1 });
});

test.each([false, true])('overlapping payments each stay in their own months (reversed: %s)', async (isReversed) => {
  const mara = await member({}, '2027-01');
  const entries = [
    () => mara.pay(10_000, { periodMonth: '2027-02', months: 2 }),
    () => mara.pay(5000, { periodMonth: '2027-03', months: 2 }),
  ];
  for (const enter of isReversed ? entries.reverse() : entries) await enter();
  expect(await mara.states()).toEqual(['2027-04 paid', '2027-03 paid', '2027-02 paid', '2027-01 open']);
});

test('a waiver frees what was paid for its month, and can be taken back', async () => {
  const mara = await member({}, '2027-02');
  await mara.pay(5000, { periodMonth: '2027-02' });
  await waiveMonth(mara.store, mara.id, '2027-02', 'Broken wrist');
  expect((await mara.dues()).months).toMatchObject([{ state: 'paid' }, { waiverReason: 'Broken wrist' }]);
  const undo = await takeBackWaiver(mara.store, mara.id, '2027-02');
  expect(await mara.states()).toEqual(['2027-03 open', '2027-02 paid']);
  await undo();
  expect(await mara.states()).toEqual(['2027-03 paid', '2027-02 waived']);
});

test('a pause lengthens a paid quarter', async () => {
  const mara = await member({ everyMonths: 3 });
  expect(await mara.next()).toEqual({ amountMinor: 5000, periodMonth: '2027-03', months: 3 });
  await mara.pay(5000);
  await pauseFees(mara.store, mara.id, { fromMonth: '2027-04', toMonth: '2027-05' });
  expect(await mara.standing()).toEqual({ state: 'paidUntil', month: '2027-07' });
  mara.goTo('2027-04-01');
  expect(await mara.standing()).toEqual({ state: 'paused' });
  expect(await mara.next()).toEqual({ amountMinor: 5000, periodMonth: '2027-08', months: 3 });
});

test('a new price leaves earlier months alone, and archiving stops dues but keeps the debt', async () => {
  const mara = await member({}, '2027-01');
  await changePrice(mara.store, mara.planId, '2027-03', 6000);
  await setStudentStatus(mara.store, mara.id, 'archived');
  mara.goTo('2028-03-01');
  expect(await mara.standing()).toMatchObject({ amountMinor: 16_000 });
});

test('old payments and visits make neither debt nor credit', async () => {
  const mara = await member({ kind: 'dropIn' });
  await mara.train('2027-02-27');
  await mara.pay(5000, { paidOn: '2024-05-02' });
  await mara.pay(5000, { paidOn: '2027-03-01', periodMonth: '2027-02' });
  expect(await mara.standing()).toEqual({ state: 'settled' });
});

test('someone archived without a day is charged no further when they settle', async () => {
  const mara = await member({}, '2026-01');
  await mara.pay(5000, { paidOn: '2026-02-03', periodMonth: '2026-02' });
  await mara.store.write((db) => db.update('students', { id: mara.id, status: 'archived', leftOn: null }));
  expect(await mara.next()).toEqual({ amountMinor: 5000, periodMonth: '2026-01', months: 1 });
  await mara.pay(5000, { periodMonth: '2026-01' });
  expect(await mara.standing()).toBeNull();
});

test('a card gives a class back when it is un-marked or cancelled, and runs out or expires', async () => {
  const mara = await member({ kind: 'card', classes: 3, validMonths: 1 }, '2027-01');
  await mara.pay(5000);
  expect(await mara.standing()).toEqual({ state: 'classesLeft', classes: 3, expiresOn: null });
  const [first, second] = [await mara.train('2027-03-01'), await mara.train('2027-03-02')];
  await mara.train('2027-03-03');
  await mara.train('2027-03-04');
  expect(await mara.standing()).toEqual({ state: 'due', amountMinor: 5000, since: '2027-03' });
  await unmarkStudent(mara.store, first, mara.id);
  expect(await mara.standing()).toMatchObject({ classes: 0 });
  await cancelSession(mara.store, second);
  mara.goTo('2027-04-02');
  expect(await mara.standing()).toEqual({ state: 'classesLeft', classes: 1, expiresOn: '2027-04-02' });
  mara.goTo('2027-04-03');
  expect(await mara.standing()).toMatchObject({ classes: 0 });
});

test('someone between two plans is shown when the next starts', async () => {
  const mara = await member({}, '2027-01');
  await mara.pay(5000);
  await takeOffPlan(mara.store, mara.id, '2027-02');
  await putOnPlan(mara.store, [mara.id], { planId: mara.planId, fromMonth: '2027-09' });
  expect(await mara.standing()).toEqual({ state: 'startsIn', month: '2027-09' });
});

test('months at the ends of time and huge sums keep the ledger short and lose no money', async () => {
  const mara = await member({}, '1900-01');
  expect(await mara.next()).toEqual({ amountMinor: 1527 * 5000, periodMonth: '1900-01', months: 60 });
  await mara.pay(99_999_999_999, { periodMonth: '2199-12', months: 60 });
  expect((await mara.dues()).months).toHaveLength(1527 + 120);
  expect(await mara.standing()).toEqual({
    state: 'inCredit',
    amountMinor: 99_999_999_999 - 1647 * 5000,
    paidUntil: '2037-03',
  });
  expect(await (await member({}, '2199-12')).standing()).toEqual({ state: 'startsIn', month: '2199-12' });
});

test('a card paid in full before a price rise keeps its price, and one paid in part does not', async () => {
  const mara = await member({ kind: 'card', classes: 1 });
  await mara.pay(5000 + 4999);
  await changePrice(mara.store, mara.planId, '2027-04', 6000);
  mara.goTo('2027-04-15');
  expect(await mara.standing()).toMatchObject({ state: 'classesLeft', classes: 1 });
  expect(await mara.next()).toMatchObject({ amountMinor: 1001 });
  await mara.train('2027-04-02');
  expect(await mara.standing()).toEqual({ state: 'inCredit', amountMinor: 4999 });
  await mara.train('2027-04-03');
  expect(await mara.standing()).toMatchObject({ state: 'due', amountMinor: 1001 });
});
