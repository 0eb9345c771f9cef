import type { ClubStore } from '../store/club-store';
import type { Reader } from '../store/reader';
import type { Transaction } from '../store/transaction';
import { countPending } from '../sync/unsent';

const KEY = 'lastBackup';
const OLD_AFTER_MS = 7 * 24 * 3_600_000;

/** Where the club stood when a backup was made. */
export interface BackupMark {
  madeAt: number;
  /** A club without a server sends nothing, so this count moves with each row that is added or first changed. */
  pending: number;
}

export const markNow = async (db: Reader): Promise<BackupMark> => ({
  madeAt: db.context.clock.now(),
  pending: await countPending(db),
});

export const keepMark = (tx: Transaction, mark: BackupMark): Promise<void> => tx.setMeta(KEY, mark);
export const noteBackup = (store: ClubStore, mark: BackupMark): Promise<void> =>
  store.maintain((tx) => keepMark(tx, mark));

export const lastBackupAt = async (db: Reader): Promise<number | null> =>
  (await db.meta<BackupMark>(KEY))?.madeAt ?? null;

/** For a club on one device only: it has students and no backup, or entries that an old backup lacks. */
export async function isBackupDue(db: Reader): Promise<boolean> {
  const last = await db.meta<BackupMark>(KEY);
  if (!last) return (await db.value('SELECT id FROM students LIMIT 1')) !== null;
  return db.context.clock.now() - last.madeAt >= OLD_AFTER_MS && (await countPending(db)) !== last.pending;
}
