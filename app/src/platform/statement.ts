import type { SqlValue } from '@rollbook/client/ports';
import type { SQLiteDatabase } from 'expo-sqlite';
import type { Statement } from './statement-type';

export async function prepare(database: SQLiteDatabase, sql: string): Promise<Statement> {
  const statement = await database.prepareAsync(sql);
  return {
    rows: async <Row>(params: readonly SqlValue[]) => (await statement.executeAsync<Row>([...params])).getAllAsync(),
    finalize: () => statement.finalizeAsync(),
  };
}
