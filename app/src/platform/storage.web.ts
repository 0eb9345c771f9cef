import type { KeyValueStore } from '@rollbook/client/ports';
import { del, get, set } from 'idb-keyval';
import { createFact } from './fact';
import type { StorageClaim } from './storage-claim';

/** expo-sqlite has six files in a browser, and a write needs one for its journal. */
export const MOST_DATABASES = 5;
export const PRAGMAS = 'PRAGMA temp_store = MEMORY;';

export const settings: KeyValueStore = {
  get: async (key) => (await get<string>(key)) ?? null,
  set: (key, value) => set(key, value),
  remove: (key) => del(key),
};

/**
 * A browser has nothing safer than the site's own storage.
 * @alias
 */
export const secrets = settings;

/** Whether the browser has promised not to clear the site's storage. Nothing is said until it has answered. */
export const isStorageKept = createFact(true);

async function askToKeepStorage(): Promise<void> {
  // Firefox asks the user, who may never answer.
  isStorageKept.set(await navigator.storage.persisted());
  isStorageKept.set(await navigator.storage.persist());
}

const LOCK = 'rollbook-storage';
const GAVE_WAY = 'rollbook-gave-way';

/** Only one tab can hold the database files. Another may ask it to give way. */
export function claimStorage(report: (claim: StorageClaim) => void): void {
  if (!window.isSecureContext) report({ status: 'unavailable', cause: 'insecure' });
  else claimOrWait(report).catch(() => report({ status: 'unavailable', cause: 'blocked' }));
}

async function claimOrWait(report: (claim: StorageClaim) => void): Promise<void> {
  // Private windows of Safari and Firefox refuse this, and it is better to say so before anyone signs in.
  await navigator.storage.getDirectory();
  const tabs = new BroadcastChannel(LOCK);

  const hold = (): Promise<never> => {
    // Only unloading the page makes expo-sqlite's worker let go of the files.
    tabs.onmessage = () => {
      sessionStorage.setItem(GAVE_WAY, 'yes');
      location.reload();
    };
    void askToKeepStorage();
    // Installing the app can change the answer.
    window.addEventListener('appinstalled', askToKeepStorage);
    report({ status: 'held' });
    return new Promise(() => undefined);
  };

  const gaveWay = sessionStorage.getItem(GAVE_WAY) !== null;
  sessionStorage.removeItem(GAVE_WAY);
  if (!gaveWay) await navigator.locks.request(LOCK, { ifAvailable: true }, (lock) => lock && hold());

  await new Promise<void>((takeOver) => report({ status: 'elsewhere', takeOver }));
  const held = navigator.locks.request(LOCK, hold);
  tabs.postMessage('give way');
  await held;
}
