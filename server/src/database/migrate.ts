import type { Knex } from 'knex';
import { createAccountTables } from './first-migration/account-tables';
import { createClubTables } from './first-migration/club-tables';
import { isPostgres } from './stored-tables';

interface Migration {
  name: string;
  up(db: Knex): Promise<void>;
}

const MIGRATIONS: Migration[] = [
  {
    name: '001-first',
    async up(db): Promise<void> {
      await createAccountTables(db);
      await createClubTables(db);
    },
  },
];

export const MIGRATION_NAMES = MIGRATIONS.map(({ name }) => name);

const sourceOf = (migrations: Migration[]): Knex.MigrationSource<Migration> => ({
  getMigrations: async () => migrations,
  getMigrationName: ({ name }) => name,
  getMigration: async ({ up }) => ({
    up,
    down: () => Promise.reject(new Error('Migrations only go forward.')),
  }),
});

// Each makes a second process wait until the transaction ends. In SQLite any write does that.
const POSTGRES_LOCK = "select pg_advisory_xact_lock(hashtext('rollbook migrations'))";
const SQLITE_LOCK = 'pragma user_version = 0';

/** knex's own lock does not cover making its lock table, and fails a second process instead of holding it. */
export async function migrate(db: Knex, upTo = MIGRATIONS.length): Promise<void> {
  await db.transaction(async (trx) => {
    await trx.raw(isPostgres(db) ? POSTGRES_LOCK : SQLITE_LOCK);
    await trx.migrate.latest({ migrationSource: sourceOf(MIGRATIONS.slice(0, upTo)) });
  });
}
