import { RuleError } from '@rollbook/core/problems';
import type { StampedRow, Stamps } from '@rollbook/core/sync/stamps';
import type { DeletionStamps } from '@rollbook/core/sync/wire';
import { isId } from '@rollbook/core/tables/fields';
import { fieldsOf } from '@rollbook/core/tables/rows';
import type { AnyRow, TableName } from '@rollbook/core/tables/tables';
import { type Incoming, wholeRow } from './incoming';
import { type Batch, readPush } from './requests';

// An offer is checked as a push is, and so are its stamps.

/** Leaves room for a restored server whose clock is behind, without letting a stamp win for years. */
const MOST_AHEAD_MS = 24 * 3_600_000;
const BAD_STAMPS = 'badStamps';

export interface Offer {
  batch: Batch;
  deletionStamps?: DeletionStamps | null;
}

export const readOffer = (body: unknown): Offer => ({
  batch: readPush(body),
  deletionStamps: (body as Offer).deletionStamps,
});

const isStampUpTo = (latest: number, value: unknown): value is number =>
  Number.isSafeInteger(value) && (value as number) > 0 && (value as number) <= latest;

const latestStamp = ({ write }: Incoming): number => Math.max(write.author.now + MOST_AHEAD_MS, write.log.stamp);

function stampsOf(table: TableName, row: AnyRow, latest: number): Stamps | null {
  const { updatedAt, updatedBy, revivedAt = null, editedAt } = row as Partial<StampedRow>;
  if (!isStampUpTo(latest, updatedAt) || !isId(updatedBy)) return null;
  const edits = fieldsOf(table).flatMap((field) => (editedAt?.[field] ? [[field, editedAt[field]] as const] : []));
  const others = [revivedAt ?? updatedAt, ...edits.map(([, stamp]) => stamp)];
  if (!others.every((stamp) => isStampUpTo(updatedAt, stamp))) return null;
  return { updatedAt, updatedBy, revivedAt, editedAt: edits.length > 0 ? Object.fromEntries(edits) : null };
}

/** A table's valid rows. The others are rejected. */
export function offeredRows(incoming: Incoming, table: TableName, stored: ReadonlyMap<string, AnyRow>): StampedRow[] {
  const { batch } = incoming;
  return [...(batch.tables.get(table)?.rows.values() ?? [])].flatMap((given) => {
    const row = wholeRow(incoming, table, given, stored.get(given.id));
    const stamps = stampsOf(table, given, latestStamp(incoming));
    if (stamps && !(row instanceof RuleError)) return { ...row, ...stamps };
    batch.reject(table, given.id, row instanceof RuleError ? row.message : BAD_STAMPS);
    return [];
  });
}

export function offeredDeletions(incoming: Incoming, offer: Offer, table: TableName): Map<string, number> {
  const deletions = new Map<string, number>();
  for (const id of offer.batch.tables.get(table)?.deleted ?? []) {
    const stamp = offer.deletionStamps?.[table]?.[id];
    if (isStampUpTo(latestStamp(incoming), stamp)) deletions.set(id, stamp);
    else offer.batch.reject(table, id, BAD_STAMPS);
  }
  return deletions;
}
