import type { Reader } from './reader';

/** Room for a large club's indexes. */
export const USUAL_CACHE = 'PRAGMA cache_size = -65536';

/** A download writes each page once. It would fill any cache, and sorting an index takes as much again. */
export const DOWNLOAD_CACHE = 'PRAGMA cache_size = -4096';

/** For other work that writes each page once. */
export async function withSmallCache(db: Reader, work: () => Promise<void>): Promise<void> {
  await db.query(DOWNLOAD_CACHE);
  await work().finally(() => db.query(USUAL_CACHE));
}
