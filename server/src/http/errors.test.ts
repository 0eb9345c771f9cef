import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { administer } from '../testing/databases';
import { DATABASES, startTestServer, type TestServer } from '../testing/test-server';

describe.each(DATABASES)('bad requests on %s', (database) => {
  let server: TestServer;
  let token: string;
  beforeAll(async () => {
    server = await startTestServer({ database });
    ({ token } = await server.signIn('ana@example.org'));
  });
  afterAll(() => server.close());

  test.each([
    ['malformed JSON', '/auth/code', { body: '{"email":' }, 400, 'invalid'],
    ['no body', '/auth/code', {}, 400, 'invalid'],
    ['a list', '/auth/code', { body: '[]' }, 400, 'invalid'],
    ['a prototype', '/auth/code', { body: '{"__proto__":{"email":"a@example.org"}}' }, 400, 'invalid'],
    ['plain text', '/auth/code', { body: 'hello', headers: { 'content-type': 'text/plain' } }, 400, 'invalid'],
    ['a large body', '/auth/code', { body: `"${'x'.repeat(1024 * 1024)}"` }, 413, 'too_large'],
    ['large headers', '/auth/code', { headers: { cookie: 'x'.repeat(20_000) } }, 413, 'too_large'],
    ['a broken address', '/invites/%E0%A4%A/accept', {}, 400, 'invalid'],
    ['an overlong code', `/invites/${'A'.repeat(500)}/accept`, {}, 400, 'invalid'],
    ['an unknown route', '/auth/nothing', {}, 404, 'not_found'],
    ['the wrong method', '/auth/code', { method: 'GET' }, 404, 'not_found'],
  ])('%s gets a JSON error', async (_what, path, init, status, error) => {
    const headers = { 'content-type': 'application/json', authorization: `Bearer ${token}`, ...init.headers };
    const response = await fetch(server.url + path, { method: 'POST', ...init, headers });
    expect([response.status, await response.json()]).toEqual([status, { error, message: expect.any(String) }]);
  });

  test('a fault of the server is logged by its route, with nothing that the caller sent', async () => {
    const broken = await startTestServer({ database });
    onTestFinished(() => broken.close());
    const caller = await broken.signIn('ana@example.org');
    await broken.db.schema.dropTable('invites');
    expect(await broken.request('POST', '/invites/ABCD2345/accept', caller)).toEqual({
      status: 500,
      body: { error: 'internal', message: 'Something went wrong on the server.' },
    });
    expect(broken.logged).toEqual([expect.stringContaining('POST /invites/:code/accept failed')]);
    for (const secret of ['ABCD2345', caller.token, caller.user.email]) expect(broken.logged[0]).not.toContain(secret);
  });

  test('while the database takes no writes the answer is 503, and afterwards all is well', async () => {
    const name = database === 'postgres' && (await server.db.raw('select current_database() as name')).rows[0].name;
    async function setDown(down) {
      if (!name) return server.db.raw(`pragma query_only = ${down}`);
      await administer(`alter database ${name} allow_connections ${!down}`);
      await administer(`select pg_terminate_backend(pid) from pg_stat_activity where datname = '${name}'`);
    }
    const askForCode = () => server.request('POST', '/auth/code', { body: { email: 'ana@example.org' } });
    await setDown(true);
    expect(await askForCode()).toMatchObject({ status: 503, body: { error: 'unavailable' } });
    expect((await server.request('GET', '/health')).status).toBe(name ? 503 : 200);
    await setDown(false);
    expect((await askForCode()).status).toBe(204);
    expect((await server.request('GET', '/health')).status).toBe(200);
  });
});
