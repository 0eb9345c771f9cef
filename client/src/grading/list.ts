import { type Candidate, type GradingList, isDue } from '@rollbook/core/grading/candidates';
import { ladderOf, nextStep } from '@rollbook/core/promotions/history';
import type { Programme, Rank } from '@rollbook/core/tables/tables';
import { listProgrammes, listRanks } from '../belts/queries';
import { listGroups } from '../groups/queries';
import type { Reader } from '../store/reader';
import { studentDirectory } from '../students/queries';
import { readinessOf } from './readiness';

type Standing = Pick<Candidate, 'held' | 'next' | 'readiness' | 'requirements'>;

/** Someone with no belt may be given the first of any programme. */
const firstSteps = (programmes: readonly Programme[], ranks: readonly Rank[]): Standing[] =>
  programmes.flatMap(({ id }) => {
    const next = nextStep(undefined, ladderOf(ranks, id));
    return next ? { held: undefined, next, readiness: 'unknown', requirements: [] } : [];
  });

/** Every active student who has a step left to take, due or not. */
export async function gradingList(db: Reader, locale?: string): Promise<GradingList> {
  const programmes = await listProgrammes(db);
  const ranks = await listRanks(db);
  const students = (await studentDirectory(db, locale)).filter(({ status }) => status === 'active');
  const progress = await readinessOf(
    db,
    students.map(({ id }) => id),
  );
  const forBeginners = firstSteps(programmes, ranks);
  const candidates = students.flatMap(({ id, firstName, lastName, joinedOn, groupIds, ranks: held }) =>
    (held.length === 0 ? forBeginners : (progress[id] ?? [])).map((standing) => ({
      key: `${id} ${standing.next.rank.programmeId}`,
      studentId: id,
      ...{ firstName, lastName, joinedOn, groupIds },
      ...standing,
    })),
  );
  return { candidates, programmes, groups: await listGroups(db), ranks };
}

/** How many active students are ready or near. */
export async function countDue(db: Reader): Promise<number> {
  const active = await db.query<{ id: string }>("SELECT id FROM students WHERE status = 'active'");
  const progress = await readinessOf(
    db,
    active.map(({ id }) => id),
  );
  return Object.values(progress).filter((steps) => steps.some(isDue)).length;
}
