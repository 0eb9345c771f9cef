import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';
import type { DatabaseSettings } from '../database/open';

export type DatabaseKind = 'sqlite' | 'postgres';

/** The databases that this run can test on, for `describe.each`. */
export const DATABASES: DatabaseKind[] = process.env.TEST_POSTGRES_URL ? ['sqlite', 'postgres'] : ['sqlite'];

export interface TestDatabase extends DatabaseSettings {
  drop(): Promise<void>;
}

function clusterUrl(): URL {
  if (!process.env.TEST_POSTGRES_URL) throw new Error('No test cluster is running. See postgres.ts.');
  return new URL(process.env.TEST_POSTGRES_URL);
}

/** Runs a statement from outside any test's database. */
export async function administer(sql: string): Promise<void> {
  const client = new pg.Client(clusterUrl().href);
  await client.connect();
  await client.query(sql).finally(() => client.end());
}

/** An empty place for one server's data. */
export async function createTestDatabase(kind: DatabaseKind): Promise<TestDatabase> {
  const dataDir = await mkdtemp(join(tmpdir(), 'rollbook-data-'));
  const removeFolder = (): Promise<void> => rm(dataDir, { recursive: true, force: true });
  if (kind === 'sqlite') return { dataDir, drop: removeFolder };

  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await administer(`create database ${name}`);
  const url = clusterUrl();
  url.pathname = name;
  return {
    dataDir,
    databaseUrl: url.href,
    drop: () => administer(`drop database if exists ${name} with (force)`).then(removeFolder),
  };
}
