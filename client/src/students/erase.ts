import { detailsIn, PERSONAL_TABLES, subjectFieldOf, withoutDetails } from '@rollbook/core/students/erasure';
import type { PullAnswer } from '@rollbook/core/sync/wire';
import { type Mark, type TableName, tableOf } from '@rollbook/core/tables/tables';
import type { ClubStore } from '../store/club-store';
import type { Editor } from '../store/editor';
import type { Entry } from '../store/entry';
import { IN_LIST, list, type Reader } from '../store/reader';
import type { Transaction } from '../store/transaction';
import { listNotices } from '../sync/notices';
import { unsigned, visitorIdOf } from '../visitors/nameless';
import { NOT_MERGED, withMergedIds } from './merged';

export const isErased = async (db: Reader, studentId: string): Promise<boolean> =>
  !!(await db.find('erasures', studentId));

/** Their marks, payments and belts stay, under no name. There is no Undo, since nothing is kept to undo it with. */
export const eraseStudent = (store: ClubStore, id: string): Promise<void> =>
  store.write(async (db) => {
    if ((await db.get('students', id)).status === 'active')
      await db.update('students', { id, status: 'archived', leftOn: await db.today() });
    await erase(db, await withMergedIds(db, id));
  });

/** A family that has no other member is erased with them, and goes. */
export async function erase(db: Editor, studentIds: readonly string[]): Promise<void> {
  const families = await db.query<{ id: string }>(
    `SELECT familyId AS id FROM students WHERE familyId IS NOT NULL AND id ${IN_LIST}
     EXCEPT SELECT familyId FROM students WHERE ${NOT_MERGED} AND NOT id ${IN_LIST}`,
    [list(studentIds), list(studentIds)],
  );
  const familyIds = families.map(({ id }) => id);
  const ids = [...studentIds, ...familyIds];
  await db.createAll(
    'erasures',
    ids.map((id) => ({ id })),
  );
  await forgetDetails(db, ids);
  await db.remove('families', familyIds);
}

/** Those who are erased and whom a pulled page names. It may have left the server before this device's erasure. */
export async function erasedIn(db: Reader, { changes }: PullAnswer): Promise<string[]> {
  const erased = await db.query<{ id: string }>('SELECT id FROM erasures');
  if (erased.length === 0) return [];
  const named = new Set([
    ...(changes.erasures?.updated.map(({ id }) => id) ?? []),
    ...PERSONAL_TABLES.flatMap((table) => changes[table]?.updated.map((row) => row[subjectFieldOf(table)]) ?? []),
  ]);
  return erased.map(({ id }) => id).filter((id) => named.has(id));
}

/** Clears every copy on this device: rows, unsent edits, deleted rows and notices. The server clears its own. */
export async function forgetDetails(tx: Transaction, erasedIds: readonly string[]): Promise<void> {
  if (erasedIds.length === 0) return;
  const erased = list(erasedIds);
  const theirIds = new Set(erasedIds);
  for (const table of PERSONAL_TABLES) {
    const field = subjectFieldOf(table);
    const found = await tx.query<{ id: string }>(
      `SELECT id FROM ${table} WHERE ${field} ${IN_LIST}
       UNION SELECT id FROM graves WHERE tableName = ? AND row ->> '${field}' ${IN_LIST}`,
      [erased, table, erased],
    );
    if (table === 'visitors') for (const { id } of found) theirIds.add(id);
    const entries = await tx.entries(
      table,
      found.map(({ id }) => id),
    );
    await tx.change(table, entries, (entry) => blanked(table, entry, theirIds));
  }
  await forgetInNotices(tx, theirIds);
}

/** A notice may be older than a visitor's joining, and then names them only as that visitor. */
async function forgetInNotices(tx: Transaction, theirIds: ReadonlySet<unknown>): Promise<void> {
  for (const { id, ...notice } of await listNotices(tx)) {
    const { table, row } = notice;
    const visitorId = table === 'attendance' && row.isVisitor ? visitorIdOf(tx, row as Mark) : row.visitorId;
    if (![row.id, row.studentId, visitorId].some((subject) => theirIds.has(subject))) continue;
    const isOfPerson = table === 'students' || table === 'visitors';
    if (isOfPerson && detailsIn(table, row).length > 0) await tx.query('DELETE FROM notices WHERE id = ?', [id]);
    else {
      const cleared =
        table === 'attendance' && visitorId ? unsigned(row, visitorId as string) : withoutDetails(table, row);
      await tx.query('UPDATE notices SET notice = ? WHERE id = ?', [JSON.stringify({ ...notice, row: cleared }), id]);
    }
  }
}

/** The server does not clear a row that it still has under someone else, so there the blanks are an edit to send. */
function blanked(table: TableName, { id, row, pending, grave }: Entry, theirIds: ReadonlySet<unknown>): Entry {
  const sent = pending?.base ?? null;
  const base = sent && theirIds.has(sent[subjectFieldOf(table)]) ? withoutDetails(table, sent) : sent;
  const changed = [
    ...(pending?.changed.filter((field) => !(field in tableOf(table).erasedTo)) ?? []),
    ...(base ? detailsIn(table, base) : []),
  ];
  const isSettled = !!row && !!base && changed.length === 0;
  return {
    id,
    row: row && withoutDetails(table, row),
    pending: pending && !isSettled ? { ...pending, changed, base } : null,
    grave: grave && { ...grave, row: grave.row && withoutDetails(table, grave.row) },
  };
}
