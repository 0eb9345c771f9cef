import { RuleError } from '@rollbook/core/problems';
import { type AnyRow, TABLES, type TableName, tableOf } from '@rollbook/core/tables/tables';
import { holdSession } from '../attendance/actions';
import { deriveOccurrences } from '../series/derive';
import type { ClubStore } from '../store/club-store';
import type { Editor } from '../store/editor';
import type { Undo } from '../store/undo';
import { dismissNotices, findNotices, type Notice } from './notices';
import { findLost, isDeletion, missingParents, noticesOf, wantedRow } from './set-aside';

// A notice goes only in the transaction that saves its change, so a fix that fails loses nothing.

/** Makes a notice's change again, with any corrections, and brings back whatever it needs. */
export const applyNotice = (store: ClubStore, id: number, corrections: Record<string, unknown> = {}): Promise<void> =>
  settle(store, id, async (db, notice) => {
    const { table, row } = notice;
    if (isDeletion(notice)) await db.remove(table, [row.id]);
    else await save(db, table, { ...wantedRow(notice, await db.find(table, row.id)), ...corrections });
    if (table === 'series') await deriveOccurrences(db, row.lineageId as string);
    if (table === 'closures') await deriveOccurrences(db);
  });

/** Gives a payment, mark, promotion or place in a group to another student. */
export const reassignNotice = (store: ClubStore, id: number, studentId: string): Promise<void> =>
  settle(store, id, async (db, { table, row }) => {
    await db.get('students', studentId);
    const noVisitor = { visitorId: null, visitorName: null, visitorContact: null, isVisitor: false };
    const moved = { ...row, ...noVisitor, studentId };
    await save(db, table, { ...moved, id: tableOf(table).idOf?.(moved) ?? row.id });
  });

export async function discardNotice(store: ClubStore, notice: Notice): Promise<Undo> {
  await dismissNotices(store, [notice.id]);
  return async () => {
    await store.maintain((tx) =>
      tx.query('INSERT OR IGNORE INTO notices (id, notice) VALUES (?, ?)', [notice.id, JSON.stringify(notice)]),
    );
  };
}

function settle(store: ClubStore, id: number, fix: (db: Editor, notice: Notice) => Promise<void>): Promise<void> {
  return store.write(async (db) => {
    const [notice] = await findNotices(db, 'WHERE id = ?', [id]);
    // A second tap finds the work done.
    if (!notice) return;
    await fix(db, notice);
    await db.query('DELETE FROM notices WHERE id = ?', [id]);
  });
}

async function save(db: Editor, table: TableName, row: AnyRow): Promise<void> {
  for (const parent of await missingParents(db, table, row)) await bringBack(db, parent.table, parent.id);
  // Restoring first also brings back what the row's deletion took along.
  if (!TABLES[table].addOnly) await db.restore(table, [row.id]);
  if (table === 'attendance') await holdSession(db, row.sessionId as string);
  await db.create(table, row);
}

async function bringBack(db: Editor, table: TableName, id: string): Promise<void> {
  if ((await db.restore(table, [id])).length > 0) return;
  const row = await findLost(db, table, id);
  if (!row) throw new RuleError('gone');
  await db.create(table, row);
  const [applied] = await noticesOf(db, table, id);
  if (applied) await db.query('DELETE FROM notices WHERE id = ?', [applied.id]);
}
