import { expect, test } from 'vitest';
import { addVisitor } from '../attendance/actions';
import { planSeries } from '../series/actions';
import { planSession } from '../sessions/actions';
import { testStore } from '../testing/test-store';
import { firstSteps, setFirstStepsHidden } from './first-steps';

const JUDO = { title: 'Judo', startsAt: '2027-03-08T18:00', endsAt: '2027-03-08T19:00' };
const WEEKLY = { rule: 'weekly', weekdays: [1], interval: 1, endDate: null, count: null } as const;

const stepsLeft = async (store) =>
  (await store.read(firstSteps))?.filter(({ isDone }) => !isDone).map(({ step }) => step);

test('the steps are ticked in any order, and the list goes with the last', async () => {
  const store = await testStore();
  const session = await planSession(store, JUDO);
  expect(await stepsLeft(store)).toEqual(['students', 'timetable', 'roll']);
  await addVisitor(store, session.id, { name: 'Jun' });
  expect(await stepsLeft(store)).toEqual(['students', 'timetable']);
  await store.write((db) => db.create('students', { firstName: 'Mara', joinedOn: '2027-03-01' }));
  expect(await stepsLeft(store)).toEqual(['timetable']);
  await planSeries(store, JUDO, WEEKLY);
  expect(await store.read(firstSteps)).toBeNull();
});

test('the list can be hidden and brought back', async () => {
  const store = await testStore();
  await setFirstStepsHidden(store, true);
  expect(await store.read(firstSteps)).toBeNull();
  await setFirstStepsHidden(store, false);
  expect(await stepsLeft(store)).toHaveLength(3);
});
