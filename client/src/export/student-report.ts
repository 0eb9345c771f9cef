import type { StudentReport } from '@rollbook/core/export/student-document';
import { ranksFromHistory } from '@rollbook/core/promotions/history';
import { listRanks } from '../belts/queries';
import { letterheadOf } from '../documents/letterhead';
import { historiesOf } from '../promotions/queries';
import type { Reader } from '../store/reader';

/** Each history is newest first. */
export async function studentReport(db: Reader, studentId: string): Promise<StudentReport> {
  const ranks = await listRanks(db);
  const history = await historiesOf(db, [studentId]);
  const groups = await db.rows(
    'groups',
    'JOIN studentGroups ON groupId = groups.id WHERE studentId = ? ORDER BY name',
    [studentId],
  );
  return {
    letterhead: await letterheadOf(db),
    student: await db.get('students', studentId),
    groups: groups.map(({ name }) => name),
    belts: ranksFromHistory(history, ranks),
    promotions: history.map((entry) => ({ ...entry, rank: ranks.find(({ id }) => id === entry.toRankId) })),
    enrolments: await db.query(
      `SELECT enrolments.*, name AS plan FROM enrolments LEFT JOIN feePlans ON feePlans.id = planId
       WHERE studentId = ? ORDER BY fromMonth DESC`,
      [studentId],
    ),
    pauses: await db.rows('pauses', 'WHERE studentId = ? ORDER BY fromMonth DESC', [studentId]),
    waivers: await db.rows('waivers', 'WHERE studentId = ? ORDER BY month DESC', [studentId]),
    payments: await db.rows('payments', 'WHERE studentId = ? ORDER BY paidOn DESC, id', [studentId]),
    paid: await db.query(
      'SELECT currency, sum(amountMinor) AS amountMinor FROM payments WHERE studentId = ? GROUP BY currency',
      [studentId],
    ),
    visits: await db.query(
      `SELECT title, startsAt, endsAt, status, taughtBy FROM attendance JOIN sessions ON sessions.id = sessionId
       WHERE studentId = ? ORDER BY startsAt DESC`,
      [studentId],
    ),
  };
}
