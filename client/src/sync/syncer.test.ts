import { startTestServer } from '@rollbook/server/testing/test-server';
import { afterAll, afterEach, beforeAll, beforeEach, expect, test } from 'vitest';
import { createRequester, REQUEST_TIMEOUT_MS, Unreachable } from '../server/requests';
import { loseAnswer, startTestClub } from '../testing/test-club';
import { testClock } from '../testing/test-store';
import { hasFailed } from './status';
import { Syncer } from './syncer';

let server, a, b, student, syncer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());
beforeEach(async () => {
  ({ a, b, student } = await startTestClub(server));
  syncer = new Syncer(a.store, a.call, a.clock);
  await nextRun(() => syncer.start());
});
afterEach(() => syncer.stop());

/** Resolves when a run that `cause` sets off has ended. */
async function nextRun(cause) {
  let hasStarted = false;
  const ended = new Promise((resolve) => {
    const unsubscribe = syncer.subscribe(() => {
      hasStarted ||= syncer.status.isRunning;
      if (hasStarted && !syncer.status.isRunning) resolve(unsubscribe());
    });
  });
  await cause();
  await ended;
}

const answerWith = (status, body) => async () =>
  new Response(typeof body === 'string' ? body : JSON.stringify(body), { status });

test('12. Sync runs after each save', async () => {
  await nextRun(() => a.update('students', { id: student.id, notes: 'Left knee' }));
  await b.sync();
  expect(await b.find('students', student.id)).toMatchObject({ notes: 'Left knee' });
  expect(syncer.status.pending).toBe(0);
});

test('12. Sync runs every 60 seconds', async () => {
  await b.update('students', { id: student.id, notes: 'Left knee' });
  await b.sync();
  await nextRun(() => a.clock.advance(60_000));
  expect(await a.find('students', student.id)).toMatchObject({ notes: 'Left knee' });
});

test('12. Sync runs one at a time, and calls that wait share a run', async () => {
  a.requests.length = 0;
  let waiting;
  a.meddle('/sync/pull', (send) => {
    waiting = Promise.all([syncer.sync(), syncer.sync(), syncer.sync()]);
    return send();
  });
  await syncer.sync();
  await waiting;
  expect(a.requests).toHaveLength(2);
});

test('12. A failed run is retried with backoff, and being offline is not a failure', async () => {
  for (let run = 0; run < 3; run++) a.meddle('/sync/pull', loseAnswer);
  await nextRun(() => a.update('students', { id: student.id, notes: 'Left knee' }));
  await nextRun(() => a.clock.advance(1000));
  a.clock.advance(1999);
  await Promise.resolve();
  expect(syncer.status.isRunning).toBe(false);
  await nextRun(() => a.clock.advance(1));
  expect(syncer.status).toMatchObject({ isOffline: true, pending: 1, failures: 0 });
  await nextRun(() => a.clock.advance(4000));
  expect(syncer.status).toMatchObject({ isOffline: false, pending: 0 });
});

test('12. A request times out after 15 seconds', async () => {
  const clock = testClock();
  const silence = (_url, { signal }) => new Promise((_resolve, reject) => signal.addEventListener('abort', reject));
  const answer = createRequester({ serverUrl: server.url, fetch: silence, clock })('GET', '/health');
  clock.advance(REQUEST_TIMEOUT_MS);
  await expect(answer).rejects.toBeInstanceOf(Unreachable);
});

test('the third failure in a row is an error, and a success clears it', async () => {
  const seen = [];
  for (let run = 0; run < 4; run++) {
    if (run < 3) a.meddle('/sync/pull', answerWith(503, { error: 'unavailable', message: '' }));
    await syncer.sync();
    seen.push(hasFailed(syncer.status));
  }
  expect(seen).toEqual([false, false, true, false]);
});

test.each([
  [200, '<html>Hotel Wi-Fi</html>'],
  [200, { ok: true }],
  [200, { error: 'membership_removed' }],
  [403, '<html>Forbidden</html>'],
  [403, { error: 'Forbidden' }],
  [404, { error: 'club_deleted' }],
  [502, ''],
])('11. Only an explicit answer wipes a device: %i %j is just being offline', async (status, body) => {
  a.meddle('/sync/push', answerWith(status, body));
  await nextRun(() => a.update('students', { id: student.id, notes: 'Left knee' }));
  expect(syncer.status).toMatchObject({ isOffline: true, refusal: null, pending: 1 });
});
