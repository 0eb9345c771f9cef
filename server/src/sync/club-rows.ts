import type { StampedRow } from '@rollbook/core/sync/stamps';
import { type ColumnValue, columnsOf, fromColumns } from '@rollbook/core/tables/columns';
import type { TableName } from '@rollbook/core/tables/tables';
import type { Knex } from 'knex';
import { isPostgres } from '../database/stored-tables';

export type StoredRow = StampedRow & { counter: number };

export interface Deletion {
  id: string;
  counter: number;
  deletedAt: number;
}

/** `column IN (...)` with one parameter, however many values there are. */
export const among = (db: Knex, column: string, values: readonly string[]): Knex.Raw =>
  isPostgres(db)
    ? db.raw('?? = ANY(?)', [column, values as string[]])
    : db.raw('?? IN (SELECT value FROM json_each(?))', [column, JSON.stringify(values)]);

/** All the selected rows as one JSON text, each a list of these columns' values. */
export function asJsonLists(db: Knex, columns: readonly string[]): Knex.Raw {
  const values = columns.map(() => '??').join(', ');
  const sql = isPostgres(db)
    ? `coalesce(json_agg(json_build_array(${values}))::text, '[]')`
    : `json_group_array(json_array(${values}))`;
  return db.raw(sql, [...columns]);
}

export const columnNames = (table: TableName): string[] => columnsOf(table).map(({ name }) => name);

export async function selectRows(
  db: Knex,
  clubId: string,
  table: TableName,
  column: string,
  values: readonly string[],
): Promise<StoredRow[]> {
  if (values.length === 0) return [];
  const rows = await db(table)
    .where({ clubId })
    .where(among(db, column, values))
    .select('counter', ...columnNames(table));
  return rows.map((row) => fromColumns<StoredRow>(table, row));
}

/** The values that these rows have in one column, each once. */
export async function selectValues(
  db: Knex,
  clubId: string,
  table: TableName,
  column: string,
  ids: readonly string[],
): Promise<string[]> {
  if (ids.length === 0) return [];
  return db(table)
    .where({ clubId })
    .where(among(db, 'id', ids))
    .distinct()
    .pluck(column);
}

export async function selectDeletions(
  db: Knex,
  clubId: string,
  tableName: TableName,
  ids: readonly string[],
): Promise<Deletion[]> {
  if (ids.length === 0) return [];
  return db('deletions')
    .where({ clubId, tableName })
    .where(among(db, 'id', ids))
    .select('id', 'counter', 'deletedAt');
}

const quoted = (names: readonly string[]): string => names.map((name) => `"${name}"`).join(', ');

/** Inserts any number of rows in one statement, by sending them as one JSON parameter. */
export async function insertRows(
  db: Knex,
  table: string,
  rows: readonly Record<string, ColumnValue>[],
  onConflict = '',
): Promise<void> {
  if (rows.length === 0) return;
  const columns = Object.keys(rows[0] ?? {});
  // SQLite picks a value from a list of binary JSON without parsing the row again or searching it for a name.
  const [source, sent] = isPostgres(db)
    ? [`${quoted(columns)} FROM json_populate_recordset(NULL::"${table}", ?)`, rows]
    : [
        `${columns.map((_, index) => `jsonb_extract(value, '$[${index}]')`).join(', ')} FROM jsonb_each(?) WHERE true`,
        rows.map((row) => columns.map((name) => row[name])),
      ];
  await db.raw(`INSERT INTO "${table}" (${quoted(columns)}) SELECT ${source} ${onConflict}`, [JSON.stringify(sent)]);
}

export function upsert(
  db: Knex,
  table: string,
  key: readonly string[],
  rows: readonly Record<string, ColumnValue>[],
): Promise<void> {
  const others = Object.keys(rows[0] ?? {}).filter((name) => !key.includes(name));
  const replaced = others.map((name) => `"${name}" = excluded."${name}"`);
  return insertRows(db, table, rows, `ON CONFLICT (${quoted(key)}) DO UPDATE SET ${replaced.join(', ')}`);
}
