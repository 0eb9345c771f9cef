import { randomUUID } from 'node:crypto';
import { Agent } from 'node:http';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { send } from '../testing/send';
import { DATABASES, startTestServer } from '../testing/test-server';
import { networkOf } from './networks';

// Every request goes to loopback. Other addresses appear only in a header, as a proxy would name them.

const HOUR = 3_600_000;
const ANA = 'ana@example.org';
const HOME = '192.0.2.1';
const elsewhere = (number) => `198.51.100.${number}`;
const aClub = () => ({ id: randomUUID(), name: 'A', sport: 'B', currency: 'EUR', timeZone: 'UTC' });

async function start(database, env = {}) {
  const clock = { now: Date.UTC(2027, 0, 4) };
  const settings = { RATE_LIMIT_SCALE: '1', TRUST_PROXY: 'true', ...env };
  const server = await startTestServer({ database, now: () => clock.now, env: settings });
  onTestFinished(() => server.close());
  const post = async (ip, path, body?, token?) =>
    (await server.request('POST', path, { body, token, headers: { 'x-forwarded-for': ip } })).status;
  const ask = (ip, email = ANA) => post(ip, '/auth/code', { email });
  const verify = (ip, code) => post(ip, '/auth/verify', { email: ANA, code });
  const signIn = async (ip) => [await ask(ip), await verify(ip, server.codeFor(ANA))];
  return { server, clock, post, ask, verify, signIn };
}

/** Sends them twenty at once, and counts the answers by status. */
async function statusesOf(count, sendOne) {
  const seen = {};
  for (let first = 0; first < count; first += 20) {
    const wave = Array.from({ length: Math.min(20, count - first) }, (_, index) => sendOne(first + index));
    for (const status of await Promise.all(wave)) seen[status] = (seen[status] ?? 0) + 1;
  }
  return seen;
}

describe.each(DATABASES)('limits on %s', { timeout: 60_000 }, (database) => {
  test('a limit says how long to wait, outlives a restart, and ends on time', async () => {
    const { server, clock, ask } = await start(database);
    expect(await statusesOf(15, () => ask(HOME))).toEqual({ 204: 10, 429: 5 });
    await server.restart();
    clock.now += HOUR - 90_000;
    const refused = await fetch(`${server.url}/auth/code`, {
      method: 'POST',
      headers: { 'content-type': 'application/json', 'x-forwarded-for': HOME },
      body: JSON.stringify({ email: ANA }),
    });
    expect([refused.headers.get('retry-after'), (await refused.json()).error]).toEqual(['90', 'rate_limited']);
    expect(JSON.stringify(await server.db('tallies'))).not.toMatch(/ana@|192\.0/);
    clock.now += 90_000;
    expect(await ask(HOME)).toBe(204);
  });

  test('a stranger on one network locks nobody else out', async () => {
    const { ask, verify, signIn } = await start(database);
    expect(await statusesOf(60, () => ask(elsewhere(1)))).toEqual({ 204: 10, 429: 50 });
    expect(await statusesOf(60, () => verify(elsewhere(1), 'wrong'))).toEqual({ 401: 20, 429: 40 });
    expect(await signIn(HOME)).toEqual([204, 200]);
  });

  test('strangers on many networks get 50 guesses an hour, and a network the user has used still works', async () => {
    const { clock, ask, verify, signIn } = await start(database);
    await signIn(HOME);
    clock.now += HOUR;
    expect(await statusesOf(40, (n) => ask(elsewhere(n)))).toEqual({ 204: 30, 429: 10 });
    expect(await statusesOf(60, (n) => verify(elsewhere(n), 'wrong'))).toEqual({ 401: 50, 429: 10 });
    expect(await signIn(HOME)).toEqual([204, 200]);
    expect(await ask(elsewhere(99))).toBe(429);
    clock.now += HOUR;
    expect(await signIn(elsewhere(99))).toEqual([204, 200]);
  });

  test('forty instructors behind one router sign in and join within the hour', async () => {
    const { server } = await start(database);
    const owner = await server.signIn(ANA);
    const clubId = await server.createClub(owner);
    for (let n = 0; n < 40; n++) await server.addInstructor(owner, clubId, await server.signIn(`${n}@example.org`));
    expect(await server.db('memberships').where({ clubId })).toHaveLength(41);
  });

  test('an account has its share of invites, tries, clubs and passkeys, wherever it calls from', async () => {
    const { server, post } = await start(database);
    const owner = await server.signIn(ANA);
    const clubId = await server.createClub(owner);
    const sent = (count, path, body?) => statusesOf(count, (n) => post(elsewhere(n), path, body?.(), owner.token));
    expect(await sent(101, '/invites', () => ({ clubId }))).toEqual({ 200: 100, 429: 1 });
    expect(await sent(21, '/invites/ABCD2345/accept')).toEqual({ 404: 20, 429: 1 });
    expect(await sent(41, '/auth/passkeys/options')).toEqual({ 200: 40, 429: 1 });
    expect(await sent(20, '/clubs', aClub)).toEqual({ 200: 19, 429: 1 });
    expect(await sent(1, '/clubs', () => ({ ...aClub(), id: clubId }))).toEqual({ 200: 1 });
  });

  test('an invite that eight people try at once lets one in', async () => {
    const { server, post } = await start(database);
    const [owner, ...others] = await Promise.all([...'abcdefghi'].map((name) => server.signIn(`${name}@example.org`)));
    const clubId = await server.createClub(owner);
    const { code } = (await server.request('POST', '/invites', { ...owner, body: { clubId } })).body;
    expect(JSON.stringify(await server.db('invites'))).not.toContain(code);
    const accept = (n) => post(HOME, `/invites/${code}/accept`, {}, others[n].token);
    expect(await statusesOf(8, accept)).toEqual({ 200: 1, 404: 7 });
    expect(await server.db('memberships').where({ clubId })).toHaveLength(2);
  });
});

describe('networks', { timeout: 60_000 }, () => {
  test.each([
    ['/auth/code', 200],
    ['/auth/verify', 400],
    ['/auth/passkey/options', 400],
    ['/auth/passkey/verify', 400],
  ])('%s takes %i requests an hour from one /64', async (path, most) => {
    const { post } = await start('sqlite');
    expect((await statusesOf(most + 1, (n) => post(`2001:db8:0:1::${n}`, path)))[429]).toBe(1);
    expect(await post('2001:db8:0:2::1', path)).not.toBe(429);
  });

  test('many accounts on one network share its tries at invites', async () => {
    const { server, post } = await start('sqlite');
    const people = await Promise.all(Array.from({ length: 11 }, (_, n) => server.signIn(`${n}@example.org`)));
    const guess = (n) => post(HOME, '/invites/ABCD2345/accept', {}, people[n % 11].token);
    expect(await statusesOf(201, guess)).toEqual({ 404: 200, 429: 1 });
  });

  test.each([
    ['', { 204: 10, 429: 2 }],
    ['false', { 204: 10, 429: 2 }],
    ['192.0.2.0/24', { 204: 10, 429: 2 }],
    ['127.0.0.1', { 204: 12 }],
    ['true', { 204: 12 }],
  ])('with TRUST_PROXY=%s twelve forwarded addresses get %j', async (TRUST_PROXY, statuses) => {
    const { ask } = await start('sqlite', { TRUST_PROXY });
    expect(await statusesOf(12, (n) => ask(elsewhere(n)))).toEqual(statuses);
  });

  test('only the address that the proxy added counts, not those that the caller wrote before it', async () => {
    const { ask } = await start('sqlite');
    expect(await statusesOf(12, (n) => ask(`${elsewhere(n)}, ${HOME}`))).toEqual({ 204: 10, 429: 2 });
  });

  test('an IPv4 address is one network however it is written', () => {
    expect([networkOf('::ffff:192.0.2.1'), networkOf('192.0.2.2')]).toEqual([HOME, '192.0.2.2']);
  });
});

test("an account's 6,001st request in a minute is refused, and others go on", { timeout: 60_000 }, async () => {
  const { server } = await start('sqlite');
  // This limit reads the system's clock, which must not leave the minute on a slow machine.
  vi.setSystemTime(Date.now());
  onTestFinished(() => void vi.useRealTimers());
  const [ana, bo] = [await server.signIn(ANA), await server.signIn('bo@example.org')];
  const [url, agent] = [`${server.url}/sync/pull`, new Agent({ keepAlive: true })];
  const headersOf = ({ token }) => ({ authorization: `Bearer ${token}` });
  const poll = async (account) => (await send(url, { agent, headers: headersOf(account) })).status;
  expect(await statusesOf(6000, () => poll(ana))).toEqual({ 400: 6000 });
  const refused = await fetch(url, { headers: headersOf(ana) });
  expect([refused.headers.get('retry-after'), await refused.json()]).toEqual([
    expect.stringMatching(/^\d+$/),
    { error: 'rate_limited', message: expect.any(String) },
  ]);
  expect(await poll(bo)).toBe(400);
});

test.each([
  ['ana@example.org', 200],
  ['bo@example.org', 403],
  ['joana@example.org', 403],
  ['bo@dojo.example', 200],
  ['bo@my-dojo.example', 403],
  ['bo@kids.dojo.example', 403],
])('with ALLOWED_OWNERS set, %s creating a club gets %i', async (email, status) => {
  const { server, post } = await start('sqlite', { ALLOWED_OWNERS: 'Ana@Example.org, dojo.example' });
  expect(await post(HOME, '/clubs', aClub(), (await server.signIn(email)).token)).toBe(status);
  expect(await server.db('clubLogs')).toHaveLength(status === 200 ? 1 : 0);
});
