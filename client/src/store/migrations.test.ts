import { columnsOf } from '@rollbook/core/tables/columns';
import { TABLE_NAMES } from '@rollbook/core/tables/tables';
import { expect, test } from 'vitest';
import { openDatabase } from '../node/ports';
import { migrate, NewerDatabase } from './migrations';

test.each(TABLE_NAMES)('the migrations give %s the columns that its description has', async (table) => {
  const sql = openDatabase();
  await migrate(sql);
  const columns = await sql.query(`PRAGMA table_info(${table})`);
  expect(columns.map(({ name }) => name).sort()).toEqual(
    columnsOf(table)
      .map(({ name }) => name)
      .sort(),
  );
});

test('a database of a later version is left alone', async () => {
  const sql = openDatabase();
  await sql.exec('PRAGMA user_version = 99');
  await expect(migrate(sql)).rejects.toBeInstanceOf(NewerDatabase);
});
