import { mkdirSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import Database from 'better-sqlite3';
import type { Clock, DatabaseFiles, KeyValueStore, SqlDatabase, SqlValue } from '../ports';

// The ports in Node, for tests, the benchmark and commands.

// Whole numbers are bound as INTEGER, as expo-sqlite binds them on Android. On iOS it binds every number as REAL,
// so SQL must not lean on a parameter being an integer, as `/ ?` would.
const bind = (value: SqlValue): SqlValue | bigint => (Number.isInteger(value) ? BigInt(value as number) : value);

export function openDatabase(path = ':memory:'): SqlDatabase {
  const database = new Database(path);
  // As on a phone (app/src/platform/storage.ts).
  database.exec('PRAGMA page_size = 16384; PRAGMA journal_mode = WAL;');
  const statements = new Map<string, Database.Statement>();
  return {
    exec: async (script) => void database.exec(script),
    async query<Row>(sql: string, params: readonly SqlValue[] = []): Promise<Row[]> {
      const statement = statements.get(sql) ?? database.prepare(sql);
      statements.set(sql, statement);
      if (statement.reader) return statement.all(...params.map(bind)) as Row[];
      statement.run(...params.map(bind));
      return [];
    },
    close: async () => void database.close(),
  };
}

export function databaseFilesIn(folder: string): DatabaseFiles {
  mkdirSync(folder, { recursive: true });
  return {
    open: async (name) => openDatabase(join(folder, name)),
    remove: async (name) => rmSync(join(folder, name), { force: true }),
  };
}

export function memoryKeyValueStore(): KeyValueStore {
  const values = new Map<string, string>();
  return {
    get: async (key) => values.get(key) ?? null,
    set: async (key, value) => void values.set(key, value),
    remove: async (key) => void values.delete(key),
  };
}

export const systemClock: Clock = {
  now: () => Date.now(),
  after(milliseconds, callback): () => void {
    const timer = setTimeout(callback, milliseconds);
    return () => clearTimeout(timer);
  },
};
