import { markId } from '@rollbook/core/ids';
import { linksTo } from '@rollbook/core/tables/tables';
import { expect, test } from 'vitest';
import { waiveMonth } from '../dues/waivers';
import { startFamily } from '../families/actions';
import { putOnPlan } from '../plans/enrolments';
import { pauseFees } from '../plans/pauses';
import { addPlan } from '../plans/plans';
import { addTestBelts } from '../testing/test-belts';
import { testStore } from '../testing/test-store';
import { exportStudentData } from './student-data';

test('a student’s data holds all of their rows, and nothing of classmates or instructors', async () => {
  const store = await testStore();
  const { blue } = await addTestBelts(store);
  const [ana, ben] = await store.write(async (db) => {
    const { id: sessionId } = await db.create('sessions', {
      title: 'Evening class',
      startsAt: '2027-03-01T18:00',
      endsAt: '2027-03-01T19:00',
      notes: 'Benedikt hurt his knee',
    });
    const students = await db.createAll(
      'students',
      ['Ana', 'Benedikt'].map((firstName) => ({ firstName, joinedOn: '2027-01-01' })),
    );
    for (const { id: studentId, firstName } of students) {
      await db.create('attendance', { id: markId(studentId, sessionId), studentId, sessionId });
      await db.create('promotions', { studentId, toRankId: blue.id, date: '2027-03-01', note: firstName });
      await db.create('payments', { studentId, amountMinor: 4950, method: 'cash', paidOn: '2027-03-01' });
    }
    return students.map(({ id }) => id);
  });
  const { id: planId } = await addPlan(store, { name: 'Monthly', kind: 'recurring', amountMinor: 5000 });
  await startFamily(store, { payerName: 'Benedikt’s father', contact: 'Benedikt’s home' }, [ana, ben]);
  for (const [id, reason] of [
    [ana, 'Ana'],
    [ben, 'Benedikt'],
  ]) {
    await putOnPlan(store, [id], { planId, amountMinor: 4000, reason });
    await pauseFees(store, id, { fromMonth: '2027-05', reason });
    await waiveMonth(store, id, '2027-03', reason);
  }

  const file = await store.read((db) => exportStudentData(db, String(ana)));
  const text = new TextDecoder().decode(file.bytes);
  const record = JSON.parse(text);
  expect(file.name).toBe('Ana 2027-03-15.json');
  expect(record).toMatchObject({
    students: [{ firstName: 'Ana' }],
    attendance: [{ studentId: ana }],
    promotions: [{ note: 'Ana' }],
    payments: [{ amountMinor: 4950, currency: 'EUR' }],
    feePlans: [{ name: 'Monthly' }],
    enrolments: [{ planId, amountMinor: 4000 }],
    pauses: [{ reason: 'Ana' }],
    waivers: [{ month: '2027-03' }],
    sessions: [{ title: 'Evening class' }],
    ranks: [{ name: 'Blue' }],
    programmes: [{ name: 'Adults' }],
  });
  for (const { child } of linksTo('students', 'takesAlong')) expect(record).toHaveProperty(child);
  const instructorId = await store.read(async (db) => db.context.userId);
  for (const other of [ben, 'Benedikt', instructorId]) expect(text).not.toContain(other);
});
