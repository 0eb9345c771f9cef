import { PERSONAL_TABLES } from '@rollbook/core/students/erasure';
import { LENGTHS } from '@rollbook/core/tables/fields';
import { ALL_TIME } from '@rollbook/core/time/days';
import { DATABASES, startTestServer } from '@rollbook/server/testing/test-server';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { markStudent } from '../attendance/actions';
import { listDeleted } from '../deleted/queries';
import { waiveMonth } from '../dues/waivers';
import { editFamily, startFamily } from '../families/actions';
import { putOnPlan } from '../plans/enrolments';
import { pauseFees } from '../plans/pauses';
import { addPlan } from '../plans/plans';
import { attendanceByDay, incomeByDay } from '../reports/queries';
import { startTestClub } from '../testing/test-club';
import { deleteStudent, editStudent } from './actions';
import { eraseStudent } from './erase';
import { mergeStudents } from './merge';
import { listStudents } from './queries';

describe.each(DATABASES)('on %s', (database) => {
  let server, club, a, b, mara, twin, sessions;
  beforeAll(async () => {
    server = await startTestServer({ database });
  });
  afterAll(() => server.close());

  const pay = (device, { id }, amountMinor, note = null) =>
    device.create('payments', { studentId: id, amountMinor, note, method: 'cash', paidOn: '2027-03-01' });
  const sync = async (...devices) => {
    for (const device of devices) await device.sync();
  };

  // Mara attended sessions 0 and 1, and her duplicate 1 and 2.
  beforeEach(async () => {
    club = await startTestClub(server);
    ({ a, b, student: mara } = club);
    twin = await a.create('students', {
      firstName: 'Marah',
      contact: '0151 secret',
      alert: 'secret asthma',
      joinedOn: '2025-09-01',
    });
    const times = (day) => ({ title: 'Class', startsAt: `2027-03-0${day}T18:00`, endsAt: `2027-03-0${day}T19:00` });
    sessions = await a.store.write((db) => db.createAll('sessions', [1, 2, 3, 4].map(times)));
    for (const [index, { id }] of [
      [0, mara],
      [1, mara],
      [1, twin],
      [2, twin],
    ]) {
      await markStudent(a.store, sessions[index].id, id);
    }
    await pay(a, mara, 100);
    await pay(a, twin, 200, 'secret note');
    await sync(a, b);
  });

  async function histories(device) {
    const [marks, payments] = [await device.all('attendance'), await device.all('payments')];
    const result = {};
    for (const { id, firstName } of await device.store.read(listStudents)) {
      result[firstName] = {
        attended: marks
          .flatMap((mark) => (mark.studentId === id ? sessions.findIndex((s) => s.id === mark.sessionId) : []))
          .sort(),
        paid: payments.flatMap((payment) => (payment.studentId === id ? payment.amountMinor : [])).sort(),
      };
    }
    return result;
  }
  async function expectEverywhere(expected) {
    for (const device of await club.everywhere()) expect(await histories(device)).toEqual(expected);
  }
  const bothOrders = test.each(['a', 'b']);

  describe('merging', () => {
    test('keeps both histories without double marks, and Undo parts them again', async () => {
      const before = await histories(a);
      const undo = await mergeStudents(a.store, twin.id, mara.id);
      await expectEverywhere({ Mara: { attended: [0, 1, 2], paid: [100, 200] } });
      expect(await b.find('students', mara.id)).toMatchObject({
        contact: '0151 secret',
        alert: 'secret asthma',
        joinedOn: '2025-09-01',
      });
      await undo();
      await expectEverywhere(before);
    });

    test('puts a must-see note that has no room beside the other into the notes', async () => {
      const long = 'Knee. '
        .repeat(40)
        .slice(0, LENGTHS.line - 1)
        .trim();
      await editStudent(a.store, mara, { alert: long });
      await mergeStudents(a.store, twin.id, mara.id);
      expect(await a.find('students', mara.id)).toMatchObject({ alert: long, notes: 'secret asthma' });
    });

    bothOrders('is followed by entries that arrive late, with %s first', async (first) => {
      await markStudent(b.store, sessions[0].id, twin.id);
      await markStudent(b.store, sessions[3].id, twin.id);
      await pay(b, twin, 300);
      await mergeStudents(a.store, twin.id, mara.id);
      await sync(club[first]);
      await expectEverywhere({ Mara: { attended: [0, 1, 2, 3], paid: [100, 200, 300] } });
    });

    test('in opposite directions on two devices leaves one active student with everything', async () => {
      await mergeStudents(a.store, twin.id, mara.id);
      await mergeStudents(b.store, mara.id, twin.id);
      await expectEverywhere({ Mara: { attended: [0, 1, 2], paid: [100, 200] } });
      expect(await a.find('students', mara.id)).toMatchObject({ status: 'active' });
    });

    test('into a student whom a colleague has deleted is called off', async () => {
      await mergeStudents(a.store, twin.id, mara.id);
      await deleteStudent(b.store, mara.id);
      await sync(b);
      await expectEverywhere({ Marah: { attended: [1, 2], paid: [200] } });
    });
  });

  describe('erasing', () => {
    const totals = (device) =>
      device.store.read((db) => Promise.all([attendanceByDay(db, ALL_TIME), incomeByDay(db, ALL_TIME)]));

    async function expectNoTrace() {
      const stored = [];
      for (const device of await club.everywhere()) {
        const tables = await device.store.read((db) => db.query("SELECT name FROM sqlite_master WHERE type = 'table'"));
        for (const { name } of tables) stored.push(await device.store.read((db) => db.query(`SELECT * FROM ${name}`)));
      }
      for (const table of PERSONAL_TABLES) stored.push(await server.db(table).where({ clubId: a.clubId }));
      expect(JSON.stringify(stored)).toContain('***');
      expect(JSON.stringify(stored)).not.toMatch(/Marah|secret/);
    }

    bothOrders('beats pending edits and keeps the totals, with %s first', async (first) => {
      await editStudent(b.store, twin, { notes: 'secret allergy' });
      await pay(b, twin, 300, 'secret cheque');
      const before = await totals(b);
      await eraseStudent(a.store, twin.id);
      await sync(club[first]);
      await expectNoTrace();
      expect(await totals(a)).toEqual(before);
    });

    bothOrders('reaches a deleted copy, with %s first', async (first) => {
      await deleteStudent(b.store, twin.id);
      await eraseStudent(a.store, twin.id);
      await sync(club[first]);
      await expectNoTrace();
    });

    test('survives a server restore, and reaches a merged duplicate', async () => {
      await mergeStudents(a.store, twin.id, mara.id);
      await sync(a, b);
      const restore = await server.backUp(a.clubId);
      await eraseStudent(a.store, mara.id);
      await sync(a);
      await restore();
      await sync(b);
      await expectNoTrace();
    });

    bothOrders('takes reasons, and the payer of a family with nobody else, with %s first', async (first) => {
      const { id: planId } = await addPlan(a.store, { name: 'Adults', kind: 'recurring', amountMinor: 5000 });
      await putOnPlan(a.store, [twin.id], { planId, amountMinor: 100, reason: 'secret hardship' });
      await pauseFees(a.store, twin.id, { fromMonth: '2027-04', reason: 'secret illness' });
      const family = await startFamily(a.store, { payerName: 'A secret parent', contact: 'secret' }, [twin.id]);
      await sync(a, b);
      await waiveMonth(b.store, twin.id, '2027-03', 'secret favour');
      await editFamily(b.store, family, { payerName: 'A secret uncle', contact: 'secret number' });
      await eraseStudent(a.store, twin.id);
      await sync(club[first]);
      await expectNoTrace();
      expect(await b.find('students', twin.id)).toMatchObject({ leftOn: '2027-03-15' });
      expect(await b.store.read(listDeleted)).toEqual([]);
    });

    test('leaves the payer to a sibling', async () => {
      const family = await startFamily(a.store, { payerName: 'Rita', contact: '0151' }, [twin.id, mara.id]);
      await eraseStudent(a.store, twin.id);
      for (const device of await club.everywhere()) expect(await device.all('families')).toMatchObject([family]);
    });

    test('beats a page that was already on its way, so that a merge can still be followed', async () => {
      await editStudent(b.store, twin, { notes: 'secret allergy' });
      await mergeStudents(b.store, twin.id, mara.id);
      await sync(b);
      await pay(a, twin, 300);
      a.meddle('pull', async (send) => {
        const answer = await send();
        await eraseStudent(a.store, twin.id);
        return answer;
      });
      a.meddle('push', async (send) => {
        expect(await a.find('students', twin.id)).toMatchObject({ firstName: '***', notes: null });
        return send();
      });
      await sync(a);
      await expectEverywhere({ Mara: { attended: [0, 1, 2], paid: [100, 200, 300] } });
    });

    test('reaches the server for a row that was theirs only on this device', async () => {
      const { id } = await pay(a, mara, 300, 'secret loan');
      await sync(a, b);
      const moveTo = (student) => a.store.write((db) => db.update('payments', { id, studentId: student.id }));
      await moveTo(twin);
      await eraseStudent(a.store, twin.id);
      await moveTo(mara);
      await expectNoTrace();
    });

    test('refuses new details, where the server would drop them unseen', async () => {
      await eraseStudent(a.store, twin.id);
      await expect(pay(a, twin, 300, 'A note')).rejects.toMatchObject({ problem: 'detailsErased', field: 'note' });
    });
  });
});
