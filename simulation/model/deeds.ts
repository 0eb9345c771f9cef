import { type AnyRow, type TableName, tableOf } from '@rollbook/core/tables/tables';
import { keyOf, type Sight } from './view';

/** What an action did to one row, as its user saw it. */
export interface Change {
  kind: 'add' | 'edit' | 'delete';
  key: string;
  table: TableName;
  before?: AnyRow;
  row: AnyRow;
  values: Values;
  /** Derived, not chosen: an occurrence that came back untouched still follows its series, and may go when that does. */
  followsSeries: boolean;
}

export interface Deed extends Change {
  by: string;
  /** How many syncs its device had begun. Deeds of one device with one value were made with none between them. */
  syncs: number;
  /** The deeds that its device had surely heard of, and those that the server had. */
  knew: ReadonlySet<Deed>;
  serverKnew: ReadonlySet<Deed>;
}

/** A row's values as JSON. Fields that count as one are one value, named `startsAt+endsAt`. */
export type Values = Map<string, string>;

export const STATUS = 'status+closureId';

export function valuesOf(table: TableName, row: AnyRow): Values {
  const { fields, together, setByServer } = tableOf(table);
  const alone = Object.keys(fields).filter((field) => ![...together.flat(), ...setByServer].includes(field));
  return new Map(
    [...together, ...alone.map((field) => [field])].map((group) => [
      group.join('+'),
      group.map((field) => JSON.stringify(row[field] ?? null)).join(),
    ]),
  );
}

export function changesBetween(before: Sight, after: Sight): Change[] {
  const changes: Change[] = [];
  for (const [key, { table, row }] of after.view) {
    const old = before.view.get(key)?.row;
    const followsSeries = after.untouched.has(key);
    if (followsSeries && (old || !before.deletedSessions.has(key))) continue;
    // An occurrence that becomes real takes along the cancellation that a closure gave it, which nobody chose.
    if (before.untouched.has(key) && old?.status === 'cancelled') {
      const values = new Map([[STATUS, valuesOf(table, old).get(STATUS) as string]]);
      changes.push({ kind: 'edit', key, table, row, values, followsSeries: true });
    }
    if (JSON.stringify(old) === JSON.stringify(row)) continue;
    const oldValues = old && valuesOf(table, old);
    const values = new Map([...valuesOf(table, row)].filter(([name, value]) => oldValues?.get(name) !== value));
    if (values.size > 0)
      changes.push({ kind: old ? 'edit' : 'add', key, table, before: old, row, values, followsSeries });
  }
  for (const [key, { table, row }] of before.view) {
    if (after.view.has(key) || (before.untouched.has(key) && !after.deletedSessions.has(key))) continue;
    changes.push({ kind: 'delete', key, table, row, values: new Map(), followsSeries: false });
  }
  // An Undo may find that the series no longer gives the occurrence. It is back as soon as any series gives it again.
  for (const key of before.deletedSessions) {
    if (after.deletedSessions.has(key) || after.view.has(key)) continue;
    const row = { id: key.slice(keyOf('sessions', '').length) };
    changes.push({ kind: 'add', key, table: 'sessions', row, values: new Map(), followsSeries: true });
  }
  return changes;
}

export const describeChange = ({ kind, key, values }: Change): string =>
  [kind, key, ...(kind === 'edit' ? [...values].map((pair) => pair.join('=')) : [])].join(' ');
