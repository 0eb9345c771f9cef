import { RuleError } from '@rollbook/core/problems';
import { checkNotFuture, checkStripes, type StartingBelt } from '@rollbook/core/promotions/details';
import type { Promotion, Student } from '@rollbook/core/tables/tables';
import type { Editor } from '../store/editor';
import type { Reader } from '../store/reader';

/** Two devices may each have entered one, so the highest comes first. */
export const startingEntries = (db: Reader, studentId: string, programmeId: string): Promise<Promotion[]> =>
  db.rows(
    'promotions',
    `JOIN ranks ON ranks.id = toRankId WHERE studentId = ? AND isStart AND programmeId = ?
     ORDER BY "order" DESC, stripes DESC, promotions.id`,
    [studentId, programmeId],
  );

const isSame = (a: StartingBelt, b: StartingBelt): boolean =>
  (Object.keys(a) as (keyof StartingBelt)[]).every((field) => a[field] === b[field]);

/** Writes the belts that differ from `opened`. A fault names its place in the list: `belts.0.stripes`. */
export async function saveStartingBelts(
  db: Editor,
  student: Student,
  belts: readonly StartingBelt[],
  opened: readonly StartingBelt[] = [],
): Promise<void> {
  for (const [index, belt] of belts.entries()) {
    if (!opened.some((before) => isSame(before, belt))) await saveStartingBelt(db, student, belt, `belts.${index}`);
  }
}

async function saveStartingBelt(db: Editor, student: Student, belt: StartingBelt, field: string): Promise<void> {
  const ids = (await startingEntries(db, student.id, belt.programmeId)).map(({ id }) => id);
  if (!belt.rankId) return db.remove('promotions', ids);
  const rank = await db.find('ranks', belt.rankId);
  if (rank?.programmeId !== belt.programmeId) throw new RuleError('badId', `${field}.rankId`);
  checkStripes(belt.stripes, rank, `${field}.stripes`);
  checkNotFuture(belt.heldSince, await db.today(), `${field}.heldSince`);
  const entry = {
    toRankId: rank.id,
    stripes: belt.stripes,
    date: belt.heldSince ?? student.joinedOn,
    classesBefore: belt.classesBefore ?? 0,
  };
  const [id, ...doubles] = ids;
  await db.remove('promotions', doubles);
  if (id) await db.update('promotions', { ...entry, id });
  else await db.create('promotions', { ...entry, studentId: student.id, isStart: true });
}
