import { ERROR_STATUSES, type ErrorCode, Refusal } from '@rollbook/core/sync/wire';
import type { Clock, Fetch } from '../ports';

export const REQUEST_TIMEOUT_MS = 15_000;

type Method = 'GET' | 'POST' | 'DELETE';
export interface RequestOptions {
  body?: unknown;
  token?: string;
  timeoutMs?: number;
  signal?: AbortSignal;
}
export type Requester = <Answer>(method: Method, path: string, options?: RequestOptions) => Promise<Answer>;
/** A request as the signed-in user. */
export type Call = <Answer>(method: Method, path: string, body?: unknown, patience?: Patience) => Promise<Answer>;
export type Patience = Pick<RequestOptions, 'timeoutMs' | 'signal'>;

/** Rollbook's server did not answer: no network, a timeout, or something else answering in its place. */
export class Unreachable extends Error {}

export function createRequester({
  serverUrl,
  fetch,
  clock,
}: {
  serverUrl: string;
  fetch: Fetch;
  clock: Clock;
}): Requester {
  return async <Answer>(method: Method, path: string, options: RequestOptions = {}): Promise<Answer> => {
    const { body, token, timeoutMs = REQUEST_TIMEOUT_MS, signal } = options;
    const controller = new AbortController();
    const abort = (): void => controller.abort();
    const cancelTimeout = clock.after(timeoutMs, abort);
    signal?.addEventListener('abort', abort);
    if (signal?.aborted) abort();
    let response: Response;
    let answer: unknown;
    try {
      response = await fetch(serverUrl + path, {
        method,
        signal: controller.signal,
        headers: {
          ...(token ? { authorization: `Bearer ${token}` } : {}),
          // Also without a body: iOS may otherwise call it a form, which the server refuses.
          ...(method === 'POST' ? { 'content-type': 'application/json' } : {}),
        },
        body: body === undefined ? undefined : JSON.stringify(body),
      });
      answer = response.status === 204 ? undefined : await response.json();
    } catch (cause) {
      throw new Unreachable('The server did not answer', { cause });
    } finally {
      cancelTimeout();
      signal?.removeEventListener('abort', abort);
    }
    if (response.ok) return answer as Answer;
    throw refusalIn(response, answer) ?? new Unreachable(`Something else answered with status ${response.status}`);
  };
}

/** Only the server's own error, with its own status, counts: a proxy or Wi-Fi login page must not wipe a club. */
function refusalIn(response: Response, answer: unknown): Refusal | null {
  const { error, message } = (answer ?? {}) as { error?: ErrorCode; message?: string };
  if (!error || ERROR_STATUSES[error] !== response.status) return null;
  return new Refusal(error, String(message), Number(response.headers.get('retry-after')) || undefined);
}

export const isRefusal = (error: unknown, code: ErrorCode): boolean => error instanceof Refusal && error.code === code;
