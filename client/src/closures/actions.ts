import { closureOn } from '@rollbook/core/closures/rule';
import { deriveOccurrences } from '../series/derive';
import type { ClubStore } from '../store/club-store';
import type { Editor, NewRow, Patch } from '../store/editor';
import { reverse, type Undo } from '../store/undo';
import { followClosures } from './follow';

export const closeClub = (store: ClubStore, closure: NewRow<'closures'>): Promise<Undo> =>
  writeClosures(store, (db) => db.create('closures', closure));

export const changeClosure = (store: ClubStore, patch: Patch<'closures'>): Promise<Undo> =>
  writeClosures(store, (db) => db.update('closures', patch));

/** Brings back only the sessions that the closure cancelled. */
export const liftClosure = (store: ClubStore, id: string): Promise<Undo> =>
  writeClosures(store, (db) => db.remove('closures', [id]));

/** Changes the closures, and the calendar with them. */
export async function withClosuresApplied(db: Editor, change: () => Promise<unknown>): Promise<void> {
  const before = await db.rows('closures');
  await change();
  await followClosures(db, (day) => !closureOn(before, day));
  await deriveOccurrences(db);
}

const writeClosures = (store: ClubStore, change: (db: Editor) => Promise<unknown>): Promise<Undo> =>
  store.write(async (db) => {
    await withClosuresApplied(db, () => change(db));
    return () =>
      store.write(async (later) => {
        await reverse(later, db.steps);
        await followClosures(later);
        await deriveOccurrences(later);
      });
  });
