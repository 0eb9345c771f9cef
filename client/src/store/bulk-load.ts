import type { TableName } from '@rollbook/core/tables/tables';
import { withSmallCache } from './cache';
import { recountingTallies } from './tallies';
import type { Transaction } from './transaction';

// Building an index once is several times as quick as adding each row to it, so indexes are away while many rows go in.

async function withoutIndexes(tx: Transaction, condition: string, load: () => Promise<void>): Promise<void> {
  const indexes = await tx.query<{ name: string; sql: string }>(
    `SELECT name, sql FROM sqlite_master WHERE type = 'index' AND ${condition}`,
  );
  for (const { name } of indexes) await tx.query(`DROP INDEX ${name}`);
  await load();
  await tx.sortingInFiles(async () => {
    for (const { sql } of indexes) await tx.query(sql);
  });
}

/** For filling a whole club, during which nothing is looked up among marks and payments. */
export const indexingLast = (tx: Transaction, load: () => Promise<void>): Promise<void> =>
  recountingTallies(tx, () => withoutIndexes(tx, "tbl_name IN ('attendance', 'payments')", load));

/** For adding a large share of a table's rows. The index of its ids stays. */
export const indexingTableLast = (tx: Transaction, table: TableName, load: () => Promise<void>): Promise<void> =>
  withSmallCache(tx, () => withoutIndexes(tx, `tbl_name = '${table}' AND sql LIKE 'CREATE INDEX%'`, load));
