import { closeSync, existsSync, mkdirSync, openSync } from 'node:fs';
import { join } from 'node:path';
import type { Database } from 'better-sqlite3';
import knex, { type Knex } from 'knex';
import pg from 'pg';
import { codeOf, messageOf } from '../failures';
import { migrate } from './migrate';

export interface DatabaseSettings {
  dataDir: string;
  /** Postgres. Without it, the embedded database in `dataDir` is used. */
  databaseUrl?: string;
}

/** Shorter than the 15 seconds after which a device gives up, so that it hears why. */
const CONNECT_TIMEOUT_MS = 10_000;
const KEEP_ALIVE_MS = 10_000;
const CHECKPOINT_PAGES = 16_000;

const SHARED: Knex.Config = {
  acquireConnectionTimeout: CONNECT_TIMEOUT_MS,
  compileSqlOnError: false,
  // knex prints what it also throws, and the thrown error is reported without users' data.
  log: { warn: () => {}, error: () => {} },
};

/** A server whose machine dies in a transaction would otherwise hold its club's lock for hours. */
function limitIdleTransactions(connection: pg.Client, done: (error?: unknown) => void): void {
  // As a connection's option, PgBouncer would refuse it.
  connection.query("set idle_in_transaction_session_timeout = '1min'").then(() => done(), done);
}

function connectToPostgres(connectionString: string): Knex {
  // Counters, moments and amounts all fit a number. pg would hand them over as text.
  pg.types.setTypeParser(pg.types.builtins.INT8, Number);
  return knex({
    ...SHARED,
    client: 'pg',
    connection: {
      connectionString,
      connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
      // Without it, a query to a database that has vanished waits for ever, and keeps its place in the pool.
      keepAlive: true,
      keepAliveInitialDelayMillis: KEEP_ALIVE_MS,
    },
    pool: { min: 0, max: 10, afterCreate: limitIdleTransactions },
  });
}

function switchToWal(connection: Database): void {
  try {
    connection.pragma('journal_mode = WAL');
  } catch (error) {
    if (codeOf(error) !== 'SQLITE_BUSY') throw error;
    // Another process is setting up the same new file. The switch does not wait for it, but a transaction does.
    connection.exec('begin immediate; rollback');
    switchToWal(connection);
  }
}

function setUpConnection(connection: Database, done: (error?: unknown) => void): void {
  try {
    switchToWal(connection);
    // In WAL mode anything less leaves a commit in the system's cache, where a power cut loses it.
    connection.pragma('synchronous = FULL');
    // One full push changes more pages than the usual 1,000, and so would write them all twice.
    connection.pragma(`wal_autocheckpoint = ${CHECKPOINT_PAGES}`);
    // Otherwise a statement of many rows first copies each page that it changes to a temporary file.
    connection.pragma('temp_store = MEMORY');
    done();
  } catch (error) {
    done(error);
  }
}

function connectToEmbedded(dataDir: string): Knex {
  const filename = join(dataDir, 'rollbook.db');
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  // SQLite would create it readable by everyone. Its journal files copy this mode.
  if (!existsSync(filename)) closeSync(openSync(filename, 'a', 0o600));
  return knex({
    ...SHARED,
    client: 'better-sqlite3',
    connection: { filename },
    useNullAsDefault: true,
    pool: { min: 1, max: 1, afterCreate: setUpConnection },
  });
}

export const placeOf = ({ dataDir, databaseUrl }: DatabaseSettings): string =>
  databaseUrl ? 'at DATABASE_URL' : `in DATA_DIR, ${dataDir}`;

/** Connects and brings the tables up to date. */
export async function openDatabase({ dataDir, databaseUrl }: DatabaseSettings): Promise<Knex> {
  let db: Knex | undefined;
  try {
    db = databaseUrl ? connectToPostgres(databaseUrl) : connectToEmbedded(dataDir);
    await migrate(db);
    return db;
  } catch (error) {
    await db?.destroy();
    throw new Error(`Cannot open the database ${placeOf({ dataDir, databaseUrl })} (${messageOf(error)}).`);
  }
}
