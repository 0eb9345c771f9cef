import { fullName } from '@rollbook/core/students/names';
import type { AnyRow, Row, TableName } from '@rollbook/core/tables/tables';
import { IN_LIST, list, type Reader } from '../store/reader';

interface TableRow {
  table: TableName;
  row: AnyRow;
}

/** What the rows that a row refers to are called. One that this device never had is left out. */
export type Names = Partial<Record<'person' | 'group' | 'rank' | 'plan' | 'session' | 'sessionStartsAt', string>>;

/** All that it takes to put a row into words, even once its club has left the device. */
export interface NamedRow extends TableRow {
  names: Names;
}

interface Reference {
  field: string;
  table: TableName;
  namesOf(row: AnyRow): Names;
}

const reference = <T extends TableName>(field: string, table: T, namesOf: (row: Row<T>) => Names): Reference => ({
  field,
  table,
  namesOf: (row) => namesOf(row as Row<T>),
});

const REFERENCES = [
  reference('studentId', 'students', (student) => ({ person: fullName(student) })),
  reference('visitorId', 'visitors', ({ name }) => ({ person: name })),
  reference('groupId', 'groups', ({ name }) => ({ group: name })),
  reference('toRankId', 'ranks', ({ name }) => ({ rank: name })),
  reference('planId', 'feePlans', ({ name }) => ({ plan: name })),
  reference('sessionId', 'sessions', ({ title, startsAt }) => ({ session: title, sessionStartsAt: startsAt })),
];

export async function withNames<Item extends TableRow>(
  db: Reader,
  items: readonly Item[],
): Promise<(Item & NamedRow)[]> {
  const named = items.map((item) => ({ ...item, names: {} }));
  for (const { field, table, namesOf } of REFERENCES) {
    const found = await findEvenIfDeleted(db, table, new Set(items.map(({ row }) => row[field]).filter(Boolean)));
    for (const { row, names } of named) {
      const referred = found.get(row[field]);
      if (referred) Object.assign(names, namesOf(referred));
    }
  }
  return named;
}

async function findEvenIfDeleted(
  db: Reader,
  table: TableName,
  ids: ReadonlySet<unknown>,
): Promise<Map<unknown, AnyRow>> {
  if (ids.size === 0) return new Map();
  const graves = await db.query<{ row: string }>(
    `SELECT row FROM graves WHERE tableName = ? AND id ${IN_LIST} AND row IS NOT NULL`,
    [table, list(ids)],
  );
  const live = await db.rows(table, `WHERE id ${IN_LIST}`, [list(ids)]);
  return new Map([...graves.map(({ row }): AnyRow => JSON.parse(row)), ...live].map((row) => [row.id, row]));
}
