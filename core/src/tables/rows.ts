import type { Schema } from 'yup';
import { RuleError } from '../problems';
import { FieldCheck } from './field-check';
import type { WriteContext } from './table';
import { type AnyRow, type Row, TABLE_NAMES, TABLES, type TableName, tableOf } from './tables';

const FIELD_NAMES = new Map(TABLE_NAMES.map((name) => [name, Object.keys(TABLES[name].fields)]));

const FIELD_CHECKS = new Map(
  TABLE_NAMES.map((name) => [
    name,
    Object.entries(TABLES[name].schema.fields).map(([field, schema]) => new FieldCheck(field, schema as Schema)),
  ]),
);

// An object that is given many fields one by one becomes a hash table, at several times the size.
const BLANK_ROWS = new Map(
  TABLE_NAMES.map((name) => [
    name,
    Object.fromEntries(['id', ...Object.keys(TABLES[name].schema.fields)].map((field) => [field, null])),
  ]),
);

/** A table's own fields: neither the id nor the server's stamps. */
export const fieldsOf = (table: TableName): readonly string[] => FIELD_NAMES.get(table) ?? [];

/**
 * Makes a whole, valid row of whatever a form or a push gave: trims text, fills in defaults and
 * drops unknown fields. Throws a `RuleError` for the first fault.
 * With `newId`, a row that has no id gets its derived one, or else a new one.
 */
export function parseRow<T extends TableName>(
  table: T,
  input: Record<string, unknown>,
  context: WriteContext,
  newId?: () => string,
): Row<T> {
  const { rules, defaults, idOf } = tableOf(table);
  const fallbacks: Record<string, unknown> = defaults(context);
  const idSource = input.id ? undefined : newId;
  const row: Record<string, unknown> = { ...BLANK_ROWS.get(table) };
  for (const field of FIELD_CHECKS.get(table) ?? []) {
    if (idSource && field.name === 'id') continue;
    const given = input[field.name];
    const value = typeof given === 'string' ? given.trim() || null : given;
    row[field.name] = field.check(value ?? fallbacks[field.name] ?? field.empty());
  }
  const broken = rules.find((rule) => !rule.holds(row as AnyRow));
  if (broken) throw new RuleError(broken.problem, broken.field);
  const derivedId = idOf?.(row as AnyRow);
  if (idSource) row.id = derivedId ?? idSource();
  else if ((derivedId ?? row.id) !== row.id) throw new RuleError('notDerivedId', 'id');
  return row as Row<T>;
}

const sameValue = (a: unknown, b: unknown): boolean =>
  a === b || JSON.stringify(a ?? null) === JSON.stringify(b ?? null);

/** The fields that differ, each with those that merge together with it. */
export function changedFields(table: TableName, before: AnyRow, after: AnyRow): string[] {
  const differing = fieldsOf(table).filter((field) => !sameValue(before[field], after[field]));
  return [...new Set(differing.flatMap((field) => mergesWith(table, field)))];
}

export const mergesWith = (table: TableName, field: string): readonly string[] =>
  tableOf(table).together.find((group) => group.includes(field)) ?? [field];

export const pickFields = (row: Record<string, unknown>, fields: readonly string[]): Record<string, unknown> =>
  Object.fromEntries(fields.map((field) => [field, row[field] ?? null]));
