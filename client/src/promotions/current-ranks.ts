import { type HeldRank, type HistoryEntry, ranksFromHistory } from '@rollbook/core/promotions/history';
import { listRanks } from '../belts/queries';
import { IN_LIST, list, type Reader } from '../store/reader';

export function byStudent<Item extends { studentId: string }>(items: readonly Item[]): Map<string, Item[]> {
  const grouped = new Map<string, Item[]>();
  for (const item of items) {
    const own = grouped.get(item.studentId);
    if (own) own.push(item);
    else grouped.set(item.studentId, [item]);
  }
  return grouped;
}

/** Some students' ranks, or else everyone's, in each of their programmes and by their id. Someone with no belt is left out. */
export async function currentRanks(db: Reader, studentIds?: readonly string[]): Promise<Record<string, HeldRank[]>> {
  const ranks = await listRanks(db);
  // Only the most stripes on each belt can decide a rank, so the rest stay in the database.
  const entries = await db.query<Omit<HistoryEntry, 'isStart'> & { studentId: string }>(
    `SELECT studentId, toRankId, max(stripes) AS stripes, date FROM promotions
     ${studentIds ? `WHERE studentId ${IN_LIST}` : ''} GROUP BY studentId, toRankId`,
    studentIds && [list(studentIds)],
  );
  return Object.fromEntries(
    [...byStudent(entries.map((entry) => ({ ...entry, isStart: false })))].map(([studentId, history]) => [
      studentId,
      ranksFromHistory(history, ranks).map(({ rank, stripes }) => ({ rank, stripes })),
    ]),
  );
}
