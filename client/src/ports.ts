// What a device hands to the client. The app gives Expo's modules; tests and the benchmark give Node's.

export type SqlValue = string | number | null;

export interface SqlDatabase {
  /** Runs a script of statements with no parameters. */
  exec(script: string): Promise<void>;
  /** Runs one statement with `?` parameters and returns its rows, if it has any. */
  query<Row>(sql: string, params?: readonly SqlValue[]): Promise<Row[]>;
  close(): Promise<void>;
}

export interface DatabaseFiles {
  open(name: string): Promise<SqlDatabase>;
  /** The database must be closed first. */
  remove(name: string): Promise<void>;
}

export interface KeyValueStore {
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
}

export interface Clock {
  now(): number;
  /** Calls back once after a delay. The result cancels it. */
  after(milliseconds: number, callback: () => void): () => void;
}

export type Fetch = (url: string, init: RequestInit) => Promise<Response>;
export type NewId = () => string;
