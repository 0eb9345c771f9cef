import { type BackupRow, type Batch, readBatches, readHeader } from '@rollbook/core/backup/read';
import { membershipId } from '@rollbook/core/ids';
import { RuleError } from '@rollbook/core/problems';
import { stampCreation } from '@rollbook/core/sync/stamps';
import { type AnyRow, linksFrom, TABLE_NAMES, type TableName } from '@rollbook/core/tables/tables';
import { adoptClub, finishFilling } from '../club/fill-club';
import { indexingLast } from '../store/bulk-load';
import type { ClubStore } from '../store/club-store';
import type { Transaction } from '../store/transaction';
import { keepMark, markNow } from './last-backup';
import { hasParent } from './parents';

/** Fills an empty store from a backup, all or none. The club takes the store's id, `name`, and its user as owner. */
export function fillFromBackup(
  store: ClubStore,
  file: Uint8Array,
  name: string,
  onProgress: (fraction: number) => void,
): Promise<void> {
  const { userId, clock } = store.context;
  return store.maintain(async (tx) => {
    const { madeAt, madeBy, rows: total } = readHeader(file);
    const clubs: AnyRow[] = [];
    const counts = new Map<TableName, number>();
    let done = 0;
    await indexingLast(tx, async () => {
      for (const batch of readBatches(file, { userId, now: clock.now(), currency: '' })) {
        if (batch.deleted) await bury(tx, batch);
        else if (batch.table === 'clubs') clubs.push(...batch.rows.slice(0, 2 - clubs.length));
        else {
          await put(tx, batch.table, batch.table === 'memberships' ? asFormerMembers(tx, batch.rows) : batch.rows);
          counts.set(batch.table, (counts.get(batch.table) ?? 0) + batch.rows.length);
        }
        done += batch.rows.length;
        onProgress(done / total);
      }
      await requireCounts(tx, counts);
    });
    if (clubs.length !== 1) throw new RuleError('backupInconsistent');
    await adoptClub(tx, { ...(clubs[0] as AnyRow), name, updatedAt: null });
    await finishFilling(tx, madeBy);
    await requireParents(tx);
    await keepMark(tx, { ...(await markNow(tx)), madeAt });
  });
}

/** Their names stay on their entries, but a file gives nobody access: they are invited anew. */
const asFormerMembers = ({ context }: Transaction, members: readonly BackupRow[]): BackupRow[] =>
  members.map((member) => ({
    ...member,
    id: membershipId(member.userId as string, context.clubId),
    role: 'instructor',
    status: 'removed',
  }));

async function put(tx: Transaction, table: TableName, rows: readonly BackupRow[]): Promise<void> {
  const { userId, clock } = tx.context;
  const now = clock.now();
  // What was unsent stays the newest, and a server would refuse a stamp from the future.
  const stampOf = ({ updatedAt }: BackupRow): number => (updatedAt ? Math.min(updatedAt, now - 1) : now);
  await tx.putRows(
    table,
    rows.map((row) => stampCreation(table, row, { stamp: stampOf(row), userId }, false)),
  );
}

async function bury(tx: Transaction, { table, rows }: Batch): Promise<void> {
  const now = tx.context.clock.now();
  const entries = await tx.entries(
    table,
    rows.map(({ id }) => id),
  );
  if (entries.some(({ row, grave }) => row || grave)) throw new RuleError('backupInconsistent');
  await tx.change(table, entries, (entry) => ({
    ...entry,
    grave: { row: null, stamp: now, removedAt: now, takenWith: null },
  }));
}

/** Fewer ids than rows means that the file has one twice. */
async function requireCounts(tx: Transaction, counts: ReadonlyMap<TableName, number>): Promise<void> {
  for (const [table, count] of counts) {
    if ((await tx.value(`SELECT count(*) FROM (SELECT id FROM ${table} GROUP BY id)`)) !== count)
      throw new RuleError('backupInconsistent');
  }
}

async function requireParents(tx: Transaction): Promise<void> {
  for (const link of TABLE_NAMES.flatMap(linksFrom)) {
    const orphan = await tx.value(`SELECT 1 FROM ${link.child} WHERE NOT ${hasParent(link)} LIMIT 1`);
    if (orphan) throw new RuleError('backupInconsistent');
  }
}
