import type { DatabaseFiles, SqlDatabase, SqlValue } from '@rollbook/client/ports';
import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import { prepare } from './statement';
import type { Statement } from './statement-type';
import { PRAGMAS } from './storage';

const MOST_PREPARED_STATEMENTS = 200;

async function open(name: string): Promise<SqlDatabase> {
  const database = await openDatabaseAsync(name);
  await database.execAsync(PRAGMAS);
  // In a browser each call is a trip to a worker, so statements are kept, least recently used first.
  // One is taken out while it runs, since two runs of a statement would share its cursor.
  const idle = new Map<string, Statement>();

  async function keep(sql: string, statement: Statement): Promise<void> {
    if (idle.has(sql)) return statement.finalize();
    idle.set(sql, statement);
    const [oldest] = idle;
    if (!oldest || idle.size <= MOST_PREPARED_STATEMENTS) return;
    idle.delete(oldest[0]);
    await oldest[1].finalize();
  }

  return {
    exec: (script) => database.execAsync(script),
    async query<Row>(sql: string, params: readonly SqlValue[] = []): Promise<Row[]> {
      const kept = idle.get(sql);
      idle.delete(sql);
      const statement = kept ?? (await prepare(database, sql));
      try {
        const rows = await statement.rows<Row>(params);
        await keep(sql, statement);
        return rows;
      } catch (error) {
        // Finalizing a failed statement fails too, with a vaguer message that would hide the cause.
        await statement.finalize().catch(() => undefined);
        throw error;
      }
    },
    async close(): Promise<void> {
      for (const statement of idle.values()) await statement.finalize();
      idle.clear();
      await database.closeAsync();
    },
  };
}

export const databases: DatabaseFiles = { open, remove: (name) => deleteDatabaseAsync(name) };
