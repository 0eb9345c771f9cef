import { type Household, keepHouseholds, searchHouseholds, totalOf } from '@rollbook/core/dues/households';
import { expect, test, vi } from 'vitest';
import { addVisitor, markStudent, unmarkStudent } from '../attendance/actions';
import { recordPayment } from '../payments/actions';
import { putOnPlan } from '../plans/enrolments';
import { addPlan } from '../plans/plans';
import type { ClubStore } from '../store/club-store';
import { Reader } from '../store/reader';
import { sampleStore } from '../testing/sample-store';
import { testStore } from '../testing/test-store';
import { duesList } from './list';
import { dropInsAt, feeOfferOf } from './roll';
import { type MarkedStandings, watchRoll } from './roll-watch';
import { settleDebts } from './settle';

const owing = async (store: ClubStore) => (await store.read(duesList)).households;
const familyIn = ([first]: Household[]) => first?.debts ?? [];
const paymentsOf = (store: ClubStore) => store.read((db) => db.rows('payments', 'ORDER BY amountMinor'));

/** Today is 15 March. Ana and Zoe, of one family, owe since February; Ben, who has left, owes January. */
async function club() {
  const store = await testStore();
  const [ana, ben, zoe] = await store.write(async (db) => {
    const { id: familyId } = await db.create('families', { payerName: 'Rita', contact: 'rita@example.com' });
    const joinedOn = '2027-01-01';
    return db.createAll('students', [
      { firstName: 'Ana', joinedOn, familyId, contact: 'ana@example.com' },
      { firstName: 'Ben', joinedOn, status: 'archived', leftOn: '2027-01-20', contact: '0171 2345678' },
      { firstName: 'Zoe', joinedOn, familyId },
    ]);
  });
  const ids = { ana: ana?.id as string, ben: ben?.id as string, zoe: zoe?.id as string };
  const { id: planId } = await addPlan(store, { name: 'Monthly', kind: 'recurring', amountMinor: 5000 });
  await putOnPlan(store, Object.values(ids), { planId, fromMonth: '2027-01' });
  await recordPayment(store, { payerId: ids.ana, amountMinor: 5000, method: 'card', paidOn: '2027-01-05' });
  await recordPayment(store, { payerId: ids.zoe, amountMinor: 7000, method: 'transfer', paidOn: '2027-02-05' });
  return { store, ...ids };
}

const addClass = (store: ClubStore, day: string) =>
  store.write((db) =>
    db.create('sessions', { title: 'Judo', kind: 'training', startsAt: `${day}T10:00`, endsAt: `${day}T11:00` }),
  );

test('lists a family together with its payer, and those who left owing', async () => {
  const households = await owing((await club()).store);
  expect(households).toMatchObject([
    {
      payerName: 'Rita',
      contact: 'rita@example.com',
      debts: [
        { firstName: 'Ana', amountMinor: 10_000, periodMonth: '2027-02', months: 2, method: 'card' },
        { firstName: 'Zoe', amountMinor: 8000, periodMonth: '2027-02', months: 2, method: 'transfer' },
      ],
    },
    { payerName: null, contact: '0171 2345678', debts: [{ status: 'archived', amountMinor: 5000, method: 'cash' }] },
  ]);
  for (const query of ['rita', 'zoe']) expect(searchHouseholds(households, query)).toEqual([households[0]]);
});

test('a family pays once however often it is tapped, by its last method, and Undo takes it all back', async () => {
  const { store } = await club();
  const before = await owing(store);
  const [first, second] = [settleDebts(store, familyIn(before)), settleDebts(store, familyIn(before))];
  await expect(second).rejects.toMatchObject({ problem: 'duesChanged' });
  const parts = (await paymentsOf(store)).slice(2);
  const shared = { method: 'transfer', paidOn: '2027-03-15', splitId: parts[0]?.splitId ?? 'none' };
  expect(parts).toMatchObject([8000, 10_000].map((amountMinor) => ({ ...shared, amountMinor })));
  expect(await owing(store)).toEqual([before[1]]);
  await (await first)();
  expect(await owing(store)).toEqual(before);
});

test('lines keep their place as people pay, and someone who changes family is listed once', async () => {
  const { store, zoe } = await club();
  const before = await owing(store);
  await settleDebts(store, familyIn(before).slice(0, 1));
  expect(keepHouseholds(before, await owing(store))).toEqual(before);
  await store.write((db) => db.update('students', { id: zoe, familyId: null }));
  const names = keepHouseholds(before, await owing(store)).map(({ debts }) => debts.map((debt) => debt.firstName));
  expect(names).toEqual([['Ana'], ['Ben'], ['Zoe']]);
});

test('Paid on every line of a generated club takes in the total and leaves nobody owing', async () => {
  const store = await sampleStore('small');
  const income = async () => (await store.read((db) => db.value<number>('SELECT sum(amountMinor) FROM payments'))) ?? 0;
  const [households, before] = [await owing(store), await income()];
  expect(households).not.toEqual([]);
  for (const { debts } of households) await settleDebts(store, debts);
  expect((await income()) - before).toBe(totalOf(households.flatMap(({ debts }) => debts)));
  expect(await owing(store)).toEqual([]);
});

test('the roll follows a card through its last class, reading only the student who was ticked', async () => {
  const { store, ana, zoe } = await club();
  const { id: cal } = await store.write((db) => db.create('students', { firstName: 'Cal', joinedOn: '2027-01-01' }));
  const card = await addPlan(store, { name: 'Card', kind: 'card', classes: 2, amountMinor: 2000 });
  await putOnPlan(store, [cal], { planId: card.id, fromMonth: '2027-03' });
  await recordPayment(store, { payerId: cal, amountMinor: 2000, method: 'card' });
  const session = await addClass(store, '2027-03-15');
  let marked: MarkedStandings = new Map();
  const watch = watchRoll(store, (next) => (marked = next), expect.unreachable);
  const everyone = [ana, cal, zoe];
  await watch.show(everyone, []);
  expect([...marked.keys()]).toEqual([ana, zoe]);

  await markStudent(store, session.id, cal);
  const query = vi.spyOn(Reader.prototype, 'query');
  await watch.show(everyone, [cal]);
  expect(JSON.stringify(query.mock.calls)).toContain(cal);
  expect(JSON.stringify(query.mock.calls)).not.toContain(ana);
  query.mockRestore();
  expect(marked.get(cal)).toMatchObject({ state: 'classesLeft', classes: 1 });
  expect(await store.read((db) => feeOfferOf(db, cal))).toMatchObject({ amountMinor: 2000, method: 'card' });

  await unmarkStudent(store, session.id, cal);
  await recordPayment(store, { payerId: ana, amountMinor: 10_000, method: 'cash' });
  await watch.show(everyone, []);
  expect([...marked.keys()]).toEqual([zoe]);
});

test('a visitor is offered the drop-in price, dated the day of their class', async () => {
  const { store } = await club();
  const session = await addClass(store, '2027-03-10');
  const mark = await addVisitor(store, session.id, { name: 'Sam' });
  const dropIns = () => store.read((db) => dropInsAt(db, session.id));
  expect(await dropIns()).toBeNull();
  await addPlan(store, { name: 'Drop-in', kind: 'dropIn', amountMinor: 1500 });
  const payerId = mark.visitorId as string;
  await recordPayment(store, { payerId, amountMinor: 1500, method: 'cash', paidOn: '2027-03-03' });
  expect(await dropIns()).toEqual({
    prices: [{ name: 'Drop-in', amountMinor: 1500 }],
    paidOn: '2027-03-10',
    visitors: { [mark.id]: { visitorId: payerId, paidMinor: 0 } },
  });
});
