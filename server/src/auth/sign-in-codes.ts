import { randomInt } from 'node:crypto';
import { SIGN_IN_CODE_DIGITS } from '@rollbook/core/sync/requests';
import { Refusal } from '@rollbook/core/sync/wire';
import type { Context } from '../context';
import { hashCode } from './signing-key';

export const CODE_MINUTES = 10;
const TRIES = 5;
// Each code brings fresh tries, so without a limit on codes one could be guessed.
const MOST_UNUSED_CODES = 10;
const QUIET_SECONDS = 3600;

/** Replaces any earlier code of this user's. */
export async function issueCode({ db, key, now }: Context, userId: string): Promise<string> {
  const code = String(randomInt(10 ** SIGN_IN_CODE_DIGITS)).padStart(SIGN_IN_CODE_DIGITS, '0');
  const expiresAt = now() + CODE_MINUTES * 60_000;
  await db('signInCodes')
    .where('expiresAt', '<=', expiresAt - QUIET_SECONDS * 1000)
    .delete();
  const fresh = { codeHash: hashCode(key, userId, code), triesLeft: TRIES, expiresAt };
  const issued = await db('signInCodes')
    .insert({ ...fresh, userId, unusedCodes: 1 })
    .onConflict('userId')
    .merge({ ...fresh, unusedCodes: db.raw('?? + 1', ['signInCodes.unusedCodes']) })
    .where('signInCodes.unusedCodes', '<', MOST_UNUSED_CODES)
    .returning('userId');
  if (issued.length === 0) {
    throw new Refusal('rate_limited', 'Too many codes were asked for. Try again in an hour.', QUIET_SECONDS);
  }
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
