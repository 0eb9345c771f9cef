import type { AnyRow } from '@rollbook/core/tables/tables';
import { IN_LIST, list, type Reader } from '../store/reader';
import { type NamedRow, withNames } from './named-rows';
import { countPending, listUnsent, type UnsentEntry } from './unsent';

/** Fields that say more of a row than its name does, in the order in which they are read out. */
export const DETAIL_FIELDS = [
  'status',
  'kind',
  'birthDate',
  'joinedOn',
  'date',
  'stripes',
  'paidOn',
  'method',
  'periodMonth',
  'weekdays',
  'startDate',
  'endDate',
  'count',
  'startTime',
  'endTime',
  'endsAt',
  'location',
  'contact',
  'visitorContact',
  'taughtBy',
  'alert',
  'note',
  'notes',
] as const;
export type DetailField = (typeof DETAIL_FIELDS)[number];

export type KeptEntry = UnsentEntry & NamedRow;

/** A row with only these of its details. */
export function keepingDetails(row: AnyRow, fields: readonly string[]): AnyRow {
  const kept = { ...row };
  for (const field of DETAIL_FIELDS) if (!fields.includes(field)) delete kept[field];
  return kept;
}

/** The unsent entries as they may outlive their club: with names, and with no detail that somebody else entered. */
export async function listKeptEntries(db: Reader, most?: number): Promise<KeptEntry[]> {
  const unsent = await listUnsent(db, most);
  const edits = await db.query<{ key: string; changed: string }>(
    `SELECT tableName || id AS key, changed FROM pending WHERE base IS NOT NULL AND id ${IN_LIST}`,
    [list(unsent.map(({ row }) => row.id))],
  );
  const changedFields = new Map(edits.map(({ key, changed }) => [key, changed]));
  return (await withNames(db, unsent)).map((entry) => {
    if (entry.change === 'create') return entry;
    const changed: string[] = JSON.parse(changedFields.get(entry.table + entry.row.id) ?? '[]');
    return { ...entry, row: keepingDetails(entry.row, changed) };
  });
}

export async function firstPendingEntries(db: Reader, most: number): Promise<{ entries: KeptEntry[]; total: number }> {
  return { entries: await listKeptEntries(db, most), total: await countPending(db) };
}
