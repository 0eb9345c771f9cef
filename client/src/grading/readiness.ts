import { progressToward, type StepProgress, stepFrom } from '@rollbook/core/grading/readiness';
import { byStudent } from '@rollbook/core/lists';
import { ranksFromHistory } from '@rollbook/core/promotions/history';
import type { Rank, Student } from '@rollbook/core/tables/tables';
import type { Day } from '@rollbook/core/time/days';
import { listRanks } from '../belts/queries';
import { historiesOf } from '../promotions/queries';
import { countSessions } from '../promotions/session-counts';
import { IN_LIST, list, type Reader } from '../store/reader';

export interface GradingSetting {
  ranks: Rank[];
  today: Day;
}

export const gradingSettingOf = async (db: Reader): Promise<GradingSetting> => ({
  ranks: await listRanks(db),
  today: await db.today(),
});

/**
 * Students' progress toward their next step in each of their programmes, by their ids. Someone with no belt is left
 * out, and someone at the top of every ladder has no steps. Classes are counted only for a step that asks for them.
 */
export async function progressIn(
  db: Reader,
  { ranks, today }: GradingSetting,
  studentIds: readonly string[],
): Promise<Map<string, StepProgress[]>> {
  const histories = byStudent(await historiesOf(db, studentIds));
  const students = await db.query<Pick<Student, 'id' | 'birthDate'>>(
    `SELECT id, birthDate FROM students WHERE id ${IN_LIST}`,
    [list(studentIds)],
  );
  const belted = students
    .map((student) => ({ ...student, standings: ranksFromHistory(histories.get(student.id) ?? [], ranks) }))
    .filter(({ standings }) => standings.length > 0);
  const steps = belted.flatMap(({ id, birthDate, standings }) =>
    standings.flatMap((standing) => {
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
  const progress = new Map(belted.map(({ id }): [string, StepProgress[]] => [id, []]));
  for (const { studentId, step, start, birthDate } of steps) {
    const attended = start.classesBefore + (counts.get(start.id) ?? 0);
    progress.get(studentId)?.push(progressToward(step, { since: start.date, attended, birthDate }, today));
  }
  return progress;
}

export const readinessOf = async (db: Reader, studentIds: readonly string[]): Promise<Record<string, StepProgress[]>> =>
  Object.fromEntries(await progressIn(db, await gradingSettingOf(db), studentIds));
