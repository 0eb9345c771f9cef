import { DATABASES, startTestServer } from '@rollbook/server/testing/test-server';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { markStudent, unmarkStudent } from '../attendance/actions';
import { removeInstructor } from '../club/instructors';
import { planSeries } from '../series/actions';
import { cancelSession, deleteSession } from '../sessions/actions';
import { loseAnswer, startTestClub } from '../testing/test-club';

describe.each(DATABASES)('10. A restored server loses nothing that a device still holds, on %s', (database) => {
  let server, club, a, b, student, session, restore;
  let clock = Date.now();
  beforeAll(async () => {
    server = await startTestServer({ database, now: () => (clock += 5) });
  });
  afterAll(() => server.close());
  beforeEach(async () => {
    club = await startTestClub(server);
    ({ a, b, student, session } = club);
    restore = await server.backUp(a.clubId);
  });

  const sync = async (...devices) => {
    for (const device of devices) await device.sync();
  };
  const edit = (device, fields) => device.update('students', { id: student.id, ...fields });
  const pay = (device) =>
    device.create('payments', { studentId: student.id, amountMinor: 4950, method: 'cash', paidOn: '2027-03-01' });
  const removeB = (syncer = a) =>
    removeInstructor({ id: a.clubId, call: a.call, store: a.store, syncer }, b.account.user.id);
  async function expectEverywhere(tables) {
    for (const device of await club.everywhere()) {
      for (const [table, rows] of Object.entries(tables)) expect(await device.all(table), table).toMatchObject(rows);
      expect(await device.pending()).toBe(0);
    }
  }
  const bothOrders = test.each(['a', 'b']);

  test('A cancels and syncs; the server is restored; B, with the older row, syncs first: cancelled', async () => {
    await pay(b);
    await sync(b);
    await cancelSession(a.store, session.id);
    await sync(a);
    await restore();
    await sync(b);
    await expectEverywhere({ sessions: [{ status: 'cancelled' }], payments: [{ amountMinor: 4950 }] });
    expect([...(await a.notices()), ...(await b.notices())]).toEqual([]);
  });

  test('the owner removes B; the server is restored; the owner syncs: B removed', async () => {
    await removeB();
    await restore();
    await sync(a);
    await expect(b.sync()).rejects.toMatchObject({ code: 'membership_removed' });
  });

  test('a removal that no pull had shown yet is repeated too', async () => {
    await removeB({ sync: async () => {} });
    await restore();
    await sync(a);
    await expect(b.sync()).rejects.toMatchObject({ code: 'membership_removed' });
  });

  bothOrders('a deletion and an un-mark stay, with %s first', async (first) => {
    const other = await a.create('students', { firstName: 'Ivo', joinedOn: '2026-01-05' });
    await markStudent(a.store, session.id, student.id);
    await sync(a, b);
    await a.remove('students', other.id);
    await unmarkStudent(a.store, session.id, student.id);
    await sync(a);
    await restore();
    await sync(club[first]);
    await expectEverywhere({ students: [{ firstName: 'Mara' }], attendance: [] });
  });

  bothOrders('an Undo outlives the deletion that another device holds, with %s first', async (first) => {
    await pay(a);
    await sync(a);
    await a.remove('students', student.id);
    await sync(a, b);
    await a.restore('students', student.id);
    await sync(a);
    await restore();
    await sync(club[first]);
    await expectEverywhere({ students: [{ firstName: 'Mara' }], payments: [{ amountMinor: 4950 }] });
  });

  test('an edit on the restored server keeps the other fields, and what lost is shown', async () => {
    await edit(a, { contact: '0151 111', notes: 'Asthma' });
    await sync(a);
    await restore();
    await edit(b, { contact: '0151 222' });
    await sync(b);
    await expectEverywhere({ students: [{ contact: '0151 222', notes: 'Asthma' }] });
    expect(await a.notices()).toMatchObject([{ kind: 'overruled', fields: ['contact'], row: { contact: '0151 111' } }]);
  });

  test('a payment on the restored server goes with a lost deletion, and is shown', async () => {
    await a.remove('students', student.id);
    await sync(a);
    await restore();
    await pay(b);
    await sync(b);
    await expectEverywhere({ students: [], payments: [] });
    expect(await a.notices()).toMatchObject([{ kind: 'overruled', table: 'payments', row: { amountMinor: 4950 } }]);
  });

  test('a lost mark brings back a session deleted on the restored server', async () => {
    await markStudent(a.store, session.id, student.id);
    await sync(a);
    await restore();
    await deleteSession(b.store, session.id);
    await sync(b);
    await expectEverywhere({ sessions: [{ status: 'held' }], attendance: [{ studentId: student.id }] });
  });

  bothOrders('a push replayed across the restore does not beat a later edit, with %s first', async (first) => {
    await edit(a, { contact: 'from A' });
    a.meddle('/sync/push', loseAnswer);
    await expect(a.sync()).rejects.toThrow();
    await sync(b);
    await edit(b, { contact: 'from B' });
    await sync(b);
    await restore();
    await sync(club[first]);
    await expectEverywhere({ students: [{ contact: 'from B' }] });
  });

  test('two devices make one occurrence real, each in a history that is then lost: what gave way is shown', async () => {
    const once = { rule: 'everyNDays', weekdays: [], interval: 1, endDate: null, count: 1 } as const;
    await planSeries(a.store, { title: 'Judo', startsAt: '2027-03-16T18:00', endsAt: '2027-03-16T19:00' }, once);
    await sync(a, b);
    restore = await server.backUp(a.clubId);
    const { id } = (await a.all('sessions')).find(({ lineageId }) => lineageId);
    await b.update('sessions', { id, location: 'Hall 2' });
    await sync(b);
    await restore();
    await a.update('sessions', { id, notes: 'Bring a gi' });
    await sync(a);
    await restore();
    await sync(a, b);
    expect(await b.notices()).toMatchObject([{ kind: 'overruled', row: { location: 'Hall 2' } }]);
  });

  test('rows that only the owner may write wait for the owner', async () => {
    const group = await a.create('groups', { name: 'Kids', color: '#aa0000' });
    await sync(a, b);
    await restore();
    await sync(b);
    expect(await server.db('groups').where({ id: group.id })).toEqual([]);
    await expectEverywhere({ groups: [{ name: 'Kids' }] });
  });

  test('a long offer resumes where it broke, and starts over after a second restore', async () => {
    const names = Array.from({ length: 4100 }, (_, index) => ({ name: `Visitor ${index}` }));
    await a.store.write((db) => db.createAll('visitors', names));
    await sync(a);
    const breakSecondBatch = async () => {
      a.meddle('/sync/offer', (send) => send());
      a.meddle('/sync/offer', loseAnswer);
      await expect(a.sync()).rejects.toThrow();
    };
    await restore();
    await breakSecondBatch();
    await restore();
    await expect(a.sync()).resolves.toBeUndefined();
    await restore();
    await breakSecondBatch();
    a.requests.length = 0;
    await sync(a, b);
    expect(a.requests.filter(({ url }) => url.includes('/sync/offer'))).toHaveLength(2);
    expect(await b.all('visitors')).toHaveLength(4100);
  });

  test('a stamp from the far future is rejected', async () => {
    const row = { ...(await b.find('students', student.id)), firstName: 'Forged', updatedAt: clock * 2 };
    const answer = await b.call('POST', `/sync/offer?clubId=${b.clubId}`, {
      changes: { students: { updated: [row] } },
    });
    expect(answer.rejected).toEqual([{ table: 'students', id: student.id, reason: 'badStamps' }]);
    await expectEverywhere({ students: [{ firstName: 'Mara' }] });
  });
});
