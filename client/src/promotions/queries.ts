import { type RankStanding, ranksFromHistory } from '@rollbook/core/promotions/history';
import type { Programme, Promotion, Rank, Student } from '@rollbook/core/tables/tables';
import { listProgrammes, listRanks } from '../belts/queries';
import { IN_LIST, list, type Reader } from '../store/reader';

/** One student's ranks, beside the club's belts. */
export interface RankRecord {
  student: Student;
  programmes: Programme[];
  ranks: Rank[];
  history: Promotion[];
  held: RankStanding<Promotion>[];
}

/** Starting entries too, newest first. */
export const historiesOf = (db: Reader, studentIds: readonly string[]): Promise<Promotion[]> =>
  db.rows(
    'promotions',
    `LEFT JOIN ranks ON ranks.id = toRankId WHERE studentId ${IN_LIST}
     ORDER BY date DESC, isStart, "order" DESC, stripes DESC, promotions.id`,
    [list(studentIds)],
  );

export async function findRankRecord(db: Reader, studentId: string): Promise<RankRecord | null> {
  const student = await db.find('students', studentId);
  if (!student) return null;
  const ranks = await listRanks(db);
  const history = await historiesOf(db, [studentId]);
  return { student, programmes: await listProgrammes(db), ranks, history, held: ranksFromHistory(history, ranks) };
}
