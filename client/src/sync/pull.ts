import type { PullAnswer } from '@rollbook/core/sync/wire';
import { DELETION_ORDER, TABLE_NAMES } from '@rollbook/core/tables/tables';
import { deriveOccurrences } from '../series/derive';
import type { Transaction } from '../store/transaction';
import { erasedIn, forgetDetails } from '../students/erase';
import { applyPulledDeletions } from './deletions';
import { storePackedRows } from './download';
import { callSync, type Link } from './link';
import { applyPulledRows } from './pulled-rows';
import { changeSyncState, readSyncState } from './state';

const WHOLE_CLUB = 999_999_999_999_999;

/** Pulls page after page until there is no more, and returns the stamp for the next push. */
export async function pullAll(link: Link, onProgress: (fraction: number) => void): Promise<number> {
  const { cursor, history, isComplete, downloadUpTo } = await link.store.read(readSyncState);
  const isNew = cursor === 0 && !isComplete;
  let packUpTo = isNew ? WHOLE_CLUB : downloadUpTo;
  const request = (lastPulledAt: number, known: string | null): Promise<PullAnswer> =>
    callSync<PullAnswer>(link, 'pull', { lastPulledAt, history: known, packUpTo });

  let page = await request(cursor, history);
  if (page.timestamp === cursor && page.history === history && isComplete) return page.stamp;
  if (isNew) packUpTo = page.latest;
  for (;;) {
    const current = page;
    // The next page travels while this one is stored. Its failure is met when it is awaited.
    const next = current.hasMore ? request(current.timestamp, current.history) : null;
    next?.catch(() => {});
    await link.store.maintain((tx) => applyPage(tx, current));
    if (!next) return current.stamp;
    onProgress(current.timestamp / current.latest);
    page = await next;
  }
}

async function applyPage(tx: Transaction, page: PullAnswer): Promise<void> {
  for (const table of TABLE_NAMES) await applyPulledRows(tx, table, page.changes[table]?.updated ?? []);
  if (page.packed) await storePackedRows(tx, page);
  for (const table of DELETION_ORDER) {
    await applyPulledDeletions(tx, table, new Map(Object.entries(page.deletionStamps[table] ?? {})));
  }
  await forgetDetails(tx, await erasedIn(tx, page));
  if (!page.hasMore) await deriveOccurrences(tx);
  await changeSyncState(tx, {
    cursor: page.timestamp,
    history: page.history,
    ...(page.hasMore ? {} : { isComplete: true }),
  });
}
