import { expect, test } from 'vitest';
import { addVisitor, removeMark } from '../attendance/actions';
import { testStore } from '../testing/test-store';
import {
  cancelSession,
  deleteSession,
  editSession,
  markHeld,
  planSession,
  reopenSession,
  restoreSession,
  undoDeleteSession,
} from './actions';
import { likelySession, sessionDetail, sessionsIn } from './queries';

const EVENING = { title: 'Fundamentals', startsAt: '2027-03-15T19:00', endsAt: '2027-03-15T20:30' };

async function planned(input = {}) {
  const store = await testStore();
  const { id } = await planSession(store, { ...EVENING, ...input });
  return { store, id, detail: () => store.read((db) => sessionDetail(db, id)) };
}

test('a session must end after it starts', async () => {
  await expect(planned({ endsAt: EVENING.startsAt })).rejects.toMatchObject({
    problem: 'endsBeforeStart',
    field: 'endsAt',
  });
});

test('an edit leaves the other fields as they are', async () => {
  const { store, id } = await planned({ notes: 'Bring a gi' });
  await editSession(store, id, { location: 'Mat 2' });
  expect(await editSession(store, id, { notes: null })).toMatchObject({ ...EVENING, location: 'Mat 2', notes: null });
});

test('a held session is reopened or deleted only without attendance', async () => {
  const { store, id, detail } = await planned();
  const mark = await addVisitor(store, id, { name: 'Sam Trial' });
  await expect(reopenSession(store, id)).rejects.toMatchObject({ problem: 'hasAttendance' });
  await expect(deleteSession(store, id)).rejects.toMatchObject({ problem: 'hasAttendance' });
  await removeMark(store, mark.id);
  expect(await detail()).toMatchObject({ standing: 'held', count: 0 });
  expect(await reopenSession(store, id)).toMatchObject({ status: 'planned' });
  await deleteSession(store, id);
  expect(await detail()).toBeNull();
  await undoDeleteSession(store, id);
  expect(await detail()).toMatchObject({ session: EVENING });
});

test('a cancelled session keeps its marks, and is restored as held if it has any', async () => {
  const { store, id, detail } = await planned();
  await cancelSession(store, id);
  await expect(markHeld(store, id)).rejects.toMatchObject({ problem: 'sessionCancelled' });
  expect(await restoreSession(store, id)).toMatchObject({ status: 'planned' });
  await cancelSession(store, id);
  await addVisitor(store, id, { name: 'Sam Trial' });
  expect(await detail()).toMatchObject({ standing: 'cancelled', count: 1, visitors: [{ name: 'Sam Trial' }] });
  expect(await restoreSession(store, id)).toMatchObject({ status: 'held' });
});

test('a session that has ended by the club’s clock has no roll until it is marked held', async () => {
  const { store, id, detail } = await planned({ startsAt: '2027-03-15T11:30', endsAt: '2027-03-15T12:30' });
  expect(await detail()).toMatchObject({ standing: 'noRoll', session: { status: 'planned' } });
  await markHeld(store, id);
  expect(await detail()).toMatchObject({ standing: 'held' });
});

test('a session counts on the day that it starts', async () => {
  const { store, id } = await planned({ startsAt: '2027-03-31T23:30', endsAt: '2027-04-01T01:00' });
  await addVisitor(store, id, { name: 'Sam Trial' });
  expect(await store.read((db) => sessionsIn(db, { from: '2027-03-01', to: '2027-03-31' }))).toMatchObject([
    { id, count: 1 },
  ]);
  expect(await store.read((db) => sessionsIn(db, { from: '2027-04-01', to: '2027-04-30' }))).toEqual([]);
});

test('a new session is proposed from the same weekday, unless that class is already planned', async () => {
  const { store } = await planned({ location: 'Mat 2' });
  const likely = (day: string) => store.read((db) => likelySession(db, day));
  expect(await likely('2027-03-22')).toMatchObject({ title: 'Fundamentals', endsAt: '2027-03-22T20:30' });
  expect(await likely('2027-03-15')).toMatchObject({ title: '', location: 'Mat 2', startsAt: '2027-03-15T18:00' });
});

test('undoing a cancellation gives the status back, or held if someone was marked meanwhile', async () => {
  const { store, id, detail } = await planned();
  await markHeld(store, id);
  await (await cancelSession(store, id))();
  expect(await detail()).toMatchObject({ standing: 'held', count: 0 });
  const outdated = await cancelSession(store, id);
  await restoreSession(store, id);
  await outdated();
  expect(await detail()).toMatchObject({ standing: 'planned' });
  const undo = await cancelSession(store, id);
  await addVisitor(store, id, { name: 'Sam Trial' });
  await undo();
  expect(await detail()).toMatchObject({ standing: 'held', count: 1 });
});
