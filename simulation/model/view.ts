import type { Reader } from '@rollbook/client/store/reader';
import { type AnyRow, TABLE_NAMES, type TableName } from '@rollbook/core/tables/tables';

export interface Shown {
  table: TableName;
  row: AnyRow;
}

/** What a device's screens can show, by `keyOf`. */
export type View = Map<string, Shown>;

export const keyOf = (table: string, id: unknown): string => `${table}/${id}`;

// A view is read twice a step, and half of its tables are empty in any one story.
const TABLES_WITH_ROWS = TABLE_NAMES.map(
  (table) => `SELECT '${table}' AS name WHERE EXISTS (SELECT 1 FROM ${table})`,
).join(' UNION ALL ');

export async function readView(db: Reader): Promise<View> {
  const view: View = new Map();
  for (const { name: table } of await db.query<{ name: TableName }>(TABLES_WITH_ROWS)) {
    for (const row of await db.rows(table)) view.set(keyOf(table, row.id), { table, row });
  }
  return view;
}

/** A view, with what it takes to tell a user's change to an occurrence from one that merely follows its series. */
export interface Sight {
  view: View;
  untouched: Set<string>;
  deletedSessions: Set<string>;
}

export async function readSight(db: Reader): Promise<Sight> {
  const keys = async (sql: string): Promise<Set<string>> =>
    new Set((await db.query<{ id: string }>(sql)).map(({ id }) => keyOf('sessions', id)));
  return {
    view: await readView(db),
    untouched: await keys(
      'SELECT id FROM sessions WHERE lineageId IS NOT NULL AND updatedAt IS NULL AND id NOT IN (SELECT id FROM pending)',
    ),
    deletedSessions: await keys("SELECT id FROM graves WHERE tableName = 'sessions'"),
  };
}
