import { RuleError } from '@rollbook/core/problems';
import type { TableName } from '@rollbook/core/tables/tables';
import { holdSession } from '../attendance/actions';
import { withClosuresApplied } from '../closures/actions';
import { deriveOccurrences } from '../series/derive';
import type { ClubStore } from '../store/club-store';
import type { Editor } from '../store/editor';
import type { Grave } from '../store/entry';
import { followMerges } from '../students/merge';
import { followVisitors } from '../visitors/follow';
import { keptSince } from './expiry';
import { findMissingParents, REFERENCES } from './references';

/** Brings a row back with all that went with it. One that a colleague has just brought back is left as it is. */
export async function restoreDeleted(store: ClubStore, table: TableName, id: string): Promise<void> {
  await store.write(async (db) => {
    const [entry] = await db.entries(table, [id]);
    if (entry?.row) return;
    const grave = entry?.grave;
    if (!grave?.row || grave.removedAt < keptSince(db)) throw new RuleError('noLongerKept');
    const { row } = grave;
    if ((await findMissingParents(db, table, [row])).size > 0) throw new RuleError('parentDeleted');
    if (table === 'closures') return withClosuresApplied(db, () => db.restore(table, [id]));
    if ((await db.restore(table, [id])).length === 0) throw new RuleError('noLongerKept');

    for (const { child, field } of REFERENCES.filter((reference) => reference.table === table)) {
      await restoreDeletedWith(db, grave, child, field, id);
    }
    if (table === 'students') await restoreDuplicates(db, id);
    if (table === 'attendance') await holdSession(db, row.sessionId as string);
    const lineageId = row.lineageId as string | null | undefined;
    if (!lineageId) return;
    if (table === 'series') {
      for (const child of ['series', 'sessions'] as const) {
        await restoreDeletedWith(db, grave, child, 'lineageId', lineageId);
      }
    }
    await deriveOccurrences(db, lineageId);
  });
  // A payment's student may have been merged into another since.
  await followMerges(store);
  await followVisitors(store);
}

/** Some actions delete a row's children themselves, as the Undo of an import does. One pull may hold older ones too. */
async function restoreDeletedWith(
  db: Editor,
  { removedAt, stamp }: Grave,
  child: TableName,
  field: string,
  value: string,
): Promise<void> {
  const found = await db.query<{ id: string }>(
    `SELECT id FROM graves INDEXED BY gravesByTime
     WHERE tableName = ? AND removedAt = ? AND row IS NOT NULL AND takenWith IS NULL
       AND row ->> '${field}' = ? AND coalesce(stamp >= ?, true)`,
    [child, removedAt, value, stamp],
  );
  await db.restore(
    child,
    found.map(({ id }) => id),
  );
}

/** The hidden rows of those who were merged into a student, which late entries still need to land on. */
async function restoreDuplicates(db: Editor, studentId: string): Promise<void> {
  const found = await db.query<{ id: string }>(
    "SELECT takenWith AS id FROM graves WHERE tableName = 'merges' AND takenWith IS NOT NULL AND row ->> 'intoId' = ?",
    [studentId],
  );
  const ids = found.map(({ id }) => id);
  for (const id of await db.restore('students', ids)) await restoreDuplicates(db, id);
}
