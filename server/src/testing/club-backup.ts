import type { Knex } from 'knex';
import { CLUB_TABLES } from '../database/stored-tables';

/** Copies all that the database holds of one club, and gives the function that puts that copy back. */
export async function backUpClub(database: () => Knex, clubId: string): Promise<() => Promise<void>> {
  const copies = await Promise.all(
    CLUB_TABLES.map(async (table) => ({ table, rows: await database()(table).where({ clubId }) })),
  );
  return () =>
    database().transaction(async (trx) => {
      for (const { table, rows } of copies) {
        await trx(table).where({ clubId }).delete();
        await trx.batchInsert(table, rows, 200);
      }
    });
}
