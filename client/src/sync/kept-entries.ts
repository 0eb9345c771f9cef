import type { AnyRow } from '@rollbook/core/tables/tables';
import type { Reader } from '../store/reader';
import { type NamedRow, withNames } from './named-rows';
import { listUnsent, type UnsentEntry } from './unsent';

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
  'note',
  'notes',
] as const;
export type DetailField = (typeof DETAIL_FIELDS)[number];

export type KeptEntry = UnsentEntry & NamedRow;

/** The unsent entries as they may outlive their club: with names, and with no detail that somebody else entered. */
export async function listKeptEntries(db: Reader): Promise<KeptEntry[]> {
  const edits = await db.query<{ key: string; changed: string }>(
    'SELECT tableName || id AS key, changed FROM pending WHERE base IS NOT NULL',
  );
  const changedFields = new Map(edits.map(({ key, changed }) => [key, changed]));
  return (await withNames(db, await listUnsent(db))).map((entry) => {
    if (entry.change === 'create') return entry;
    const changed: string[] = JSON.parse(changedFields.get(entry.table + entry.row.id) ?? '[]');
    const row: AnyRow = { ...entry.row };
    for (const field of DETAIL_FIELDS) if (!changed.includes(field)) delete row[field];
    return { ...entry, row };
  });
}
