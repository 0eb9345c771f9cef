import { RuleError } from '@rollbook/core/problems';
import type { PasskeyListing, PasskeyOptions, PasskeyResponse } from '@rollbook/core/sync/passkeys';
import type { SignInAnswer } from '@rollbook/core/sync/wire';
import type { Call, Requester } from '../server/requests';
import { explain } from './explain';

/** The platform's passkey sheet. */
export interface Authenticator {
  isAvailable(): boolean;
  create(options: PasskeyOptions): Promise<PasskeyResponse | null>;
  get(options: PasskeyOptions): Promise<PasskeyResponse | null>;
}

/** Platforms do not tell a cancelled sheet from one that found no passkey. */
async function answerOf(sheet: Promise<PasskeyResponse | null>, problem: string): Promise<PasskeyResponse> {
  const response = await sheet.catch(() => null);
  if (!response) throw new RuleError(problem);
  return response;
}

export async function provePasskey(
  request: Requester,
  authenticator: Authenticator,
  deviceName?: string | null,
): Promise<SignInAnswer> {
  const options = await request<PasskeyOptions>('POST', '/auth/passkey/options').catch(explain());
  const response = await answerOf(authenticator.get(options), 'noPasskeyUsed');
  return request<SignInAnswer>('POST', '/auth/passkey/verify', { body: { response, deviceName } }).catch(
    explain({ unauthorized: new RuleError('unknownPasskey') }),
  );
}

export async function addPasskey(call: Call, authenticator: Authenticator, name: string | null): Promise<void> {
  const options = await call<PasskeyOptions>('POST', '/auth/passkeys/options').catch(
    explain({ too_large: new RuleError('tooManyPasskeys') }),
  );
  const response = await answerOf(authenticator.create(options), 'noPasskeyMade');
  await call('POST', '/auth/passkeys', { response, name }).catch(explain({ invalid: new RuleError('noPasskeyMade') }));
}

export const listPasskeys = (call: Call): Promise<PasskeyListing[]> =>
  call<{ passkeys: PasskeyListing[] }>('GET', '/auth/passkeys').then(({ passkeys }) => passkeys, explain());

export const removePasskey = (call: Call, id: string): Promise<void> =>
  call<void>('DELETE', `/auth/passkeys?id=${id}`).catch(explain());
