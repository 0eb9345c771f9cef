import { changedFields, fieldsOf } from '@rollbook/core/tables/rows';
import { type AnyRow, TABLE_NAMES, TABLES, type TableName, tableOf } from '@rollbook/core/tables/tables';
import { type Entry, isGenerated, serverRow, stampOnly } from './entry';

// What each of the user's changes does to one entry.

const WRITABLE_FIELDS = new Map(
  TABLE_NAMES.map((table) => [table, fieldsOf(table).filter((field) => !tableOf(table).setByServer.includes(field))]),
);
const writableFields = (table: TableName): readonly string[] => WRITABLE_FIELDS.get(table) ?? [];

const isOccurrence = (table: TableName, row: AnyRow): boolean => table === 'sessions' && !!row.lineageId;

export function created(table: TableName, entry: Entry, row: AnyRow): Entry {
  if (entry.row) return TABLES[table].addOnly ? entry : edited(table, entry, row);
  const base = serverRow(entry);
  return {
    id: entry.id,
    row: base ? { ...base, ...row } : row,
    pending: { base, changed: writableFields(table), isRestore: !!entry.grave?.stamp },
    grave: stampOnly(entry.grave),
  };
}

export function edited(table: TableName, entry: Entry, fields: AnyRow): Entry {
  const before = entry.row as AnyRow;
  const row = { ...before, ...fields };
  const justChanged = changedFields(table, before, row);
  if (justChanged.length === 0) return entry;
  const base = serverRow(entry);
  const changed = base
    ? changedFields(table, base, row)
    : [...new Set([...(entry.pending?.changed ?? []), ...justChanged])];
  const pending = changed.length > 0 ? { base, changed, isRestore: entry.pending?.isRestore ?? false } : null;
  return { ...entry, row, pending };
}

/** An occurrence that so far was only derived is sent as it is. */
export const madeReal = (entry: Entry): Entry =>
  isGenerated(entry) ? { ...entry, pending: { base: null, changed: [], isRestore: false } } : entry;

export function removed(table: TableName, entry: Entry, removedAt: number, takenWith: string | null): Entry {
  if (!entry.row) return entry;
  const base = serverRow(entry);
  const stamp = entry.grave?.stamp ?? null;
  // Other devices derive an occurrence by themselves, so they must hear of its deletion even if the server never had it.
  const serverMustHear = !!base || (isOccurrence(table, entry.row) && !stamp);
  return {
    id: entry.id,
    row: null,
    pending: serverMustHear ? { base, changed: entry.pending?.changed ?? [], isRestore: false } : null,
    grave: { row: entry.row, stamp, removedAt, takenWith },
  };
}

export function restored(table: TableName, entry: Entry): Entry {
  const { id, pending, grave } = entry;
  if (entry.row || !grave?.row) return entry;
  // Undoing a deletion that was never sent just cancels it.
  if (pending) return { id, row: grave.row, pending: pending.changed.length > 0 ? pending : null, grave: null };
  const isRestore = !!grave.stamp;
  return {
    id,
    row: grave.row,
    pending: { base: null, changed: isRestore ? [] : writableFields(table), isRestore },
    grave: stampOnly(grave),
  };
}
