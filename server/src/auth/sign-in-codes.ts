import { randomInt } from 'node:crypto';
import { SIGN_IN_CODE_DIGITS } from '@rollbook/core/sync/requests';
import type { Context } from '../context';
import { hashCode } from './signing-key';

export const CODE_MINUTES = 10;
const TRIES = 5;

/** Replaces any earlier code of this user's. */
export async function issueCode({ db, key, now }: Context, userId: string): Promise<string> {
  const code = String(randomInt(10 ** SIGN_IN_CODE_DIGITS)).padStart(SIGN_IN_CODE_DIGITS, '0');
  const expiresAt = now() + CODE_MINUTES * 60_000;
  await db('signInCodes').where('expiresAt', '<=', now()).delete();
  await db('signInCodes')
    .insert({ userId, codeHash: hashCode(key, userId, code), triesLeft: TRIES, expiresAt })
    .onConflict('userId')
    .merge();
  return code;
}

/** True once for the right code. The try is counted first, so guesses sent at once get no extra ones. */
export async function redeemCode({ db, key, now }: Context, userId: string, code: string): Promise<boolean> {
  const counted = await db('signInCodes')
    .where({ userId })
    .where('triesLeft', '>', 0)
    .where('expiresAt', '>', now())
    .decrement('triesLeft');
  if (counted === 0) return false;
  const redeemed = await db('signInCodes')
    .where({ userId, codeHash: hashCode(key, userId, code) })
    .delete();
  return redeemed === 1;
}
