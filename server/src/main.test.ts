import { once } from 'node:events';
import { writeFileSync } from 'node:fs';
import { request } from 'node:http';
import { join } from 'node:path';
import { describe, expect, onTestFinished, test } from 'vitest';
import manifest from '../../package.json';
import { createTestDatabase, DATABASES } from './testing/databases';
import { builtProgram } from './testing/program';
import { startTestServer } from './testing/test-server';

const runProgram = builtProgram();

async function settingsFor(kind = 'sqlite') {
  const database = await createTestDatabase(kind);
  onTestFinished(database.drop);
  return { PORT: '0', DATA_DIR: database.dataDir, DATABASE_URL: database.databaseUrl };
}

const run = (env, args = ['serve']) => runProgram(args, env);

const post = (url, body) =>
  fetch(url, { method: 'POST', headers: { 'content-type': 'application/json' }, body: JSON.stringify(body) });

const failure = (pattern) => ({
  status: 1,
  stdout: '',
  stderr: expect.stringMatching(new RegExp(`^rollbook: .*${pattern}.*\n$`)),
});

describe.each(DATABASES)('the program on %s', (kind) => {
  test('two that start at once share one set of tables and one key, and stop cleanly', async () => {
    const settings = await settingsFor(kind);
    const [first, second] = [run(settings), run(settings)];
    const [firstUrl, secondUrl] = await Promise.all([first.address(), second.address()]);
    expect(firstUrl).toMatch(/^http:\/\/127\.0\.0\.1:\d+$/);

    await post(`${firstUrl}/auth/code`, { email: 'ana@example.org' });
    const code = await first.printed(/^Sign-in code for ana@example\.org: (\d{6})$/m);
    expect((await post(`${secondUrl}/auth/verify`, { email: 'ana@example.org', code })).status).toBe(200);

    first.child.kill('SIGTERM');
    second.child.kill('SIGINT');
    for (const { ended } of [first, second]) expect(await ended).toMatchObject({ status: 0, stderr: '' });
  });

  test('a busy port gives one line', async () => {
    const other = await startTestServer();
    onTestFinished(() => other.close());
    const { port } = new URL(other.url);
    expect(await run({ ...(await settingsFor(kind)), PORT: port }).ended).toEqual(
      failure(`Port ${port} is already in use`),
    );
  });

  test('a database that cannot be opened gives one line', async () => {
    const settings = await settingsFor(kind);
    writeFileSync(join(settings.DATA_DIR, 'rollbook.db'), 'This is not a database.');
    const { ended } = run({ ...settings, DATABASE_URL: settings.DATABASE_URL?.replace('/test_', '/missing_') });
    expect(await ended).toEqual(
      failure(kind === 'sqlite' ? 'DATA_DIR.*not a database' : 'DATABASE_URL.*does not exist'),
    );
  });
});

test('on SIGTERM a request under way is answered, and one that stalls does not hold the server', async () => {
  const server = run(await settingsFor());
  const url = `${await server.address()}/auth/code`;
  const headers = { 'content-type': 'application/json', expect: '100-continue' };
  const [finishing, stalling] = [1, 2].map(() => request(url, { method: 'POST', headers }));
  await Promise.all([once(finishing, 'continue'), once(stalling, 'continue')]);
  const cutOff = once(stalling, 'error');

  server.child.kill('SIGTERM');
  await server.printed(/(Stopping)/);
  finishing.end(JSON.stringify({ email: 'ana@example.org' }));
  expect((await once(finishing, 'response'))[0].statusCode).toBe(204);
  expect(await cutOff).toMatchObject([{ code: 'ECONNRESET' }]);
  expect(await server.ended).toMatchObject({ status: 0, stderr: '' });
});

test.each([
  [{ PORT: 'eighty' }, ['serve'], 'PORT must be'],
  [{}, ['restore'], 'Name one file'],
  [{}, ['dance'], 'Unknown command "dance"'],
  [{}, ['serve', '--fast'], "Unknown option '--fast'"],
])('%j with %j gives one line', async (env, args, line) => {
  expect(await run({ ...(await settingsFor()), ...env }, args).ended).toEqual(failure(line));
});

test('--help lists the commands, and --version gives the package’s', async () => {
  const [help, version] = await Promise.all([run({}, ['--help']).ended, run({}, ['--version']).ended]);
  expect(help).toMatchObject({ status: 0, stdout: expect.stringMatching(/serve.*backup FILE.*restore FILE.*PORT/s) });
  expect(version).toMatchObject({ status: 0, stdout: `${manifest.version}\n` });
});
