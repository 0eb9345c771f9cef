import { randomUUID } from 'node:crypto';
import { expect, onTestFinished, test } from 'vitest';
import { WAITS_PER_SIGN_IN } from './sync/waiting-room';
import { createTestDatabase, DATABASES } from './testing/databases';
import { builtProgram } from './testing/program';

const runProgram = builtProgram();

async function startProcess({ dataDir, databaseUrl }) {
  const program = runProgram(['serve'], {
    PORT: '0',
    DATA_DIR: dataDir,
    DATABASE_URL: databaseUrl,
  });
  const url = await program.address();
  async function call(path, body, token) {
    const response = await fetch(url + path, {
      method: body ? 'POST' : 'GET',
      headers: { 'content-type': 'application/json', ...(token && { authorization: `Bearer ${token}` }) },
      body: JSON.stringify(body),
    });
    return { status: response.status, body: JSON.parse((await response.text()) || 'null') };
  }
  return { call, printed: program.printed };
}

test.runIf(DATABASES.includes('postgres'))('two processes on one Postgres behave as one', async () => {
  const database = await createTestDatabase('postgres');
  onTestFinished(database.drop);
  // Started together, they race to make the tables and the signing key.
  const both = await Promise.all([startProcess(database), startProcess(database)]);
  const [one, two] = both;

  const email = 'ana@example.com';
  await one.call('/auth/code', { email });
  const code = await one.printed(/Sign-in code for ana@example.com: (\d+)\n/);
  const { status, body } = await two.call('/auth/verify', { email, code });
  expect(status, 'a code from one works on the other').toBe(200);
  expect((await one.call('/auth/verify', { email, code })).status, 'and only once').toBe(401);

  const { token } = body;
  const club = { id: randomUUID(), name: 'North Dojo', sport: 'Judo', currency: 'EUR', timeZone: 'Europe/Berlin' };
  expect((await one.call('/clubs', club, token)).status, 'a token from one passes on the other').toBe(200);

  const { latest } = (await two.call(`/sync/pull?clubId=${club.id}`, undefined, token)).body;
  const wait = () => two.call(`/sync/wait?clubId=${club.id}&lastPulledAt=${latest}`, undefined, token);
  // One wait too many is sent back, which shows that the rest are waiting.
  const waits = Array.from({ length: WAITS_PER_SIGN_IN + 1 }, wait);
  await Promise.race(waits);
  const changes = { students: { created: [{ id: randomUUID(), firstName: 'Mara', joinedOn: '2026-01-05' }] } };
  await one.call(`/sync/push?clubId=${club.id}`, { changes }, token);
  const woken = (await Promise.all(waits)).filter((answer) => answer.body.latest > latest);
  expect(woken, 'a push on one wakes waiters on the other').toHaveLength(WAITS_PER_SIGN_IN);

  const statuses = [];
  for (let ask = 0; ask < 12; ask++) {
    statuses.push((await both[ask % 2].call('/auth/code', { email: 'ben@example.com' })).status);
  }
  expect(statuses, 'limits add up').toEqual([...Array(10).fill(204), 429, 429]);
});
