import { sumOf } from '@rollbook/core/lists';
import { type AnyRow, TABLE_NAMES, type TableName } from '@rollbook/core/tables/tables';
import type { Reader } from '../store/reader';
import { readOutbox } from './state';

export async function countPending(db: Reader): Promise<number> {
  const count = await db.value<number>("SELECT count(*) FROM pending WHERE kind <> 'takenAlong'");
  // A change taken back while its push is unanswered leaves nothing pending, yet the server may still hold it.
  return count || ((await readOutbox(db)) ? 1 : 0);
}

export interface UnsentEntry {
  table: TableName;
  change: 'create' | 'update' | 'delete';
  row: AnyRow;
}

export async function listUnsent(db: Reader, most = Number.MAX_SAFE_INTEGER): Promise<UnsentEntry[]> {
  const unsent: UnsentEntry[][] = [];
  for (const table of TABLE_NAMES) {
    if (sumOf(unsent, ({ length }) => length) >= most) break;
    const joined = 'JOIN pending USING (id) WHERE tableName = ? AND base';
    const created = await db.rows(table, `${joined} IS NULL LIMIT ?`, [table, most]);
    const updated = await db.rows(table, `${joined} IS NOT NULL LIMIT ?`, [table, most]);
    const deleted = await db.query<{ row: string }>(
      "SELECT row FROM pending JOIN graves USING (tableName, id) WHERE tableName = ? AND kind = 'delete' AND row IS NOT NULL LIMIT ?",
      [table, most],
    );
    unsent.push(
      created.map((row) => ({ table, change: 'create', row })),
      updated.map((row) => ({ table, change: 'update', row })),
      deleted.map(({ row }) => ({ table, change: 'delete', row: JSON.parse(row) })),
    );
  }
  return unsent.flat().slice(0, most);
}
