import { RuleError } from '@rollbook/core/problems';
import { Refusal } from '@rollbook/core/sync/wire';
import type { Clock, Fetch, KeyValueStore } from '../ports';
import { createRequester } from './requests';

const KEY = 'server';

interface AddressPorts {
  /** The address that was built in, or nothing. */
  serverUrl: string;
  fetch: Fetch;
  clock: Clock;
  settings: KeyValueStore;
}

const refusal = (problem: string): RuleError => new RuleError(problem, 'address');

/** Takes what people type or paste: a bare name, or any link to the server, such as an invite. */
function originOf(typed: string): string {
  const text = typed.trim();
  const link = text.includes('://') ? text : `https://${text}`;
  const url = URL.canParse(link) ? new URL(link) : null;
  // An e-mail address would pass for a user name and a host.
  if (!url || !/^https?:$/.test(url.protocol) || url.username || url.password) throw refusal('notAServerAddress');
  return url.origin;
}

/** A choice holds until the app is built with another address. */
export async function readServerUrl({ settings, serverUrl }: AddressPorts): Promise<string> {
  const choice: { url: string; insteadOf: string } | null = JSON.parse((await settings.get(KEY)) ?? 'null');
  return choice?.insteadOf === serverUrl ? choice.url : serverUrl;
}

/** Remembers an address once a Rollbook server has answered at it. */
export async function chooseServerUrl(ports: AddressPorts, typed: string): Promise<string> {
  const url = originOf(typed);
  let hasAnswered = false;
  const fetch: Fetch = async (...request) => {
    const response = await ports.fetch(...request);
    hasAnswered = true;
    return response;
  };
  const request = createRequester({ serverUrl: url, fetch, clock: ports.clock });
  const health = await request<{ status?: string } | null>('GET', '/health').catch((error: unknown) => {
    if (error instanceof Refusal && error.code === 'unavailable') throw refusal('serverUnwell');
    if (!hasAnswered) throw refusal(url.startsWith('https:') ? 'noServerThere' : 'noPlainServerThere');
  });
  if (health?.status !== 'ok') throw refusal('notRollbook');
  await ports.settings.set(KEY, JSON.stringify({ url, insteadOf: ports.serverUrl }));
  return url;
}
