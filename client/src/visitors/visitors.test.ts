import { enrolmentId, planPriceId, studentIdOfVisitor } from '@rollbook/core/ids';
import { DATABASES, startTestServer } from '@rollbook/server/testing/test-server';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { addVisitor, markStudent } from '../attendance/actions';
import { listDeleted } from '../deleted/queries';
import { ledgersOf } from '../dues/accounts';
import { deleteStudent } from '../students/actions';
import { eraseStudent } from '../students/erase';
import { mergeStudents } from '../students/merge';
import { addNotices, listNotices } from '../sync/notices';
import { startTestClub } from '../testing/test-club';
import { deleteVisitor, editVisitor, makeStudent } from './actions';
import { countRecentVisitors, listVisitors } from './queries';

const IVO = { name: 'Ivo van Zyl', contact: 'ivo@example.org' };

describe.each(DATABASES)('on %s', (database) => {
  let server, club, a, b, sessions, visitorId, studentId;
  beforeAll(async () => {
    server = await startTestServer({ database });
  });
  afterAll(() => server.close());

  const pay = (device, paidOn) => device.create('payments', { visitorId, amountMinor: 1500, method: 'cash', paidOn });
  const listed = (device) => device.store.read(listVisitors);
  const markedAs = async (device) => (await device.all('attendance')).map((mark) => mark.studentId ?? mark.visitorId);
  const deletedMarks = async (device) =>
    (await device.store.read(listDeleted)).filter(({ kind }) => kind === 'attendance');

  // Ivo came long ago, and again this month, when he paid.
  beforeEach(async () => {
    club = await startTestClub(server);
    ({ a, b } = club);
    const times = (day) => ({ title: 'Class', startsAt: `${day}T18:00`, endsAt: `${day}T19:00` });
    const days = ['2026-05-04', '2027-03-02', '2027-03-03'];
    sessions = await a.store.write((db) => db.createAll('sessions', days.map(times)));
    await addVisitor(a.store, sessions[0].id, IVO);
    ({ visitorId } = await addVisitor(a.store, sessions[1].id, IVO));
    studentId = studentIdOfVisitor(visitorId);
    await pay(a, '2027-03-02');
    await club.everywhere();
  });

  test('a visitor becomes a student with their visits and payments, and Undo takes it all back', async () => {
    const [before] = await listed(a);
    expect(before).toMatchObject({ ...IVO, visits: [{ id: sessions[1].id }, { id: sessions[0].id }] });
    const undo = await makeStudent(a.store, visitorId);
    for (const device of await club.everywhere()) {
      const student = { firstName: 'Ivo', lastName: 'van Zyl', contact: IVO.contact, joinedOn: '2027-03-02' };
      expect(await device.find('students', studentId)).toMatchObject(student);
      expect(await markedAs(device)).toEqual([studentId, studentId]);
      expect(await device.all('payments')).toMatchObject([{ studentId, visitorId: null }]);
      expect([await listed(device), await deletedMarks(device)]).toEqual([[], []]);
    }
    await undo();
    for (const device of await club.everywhere()) {
      expect(await device.all('students')).toHaveLength(1);
      expect(await listed(device)).toMatchObject([{ ...IVO, visits: before.visits, payments: [{ visitorId }] }]);
    }
  });

  test('an Undo before any sync leaves the marks as the server has them', async () => {
    const before = await a.all('attendance');
    await (await makeStudent(a.store, visitorId))();
    for (const device of await club.everywhere()) expect(await device.all('attendance')).toEqual(before);
  });

  test('a student who is made again after an unsent Undo has the same entries on every device', async () => {
    const undo = await makeStudent(a.store, visitorId);
    await markStudent(a.store, sessions[2].id, studentId);
    await a.sync();
    await undo();
    await makeStudent(a.store, visitorId);
    for (const device of await club.everywhere()) expect(await markedAs(device)).toEqual([studentId, studentId]);
    expect(await deletedMarks(a)).toMatchObject([{ latest: [{ row: { sessionId: sessions[2].id } }] }]);
  });

  test('two devices make one student, who keeps what either has entered', async () => {
    await makeStudent(a.store, visitorId);
    await a.update('students', { id: studentId, birthDate: '2001-02-03' });
    await makeStudent(b.store, visitorId);
    await b.update('students', { id: studentId, notes: 'Southpaw' });
    for (const device of await club.everywhere()) {
      expect(await device.all('students')).toHaveLength(2);
      expect(await device.find('students', studentId)).toMatchObject({ birthDate: '2001-02-03', notes: 'Southpaw' });
      expect([await markedAs(device), await device.notices()]).toEqual([[studentId, studentId], []]);
    }
  });

  test('entries made offline follow a visitor who has joined, with no double mark', async () => {
    await addVisitor(b.store, sessions[2].id, IVO);
    await addVisitor(b.store, club.session.id, IVO);
    await pay(b, '2027-03-03');
    await makeStudent(a.store, visitorId);
    await markStudent(a.store, sessions[2].id, studentId);
    for (const device of await club.everywhere()) {
      expect(await markedAs(device)).toEqual(Array(4).fill(studentId));
      expect(await device.all('payments')).toMatchObject([{ studentId }, { studentId }]);
    }
  });

  test('someone who is already a student gets one mark where both had one', async () => {
    const { id } = club.student;
    await markStudent(a.store, sessions[1].id, id);
    await makeStudent(a.store, visitorId, id);
    expect(await markedAs(a)).toEqual([id, id]);
    expect(await a.all('students')).toMatchObject([{ contact: IVO.contact, joinedOn: club.student.joinedOn }]);
  });

  test('a visitor stays one if a colleague has deleted the student that they were said to be', async () => {
    await deleteStudent(a.store, club.student.id);
    await makeStudent(b.store, visitorId, club.student.id);
    for (const device of await club.everywhere())
      expect(await listed(device)).toMatchObject([{ ...IVO, visits: [{}, {}], payments: [{}] }]);
  });

  test('a late visit outlives the deletion of the student', async () => {
    await makeStudent(a.store, visitorId);
    await deleteStudent(a.store, studentId);
    await addVisitor(b.store, sessions[2].id, IVO);
    for (const device of await club.everywhere())
      expect(await listed(device)).toMatchObject([{ name: IVO.name, visits: [{ id: sessions[2].id }] }]);
  });

  test('marks with only a name are listed, corrected and deleted like any visitor', async () => {
    for (const [index, visitorName] of ['Noor', 'noor'].entries())
      await a.create('attendance', { sessionId: sessions[index + 1].id, isVisitor: true, visitorName });
    const [noor] = await listed(a);
    expect([noor.visits.length, await a.store.read(countRecentVisitors)]).toEqual([2, 2]);
    const now = a.clock.now();
    a.clock.set('2027-06-01');
    expect(await a.store.read(countRecentVisitors)).toBe(0);
    a.clock.set(now);
    await club.everywhere();
    await editVisitor(a.store, noor, { name: 'Noor Ali', contact: null });
    for (const device of await club.everywhere()) {
      expect(await listed(device)).toMatchObject([{ name: 'Noor Ali', visits: noor.visits }, IVO]);
      expect(await deletedMarks(device)).toEqual([]);
    }
    const undo = await deleteVisitor(a.store, noor.id);
    expect(await listed(a)).toMatchObject([IVO]);
    await undo();
    expect(await listed(a)).toMatchObject([{ visits: noor.visits }, IVO]);
  });

  test.each([
    ['erasing', () => eraseStudent(b.store, studentId)],
    ['deleting', () => deleteStudent(b.store, studentId)],
    [
      'merging and erasing',
      () => mergeStudents(b.store, studentId, club.student.id).then(() => eraseStudent(b.store, club.student.id)),
    ],
  ])('%s the student leaves no name in a visitor or a mark', async (_, remove) => {
    const visitorName = IVO.name;
    await a.create('attendance', { sessionId: sessions[2].id, isVisitor: true, visitorName });
    await club.everywhere();
    const [nameOnly] = await listed(a);
    await makeStudent(a.store, visitorId);
    await makeStudent(a.store, nameOnly.id, studentId);
    await club.everywhere();
    await remove();
    const stored = [];
    for (const device of await club.everywhere()) {
      const graves = await device.store.read((db) => db.query("SELECT row FROM graves WHERE tableName <> 'students'"));
      stored.push(graves, await device.all('visitors'), await device.all('attendance'));
    }
    for (const table of ['visitors', 'attendance']) stored.push(await server.db(table).where({ clubId: a.clubId }));
    expect(JSON.stringify(stored)).not.toMatch(/Zyl|ivo@/);
  });

  test('erasing the student leaves no name in a notice from their time as a visitor, on any device', async () => {
    const mark = (sessionId, visitorName) => a.create('attendance', { sessionId, isVisitor: true, visitorName });
    await mark(sessions[2].id, IVO.name);
    const [nameOnly] = await listed(a);
    await mark(sessions[2].id, 'Una Other');
    await a.create('payments', { visitorId, amountMinor: 900, method: 'cash', paidOn: '2027-03-03', note: 'Mr Zyl' });
    await club.everywhere();
    for (const device of [a, b]) {
      for (const table of ['visitors', 'attendance', 'payments']) {
        const notices = (await device.all(table)).map((row) => ({ kind: 'overruled', table, row, fields: [] }));
        await device.store.maintain((tx) => addNotices(tx, notices));
      }
    }
    await makeStudent(a.store, visitorId);
    await makeStudent(a.store, nameOnly.id, studentId);
    await club.everywhere();
    await eraseStudent(b.store, studentId);
    await club.everywhere();
    for (const device of [a, b]) {
      const notices = await device.store.read(listNotices);
      expect(JSON.stringify(notices)).not.toMatch(/Zyl|ivo@/);
      expect(JSON.stringify(notices)).toContain('Una Other');
      expect(notices.filter(({ table }) => table === 'payments')).toHaveLength(2);
    }
  });

  test.each([
    [{ kind: 'recurring', everyMonths: 1 }, 1000],
    [{ kind: 'dropIn' }, 0],
  ])('a drop-in is no credit on a plan, and its class is not charged again: %o', async (terms, owedMinor) => {
    await makeStudent(a.store, visitorId);
    const plan = await a.create('feePlans', { name: 'Adults', ...terms });
    const from = { planId: plan.id, fromMonth: '2027-03' };
    await a.create('planPrices', { ...from, id: planPriceId(plan.id, '2027-03'), amountMinor: 1000 });
    await a.create('enrolments', { ...from, id: enrolmentId(studentId, '2027-03'), studentId });
    expect((await a.store.read(ledgersOf)).get(studentId)).toMatchObject({ owedMinor, creditMinor: 0 });
  });
});
