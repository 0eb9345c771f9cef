import type { Schema } from 'yup';
import { type AnyRow, TABLE_NAMES, type TableName, tableOf } from './tables';

export type ColumnValue = string | number | null;
type Kind = 'plain' | 'flag' | 'json';

export interface Column {
  name: string;
  kind: Kind;
}

const KINDS: Record<string, Kind> = { boolean: 'flag', array: 'json', object: 'json' };
const STAMP_COLUMNS: Column[] = [
  { name: 'updatedAt', kind: 'plain' },
  { name: 'updatedBy', kind: 'plain' },
];
const EDIT_STAMP_COLUMNS: Column[] = [
  { name: 'revivedAt', kind: 'plain' },
  { name: 'editedAt', kind: 'json' },
];

function describeColumns(table: TableName): Column[] {
  const { fields, addOnly } = tableOf(table);
  const own = Object.entries(fields as Record<string, Schema>).map(([name, field]) => ({
    name,
    kind: KINDS[field.type] ?? 'plain',
  }));
  return [{ name: 'id', kind: 'plain' }, ...own, ...STAMP_COLUMNS, ...(addOnly ? [] : EDIT_STAMP_COLUMNS)];
}

const COLUMNS = new Map(TABLE_NAMES.map((table) => [table, describeColumns(table)]));

/** The columns that both the device and the server keep for a table. Flags are 0 or 1; lists are JSON text. */
export const columnsOf = (table: TableName): readonly Column[] => COLUMNS.get(table) ?? [];

function encode(kind: Kind, value: unknown): ColumnValue {
  if (value === null || value === undefined) return null;
  if (kind === 'json') return JSON.stringify(value);
  return kind === 'flag' ? Number(value) : (value as ColumnValue);
}

export function toColumns(table: TableName, row: AnyRow): Record<string, ColumnValue> {
  const stored: Record<string, ColumnValue> = {};
  for (const { name, kind } of columnsOf(table)) stored[name] = encode(kind, row[name]);
  return stored;
}

/** Decodes a row that the database has just returned, in place. Extra columns are left as they are. */
export function fromColumns<Decoded = AnyRow>(table: TableName, stored: Record<string, unknown>): Decoded {
  for (const { name, kind } of columnsOf(table)) {
    const value = stored[name];
    if (kind === 'plain' || value === null || value === undefined) continue;
    stored[name] = kind === 'flag' ? value === 1 : JSON.parse(value as string);
  }
  return stored as Decoded;
}
