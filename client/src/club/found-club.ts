import type { ProgrammePlan } from '@rollbook/core/belts/details';
import { parseRow } from '@rollbook/core/tables/rows';
import type { Club } from '@rollbook/core/tables/tables';
import { startRanks } from '../belts/programmes';
import type { ClubStore } from '../store/club-store';
import { created } from '../store/local-changes';
import { changeSyncState } from '../sync/state';

export type ClubDetails = Pick<Club, 'name' | 'sport' | 'currency' | 'timeZone'> & {
  weekStart?: number;
  /** Its first programme. Left out, that is made with the first rank. */
  belts?: ProgrammePlan;
  /** The owner's name, as the other instructors will see it. */
  displayName?: string | null;
};

/** Starts a new club in an empty store. The server hears of it at the first sync. */
export function foundClub(store: ClubStore, details: ClubDetails): Promise<Club> {
  const { clubId, userId, clock } = store.context;
  return store.write(async (db) => {
    const club = parseRow(
      'clubs',
      { ...details, id: clubId },
      { userId, now: clock.now(), currency: details.currency },
    );
    await db.change('clubs', await db.entries('clubs', [clubId]), (entry) => created('clubs', entry, club));
    if (details.belts) await startRanks(db, details.belts);
    await changeSyncState(db, { registration: { displayName: details.displayName?.trim() || null }, isComplete: true });
    return club;
  });
}
