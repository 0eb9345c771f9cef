import type { SqlValue } from '@rollbook/client/ports';
import type { SQLiteDatabase } from 'expo-sqlite';
import type { Statement } from './statement-type';

/** expo-sqlite's `NativeStatement`, which it does not export. */
interface NativeStatement {
  runAsync(database: object, params: object, blobs: object, asArray: true): Promise<{ firstRowValues: SqlValue[] }>;
  getAllAsync(database: object): Promise<SqlValue[][]>;
  getColumnNamesAsync(): Promise<string[]>;
}

const ONLY_READS = /^\s*SELECT\b/i;

/**
 * expo-sqlite waits for its worker three times for a query: for the first row, the names of the columns, and the
 * other rows. The worker answers in order, so this asks for all of them at once, one layer below.
 */
export async function prepare(database: SQLiteDatabase, sql: string): Promise<Statement> {
  const statement = await database.prepareAsync(sql);
  // biome-ignore lint/complexity/useLiteralKeys: TypeScript allows a private member only in brackets
  const cursor: NativeStatement = statement['nativeStatement'];
  const { nativeDatabase } = database;
  const onlyReads = ONLY_READS.test(sql);
  let names: Promise<string[]> | undefined;
  let expectsRows = onlyReads;

  async function rows<Row>(params: readonly SqlValue[]): Promise<Row[]> {
    const run = cursor.runAsync(nativeDatabase, { ...params }, {}, true);
    // Asking for more rows after none runs the statement again: a waste for a read, and wrong for a write.
    const early = expectsRows ? cursor.getAllAsync(nativeDatabase) : undefined;
    names ??= cursor.getColumnNamesAsync();
    const [{ firstRowValues }, others, columns] = await Promise.all([run, early, names]);
    const hasRows = firstRowValues.length > 0;
    expectsRows = onlyReads && hasRows;
    if (!hasRows) return [];
    return [firstRowValues, ...(others ?? (await cursor.getAllAsync(nativeDatabase)))].map((values) => {
      const row: Record<string, unknown> = {};
      for (let index = 0; index < columns.length; index++) row[columns[index] as string] = values[index];
      return row as Row;
    });
  }

  return { rows, finalize: () => statement.finalizeAsync() };
}
