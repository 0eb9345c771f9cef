import type { Clock, DatabaseFiles, Fetch, KeyValueStore, NewId } from '../ports';

export interface DevicePorts {
  serverUrl: string;
  fetch: Fetch;
  /** What the account's list of devices calls this one. */
  deviceName?: string | null;
  /** Differs from one build of the app to the next. */
  build: string;
  databases: DatabaseFiles;
  /** How many clubs the device can hold, over all of its accounts. */
  mostDatabases: number;
  settings: KeyValueStore;
  secrets: KeyValueStore;
  clock: Clock;
  newId: NewId;
}
