import { randomUUID } from 'node:crypto';
import { startTestServer } from '@rollbook/server/testing/test-server';
import { expect, onTestFinished, test } from 'vitest';
import { Device } from '../account/device';
import { memoryKeyValueStore, systemClock } from '../node/ports';
import { chooseServerUrl, readServerUrl } from './address';

const EMAIL = 'ana@example.org';
const healthy = async () => Response.json({ status: 'ok' });
const offline = () => Promise.reject(new TypeError('Network request failed'));
const portsWith = (fetch) => ({
  serverUrl: '',
  fetch,
  clock: systemClock,
  newId: randomUUID,
  settings: memoryKeyValueStore(),
  secrets: memoryKeyValueStore(),
});

test.each([
  [' Club.Example.org ', 'https://club.example.org'],
  ['club.example.org:8443/', 'https://club.example.org:8443'],
  ['https://club.example.org/join#ABC', 'https://club.example.org'],
  ['http://192.0.2.1:3000', 'http://192.0.2.1:3000'],
])('%s is remembered as %s, until another address is built in', async (typed, url) => {
  const ports = portsWith(healthy);
  await chooseServerUrl(ports, typed);
  expect(await readServerUrl(ports)).toBe(url);
  expect(await readServerUrl({ ...ports, serverUrl: 'https://new.example.org' })).toBe('https://new.example.org');
});

test.each([
  ['our club', 'notAServerAddress', healthy],
  [EMAIL, 'notAServerAddress', healthy],
  ['ftp://example.org', 'notAServerAddress', healthy],
  ['example.org', 'noServerThere', offline],
  ['http://example.org', 'noPlainServerThere', offline],
  ['example.org', 'notRollbook', async () => new Response('<html>')],
  ['example.org', 'notRollbook', async () => Response.json(null)],
  ['example.org', 'serverUnwell', async () => Response.json({ error: 'unavailable' }, { status: 503 })],
])('%s is refused with %s', async (typed, problem, fetch) => {
  const ports = portsWith(fetch);
  await expect(chooseServerUrl(ports, typed)).rejects.toMatchObject({ problem, field: 'address' });
  expect(await readServerUrl(ports)).toBe('');
});

test('a token goes only to the server that issued it', async () => {
  const [first, second] = await Promise.all([startTestServer(), startTestServer()]);
  onTestFinished(() => Promise.all([first.close(), second.close()]));
  const shownTo = new Set();
  const ports = portsWith((url, init) => {
    if (init.headers.authorization) shownTo.add(new URL(url).origin);
    return fetch(url, init);
  });
  const device = await Device.launch(ports);
  await device.chooseServer(first.url);
  await device.requestCode(EMAIL);
  await device.verifyCode(EMAIL, first.codeFor(EMAIL));
  await (await Device.launch(ports)).refreshClubs();

  await expect(device.chooseServer(second.url)).rejects.toThrow('signed out');
  expect((await Device.launch({ ...ports, serverUrl: second.url })).state.user).toBeNull();
  await device.signOut('keep');
  await device.chooseServer(second.url);
  await device.requestCode(EMAIL);
  expect(second.codeFor(EMAIL)).toMatch(/^\d+$/);
  expect([...shownTo]).toEqual([first.url]);
});
