import { RuleError } from '@rollbook/core/problems';
import type { Day } from '@rollbook/core/time/days';
import type { Editor } from '../store/editor';

/** A starting belt that counted from the join date goes on doing so. */
export async function moveJoinDate(db: Editor, studentId: string, joinedOn: Day): Promise<void> {
  const student = await db.get('students', studentId);
  await db.update('students', { id: studentId, joinedOn });
  const history = await db.rows('promotions', 'WHERE studentId = ?', [studentId]);
  if (joinedOn > student.joinedOn && history.some(({ isStart, date }) => !isStart && date < joinedOn)) {
    throw new RuleError('joinedAfterPromotion', 'joinedOn');
  }
  await db.updateAll(
    'promotions',
    history
      .filter(({ isStart, date }) => isStart && date === student.joinedOn)
      .map(({ id }) => ({ id, date: joinedOn })),
  );
}
