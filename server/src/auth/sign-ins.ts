import { randomUUID } from 'node:crypto';
import { Refusal, type SignInAnswer, type User } from '@rollbook/core/sync/wire';
import type { Context } from '../context';
import { type SignIn, signToken } from './tokens';
import { rememberUser, requireUser } from './users';

const LONGEST_IDLE_MS = 180 * 24 * 3_600_000;

export async function startSignIn(context: Context, user: User): Promise<SignInAnswer> {
  const { db, now } = context;
  const signIn = { id: randomUUID(), userId: user.id };
  await rememberUser(db, user, now());
  await db('signIns').insert({ ...signIn, createdAt: now(), usedAt: now() });
  return { token: signToken(context, signIn), user };
}

export async function renewSignIn(context: Context, signIn: SignIn): Promise<SignInAnswer> {
  const { db, now } = context;
  const renewed = await db('signIns')
    .where(signIn)
    .where('usedAt', '>=', now() - LONGEST_IDLE_MS)
    .update({ usedAt: now() });
  if (renewed === 0) throw new Refusal('unauthorized', 'This device is signed out. Sign in again.');
  return { token: signToken(context, signIn), user: await requireUser(db, signIn.userId) };
}

export async function endSignIn({ db }: Context, signIn: SignIn): Promise<void> {
  await db('signIns').where(signIn).delete();
}
