import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { TABLE_NAMES } from '@rollbook/core/tables/tables';
import { DATABASES, startTestServer } from '@rollbook/server/testing/test-server';
import { afterAll, beforeAll, beforeEach, describe, expect, onTestFinished, test } from 'vitest';
import { markStudent } from '../attendance/actions';
import { loseAnswer, startTestClub, TestDevice } from '../testing/test-club';

describe.each(DATABASES)('the sync contract on %s', (database) => {
  let server, club, a, b, student, session;
  beforeAll(async () => {
    server = await startTestServer({ database });
  });
  afterAll(() => server.close());
  beforeEach(async () => {
    club = await startTestClub(server);
    ({ a, b, student, session } = club);
  });

  const newStudent = (firstName) => ({ firstName, joinedOn: '2027-01-04' });
  const pushesOf = (device) => device.requests.filter(({ url }) => url.includes('/sync/push'));

  test('1. Saved means saved: pending rows outlive a restart', async () => {
    const folder = mkdtempSync(join(tmpdir(), 'rollbook-'));
    onTestFinished(() => rmSync(folder, { recursive: true }));
    const onDisk = await startTestClub(server, join(folder, 'club.db'));
    await markStudent(onDisk.a.store, onDisk.session.id, onDisk.student.id);
    await onDisk.a.restart();
    expect(await onDisk.a.pending()).toBe(2);
    for (const device of await onDisk.everywhere()) expect(await device.all('attendance')).toHaveLength(1);
  });

  test('1. Saved means saved: an action that fails leaves nothing behind', async () => {
    await expect(markStudent(a.store, session.id, crypto.randomUUID())).rejects.toThrow('gone');
    expect(await a.find('sessions', session.id)).toMatchObject({ status: 'planned' });
    expect(await a.pending()).toBe(0);
  });

  test('2. No pull misses a row, with eight writers at once', async () => {
    let writing = 8;
    const writers = Array.from({ length: writing }, async (_, writer) => {
      for (let index = 0; index < 15; index++) {
        const created = [{ id: crypto.randomUUID(), ...newStudent(`${writer}.${index}`) }];
        await a.call('POST', `/sync/push?clubId=${a.clubId}`, { changes: { students: { created } } });
      }
      writing--;
    });
    while (writing > 0) await b.sync();
    await Promise.all(writers);
    await b.sync();
    expect(await b.all('students')).toHaveLength(121);
  });

  test('3. Both ways are paged, and a broken pull resumes where it stopped', async () => {
    await a.store.write(async (db) => {
      const students = await db.createAll(
        'students',
        Array.from({ length: 2600 }, (_, index) => newStudent(`S${index}`)),
      );
      await db.createAll(
        'payments',
        students.map(({ id }) => ({ studentId: id, amountMinor: 1, method: 'cash', paidOn: '2027-01-04' })),
      );
    });
    a.requests.length = 0;
    await a.sync();
    const sizes = pushesOf(a).map(
      ({ body }) => Object.values(body.changes).flatMap((lists) => Object.values(lists).flat()).length,
    );
    expect(sizes).toEqual([2000, 2000, 1200]);
    expect(await a.notices()).toEqual([]);

    const fresh = await TestDevice.open(server, a.account, a.clubId);
    fresh.meddle('lastPulledAt=5000', loseAnswer);
    await expect(fresh.sync()).rejects.toThrow();
    // While the download is broken off, a row that has arrived changes, and this device deletes another's student.
    const [changed, orphaned] = await fresh.store.read((db) =>
      db.query('SELECT id, studentId FROM paymentsArriving LIMIT 2'),
    );
    await a.update('payments', { id: changed.id, amountMinor: 2 });
    await a.sync();
    await fresh.remove('students', orphaned.studentId);
    fresh.requests.length = 0;
    await fresh.sync();
    expect(fresh.requests[0].url).toContain('lastPulledAt=5000');
    await fresh.restore('students', orphaned.studentId);
    await fresh.sync();
    await a.sync();
    expect(await fresh.all('payments')).toHaveLength(2600);
    expect(await fresh.all('payments')).toEqual(await a.all('payments'));
  }, 30_000);

  test('4. Last write wins, and no other field is lost to it', async () => {
    await a.update('students', { id: student.id, contact: '555 0100', lastName: 'from A' });
    await b.update('students', { id: student.id, notes: 'Left knee', lastName: 'from B' });
    // A gets in between B's pull and B's push.
    b.meddle('/sync/push', async (send) => {
      await a.sync();
      const response = await send();
      expect(response.status).toBe(409);
      return response;
    });
    await b.sync();
    for (const device of await club.everywhere()) {
      expect(await device.find('students', student.id)).toMatchObject({
        contact: '555 0100',
        notes: 'Left knee',
        lastName: 'from B',
      });
    }
  });

  test('5. A repeated push changes nothing', async () => {
    const { id } = await a.create('students', newStudent('Jun'));
    a.meddle('/sync/push', loseAnswer);
    await expect(a.sync()).rejects.toThrow();
    await b.sync();
    await b.remove('students', id);
    await b.sync();
    for (const device of await club.everywhere()) expect(await device.find('students', id)).toBeNull();
    const [first, repeat] = pushesOf(a).slice(-2);
    expect(repeat).toEqual(first);
  });

  test('5. An edit made during a push stays pending, even one that takes the first back', async () => {
    await a.update('students', { id: student.id, notes: 'A slip' });
    a.meddle('/sync/push', async (send) => {
      await a.update('students', { id: student.id, notes: null });
      expect(await a.pending()).toBe(1);
      return send();
    });
    for (const device of await club.everywhere())
      expect(await device.find('students', student.id)).toMatchObject({ notes: null });
  });

  test('6. Deletion wins, takes the rest of a student along, and leaves a notice naming them', async () => {
    await markStudent(a.store, session.id, student.id);
    await club.everywhere();
    await a.remove('students', student.id);
    expect(await a.pending()).toBe(1);
    await b.update('students', { id: student.id, notes: 'Too late' });
    await b.create('payments', { studentId: student.id, amountMinor: 1, method: 'cash', paidOn: '2027-01-04' });
    for (const device of await club.everywhere()) {
      for (const table of ['students', 'attendance', 'payments']) expect(await device.all(table)).toEqual([]);
    }
    expect(await b.notices()).toMatchObject([{ kind: 'deleted', table: 'students', row: { firstName: 'Mara' } }]);
    expect(await a.notices()).toEqual([]);
  });

  test('6. Undoing an unsent deletion just cancels it', async () => {
    await markStudent(a.store, session.id, student.id);
    await a.sync();
    await a.remove('students', student.id);
    await a.restore('students', student.id);
    expect(await a.pending()).toBe(0);
    expect(await a.all('attendance')).toHaveLength(1);
  });

  test('7. Attendance is added, never overwritten', async () => {
    await markStudent(a.store, session.id, student.id);
    await markStudent(b.store, session.id, student.id);
    for (const device of await club.everywhere())
      expect(await device.all('attendance')).toMatchObject([{ markedBy: a.account.user.id }]);
  });

  test('9. One bad row blocks nothing, and is set aside with its reason', async () => {
    const good = await b.create('students', newStudent('Jun'));
    await b.update('students', { id: student.id, notes: 'Left knee' });
    // As an app with looser rules than the server's would have stored it.
    await b.store.maintain((tx) =>
      tx.query('UPDATE students SET firstName = ? WHERE id = ?', ['x'.repeat(61), student.id]),
    );
    for (const device of await club.everywhere()) {
      expect(await device.find('students', good.id)).not.toBeNull();
      expect(await device.find('students', student.id)).toMatchObject({ firstName: 'Mara', notes: null });
    }
    expect(await b.notices()).toMatchObject([
      { kind: 'setAside', change: 'update', reason: 'firstName: tooLong:60', row: { notes: 'Left knee' } },
    ]);
  });

  test('a device holds the stamps that the server gave, before their echo arrives', async () => {
    await markStudent(a.store, session.id, student.id);
    await a.update('students', { id: student.id, notes: 'Left knee' });
    a.meddle('/sync/push', (send) => {
      a.meddle('/sync/pull', loseAnswer);
      return send();
    });
    await expect(a.sync()).rejects.toThrow();
    await b.sync();
    for (const table of TABLE_NAMES) expect(await a.all(table), table).toEqual(await b.all(table));
  });
});
