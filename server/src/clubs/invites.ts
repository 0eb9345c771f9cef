import { randomInt } from 'node:crypto';
import { INVITE_CODE_LENGTH } from '@rollbook/core/sync/requests';
import { type Invite, Refusal, type User } from '@rollbook/core/sync/wire';
import { hashCode } from '../auth/signing-key';
import type { Context } from '../context';
import { requireMember } from '../sync/access';
import { writeToClub } from '../sync/club-write';
import { newMembership } from './members';

/** Without 0 and O, 1, I and L, or U beside V, which are taken for one another. */
const ALPHABET = '23456789ABCDEFGHJKMNPQRSTVWXYZ';
const LIFETIME_MS = 7 * 24 * 3_600_000;

const noSuchInvite = (): Refusal =>
  new Refusal('not_found', "That invite code is unknown, used or expired. Ask the club's owner for a new one.");

export async function createInvite({ db, key, now }: Context, userId: string, clubId: string): Promise<Invite> {
  const { role } = await requireMember(db, clubId, userId);
  if (role !== 'owner') throw new Refusal('owner_only', "Only the club's owner can invite an instructor.");
  const code = Array.from({ length: INVITE_CODE_LENGTH }, () => ALPHABET[randomInt(ALPHABET.length)]).join('');
  const expiresAt = now() + LIFETIME_MS;
  await db('invites').insert({ codeHash: hashCode(key, 'invite', code), clubId, createdBy: userId, expiresAt });
  return { code, expiresAt };
}

/** Answers the id of the club joined. Someone who is in it already leaves the code for another. */
export async function acceptInvite(
  { db, key, now }: Context,
  user: User,
  code: string,
  displayName?: string | null,
): Promise<string> {
  const unused = { codeHash: hashCode(key, 'invite', code), usedBy: null };
  const invite = await db('invites').where(unused).where('expiresAt', '>', now()).first('clubId');
  if (!invite) throw noSuchInvite();
  const clubId: string = invite.clubId;
  const joining = newMembership(clubId, user, 'instructor', displayName);
  await db.transaction((trx) =>
    writeToClub(trx, { clubId, userId: user.id, now: now() }, async (write) => {
      const member = (await write.find('memberships', [joining.id])).get(joining.id);
      if (member?.status === 'active') return;
      const claimed = await trx('invites').where(unused).update({ usedBy: user.id });
      if (claimed === 0) throw noSuchInvite();
      await write.save('memberships', [joining]);
    }),
  );
  return clubId;
}
