import { markId } from '@rollbook/core/ids';
import { type Mark, TABLE_NAMES } from '@rollbook/core/tables/tables';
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

// Deriving a mark's id is the dearest part of it, so the preview goes without.
const withMarkId = (mark: Mark): Mark => ({
  ...mark,
  id: markId((mark.studentId ?? mark.visitorId) as string, mark.sessionId),
});

async function write(db: Editor, { added, patches }: Draft, onProgress: (share: number) => void): Promise<void> {
  const sizes = [...[...added.values()].map(({ length }) => length), ...[...patches.values()].map(({ size }) => size)];
  const total = sizes.reduce((sum, size) => sum + size, 0);
  let done = 0;
  const count = ({ length }: readonly unknown[]): void => {
    done += length;
    onProgress(done / total);
  };
  for (const table of TABLE_NAMES) {
    await inBatches(added.get(table) ?? [], async (rows) =>
      count(await db.createAll(table, table === 'attendance' ? (rows as Mark[]).map(withMarkId) : rows)),
    );
    await inBatches([...(patches.get(table)?.values() ?? [])], async (rows) => count(await db.updateAll(table, rows)));
  }
}
