import { membershipId } from '@rollbook/core/ids';
import { Refusal, type User } from '@rollbook/core/sync/wire';
import type { Role } from '@rollbook/core/tables/club';
import { LENGTHS } from '@rollbook/core/tables/fields';
import type { Membership } from '@rollbook/core/tables/tables';
import type { Knex } from 'knex';
import type { Context } from '../context';
import { requireMember } from '../sync/access';
import { type Author, type ClubWrite, writeToClub } from '../sync/club-write';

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

const notAnInstructor = (): Refusal => new Refusal('not_found', 'That person is not an instructor of this club.');

async function findMember(write: ClubWrite, userId: string): Promise<Membership | undefined> {
  const id = membershipId(userId, write.author.clubId);
  return (await write.find('memberships', [id])).get(id);
}

/** `check` runs before the club's lock, so that a stranger cannot hold it, and under it, since roles can change. */
async function changeMembers(
  db: Knex,
  author: Author,
  check: (db: Knex) => Promise<unknown>,
  change: (write: ClubWrite) => Promise<void>,
): Promise<void> {
  await check(db);
  await db.transaction((trx) =>
    writeToClub(trx, author, async (write) => {
      await check(trx);
      await change(write);
    }),
  );
}

/** The row stays, so that past entries keep their author's name and the removed device is told why. */
export function removeMember({ db, now }: Context, callerId: string, clubId: string, userId: string): Promise<void> {
  const check = (on: Knex): Promise<unknown> =>
    userId === callerId
      ? requireMember(on, clubId, callerId)
      : requireOwner(on, clubId, callerId, 'remove another instructor');
  return changeMembers(db, { clubId, userId: callerId, now: now() }, check, async (write) => {
    const member = await findMember(write, userId);
    if (!member) throw notAnInstructor();
    if (member.role === 'owner') throw new Refusal('invalid', "The club's owner cannot be removed.");
    if (member.status === 'active') await write.save('memberships', [{ ...member, status: 'removed' }]);
  });
}

/** The old owner stays as an instructor. */
export function handOver({ db, now }: Context, ownerId: string, clubId: string, heirId: string): Promise<void> {
  const check = (on: Knex): Promise<void> => requireOwner(on, clubId, ownerId, 'hand it over');
  return changeMembers(db, { clubId, userId: ownerId, now: now() }, check, async (write) => {
    const owner = await findMember(write, ownerId);
    const heir = await findMember(write, heirId);
    if (!owner || heir?.status !== 'active') throw notAnInstructor();
    if (heirId === ownerId) throw new Refusal('invalid', 'You own this club already.');
    const clubs = await write.findBy('clubs', 'id', [clubId]);
    await write.save(
      'clubs',
      clubs.map((club) => ({ ...club, ownerId: heirId })),
    );
    await write.save('memberships', [
      { ...owner, role: 'instructor' },
      { ...heir, role: 'owner' },
    ]);
    // The old owner knows these codes, and could come back with one after being removed.
    await write.trx('invites').where({ clubId, usedBy: null }).delete();
  });
}

/** Takes a person and their name out of every club, those that they have left too. Refuses an owner. */
export async function eraseMemberships(trx: Knex.Transaction, userId: string, now: number): Promise<void> {
  // One order of locks for everybody, so that two deletions cannot wait for each other.
  const clubIds: string[] = await trx('memberships').where({ userId }).orderBy('clubId').pluck('clubId');
  for (const clubId of clubIds) {
    await writeToClub(trx, { clubId, userId, now }, async (write) => {
      const member = await findMember(write, userId);
      // Nameless means erased already, by an earlier deletion of the account or by the club's.
      if (!member?.displayName) return;
      if (member.role === 'owner') {
        throw new Refusal('owns_clubs', 'Hand over or delete each club that you own, then delete your account.');
      }
      await write.save('memberships', [{ ...member, status: 'removed', displayName: null }]);
    });
  }
}
