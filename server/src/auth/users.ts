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

const unknownUser = (): Refusal => new Refusal('unauthorized', 'This account is not known here. Sign in again.');

export async function requireUser(db: Knex, id: string): Promise<User> {
  const user = await db<User>('users').where({ id }).first('id', 'email');
  if (!user) throw unknownUser();
  return user;
}

/** Keeps an account from gaining a club while it is being deleted. Take this lock before any club's. */
export async function holdUser(trx: Knex.Transaction, id: string): Promise<void> {
  const held = await trx('users')
    .where({ id })
    .update({ createdAt: trx.ref('createdAt') });
  if (held === 0) throw unknownUser();
}
