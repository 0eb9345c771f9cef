import { changedFields, pickFields } from '../tables/rows';
import { type AnyRow, TABLES, type TableName } from '../tables/tables';

/** The server's record of when a row was written. After a restore, the greater stamps win. */
export interface Stamps {
  updatedAt: number;
  updatedBy: string;
  /** When the row last came back from being deleted. */
  revivedAt?: number | null;
  /** When each field that has changed since then last changed. */
  editedAt?: Record<string, number> | null;
}
export type StampedRow = AnyRow & Stamps;

export interface Write {
  stamp: number;
  userId: string;
}

export const stampCreation = (table: TableName, row: AnyRow, write: Write, wasDeleted: boolean): StampedRow => ({
  ...row,
  updatedAt: write.stamp,
  updatedBy: write.userId,
  ...(TABLES[table].addOnly ? {} : { revivedAt: wasDeleted ? write.stamp : null, editedAt: null }),
});

export function stampEdit(table: TableName, before: StampedRow, after: AnyRow, write: Write): StampedRow {
  const edits = changedFields(table, before, after).map((field) => [field, write.stamp] as const);
  return {
    ...after,
    updatedAt: write.stamp,
    updatedBy: write.userId,
    revivedAt: before.revivedAt ?? null,
    editedAt: edits.length > 0 ? { ...before.editedAt, ...Object.fromEntries(edits) } : (before.editedAt ?? null),
  };
}

/** A row outlives a deletion only if it was brought back, or marked anew, after it. */
export const outlives = (table: TableName, row: StampedRow, deletedAt: number): boolean =>
  (TABLES[table].addOnly ? row.updatedAt : (row.revivedAt ?? 0)) > deletedAt;

/** 0 for a field that still has the value that the row was first created with. */
export const fieldStamp = (row: StampedRow, field: string): number => row.editedAt?.[field] ?? row.revivedAt ?? 0;

/** Joins two versions of a row, field by field, by their stamps. */
export function joinVersions(table: TableName, stored: StampedRow, offered: StampedRow): StampedRow {
  const [older, newer] = offered.updatedAt > stored.updatedAt ? [stored, offered] : [offered, stored];
  if (TABLES[table].addOnly) return newer;
  const editedAt = { ...newer.editedAt };
  const fromOlder = Object.keys(TABLES[table].fields).filter(
    (field) => fieldStamp(older, field) > fieldStamp(newer, field),
  );
  for (const field of fromOlder) editedAt[field] = fieldStamp(older, field);
  return {
    ...newer,
    ...pickFields(older, fromOlder),
    revivedAt: Math.max(older.revivedAt ?? 0, newer.revivedAt ?? 0) || null,
    editedAt: Object.keys(editedAt).length > 0 ? editedAt : null,
  };
}
