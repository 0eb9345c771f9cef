import { type Candidate, type GradingList, isDue } from '@rollbook/core/grading/candidates';
import { ladderOf, nextStep } from '@rollbook/core/promotions/history';
import { sortByName } from '@rollbook/core/students/names';
import type { Programme, Rank, Student } from '@rollbook/core/tables/tables';
import { listProgrammes, listRanks } from '../belts/queries';
import { digestsOf } from '../digests/digest';
import { listGroups } from '../groups/queries';
import type { Reader } from '../store/reader';
import { NOT_MERGED } from '../students/merged';
import { PROGRESS, withRanks } from './digest';

type Standing = Pick<Candidate, 'held' | 'next' | 'readiness' | 'requirements'>;

/** Someone with no belt may be given the first of any programme. */
const firstSteps = (programmes: readonly Programme[], ranks: readonly Rank[]): Standing[] =>
  programmes.flatMap(({ id }) => {
    const next = nextStep(undefined, ladderOf(ranks, id));
    return next ? { held: undefined, next, readiness: 'unknown', requirements: [] } : [];
  });

type ActiveStudent = Pick<Student, 'id' | 'firstName' | 'lastName' | 'joinedOn'> & Pick<Candidate, 'groupIds'>;

async function activeStudents(db: Reader): Promise<ActiveStudent[]> {
  return db.json(
    `SELECT json_group_array(json_object('id', id, 'firstName', firstName, 'lastName', lastName, 'joinedOn', joinedOn,
       'groupIds', (SELECT json_group_array(groupId) FROM studentGroups WHERE studentId = active.id)))
     FROM (SELECT * FROM students WHERE status = 'active' AND ${NOT_MERGED} ORDER BY id) AS active`,
  );
}

/** Every active student who has a step left to take, due or not. */
export async function gradingList(db: Reader, locale?: string): Promise<GradingList> {
  const progress = await digestsOf(db, PROGRESS);
  const programmes = await listProgrammes(db);
  const ranks = await listRanks(db);
  const [forBeginners, toStanding] = [firstSteps(programmes, ranks), withRanks(ranks)];
  const candidates = sortByName(await activeStudents(db), locale).flatMap(({ id, ...student }) =>
    (progress.get(id)?.map(toStanding) ?? forBeginners).map((standing) => ({
      key: `${id} ${standing.next.rank.programmeId}`,
      studentId: id,
      ...student,
      ...standing,
    })),
  );
  return { candidates, programmes, groups: await listGroups(db), ranks };
}

/** How many active students are ready or near. */
export const countDue = async (db: Reader): Promise<number> =>
  [...(await digestsOf(db, PROGRESS)).values()].filter((steps) => steps.some(isDue)).length;
