import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { startTestServer } from '@rollbook/server/testing/test-server';
import { afterAll, beforeAll, beforeEach, describe, expect, onTestFinished, test } from 'vitest';
import { markStudent, unmarkStudent } from '../attendance/actions';
import { addProgramme, firstProgramme, removeProgramme } from '../belts/programmes';
import { deleteGroup } from '../groups/actions';
import { deleteFollowing, planSeries } from '../series/actions';
import { rollSeriesForward } from '../series/derive';
import { editFollowing } from '../series/edit-following';
import { cancelSession, deleteSession } from '../sessions/actions';
import { deleteStudent } from '../students/actions';
import { eraseStudent } from '../students/erase';
import { mergeStudents } from '../students/merge';
import { startTestClub } from '../testing/test-club';
import { forgetOldDeletions } from './expiry';
import { batchKey, listDeleted } from './queries';
import { restoreDeleted } from './restore';

const DAY = 86_400_000;
let server, club, a, b, mara, session;
let serverTime = Date.now();
beforeAll(async () => {
  server = await startTestServer({ now: () => (serverTime += 5) });
});
afterAll(() => server.close());
beforeEach(async () => {
  club = await startTestClub(server);
  ({ a, b, student: mara, session } = club);
});

const pass = (milliseconds) => {
  for (const { clock } of [a, b]) clock.advance(milliseconds);
};
const sync = async (...devices) => {
  for (const device of devices) await device.sync();
};
const pay = (device, { id }) =>
  device.create('payments', { studentId: id, amountMinor: 4950, method: 'cash', paidOn: '2027-03-01' });
const listed = async (device, most?) =>
  Object.fromEntries(
    (await device.store.read((db) => listDeleted(db, most))).map(({ kind, latest }) => [kind, latest]),
  );
async function expectEverywhere(tables) {
  for (const device of await club.everywhere()) {
    for (const [table, rows] of Object.entries(tables)) expect(await device.all(table), table).toMatchObject(rows);
    expect(await device.pending()).toBe(0);
  }
}
async function planFour() {
  const times = { title: 'Kata', startsAt: '2027-03-16T18:00', endsAt: '2027-03-16T19:00' };
  await planSeries(a.store, times, { rule: 'weekly', weekdays: [2], interval: 1, endDate: null, count: 4 });
  return occurrences(a);
}
const occurrences = (device) =>
  device.store.read((db) => db.rows('sessions', 'WHERE lineageId IS NOT NULL ORDER BY startsAt'));

describe.each(['here', 'by a colleague'])('what was deleted %s', (where) => {
  async function seen() {
    await sync(a, b);
    return where === 'here' ? a : b;
  }

  test('a student comes back with their attendance and payments', async () => {
    await markStudent(a.store, session.id, mara.id);
    await pay(a, mara);
    await sync(a, b);
    await deleteStudent(a.store, mara.id);
    const device = await seen();
    expect(await listed(device)).toEqual({
      students: [expect.objectContaining({ along: { visits: 1, payments: 1 }, waitsFor: null })],
    });
    pass(29 * DAY);
    await forgetOldDeletions(device.store);
    await restoreDeleted(device.store, 'students', mara.id);
    await expectEverywhere({ students: [{ firstName: 'Mara' }], attendance: [{}], payments: [{ amountMinor: 4950 }] });
    expect([await listed(a), await listed(b)]).toEqual([{}, {}]);
  });

  test('a payment deleted before its student waits for them, and does not come back by itself', async () => {
    const payment = await pay(a, mara);
    await sync(a, b);
    await a.remove('payments', payment.id);
    await sync(a);
    pass(1000);
    await deleteStudent(a.store, mara.id);
    const device = await seen();
    expect((await listed(device)).payments).toMatchObject([{ waitsFor: { row: { firstName: 'Mara' } } }]);
    await expect(restoreDeleted(device.store, 'payments', payment.id)).rejects.toThrow('parentDeleted');
    await restoreDeleted(device.store, 'students', mara.id);
    expect(await device.all('payments')).toEqual([]);
    await restoreDeleted(device.store, 'payments', payment.id);
    await expectEverywhere({ payments: [{ id: payment.id }] });
  });

  test('a series that was split and had a cancellation is one line, and comes back whole', async () => {
    const [first, second, third] = await planFour();
    await cancelSession(a.store, second.id);
    await editFollowing(a.store, third.id, { title: 'Kumite' });
    await sync(a, b);
    pass(1000);
    await deleteFollowing(a.store, first.id);
    const device = await seen();
    const { series } = await listed(device);
    expect(series).toMatchObject([{ row: { title: 'Kata' } }]);
    await restoreDeleted(device.store, 'series', series[0].row.id);
    for (const each of await club.everywhere()) {
      expect(await occurrences(each)).toMatchObject([
        { title: 'Kata' },
        { status: 'cancelled' },
        { title: 'Kumite' },
        { title: 'Kumite' },
      ]);
    }
  });

  test('a merge lists nothing, and the merged student comes back as one', async () => {
    const twin = await a.create('students', { firstName: 'Marah', joinedOn: '2026-01-05' });
    await markStudent(a.store, session.id, twin.id);
    await sync(a, b);
    await mergeStudents(a.store, twin.id, mara.id);
    expect(await listed(await seen())).toEqual({});
    pass(1000);
    await deleteStudent(a.store, mara.id);
    const device = await seen();
    expect(await listed(device)).toEqual({
      students: [expect.objectContaining({ along: { visits: 1, payments: 0 } })],
    });
    await restoreDeleted(device.store, 'students', mara.id);
    await expectEverywhere({ merges: [{ studentId: twin.id }], attendance: [{ studentId: mara.id }] });
  });

  test('an erased student is there without their details', async () => {
    await eraseStudent(a.store, mara.id);
    await deleteStudent(a.store, mara.id);
    expect((await listed(await seen())).students).toMatchObject([{ row: { firstName: '***' } }]);
  });
});

test('a tick brings back its session', async () => {
  const mark = await markStudent(a.store, session.id, mara.id);
  await unmarkStudent(a.store, session.id, mara.id);
  await deleteSession(a.store, session.id);
  await restoreDeleted(a.store, 'attendance', mark.id);
  await expectEverywhere({ sessions: [{ status: 'held' }], attendance: [{ id: mark.id }] });
});

test('only the owner restores a group, and a programme brings its ranks', async () => {
  const group = await a.create('groups', { name: 'Kids', color: '#112233' });
  await a.store.write(firstProgramme);
  const { id } = await addProgramme(a.store, {
    name: 'Aikido',
    ranks: [{ name: 'White', color: '#ffffff', maxStripes: 0 }],
  });
  await sync(a, b);
  await deleteGroup(a.store, group.id);
  await removeProgramme(a.store, id);
  await sync(a, b);
  await expect(restoreDeleted(b.store, 'groups', group.id)).rejects.toThrow('ownerOnly');
  await restoreDeleted(a.store, 'programmes', id);
  await expectEverywhere({ groups: [], ranks: [{ name: 'White' }] });
});

test('an import that was taken back hides no earlier deletion, and a student returns with their payments', async () => {
  await deleteStudent(a.store, mara.id);
  pass(1000);
  const undo = await a.store.writeWithUndo(async (db) => {
    const names = Array.from({ length: 60 }, (_, index) => ({ firstName: `S${index}`, joinedOn: '2026-01-05' }));
    const students = await db.createAll('students', names);
    const payment = { amountMinor: 100, method: 'cash', paidOn: '2027-03-01' } as const;
    await db.createAll(
      'payments',
      students.map(({ id }) => ({ ...payment, studentId: id })),
    );
  });
  await undo();
  const { students, payments } = await listed(a, { [batchKey('payments', a.clock.now())]: 55 });
  expect(students).toMatchObject([{}, {}, {}, {}, { isLastShown: true }, { row: { id: mara.id } }]);
  expect(payments).toHaveLength(55);
  await restoreDeleted(a.store, 'students', students[0].row.id);
  expect(await a.all('payments')).toMatchObject([{ studentId: students[0].row.id }]);
});

describe('after 30 days', () => {
  test('a student is gone from the list, the notices and the file', async () => {
    const folder = await mkdtemp(join(tmpdir(), 'rollbook-deleted-'));
    onTestFinished(() => rm(folder, { recursive: true }));
    const file = join(folder, 'club.sqlite');
    ({ a, b, student: mara } = await startTestClub(server, file));
    await a.update('students', { id: mara.id, notes: 'A secret' });
    await deleteStudent(b.store, mara.id);
    await sync(b, a);
    expect(await a.notices()).toHaveLength(1);
    pass(31 * DAY);
    expect(await listed(a)).toEqual({});
    await expect(restoreDeleted(a.store, 'students', mara.id)).rejects.toThrow('noLongerKept');
    await forgetOldDeletions(a.store);
    await a.store.close();
    expect(await readFile(file, 'latin1')).not.toMatch(/Mara|A secret/);
  });

  test('an unsent deletion still goes out', async () => {
    await deleteStudent(a.store, mara.id);
    pass(31 * DAY);
    await forgetOldDeletions(a.store);
    await expectEverywhere({ students: [] });
  });

  test('a deleted occurrence stays deleted, and a restored server learns of old deletions', async () => {
    const [first] = await planFour();
    await sync(a, b);
    const restoreServer = await server.backUp(a.clubId);
    await deleteSession(a.store, first.id);
    await deleteStudent(a.store, mara.id);
    await sync(a);
    pass(31 * DAY);
    await forgetOldDeletions(a.store);
    await rollSeriesForward(a.store);
    await restoreServer();
    await expectEverywhere({ students: [] });
    for (const device of [a, b]) expect(await occurrences(device)).toHaveLength(3);
  });
});
