import { RuleError } from '@rollbook/core/problems';
import { linksFrom, linksTo, type TableName } from '@rollbook/core/tables/tables';
import type { Entry } from './entry';
import { removed, restored } from './local-changes';
import { IN_LIST, list } from './reader';
import type { Transaction } from './transaction';

/** Deletes rows and all that they take along, keeping each in its grave. Returns the ids that were there. */
export async function removeRows(tx: Transaction, table: TableName, ids: readonly string[]): Promise<string[]> {
  const now = tx.removalTime();
  for (const link of linksTo(table, 'holds')) {
    const holder = await tx.value(`SELECT id FROM ${link.child} WHERE ${link.field} ${IN_LIST} LIMIT 1`, [list(ids)]);
    if (holder) throw new RuleError('hasAttendance');
  }
  const live = (await tx.entries(table, ids)).filter(({ row }) => row);
  await tx.change(table, live, (entry) => removed(table, entry, now, null));
  for (const link of linksTo(table, 'takesAlong')) {
    await tx.change(link.child, await tx.children(link, ids), (entry) =>
      removed(link.child, entry, now, entry.row?.[link.field] as string),
    );
  }
  return live.map(({ id }) => id);
}

/**
 * For rows that are made anew under a deleted id. Their own deletion may now never be sent, so what it took along
 * counts as deleted by itself.
 */
export async function releaseTakenAlong(tx: Transaction, table: TableName, ids: readonly string[]): Promise<void> {
  for (const link of linksTo(table, 'takesAlong')) {
    await tx.change(link.child, await tx.children(link, ids), (entry) =>
      entry.grave?.takenWith ? { ...entry, grave: { ...entry.grave, takenWith: null } } : entry,
    );
  }
}

/** Brings rows back from their graves with all that they took along. Returns the ids that came back. */
export async function restoreRows(tx: Transaction, table: TableName, ids: readonly string[]): Promise<string[]> {
  const back = await restoreEntries(tx, table, await tx.entries(table, ids));
  for (const link of linksTo(table, 'takesAlong')) await restoreEntries(tx, link.child, await tx.children(link, back));
  return back;
}

async function restoreEntries(tx: Transaction, table: TableName, entries: readonly Entry[]): Promise<string[]> {
  let restorable = entries.filter((entry) => !entry.row && entry.grave?.row);
  for (const link of linksFrom(table)) {
    const parentOf = (entry: Entry): string | null => entry.grave?.row?.[link.field] as string | null;
    const parentIds = [...new Set(restorable.flatMap((entry) => parentOf(entry) ?? []))];
    if (link.onDelete === 'holds') await restoreRows(tx, link.table, parentIds);
    const parents = await tx.entries(link.table, parentIds);
    const gone = new Set<string | null>(parents.flatMap(({ id, row }) => (row ? [] : id)));
    // A row that also belongs to another deleted parent now waits for that one.
    await tx.change(
      table,
      restorable.filter((entry) => gone.has(parentOf(entry))),
      (entry) => ({ ...entry, grave: entry.grave && { ...entry.grave, takenWith: parentOf(entry) } }),
    );
    restorable = restorable.filter((entry) => !gone.has(parentOf(entry)));
  }
  await tx.change(table, restorable, (entry) => restored(table, entry));
  return restorable.map(({ id }) => id);
}
