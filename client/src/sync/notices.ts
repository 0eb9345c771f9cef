import type { AnyRow, TableName } from '@rollbook/core/tables/tables';
import type { ClubStore } from '../store/club-store';
import { IN_LIST, list, type Reader } from '../store/reader';
import type { Transaction } from '../store/transaction';
import { type NamedRow, withNames } from './named-rows';

export type NoticeDetails = { table: TableName; row: AnyRow } & (
  | /** A colleague deleted the row, and changes made here went with it. */ { kind: 'deleted' }
  | /** After a server restore these values met another's, and lost. With no fields, the row lost to a deletion. */ {
      kind: 'overruled';
      fields: readonly string[];
    }
  | /** The server rejected this change, which waits to be fixed or discarded. */ {
      kind: 'setAside';
      change: 'create' | 'update' | 'delete';
      fields: readonly string[];
      reason: string;
    }
);

export type Notice = NoticeDetails & { id: number; at: number };

export async function addNotices(tx: Transaction, notices: readonly NoticeDetails[]): Promise<void> {
  if (notices.length === 0) return;
  const at = tx.context.clock.now();
  await tx.query('INSERT INTO notices (notice) SELECT value FROM json_each(?)', [
    list(notices.map((notice) => ({ ...notice, at }))),
  ]);
}

export async function findNotices(db: Reader, clause: string, params: (string | number)[] = []): Promise<Notice[]> {
  const stored = await db.query<{ id: number; notice: string }>(`SELECT id, notice FROM notices ${clause}`, params);
  return stored.map(({ id, notice }) => ({ ...JSON.parse(notice), id }));
}

export const listNotices = (db: Reader): Promise<Notice[]> => findNotices(db, 'ORDER BY id');

export async function listDeletionNotices(db: Reader): Promise<(Notice & NamedRow)[]> {
  return withNames(
    db,
    (await listNotices(db)).filter(({ kind }) => kind === 'deleted'),
  );
}

export async function dismissNotices(store: ClubStore, ids: readonly number[]): Promise<void> {
  await store.maintain((tx) => tx.query(`DELETE FROM notices WHERE id ${IN_LIST}`, [list(ids)]));
}
