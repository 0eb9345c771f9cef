import { randomUUID } from 'node:crypto';
import { mkdtempSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Device } from '@rollbook/client/account/device';
import type { DevicePorts } from '@rollbook/client/account/device-ports';
import { databaseFilesIn, memoryKeyValueStore, systemClock } from '@rollbook/client/node/ports';

export const storageFolder = mkdtempSync(join(tmpdir(), 'rollbook-phone-'));

/** A phone with no signal, whose SQLite is Node's. */
export const ports: DevicePorts = {
  serverUrl: 'http://localhost',
  fetch: () => Promise.reject(new TypeError('Network request failed')),
  databases: databaseFilesIn(storageFolder),
  mostDatabases: Number.POSITIVE_INFINITY,
  settings: memoryKeyValueStore(),
  secrets: memoryKeyValueStore(),
  clock: systemClock,
  newId: randomUUID,
};

/** Signs in while the phone still has a signal, with a stand-in for the server's one answer. */
export async function signedInDevice(): Promise<Device> {
  const email = 'owner@example.com';
  const answer = JSON.stringify({ token: 'token', user: { id: randomUUID(), email } });
  const online = await Device.launch({ ...ports, fetch: async () => new Response(answer) });
  await online.verifyCode(email, '123456');
  return Device.launch(ports);
}
