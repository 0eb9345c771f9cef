import type { NewClubRequest } from '@rollbook/core/sync/requests';
import { type ClubListing, Refusal, type User } from '@rollbook/core/sync/wire';
import { parseRow } from '@rollbook/core/tables/rows';
import { TABLE_NAMES } from '@rollbook/core/tables/tables';
import { holdUser } from '../auth/users';
import type { Context } from '../context';
import { requireMember } from '../sync/access';
import { ClubWrite, startClubLog, writeToClub } from '../sync/club-write';
import { wakeOnCommit } from '../sync/wake-ups';
import { newMembership, requireOwner } from './members';

const DROPPED_WITH_CLUB = [
  ...TABLE_NAMES.filter((name) => name !== 'memberships'),
  'deletions',
  'clubWrites',
  'invites',
  'feeds',
];

/** Its owner may repeat it, which changes nothing: the first answer may have been lost. */
export async function createClub({ db, now }: Context, owner: User, request: NewClubRequest): Promise<void> {
  const { id: clubId, name, sport, currency, timeZone, displayName } = request;
  const writer = { clubId, userId: owner.id, now: now() };
  const club = parseRow('clubs', { id: clubId, name, sport, currency, timeZone }, { ...writer, currency });
  await db.transaction(async (trx) => {
    await holdUser(trx, owner.id);
    if (!(await startClubLog(trx, clubId))) {
      const { role } = await requireMember(trx, clubId, owner.id);
      if (role !== 'owner') throw new Refusal('owner_only', 'A club with this id exists, and has another owner.');
      return;
    }
    await writeToClub(trx, writer, async (write) => {
      await write.save('clubs', [club]);
      await write.save('memberships', [newMembership(clubId, owner, 'owner', displayName)]);
    });
  });
}

export function listClubs({ db }: Context, userId: string): Promise<ClubListing[]> {
  return db('memberships')
    .join('clubs', 'clubs.clubId', 'memberships.clubId')
    .where({ 'memberships.userId': userId, 'memberships.status': 'active' })
    .orderBy(['clubs.createdAt', 'clubs.id'])
    .select('clubs.id', 'clubs.name', 'memberships.role');
}

/** Leaves only the club's id and its members' ids, so that their devices can be told to wipe it. */
export async function deleteClub({ db, now }: Context, userId: string, clubId: string): Promise<void> {
  await requireOwner(db, clubId, userId, 'delete it');
  await db.transaction(async (trx) => {
    // Under the club's lock a push lands either before the rows go, or not at all.
    await ClubWrite.begin(trx, { clubId, userId, now: now() });
    // It may have been handed over meanwhile.
    await requireOwner(trx, clubId, userId, 'delete it');
    await trx('clubLogs').where({ clubId }).update({ deletedAt: now() });
    await trx('memberships').where({ clubId }).update({ displayName: null, status: 'removed' });
    for (const table of DROPPED_WITH_CLUB) await trx(table).where({ clubId }).delete();
    await wakeOnCommit(trx, clubId);
  });
}
