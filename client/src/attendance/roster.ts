import { type HeldRank, inProgramme } from '@rollbook/core/promotions/history';
import type { Session, Student, TableName } from '@rollbook/core/tables/tables';
import { listRanks } from '../belts/queries';
import { digestsAmong } from '../digests/digest';
import { PROGRESS, withRanks } from '../grading/digest';
import type { SqlValue } from '../ports';
import { currentRanks } from '../promotions/current-ranks';
import { IN_LIST, list, type Reader } from '../store/reader';
import { invitedGroupNames } from './queries';

type Details = Pick<Student, 'id' | 'firstName' | 'lastName' | 'joinedOn' | 'birthDate' | 'alert'>;

export interface RollStudent extends Details {
  /** In the session's programme, or else in their first. */
  belt?: HeldRank;
}

export interface Roster {
  /** The groups that the roll lists. With none, it lists everyone. */
  groupNames: string[];
  /** As they joined, which is how namesakes are numbered. */
  students: RollStudent[];
}

/** What the queries here depend on. Marks are not among them, so a tick reads none of this again. */
export const ROSTER_TABLES: readonly TableName[] = ['students', 'studentGroups', 'groups', 'promotions', 'ranks'];

/** The active students of the invited groups, and the regulars from outside them. */
export async function rosterOf(
  db: Reader,
  audience: Pick<Session, 'groupIds' | 'programmeId'>,
  regularIds: readonly string[],
): Promise<Roster> {
  const { groupIds, programmeId } = audience;
  const groupNames = await invitedGroupNames(db, audience);
  if (groupNames.length === 0) return { groupNames, students: await activeStudents(db, programmeId) };
  const students = await studentsWhere(
    db,
    programmeId,
    `status = 'active' AND id IN (SELECT studentId FROM studentGroups WHERE groupId ${IN_LIST} UNION SELECT value FROM json_each(?))`,
    [list(groupIds), list(regularIds)],
  );
  return { groupNames, students };
}

export const activeStudents = (db: Reader, programmeId: string | null): Promise<RollStudent[]> =>
  studentsWhere(db, programmeId, "status = 'active'");

/** Archived students too, who stay on the rolls that they attended. */
export const rollStudents = (db: Reader, programmeId: string | null, ids: readonly string[]): Promise<RollStudent[]> =>
  studentsWhere(db, programmeId, `id ${IN_LIST}`, [list(ids)]);

/** Those who are ready for the step after the belt that the roll shows. */
export async function readyAmong(db: Reader, students: readonly RollStudent[]): Promise<string[]> {
  const steps = await digestsAmong(
    db,
    PROGRESS,
    students.map(({ id }) => id),
  );
  const toProgress = withRanks(await listRanks(db));
  const isReady = ({ id, belt }: RollStudent): boolean | undefined =>
    steps
      .get(id)
      ?.map(toProgress)
      .some(({ readiness, next }) => readiness === 'ready' && next.rank.programmeId === belt?.rank.programmeId);
  return students.filter(isReady).map(({ id }) => id);
}

async function studentsWhere(
  db: Reader,
  programmeId: string | null,
  condition: string,
  params: SqlValue[] = [],
): Promise<RollStudent[]> {
  const students = await db.query<Details>(
    `SELECT id, firstName, lastName, joinedOn, birthDate, alert FROM students WHERE ${condition} ORDER BY joinedOn, id`,
    params,
  );
  const ranks = await currentRanks(
    db,
    students.map(({ id }) => id),
  );
  return students.map((student) => {
    const held = ranks[student.id] ?? [];
    return { ...student, belt: programmeId ? inProgramme(held, programmeId) : held[0] };
  });
}
