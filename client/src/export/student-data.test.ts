import { markId } from '@rollbook/core/ids';
import { linksTo } from '@rollbook/core/tables/tables';
import { expect, test } from 'vitest';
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

  const file = await store.read((db) => exportStudentData(db, String(ana)));
  const text = new TextDecoder().decode(file.bytes);
  const record = JSON.parse(text);
  expect(file.name).toBe('Ana 2027-03-15.json');
  expect(record).toMatchObject({
    students: [{ firstName: 'Ana' }],
    attendance: [{ studentId: ana }],
    promotions: [{ note: 'Ana' }],
    payments: [{ amountMinor: 4950, currency: 'EUR' }],
    sessions: [{ title: 'Evening class' }],
    ranks: [{ name: 'Blue' }],
    programmes: [{ name: 'Adults' }],
  });
  for (const { child } of linksTo('students', 'takesAlong')) expect(record).toHaveProperty(child);
  const instructorId = await store.read(async (db) => db.context.userId);
  for (const other of [ben, 'Benedikt', instructorId]) expect(text).not.toContain(other);
});
