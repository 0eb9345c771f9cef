import type { OfferAnswer, OfferBody } from '@rollbook/core/sync/wire';
import { fieldsOf } from '@rollbook/core/tables/rows';
import { DELETION_ORDER, TABLE_NAMES, type TableName } from '@rollbook/core/tables/tables';
import { serverRow } from '../store/entry';
import type { Reader } from '../store/reader';
import type { Transaction } from '../store/transaction';
import { finishDownload } from './download';
import { callSync, type Link } from './link';
import { addNotices } from './notices';
import { BatchRoom } from './outbox';
import { settleOutbox } from './push';
import { changeSyncState, type OfferProgress, readOutbox, readSyncState } from './state';

// A restored server is offered every row and deletion as this device last had them from it.

const STEPS = [
  ...TABLE_NAMES.map((table) => ({ table, isDeletion: false })),
  ...DELETION_ORDER.map((table) => ({ table, isDeletion: true })),
];

export async function startOffer(tx: Transaction): Promise<void> {
  // An unanswered push may have landed in the lost history. Offered under its own stamp, it keeps its place either way.
  const outbox = await readOutbox(tx);
  if (outbox) await settleOutbox(tx, outbox, { rejected: [], stamp: outbox.stamp });
  if ((await readSyncState(tx)).downloadUpTo) await finishDownload(tx);
  await changeSyncState(tx, { history: null, offer: { step: 0, afterId: '' } });
}

/** Sends what is left of the offer, if one is under way. A broken one resumes. */
export async function sendOffer(link: Link, onProgress: (fraction: number) => void): Promise<void> {
  const { store } = link;
  for (;;) {
    const { offer, history } = await store.read(readSyncState);
    if (!offer) return;
    onProgress(await store.read((db) => shareOffered(db, offer)));
    const { body, next } = await store.maintain((tx) => nextBatch(tx, offer));
    const answer = await callSync<OfferAnswer>(link, 'offer', { history }, body);
    await store.maintain(async (tx) => {
      await settleOffer(tx, answer);
      await changeSyncState(tx, { history: answer.history, offer: next, cursor: 0 });
      // The pull that follows brings back those whom the server still knows.
      if (!next) await tx.query("DELETE FROM memberships WHERE status = 'active'");
    });
  }
}

async function shareOffered(db: Reader, { step, afterId }: OfferProgress): Promise<number> {
  const counts = TABLE_NAMES.map((table) => `(SELECT count(*) FROM ${table})`);
  const table = TABLE_NAMES[step];
  if (!table) return 1;
  const offered = [...counts.slice(0, step), `(SELECT count(*) FROM ${table} WHERE id <= ?)`];
  return (await db.value<number>(`SELECT 1.0 * (${offered.join('+')}) / (${counts.join('+')})`, [afterId])) ?? 0;
}

async function nextBatch(
  tx: Transaction,
  from: OfferProgress,
): Promise<{ body: OfferBody; next: OfferProgress | null }> {
  const room = new BatchRoom();
  const body: OfferBody = { changes: {}, deletionStamps: {} };
  let { step, afterId } = from;
  for (let current = STEPS[step]; current; current = STEPS[step]) {
    if (room.rows === 0) return { body, next: { step, afterId } };
    const add = current.isDeletion ? addDeletions : addRows;
    const lastId = await add(tx, current.table, afterId, room, body);
    [step, afterId] = lastId ? [step, lastId] : [step + 1, ''];
  }
  return { body, next: null };
}

/** Adds as many as fit of those after `afterId`, and gives the last id dealt with, or null when none is left. */
type Add = (
  tx: Transaction,
  table: TableName,
  afterId: string,
  room: BatchRoom,
  body: OfferBody,
) => Promise<string | null>;

function listsOf(body: OfferBody, table: TableName): NonNullable<OfferBody['changes'][TableName]> {
  body.changes[table] ??= { updated: [], deleted: [] };
  return body.changes[table];
}

const addRows: Add = async (tx, table, afterId, room, body) => {
  const found = await tx.query<{ id: string }>(
    `SELECT id FROM ${table} WHERE id > ? UNION SELECT id FROM pending WHERE tableName = ? AND id > ? ORDER BY id LIMIT ?`,
    [afterId, table, afterId, room.rows],
  );
  let lastId = null;
  for (const entry of await tx.entries(
    table,
    found.map(({ id }) => id),
  )) {
    const row = serverRow(entry);
    if (row && !room.admits(row)) break;
    if (row) listsOf(body, table).updated.push(row);
    lastId = entry.id;
  }
  return lastId;
};

const addDeletions: Add = async (tx, table, afterId, room, body) => {
  const graves = await tx.query<{ id: string; stamp: number }>(
    'SELECT id, stamp FROM graves WHERE tableName = ? AND id > ? AND stamp IS NOT NULL ORDER BY id LIMIT ?',
    [table, afterId, room.rows],
  );
  const admitted = graves.filter((grave) => room.admits(grave));
  for (const { id, stamp } of admitted) {
    listsOf(body, table).deleted.push(id);
    body.deletionStamps[table] ??= {};
    body.deletionStamps[table][id] = stamp;
  }
  return admitted.at(-1)?.id ?? null;
};

/** A row that the server would not take back becomes a new entry of this device's, under the usual rules. */
async function settleOffer(tx: Transaction, { rejected, overruled }: OfferAnswer): Promise<void> {
  for (const table of TABLE_NAMES.filter((name) => name !== 'memberships')) {
    const ids = rejected.filter((rejection) => rejection.table === table).map(({ id }) => id);
    await tx.change(table, await tx.entries(table, ids), (entry) =>
      entry.row && serverRow(entry)
        ? { ...entry, pending: { base: null, changed: fieldsOf(table), isRestore: false } }
        : entry,
    );
  }
  await addNotices(
    tx,
    overruled.map((lost) => ({ kind: 'overruled', ...lost })),
  );
}
