import { type AnyRow, linksTo, TABLES, type TableName } from '@rollbook/core/tables/tables';
import type { Entry } from '../store/entry';
import { IN_LIST, list } from '../store/reader';
import type { Transaction } from '../store/transaction';
import { buried, movedBack, outlivingDeletion } from './merge';
import { addNotices } from './notices';

type Stamps = ReadonlyMap<string, number>;

/** Deletion wins, except over a pending mark, Undo or Restore, and over a session that has a pending mark. */
export async function applyPulledDeletions(tx: Transaction, table: TableName, stamps: Stamps): Promise<void> {
  const held = await heldByPendingRows(tx, table, [...stamps.keys()]);
  await applyDeletions(
    tx,
    table,
    stamps,
    ({ id, pending }) => held.has(id) || (!!pending && (pending.isRestore || TABLES[table].addOnly)),
  );
}

/** The server took these deletions of ours. A row that is here all the same was brought back meanwhile. */
export const applyTakenDeletions = (tx: Transaction, table: TableName, stamps: Stamps): Promise<void> =>
  applyDeletions(tx, table, stamps, () => true);

async function applyDeletions(
  tx: Transaction,
  table: TableName,
  stamps: Stamps,
  survives: (entry: Entry) => boolean,
): Promise<void> {
  if (stamps.size === 0) return;
  const now = tx.removalTime();
  const stampOf = (id: string): number => stamps.get(id) as number;
  const entries = await tx.entries(table, [...stamps.keys()]);
  const survivors = new Set(entries.filter((entry) => entry.row && survives(entry)).map(({ id }) => id));
  const withDroppedEdits = new Set(entries.filter(({ row, pending }) => row && pending).map(({ id }) => id));
  await tx.change(table, entries, (entry) =>
    (survivors.has(entry.id) ? outlivingDeletion : buried)(entry, stampOf(entry.id), now),
  );

  // The server took their children along. Their own deletions may be pages away, and an Undo must not wait for them.
  for (const link of linksTo(table, 'takesAlong')) {
    await tx.change(link.child, await tx.children(link, [...stamps.keys()]), (child) => {
      const parentId = (child.row?.[link.field] ?? child.grave?.takenWith) as string;
      const base = child.pending?.base;
      const wasMovedHere = base && base[link.field] !== parentId;
      if (wasMovedHere && (!child.row || survivors.has(parentId))) return child;
      if (child.row && survivors.has(parentId)) return outlivingDeletion(child, stampOf(parentId), now);
      if (child.row && child.pending) withDroppedEdits.add(parentId);
      if (wasMovedHere) return movedBack(link.child, child, base, link.field);
      return buried(child, stampOf(parentId), now, parentId);
    });
  }

  const lost = entries.filter(({ id, row }) => row && withDroppedEdits.has(id) && !survivors.has(id));
  await addNotices(
    tx,
    lost.map(({ row }) => ({ kind: 'deleted', table, row: row as AnyRow })),
  );
}

async function heldByPendingRows(tx: Transaction, table: TableName, ids: readonly string[]): Promise<Set<string>> {
  const held = new Set<string>();
  for (const { child, field } of ids.length > 0 ? linksTo(table, 'holds') : []) {
    const found = await tx.query<{ id: string }>(
      `SELECT ${field} AS id FROM pending JOIN ${child} USING (id) WHERE tableName = ? AND ${field} ${IN_LIST}`,
      [child, list(ids)],
    );
    for (const { id } of found) held.add(id);
  }
  return held;
}
