import type { Knex } from 'knex';
import { MIGRATION_NAMES, migrate } from '../database/migrate';
import { holdsData, STORED_TABLES } from '../database/stored-tables';
import { insertRows } from '../sync/club-rows';
import type { OnProgress } from './back-up';
import { type Header, readHeader, readPages } from './backup-file';

/** Reads the whole file, so that a damaged one is refused before any database is opened. */
export async function checkBackup(file: string): Promise<Header> {
  const header = await readHeader(file);
  if (header.migrations.some((name, index) => name !== MIGRATION_NAMES[index])) {
    throw new Error(`${file} was made by a newer Rollbook. Update this one first.`);
  }
  for await (const { table, rows } of readPages(file, header)) {
    // Names go into SQL as they are.
    const isKnown = STORED_TABLES.includes(table) && Object.keys(rows[0] ?? {}).every((name) => /^\w+$/.test(name));
    if (!isKnown) throw new Error(`${file} holds a table that Rollbook does not know.`);
  }
  return header;
}

/** Replaces everything in one transaction. The rows go into the tables of their own day, which are then migrated. */
export function restore(
  db: Knex,
  file: string,
  header: Header,
  { overwrite, onProgress }: { overwrite?: boolean; onProgress?: OnProgress } = {},
): Promise<void> {
  return db.transaction(async (trx) => {
    if (!overwrite && (await holdsData(trx))) {
      throw new Error('This database already holds accounts or clubs. Add --force to replace them all.');
    }
    for (const table of STORED_TABLES) await trx.schema.dropTable(table);
    await trx('knex_migrations').delete();
    await migrate(trx, header.migrations.length);
    let rowsDone = 0;
    for await (const { table, rows } of readPages(file, header)) {
      await insertRows(trx, table, rows);
      rowsDone += rows.length;
      onProgress?.(rowsDone, header.rows);
    }
    await migrate(trx);
  });
}
