import { type StampedRow, stampCreation, stampEdit, type Write } from '@rollbook/core/sync/stamps';
import type { PushAnswer } from '@rollbook/core/sync/wire';
import { changedFields } from '@rollbook/core/tables/rows';
import { type AnyRow, DELETION_ORDER, TABLE_NAMES, TABLES, type TableName } from '@rollbook/core/tables/tables';
import { deriveOccurrences } from '../series/derive';
import { restoreRows } from '../store/deletions';
import { type Entry, serverRow } from '../store/entry';
import type { Transaction } from '../store/transaction';
import { applyTakenDeletions } from './deletions';
import { callSync, type Link } from './link';
import { rebased } from './merge';
import { addNotices, type NoticeDetails } from './notices';
import { changeSyncState, type Outbox, readSyncState, setOutbox } from './state';

export async function sendOutbox(link: Link, outbox: Outbox): Promise<void> {
  const { cursor, history } = await link.store.read(readSyncState);
  const { pushId, stamp, changes } = outbox;
  const answer = await callSync<PushAnswer>(
    link,
    'push',
    { lastPulledAt: cursor, history, pushId, stamp },
    { changes },
  );
  await link.store.maintain(async (tx) => {
    await settleOutbox(tx, outbox, answer);
    await changeSyncState(tx, { history: answer.history });
  });
}

/** Records that the server has the batch. Whatever was edited since it was sent stays pending. */
export async function settleOutbox(
  tx: Transaction,
  { changes }: Outbox,
  answer: Omit<PushAnswer, 'history'>,
): Promise<void> {
  const write = { stamp: answer.stamp, userId: tx.context.userId };
  const reasonsIn = (table: TableName): Map<string, string> =>
    new Map(answer.rejected.filter((rejection) => rejection.table === table).map(({ id, reason }) => [id, reason]));

  for (const table of TABLE_NAMES) {
    const { created = [], updated = [] } = changes[table] ?? {};
    await settleRows(tx, table, [...created, ...updated], reasonsIn(table), write);
  }
  for (const table of DELETION_ORDER)
    await settleDeletions(tx, table, changes[table]?.deleted ?? [], reasonsIn(table), write);
  // A rejected series or closure has just been taken back.
  if (changes.series || changes.closures) await deriveOccurrences(tx);
  await setOutbox(tx, null);
}

async function settleRows(
  tx: Transaction,
  table: TableName,
  rows: readonly AnyRow[],
  reasons: ReadonlyMap<string, string>,
  write: Write,
): Promise<void> {
  const sentRows = new Map(rows.map((row) => [row.id, row]));
  const notices: NoticeDetails[] = [];
  await tx.change(table, await tx.entries(table, [...sentRows.keys()]), (entry) => {
    const sent = sentRows.get(entry.id) as AnyRow;
    const editedSince = changedFields(table, sent, entry.row ?? entry.grave?.row ?? sent);
    const reason = reasons.get(entry.id);
    if (!reason) return rebased(table, entry, asStored(table, entry, sent, write), editedSince);
    if (!entry.row || editedSince.length > 0) return entry;
    const base = serverRow(entry);
    notices.push({
      kind: 'setAside',
      table,
      row: sent,
      change: base ? 'update' : 'create',
      fields: entry.pending?.changed ?? [],
      reason,
    });
    return { ...entry, row: base, pending: null };
  });
  await addNotices(tx, notices);
}

/** The server stamps by the same functions, so the device holds the true stamps even before the echo arrives. */
function asStored(table: TableName, entry: Entry, sent: AnyRow, write: Write): StampedRow {
  const base = serverRow(entry);
  if (!base) return stampCreation(table, sent, write, !!entry.grave?.stamp);
  return TABLES[table].addOnly ? base : stampEdit(table, base, sent, write);
}

async function settleDeletions(
  tx: Transaction,
  table: TableName,
  ids: readonly string[],
  reasons: ReadonlyMap<string, string>,
  write: Write,
): Promise<void> {
  await applyTakenDeletions(tx, table, new Map(ids.filter((id) => !reasons.has(id)).map((id) => [id, write.stamp])));
  const refused = ids.filter((id) => reasons.has(id));
  if (refused.length === 0) return;
  const back = await tx.entries(table, await restoreRows(tx, table, refused));
  await addNotices(
    tx,
    back.map(({ id, row }) => ({
      kind: 'setAside',
      table,
      row: row as AnyRow,
      change: 'delete',
      fields: [],
      reason: reasons.get(id) as string,
    })),
  );
}
