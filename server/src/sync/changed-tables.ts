import { TABLE_NAMES, type TableName } from '@rollbook/core/tables/tables';
import type { Knex } from 'knex';
import { prepared } from '../database/prepared';

const tests = TABLE_NAMES.map(
  (table) => `SELECT '${table}' AS name FROM since
    WHERE (SELECT max(counter) FROM "${table}" WHERE "clubId" = since.club) > since.position`,
);

const findChanged = prepared<{ name: TableName }>(
  'changedTables',
  `WITH since AS (SELECT CAST(? AS text) AS club, CAST(? AS bigint) AS position) ${tests.join(' UNION ALL ')}`,
);

/** Most pulls bring a row or two, and asking once which tables have any spares a query for each of the others. */
export async function tablesChangedSince(db: Knex, clubId: string, cursor: number): Promise<TableName[]> {
  return (await findChanged(db, [clubId, cursor])).map(({ name }) => name);
}
