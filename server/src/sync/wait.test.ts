import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, describe, expect, onTestFinished, test, vi } from 'vitest';
import { DATABASES, startTestServer } from '../testing/test-server';
import { WAITS_PER_SIGN_IN, WaitingRoom } from './waiting-room';
import { hearWakeUps, wakeOnCommit } from './wake-ups';

describe.each(DATABASES)('the long poll on %s', (database) => {
  let server;
  beforeAll(async () => {
    server = await startTestServer({ database });
  });
  afterAll(() => server.close());

  async function startClub() {
    const owner = await server.signIn(`${randomUUID()}@example.com`);
    const ben = await server.signIn(`${randomUUID()}@example.com`);
    const clubId = await server.createClub(owner);
    await server.addInstructor(owner, clubId, ben);
    const { latest } = (await server.request('GET', `/sync/pull?clubId=${clubId}`, owner)).body;
    const path = `/sync/wait?clubId=${clubId}&lastPulledAt=${latest}`;
    const changes = { students: { created: [{ id: randomUUID(), firstName: 'Mara', joinedOn: '2026-01-05' }] } };
    return {
      owner,
      ben,
      clubId,
      latest,
      path,
      push: () => server.request('POST', `/sync/push?clubId=${clubId}`, { token: owner.token, body: { changes } }),
      /** Resolves once the server has looked and found nothing, so that only a wake-up can bring news. */
      async waiting(send = () => server.request('GET', path, ben)) {
        const looked = new Promise((resolve) => {
          const { client } = server.db;
          const query = client.query.bind(client);
          const spy = vi.spyOn(client, 'query').mockImplementation(async (connection, asked) => {
            const result = await query(connection, asked);
            if (asked.sql.includes('clubLogs') && String(asked.bindings).includes(clubId)) {
              spy.mockRestore();
              resolve(null);
            }
            return result;
          });
        });
        const answer = send();
        await looked;
        return { answer };
      },
    };
  }

  test('a push wakes a waiter, which holds no connection meanwhile', async () => {
    const { waiting, push, latest } = await startClub();
    const { answer } = await waiting();
    await expect.poll(() => server.db.client.pool.numUsed()).toBe(0);
    const { history } = (await push()).body;
    expect((await answer).body).toEqual({ latest: latest + 1, history });
  });

  test('a push before or during the request is not missed', async () => {
    const { push, path, ben, latest } = await startClub();
    const [during] = await Promise.all([server.request('GET', path, ben), push()]);
    expect(during.body.latest).toBe(latest + 1);
    expect((await server.request('GET', path, ben)).body.latest).toBe(latest + 1);
  });

  test('a waiting instructor hears of their removal', async () => {
    const { waiting, clubId, ben, owner } = await startClub();
    const { answer } = await waiting();
    await server.request('DELETE', `/clubs/${clubId}/members/${ben.user.id}`, owner);
    expect((await answer).body.error).toBe('membership_removed');
  });

  test('a waiting instructor hears that the club is deleted', async () => {
    const { waiting, clubId, owner } = await startClub();
    const { answer } = await waiting();
    await server.request('DELETE', `/clubs/${clubId}`, owner);
    expect((await answer).body.error).toBe('club_deleted');
  });

  test('a history that the server does not know is refused', async () => {
    const { path, ben } = await startClub();
    expect((await server.request('GET', `${path}&history=${randomUUID()}`, ben)).body.error).toBe('history_lost');
  });

  test("a sign-in's oldest wait gives way to one too many", async () => {
    const { waiting, push, latest } = await startClub();
    const answers = [];
    while (answers.length <= WAITS_PER_SIGN_IN) answers.push((await waiting()).answer);
    expect((await answers.shift()).body.latest).toBe(latest);
    await push();
    for (const answer of answers) expect((await answer).body.latest).toBe(latest + 1);
  });

  test('hanging up ends the wait', async () => {
    const { waiting, path, ben } = await startClub();
    const enter = vi.spyOn(WaitingRoom.prototype, 'enter');
    onTestFinished(() => enter.mockRestore());
    const caller = new AbortController();
    const headers = { authorization: `Bearer ${ben.token}` };
    await waiting(() => fetch(server.url + path, { headers, signal: caller.signal }).catch(() => null));
    const end = vi.spyOn(enter.mock.results[0].value, 'end');
    caller.abort();
    await vi.waitFor(() => expect(end).toHaveBeenCalledWith(false), 10_000);
  });

  test('only a commit wakes anyone', async () => {
    const heard = [];
    onTestFinished(await hearWakeUps(server.db, { wake: (clubId) => heard.push(clubId), wakeAll() {} }));
    await server.db.transaction((trx) => wakeOnCommit(trx, 'lost').then(() => trx.rollback(new Error()))).catch(String);
    await server.db.transaction((trx) => wakeOnCommit(trx, 'kept'));
    await expect.poll(() => heard, { timeout: 10_000 }).toEqual(['kept']);
  });

  if (database === 'postgres') {
    test('a push made while LISTEN was cut off still wakes', async () => {
      const { waiting, push, latest } = await startClub();
      const { answer } = await waiting();
      const cut = await server.db.raw(
        "select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and query like 'listen %'",
      );
      expect(cut.rowCount).toBeGreaterThan(0);
      await push();
      expect((await answer).body.latest).toBe(latest + 1);
    });
  }

  test('a stopping server answers its waiters', async () => {
    const { waiting, latest } = await startClub();
    const { answer } = await waiting();
    await server.restart();
    expect(await answer).toMatchObject({ status: 200, body: { latest } });
  });
});

test('a wait ends after 25 seconds, and other clubs do not wake it', async () => {
  vi.useFakeTimers();
  onTestFinished(() => void vi.useRealTimers());
  const room = new WaitingRoom();
  const { woken } = room.enter('club', 'sign-in');
  room.wake('another club');
  vi.advanceTimersByTime(25_000);
  expect(await woken).toBe(false);
});
