import type { RankDetails } from '@rollbook/core/belts/details';
import { requireOwnName } from '@rollbook/core/club/unique-names';
import { RuleError, withLimit } from '@rollbook/core/problems';
import type { Rank } from '@rollbook/core/tables/tables';
import type { ClubStore } from '../store/club-store';
import { patchSince } from '../store/patch';
import type { Undo } from '../store/undo';
import { appendRanks, firstProgramme } from './programmes';
import { isAnyRankUsed, listMissedRankIds, ranksOf } from './queries';

/** Adds it as the highest rank of the programme, or of the club's first. */
export const addRank = (store: ClubStore, details: RankDetails, programmeId?: string): Promise<void> =>
  store.write(async (db) => {
    const programme = await (programmeId ? db.get('programmes', programmeId) : firstProgramme(db));
    await appendRanks(db, programme.id, [details]);
  });

export const editRank = (store: ClubStore, opened: Rank, details: Partial<RankDetails>): Promise<void> =>
  store.write(async (db) => {
    const rank = await db.update('ranks', patchSince(opened, details));
    if (rank.name !== opened.name) requireOwnName(rank.id, await ranksOf(db, rank.programmeId));
    if (rank.maxStripes >= opened.maxStripes) return;
    const awarded = await db.value<number>('SELECT max(stripes) FROM promotions WHERE toRankId = ?', [rank.id]);
    if (awarded && awarded > rank.maxStripes) throw new RuleError(withLimit('stripesAwarded', awarded), 'maxStripes');
  });

/** Swaps it with its neighbour. All are numbered afresh, since two devices may have given out one number. */
export const moveRank = (store: ClubStore, id: string, step: -1 | 1): Promise<void> =>
  store.write(async (db) => {
    const ids = (await ranksOf(db, (await db.get('ranks', id)).programmeId)).map((rank) => rank.id);
    const to = ids.indexOf(id) + step;
    if (to < 0 || to >= ids.length) return;
    const moved = ids.filter((other) => other !== id);
    moved.splice(to, 0, id);
    await db.updateAll(
      'ranks',
      moved.map((each, order) => ({ id: each, order })),
    );
  });

/** A rank in anyone's history is retired: it stays on them, and is no longer offered. */
export const removeRank = (store: ClubStore, id: string): Promise<Undo> =>
  store.writeWithUndo(async (db) =>
    (await isAnyRankUsed(db, [id])) ? db.update('ranks', { id, retired: true }) : db.remove('ranks', [id]),
  );

export const reinstateRank = (store: ClubStore, id: string): Promise<Undo> =>
  store.writeWithUndo((db) => db.update('ranks', { id, retired: false }));

/** They come back retired, as they would have been had the owner known that they were in use. */
export const restoreMissedRanks = (store: ClubStore): Promise<void> =>
  store.write(async (db) => {
    const ids = await db.restore('ranks', await listMissedRankIds(db));
    const ranks = await db.updateAll(
      'ranks',
      ids.map((id) => ({ id, retired: true })),
    );
    await db.restore('programmes', [...new Set(ranks.map(({ programmeId }) => programmeId))]);
  });
