import { DRIFT } from '../drifting/digest';
import { DUES } from '../dues/digest';
import { PROGRESS } from '../grading/digest';
import { CHARGES } from '../reports/collection';
import type { ClubStore } from '../store/club-store';
import { readSyncState } from '../sync/state';
import { type AnyDigest, keepSlice } from './digest';

/** Those that are likely to be needed soonest come first. */
export const DIGESTS: readonly AnyDigest[] = [DUES, PROGRESS, DRIFT, CHARGES];

/** Someone who has just opened the app, or ticked a name, is about to tap again. */
const QUIET_MS = 2000;

/** Works out the missing digests, a slice at a time, whenever the club has been quiet. The result stops it. */
export function fillDigestsWhenQuiet(store: ClubStore): () => void {
  let cancel = (): void => undefined;

  function fillAfterQuiet(): void {
    cancel();
    let isCancelled = false;
    async function fill(): Promise<void> {
      if (!(await store.read(readSyncState)).isComplete) return;
      for (const digest of DIGESTS) {
        let isWhole = false;
        while (!isWhole && !isCancelled)
          isWhole = await store.read(async (db) => keepSlice(db, digest, await digest.settingOf(db)));
      }
    }
    // Nothing is lost by a failure: a screen that needs a digest works it out, and shows what went wrong.
    const stopTimer = store.context.clock.after(QUIET_MS, () => void fill().catch(() => undefined));
    cancel = (): void => {
      isCancelled = true;
      stopTimer();
    };
  }

  fillAfterQuiet();
  const unsubscribe = store.subscribe(({ tables }) => {
    if (tables.size > 0) fillAfterQuiet();
  });
  return () => {
    unsubscribe();
    cancel();
  };
}
