import type { PushBody } from '@rollbook/core/sync/wire';
import type { Reader } from '../store/reader';
import type { Transaction } from '../store/transaction';

/** Where the next batch of an offer starts. */
export interface OfferProgress {
  step: number;
  afterId: string;
}

export interface SyncState {
  /** Set while the server has yet to be told of a club made on this device. */
  registration: { displayName: string | null } | null;
  cursor: number;
  /** The newest write that this device knows the server took. */
  history: string | null;
  /** Set while a restored server is owed this device's copy, which goes before anything else. */
  offer: OfferProgress | null;
  /** While a first download is under way, the counter value at which it ends. */
  downloadUpTo: number | null;
  /** The device has what today's roll needs, and not yet the rest. */
  hasHeadStart: boolean;
  /** The device has had the whole club at least once. */
  isComplete: boolean;
}

/** A push that may or may not have reached the server. It is repeated unchanged until answered. */
export interface Outbox extends PushBody {
  pushId: string;
  stamp: number;
}

const NEW_DEVICE: SyncState = {
  registration: null,
  cursor: 0,
  history: null,
  offer: null,
  downloadUpTo: null,
  hasHeadStart: false,
  isComplete: false,
};

export const readSyncState = async (db: Reader): Promise<SyncState> => ({
  ...NEW_DEVICE,
  ...(await db.meta<SyncState>('sync')),
});

export async function changeSyncState(tx: Transaction, change: Partial<SyncState>): Promise<void> {
  await tx.setMeta('sync', { ...(await readSyncState(tx)), ...change });
}

export const readOutbox = (db: Reader): Promise<Outbox | null> => db.meta<Outbox>('outbox');
export const setOutbox = (tx: Transaction, outbox: Outbox | null): Promise<void> => tx.setMeta('outbox', outbox);
