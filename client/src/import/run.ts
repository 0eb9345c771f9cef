import { sum } from '@rollbook/core/lists';
import { TABLE_NAMES } from '@rollbook/core/tables/tables';
import { indexingLast } from '../store/bulk-load';
import type { ClubStore } from '../store/club-store';
import type { Editor } from '../store/editor';
import type { Undo } from '../store/undo';
import { inBatches } from './batches';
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
    const draft = await draftImport(db, records, choices, (share) => onProgress?.(share * MATCHING_SHARE));
    await write(db, draft, (share) => onProgress?.(MATCHING_SHARE + share * (1 - MATCHING_SHARE)));
    summary = draft.summary;
  });
  return { ...summary, undo };
}

/** Adding a mark to the indexes costs about as much as indexing this many afresh. */
const REINDEXED_FOR_ONE = 4;

const isWorthReindexing = async (db: Editor, marks: number): Promise<boolean> =>
  marks * REINDEXED_FOR_ONE > Number(await db.value('SELECT count(*) FROM attendance'));

async function write(db: Editor, { added, patches }: Draft, onProgress: (share: number) => void): Promise<void> {
  const sizes = [...[...added.values()].map(({ length }) => length), ...[...patches.values()].map(({ size }) => size)];
  const total = sum(sizes);
  let done = 0;
  const count = ({ length }: readonly unknown[]): void => {
    done += length;
    onProgress(done / total);
  };
  for (const table of TABLE_NAMES) {
    const rows = added.get(table) ?? [];
    const create = (): Promise<void> => inBatches(rows, async (batch) => count(await db.createAll(table, batch)));
    if (table === 'attendance' && (await isWorthReindexing(db, rows.length)))
      await indexingLast(db, ['attendanceById'], create);
    else await create();
    await inBatches([...(patches.get(table)?.values() ?? [])], async (rows) => count(await db.updateAll(table, rows)));
  }
}
