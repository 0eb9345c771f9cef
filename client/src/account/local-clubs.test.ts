import { randomUUID } from 'node:crypto';
import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { userIdOf } from '@rollbook/core/ids';
import { generateClub } from '@rollbook/core/sample/generate-club';
import { TABLE_NAMES } from '@rollbook/core/tables/tables';
import { startTestServer, type TestServer } from '@rollbook/server/testing/test-server';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { demoRows } from '../club/demo-club';
import { createInvite } from '../club/instructors';
import { isUnknownToServer, uploadAgain } from '../club/upload-club';
import { databaseFilesIn, memoryKeyValueStore, systemClock } from '../node/ports';
import { TEST_CLUB } from '../testing/test-store';
import { Device } from './device';
import { localCatalogueOf, needsSignIn } from './device-state';
import { LOCAL_USER_ID } from './reach';

const OWNER = 'owner@example.com';
const COACH = 'coach@example.com';
const startServer = () => startTestServer({ env: { ALLOWED_OWNERS: OWNER } });
const smallClub = () =>
  generateClub({ size: 'small', seed: 1, today: '2026-03-15', clubId: randomUUID(), ownerId: LOCAL_USER_ID });

let server: TestServer;
let phones: Phone[];

class Phone {
  readonly folder = mkdtempSync(join(tmpdir(), 'rollbook-local-'));
  requests = 0;
  device!: Device;
  readonly ports = {
    serverUrl: server.url,
    fetch: (url: string, init: RequestInit) => {
      this.requests++;
      return fetch(url.replace(this.ports.serverUrl, server.url), init);
    },
    databases: databaseFilesIn(this.folder),
    mostDatabases: 2,
    settings: memoryKeyValueStore(),
    secrets: memoryKeyValueStore(),
    clock: systemClock,
    newId: randomUUID,
  } as const;

  get open() {
    if (!this.device.state.open) throw new Error('No club is open');
    return this.device.state.open;
  }
  async launch() {
    if (this.device) await this.device.clubs.release();
    else phones.push(this);
    this.device = await Device.launch(this.ports);
    return this;
  }
  async signIn(email: string) {
    await this.device.requestCode(email);
    await this.device.verifyCode(email, server.codeFor(email));
  }
  add(firstName: string) {
    return this.open.store.write((db) => db.create('students', { firstName, joinedOn: '2026-01-05' }));
  }
}

const onServer = async (table: string) => (await server.db(table)).length;

beforeEach(async () => {
  server = await startServer();
  phones = [];
});
afterEach(async () => {
  for (const { device, folder } of phones) {
    await device.clubs.release();
    rmSync(folder, { recursive: true });
  }
  await server.close();
});

test('the demo outlives a restart, makes no request, cannot be connected and leaves nothing behind', async () => {
  const phone = await new Phone().launch();
  await phone.device.openDemo(
    async () => demoRows(Date.now(), 'Pacific/Auckland'),
    () => {},
  );
  await phone.launch();
  await phone.add('Mara');
  await phone.open.syncer.sync();
  expect(phone.open).toMatchObject({ reach: 'demo', firstStanding: { club: { timeZone: 'Pacific/Auckland' } } });
  await expect(phone.device.connect()).rejects.toThrow('Only a club on this device');
  await phone.device.removeDemo();
  expect([phone.requests, readdirSync(phone.folder), needsSignIn(phone.device.state)]).toEqual([0, [], true]);
}, 30_000);

test('a refusal leaves the club as it was, and connecting uploads it under the account, even across a crash', async () => {
  const phone = await new Phone().launch();
  const rows = smallClub();
  await phone.device.localClubs.createFrom(rows, () => {});
  await phone.add('Mara');
  const paid = rows.payments.slice(0, 1).map(({ id }) => id);
  await phone.open.store.write((db) => db.remove('payments', paid));
  expect(phone.requests).toBe(0);

  await phone.signIn(COACH);
  await expect(phone.device.connect()).rejects.toThrow('mayNotCreateClubs');
  expect(phone.open.reach).toBe('device');

  await phone.signIn(OWNER);
  await phone.device.localClubs.passTo(userIdOf(OWNER), phone.open.id);
  await phone.launch();
  await phone.open.syncer.sync();
  await phone.open.store.write((db) => db.restore('payments', paid));
  await phone.open.syncer.sync();
  expect(phone.open.syncer.status).toMatchObject({ pending: 0, setAside: 0, failures: 0 });
  expect(localCatalogueOf(phone.device.state).clubs).toEqual([]);
  expect(await Promise.all(['students', 'attendance', 'payments'].map(onServer))).toEqual([
    rows.students.length + 1,
    rows.attendance.length,
    rows.payments.length,
  ]);
  for (const table of TABLE_NAMES) expect(JSON.stringify(await server.db(table))).not.toContain(LOCAL_USER_ID);
}, 30_000);

test('a server that has lost a club gets it again from the owner, and the rest from an instructor who rejoins', async () => {
  const [owner, coach] = [await new Phone().launch(), await new Phone().launch()];
  await owner.device.clubs.create({ ...TEST_CLUB, weekStart: 7 });
  await owner.add('Mara');
  await owner.signIn(OWNER);
  await owner.device.connect();
  await coach.signIn(COACH);
  await coach.device.joinClub((await createInvite(owner.open)).code);
  await owner.device.clubs.release();
  await coach.open.syncer.sync();
  await coach.add('Noor');
  await coach.open.syncer.sync();

  const lost = server;
  server = await startServer();
  await lost.close();
  await coach.add('Ola');
  await owner.launch();
  for (const [phone, email] of [
    [owner, OWNER],
    [coach, COACH],
  ] as const) {
    await phone.open.syncer.sync();
    await phone.signIn(email);
    await phone.open.syncer.sync();
    expect(isUnknownToServer(phone.open.syncer.status)).toBe(true);
  }
  await uploadAgain(owner.open);
  await coach.device.joinClub((await createInvite(owner.open)).code);
  await coach.open.syncer.sync();
  expect(await server.db('students').orderBy('firstName').pluck('firstName')).toEqual(['Mara', 'Noor', 'Ola']);
  expect(await server.db('clubs').first()).toMatchObject({ weekStart: 7, ownerId: userIdOf(OWNER) });
});
