import { randomUUID } from 'node:crypto';
import type { DeviceListing } from '@rollbook/core/sync/devices';
import { Refusal, type SignInAnswer, type User } from '@rollbook/core/sync/wire';
import type { Context } from '../context';
import { type SignIn, signToken } from './tokens';
import { rememberUser, requireUser } from './users';

const LONGEST_IDLE_MS = 180 * 24 * 3_600_000;

export const signedOut = (): Refusal => new Refusal('unauthorized', 'This device is signed out. Sign in again.');

export async function startSignIn(context: Context, user: User, name: string | null = null): Promise<SignInAnswer> {
  const { db, now } = context;
  const signIn = { id: randomUUID(), userId: user.id };
  await rememberUser(db, user, now());
  await db('signIns').insert({ ...signIn, name, createdAt: now(), usedAt: now() });
  return { token: signToken(context, signIn), user };
}

export async function renewSignIn(context: Context, signIn: SignIn): Promise<SignInAnswer> {
  const { db, now } = context;
  const renewed = await db('signIns')
    .where(signIn)
    .where('usedAt', '>=', now() - LONGEST_IDLE_MS)
    .update({ usedAt: now() });
  if (renewed === 0) throw signedOut();
  return { token: signToken(context, signIn), user: await requireUser(db, signIn.userId) };
}

export async function requireSignIn({ db }: Context, signIn: SignIn): Promise<void> {
  if (!(await db('signIns').where(signIn).first('id'))) throw signedOut();
}

/** The caller's own first, then the most recently active. */
export async function listSignIns({ db, now, lastSyncs }: Context, caller: SignIn): Promise<DeviceListing[]> {
  await lastSyncs.save();
  const signIns: Omit<DeviceListing, 'isCurrent'>[] = await db('signIns')
    .where({ userId: caller.userId })
    .where('usedAt', '>=', now() - LONGEST_IDLE_MS)
    .orderByRaw('id = ? desc, coalesce(??, ??) desc, id', [caller.id, 'syncedAt', 'createdAt'])
    .select('id', 'name', 'createdAt', 'syncedAt');
  return signIns.map((signIn) => ({ ...signIn, isCurrent: signIn.id === caller.id }));
}

export async function endSignIn({ db }: Context, signIn: SignIn): Promise<void> {
  await db('signIns').where(signIn).delete();
}
