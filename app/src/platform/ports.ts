import type { DevicePorts } from '@rollbook/client/account/device-ports';
import { BUILD } from './build';
import { clock } from './clock';
import { databases } from './databases';
import { deviceName } from './device-name';
import { newId } from './ids';
import { SERVER_URL } from './server-url';
import { MOST_DATABASES, secrets, settings } from './storage';

export const ports: DevicePorts = {
  serverUrl: SERVER_URL,
  fetch: (url, init) => fetch(url, init),
  // Only signing in needs it, and working it out would slow a browser's launch.
  get deviceName(): string | null {
    return deviceName();
  },
  build: BUILD,
  databases,
  mostDatabases: MOST_DATABASES,
  settings,
  secrets,
  clock,
  newId,
};
