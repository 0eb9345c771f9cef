import { chunksOf, sumOf } from '@rollbook/core/lists';
import { stampCreation } from '@rollbook/core/sync/stamps';
import { type AnyRow, type Row, TABLE_NAMES, type TableName } from '@rollbook/core/tables/tables';
import { deriveOccurrences } from '../series/derive';
import type { ClubStore } from '../store/club-store';
import { created } from '../store/local-changes';
import type { Transaction } from '../store/transaction';
import { startOffer } from '../sync/offer';
import { changeSyncState } from '../sync/state';

export type ClubRows = { [T in TableName]: Row<T>[] };

const ROWS_AT_ONCE = 4000;
const PLAIN_TABLES = TABLE_NAMES.filter((table) => table !== 'clubs' && table !== 'memberships');

/** Fills an empty store with valid rows, all or none. Its user owns the club, and a first sync would offer all of it. */
export function fillClub(store: ClubStore, rows: ClubRows, onProgress: (fraction: number) => void): Promise<void> {
  const { userId, clock } = store.context;
  const write = { stamp: clock.now(), userId };
  const total = sumOf(PLAIN_TABLES, (table) => rows[table].length);
  const displayName = rows.memberships.find(({ role }) => role === 'owner')?.displayName ?? null;
  return store.maintain(async (tx) => {
    await adoptClub(tx, rows.clubs[0] as AnyRow);
    let done = 0;
    for (const table of PLAIN_TABLES) {
      for (const part of chunksOf<AnyRow>(rows[table], ROWS_AT_ONCE)) {
        await tx.putRows(
          table,
          part.map((row) => stampCreation(table, row, write, false)),
        );
        done += part.length;
        onProgress(done / total);
      }
    }
    await finishFilling(tx, displayName);
  });
}

/** Stores a club's own row under the store's id, with the store's user as its owner. */
export async function adoptClub(tx: Transaction, details: AnyRow): Promise<void> {
  const { clubId, userId } = tx.context;
  const club = { ...details, id: clubId, ownerId: userId };
  await tx.change('clubs', await tx.entries('clubs', [clubId]), (entry) => created('clubs', entry, club));
}

export async function finishFilling(tx: Transaction, displayName: string | null): Promise<void> {
  await deriveOccurrences(tx);
  await changeSyncState(tx, { registration: { displayName }, isComplete: true });
  await startOffer(tx);
}
