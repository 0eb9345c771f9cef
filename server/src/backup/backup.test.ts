import { existsSync, mkdirSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync, gzipSync } from 'node:zlib';
import { describe, expect, onTestFinished, test } from 'vitest';
import { openDatabase } from '../database/open';
import { STORED_TABLES } from '../database/stored-tables';
import { createTestDatabase, DATABASES } from '../testing/databases';
import { loadClub } from '../testing/load-club';
import { builtProgram } from '../testing/program';
import { startTestServer } from '../testing/test-server';
import { backUp } from './back-up';
import { backUpToday } from './daily';
import { checkBackup, restore } from './restore';

const runProgram = builtProgram();
const run = ({ dataDir, databaseUrl }, ...args) =>
  runProgram(args, { DATA_DIR: dataDir, DATABASE_URL: databaseUrl }).ended;

async function emptyPlace(kind = 'sqlite') {
  const place = await createTestDatabase(kind);
  onTestFinished(place.drop);
  return place;
}

async function opened(place) {
  const db = await openDatabase(place);
  onTestFinished(() => db.destroy());
  return db;
}

async function serverWithClub(database) {
  const server = await startTestServer({ database });
  onTestFinished(() => server.close());
  const owner = await server.signIn('ana@example.org');
  const clubId = await server.createClub(owner);
  return { server, owner, clubId, file: join(server.settings.dataDir, 'club.backup') };
}

async function contentsOf(db) {
  const contents = {};
  for (const table of STORED_TABLES) contents[table] = (await db(table)).map((row) => JSON.stringify(row)).sort();
  return contents;
}

test('every table of the database is backed up', async () => {
  const db = await opened(await emptyPlace());
  const tables = await db('sqlite_master').where({ type: 'table' }).pluck('name');
  expect(tables.filter((name) => !/^(knex|sqlite)_/.test(name)).sort()).toEqual([...STORED_TABLES].sort());
});

describe.each(DATABASES)('a backup from %s', (from) => {
  const to = DATABASES.find((kind) => kind !== from) ?? from;

  test(`taken while serving restores into ${to} row for row, and replaces data only when told to`, async () => {
    const { server, owner, file } = await serverWithClub(from);
    await loadClub({ url: server.url, token: owner.token, size: 'small' });
    const saved = await run(server.settings, 'backup', file);
    expect(saved).toMatchObject({ status: 0, stderr: expect.stringContaining('100%') });
    expect(statSync(file).mode & 0o777).toBe(0o600);

    const place = await emptyPlace(to);
    expect(await run(place, 'restore', file)).toMatchObject({ status: 0, stderr: expect.stringContaining('100%') });
    const db = await opened(place);
    const original = await contentsOf(server.db);
    expect(original.attendance.length).toBeGreaterThan(1000);
    expect(await contentsOf(db)).toEqual(original);

    await db('students').delete();
    const header = await checkBackup(file);
    await expect(restore(db, file, header)).rejects.toThrow('--force');
    expect(await db('students')).toEqual([]);
    await restore(db, file, header, { overwrite: true });
    expect(await contentsOf(db)).toEqual(original);
  });

  test('is of one moment, whatever is written meanwhile', async () => {
    const { server, owner, file } = await serverWithClub(from);
    const before = await contentsOf(server.db);
    const db = await opened(server.settings);
    const writes = [];
    await backUp(db, file, () => writes.push(server.createClub(owner)));
    await Promise.all(writes);
    await restore(db, file, await checkBackup(file), { overwrite: true });
    expect(await contentsOf(db)).toEqual(before);
  });

  test('that breaks off while it is restored changes nothing', async () => {
    const { server, owner, file } = await serverWithClub(from);
    await backUp(server.db, file);
    const header = await checkBackup(file);
    await server.createClub(owner);
    const before = await contentsOf(server.db);
    writeFileSync(file, readFileSync(file).subarray(0, -4));
    await expect(restore(server.db, file, header, { overwrite: true })).rejects.toThrow('damaged');
    expect(await contentsOf(server.db)).toEqual(before);
  });
});

test('a damaged, foreign or newer file is refused with its cause', async () => {
  const { server, file } = await serverWithClub('sqlite');
  await backUp(server.db, file);
  const whole = readFileSync(file);
  const text = gunzipSync(whole).toString();
  const flipped = whole.map((byte, index) => (index === whole.length >> 1 ? byte ^ 1 : byte));
  const withoutLastPage = gzipSync(text.replace(/[^\n]+\n$/, ''));
  for (const bytes of [flipped, whole.subarray(0, 200), withoutLastPage, gzipSync('{}\n'), 'Name,Belt', '']) {
    writeFileSync(file, bytes);
    await expect(checkBackup(file)).rejects.toThrow('is damaged, or is not a backup');
  }
  writeFileSync(file, gzipSync(text.replace('"migrations":["001-first"', '$&,"999-later"')));
  await expect(checkBackup(file)).rejects.toThrow('newer Rollbook');
  await expect(checkBackup(`${file}.missing`)).rejects.toThrow('ENOENT');
});

test('backup replaces no other kind of file, and saves no empty database', async () => {
  const place = await emptyPlace();
  const [letter, file] = [join(place.dataDir, 'letter.txt'), join(place.dataDir, 'club.backup')];
  writeFileSync(letter, 'Dear parents');
  const [overLetter, ofNothing] = await Promise.all([run(place, 'backup', letter), run(place, 'backup', file)]);
  expect(overLetter).toMatchObject({ status: 1, stderr: expect.stringContaining('not an earlier backup') });
  expect(readFileSync(letter, 'utf8')).toBe('Dear parents');
  expect(ofNothing).toMatchObject({ status: 1, stderr: expect.stringContaining('nothing to back up') });
  expect(existsSync(file)).toBe(false);
});

test('the embedded database keeps one backup for each of the last 14 days', async () => {
  const { dataDir } = (await serverWithClub('sqlite')).server.settings;
  const folder = join(dataDir, 'backups');
  mkdirSync(folder);
  for (const name of ['rollbook-2027-03-01.backup', 'rollbook-2027-03-02.backup', 'mine.backup']) {
    writeFileSync(join(folder, name), '');
  }
  await backUpToday(dataDir, Date.UTC(2027, 2, 15, 12));
  expect(readdirSync(folder)).toEqual(['mine.backup', 'rollbook-2027-03-02.backup', 'rollbook-2027-03-15.backup']);
  expect((await checkBackup(join(folder, 'rollbook-2027-03-15.backup'))).rows).toBeGreaterThan(0);
});
