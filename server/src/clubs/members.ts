import { membershipId } from '@rollbook/core/ids';
import { Refusal, type User } from '@rollbook/core/sync/wire';
import type { Role } from '@rollbook/core/tables/club';
import { LENGTHS } from '@rollbook/core/tables/fields';
import type { Membership } from '@rollbook/core/tables/tables';
import type { Knex } from 'knex';
import type { Context } from '../context';
import { requireMember } from '../sync/access';
import { writeToClub } from '../sync/club-write';

const localPartOf = (email: string): string => email.slice(0, email.indexOf('@')).slice(0, LENGTHS.name);

export const newMembership = (clubId: string, user: User, role: Role, displayName?: string | null): Membership => ({
  id: membershipId(user.id, clubId),
  userId: user.id,
  role,
  displayName: displayName ?? localPartOf(user.email),
  status: 'active',
});

/** `deed` completes "Only the club's owner can…". */
export async function requireOwner(db: Knex, clubId: string, userId: string, deed: string): Promise<void> {
  const { role } = await requireMember(db, clubId, userId);
  if (role !== 'owner') throw new Refusal('owner_only', `Only the club's owner can ${deed}.`);
}

/** The row stays, so that past entries keep their author's name and the removed device is told why. */
export async function removeMember(
  { db, now }: Context,
  callerId: string,
  clubId: string,
  userId: string,
): Promise<void> {
  if (userId === callerId) await requireMember(db, clubId, callerId);
  else await requireOwner(db, clubId, callerId, 'remove another instructor');
  const id = membershipId(userId, clubId);
  await db.transaction((trx) =>
    writeToClub(trx, { clubId, userId: callerId, now: now() }, async (write) => {
      const member = (await write.find('memberships', [id])).get(id);
      if (!member) throw new Refusal('not_found', 'That person is not an instructor of this club.');
      if (member.role === 'owner') throw new Refusal('invalid', "The club's owner cannot be removed.");
      if (member.status === 'active') await write.save('memberships', [{ ...member, status: 'removed' }]);
    }),
  );
}
