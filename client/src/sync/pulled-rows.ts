import type { StampedRow } from '@rollbook/core/sync/stamps';
import { linksFrom, type TableName } from '@rollbook/core/tables/tables';
import { restoreRows } from '../store/deletions';
import { removed } from '../store/local-changes';
import type { Transaction } from '../store/transaction';
import { withPulledRow } from './merge';

async function tablesWithUnsentDeletions(tx: Transaction): Promise<Set<TableName>> {
  const found = await tx.query<{ tableName: TableName }>(
    "SELECT DISTINCT tableName FROM pending WHERE kind = 'delete'",
  );
  return new Set(found.map(({ tableName }) => tableName));
}

export async function applyPulledRows(tx: Transaction, table: TableName, rows: readonly StampedRow[]): Promise<void> {
  if (rows.length === 0) return;
  const pulled = new Map(rows.map((row) => [row.id, row]));
  let entries = await tx.change(table, await tx.entries(table, [...pulled.keys()]), (entry) =>
    withPulledRow(table, entry, pulled.get(entry.id) as StampedRow),
  );

  // A row whose parent is deleted here, unknown to the server so far, goes along with it or brings it back.
  const deleting = await tablesWithUnsentDeletions(tx);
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
