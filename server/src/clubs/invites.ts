import { randomInt, randomUUID } from 'node:crypto';
import { type AcceptInviteRequest, INVITE_CODE_LENGTH } from '@rollbook/core/sync/requests';
import { type Invite, type OpenInvite, Refusal, type User } from '@rollbook/core/sync/wire';
import { hashCode } from '../auth/signing-key';
import { holdUser } from '../auth/users';
import type { Context } from '../context';
import { writeToClub } from '../sync/club-write';
import { newMembership, requireOwner } from './members';

/** Without 0 and O, 1, I and L, or U beside V, which are taken for one another. */
const ALPHABET = '23456789ABCDEFGHJKMNPQRSTVWXYZ';
const LIFETIME_MS = 7 * 24 * 3_600_000;

const noSuchInvite = (): Refusal =>
  new Refusal('not_found', "That invite code is unknown, used or expired. Ask the club's owner for a new one.");

export async function createInvite(
  { db, key, now }: Context,
  userId: string,
  clubId: string,
): Promise<Omit<Invite, 'link'>> {
  await requireOwner(db, clubId, userId, 'invite an instructor');
  const code = Array.from({ length: INVITE_CODE_LENGTH }, () => ALPHABET[randomInt(ALPHABET.length)]).join('');
  const expiresAt = now() + LIFETIME_MS;
  await db('invites').insert({
    id: randomUUID(),
    codeHash: hashCode(key, 'invite', code),
    clubId,
    createdBy: userId,
    expiresAt,
  });
  return { code, expiresAt };
}

export async function listInvites({ db, now }: Context, userId: string, clubId: string): Promise<OpenInvite[]> {
  await requireOwner(db, clubId, userId, 'see its invites');
  return db('invites')
    .where({ clubId, usedBy: null })
    .where('expiresAt', '>', now())
    .orderBy(['expiresAt', 'id'])
    .select('id', 'expiresAt');
}

export async function withdrawInvite({ db }: Context, userId: string, clubId: string, id: string): Promise<void> {
  await requireOwner(db, clubId, userId, 'withdraw an invite');
  const withdrawn = await db('invites').where({ clubId, id, usedBy: null }).delete();
  if (withdrawn === 0) throw new Refusal('not_found', 'That invite is unknown, used or already withdrawn.');
}

/** Answers the id of the club joined. Someone who is in it already leaves the code for another. */
export async function acceptInvite(
  { db, key, now }: Context,
  user: User,
  code: string,
  { displayName, mayRepeat }: AcceptInviteRequest,
): Promise<string> {
  const codeHash = hashCode(key, 'invite', code);
  const invite = await db('invites').where({ codeHash }).first('clubId', 'usedBy', 'expiresAt');
  if (!invite || (!mayRepeat && (invite.usedBy || invite.expiresAt <= now()))) throw noSuchInvite();
  const clubId: string = invite.clubId;
  const joining = newMembership(clubId, user, 'instructor', displayName);
  await db.transaction(async (trx) => {
    await holdUser(trx, user.id);
    await writeToClub(trx, { clubId, userId: user.id, now: now() }, async (write) => {
      const member = (await write.find('memberships', [joining.id])).get(joining.id);
      if (member?.status === 'active') return;
      const claimed = await trx('invites')
        .where({ codeHash, usedBy: null })
        .where('expiresAt', '>', now())
        .update({ usedBy: user.id });
      if (claimed === 0) throw noSuchInvite();
      await write.save('memberships', [joining]);
    });
  });
  return clubId;
}
