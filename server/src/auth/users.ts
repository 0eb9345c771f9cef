import { userIdOf } from '@rollbook/core/ids';
import { Refusal, type User } from '@rollbook/core/sync/wire';
import type { Knex } from 'knex';

export const userWith = (email: string): User => ({ id: userIdOf(email), email: email.toLowerCase() });

export async function rememberUser(db: Knex, user: User, now: number): Promise<void> {
  await db('users')
    .insert({ ...user, createdAt: now })
    .onConflict('id')
    .ignore();
}

/** A token can outlive its user's row when the database is restored to before they first signed in. */
export async function requireUser(db: Knex, id: string): Promise<User> {
  const user = await db<User>('users').where({ id }).first('id', 'email');
  if (!user) throw new Refusal('unauthorized', 'This account is not known here. Sign in again.');
  return user;
}
