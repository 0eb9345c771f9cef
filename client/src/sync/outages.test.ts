import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createTestDatabase } from '@rollbook/server/testing/databases';
import { startRelay } from '@rollbook/server/testing/relay';
import { DATABASES, startTestServer } from '@rollbook/server/testing/test-server';
import { describe, expect, onTestFinished, test } from 'vitest';
import { startTestClub } from '../testing/test-club';
import { hasFailed } from './status';
import { Syncer } from './syncer';

const LONGEST_RETRY_MS = 60_000;
const NO_LIMIT = 1_000_000;
const WORDY = Array.from({ length: 40 }, (_, n) => ({
  firstName: `Student ${n}`,
  joinedOn: '2027-01-04',
  notes: 'x'.repeat(5000),
}));

/** A club whose owner's device is on disk and syncs by itself. */
async function start(options) {
  const server = await startTestServer(options);
  const folder = mkdtempSync(join(tmpdir(), 'rollbook-'));
  const club = await startTestClub(server, join(folder, 'club.db'));
  const syncer = new Syncer(club.a.store, club.a.call, club.a.clock);
  onTestFinished(async () => {
    syncer.stop();
    await server.close();
    rmSync(folder, { recursive: true });
  });
  syncer.start();
  await syncer.sync();

  /** Lets time pass, and nothing else, until the next run has ended. */
  const nextRetry = () =>
    new Promise((resolve) => {
      let hasStarted = false;
      const unsubscribe = syncer.subscribe(() => {
        hasStarted ||= syncer.status.isRunning;
        if (hasStarted && !syncer.status.isRunning) resolve(unsubscribe());
      });
      club.a.clock.advance(LONGEST_RETRY_MS);
    });
  return { ...club, server, syncer, nextRetry };
}

async function expectRefusalThenRecovery({ a, b, syncer, nextRetry }, mend) {
  await a.store.write((db) => db.createAll('students', WORDY));
  await syncer.sync();
  await nextRetry();
  await nextRetry();
  expect(syncer.status).toMatchObject({ refusal: 'unavailable', isOffline: false, pending: WORDY.length });
  expect(hasFailed(syncer.status)).toBe(true);

  await mend();
  await nextRetry();
  expect(syncer.status).toMatchObject({ refusal: null, failures: 0, pending: 0 });
  await b.sync();
  expect(await b.all('students')).toHaveLength(WORDY.length + 1);
}

test("when the server's disk is full, a device hears why and sends everything once there is room", async () => {
  const club = await start();
  // SQLite raises a limit below the file's size to that size.
  await club.server.db.raw('pragma max_page_count = 1');
  await expectRefusalThenRecovery(club, () => club.server.db.raw(`pragma max_page_count = ${NO_LIMIT}`));
  expect(club.server.logged[0]).toContain('SQLITE_FULL');
});

describe.each(DATABASES.filter((kind) => kind === 'postgres'))('when %s goes away', (kind) => {
  async function startBehindRelay() {
    const database = await createTestDatabase(kind);
    const relay = await startRelay(database.databaseUrl);
    onTestFinished(() => relay.cut().then(database.drop));
    return { relay, ...(await start({ databaseUrl: relay.databaseUrl })) };
  }

  test('between requests, the server lives, and a device hears why and recovers', async () => {
    const club = await startBehindRelay();
    await club.relay.cut();
    expect((await club.server.request('GET', '/health')).status).toBe(503);
    await expectRefusalThenRecovery(club, club.relay.mend);
  });

  test('in the middle of a push, none of it is stored until the device repeats it', async () => {
    const { server, relay, a, b } = await startBehindRelay();
    const blocker = await server.db.transaction();
    await blocker.raw('lock table students in share mode');
    await b.store.write((db) => db.createAll('students', WORDY));
    const failure = b.sync().catch((error) => error);
    const blocked = () => blocker('pg_locks').where({ granted: false }).whereRaw("relation = 'students'::regclass");
    await expect.poll(blocked, { timeout: 30_000 }).not.toEqual([]);
    await relay.cut();
    expect(await failure).toMatchObject({ code: 'unavailable' });
    await blocker.rollback().catch(() => {});

    await relay.mend();
    expect(await server.db('students')).toHaveLength(1);
    await b.sync();
    await a.sync();
    expect(await a.all('students')).toHaveLength(WORDY.length + 1);
  });
});

describe('on a device that is out of space', () => {
  const limitPages = (device, pages) => device.store.read((db) => db.query(`PRAGMA max_page_count = ${pages}`));

  test('a save says so and leaves nothing behind, and works once there is room', async () => {
    const { a } = await start();
    const save = () => a.store.write((db) => db.createAll('students', WORDY));
    await limitPages(a, 1);
    await expect(save()).rejects.toMatchObject({ problem: 'outOfSpace' });
    expect([(await a.all('students')).length, await a.pending()]).toEqual([1, 0]);
    await limitPages(a, NO_LIMIT);
    await save();
    expect(await a.all('students')).toHaveLength(WORDY.length + 1);
  });

  test('a pull says so at once, and goes on by itself once there is room', async () => {
    const { a, b, syncer, nextRetry } = await start();
    await limitPages(a, 1);
    await b.store.write((db) => db.createAll('students', WORDY));
    await b.sync();
    await syncer.sync();
    expect(syncer.status).toMatchObject({ isDeviceFull: true, isOffline: false });
    expect(hasFailed(syncer.status)).toBe(true);

    await limitPages(a, NO_LIMIT);
    await nextRetry();
    expect(syncer.status).toMatchObject({ isDeviceFull: false, failures: 0 });
    expect(await a.all('students')).toHaveLength(WORDY.length + 1);
  });
});
