import type { StampedRow } from '@rollbook/core/sync/stamps';
import type { AnyRow } from '@rollbook/core/tables/tables';

/** All that a device knows about one id. Editing and syncing are both changes to entries. */
export interface Entry {
  id: string;
  /** What the screens show, or null if it is deleted or unknown. */
  row: AnyRow | null;
  pending: Pending | null;
  grave: Grave | null;
}

/** The server has yet to hear of this entry's state: a creation or edit if there is a row, else a deletion. */
export interface Pending {
  /** The row as the server last had it, or null if the server has none. */
  base: StampedRow | null;
  /** The fields to lay over any newer row from the server. */
  changed: readonly string[];
  /** Brings back a row whose deletion the server has taken. */
  isRestore: boolean;
}

export interface Grave {
  /** Kept for Undo and Restore. */
  row: AnyRow | null;
  /** The server's stamp on the deletion, once there is one. */
  stamp: number | null;
  removedAt: number;
  /** The parent whose deletion took this row along. */
  takenWith: string | null;
}

/** An occurrence that nobody has touched. Each device derives its own, so it is never sent. */
export const isGenerated = ({ row, pending }: Entry): boolean => !!row && !pending && !row.updatedAt;

export function serverRow(entry: Entry): StampedRow | null {
  if (entry.pending) return entry.pending.base;
  return isGenerated(entry) ? null : (entry.row as StampedRow | null);
}

/** A payment can be moved to another payer, so the server and a device may differ on whose a row is. */
export const belongsTo = (row: AnyRow, parentId: string): boolean => Object.values(row).includes(parentId);

/** While a row is on its way back, only the stamp of its deletion is worth keeping. */
export const stampOnly = (grave: Grave | null): Grave | null =>
  grave?.stamp ? { ...grave, row: null, takenWith: null } : null;
