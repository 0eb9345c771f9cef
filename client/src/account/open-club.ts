import { dayOf } from '@rollbook/core/time/days';
import { wallClockAt } from '@rollbook/core/time/zones';
import { replaceLocalAuthor } from '../club/local-author';
import { clubStanding, type Standing } from '../club/standing';
import type { Call } from '../server/requests';
import { sessionsIn } from '../sessions/queries';
import { ClubStore } from '../store/club-store';
import { readAhead } from '../store/read-ahead';
import { Syncer } from '../sync/syncer';
import type { DevicePorts } from './device-ports';
import { type Reach, reachOf } from './reach';

export interface OpenClub {
  id: string;
  reach: Reach;
  store: ClubStore;
  syncer: Syncer;
  /** For what only the server can do, such as inviting. */
  call: Call;
  /** As it was on opening, so that the first screen need not wait for a query. */
  firstStanding: Standing | null;
}

export async function openClubFile(
  { databases, clock, newId, build }: DevicePorts,
  file: string,
  { clubId, userId, call }: { clubId: string; userId: string; call: Call },
): Promise<OpenClub> {
  const sql = await databases.open(file);
  try {
    const store = await ClubStore.open(sql, { clubId, userId, clock, newId, build });
    const reach = reachOf(userId, clubId);
    if (reach === 'server') await replaceLocalAuthor(store);
    const firstStanding = await store.read(clubStanding);
    if (firstStanding) {
      // A club opens on today's classes.
      const today = dayOf(wallClockAt(clock.now(), firstStanding.club.timeZone));
      await readAhead(store, sessionsIn, { from: today, to: today });
    }
    return { id: clubId, reach, store, call, syncer: new Syncer(store, call, clock), firstStanding };
  } catch (error) {
    await sql.close();
    throw error;
  }
}

export async function closeClubFile({ store, syncer }: OpenClub): Promise<void> {
  syncer.stop();
  await store.close();
}
