import { randomUUID } from 'node:crypto';
import { systemClock } from '@rollbook/client/node/ports';
import { createRequester, Unreachable } from '@rollbook/client/server/requests';
import { TEST_CLUB } from '@rollbook/client/testing/test-store';
import { createTestDatabase, DATABASES } from '@rollbook/server/testing/databases';
import { builtProgram } from '@rollbook/server/testing/program';
import { expect, onTestFinished, test } from 'vitest';

const KILLS = 20;
const WRITERS = 4;
const ROWS_A_PUSH = 25;

const runProgram = builtProgram();

function newPush() {
  const pushId = randomUUID();
  const student = { firstName: pushId, joinedOn: '2027-01-04', status: 'active' };
  const created = Array.from({ length: ROWS_A_PUSH }, () => ({ id: randomUUID(), ...student }));
  return { pushId, changes: { students: { created } } };
}

test.for(DATABASES)(
  `killing the server ${KILLS} times under writes loses no answered push and tears none, on %s`,
  { timeout: 180_000 },
  async (kind) => {
    const database = await createTestDatabase(kind);
    onTestFinished(database.drop);
    const [clubId, email] = [randomUUID(), 'ana@example.org'];
    let server, request, token;

    async function start() {
      server = runProgram(['serve'], {
        PORT: '0',
        DATA_DIR: database.dataDir,
        DATABASE_URL: database.databaseUrl,
      });
      request = createRequester({ serverUrl: await server.address(), fetch, clock: systemClock });
    }
    const send = ({ pushId, changes }) =>
      request('POST', `/sync/push?clubId=${clubId}&pushId=${pushId}`, { token, body: { changes } });
    async function storedRowsByPush() {
      const counts = new Map();
      for (let page = { timestamp: 0, hasMore: true }; page.hasMore; ) {
        page = await request('GET', `/sync/pull?clubId=${clubId}&lastPulledAt=${page.timestamp}`, { token });
        for (const { firstName } of page.changes.students.updated)
          counts.set(firstName, (counts.get(firstName) ?? 0) + 1);
      }
      return counts;
    }

    await start();
    await request('POST', '/auth/code', { body: { email } });
    const code = await server.printed(/^Sign-in code for .+: (\d{6})$/m);
    ({ token } = await request('POST', '/auth/verify', { body: { email, code } }));
    await request('POST', '/clubs', { token, body: { id: clubId, ...TEST_CLUB } });

    const answered = [];
    const cutOff = [];
    for (let kill = 0; kill < KILLS; kill++) {
      const killAt = answered.length + WRITERS;
      const { child, ended } = server;
      async function writeUntilCutOff() {
        for (;;) {
          const push = newPush();
          const answer = await send(push).catch((error) => {
            if (!(error instanceof Unreachable && child.killed)) throw error;
          });
          if (!answer) return cutOff.push(push);
          expect(answer.rejected).toEqual([]);
          // Each kill comes a little later after an answer, and so meets the other writers at another step.
          if (answered.push(push) === killAt) setTimeout(() => child.kill('SIGKILL'), kill);
        }
      }
      await Promise.all(Array.from({ length: WRITERS }, writeUntilCutOff));
      await ended;
      await start();
    }

    const stored = await storedRowsByPush();
    expect(answered.filter(({ pushId }) => !stored.has(pushId))).toEqual([]);
    expect(new Set(stored.values())).toEqual(new Set([ROWS_A_PUSH]));

    // A device repeats what was not answered, and then each push is there once.
    for (const push of cutOff) expect((await send(push)).rejected).toEqual([]);
    expect(await storedRowsByPush()).toEqual(
      new Map([...answered, ...cutOff].map(({ pushId }) => [pushId, ROWS_A_PUSH])),
    );
  },
);
