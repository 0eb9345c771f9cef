import { describe, expect, test } from 'vitest';
import { ledgersOf } from '../dues/accounts';
import { changeCurrency } from '../payments/currency';
import { addStudent, setStudentStatus } from '../students/actions';
import { testClock, testStore } from '../testing/test-store';
import { putOnPlan, takeOffPlan } from './enrolments';
import { endPause, pauseFees } from './pauses';
import { addPlan, changePrice, deletePlan, editPlan, setPlanRetired } from './plans';
import { countPlanMembers, listPlans, membershipOf } from './queries';

/** It is March 2027, and Mara has been a member for a year. */
async function club(everyMonths = 1) {
  const clock = testClock();
  const store = await testStore({}, clock);
  const plan = await addPlan(store, { name: 'Adults', kind: 'recurring', everyMonths, amountMinor: 5000 });
  const { id } = await addStudent(store, { firstName: 'Mara', joinedOn: '2026-03-01' });
  return {
    store,
    plan,
    id,
    goTo: (month) => clock.set(`${month}-15T12:00:00Z`),
    put: (placing = {}) => putOnPlan(store, [id], { planId: plan.id, ...placing }),
    owed: async (studentId = id) => (await store.read(ledgersOf)).get(studentId)?.owedMinor,
    membership: () => store.read((db) => membershipOf(db, id)),
  };
}

describe('a plan', () => {
  test('needs a name of its own, and a price unless it is free', async () => {
    const { store } = await club();
    await expect(addPlan(store, { name: 'adults', kind: 'free' })).rejects.toThrow('nameTaken');
    await expect(addPlan(store, { name: 'Card', kind: 'card' })).rejects.toThrow('amountMinor: required');
    await addPlan(store, { name: 'Coaches', kind: 'free' });
    expect((await store.read(listPlans)).map(({ priceMinor }) => priceMinor)).toEqual([5000, 0]);
  });

  test('can be changed and deleted until someone is on it', async () => {
    const { store, plan } = await club();
    await editPlan(store, plan, { kind: 'card', amountMinor: 9000 });
    const undo = await deletePlan(store, plan.id);
    expect(await store.read(listPlans)).toEqual([]);
    await undo();
    expect(await store.read(listPlans)).toMatchObject([{ kind: 'card', priceMinor: 9000 }]);
  });

  test('in use keeps its terms, and once retired goes on for its members alone', async () => {
    const { store, plan, put, owed } = await club();
    await put();
    await expect(editPlan(store, plan, { everyMonths: 3 })).rejects.toThrow('planTermsFixed');
    await expect(deletePlan(store, plan.id)).rejects.toThrow('planInUse');
    await editPlan(store, plan, { name: 'Seniors', everyMonths: 1 });
    await setPlanRetired(store, plan.id, true);
    await expect(addStudent(store, { firstName: 'Ben', planId: plan.id })).rejects.toThrow('planRetired');
    await put({ amountMinor: 4000 });
    expect(await owed()).toBe(4000);
  });
});

describe('a price', () => {
  test('changes from a month and never backwards, even in the month the plan was made', async () => {
    const { store, plan, put, owed } = await club();
    await put({ fromMonth: '2027-01' });
    await expect(changePrice(store, plan.id, '2027-02', 6000)).rejects.toThrow('priceBackwards');
    const undo = await changePrice(store, plan.id, '2027-03', 6000);
    expect(await owed()).toBe(5000 + 5000 + 6000);
    await undo();
    expect(await owed()).toBe(3 * 5000);
  });

  test('replaces a change that was planned for later', async () => {
    const { store, plan, put, owed, goTo } = await club();
    await put();
    await changePrice(store, plan.id, '2027-05', 9000);
    await changePrice(store, plan.id, '2027-04', 6000);
    goTo('2027-05');
    expect(await owed()).toBe(5000 + 6000 + 6000);
  });

  test('keeps its face value in a new currency, as does an own price', async () => {
    const { store, put, owed } = await club();
    await put({ fromMonth: '2027-02' });
    await put({ amountMinor: 4050 });
    await expect(changeCurrency(store, 'JPY')).rejects.toThrow('currencyWouldRound');
    await changeCurrency(store, 'KWD');
    expect(await owed()).toBe(50_000 + 40_500);
  });
});

describe('putting students on a plan', () => {
  test('starts this month, however long ago they joined', async () => {
    const { store, plan, owed } = await club();
    const ben = await addStudent(store, { firstName: 'Ben', joinedOn: '2020-01-01', planId: plan.id });
    expect(await owed(ben.id)).toBe(5000);
  });

  test('charges nobody for the time before they joined, and is undone for all', async () => {
    const { store, plan, id, owed } = await club();
    const ben = await addStudent(store, { firstName: 'Ben', joinedOn: '2027-02-28' });
    const undo = await putOnPlan(store, [id, ben.id], {
      planId: plan.id,
      fromMonth: '2027-01',
      notBeforeJoining: true,
    });
    expect([await owed(), await owed(ben.id)]).toEqual([15_000, 10_000]);
    expect(await store.read(countPlanMembers)).toEqual({ [plan.id]: 2 });
    await undo();
    expect(await store.read(countPlanMembers)).toEqual({});
  });

  test('replaces what was said for that month and later ones', async () => {
    const { put, owed } = await club();
    await put({ fromMonth: '2027-02', amountMinor: 100, reason: 'Sibling' });
    await put({ amountMinor: 200 });
    const undo = await put({ fromMonth: '2027-02' });
    expect(await owed()).toBe(10_000);
    await undo();
    expect(await owed()).toBe(300);
  });

  test('ends from a month, and leaves no trace when it ends where it began', async () => {
    const { store, id, put, owed } = await club();
    await put({ fromMonth: '2027-01' });
    await takeOffPlan(store, id);
    expect([await owed(), await store.read(countPlanMembers)]).toEqual([10_000, {}]);
    await takeOffPlan(store, id, '2027-01');
    expect(await owed()).toBeUndefined();
  });
});

describe('time away', () => {
  test('is not charged from the start of a pause to its end', async () => {
    const { store, id, put, owed, goTo, membership } = await club();
    await put();
    await pauseFees(store, id, { fromMonth: '2027-04' });
    goTo('2027-07');
    const [pause] = (await membership()).pauses;
    await endPause(store, pause.id);
    expect([await owed(), (await membership()).pauses]).toEqual([10_000, []]);
    await endPause(store, pause.id, '2027-04');
    expect(await owed()).toBe(25_000);
  });

  test.each([
    { everyMonths: 1, afterReturn: 10_000 },
    { everyMonths: 12, afterReturn: 5000 },
  ])('in the archive never becomes debt, paying every $everyMonths months', async ({ everyMonths, afterReturn }) => {
    const { store, id, put, owed, goTo } = await club(everyMonths);
    await put();
    await setStudentStatus(store, id, 'archived');
    goTo('2027-09');
    expect(await owed()).toBe(5000);
    const undo = await setStudentStatus(store, id, 'active');
    expect(await owed()).toBe(afterReturn);
    await undo();
    expect(await store.read((db) => db.get('students', id))).toMatchObject({ leftOn: '2027-03-15' });
    expect(await owed()).toBe(5000);
  });

  test('is free for someone archived without a day of leaving', async () => {
    const { store, id, put, owed } = await club();
    await put({ fromMonth: '2026-06' });
    await store.write((db) => db.update('students', { id, status: 'archived' }));
    await setStudentStatus(store, id, 'active');
    expect(await owed()).toBe(5000);
  });
});
