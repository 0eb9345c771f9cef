import type { Role } from '@rollbook/core/tables/club';
import type { Club } from '@rollbook/core/tables/tables';
import type { Reader } from '../store/reader';
import { readSyncState } from '../sync/state';

export interface Standing {
  club: Club;
  role: Role;
}

/** The club and the user's role in it, or null until the device has had all of it once. */
export async function clubStanding(db: Reader): Promise<Standing | null> {
  const { clubId, userId } = db.context;
  const club = (await readSyncState(db)).isComplete ? await db.find('clubs', clubId) : null;
  return club && { club, role: club.ownerId === userId ? 'owner' : 'instructor' };
}
