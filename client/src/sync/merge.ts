import type { StampedRow } from '@rollbook/core/sync/stamps';
import { changedFields, mergesWith, pickFields } from '@rollbook/core/tables/rows';
import { type AnyRow, TABLES, type TableName } from '@rollbook/core/tables/tables';
import { belongsTo, type Entry } from '../store/entry';

// What news from the server does to one entry.

/** Lays the fields that this device changed over the server's row, which becomes the new base. */
export function rebased(table: TableName, entry: Entry, base: StampedRow, localFields: readonly string[]): Entry {
  const { id, row, grave } = entry;
  const local = row ?? grave?.row ?? base;
  const merged: AnyRow = TABLES[table].addOnly ? base : { ...base, ...pickFields(local, localFields) };
  const pending = { base, changed: changedFields(table, base, merged), isRestore: false };
  if (row) return { id, row: merged, pending: pending.changed.length > 0 ? pending : null, grave: null };
  return { id, row: null, pending, grave: grave && { ...grave, row: merged, stamp: null } };
}

export function withPulledRow(table: TableName, entry: Entry, pulled: StampedRow): Entry {
  const { id, row, pending, grave } = entry;
  // An un-mark takes back the mark that the instructor saw, not one that a colleague has made since.
  const isUnseenMark =
    TABLES[table].addOnly && !row && !grave?.takenWith && pending?.base?.updatedAt !== pulled.updatedAt;
  if (!pending || isUnseenMark) return { id, row: pulled, pending: null, grave: null };
  // A row that a colleague has moved to another parent no longer goes with the one deleted here.
  if (
    grave?.row &&
    grave.takenWith &&
    !belongsTo({ ...pulled, ...pickFields(grave.row, pending.changed) }, grave.takenWith)
  ) {
    return rebased(table, { ...entry, row: grave.row }, pulled, pending.changed);
  }
  const wasJustCancelled =
    table === 'sessions' && pulled.status === 'cancelled' && pending.base?.status !== 'cancelled';
  // Of two cancellations the one made by hand stands, so that lifting the closure does not bring the session back.
  const overruled = row?.status === 'cancelled' && !row.closureId ? ['status'] : ['status', 'closureId'];
  return rebased(
    table,
    entry,
    pulled,
    wasJustCancelled ? pending.changed.filter((field) => !overruled.includes(field)) : pending.changed,
  );
}

/** The parent that this device moved the row to is deleted, so the row stays with the one that the server has. */
export function movedBack(table: TableName, entry: Entry, base: StampedRow, parentField: string): Entry {
  const moved = mergesWith(table, parentField);
  return rebased(table, entry, base, entry.pending?.changed.filter((field) => !moved.includes(field)) ?? []);
}

/** The server has the row deleted, and this device is about to bring it back. */
export const outlivingDeletion = (entry: Entry, stamp: number, now: number): Entry => ({
  ...entry,
  pending: { base: null, changed: entry.pending?.changed ?? [], isRestore: true },
  grave: { row: null, stamp, removedAt: now, takenWith: null },
});

/** The server has the row deleted, and so now does this device. */
export function buried(entry: Entry, stamp: number, now: number, parentId: string | null = null): Entry {
  const { id, row, grave } = entry;
  if (row || !grave)
    return { id, row: null, pending: null, grave: { row, stamp, removedAt: now, takenWith: parentId } };
  // A row deleted on its own before its parent was must not come back with that parent.
  const wentEarlier = !parentId && !!grave.stamp && stamp < grave.stamp;
  return { id, row: null, pending: null, grave: { ...grave, stamp, takenWith: wentEarlier ? null : grave.takenWith } };
}
