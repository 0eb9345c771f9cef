import type { PasskeyListing, PasskeyOptions, PasskeyResponse } from '@rollbook/core/sync/passkeys';
import { Refusal, type User } from '@rollbook/core/sync/wire';
import {
  type AuthenticationResponseJSON,
  generateAuthenticationOptions,
  generateRegistrationOptions,
  type RegistrationResponseJSON,
  verifyAuthenticationResponse,
  verifyRegistrationResponse,
} from '@simplewebauthn/server';
import type { Context } from '../context';
import { isOutage } from '../database/outages';
import { hashCode } from './signing-key';
import { requireUser } from './users';

/** Also how long the browser's prompt stays. The library's one minute is short for a passkey on another device. */
const CHALLENGE_MS = 5 * 60_000;
const MOST_PASSKEYS = 20;
/** Stands for the user in a challenge to sign in, when nobody is known yet. */
const ANYONE = '';

/** Whom passkeys are made for, and the origins that may use them. */
export interface RelyingParty {
  id: string;
  origins: string[];
}

interface StoredPasskey extends PasskeyListing {
  userId: string;
  publicKey: string;
  counter: number;
}

async function remember<Options extends { challenge: string }>(
  { db, key, now }: Context,
  userId: string,
  options: Options,
): Promise<Options> {
  await db('passkeyChallenges').where('expiresAt', '<=', now()).delete();
  const hash = hashCode(key, userId, options.challenge);
  await db('passkeyChallenges').insert({ hash, expiresAt: now() + CHALLENGE_MS });
  return options;
}

/** What both checks expect of a response. A challenge passes once. */
function expectations({ db, key, now }: Context, party: RelyingParty, userId: string): Expectations {
  const spend = (challenge: string): Promise<number> =>
    db('passkeyChallenges')
      .where({ hash: hashCode(key, userId, challenge) })
      .where('expiresAt', '>', now())
      .delete();
  return {
    expectedChallenge: async (challenge) => (await spend(challenge)) === 1,
    expectedOrigin: party.origins,
    expectedRPID: party.id,
  };
}

interface Expectations {
  expectedChallenge(challenge: string): Promise<boolean>;
  expectedOrigin: string[];
  expectedRPID: string;
}

/** The library throws a plain error for each thing that can be wrong with a response. */
function asUnverified(error: unknown): null {
  if (isOutage(error)) throw error;
  return null;
}

export const listPasskeys = ({ db }: Context, userId: string): Promise<PasskeyListing[]> =>
  db('passkeys').where({ userId }).orderBy('createdAt').select('id', 'name', 'createdAt', 'usedAt');

export async function removePasskey({ db }: Context, userId: string, id: string): Promise<void> {
  await db('passkeys').where({ userId, id }).delete();
}

export async function startAddingPasskey(
  context: Context,
  party: RelyingParty,
  userId: string,
): Promise<PasskeyOptions> {
  const [user, passkeys] = await Promise.all([requireUser(context.db, userId), listPasskeys(context, userId)]);
  if (passkeys.length >= MOST_PASSKEYS) {
    throw new Refusal('too_large', `An account holds at most ${MOST_PASSKEYS} passkeys. Remove one first.`);
  }
  const options = await generateRegistrationOptions({
    rpName: 'Rollbook',
    rpID: party.id,
    userName: user.email,
    // Some authenticators list a passkey by this alone, and the library leaves it empty.
    userDisplayName: user.email,
    timeout: CHALLENGE_MS,
    userID: new TextEncoder().encode(user.id),
    excludeCredentials: passkeys.map(({ id }) => ({ id })),
    // A passkey that names its own account lets Sign-in work without telling anyone which addresses have one.
    authenticatorSelection: { residentKey: 'required', userVerification: 'required' },
  });
  return remember(context, userId, options);
}

export async function addPasskey(
  context: Context,
  party: RelyingParty,
  userId: string,
  { response, name = null }: { response: PasskeyResponse; name?: string | null },
): Promise<void> {
  const result = await verifyRegistrationResponse({
    ...expectations(context, party, userId),
    response: response as RegistrationResponseJSON,
  }).catch(asUnverified);
  if (!result?.verified) throw new Refusal('invalid', 'That passkey could not be checked. Start again.');
  const { id, counter, publicKey } = result.registrationInfo.credential;
  const added = await context
    .db<StoredPasskey>('passkeys')
    .insert({
      id,
      userId,
      name,
      counter,
      publicKey: Buffer.from(publicKey).toString('base64'),
      createdAt: context.now(),
    })
    .onConflict('id')
    .ignore()
    .returning('id');
  if (added.length === 0) throw new Refusal('invalid', 'That passkey is already in use.');
}

export const startPasskeySignIn = async (context: Context, party: RelyingParty): Promise<PasskeyOptions> =>
  remember(
    context,
    ANYONE,
    await generateAuthenticationOptions({ rpID: party.id, userVerification: 'required', timeout: CHALLENGE_MS }),
  );

export async function userOfPasskey(context: Context, party: RelyingParty, response: PasskeyResponse): Promise<User> {
  const { db, now } = context;
  const refusal = new Refusal('unauthorized', 'That passkey does not work here. Sign in with a code instead.');
  const passkey = await db<StoredPasskey>('passkeys').where({ id: response.id }).first();
  if (!passkey) throw refusal;
  const result = await verifyAuthenticationResponse({
    ...expectations(context, party, ANYONE),
    response: response as AuthenticationResponseJSON,
    credential: { ...passkey, publicKey: new Uint8Array(Buffer.from(passkey.publicKey, 'base64')) },
  }).catch(asUnverified);
  if (!result?.verified) throw refusal;
  await db('passkeys')
    .where({ id: passkey.id })
    .update({ counter: result.authenticationInfo.newCounter, usedAt: now() });
  return requireUser(db, passkey.userId);
}
