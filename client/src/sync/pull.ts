import type { StampedRow } from '@rollbook/core/sync/stamps';
import type { PullAnswer } from '@rollbook/core/sync/wire';
import { DELETION_ORDER, linksFrom, TABLE_NAMES, type TableName } from '@rollbook/core/tables/tables';
import { restoreRows } from '../store/deletions';
import { removed } from '../store/local-changes';
import type { Transaction } from '../store/transaction';
import { applyPulledDeletions } from './deletions';
import { callSync, type Link } from './link';
import { withPulledRow } from './merge';
import { changeSyncState, readSyncState } from './state';

/** Pulls page after page until there is no more, and returns the stamp for the next push. */
export async function pullAll(link: Link, onProgress: (fraction: number) => void): Promise<number> {
  const { cursor, history, isComplete } = await link.store.read(readSyncState);
  const request = (lastPulledAt: number, known: string | null): Promise<PullAnswer> =>
    callSync<PullAnswer>(link, 'pull', { lastPulledAt, history: known });

  let page = await request(cursor, history);
  if (page.timestamp === cursor && page.history === history && isComplete) return page.stamp;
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
  const deleting = await tablesWithUnsentDeletions(tx);
  for (const table of TABLE_NAMES) await applyRows(tx, table, page.changes[table]?.updated ?? [], deleting);
  for (const table of DELETION_ORDER) {
    await applyPulledDeletions(tx, table, new Map(Object.entries(page.deletionStamps[table] ?? {})));
  }
  await changeSyncState(tx, {
    cursor: page.timestamp,
    history: page.history,
    ...(page.hasMore ? {} : { isComplete: true }),
  });
}

async function tablesWithUnsentDeletions(tx: Transaction): Promise<Set<TableName>> {
  const found = await tx.query<{ tableName: TableName }>(
    "SELECT DISTINCT tableName FROM pending WHERE kind = 'delete'",
  );
  return new Set(found.map(({ tableName }) => tableName));
}

async function applyRows(
  tx: Transaction,
  table: TableName,
  rows: readonly StampedRow[],
  deleting: ReadonlySet<TableName>,
): Promise<void> {
  const pulled = new Map(rows.map((row) => [row.id, row]));
  let entries = await tx.change(table, await tx.entries(table, [...pulled.keys()]), (entry) =>
    withPulledRow(table, entry, pulled.get(entry.id) as StampedRow),
  );

  // A row whose parent is deleted here, unknown to the server so far, goes along with it or brings it back.
  for (const link of linksFrom(table).filter((candidate) => deleting.has(candidate.table))) {
    const parentIds = new Set(entries.flatMap(({ row }) => (row?.[link.field] as string | null) ?? []));
    const parents = await tx.entries(link.table, [...parentIds]);
    const deleted = new Set(parents.filter(({ row, pending }) => !row && pending).map(({ id }) => id));
    if (link.onDelete === 'holds') {
      await restoreRows(tx, link.table, [...deleted]);
      continue;
    }
    entries = await tx.change(table, entries, (entry) => {
      const parentId = entry.row?.[link.field] as string;
      return deleted.has(parentId) ? removed(table, entry, tx.context.clock.now(), parentId) : entry;
    });
  }
}
