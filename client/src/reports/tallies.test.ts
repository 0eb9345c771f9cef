import { ALL_TIME, addDays, clockRange } from '@rollbook/core/time/days';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { openDatabase } from '../node/ports';
import { ClubStore } from '../store/club-store';
import { recountingTallies } from '../store/tallies';
import { attendanceByDay, HELD_IN, trainingsByStudent } from './queries';

const day = fc.integer({ min: 0, max: 9 }).map((step) => addDays('2026-01-01', step * 10));
const sessionId = fc.constantFrom('s1', 's2', 's3');
const markId = fc.constantFrom('m1', 'm2', 'm3', 'm4', 'm5');
const session = fc.record({
  id: sessionId,
  startsAt: day.map((each) => `${each}T18:00`),
  status: fc.constantFrom('held', 'held', 'planned', 'cancelled'),
  kind: fc.constantFrom('training', 'training', 'seminar'),
});
const mark = fc.record({ id: markId, sessionId, studentId: fc.constantFrom('ann', 'bo', null) });

const write = fc.oneof(
  session.map((row) => (tx) => tx.putRows('sessions', [row])),
  fc.array(mark).map((rows) => (tx) => tx.putRows('attendance', rows)),
  sessionId.map((id) => (tx) => tx.dropRows('sessions', [id])),
  markId.map((id) => (tx) => tx.dropRows('attendance', [id])),
  session.map(
    (row) => (tx) =>
      tx.query('UPDATE sessions SET startsAt = ?, status = ?, kind = ? WHERE id = ?', [
        row.startsAt,
        row.status,
        row.kind,
        row.id,
      ]),
  ),
  mark.map(
    (row) => (tx) =>
      tx.query('UPDATE attendance SET sessionId = ?, studentId = ? WHERE id = ?', [
        row.sessionId,
        row.studentId,
        row.id,
      ]),
  ),
  fc.array(mark).map((rows) => (tx) => recountingTallies(tx, () => tx.putRows('attendance', rows))),
);
const period = fc.oneof(
  fc.constant(ALL_TIME),
  fc
    .tuple(day, day)
    .map((days) => days.sort())
    .map(([from, to]) => ({ from, to })),
);

test('the tallies equal a count of the marks after any writes, in any order', async () => {
  const store = await ClubStore.open(openDatabase(), {});
  await fc.assert(
    fc.asyncProperty(fc.array(write), period, async (writes, chosen) => {
      for (const each of writes) await store.maintain(each);
      await store.read(async (db) => {
        const days = await db.query(
          `SELECT substr(startsAt, 1, 10) AS day, kind, count(DISTINCT sessions.id) AS sessions, count(sessionId) AS participants
           FROM sessions LEFT JOIN attendance ON sessionId = sessions.id WHERE ${HELD_IN} GROUP BY 1, 2 ORDER BY 1, 2`,
          clockRange(chosen),
        );
        expect(await attendanceByDay(db, chosen)).toEqual(days);
        const students = await db.query(
          `SELECT studentId, count(*) AS marks FROM sessions JOIN attendance ON sessionId = sessions.id
           WHERE ${HELD_IN} AND kind = 'training' AND studentId IS NOT NULL GROUP BY 1`,
          clockRange(chosen),
        );
        expect(await trainingsByStudent(db, chosen)).toEqual(
          new Map(students.map((row) => [row.studentId, row.marks])),
        );
      });
    }),
    { seed: 1, numRuns: 300 },
  );
});
