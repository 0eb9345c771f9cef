import { randomUUID } from 'node:crypto';
import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { startTestServer, type TestServer } from '@rollbook/server/testing/test-server';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { markStudent } from '../attendance/actions';
import {
  createInvite,
  handOver,
  listInstructors,
  listInvites,
  removeInstructor,
  withdrawInvite,
} from '../club/instructors';
import { clubStanding } from '../club/standing';
import { databaseFilesIn, memoryKeyValueStore, systemClock } from '../node/ports';
import type { Fetch } from '../ports';
import { planSession } from '../sessions/actions';
import { addStudent, editStudent } from '../students/actions';
import { Device } from './device';
import { catalogueOf, needsSignIn } from './device-state';
import { listDevices, signOutDevice } from './devices';

const OWNER = 'owner@example.com';
const COACH = 'coach@example.com';
const DOJO = { name: 'North Dojo', sport: 'Judo', currency: 'EUR', timeZone: 'Europe/Berlin', displayName: 'Ana' };
const HOUR = 3_600_000;
const offline: Fetch = () => Promise.reject(new TypeError('Failed to fetch'));

let server: TestServer;
let serverAhead: number;
let phones: Phone[];

class Phone {
  readonly folder = mkdtempSync(join(tmpdir(), 'rollbook-account-'));
  network: Fetch = fetch;
  device!: Device;
  private readonly ports = {
    serverUrl: server.url,
    fetch: (url: string, init: RequestInit) => this.network(url, init),
    databases: databaseFilesIn(this.folder),
    deviceName: 'Pixel 8',
    mostDatabases: 2,
    settings: memoryKeyValueStore(),
    secrets: memoryKeyValueStore(),
    clock: systemClock,
    newId: randomUUID,
  };

  get open() {
    if (!this.device.state.open) throw new Error('No club is open');
    return this.device.state.open;
  }
  get catalogue() {
    return catalogueOf(this.device.state);
  }
  get files() {
    return readdirSync(this.folder).filter((name) => name.endsWith('.db'));
  }
  async quit() {
    if (this.device?.state.user) await this.device.clubs.release();
  }
  async launch() {
    await this.quit();
    this.device = await Device.launch(this.ports);
  }
  async signIn(email: string) {
    await this.device.requestCode(email);
    await this.device.verifyCode(email, server.codeFor(email));
  }
  plan(title: string) {
    return planSession(this.open.store, { title, startsAt: '2027-03-15T18:00', endsAt: '2027-03-15T19:00' });
  }
  async titles() {
    return (await this.open.store.read((db) => db.rows('sessions'))).map(({ title }) => title);
  }
}

async function phoneOf(email?: string) {
  const phone = new Phone();
  phones.push(phone);
  await phone.launch();
  if (email) await phone.signIn(email);
  return phone;
}

async function ownerWithClub() {
  const phone = await phoneOf(OWNER);
  await phone.device.clubs.create(DOJO);
  await phone.open.syncer.sync();
  return phone;
}

async function coachInvitedBy(owner: Phone) {
  const phone = await phoneOf(COACH);
  await phone.device.joinClub((await createInvite(owner.open)).code, 'Ben');
  await phone.open.syncer.sync();
  return phone;
}

const serverTitles = () => server.db('sessions').pluck('title');

async function revokeTokens() {
  await server.db('signIns').delete();
  serverAhead += 2 * HOUR;
}

beforeEach(async () => {
  serverAhead = 0;
  phones = [];
  server = await startTestServer({ now: () => Date.now() + serverAhead });
});

afterEach(async () => {
  for (const phone of phones) {
    await phone.quit();
    rmSync(phone.folder, { recursive: true });
  }
  await server.close();
});

describe('signing in', () => {
  test('a wrong code is a problem of its field, and the right one still works with a space in it', async () => {
    const { device } = await phoneOf();
    await device.requestCode(OWNER);
    const code = server.codeFor(OWNER);
    const wrong = code === '000000' ? '111111' : '000000';
    await expect(device.verifyCode(OWNER, wrong)).rejects.toMatchObject({ field: 'code', problem: 'wrongSignInCode' });
    expect(needsSignIn(device.state)).toBe(true);
    await device.verifyCode(OWNER, `${code.slice(0, 3)} ${code.slice(3)}`);
    expect(needsSignIn(device.state)).toBe(false);
  });

  test('a launch with no network reopens the last club and signs nobody out', async () => {
    const phone = await ownerWithClub();
    phone.network = offline;
    await phone.plan('Randori');
    await phone.launch();
    await expect(phone.device.refreshClubs()).rejects.toMatchObject({ problem: 'unreachable' });
    expect(needsSignIn(phone.device.state)).toBe(false);
    expect(await phone.titles()).toEqual(['Randori']);
  });

  test('an expired token is renewed once for all requests, and the new one is kept', async () => {
    const phone = await phoneOf(OWNER);
    const network = vi.fn(fetch);
    phone.network = network;
    serverAhead += 2 * HOUR;
    await Promise.all([phone.device.refreshClubs(), phone.device.refreshClubs()]);
    await phone.launch();
    await phone.device.refreshClubs();
    expect(network.mock.calls.filter(([url]) => String(url).endsWith('/auth/renew'))).toHaveLength(1);
  });

  test('a token is renewed on a phone that calls a POST with no type a form', async () => {
    const phone = await phoneOf(OWNER);
    const asForm = { 'content-type': 'application/x-www-form-urlencoded' };
    phone.network = (url, init) => fetch(url, { ...init, headers: { ...asForm, ...init.headers } });
    serverAhead += 2 * HOUR;
    expect(await listDevices(phone.device.call)).toHaveLength(1);
  });

  test('losing the network during a renewal rejects no token', async () => {
    const phone = await phoneOf(OWNER);
    serverAhead += 2 * HOUR;
    phone.network = (url, init) => (url.endsWith('/auth/renew') ? offline : fetch)(url, init);
    await expect(phone.device.refreshClubs()).rejects.toMatchObject({ problem: 'unreachable' });
    expect(phone.device.state.token).toBe('accepted');
  });

  test('a rejected token keeps everything, asks once, and sends it after the next sign-in', async () => {
    const phone = await ownerWithClub();
    await revokeTokens();
    await phone.plan('Randori');
    await phone.open.syncer.sync();
    expect(needsSignIn(phone.device.state)).toBe(true);
    phone.device.continueOffline();
    await phone.open.syncer.sync();
    expect(needsSignIn(phone.device.state)).toBe(false);
    expect(await phone.titles()).toEqual(['Randori']);
    expect(phone.open.syncer.status.failures).toBe(0);
    await phone.signIn(OWNER);
    await expect.poll(serverTitles).toEqual(['Randori']);
  });

  test('another account signing in over a rejected token neither sees nor sends the first one’s club', async () => {
    const phone = await ownerWithClub();
    await revokeTokens();
    await phone.plan('Randori');
    await phone.signIn(COACH);
    expect(await phone.device.clubs.sendAll()).toBe(0);
    expect(phone.device.state.open).toBeNull();
    expect(phone.catalogue.clubs).toEqual([]);
    expect(await serverTitles()).toEqual([]);
    expect(phone.files).toHaveLength(1);
  });
});

describe('clubs', () => {
  test('one made offline outlives a list that lacks it, and can then be joined', async () => {
    const owner = await phoneOf(OWNER);
    owner.network = offline;
    await owner.device.clubs.create(DOJO);
    await owner.plan('Randori');
    expect(await owner.open.store.read(listInstructors)).toMatchObject([{ role: 'owner', displayName: 'Ana' }]);
    const { id } = owner.open;
    await owner.device.clubs.close();
    owner.network = fetch;
    await owner.device.refreshClubs();
    await owner.device.clubs.open(id);

    const coach = await coachInvitedBy(owner);
    expect(await coach.titles()).toEqual(['Randori']);
    expect(await coach.open.store.read(clubStanding)).toMatchObject({ role: 'instructor', club: { id } });
    expect(await coach.open.store.read(listInstructors)).toMatchObject([
      { displayName: 'Ana' },
      { displayName: 'Ben' },
    ]);
  });

  test('one renamed offline is listed by its new name', async () => {
    const phone = await ownerWithClub();
    phone.network = offline;
    await phone.open.store.write(async (db) => db.update('clubs', { id: phone.open.id, name: 'South Dojo' }));
    await phone.device.clubs.close();
    expect(phone.catalogue.clubs).toMatchObject([{ name: 'South Dojo' }]);
  });

  test('bad details leave no club and no file behind', async () => {
    const phone = await phoneOf(OWNER);
    await expect(phone.device.clubs.create({ ...DOJO, currency: 'GOLD' })).rejects.toMatchObject({ field: 'currency' });
    expect([phone.catalogue.clubs, phone.files]).toEqual([[], []]);
  });

  test('a club that a crash left half made is gone at the next launch, and frees its place', async () => {
    const phone = await phoneOf(OWNER);
    await new Promise((crash) => {
      void phone.device.clubs.createBy('Half', (store) => store.close().then(() => new Promise(() => crash(null))));
    });
    phone.device = undefined;
    await phone.launch();
    expect([phone.catalogue.clubs, phone.files]).toEqual([[], []]);
  });

  test.each(['ABCD2345', '../..', '?'])('the invite code %s is refused by its field', async (code) => {
    const { device } = await phoneOf(COACH);
    await expect(device.joinClub(code)).rejects.toMatchObject({ field: 'code', problem: 'wrongInviteCode' });
  });

  test('a full device takes another club only after a fully synced one is taken off', async () => {
    const phone = await ownerWithClub();
    const first = phone.open.id;
    phone.network = offline;
    await phone.plan('Randori');
    await phone.device.clubs.create({ ...DOJO, name: 'Second' });
    const third = { ...DOJO, name: 'Third' };
    await expect(phone.device.clubs.create(third)).rejects.toMatchObject({ problem: 'deviceFull:2' });
    await expect(phone.device.clubs.takeOff(first)).rejects.toMatchObject({ problem: 'notFullySynced' });
    phone.network = fetch;
    await phone.device.clubs.takeOff(first);
    await phone.device.clubs.create(third);
    expect(await serverTitles()).toEqual(['Randori']);
    expect(phone.catalogue.clubs).toHaveLength(3);
    expect(phone.files).toHaveLength(2);
  });
});

describe('signing out', () => {
  test('sends what it can, then leaves nothing on the device or signed in at the server', async () => {
    const phone = await ownerWithClub();
    phone.network = offline;
    await phone.plan('Randori');
    await phone.device.clubs.close();
    phone.network = fetch;
    expect(await phone.device.clubs.sendAll()).toBe(0);
    await phone.device.signOut('keep');
    await phone.launch();
    expect([phone.device.state.user, phone.files]).toEqual([null, []]);
    expect(await serverTitles()).toEqual(['Randori']);
    await expect.poll(() => server.db('signIns')).toEqual([]);
  });

  test.each([
    ['keep', ['Randori']],
    ['discard', []],
  ] as const)('with unsent entries counts them, and can %s them', async (choice, sentOnReturn) => {
    const phone = await ownerWithClub();
    phone.network = offline;
    await phone.plan('Randori');
    expect(await phone.device.clubs.sendAll()).toBe(1);
    await phone.device.signOut(choice);
    phone.network = fetch;
    await phone.signIn(OWNER);
    expect(await phone.device.clubs.sendAll()).toBe(0);
    expect(await serverTitles()).toEqual(sentOnReturn);
  });
});

describe('11. Only an explicit answer wipes a device', () => {
  test('a removed instructor loses the club and keeps their own unsent entries', async () => {
    const owner = await ownerWithClub();
    await owner.plan('Sent');
    const coach = await coachInvitedBy(owner);
    const { token } = await server.signIn(OWNER);
    await server.request('DELETE', `/clubs/${owner.open.id}/members/${coach.device.state.user?.id}`, { token });
    await coach.plan('Unsent');
    await expect.poll(() => coach.catalogue.clubs).toEqual([]);
    await coach.launch();
    expect([coach.device.state.open, coach.files]).toEqual([null, []]);
    expect(coach.catalogue.lost).toMatchObject([{ name: 'North Dojo', reason: 'membership_removed' }]);
    expect(coach.catalogue.lost[0]?.unsent.map((entry) => JSON.stringify(entry))).toEqual([
      expect.stringContaining('Unsent'),
    ]);
  });

  test.each([
    ['not_a_member', () => Response.json({ error: 'not_a_member', message: 'No' }, { status: 403 })],
    ['a login page', () => new Response('<html>', { status: 403 })],
    ['the right word with the wrong status', () => Response.json({ error: 'club_deleted' }, { status: 500 })],
  ])('%s wipes nothing', async (_, answer) => {
    const phone = await ownerWithClub();
    phone.network = async () => answer();
    await phone.plan('Randori');
    expect(await phone.device.clubs.sendAll()).toBe(1);
    expect(await phone.titles()).toEqual(['Randori']);
  });
});

describe('instructors', () => {
  test('inviting, withdrawing and removing need a connection and say so', async () => {
    const owner = await ownerWithClub();
    await createInvite(owner.open);
    const [{ id }] = await listInvites(owner.open);
    owner.network = offline;
    const steps = [createInvite, listInvites, withdrawInvite, removeInstructor];
    for (const step of steps) await expect(step(owner.open, id)).rejects.toMatchObject({ problem: 'unreachable' });
    owner.network = fetch;
    await withdrawInvite(owner.open, id);
    await expect(withdrawInvite(owner.open, id)).rejects.toMatchObject({ problem: 'inviteGone' });
  });

  test('a removed one keeps the names that their entries need, and no detail that others entered', async () => {
    const owner = await ownerWithClub();
    const ana = await addStudent(owner.open.store, { firstName: 'Ana', contact: '555 0100', birthDate: '2015-02-03' });
    const session = await owner.plan('Randori');
    const coach = await coachInvitedBy(owner);
    coach.network = offline;
    await markStudent(coach.open.store, session.id, ana.id);
    await editStudent(coach.open.store, ana, { notes: 'Sore knee' });
    await coach.device.clubs.close();
    await removeInstructor(owner.open, coach.device.state.user.id);
    expect(await owner.open.store.read(listInstructors)).toMatchObject([{ role: 'owner' }]);

    coach.network = fetch;
    await coach.device.refreshClubs();
    const [{ unsent }] = coach.catalogue.lost;
    expect(coach.files).toEqual([]);
    expect(unsent).toMatchObject([
      { table: 'students', change: 'update', row: { firstName: 'Ana', notes: 'Sore knee' } },
      { table: 'sessions', change: 'update', row: { status: 'held' } },
      { table: 'attendance', change: 'create', names: { person: 'Ana', session: 'Randori' } },
    ]);
    expect(JSON.stringify(unsent)).not.toMatch(/555 0100|2015-02-03/);
  });

  test('one who is invited back is no longer told that they are out', async () => {
    const owner = await ownerWithClub();
    const coach = await coachInvitedBy(owner);
    await removeInstructor(owner.open, coach.device.state.user.id);
    await coach.device.clubs.sendAll();
    expect(coach.catalogue.lost).toHaveLength(1);
    await coach.device.joinClub((await createInvite(owner.open)).code);
    expect(coach.catalogue.lost).toEqual([]);
  });
});

describe('deleting a club', () => {
  test('needs a connection, and then wipes every device', async () => {
    const owner = await ownerWithClub();
    await owner.plan('Randori');
    const coach = await coachInvitedBy(owner);
    const { id } = owner.open;
    await expect(coach.device.clubs.delete(id)).rejects.toMatchObject({ problem: 'owner_only' });
    owner.network = offline;
    await expect(owner.device.clubs.delete(id)).rejects.toMatchObject({ problem: 'unreachable' });
    expect(await owner.titles()).toEqual(['Randori']);

    owner.network = fetch;
    await owner.device.clubs.delete(id);
    await coach.device.clubs.sendAll();
    expect([owner.files, owner.catalogue.clubs, owner.catalogue.lost, coach.files]).toEqual([[], [], [], []]);
    expect(coach.catalogue.lost).toMatchObject([{ id, reason: 'club_deleted' }]);
    expect(await serverTitles()).toEqual([]);
  });

  test('that was never uploaded needs no connection', async () => {
    const owner = await phoneOf(OWNER);
    owner.network = offline;
    await owner.device.clubs.create(DOJO);
    await owner.device.clubs.delete(owner.open.id);
    expect([owner.files, owner.catalogue.clubs, owner.device.state.open]).toEqual([[], [], null]);
  });
});

describe('an account', () => {
  const roleOn = async (phone: Phone) => (await phone.open.store.read(clubStanding))?.role;
  const idOf = (phone: Phone) => phone.open.store.context.userId;

  test('a device that another signs out asks for Sign-in, and sends its entries afterwards', async () => {
    const phone = await ownerWithClub();
    const laptop = await phoneOf(OWNER);
    const [, other] = await listDevices(laptop.device.call);
    expect(other).toMatchObject({ name: 'Pixel 8', isCurrent: false, syncedAt: expect.any(Number) });
    await signOutDevice(laptop.device.call, other.id);
    await phone.plan('Randori');
    await phone.open.syncer.sync();
    expect([needsSignIn(phone.device.state), await serverTitles()]).toEqual([true, []]);
    await phone.signIn(OWNER);
    await phone.open.syncer.sync();
    expect(await serverTitles()).toEqual(['Randori']);
  });

  test("a hand-over waits for the owner's edits, and survives a lost answer", async () => {
    const owner = await ownerWithClub();
    const coach = await coachInvitedBy(owner);
    owner.network = (url, init) => (url.includes('/sync/push') ? offline : fetch)(url, init);
    await owner.open.store.write((db) => db.update('clubs', { id: owner.open.id, name: 'South Dojo' }));
    await expect(handOver(owner.open, idOf(coach))).rejects.toMatchObject({ problem: 'sendBeforeHandOver' });
    owner.network = (url, init) =>
      fetch(url, init).then((answer) => (url.endsWith('/owner') ? offline(url, init) : answer));
    await handOver(owner.open, idOf(coach));
    await coach.open.syncer.sync();
    expect([await roleOn(owner), await roleOn(coach)]).toEqual(['instructor', 'owner']);
    expect(await coach.open.store.read((db) => db.club())).toMatchObject({ name: 'South Dojo' });
  });

  test('leaving counts what is unsent, needs a connection, and takes the club off the device', async () => {
    const owner = await ownerWithClub();
    const coach = await coachInvitedBy(owner);
    const { id } = coach.open;
    await expect(owner.device.clubs.leave(id)).rejects.toMatchObject({ problem: 'ownerCannotLeave' });
    coach.network = offline;
    await coach.plan('Randori');
    expect(await coach.device.clubs.sendOne(id)).toBe(1);
    await expect(coach.device.clubs.leave(id)).rejects.toMatchObject({ problem: 'unreachable' });
    coach.network = fetch;
    expect(await coach.device.clubs.sendOne(id)).toBe(0);
    await coach.device.clubs.leave(id);
    expect([coach.files, coach.catalogue.clubs, coach.catalogue.lost]).toEqual([[], [], []]);
    expect(await serverTitles()).toEqual(['Randori']);
  });

  test('deleting it is refused to an owner, also of a club made offline, and wipes an instructor', async () => {
    const owner = await ownerWithClub();
    const coach = await coachInvitedBy(owner);
    owner.network = offline;
    await owner.device.clubs.create({ ...DOJO, name: 'West Dojo' });
    owner.network = fetch;
    expect(await owner.device.prepareDeletion()).toEqual({ ownedClubs: ['North Dojo', 'West Dojo'], unsent: 0 });
    await expect(owner.device.deleteAccount()).rejects.toMatchObject({ problem: 'owns_clubs' });
    expect(owner.files).toHaveLength(2);

    await coach.plan('Randori');
    expect(await coach.device.prepareDeletion()).toEqual({ ownedClubs: [], unsent: 0 });
    await coach.device.deleteAccount();
    expect([coach.files, coach.device.state.user, await serverTitles()]).toEqual([[], null, ['Randori']]);
  });
});
