import { eraseMemberships } from '../clubs/members';
import type { Context } from '../context';
import { holdUser } from './users';

const DROPPED_WITH_USER = ['signIns', 'passkeys', 'signInCodes'];

/** All or nothing. What the person recorded belongs to their clubs, and stays there. */
export async function deleteAccount({ db, now }: Context, userId: string): Promise<void> {
  await db.transaction(async (trx) => {
    await holdUser(trx, userId);
    await eraseMemberships(trx, userId, now());
    for (const table of DROPPED_WITH_USER) await trx(table).where({ userId }).delete();
    await trx('users').where({ id: userId }).delete();
  });
}
