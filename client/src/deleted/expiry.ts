import type { ClubStore } from '../store/club-store';
import type { Reader } from '../store/reader';

export const DAYS_KEPT = 30;
const DAY_MS = 24 * 60 * 60 * 1000;

/** What was deleted before this moment can no longer be restored. */
export const keptSince = (db: Reader): number => db.context.clock.now() - DAYS_KEPT * DAY_MS;

// An unsent deletion keeps its row until the server answers, since a refusal brings the row back.
const EXPIRED = `removedAt < ? AND row IS NOT NULL
  AND NOT EXISTS (SELECT 1 FROM pending WHERE pending.tableName = graves.tableName AND pending.id = graves.id)`;

/**
 * Called on opening a club and on each new day. Of a deletion that the server knows, the id and stamp stay:
 * they keep an occurrence from being derived again, and a restored server from bringing the row back.
 */
export const forgetOldDeletions = (store: ClubStore): Promise<void> =>
  store.maintain(async (tx) => {
    const since = keptSince(tx);
    await tx.query(`DELETE FROM graves WHERE stamp IS NULL AND ${EXPIRED}`, [since]);
    await tx.query(`UPDATE graves SET row = NULL, takenWith = NULL WHERE ${EXPIRED}`, [since]);
    // An entry that was set aside exists nowhere else, so it waits for its author.
    await tx.query("DELETE FROM notices WHERE notice ->> 'at' < ? AND notice ->> 'kind' <> 'setAside'", [since]);
  });
