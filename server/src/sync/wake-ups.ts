import { EventEmitter } from 'node:events';
import type { Knex } from 'knex';
import pg from 'pg';
import { isPostgres } from '../database/stored-tables';

const CHANNEL = 'club_changed';
const RECONNECT_MS = 1000;

export interface Sleepers {
  wake(clubId: string): void;
  /** For when wake-ups may have been missed. */
  wakeAll(): void;
}

type Stop = () => Promise<void>;

/** The embedded database has one process, so its wake-ups need not leave it. */
const inProcess = new EventEmitter().setMaxListeners(0);

/** Wakes whoever waits on the club, in every process, if and when the transaction commits. */
export async function wakeOnCommit(trx: Knex.Transaction, clubId: string): Promise<void> {
  if (isPostgres(trx)) await trx.raw('select pg_notify(?, ?)', [CHANNEL, clubId]);
  else {
    trx.executionPromise.then(
      () => inProcess.emit(CHANNEL, clubId),
      () => {},
    );
  }
}

export async function hearWakeUps(db: Knex, sleepers: Sleepers): Promise<Stop> {
  if (isPostgres(db)) return hearPostgres(db.client.connectionSettings, sleepers);
  const wake = (clubId: string): void => sleepers.wake(clubId);
  inProcess.on(CHANNEL, wake);
  return async () => void inProcess.off(CHANNEL, wake);
}

/** LISTEN belongs to a connection, so it has one of its own, outside the pool. */
async function hearPostgres(settings: pg.ClientConfig, sleepers: Sleepers): Promise<Stop> {
  let client: pg.Client;
  let retry: NodeJS.Timeout | undefined;
  let isStopped = false;

  async function connect(): Promise<void> {
    const fresh = new pg.Client(settings);
    client = fresh;
    let isLost = false;
    const reconnect = (): void => {
      if (isLost || isStopped) return;
      isLost = true;
      void fresh.end();
      retry = setTimeout(connect, RECONNECT_MS);
    };
    fresh.on('error', reconnect).on('notification', ({ payload }) => sleepers.wake(String(payload)));
    try {
      await fresh.connect();
      await fresh.query(`listen ${CHANNEL}`);
      // Postgres keeps nothing for a listener that was away.
      sleepers.wakeAll();
    } catch {
      reconnect();
    }
  }

  await connect();
  return async () => {
    isStopped = true;
    clearTimeout(retry);
    await client.end();
  };
}
