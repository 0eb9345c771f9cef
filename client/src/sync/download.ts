import type { StampedRow } from '@rollbook/core/sync/stamps';
import { PACKED_TABLES, type PackedRows, type PullAnswer } from '@rollbook/core/sync/wire';
import { columnsOf, fromColumns } from '@rollbook/core/tables/columns';
import { linksFrom, type TableName } from '@rollbook/core/tables/tables';
import { DOWNLOAD_CACHE, USUAL_CACHE } from '../store/cache';
import { forgetAllDigests } from '../store/forget-digests';
import { recountingTallies } from '../store/tallies';
import { EACH_ROW, type Transaction } from '../store/transaction';
import { applyPulledRows } from './pulled-rows';
import { changeSyncState, readSyncState } from './state';

// A first download gathers the big tables in copies with no index, and indexes each once, at the end.
// Adding every page to indexes of random ids takes several times as long. The download covers only
// counter values that existed when it began, so no row can arrive twice.

const copyOf = (table: TableName): string => `${table}Arriving`;

export async function storePackedRows(tx: Transaction, page: PullAnswer): Promise<void> {
  await tx.query(DOWNLOAD_CACHE);
  const downloadUpTo = (await readSyncState(tx)).downloadUpTo ?? (await startDownload(tx, page.latest));
  for (const table of PACKED_TABLES) {
    for (const packed of page.packed?.[table] ?? []) await gather(tx, table, packed);
  }
  if (page.timestamp >= downloadUpTo) await finishDownload(tx);
}

async function startDownload(tx: Transaction, downloadUpTo: number): Promise<number> {
  for (const table of PACKED_TABLES) await tx.query(`CREATE TABLE ${copyOf(table)} AS SELECT * FROM ${table} WHERE 0`);
  await changeSyncState(tx, { downloadUpTo });
  return downloadUpTo;
}

async function gather(tx: Transaction, table: TableName, { shared, columns, rows }: PackedRows): Promise<void> {
  const known = columnsOf(table).map(({ name }) => name);
  const [common, own] = [known.filter((name) => name in shared), known.filter((name) => columns.includes(name))];
  const values = [
    ...common.map(() => '?'),
    ...own.map((name) => `jsonb_extract(value, '$[${columns.indexOf(name)}]')`),
  ];
  await tx.query(
    `INSERT INTO ${copyOf(table)} (${[...common, ...own].map((name) => `"${name}"`)}) SELECT ${values} FROM ${EACH_ROW}`,
    [...common.map((name) => shared[name] ?? null), rows],
  );
}

export async function finishDownload(tx: Transaction): Promise<void> {
  await recountingTallies(tx, () => swapInCopies(tx));
  await tx.query(USUAL_CACHE);
}

async function swapInCopies(tx: Transaction): Promise<void> {
  for (const table of PACKED_TABLES) {
    const toMerge = await takeOutRowsChangedHere(tx, table);
    const indexes = await tx.query<{ sql: string }>(
      "SELECT sql FROM sqlite_master WHERE type = 'index' AND tbl_name = ?",
      [table],
    );
    await tx.query(`CREATE TABLE earlier AS SELECT * FROM ${table}`);
    await tx.query(`DROP TABLE ${table}`);
    await tx.query(`ALTER TABLE ${copyOf(table)} RENAME TO ${table}`);
    for (const { sql } of indexes) await tx.query(sql);
    // A row that came with the head start gives way to its copy, which is as new or newer.
    await tx.query(`INSERT OR IGNORE INTO ${table} SELECT * FROM earlier`);
    await tx.query('DROP TABLE earlier');
    tx.touched.add(table);
    await applyPulledRows(tx, table, toMerge);
  }
  await forgetAllDigests(tx);
  await changeSyncState(tx, { downloadUpTo: null });
}

/** The few rows that meet a grave, or something done on this device meanwhile, are merged like any pulled row. */
async function takeOutRowsChangedHere(tx: Transaction, table: TableName): Promise<StampedRow[]> {
  const changedIds = `SELECT id FROM pending WHERE tableName = '${table}'
    UNION SELECT id FROM graves WHERE tableName = '${table}'`;
  const deletedParents = "SELECT id FROM pending WHERE kind = 'delete'";
  if (!(await tx.value(`${changedIds} UNION ${deletedParents} LIMIT 1`))) return [];
  const conditions = [
    `id IN (${changedIds})`,
    ...linksFrom(table).map(({ field }) => `${field} IN (${deletedParents})`),
  ];
  const rows = await tx.query<Record<string, unknown>>(
    `DELETE FROM ${copyOf(table)} WHERE ${conditions.join(' OR ')} RETURNING *`,
  );
  return rows.map((row) => fromColumns<StampedRow>(table, row));
}
