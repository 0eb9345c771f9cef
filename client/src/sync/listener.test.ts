import { startTestServer } from '@rollbook/server/testing/test-server';
import { afterAll, beforeAll, expect, onTestFinished, test, vi } from 'vitest';
import { startTestClub } from '../testing/test-club';
import { listenForNews } from './listener';
import { Syncer } from './syncer';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

const until = (check) => vi.waitFor(check, { timeout: 20_000, interval: 5 });
const refuse = (status, error) => async () => Response.json({ error, message: '' }, { status });

/** The instructor's app, open. Its clock stands still, so nothing comes by the 60-second poll. */
async function openApp(prepare = (_device) => {}) {
  const club = await startTestClub(server);
  const { b } = club;
  const syncer = new Syncer(b.store, b.call, b.clock);
  syncer.start();
  await syncer.sync();
  b.requests.length = 0;
  prepare(b);
  const timers = vi.spyOn(b.clock, 'after');
  const stop = listenForNews({ store: b.store, call: b.call, syncer });
  onTestFinished(() => {
    stop();
    syncer.stop();
  });
  const routes = () => b.requests.map(({ url }) => new URL(url).pathname.replace('/sync/', ''));
  await until(() => expect(routes()).toEqual(['wait']));
  const pausesFor = (milliseconds) => until(() => expect(timers.mock.lastCall[0]).toBe(milliseconds));
  return { ...club, syncer, stop, routes, pausesFor };
}

test("a colleague's change arrives by itself, and waiting is not a run", async () => {
  const { a, b, student, syncer, routes } = await openApp();
  expect(syncer.status.isRunning).toBe(false);
  await a.update('students', { id: student.id, firstName: 'Marah' });
  await a.sync();
  await until(() => expect(routes()).toEqual(['wait', 'pull', 'wait']));
  expect(await b.find('students', student.id)).toMatchObject({ firstName: 'Marah' });
});

test("the echo of a device's own push starts no run", async () => {
  const { b, student, routes } = await openApp();
  await b.update('students', { id: student.id, firstName: 'Marah' });
  await until(() => expect(routes()).toEqual(['wait', 'pull', 'push', 'pull', 'wait']));
});

test('a removed instructor finds out without touching anything', async () => {
  const { a, b, syncer } = await openApp();
  await a.call('DELETE', `/clubs/${a.clubId}/members/${b.account.user.id}`);
  await until(() => expect(syncer.status.refusal).toBe('membership_removed'));
});

test.each([
  ['a Wi-Fi login page', async () => new Response('<h1>Log in</h1>')],
  ['JSON that is not ours', async () => Response.json({ ok: true })],
  ['a failing server', refuse(503, 'unavailable')],
])('%s is asked ever less often, and counts as no failure', async (_name, meddler) => {
  const pauses = [1000, 2000, 4000, 8000, 16_000, 30_000, 30_000];
  const { b, syncer, routes, pausesFor } = await openApp((device) => {
    for (const _ of pauses) device.meddle('/sync/wait', meddler);
  });
  syncer.stop();
  for (const [index, pause] of pauses.entries()) {
    await pausesFor(pause);
    expect(routes()).toEqual(Array(index + 1).fill('wait'));
    b.clock.advance(pause);
    await until(() => expect(routes()).toHaveLength(index + 2));
  }
  expect(syncer.status).toMatchObject({ failures: 0, isOffline: false });
});

test('news that proves empty is followed by a pause', async () => {
  const stale = async () => Response.json({ latest: 1e9, history: 'stale' });
  const { a, b, student, routes } = await openApp();
  b.meddle('/sync/wait', stale);
  const timers = vi.mocked(b.clock.after);
  await a.update('students', { id: student.id, firstName: 'Marah' });
  await a.sync();
  await until(() => expect(timers.mock.lastCall[0]).toBe(1000));
  expect(routes()).toEqual(['wait', 'pull', 'wait', 'pull']);
});

test('news does not hurry the retries of a failing run', async () => {
  const { a, b, student, syncer, routes } = await openApp();
  b.meddle('/sync/pull', refuse(500, 'internal'));
  await a.update('students', { id: student.id, firstName: 'Marah' });
  await a.sync();
  await until(() => expect(syncer.status.failures).toBe(1));
  await a.sync();
  expect(routes()).toEqual(['wait', 'pull']);
  b.clock.advance(1000);
  await until(() => expect(routes()).toEqual(['wait', 'pull', 'pull', 'wait']));
});

test('stopping hangs up', async () => {
  let outcome;
  const { stop } = await openApp((device) => device.meddle('/sync/wait', (send) => (outcome = send())));
  stop();
  await expect(outcome).rejects.toMatchObject({ name: 'AbortError' });
});
