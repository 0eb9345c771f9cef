import { changedFields, fieldsOf, pickFields } from '../tables/rows';
import { TABLES, type TableName } from '../tables/tables';
import type { StampedRow } from './stamps';

// How two versions of a row are ordered when they meet after a server restore.

/** A row outlives a deletion only if it was brought back, or marked anew, after it. */
export const outlives = (table: TableName, row: StampedRow, deletedAt: number): boolean =>
  (TABLES[table].addOnly ? row.updatedAt : (row.revivedAt ?? 0)) > deletedAt;

/** 0 for a field that still has the value that the row was first created with. */
const fieldStamp = (row: StampedRow, field: string): number => row.editedAt?.[field] ?? row.revivedAt ?? 0;

export const newerOf = (stored: StampedRow, offered: StampedRow): StampedRow =>
  offered.updatedAt > stored.updatedAt ? offered : stored;

/** Takes each field from the version that changed it last. */
export function joinVersions(table: TableName, stored: StampedRow, offered: StampedRow): StampedRow {
  const newer = newerOf(stored, offered);
  if (TABLES[table].addOnly) return newer;
  const older = newer === stored ? offered : stored;
  const fromOlder = fieldsOf(table).filter((field) => fieldStamp(older, field) > fieldStamp(newer, field));
  const revivedAt = Math.max(older.revivedAt ?? 0, newer.revivedAt ?? 0);
  const edits = fieldsOf(table)
    .map((field) => [field, Math.max(fieldStamp(older, field), fieldStamp(newer, field))] as const)
    .filter(([, stamp]) => stamp > revivedAt);
  return {
    ...newer,
    ...pickFields(older, fromOlder),
    revivedAt: revivedAt || null,
    editedAt: edits.length > 0 ? Object.fromEntries(edits) : null,
  };
}

/** A value that gave way, with the stamps of its own write and of the one that beat it. */
export interface LostField {
  field: string;
  stamp: number;
  winner: number;
  /** Both values came with a creation of the row, so neither was written in the knowledge of the other. */
  isRivalCreation?: boolean;
}

export function fieldsLost(table: TableName, version: StampedRow, joined: StampedRow): LostField[] {
  if (TABLES[table].addOnly) return [];
  return changedFields(table, version, joined).flatMap((field) => {
    const [stamp, winner] = [fieldStamp(version, field), fieldStamp(joined, field)];
    if (stamp === 0 && winner > 0) return [];
    // With no edit on either side, two devices each made the same occurrence real in their own way.
    // A planned session that marks have made held has no edit either, and has lost nothing.
    const isRivalCreation = winner === 0 && !(field === 'status' && version.status === 'planned');
    return { field, stamp: stamp || version.updatedAt, winner: winner || joined.updatedAt, isRivalCreation };
  });
}
