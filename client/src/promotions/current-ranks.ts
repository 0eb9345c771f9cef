import { type HeldRank, type HistoryEntry, ranksFromHistory } from '@rollbook/core/promotions/history';
import type { Rank } from '@rollbook/core/tables/tables';
import { ALL_TIME } from '@rollbook/core/time/days';
import { listRanks } from '../belts/queries';
import { IN_LIST, list, type Reader } from '../store/reader';

/** Some students' ranks, or else everyone's, in each of their programmes and by their id. Someone with no belt is left out. */
export async function currentRanks(db: Reader, studentIds?: readonly string[]): Promise<Record<string, HeldRank[]>> {
  const ranks = await listRanks(db);
  // Only the most stripes on each belt can decide a rank, so the rest stay in the database.
  const histories = await db.json<Record<string, string>>(
    `SELECT json_group_object(studentId, belts) FROM (
       SELECT studentId, group_concat(toRankId || ' ' || stripes) AS belts FROM (
         SELECT studentId, toRankId, max(stripes) AS stripes FROM promotions
         ${studentIds ? `WHERE studentId ${IN_LIST}` : ''} GROUP BY studentId, toRankId)
       GROUP BY studentId)`,
    studentIds && [list(studentIds)],
  );
  // Many students have come the same way, so each way is worked out once.
  const heldAfter = new Map([...new Set(Object.values(histories))].map((belts) => [belts, heldRanks(belts, ranks)]));
  return Object.fromEntries(Object.entries(histories).map(([id, belts]) => [id, heldAfter.get(belts) ?? []]));
}

function heldRanks(belts: string, ranks: readonly Rank[]): HeldRank[] {
  const history = belts.split(',').map((belt): HistoryEntry => {
    const [toRankId = '', stripes] = belt.split(' ');
    return { toRankId, stripes: Number(stripes), date: ALL_TIME.from, isStart: false };
  });
  return ranksFromHistory(history, ranks).map(({ rank, stripes }) => ({ rank, stripes }));
}
