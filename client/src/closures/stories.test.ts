import { startTestServer } from '@rollbook/server/testing/test-server';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { addVisitor } from '../attendance/actions';
import { restoreDeleted } from '../deleted/restore';
import { planSeries } from '../series/actions';
import { editFollowing } from '../series/edit-following';
import { cancelSession, editSession, markHeld, planSession, restoreSession } from '../sessions/actions';
import { startTestClub } from '../testing/test-club';
import { changeClosure, closeClub, liftClosure } from './actions';
import { closureEffect } from './queries';

const on = (day, title = 'Judo') => ({ title, startsAt: `2027-03-${day}T18:00`, endsAt: `2027-03-${day}T19:00` });
const FIVE_DAYS = { rule: 'everyNDays', weekdays: [], interval: 1, endDate: null, count: 5 } as const;
const id = '00000000-0000-4000-8000-00000000c105';
const MIDDLE_THREE = { id, startDate: '2027-03-16', endDate: '2027-03-18', reason: 'New mats' };
const SIGNS = { planned: '.', cancelled: 'x', held: 'H' };

let server, club, a, b, ids;
const sessionsOf = (device) =>
  device.store.read((db) =>
    db.rows('sessions', "WHERE lineageId IS NOT NULL OR title = 'Seminar' ORDER BY startsAt, title"),
  );
const calendarOf = async (device) => (await sessionsOf(device)).map(({ status }) => SIGNS[status]).join('');
async function expectEverywhere(calendar) {
  for (const device of await club.everywhere()) {
    expect([await calendarOf(device), await device.pending(), await device.notices()]).toEqual([calendar, 0, []]);
  }
}

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());
beforeEach(async () => {
  club = await startTestClub(server);
  ({ a, b } = club);
  await planSeries(a.store, on(15), FIVE_DAYS);
  await a.sync();
  await b.sync();
  ids = (await sessionsOf(a)).map((session) => session.id);
});

test('a closure is one row to send, and Undo takes it back after it has synced', async () => {
  const undo = await closeClub(a.store, MIDDLE_THREE);
  expect(await a.pending()).toBe(1);
  await expectEverywhere('.xxx.');
  await undo();
  await expectEverywhere('.....');
});

test('a mark at a closed class reaches every device, and counts once the closure is lifted', async () => {
  const undo = await closeClub(a.store, MIDDLE_THREE);
  await expectEverywhere('.xxx.');
  await addVisitor(b.store, ids[1], { name: 'Sam' });
  await expectEverywhere('.xxx.');
  expect(await a.store.read((db) => db.rows('attendance'))).toMatchObject([{ sessionId: ids[1] }]);
  await undo();
  await expectEverywhere('.H...');
});

test('it leaves held classes alone, and lifting it brings back only what it cancelled', async () => {
  await markHeld(a.store, ids[1]);
  await cancelSession(a.store, ids[2]);
  await planSession(a.store, on(18, 'Seminar'));
  const effect = await a.store.read((db) => closureEffect(db, { from: '2027-03-16', to: '2027-03-18' }));
  expect(effect).toEqual({ cancelled: 2, held: 1 });
  await closeClub(a.store, MIDDLE_THREE);
  await expectEverywhere('.Hxxx.');
  await liftClosure(b.store, id);
  await expectEverywhere('.Hx...');
  await restoreDeleted(b.store, 'closures', id);
  await expectEverywhere('.Hxxx.');
});

test('shortening it opens the days that no other closure covers', async () => {
  await editSession(a.store, ids[2], { notes: 'Throws' });
  await closeClub(a.store, MIDDLE_THREE);
  await closeClub(a.store, { startDate: '2027-03-17', endDate: '2027-03-17' });
  await changeClosure(a.store, { id, endDate: '2027-03-16' });
  await expectEverywhere('.xx..');
});

test('a session that is restored, or planned on its own for a closed day, goes ahead', async () => {
  await closeClub(a.store, MIDDLE_THREE);
  await restoreSession(a.store, ids[1]);
  await restoreSession(a.store, ids[2]);
  await addVisitor(a.store, ids[2], { name: 'Sam' });
  await planSession(a.store, on(18, 'Seminar'));
  await changeClosure(a.store, { id, endDate: '2027-03-19' });
  await expectEverywhere('..Hx.x');
});

test('a session that is moved out of it is planned again', async () => {
  await closeClub(a.store, MIDDLE_THREE);
  await editSession(a.store, ids[1], on(20));
  expect(await calendarOf(a)).toBe('.xx..');
});

describe.each(['A', 'B'])('when %s syncs first', (name) => {
  const syncFirst = () => (name === 'A' ? a : b).sync();

  test('A closes while B splits the series and adds another', async () => {
    await closeClub(a.store, MIDDLE_THREE);
    await editFollowing(b.store, ids[2], { title: 'Randori' });
    await planSeries(b.store, on(18, 'Yoga'), { ...FIVE_DAYS, count: 2 });
    await syncFirst();
    await expectEverywhere('.xxxx..');
  });

  test('A closes while B edits one class and takes the roll of another', async () => {
    await closeClub(a.store, MIDDLE_THREE);
    await editSession(b.store, ids[1], { notes: 'Throws' });
    await addVisitor(b.store, ids[2], { name: 'Sam' });
    await syncFirst();
    await expectEverywhere('.xHx.');
  });

  test('A lifts it while B edits a closed class', async () => {
    await closeClub(a.store, MIDDLE_THREE);
    await expectEverywhere('.xxx.');
    await liftClosure(a.store, id);
    await editSession(b.store, ids[1], { notes: 'Throws' });
    await syncFirst();
    await expectEverywhere('.....');
  });

  test('A closes while B cancels by hand, which outlasts the closure', async () => {
    await editSession(a.store, ids[1], { notes: 'Throws' });
    await expectEverywhere('.....');
    await closeClub(a.store, MIDDLE_THREE);
    await cancelSession(b.store, ids[1]);
    await syncFirst();
    await expectEverywhere('.xxx.');
    await liftClosure(a.store, id);
    await expectEverywhere('.x...');
  });
});
