import type { ClubStore } from '../store/club-store';
import type { Reader } from '../store/reader';

/** When this device last had all that the server had, with nothing left to send. It outlives restarts. */
export const readLastSync = (db: Reader): Promise<number | null> => db.meta<number>('lastSync');

export const noteLastSync = (store: ClubStore): Promise<void> =>
  store.maintain((tx) => tx.setMeta('lastSync', tx.context.clock.now()));
