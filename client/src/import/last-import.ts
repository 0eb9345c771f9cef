import type { ClubStore } from '../store/club-store';
import type { Undo } from '../store/undo';

export interface LastImport {
  /** The file's, as the user saw it. */
  name: string;
  undo: Undo;
}

// An undo's steps are only in memory, so they last as long as the club stays open.
const lastImports = new WeakMap<ClubStore, LastImport>();

export const lastImportOf = (store: ClubStore): LastImport | undefined => lastImports.get(store);

/** Gives the undo to use from now on, which also forgets the import. */
export function rememberImport(store: ClubStore, name: string, takeBack: Undo): Undo {
  async function undo(): Promise<void> {
    await takeBack();
    lastImports.delete(store);
  }
  lastImports.set(store, { name, undo });
  return undo;
}
