import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { DATABASES, startTestServer, type TestServer } from '../testing/test-server';

const RACES = 6;

describe.each(DATABASES)('ownership on %s', (database) => {
  let server: TestServer;
  let clock = Date.UTC(2027, 0, 4);
  beforeAll(async () => {
    server = await startTestServer({ database, now: () => clock });
  });
  afterAll(() => server.close());

  const as = ({ token }, method, path, body?) => server.request(method, path, { token, body });
  async function startClub() {
    // Each club has a day to itself, and so its own allowance of sign-ins.
    clock += 24 * 3_600_000;
    const [owner, ben, cleo] = await Promise.all([1, 2, 3].map(() => server.signIn(`${randomUUID()}@example.org`)));
    const clubId = await server.createClub(owner);
    for (const instructor of [ben, cleo]) await server.addInstructor(owner, clubId, instructor);
    return {
      clubId,
      owner,
      ben,
      cleo,
      handTo: (heir, caller = owner) => as(caller, 'POST', `/clubs/${clubId}/owner`, { userId: heir.user.id }),
      remove: (member, caller = member) => as(caller, 'DELETE', `/clubs/${clubId}/members/${member.user.id}`),
    };
  }
  const deleteAccount = (account) => as(account, 'DELETE', '/auth/account');

  async function expectOneOwnerEach() {
    const users = await server.db('users').pluck('id');
    const members = await server.db('memberships').where({ status: 'active' });
    expect(members.filter(({ userId }) => !users.includes(userId))).toEqual([]);
    for (const { id, ownerId } of await server.db('clubs')) {
      const owners = members.filter(({ clubId, role }) => clubId === id && role === 'owner');
      expect(owners.map(({ userId }) => userId)).toEqual([ownerId]);
    }
  }

  test('a hand-over swaps the roles, reaches a pull and withdraws open invites', async () => {
    const { clubId, owner, ben, cleo, handTo, remove } = await startClub();
    await remove(cleo);
    expect((await handTo(cleo)).status).toBe(404);
    expect((await handTo(owner)).status).toBe(400);
    await as(owner, 'POST', '/invites', { clubId });
    const { timestamp } = (await as(ben, 'GET', `/sync/pull?clubId=${clubId}`)).body;

    expect((await handTo(ben)).status).toBe(204);
    const { changes } = (await as(ben, 'GET', `/sync/pull?clubId=${clubId}&lastPulledAt=${timestamp}`)).body;
    expect(changes.clubs.updated).toMatchObject([{ ownerId: ben.user.id }]);
    expect(changes.memberships.updated).toHaveLength(2);
    expect((await as(ben, 'GET', `/clubs/${clubId}/invites`)).body.invites).toEqual([]);
    expect((await handTo(owner)).body.error).toBe('owner_only');
    expect([(await remove(ben)).status, (await remove(owner)).status]).toEqual([400, 204]);
    await expectOneOwnerEach();
  });

  test.each([
    ['another hand-over', (club) => club.handTo(club.cleo)],
    ['the heir leaving', (club) => club.remove(club.ben)],
    ['the heir being removed', (club) => club.remove(club.ben, club.owner)],
    ['the heir deleting their account', (club) => deleteAccount(club.ben)],
    ['the club being deleted', (club) => as(club.owner, 'DELETE', `/clubs/${club.clubId}`)],
  ])('of a hand-over and %s at once, exactly one happens', async (_name, rival) => {
    for (let race = 0; race < RACES; race++) {
      const club = await startClub();
      const steps = [() => club.handTo(club.ben), () => rival(club)];
      const answers = await Promise.all((race % 2 ? steps : steps.reverse()).map((step) => step()));
      expect(answers.map(({ status }) => Math.floor(status / 100)).sort()).toEqual([2, 4]);
    }
    await expectOneOwnerEach();
  });

  test('an account that is being deleted gains no club', async () => {
    for (let race = 0; race < RACES; race++) {
      const { ben, cleo, owner } = await startClub();
      const { code } = (await as(owner, 'POST', '/invites', { clubId: await server.createClub(owner) })).body;
      const club = { id: randomUUID(), name: 'West', sport: 'Judo', currency: 'EUR', timeZone: 'UTC' };
      const answers = await Promise.all([
        deleteAccount(ben),
        as(ben, 'POST', '/clubs', club),
        deleteAccount(cleo),
        as(cleo, 'POST', `/invites/${code}/accept`),
      ]);
      expect(answers.filter(({ status }) => status >= 500)).toEqual([]);
    }
    await expectOneOwnerEach();
  });

  test("deleting an account leaves neither address nor name, and an owner's changes nothing", async () => {
    const { clubId, owner, ben } = await startClub();
    const { id: userId, email } = ben.user;
    const ownClub = await server.createClub(ben);
    expect(await deleteAccount(ben)).toMatchObject({ status: 409, body: { error: 'owns_clubs' } });
    expect((await as(ben, 'GET', '/clubs')).body.clubs).toHaveLength(2);

    await as(ben, 'DELETE', `/clubs/${ownClub}`);
    await server.request('POST', '/auth/code', { body: { email } });
    await server.db('passkeys').insert({ id: 'key', userId, publicKey: '', counter: 0, createdAt: clock });
    expect((await deleteAccount(ben)).status).toBe(204);
    expect(await server.db('users').where({ email })).toEqual([]);
    for (const table of ['signIns', 'passkeys', 'signInCodes'])
      expect(await server.db(table).where({ userId })).toEqual([]);
    const { changes } = (await as(owner, 'GET', `/sync/pull?clubId=${clubId}`)).body;
    const membership = changes.memberships.updated.find((member) => member.userId === userId);
    expect(membership).toMatchObject({ status: 'removed', displayName: null });
    expect((await as(ben, 'GET', '/clubs')).status).toBe(401);
    expect((await as(await server.signIn(email), 'GET', '/clubs')).body.clubs).toEqual([]);
  });
});
