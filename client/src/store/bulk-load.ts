import { recountingTallies } from './tallies';
import type { Transaction } from './transaction';

/**
 * For adding a large share of a club's marks. Building an index once is several times as quick as adding each row to it,
 * so the indexes of marks and payments are away during `load`, except those that it names as `needed`.
 */
export const indexingLast = (tx: Transaction, needed: readonly string[], load: () => Promise<void>): Promise<void> =>
  recountingTallies(tx, async () => {
    const all = await tx.query<{ name: string; sql: string }>(
      "SELECT name, sql FROM sqlite_master WHERE type = 'index' AND tbl_name IN ('attendance', 'payments')",
    );
    const indexes = all.filter(({ name }) => !needed.includes(name));
    for (const { name } of indexes) await tx.query(`DROP INDEX ${name}`);
    await load();
    for (const { sql } of indexes) await tx.query(sql);
  });
