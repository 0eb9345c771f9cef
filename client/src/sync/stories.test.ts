import { DATABASES, startTestServer } from '@rollbook/server/testing/test-server';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { markStudent, unmarkStudent } from '../attendance/actions';
import {
  cancelSession,
  deleteSession,
  editSession,
  markHeld,
  reopenSession,
  restoreSession,
} from '../sessions/actions';
import { loseAnswer, startTestClub } from '../testing/test-club';

describe.each(DATABASES)('two-device stories on %s', (database) => {
  let server, club, a, b, student, session;
  beforeAll(async () => {
    server = await startTestServer({ database });
  });
  afterAll(() => server.close());
  beforeEach(async () => {
    club = await startTestClub(server);
    ({ a, b, student, session } = club);
  });

  const mark = (device) => markStudent(device.store, session.id, student.id);
  const unmark = (device) => unmarkStudent(device.store, session.id, student.id);
  const pay = (device) =>
    device.create('payments', { studentId: student.id, amountMinor: 4950, method: 'cash', paidOn: '2027-03-01' });
  const marked = () => [{ sessionId: session.id, studentId: student.id }];
  async function expectEverywhere(tables) {
    for (const device of await club.everywhere()) {
      for (const [table, rows] of Object.entries(tables)) expect(await device.all(table), table).toMatchObject(rows);
      expect(await device.pending()).toBe(0);
    }
  }

  test('A un-marks, syncs, marks again, syncs: marked', async () => {
    await mark(a);
    await a.sync();
    await unmark(a);
    await expectEverywhere({ attendance: [] });
    await mark(a);
    await expectEverywhere({ attendance: marked() });
  });

  test('A marks and syncs; B marks and un-marks the same student: marked', async () => {
    await mark(a);
    await a.sync();
    await mark(b);
    await unmark(b);
    await expectEverywhere({ attendance: marked() });
  });

  test('A marks; B deletes that session and syncs first: the session and the mark', async () => {
    await mark(a);
    await deleteSession(b.store, session.id);
    await b.sync();
    await expectEverywhere({ sessions: [{ id: session.id, status: 'held' }], attendance: marked() });
  });

  test('A marks and syncs first; B deletes that session: the session and the mark', async () => {
    await mark(a);
    await deleteSession(b.store, session.id);
    await a.sync();
    await expectEverywhere({ sessions: [{ id: session.id, status: 'held' }], attendance: marked() });
  });

  test('A records a payment and syncs; B deletes the student, syncs, and undoes it: the student with the payment', async () => {
    await pay(a);
    await a.sync();
    await b.remove('students', student.id);
    await b.sync();
    expect(await b.all('payments')).toEqual([]);
    await b.restore('students', student.id);
    await expectEverywhere({ students: [{ id: student.id }], payments: [{ amountMinor: 4950 }] });
  });

  test('B cancels and syncs; A takes the roll: cancelled, with the marks kept', async () => {
    await cancelSession(b.store, session.id);
    await b.sync();
    await mark(a);
    await expectEverywhere({ sessions: [{ status: 'cancelled' }], attendance: marked() });
    await restoreSession(a.store, session.id);
    await editSession(b.store, session.id, { notes: 'Heating was off' });
    await b.sync();
    await expectEverywhere({ sessions: [{ status: 'held', notes: 'Heating was off' }] });
  });

  test('A moves the start to 19:30, B the end to 19:00: one valid pair of times', async () => {
    await editSession(a.store, session.id, { startsAt: '2027-03-15T19:30' });
    await editSession(b.store, session.id, { endsAt: '2027-03-15T19:00' });
    await expectEverywhere({ sessions: [{ startsAt: '2027-03-15T18:00', endsAt: '2027-03-15T19:00' }] });
  });

  test("A's push lands but its answer is lost; B edits the same field and syncs: B's value", async () => {
    await a.update('students', { id: student.id, contact: 'from A' });
    a.meddle('/sync/push', loseAnswer);
    await expect(a.sync()).rejects.toThrow();
    await b.sync();
    await b.update('students', { id: student.id, contact: 'from B' });
    await b.sync();
    await expectEverywhere({ students: [{ contact: 'from B' }] });
  });

  test('A reopens a held session while B marks: held', async () => {
    await markHeld(a.store, session.id);
    await club.everywhere();
    await mark(b);
    await reopenSession(a.store, session.id);
    await expectEverywhere({ sessions: [{ status: 'held' }], attendance: marked() });
  });

  test('A un-marks; B un-marks, syncs, marks again and syncs: marked', async () => {
    await mark(a);
    await club.everywhere();
    await unmark(a);
    for (const step of [unmark, mark]) {
      await step(b);
      await b.sync();
    }
    await expectEverywhere({ attendance: marked() });
  });

  test('A undoes a deletion while it is being pushed: the student with all that was theirs', async () => {
    await pay(a);
    await mark(a);
    await a.sync();
    await a.remove('students', student.id);
    a.meddle('/sync/push', async (send) => {
      await a.restore('students', student.id);
      return send();
    });
    await expectEverywhere({ students: [{ id: student.id }], payments: [{ amountMinor: 4950 }], attendance: marked() });
  });

  test('A deletes a new student while their creation is being pushed: deleted', async () => {
    const { id } = await a.create('students', { firstName: 'Jun', joinedOn: '2027-03-15' });
    a.meddle('/sync/push', async (send) => {
      await a.remove('students', id);
      return send();
    });
    await expectEverywhere({ students: [{ id: student.id }] });
  });

  test('A un-marks, then deletes the student; B restores the student: not marked', async () => {
    await mark(a);
    await pay(a);
    await club.everywhere();
    await unmark(a);
    await a.sync();
    await a.remove('students', student.id);
    await club.everywhere();
    await b.restore('students', student.id);
    await expectEverywhere({ students: [{ id: student.id }], payments: [{ amountMinor: 4950 }], attendance: [] });
  });

  describe.each(['a', 'b'])('A moves a payment to another student, and %s syncs first', (first) => {
    let other;
    beforeEach(async () => {
      other = await a.create('students', { firstName: 'Ivo', joinedOn: '2026-01-05' });
      const { id } = await pay(a);
      await club.everywhere();
      await a.update('payments', { id, studentId: other.id });
    });

    test('B deletes the earlier payer: kept if the move arrived first', async () => {
      await b.remove('students', student.id);
      await club[first].sync();
      await expectEverywhere({ payments: first === 'a' ? [{ studentId: other.id }] : [] });
    });

    test('B deletes the new payer: back with the earlier one, unless the move arrived first', async () => {
      await b.remove('students', other.id);
      await club[first].sync();
      await expectEverywhere({ payments: first === 'b' ? [{ studentId: student.id }] : [] });
    });

    test('A then deletes the new payer: deleted', async () => {
      await a.remove('students', other.id);
      await club[first].sync();
      await expectEverywhere({ payments: [] });
    });
  });
});
