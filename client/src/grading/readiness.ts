import { progressToward, type StepProgress, stepFrom } from '@rollbook/core/grading/readiness';
import { ranksFromHistory } from '@rollbook/core/promotions/history';
import type { Student } from '@rollbook/core/tables/tables';
import { listRanks } from '../belts/queries';
import { byStudent } from '../promotions/current-ranks';
import { historiesOf } from '../promotions/queries';
import { countSessions } from '../promotions/session-counts';
import { IN_LIST, list, type Reader } from '../store/reader';

/**
 * Students' progress toward their next step in each of their programmes, by their ids. Someone with no belt, or at the
 * top of every ladder, is left out. Classes are counted only for a step that asks for them.
 */
export async function readinessOf(db: Reader, studentIds: readonly string[]): Promise<Record<string, StepProgress[]>> {
  const ranks = await listRanks(db);
  const today = await db.today();
  const histories = byStudent(await historiesOf(db, studentIds));
  const students = await db.query<Pick<Student, 'id' | 'birthDate'>>(
    `SELECT id, birthDate FROM students WHERE id ${IN_LIST}`,
    [list(studentIds)],
  );
  const steps = students.flatMap(({ id, birthDate }) =>
    ranksFromHistory(histories.get(id) ?? [], ranks).flatMap((standing) => {
      const step = stepFrom(standing, ranks);
      if (!step) return [];
      return { studentId: id, birthDate, step, start: step.kind === 'stripe' ? standing.latest : standing.first };
    }),
  );
  const counts = await countSessions(
    db,
    steps
      .filter(({ step }) => step.classes)
      .map(({ start, step: { held } }) => ({
        ...start,
        programmeId: held.rank.programmeId,
        countsDays: held.rank.countsDays,
      })),
  );
  return Object.fromEntries(
    [...byStudent(steps)].map(([studentId, own]) => [
      studentId,
      own.map(({ step, start, birthDate }) => {
        const attended = start.classesBefore + (counts.get(start.id) ?? 0);
        return progressToward(step, { since: start.date, attended, birthDate }, today);
      }),
    ]),
  );
}
