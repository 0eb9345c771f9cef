import type { KeyValueStore } from '@rollbook/client/ports';
import { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY, deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';
import Storage from 'expo-sqlite/kv-store';
import { createFact } from './fact';
import type { StorageClaim } from './storage-claim';

export const MOST_DATABASES = Number.POSITIVE_INFINITY;
/** Large pages make a first download cheaper. Their size cannot be set once there is a write-ahead log. */
export const PRAGMAS = 'PRAGMA page_size = 16384; PRAGMA journal_mode = WAL;';

export const settings: KeyValueStore = {
  get: (key) => Storage.getItem(key),
  set: (key, value) => Storage.setItem(key, value),
  remove: (key) => Storage.removeItem(key),
};

/** The Keychain outlives a deleted app, and would sign in whoever installs it next. The settings do not. */
const markOf = (key: string): string => `secret.${key}`;

export const secrets: KeyValueStore = {
  get: async (key) => ((await settings.get(markOf(key))) ? getItemAsync(key) : null),
  async set(key, value): Promise<void> {
    // By default a backup would carry the token to another iPhone, and a locked one could not save a renewed token.
    await setItemAsync(key, value, { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY });
    await settings.set(markOf(key), 'kept');
  },
  remove: deleteItemAsync,
};

/** A phone never clears an app's files by itself. */
export const isStorageKept = createFact(true);

/** A phone runs one copy of the app, so the storage is always its own. */
export const claimStorage = (report: (claim: StorageClaim) => void): void => report({ status: 'held' });
