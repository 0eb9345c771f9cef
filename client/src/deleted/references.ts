import { type AnyRow, linksFrom, TABLE_NAMES, type TableName } from '@rollbook/core/tables/tables';
import { IN_LIST, list, type Reader } from '../store/reader';
import type { NamedRow } from '../sync/named-rows';

interface Reference {
  child: TableName;
  field: string;
  table: TableName;
}

/** What a row cannot come back without. A mark's session is not among these: it comes back with the mark. */
export const REFERENCES: readonly Reference[] = [
  ...TABLE_NAMES.flatMap(linksFrom).filter(({ onDelete }) => onDelete === 'takesAlong'),
  { child: 'ranks', field: 'programmeId', table: 'programmes' },
  { child: 'payments', field: 'refundOf', table: 'payments' },
  { child: 'promotions', field: 'toRankId', table: 'ranks' },
];

/** For each row that must wait, the deleted row that it waits for. */
export async function findMissingParents(
  db: Reader,
  child: TableName,
  rows: readonly AnyRow[],
): Promise<Map<string, NamedRow>> {
  const missing = new Map<string, NamedRow>();
  for (const { field, table } of REFERENCES.filter((reference) => reference.child === child)) {
    const graves = await db.query<{ id: string; row: string }>(
      `SELECT id, row FROM graves WHERE tableName = ? AND id ${IN_LIST} AND row IS NOT NULL`,
      [table, list(rows.flatMap((row) => row[field] ?? []))],
    );
    const parents = new Map<unknown, AnyRow>(graves.map(({ id, row }) => [id, JSON.parse(row)]));
    for (const row of rows) {
      const parent = parents.get(row[field]);
      if (parent && !missing.has(row.id)) missing.set(row.id, { table, row: parent, names: {} });
    }
  }
  return missing;
}
