import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { DATABASES, startTestServer, type TestServer } from '../testing/test-server';

describe.each(DATABASES)('devices on %s', (database) => {
  let server: TestServer;
  let clock = Date.UTC(2027, 0, 4);
  beforeAll(async () => {
    server = await startTestServer({ database, now: () => clock });
  });
  afterAll(() => server.close());

  const as = ({ token }, method, path, body?) => server.request(method, path, { token, body });
  const devicesOf = async (account) => (await as(account, 'GET', '/auth/devices')).body.devices;
  async function twoDevices() {
    const email = `${randomUUID()}@example.org`;
    await server.request('POST', '/auth/code', { body: { email } });
    const body = { email, code: server.codeFor(email), deviceName: 'Pixel 8' };
    const phone = (await server.request('POST', '/auth/verify', { body })).body;
    const laptop = await server.signIn(email);
    return { phone, laptop, clubId: await server.createClub(laptop) };
  }

  test('are listed with their name and last sync, and an idle pull is one query', async () => {
    const { phone, laptop, clubId } = await twoDevices();
    const { timestamp } = (await as(phone, 'GET', `/sync/pull?clubId=${clubId}`)).body;
    async function queriesOfPull() {
      let queries = 0;
      const count = () => queries++;
      server.db.on('query', count);
      await as(phone, 'GET', `/sync/pull?clubId=${clubId}&lastPulledAt=${timestamp}`);
      server.db.removeListener('query', count);
      return queries;
    }
    clock += 60_001;
    expect(await queriesOfPull()).toBe(1);
    expect(await devicesOf(laptop)).toMatchObject([
      { name: null, syncedAt: null, isCurrent: true },
      { name: 'Pixel 8', syncedAt: clock, isCurrent: false },
    ]);
    clock += 1;
    expect(await queriesOfPull()).toBe(1);
    await server.restart();
    expect((await devicesOf(phone))[0]).toMatchObject({ name: 'Pixel 8', syncedAt: clock });
  });

  test('one that is signed out is refused on its next request, and only its own account can do that', async () => {
    const { phone, laptop, clubId } = await twoDevices();
    const [{ id }] = await devicesOf(phone);
    await as(await server.signIn('stranger@example.org'), 'DELETE', `/auth/devices/${id}`);
    expect(await devicesOf(phone)).toHaveLength(2);

    expect((await as(laptop, 'DELETE', `/auth/devices/${id}`)).status).toBe(204);
    for (const [method, path, body] of [
      ['GET', `/sync/pull?clubId=${clubId}`],
      ['POST', `/sync/push?clubId=${clubId}`, { changes: {} }],
      ['GET', `/sync/wait?clubId=${clubId}`],
      ['GET', '/clubs'],
      ['POST', '/auth/renew'],
    ]) {
      expect(await as(phone, method, path, body)).toMatchObject({ status: 401, body: { error: 'unauthorized' } });
    }
    expect(await devicesOf(laptop)).toHaveLength(1);
  });
});
