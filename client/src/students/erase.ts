import { detailsIn, PERSONAL_TABLES, studentFieldOf, withoutDetails } from '@rollbook/core/students/erasure';
import { type TableName, tableOf } from '@rollbook/core/tables/tables';
import type { ClubStore } from '../store/club-store';
import type { Editor } from '../store/editor';
import type { Entry } from '../store/entry';
import { IN_LIST, list, type Reader } from '../store/reader';
import type { Transaction } from '../store/transaction';
import { listNotices } from '../sync/notices';
import { withMergedIds } from './merged';

export const isErased = async (db: Reader, studentId: string): Promise<boolean> =>
  !!(await db.find('erasures', studentId));

/** Their marks, payments and belts stay, under no name. There is no Undo, since nothing is kept to undo it with. */
export const eraseStudent = (store: ClubStore, id: string): Promise<void> =>
  store.write(async (db) => {
    await db.update('students', { id, status: 'archived' });
    await erase(db, await withMergedIds(db, id));
  });

export async function erase(db: Editor, studentIds: readonly string[]): Promise<void> {
  await db.createAll(
    'erasures',
    studentIds.map((id) => ({ id })),
  );
  await forgetDetails(db, studentIds);
}

/** Clears every copy on this device: rows, unsent edits, deleted rows and notices. The server clears its own. */
export async function forgetDetails(tx: Transaction, studentIds: readonly string[]): Promise<void> {
  if (studentIds.length === 0) return;
  const students = list(studentIds);
  for (const table of PERSONAL_TABLES) {
    const field = studentFieldOf(table);
    const found = await tx.query<{ id: string }>(
      `SELECT id FROM ${table} WHERE ${field} ${IN_LIST}
       UNION SELECT id FROM graves WHERE tableName = ? AND row ->> '${field}' ${IN_LIST}`,
      [students, table, students],
    );
    const entries = await tx.entries(
      table,
      found.map(({ id }) => id),
    );
    await tx.change(table, entries, (entry) => blanked(table, entry));
  }
  for (const { id, ...notice } of await listNotices(tx)) {
    const { table, row } = notice;
    if (!studentIds.includes(row[studentFieldOf(table)] as string) || detailsIn(table, row).length === 0) continue;
    if (table === 'students') await tx.query('DELETE FROM notices WHERE id = ?', [id]);
    else {
      const cleared = JSON.stringify({ ...notice, row: withoutDetails(table, row) });
      await tx.query('UPDATE notices SET notice = ? WHERE id = ?', [cleared, id]);
    }
  }
}

function blanked(table: TableName, { id, row, pending, grave }: Entry): Entry {
  const changed = pending?.changed.filter((field) => !(field in tableOf(table).erasedTo)) ?? [];
  const isSettled = !!row && !!pending?.base && changed.length === 0;
  return {
    id,
    row: row && withoutDetails(table, row),
    pending:
      pending && !isSettled ? { ...pending, changed, base: pending.base && withoutDetails(table, pending.base) } : null,
    grave: grave && { ...grave, row: grave.row && withoutDetails(table, grave.row) },
  };
}
