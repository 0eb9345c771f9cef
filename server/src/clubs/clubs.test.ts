import { randomUUID } from 'node:crypto';
import type { SignInAnswer } from '@rollbook/core/sync/wire';
import { TABLE_NAMES } from '@rollbook/core/tables/tables';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { DATABASES, startTestServer, type TestServer } from '../testing/test-server';

const WEEK = 7 * 24 * 3_600_000;
const FIELDS = { name: 'North Dojo', sport: 'Judo', currency: 'EUR', timeZone: 'Europe/Berlin' };
const refusal = (status, error) => ({ status, body: { error, message: expect.any(String) } });

describe.each(DATABASES)('clubs on %s', (database) => {
  let server: TestServer;
  let clock = Date.UTC(2027, 0, 4);
  let owner: SignInAnswer;
  let instructor: SignInAnswer;
  let stranger: SignInAnswer;
  let clubId: string;
  beforeAll(async () => {
    server = await startTestServer({ database, now: () => clock });
  });
  afterAll(() => server.close());
  beforeEach(async () => {
    const signIn = (name) => server.signIn(`${name}@${randomUUID()}.example`);
    [owner, instructor, stranger] = await Promise.all(['owner', 'instructor', 'stranger'].map(signIn));
    clubId = await server.createClub(owner, FIELDS);
    await server.addInstructor(owner, clubId, instructor);
  });

  const create = ({ token }, fields) => server.request('POST', '/clubs', { token, body: { ...FIELDS, ...fields } });
  const clubsOf = async ({ token }) => (await server.request('GET', '/clubs', { token })).body.clubs;
  const invite = ({ token }) => server.request('POST', '/invites', { token, body: { clubId } });
  const newCode = async () => (await invite(owner)).body.code;
  const accept = ({ token }, code, body) => server.request('POST', `/invites/${code}/accept`, { token, body });
  const remove = ({ token }, { user }) => server.request('DELETE', `/clubs/${clubId}/members/${user.id}`, { token });
  const pull = ({ token }, from = 0) =>
    server.request('GET', `/sync/pull?clubId=${clubId}&lastPulledAt=${from}`, { token });

  test('each person lists their own clubs, with their role', async () => {
    expect(await clubsOf(owner)).toEqual([{ id: clubId, name: 'North Dojo', role: 'owner' }]);
    expect(await clubsOf(instructor)).toEqual([{ id: clubId, name: 'North Dojo', role: 'instructor' }]);
    expect(await clubsOf(stranger)).toEqual([]);
  });

  test('the club and its instructors reach devices, named by choice or by address', async () => {
    await accept(stranger, await newCode(), { displayName: ' Sensei Bo ' });
    const { changes } = (await pull(instructor)).body;
    expect(changes.clubs.updated).toMatchObject([{ ...FIELDS, id: clubId, ownerId: owner.user.id, createdAt: clock }]);
    expect(changes.memberships.updated.map((row) => row.displayName).sort()).toEqual([
      'Sensei Bo',
      'instructor',
      'owner',
    ]);
  });

  test('creating a club again, even at the same moment, changes nothing', async () => {
    const id = randomUUID();
    const answers = await Promise.all([1, 2, 3].map(() => create(stranger, { id })));
    answers.push(await create(stranger, { id, name: 'Renamed' }));
    expect(answers).toEqual(Array(4).fill({ status: 200, body: { id } }));
    expect(await clubsOf(stranger)).toEqual([{ id, name: 'North Dojo', role: 'owner' }]);
  });

  test("someone else's club id is refused", async () => {
    expect(await create(stranger, { id: clubId })).toEqual(refusal(403, 'not_a_member'));
    expect(await create(instructor, { id: clubId })).toEqual(refusal(403, 'owner_only'));
    expect(await clubsOf(stranger)).toEqual([]);
  });

  test.each([
    [{ id: 'one' }, 'id: badId'],
    [{ name: '   ' }, 'name: required'],
    [{ name: 'x'.repeat(61) }, 'name: tooLong:60'],
    [{ name: 'a\0b' }, 'name: badCharacter'],
    [{ sport: 7 }, 'sport: wrongType'],
    [{ currency: 'euro' }, 'currency: badCurrency'],
    [{ timeZone: 'Mars/Base' }, 'timeZone: badTimeZone'],
  ])('a club with %j is refused by its field', async (fields, message) => {
    expect(await create(owner, { id: randomUUID(), ...fields })).toEqual({
      status: 400,
      body: { error: 'invalid', message },
    });
  });

  test('only the owner invites', async () => {
    expect(await invite(instructor)).toEqual(refusal(403, 'owner_only'));
    expect(await invite(stranger)).toEqual(refusal(403, 'not_a_member'));
  });

  test('a code has no look-alikes, is not stored, and may be typed in any case with gaps', async () => {
    const codes = await Promise.all(Array.from({ length: 30 }, newCode));
    for (const code of codes) expect(code).toMatch(/^[2-9A-HJKMNP-Z]{8}$/);
    expect(JSON.stringify(await server.db('invites').where({ clubId }))).not.toContain(codes[0]);
    const typed = `${codes[0].slice(0, 4)} - ${codes[0].slice(4)}`.toLowerCase();
    expect(await accept(stranger, typed)).toEqual({ status: 200, body: { clubId } });
  });

  test('a code lets in one person, however many use it at once', async () => {
    const code = await newCode();
    const people = await Promise.all([1, 2, 3, 4].map(() => server.signIn(`${randomUUID()}@example.org`)));
    const answers = await Promise.all(people.map((person) => accept(person, code)));
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 404, 404, 404]);
    expect((await Promise.all(people.map(clubsOf))).flat()).toHaveLength(1);
  });

  test.each([
    [WEEK - 1, 200],
    [WEEK, 404],
  ])('after %i ms a code answers %i', async (wait, status) => {
    const { body } = await invite(owner);
    expect(body.expiresAt).toBe(clock + WEEK);
    clock += wait;
    expect((await accept(await server.signIn(stranger.user.email), body.code)).status).toBe(status);
  });

  test.each(['ABCD2345', '%00', '-'])('the unknown code %s is not found', async (code) => {
    expect(await accept(stranger, code)).toEqual(refusal(404, 'not_found'));
  });

  test('a present member keeps their role and does not use a code up', async () => {
    const code = await newCode();
    expect(await accept(owner, code)).toEqual({ status: 200, body: { clubId } });
    expect(await clubsOf(owner)).toMatchObject([{ role: 'owner' }]);
    expect((await accept(stranger, code)).status).toBe(200);
  });

  test('a link carries its code after a #, and still leads its user to the club once it is used', async () => {
    const { code, link } = (await invite(owner)).body;
    expect(link).toBe(`http://localhost/join#${code}`);
    await accept(stranger, code);
    expect((await accept(stranger, code)).status).toBe(404);
    expect(await accept(stranger, code, { mayRepeat: true })).toEqual({ status: 200, body: { clubId } });
  });

  test('a removed instructor loses the club, and gets back in only with a new code', async () => {
    const usedCode = await newCode();
    await accept(stranger, usedCode);
    const { timestamp } = (await pull(owner)).body;
    expect([(await remove(owner, stranger)).status, (await remove(owner, stranger)).status]).toEqual([204, 204]);
    expect((await pull(owner, timestamp)).body.changes.memberships.updated).toMatchObject([{ status: 'removed' }]);
    expect(await clubsOf(stranger)).toEqual([]);
    expect(await pull(stranger)).toEqual(refusal(403, 'membership_removed'));
    expect((await accept(stranger, usedCode)).status).toBe(404);
    await accept(stranger, await newCode());
    expect((await pull(stranger)).status).toBe(200);
  });

  test('an instructor may leave but remove nobody else, and the owner always stays', async () => {
    expect(await remove(instructor, owner)).toEqual(refusal(403, 'owner_only'));
    expect(await remove(stranger, instructor)).toEqual(refusal(403, 'not_a_member'));
    expect(await remove(owner, owner)).toEqual(refusal(400, 'invalid'));
    expect(await remove(owner, stranger)).toEqual(refusal(404, 'not_found'));
    expect(await remove(owner, { user: { id: 'nobody' } })).toEqual(refusal(400, 'invalid'));
    expect((await remove(instructor, instructor)).status).toBe(204);
    expect(await clubsOf(instructor)).toEqual([]);
  });

  const invitesOf = ({ token }, id = clubId) => server.request('GET', `/clubs/${id}/invites`, { token });
  const withdraw = ({ token }, inviteId, id = clubId) =>
    server.request('DELETE', `/clubs/${id}/invites/${inviteId}`, { token });
  const deleteClub = ({ token }) => server.request('DELETE', `/clubs/${clubId}`, { token });
  const push = ({ token }, id = clubId) => {
    const student = { id: randomUUID(), firstName: 'Ana', joinedOn: '2027-01-04' };
    const changes = { students: { created: [student], deleted: [randomUUID()] } };
    return server.request('POST', `/sync/push?clubId=${id}`, { token, body: { changes } });
  };
  async function tablesHolding(id) {
    const tables = [...TABLE_NAMES, 'deletions', 'clubWrites', 'invites'];
    const found = await Promise.all(tables.map((table) => server.db(table).where({ clubId: id }).first()));
    return tables.filter((_, index) => found[index]);
  }

  test('the owner alone sees the invites that are neither used nor expired, without their codes', async () => {
    await newCode();
    clock += WEEK;
    [owner, instructor] = await Promise.all([owner, instructor].map(({ user }) => server.signIn(user.email)));
    await newCode();
    expect((await invitesOf(owner)).body).toEqual({ invites: [{ id: expect.any(String), expiresAt: clock + WEEK }] });
    expect(await invitesOf(instructor)).toEqual(refusal(403, 'owner_only'));
  });

  test('a withdrawn code lets nobody in, and only its own club’s owner can withdraw it', async () => {
    const withdrawn = await newCode();
    clock += 1;
    const kept = await newCode();
    const [first, second] = (await invitesOf(owner)).body.invites;
    expect(await withdraw(instructor, first.id)).toEqual(refusal(403, 'owner_only'));
    expect(await withdraw(stranger, first.id, await server.createClub(stranger))).toEqual(refusal(404, 'not_found'));
    expect((await withdraw(owner, first.id)).status).toBe(204);
    expect(await accept(stranger, withdrawn)).toEqual(refusal(404, 'not_found'));
    expect((await accept(stranger, kept)).status).toBe(200);
    expect(await withdraw(owner, second.id)).toEqual(refusal(404, 'not_found'));
  });

  test('only the owner deletes the club', async () => {
    expect(await deleteClub(instructor)).toEqual(refusal(403, 'owner_only'));
    expect(await deleteClub(stranger)).toEqual(refusal(403, 'not_a_member'));
    expect((await pull(instructor)).status).toBe(200);
  });

  test('a deleted club keeps no rows or names, tells its members so, and takes no other club along', async () => {
    const otherId = await server.createClub(owner, { name: 'South Dojo' });
    await Promise.all([push(owner), push(owner, otherId)]);
    const code = await newCode();
    expect((await deleteClub(owner)).status).toBe(204);

    expect(await tablesHolding(clubId)).toEqual(['memberships']);
    expect(await server.db('memberships').where({ clubId }).pluck('displayName')).toEqual([null, null]);
    expect(await tablesHolding(otherId)).toEqual(['clubs', 'memberships', 'students', 'deletions', 'clubWrites']);
    const answers = [pull(instructor), push(instructor), pull(owner), create(owner, { id: clubId }), deleteClub(owner)];
    expect(await Promise.all(answers)).toEqual(Array(5).fill(refusal(403, 'club_deleted')));
    expect(await pull(stranger)).toEqual(refusal(403, 'not_a_member'));
    expect(await accept(stranger, code)).toEqual(refusal(404, 'not_found'));
    expect(await clubsOf(owner)).toMatchObject([{ id: otherId }]);
  });

  test('pushes that race a deletion leave nothing behind', async () => {
    const answers = await Promise.all([
      push(instructor),
      push(owner),
      deleteClub(owner),
      push(instructor),
      push(owner),
    ]);
    expect(answers.filter(({ status }) => ![200, 204, 403].includes(status))).toEqual([]);
    expect(await tablesHolding(clubId)).toEqual(['memberships']);
  });
});
