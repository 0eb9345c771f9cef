import type { Programme, Rank } from '@rollbook/core/tables/tables';
import { IN_LIST, list, type Reader } from '../store/reader';

/** A programme with its ranks, lowest first. */
export interface Ladder {
  programme: Programme;
  ranks: Rank[];
}

// Two devices may give out one number, and must still agree on the order.
const IN_ORDER = 'ORDER BY "order", id';

export const listProgrammes = (db: Reader): Promise<Programme[]> => db.rows('programmes', IN_ORDER);

/** By programme, then lowest first. Retired ranks are among them. */
export const listRanks = (db: Reader): Promise<Rank[]> =>
  db.rows(
    'ranks',
    `LEFT JOIN programmes ON programmes.id = ranks.programmeId
     ORDER BY programmes."order", ranks.programmeId, ranks."order", ranks.id`,
  );

export const ranksOf = (db: Reader, programmeId: string): Promise<Rank[]> =>
  db.rows('ranks', `WHERE programmeId = ? ${IN_ORDER}`, [programmeId]);

export async function listLadders(db: Reader): Promise<Ladder[]> {
  const ranks = await listRanks(db);
  return (await listProgrammes(db)).map((programme) => ({
    programme,
    ranks: ranks.filter(({ programmeId }) => programmeId === programme.id),
  }));
}

/** Whether any of them stands in a student's history. */
export const isAnyRankUsed = async (db: Reader, rankIds: readonly string[]): Promise<boolean> =>
  (await db.value(`SELECT id FROM promotions WHERE toRankId ${IN_LIST} OR fromRankId ${IN_LIST} LIMIT 1`, [
    list(rankIds),
    list(rankIds),
  ])) !== null;

/** Ranks that the owner deleted while an offline device was giving them to someone, and that this device can restore. */
export async function listMissedRankIds(db: Reader): Promise<string[]> {
  const missed = await db.query<{ id: string }>(
    `SELECT id FROM graves
     WHERE tableName = 'ranks' AND row IS NOT NULL AND id IN (SELECT toRankId FROM promotions)`,
  );
  return missed.map(({ id }) => id);
}
