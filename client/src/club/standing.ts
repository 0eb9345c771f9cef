import type { Role } from '@rollbook/core/tables/club';
import { type Club, roleIn } from '@rollbook/core/tables/tables';
import type { Reader } from '../store/reader';
import { readSyncState } from '../sync/state';

export interface Standing {
  club: Club;
  role: Role;
  /** False while history is still arriving, when only today's rolls can be trusted. */
  isComplete: boolean;
}

/** The club and the user's role in it, or null until the device has enough of it to take a roll. */
export async function clubStanding(db: Reader): Promise<Standing | null> {
  const { clubId, userId } = db.context;
  const { isComplete, hasHeadStart } = await readSyncState(db);
  const club = isComplete || hasHeadStart ? await db.find('clubs', clubId) : null;
  return club && { club, isComplete, role: roleIn(club, userId) };
}
