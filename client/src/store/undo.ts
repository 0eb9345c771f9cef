import { pause } from '@rollbook/core/import/files/pause';
import { chunksOf } from '@rollbook/core/lists';
import { changedFields, pickFields } from '@rollbook/core/tables/rows';
import { type AnyRow, linksTo, type TableName } from '@rollbook/core/tables/tables';
import type { Editor } from './editor';
import { IN_LIST, list } from './reader';

/** Takes an action back, as an action of its own. */
export type Undo = () => Promise<void>;

export type Step = { table: TableName } & (
  | { did: 'add' | 'remove'; ids: string[] }
  | { did: 'edit'; edits: { before: AnyRow; after: AnyRow }[] }
);

/** After this many rows the screen gets a turn, since a whole import is taken back as one action. */
const LONG_STEP = 500;

const MARKS_AT_ONCE = 2500;

/** Regroups each run of added marks by id, which is how graves are stored, so that a batch changes few pages. */
function inOrderOfId(steps: readonly Step[]): Step[] {
  const regrouped: Step[] = [];
  let marks: string[][] = [];
  function flush(): void {
    for (const ids of chunksOf(marks.flat().sort(), MARKS_AT_ONCE))
      regrouped.push({ table: 'attendance', did: 'add', ids });
    marks = [];
  }
  for (const step of steps) {
    if (step.table === 'attendance' && step.did === 'add') marks.push(step.ids);
    else if (step.did !== 'edit' || step.edits.length > 0) {
      flush();
      regrouped.push(step);
    }
  }
  flush();
  return regrouped;
}

/** Reverses an action's steps, last first. What anyone has done to the rows since then stands. */
export async function reverse(db: Editor, steps: readonly Step[]): Promise<void> {
  for (const step of inOrderOfId(steps).reverse()) {
    if (step.did === 'edit') await reverseEdits(db, step.table, step.edits);
    else if (step.did === 'remove') await db.restore(step.table, step.ids);
    else await db.remove(step.table, await withoutHeld(db, step.table, step.ids));
    if ((step.did === 'edit' ? step.edits : step.ids).length >= LONG_STEP) await pause();
  }
}

async function reverseEdits(db: Editor, table: TableName, edits: { before: AnyRow; after: AnyRow }[]): Promise<void> {
  const rows: AnyRow[] = await db.rows(table, `WHERE id ${IN_LIST}`, [list(edits.map(({ after }) => after.id))]);
  const current = new Map(rows.map((row) => [row.id, row]));
  const patches = edits.flatMap(({ before, after }) => {
    const row = current.get(after.id);
    if (!row) return [];
    const changedSince = changedFields(table, after, row);
    const fields = changedFields(table, before, after).filter((field) => !changedSince.includes(field));
    return { id: row.id, ...pickFields(before, fields) };
  });
  await db.updateAll(table, patches);
}

async function withoutHeld(db: Editor, table: TableName, ids: readonly string[]): Promise<string[]> {
  const free = new Set(ids);
  for (const { child, field } of linksTo(table, 'holds')) {
    const held = await db.query<{ id: string }>(
      `SELECT DISTINCT ${field} AS id FROM ${child} WHERE ${field} ${IN_LIST}`,
      [list(ids)],
    );
    for (const { id } of held) free.delete(id);
  }
  return [...free];
}
