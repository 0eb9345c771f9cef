import { RuleError } from '@rollbook/core/problems';
import type { Invite, OpenInvite } from '@rollbook/core/sync/wire';
import type { Membership } from '@rollbook/core/tables/tables';
import { explain } from '../account/explain';
import type { OpenClub } from '../account/open-club';
import type { Reader } from '../store/reader';
import { rememberRemoval } from '../sync/removals';
import { readSyncState } from '../sync/state';
import { countPending } from '../sync/unsent';

export type Instructor = Pick<Membership, 'userId' | 'role' | 'displayName'>;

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

// These two sync first, since a club made offline must reach the server before it can have invites.

export async function createInvite({ id, call, syncer }: OpenClub): Promise<Invite> {
  await syncer.sync();
  return call<Invite>('POST', '/invites', { clubId: id }).catch(explain());
}

export async function listInvites({ id, call, syncer }: OpenClub): Promise<OpenInvite[]> {
  await syncer.sync();
  return (await call<{ invites: OpenInvite[] }>('GET', `/clubs/${id}/invites`).catch(explain())).invites;
}

export const withdrawInvite = ({ id, call }: OpenClub, inviteId: string): Promise<void> =>
  call<void>('DELETE', `/clubs/${id}/invites/${inviteId}`).catch(explain({ not_found: new RuleError('inviteGone') }));

export async function removeInstructor({ id, call, store, syncer }: OpenClub, userId: string): Promise<void> {
  await call('DELETE', `/clubs/${id}/members/${userId}`).catch(explain());
  await rememberRemoval(store, userId);
  await syncer.sync();
}

/** What is pending goes first, since the server would refuse an instructor's changes to the club's settings. */
export async function handOver({ id, call, store, syncer }: OpenClub, userId: string): Promise<void> {
  await syncer.sync();
  if ((await store.read(countPending)) > 0) throw new RuleError('sendBeforeHandOver');
  try {
    await call('POST', `/clubs/${id}/owner`, { userId }).catch(explain({ not_found: new RuleError('instructorGone') }));
  } catch (error) {
    // Only the answer may have been lost.
    await syncer.sync();
    if ((await store.read((db) => db.club())).ownerId !== userId) throw error;
  }
  await syncer.sync();
}
