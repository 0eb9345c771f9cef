import type { Knex } from 'knex';
import { MIGRATION_NAMES } from '../database/migrate';
import { isPostgres, STORED_TABLES } from '../database/stored-tables';
import { type Page, writeBackupFile } from './backup-file';

const PAGE_ROWS = 2000;

export type OnProgress = (rowsDone: number, rowsInAll: number) => void;

async function* postgresPages(trx: Knex, table: string): AsyncGenerator<Page['rows']> {
  await trx.raw('declare backup no scroll cursor for select * from ??', [table]);
  for (;;) {
    const { rows } = await trx.raw(`fetch ${PAGE_ROWS} from backup`);
    if (rows.length === 0) break;
    yield rows;
  }
  await trx.raw('close backup');
}

async function* sqlitePages(trx: Knex, table: string): AsyncGenerator<Page['rows']> {
  for (let after = 0; ; ) {
    const rows = await trx(table).select('rowid', '*').where('rowid', '>', after).orderBy('rowid').limit(PAGE_ROWS);
    if (rows.length === 0) break;
    after = rows.at(-1).rowid;
    yield rows.map(({ rowid: _rowid, ...row }) => row);
  }
}

/** Copies the database as it is at one moment, while others go on writing. Returns the number of rows. */
export function backUp(db: Knex, file: string, onProgress?: OnProgress, signal?: AbortSignal): Promise<number> {
  const pagesOf = isPostgres(db) ? postgresPages : sqlitePages;
  async function copy(trx: Knex): Promise<number> {
    let rowsInAll = 0;
    for (const table of STORED_TABLES) rowsInAll += Number((await trx(table).count({ rows: '*' }))[0]?.rows);
    async function* pages(): AsyncGenerator<Page> {
      let rowsDone = 0;
      for (const table of STORED_TABLES) {
        for await (const rows of pagesOf(trx, table)) {
          yield { table, rows };
          rowsDone += rows.length;
          onProgress?.(rowsDone, rowsInAll);
        }
      }
    }
    const header = { migrations: MIGRATION_NAMES, createdAt: Date.now(), rows: rowsInAll };
    await writeBackupFile(file, header, pages(), signal);
    return rowsInAll;
  }
  // A transaction in SQLite always sees one moment.
  return db.transaction(copy, isPostgres(db) ? { isolationLevel: 'repeatable read' } : {});
}
