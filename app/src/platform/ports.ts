import type { DevicePorts } from '@rollbook/client/account/device-ports';
import { clock } from './clock';
import { databases } from './databases';
import { DEVICE_NAME } from './device-name';
import { newId } from './ids';
import { SERVER_URL } from './server-url';
import { MOST_DATABASES, secrets, settings } from './storage';

export const ports: DevicePorts = {
  serverUrl: SERVER_URL,
  fetch: (url, init) => fetch(url, init),
  deviceName: DEVICE_NAME,
  databases,
  mostDatabases: MOST_DATABASES,
  settings,
  secrets,
  clock,
  newId,
};
