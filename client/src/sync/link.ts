import { type Call, Unreachable } from '../server/requests';
import type { ClubStore } from '../store/club-store';

/** A club's store and its way to the server: what each phase of a sync is handed. */
export interface Link {
  store: ClubStore;
  call: Call;
}

/** Calls a sync route. An answer without a history mark came from something other than our server. */
export async function callSync<Answer extends { history: string }>(
  { store, call }: Link,
  route: string,
  query: Record<string, string | number | null>,
  body?: unknown,
): Promise<Answer> {
  const given = Object.entries({ clubId: store.context.clubId, ...query }).filter(([, value]) => value !== null);
  const search = given.map(([name, value]) => `${name}=${encodeURIComponent(String(value))}`).join('&');
  const answer = await call<Answer | null>(body ? 'POST' : 'GET', `/sync/${route}?${search}`, body);
  if (typeof answer?.history !== 'string') throw new Unreachable('Something else answered');
  return answer;
}
