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
  const { store } = link;
  const { cursor, history, isComplete, hasHeadStart, downloadUpTo } = await store.read(readSyncState);
  const isNew = cursor === 0 && !isComplete;
  const query = {
    packUpTo: isNew ? WHOLE_CLUB : downloadUpTo,
    headStartAt: isNew && !hasHeadStart ? store.context.clock.now() : null,
  };
  const request = (lastPulledAt: number, known: string | null): Promise<PullAnswer> =>
    callSync<PullAnswer>(link, 'pull', { lastPulledAt, history: known, ...query });

  /** Stores each page while the next one travels, and gives the last. */
  async function storeFrom(first: PullAnswer): Promise<PullAnswer> {
    for (let page = first; ; ) {
      const current = page;
      const next = current.hasMore ? request(current.timestamp, current.history) : null;
      // Its failure is met when it is awaited.
      next?.catch(() => {});
      await store.maintain((tx) => applyPage(tx, current));
      if (!next) return current;
      if (!current.isHeadStart) onProgress(current.timestamp / current.latest);
      page = await next;
    }
  }

  const first = await request(cursor, history);
  if (first.timestamp === cursor && first.history === history && isComplete) return first.stamp;
  if (first.isHeadStart) {
    await storeFrom(first);
    return pullAll(link, onProgress);
  }
  query.headStartAt = null;
  if (isNew) query.packUpTo = first.latest;
  return (await storeFrom(first)).stamp;
}

async function applyPage(tx: Transaction, page: PullAnswer): Promise<void> {
  for (const table of TABLE_NAMES) await applyPulledRows(tx, table, page.changes[table]?.updated ?? []);
  if (page.packed) await storePackedRows(tx, page);
  for (const table of DELETION_ORDER) {
    await applyPulledDeletions(tx, table, new Map(Object.entries(page.deletionStamps[table] ?? {})));
  }
  await forgetDetails(tx, await erasedIn(tx, page));
  const { history, timestamp, hasMore, isHeadStart } = page;
  await changeSyncState(
    tx,
    isHeadStart
      ? { history, hasHeadStart: !hasMore }
      : { history, cursor: timestamp, ...(!hasMore && { isComplete: true, hasHeadStart: false }) },
  );
  if (!hasMore) await deriveOccurrences(tx);
}
