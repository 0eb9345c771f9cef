import { userIdOf } from '@rollbook/core/ids';
import jwt from 'jsonwebtoken';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { DATABASES, startTestServer, type TestServer } from '../testing/test-server';

const MINUTE = 60_000;
const DAY = 24 * 60 * MINUTE;

describe.each(DATABASES)('signing in on %s', (database) => {
  let server: TestServer;
  let clock = Date.UTC(2027, 0, 4);
  beforeAll(async () => {
    server = await startTestServer({ database, now: () => clock, env: { RATE_LIMIT_SCALE: '1' } });
  });
  afterAll(() => server.close());

  async function askForCode(email) {
    expect((await server.request('POST', '/auth/code', { body: { email } })).status).toBe(204);
    return server.codeFor(email.trim());
  }
  const otherThan = (code) => (code === '000000' ? '000001' : '000000');
  const verify = (email, code) => server.request('POST', '/auth/verify', { body: { email, code } });
  const renew = (token) => server.request('POST', '/auth/renew', { token });
  const statusWith = async (token) => (await server.request('GET', '/clubs', { token })).status;

  test('a code gives a token for the address, however either is typed', async () => {
    const code = await askForCode(' Ana@Example.org ');
    expect(code).toMatch(/^\d{6}$/);
    const { body } = await verify('ANA@example.org', `${code.slice(0, 3)} ${code.slice(3)}`);
    expect(body.user).toEqual({ id: userIdOf('ana@example.org'), email: 'ana@example.org' });
    expect(jwt.decode(body.token).sub).toBe(body.user.id);
    expect(await statusWith(body.token)).toBe(200);
  });

  test('a code works once, even when it is sent several times at once', async () => {
    const code = await askForCode('once@example.org');
    const answers = await Promise.all([1, 2, 3, 4].map(() => verify('once@example.org', code)));
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 401, 401, 401]);
  });

  test('a code is for its own address only', async () => {
    const code = await askForCode('mine@example.org');
    expect(await verify('yours@example.org', code)).toMatchObject({ status: 401, body: { error: 'unauthorized' } });
  });

  test.each([
    [10 * MINUTE - 1, 200],
    [10 * MINUTE, 401],
  ])('after %i ms a code answers %i', async (wait, status) => {
    const code = await askForCode('slow@example.org');
    clock += wait;
    expect((await verify('slow@example.org', code)).status).toBe(status);
  });

  test.each([
    [4, 200],
    [5, 401],
  ])('after %i wrong tries at once the right code answers %i', async (length, status) => {
    const code = await askForCode('typo@example.org');
    await Promise.all(Array.from({ length }, () => verify('typo@example.org', otherThan(code))));
    expect((await verify('typo@example.org', code)).status).toBe(status);
  });

  test('a new code replaces one that has died', async () => {
    const dead = await askForCode('again@example.org');
    await Promise.all([1, 2, 3, 4, 5].map(() => verify('again@example.org', otherThan(dead))));
    expect((await verify('again@example.org', await askForCode('again@example.org'))).status).toBe(200);
  });

  test('an address gets ten unused codes, however they are asked for, and more after an hour', async () => {
    const ask = () => server.request('POST', '/auth/code', { body: { email: 'guessed@example.org' } });
    const answers = await Promise.all(Array.from({ length: 12 }, ask));
    expect(answers.map(({ status }) => status).sort()).toEqual([...Array(10).fill(204), 429, 429]);
    clock += 60 * MINUTE - 1;
    expect(await ask()).toMatchObject({ status: 429, body: { error: 'rate_limited' } });
    clock += 1;
    expect((await verify('guessed@example.org', await askForCode('guessed@example.org'))).status).toBe(200);
  });

  test('asking for a code stores neither the code nor the address', async () => {
    const email = 'stranger@example.org';
    const code = await askForCode(email);
    const stored = await server
      .db('signInCodes')
      .where({ userId: userIdOf(email) })
      .first();
    expect(stored.codeHash).toMatch(/^[0-9a-f]{64}$/);
    expect(Object.values(stored)).not.toContain(code);
    expect(await server.db('users').where({ email })).toEqual([]);
  });

  test('codes and tokens outlive a restart', async () => {
    const { token } = await server.signIn('before@example.org');
    const code = await askForCode('during@example.org');
    await server.restart();
    expect(await statusWith(token)).toBe(200);
    expect((await verify('during@example.org', code)).status).toBe(200);
  });

  test('a token lasts an hour, and is renewed after that', async () => {
    const { token, user } = await server.signIn('hour@example.org');
    clock += 59 * MINUTE;
    expect(await statusWith(token)).toBe(200);
    clock += 2 * MINUTE;
    expect(await statusWith(token)).toBe(401);
    const { body } = await renew(token);
    expect(body.user).toEqual(user);
    expect(await statusWith(body.token)).toBe(200);
  });

  test('a sign-in lasts until it has gone unused for 180 days', async () => {
    const { token } = await server.signIn('idle@example.org');
    for (const [idle, status] of [
      [180 * DAY, 200],
      [180 * DAY, 200],
      [180 * DAY + 1, 401],
    ]) {
      clock += idle;
      expect((await renew(token)).status).toBe(status);
    }
  });

  test("signing out ends that device's sign-in and no other", async () => {
    const phone = await server.signIn('two@example.org');
    const laptop = await server.signIn('two@example.org');
    clock += DAY;
    expect((await server.request('POST', '/auth/sign-out', { token: phone.token })).status).toBe(204);
    expect((await renew(phone.token)).status).toBe(401);
    expect((await renew(laptop.token)).status).toBe(200);
  });

  test('a token that this server did not sign is refused everywhere', async () => {
    const claims = jwt.decode((await server.signIn('real@example.org')).token);
    for (const token of [
      undefined,
      'a.b.c',
      jwt.sign(claims, 'another key'),
      jwt.sign(claims, '', { algorithm: 'none' }),
    ]) {
      expect(await statusWith(token)).toBe(401);
      expect((await renew(token)).status).toBe(401);
      expect((await server.request('POST', '/auth/sign-out', { token })).status).toBe(401);
    }
  });
});
