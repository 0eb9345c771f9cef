import { type AnyRow, type Link, tableOf } from '@rollbook/core/tables/tables';
import type { Editor } from '../store/editor';
import { IN_LIST, list } from '../store/reader';

/** The rows of a table that name someone in a field. */
export type Reference = Pick<Link, 'child' | 'field'>;

/** Hands one person's rows to another, whom `changes` names. */
export async function moveRows(
  db: Editor,
  { child, field }: Reference,
  fromId: string,
  changes: Record<string, unknown>,
): Promise<void> {
  const rows: AnyRow[] = await db.rows(child, `WHERE ${field} = ?`, [fromId]);
  const { idOf } = tableOf(child);
  if (!idOf) {
    await db.updateAll(
      child,
      rows.map(({ id }) => ({ id, ...changes })),
    );
    return;
  }
  // A row whose id derives from its student is made anew, unless that student has one already.
  const copies = rows.map((row) => ({ ...row, ...changes })).map((row) => ({ ...row, id: idOf(row) as string }));
  const present = await db.rows(child, `WHERE id ${IN_LIST}`, [list(copies.map(({ id }) => id))]);
  const taken = new Set(present.map(({ id }) => id));
  await db.createAll(
    child,
    copies.filter(({ id }) => !taken.has(id)),
  );
  await db.remove(
    child,
    rows.map(({ id }) => id),
  );
}

/** Takes back the deletions that a move made here, and that the server has not heard of. */
export async function restoreMoved(db: Editor, { child, field }: Reference, fromId: string, since = 0): Promise<void> {
  const removed = await db.query<{ id: string }>(
    `SELECT id FROM graves WHERE tableName = ? AND row ->> '${field}' = ? AND stamp IS NULL AND removedAt >= ?`,
    [child, fromId, since],
  );
  await db.restore(
    child,
    removed.map(({ id }) => id),
  );
}
