import { sum } from '@rollbook/core/lists';
import { TABLE_NAMES, type TableName } from '@rollbook/core/tables/tables';
import { indexingTableLast } from '../store/bulk-load';
import type { ClubStore } from '../store/club-store';
import { type Editor, type NewRow, ROWS_AT_ONCE } from '../store/editor';
import { recountingSessions } from '../store/tallies';
import type { Undo } from '../store/undo';
import { inBatches, pauseIfDue } from './batches';
import type { Draft } from './draft';
import { draftImport, type ImportPlan } from './plan';
import { emptySummary, type ImportSummary } from './summary';

export interface ImportResult extends ImportSummary {
  undo: Undo;
}

const MATCHING_SHARE = 0.2;

/** All or nothing. The rows are matched afresh, since a sync may have changed the club during the preview. */
export async function runImport(
  store: ClubStore,
  { records, choices }: Pick<ImportPlan, 'records' | 'choices'>,
  onProgress?: (share: number) => void,
): Promise<ImportResult> {
  let summary = emptySummary();
  const undo = await store.writeWithUndo(async (db) => {
    const draft = await draftImport(db, records, choices, {
      onProgress: (share) => onProgress?.(share * MATCHING_SHARE),
    });
    await write(db, draft, (share) => onProgress?.(MATCHING_SHARE + share * (1 - MATCHING_SHARE)));
    summary = draft.summary;
  });
  return { ...summary, undo };
}

/** Adding a row to the indexes costs about as much as indexing this many afresh. */
const REINDEXED_FOR_ONE = 4;

const isWorthReindexing = async (db: Editor, table: TableName, rows: number): Promise<boolean> =>
  rows > ROWS_AT_ONCE && rows * REINDEXED_FOR_ONE > Number(await db.value(`SELECT count(*) FROM ${table}`));

async function create(
  db: Editor,
  table: TableName,
  rows: NewRow<TableName>[],
  count: (rows: number) => void,
): Promise<void> {
  if (!(await isWorthReindexing(db, table, rows.length)))
    return inBatches(rows, async (batch) => count((await db.createAll(table, batch)).length));
  const load = (): Promise<void> =>
    indexingTableLast(db, table, () =>
      db.createMany(table, rows, (done) => {
        count(done / 2);
        return pauseIfDue();
      }),
    );
  if (table !== 'attendance') return load();
  const marks = rows as NewRow<'attendance'>[];
  return recountingSessions(db, new Set(marks.map(({ sessionId }) => sessionId)), load);
}

async function write(db: Editor, { added, patches }: Draft, onProgress: (share: number) => void): Promise<void> {
  const sizes = [...[...added.values()].map(({ length }) => length), ...[...patches.values()].map(({ size }) => size)];
  const total = sum(sizes);
  let done = 0;
  const count = (rows: number): void => {
    done += rows;
    onProgress(done / total);
  };
  for (const table of TABLE_NAMES) {
    await create(db, table, added.get(table) ?? [], count);
    await inBatches([...(patches.get(table)?.values() ?? [])], async (rows) =>
      count((await db.updateAll(table, rows)).length),
    );
  }
}
