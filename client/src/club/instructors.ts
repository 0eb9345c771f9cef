import type { Membership } from '@rollbook/core/tables/tables';
import type { Reader } from '../store/reader';
import { readSyncState } from '../sync/state';

export type Instructor = Pick<Membership, 'userId' | 'role'> & { displayName: string | null };

/** The owner first. A club that the server has not heard of yet has only its founder. */
export async function listInstructors(db: Reader): Promise<Instructor[]> {
  const members = await db.rows(
    'memberships',
    "WHERE status = 'active' ORDER BY role = 'owner' DESC, displayName COLLATE NOCASE",
  );
  if (members.length > 0) return members;
  const { registration } = await readSyncState(db);
  return [{ userId: (await db.club()).ownerId, role: 'owner', displayName: registration?.displayName ?? null }];
}
