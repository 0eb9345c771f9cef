import { once } from 'node:events';
import { readdirSync, statSync } from 'node:fs';
import { Socket } from 'node:net';
import { join } from 'node:path';
import { Worker } from 'node:worker_threads';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createTestDatabase, DATABASES } from '../testing/databases';
import { openDatabase } from './open';

async function open(kind) {
  const database = await createTestDatabase(kind);
  const settings = { ...database, dataDir: join(database.dataDir, 'new') };
  const db = await openDatabase(settings);
  onTestFinished(() => db.destroy().then(database.drop));
  return { db, settings };
}

test('the embedded database syncs each commit to disk, and only its owner can read it', async () => {
  const { db, settings } = await open('sqlite');
  expect(await db.raw('pragma journal_mode')).toEqual([{ journal_mode: 'wal' }]);
  expect(await db.raw('pragma synchronous')).toEqual([{ synchronous: 2 }]);
  const modes = ['.', ...readdirSync(settings.dataDir)].map(
    (name) => statSync(join(settings.dataDir, name)).mode & 0o777,
  );
  expect(modes).toEqual([0o700, 0o600, 0o600, 0o600]);
});

test.runIf(DATABASES.includes('postgres'))('neither end of a Postgres connection waits for ever', async () => {
  const probing = vi.spyOn(Socket.prototype, 'setKeepAlive');
  onTestFinished(() => probing.mockRestore());
  const { db } = await open('postgres');
  expect(probing).toHaveBeenCalledWith(true, 10_000);
  const { rows } = await db.raw('show idle_in_transaction_session_timeout');
  expect(rows).toEqual([{ idle_in_transaction_session_timeout: '1min' }]);
});

test.each(DATABASES)('%s gives a moment back as a number', async (kind) => {
  const { db } = await open(kind);
  const user = { id: 'a', email: 'a@example.org', createdAt: Date.UTC(2027, 0, 4) };
  await db('users').insert(user);
  expect(await db('users')).toEqual([user]);
});

test.each(DATABASES)('%s is left alone once a newer version has migrated it', async (kind) => {
  const { db, settings } = await open(kind);
  await db('knex_migrations').insert({ name: '999-later', batch: 2 });
  await expect(openDatabase(settings)).rejects.toThrow(/Cannot open the database.*999-later/);
});

test('a new embedded database that another program is still writing is waited for', async () => {
  const database = await createTestDatabase('sqlite');
  onTestFinished(database.drop);
  const holdLockBriefly = `
    const { parentPort, workerData } = require('node:worker_threads');
    const connection = require('better-sqlite3')(workerData).exec('begin immediate');
    parentPort.postMessage('locked');
    setTimeout(() => connection.close(), 300);`;
  await once(new Worker(holdLockBriefly, { eval: true, workerData: join(database.dataDir, 'rollbook.db') }), 'message');
  const db = await openDatabase(database);
  onTestFinished(() => db.destroy());
  expect(await db.raw('pragma journal_mode')).toEqual([{ journal_mode: 'wal' }]);
});
