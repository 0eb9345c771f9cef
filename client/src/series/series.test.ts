import { addDays } from '@rollbook/core/time/days';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { addVisitor } from '../attendance/actions';
import { cancelSession, deleteSession, editSession, planSession, undoDeleteSession } from '../sessions/actions';
import { countPending } from '../sync/unsent';
import { testClock, testStore } from '../testing/test-store';
import { deleteFollowing, planSeries, repeatSession } from './actions';
import { rollSeriesForward } from './derive';
import { editFollowing } from './edit-following';

const JUDO = { title: 'Judo', startsAt: '2027-03-15T18:00', endsAt: '2027-03-15T19:00' };
const DAILY = { rule: 'everyNDays', weekdays: [], interval: 1, endDate: null, count: null } as const;
const MONDAYS = { ...DAILY, rule: 'weekly', weekdays: [1] } as const;

let store, clock;
beforeEach(async () => {
  clock = testClock();
  store = await testStore({}, clock);
});

const sessions = () => store.read((db) => db.rows('sessions', 'ORDER BY startsAt'));
const starts = async () => (await sessions()).map(({ startsAt }) => startsAt.slice(5));
const allSeries = () => store.read((db) => db.rows('series', 'ORDER BY startDate'));
const atSeven = ({ plannedFor }) => ({ startsAt: `${plannedFor}T19:00`, endsAt: `${plannedFor}T20:00` });
async function plan(repeat) {
  await planSeries(store, JUDO, repeat);
  return sessions();
}

describe.each(['Pacific/Kiritimati', 'America/Los_Angeles'])('a Berlin club on a device in %s', (zone) => {
  beforeEach(() => void vi.stubEnv('TZ', zone));
  afterEach(() => void vi.unstubAllEnvs());

  test('a weekly 18:00 class is still at 18:00 after both clock changes', async () => {
    expect(Intl.DateTimeFormat().resolvedOptions().timeZone).toBe(zone);
    await plan(MONDAYS);
    const mondays = Array.from({ length: 53 }, (_, week) => `${addDays('2027-03-15', 7 * week)}T18:00`);
    expect((await sessions()).map(({ startsAt }) => startsAt)).toEqual(mondays);
  });

  test.each([
    ['first', 0, [5]],
    ['last', 4, [null, 1]],
  ])('"this and following" on the %s of 5 daily sessions leaves 5', async (_, index, counts) => {
    const before = await plan({ ...DAILY, count: 5 });
    await editFollowing(store, before[index].id, atSeven(before[index]));
    expect((await sessions()).map(({ id }) => id)).toEqual(before.map(({ id }) => id));
    expect(await starts()).toEqual([15, 16, 17, 18, 19].map((day, at) => `03-${day}T${at < index ? 18 : 19}:00`));
    expect((await allSeries()).map(({ count }) => count)).toEqual(counts);
  });
});

test('only the series waits to be sent, and the 12 months roll forward past 400 sessions', async () => {
  const pending = await store.read(countPending);
  expect(await plan(DAILY)).toHaveLength(367);
  clock.set('2027-06-15T12:00:00Z');
  await rollSeriesForward(store);
  const rolled = await sessions();
  expect(rolled.at(-1).startsAt).toBe('2028-06-15T18:00');
  expect(rolled).toHaveLength(459);
  expect(rolled.filter(({ seriesId }) => seriesId === rolled[0].seriesId)).toHaveLength(400);
  expect(await store.read(countPending)).toBe(pending + 1);
});

test('a change reaches edited sessions, cancellations and deletions survive, and attendance keeps its time', async () => {
  const [, second, noted, cancelled, attended, deleted] = await plan({ ...DAILY, count: 6 });
  await editSession(store, noted.id, { notes: 'Grading' });
  await cancelSession(store, cancelled.id);
  await addVisitor(store, attended.id, { name: 'Sam' });
  await deleteSession(store, deleted.id);
  await editFollowing(store, second.id, { ...atSeven(second), title: 'Randori' });
  expect(await sessions()).toMatchObject([
    { title: 'Judo', startsAt: '2027-03-15T18:00' },
    { title: 'Randori', startsAt: '2027-03-16T19:00' },
    { title: 'Randori', startsAt: '2027-03-17T19:00', notes: 'Grading' },
    { title: 'Randori', startsAt: '2027-03-18T19:00', status: 'cancelled' },
    { title: 'Randori', startsAt: '2027-03-19T18:00', status: 'held' },
  ]);
});

test('an earlier change keeps what a later one changed', async () => {
  const before = await plan({ ...DAILY, count: 4 });
  await editFollowing(store, before[3].id, atSeven(before[3]));
  await editFollowing(store, before[1].id, { title: 'Randori' });
  expect(await starts()).toEqual(['03-15T18:00', '03-16T18:00', '03-17T18:00', '03-18T19:00']);
  expect((await sessions()).map(({ title }) => title)).toEqual(['Judo', 'Randori', 'Randori', 'Randori']);
});

test('a class moves to another weekday, but not before its previous session', async () => {
  const [, second, third] = await plan({ ...MONDAYS, count: 3 });
  await editSession(store, third.id, { notes: 'Grading' });
  const moveTo = (day) => editFollowing(store, second.id, { startsAt: `${day}T18:00`, endsAt: `${day}T19:00` });
  await expect(moveTo('2027-03-15')).rejects.toThrow('beforePreviousSession');
  await moveTo('2027-03-23');
  expect(await starts()).toEqual(['03-15T18:00', '03-23T18:00', '03-30T18:00']);
});

test('deleting "this and following" spares attendance, leaves no empty series, and can be undone', async () => {
  const [first, attended, cancelled] = await plan({ ...DAILY, count: 4 });
  await addVisitor(store, attended.id, { name: 'Sam' });
  await cancelSession(store, cancelled.id);
  const before = await sessions();
  const { kept, undo } = await deleteFollowing(store, first.id);
  expect([kept, await starts(), await allSeries()]).toEqual([1, ['03-16T18:00'], []]);
  await undo();
  expect(await sessions()).toEqual(before);
});

test('a session brought back by Undo follows a change made while it was deleted', async () => {
  const [first, second] = await plan({ ...DAILY, count: 2 });
  await deleteSession(store, second.id);
  await editFollowing(store, first.id, atSeven(first));
  await undoDeleteSession(store, second.id);
  expect(await starts()).toEqual(['03-15T19:00', '03-16T19:00']);
});

test('a single session becomes a series', async () => {
  const { id } = await planSession(store, JUDO);
  await repeatSession(store, id, JUDO, { ...MONDAYS, count: 2 });
  expect(await starts()).toEqual(['03-15T18:00', '03-22T18:00']);
});

test('a series with no session, or one from a mistyped year, is refused', async () => {
  await expect(plan({ ...MONDAYS, weekdays: [5], endDate: '2027-03-16' })).rejects.toThrow('noSessions');
  const old = { ...JUDO, startsAt: '1927-03-15T18:00', endsAt: '1927-03-15T19:00' };
  await expect(planSeries(store, old, DAILY)).rejects.toThrow('startsTooEarly');
});
