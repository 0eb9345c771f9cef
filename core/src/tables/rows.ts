import type { Schema } from 'yup';
import { check, RuleError } from '../problems';
import type { WriteContext } from './table';
import { type AnyRow, type Row, TABLE_NAMES, TABLES, type TableName, tableOf } from './tables';

const FIELD_NAMES = new Map(TABLE_NAMES.map((name) => [name, Object.keys(TABLES[name].fields)]));

/** A table's own fields: neither the id nor the server's stamps. */
export const fieldsOf = (table: TableName): readonly string[] => FIELD_NAMES.get(table) ?? [];

/**
 * Makes a whole, valid row of whatever a form or a push gave: trims text, fills in defaults and
 * drops unknown fields. Throws a `RuleError` for the first fault.
 */
export function parseRow<T extends TableName>(table: T, input: Record<string, unknown>, context: WriteContext): Row<T> {
  const { fields, schema, rules, defaults } = tableOf(table);
  const fallbacks: Record<string, unknown> = defaults(context);
  const row: Record<string, unknown> = { id: input.id };
  for (const [name, field] of Object.entries(fields as Record<string, Schema>)) {
    const given = input[name];
    const value = typeof given === 'string' ? given.trim() || null : given;
    row[name] = value ?? fallbacks[name] ?? field.getDefault() ?? null;
  }
  const valid = check(schema, row) as AnyRow;
  const broken = rules.find((rule) => !rule.holds(valid));
  if (broken) throw new RuleError(broken.problem, broken.field);
  return valid as Row<T>;
}

const sameValue = (a: unknown, b: unknown): boolean =>
  a === b || JSON.stringify(a ?? null) === JSON.stringify(b ?? null);

/** The fields that differ, each with those that merge together with it. */
export function changedFields(table: TableName, before: AnyRow, after: AnyRow): string[] {
  const differing = fieldsOf(table).filter((field) => !sameValue(before[field], after[field]));
  return [...new Set(differing.flatMap((field) => mergesWith(table, field)))];
}

const mergesWith = (table: TableName, field: string): readonly string[] =>
  tableOf(table).together.find((group) => group.includes(field)) ?? [field];

export const pickFields = (row: AnyRow, fields: readonly string[]): Record<string, unknown> =>
  Object.fromEntries(fields.map((field) => [field, row[field] ?? null]));
