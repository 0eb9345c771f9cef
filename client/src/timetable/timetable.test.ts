import { byHour } from '@rollbook/core/timetable/standing-classes';
import { beforeEach, expect, test } from 'vitest';
import { addVisitor } from '../attendance/actions';
import { deleteFollowing, planSeries } from '../series/actions';
import { editFollowing } from '../series/edit-following';
import { deleteSession, editSession } from '../sessions/actions';
import { teacherNames } from '../sessions/teachers';
import { testStore } from '../testing/test-store';
import { reachFrom, readTimetable } from './queries';

const JUDO = { title: 'Judo', taughtBy: 'Mia', startsAt: '2027-03-08T18:00', endsAt: '2027-03-08T19:00' };
const WEEKLY = { rule: 'weekly', weekdays: [1, 3], interval: 1, endDate: null, count: null } as const;

let store, lineageId;
beforeEach(async () => {
  store = await testStore();
  await planSeries(store, JUDO, WEEKLY);
  [{ lineageId }] = await store.read((db) => db.rows('series'));
});

const reach = (day) => store.read((db) => reachFrom(db, lineageId, day));
const entries = async () =>
  (await store.read(readTimetable)).week.flatMap(({ weekday, classes }) =>
    classes.map(({ title, from, until }) => [weekday, title, from, until]),
  );

test('a class that changes on a later date stands before and after', async () => {
  await editFollowing(store, (await reach('2027-03-30')).sessionId, { title: 'Randori' });
  expect(await entries()).toEqual([
    [1, 'Judo', null, '2027-03-29'],
    [1, 'Randori', '2027-04-05', null],
    [3, 'Judo', null, '2027-03-24'],
    [3, 'Randori', '2027-03-31', null],
  ]);
});

test('the preview skips a deleted session and counts what ending leaves', async () => {
  await deleteSession(store, (await reach('2027-03-15')).sessionId);
  await addVisitor(store, (await reach('2027-03-22')).sessionId, { name: 'Sam' });
  const found = await reach('2027-03-15');
  expect(found).toMatchObject({ first: '2027-03-17', previous: '2027-03-10', marked: 1 });
  const countSessions = () => store.read((db) => db.value('SELECT count(*) FROM sessions'));
  const before = await countSessions();
  await deleteFollowing(store, found.sessionId);
  expect(before - (await countSessions())).toBe(found.count - found.marked);
  expect(await reach('2027-03-15')).toBeNull();
});

test('a class that has ended leaves the timetable', async () => {
  await deleteFollowing(store, (await reach('2027-03-15')).sessionId);
  expect(await entries()).toEqual([]);
});

test('the grid has a row for each hour in which a weekly class starts', async () => {
  const morning = { title: 'Kids', startsAt: '2027-03-20T09:30', endsAt: '2027-03-20T10:30' };
  await planSeries(store, morning, { ...WEEKLY, weekdays: [6], count: 2 });
  await planSeries(store, { ...JUDO, title: 'Camp' }, { ...WEEKLY, rule: 'everyNDays', weekdays: [] });
  const rows = byHour((await store.read(readTimetable)).week);
  expect(rows.map(({ days }) => days.map(({ classes }) => classes.length).join(''))).toEqual(['0000010', '1010000']);
  expect(await entries()).toContainEqual([6, 'Kids', null, '2027-03-27']);
});

test('a stand-in teaches one session, and is offered from then on', async () => {
  await editSession(store, (await reach('2027-03-17')).sessionId, { taughtBy: 'Ali' });
  expect(await store.read(teacherNames)).toEqual(['Mia', 'Ali']);
});
