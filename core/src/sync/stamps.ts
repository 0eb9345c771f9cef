import { changedFields } from '../tables/rows';
import { type AnyRow, TABLES, type TableName } from '../tables/tables';

/** The server's record of when a row was written. Both sides keep it, to order versions after a restore. */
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
