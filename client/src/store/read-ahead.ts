import type { ClubStore } from './club-store';
import type { Reader } from './reader';

export type Query<Args extends unknown[], Result> = (db: Reader, ...args: Args) => Promise<Result>;

/** Long enough for a slow launch. Some results depend on the time of day. */
const KEPT_MS = 10_000;

const kept = new WeakMap<ClubStore, { query: unknown; args: string; result: unknown; at: number }>();

/** Runs a query for a screen that is about to open, so that its first frame has the result. A store keeps one. */
export async function readAhead<Args extends unknown[]>(
  store: ClubStore,
  query: Query<Args, unknown>,
  ...args: Args
): Promise<void> {
  await store.read(async (db) => {
    const result = await query(db, ...args);
    kept.set(store, { query, args: JSON.stringify(args), result, at: store.context.clock.now() });
    const unsubscribe = store.subscribe(({ tables }) => {
      if (tables.size === 0) return;
      kept.delete(store);
      unsubscribe();
    });
  });
}

/** What `readAhead` found for this query, unless a row has changed since. */
export function resultAhead<Args extends unknown[], Result>(
  store: ClubStore,
  query: Query<Args, Result>,
  args: Args,
): { result: Result } | undefined {
  const found = kept.get(store);
  if (found?.query !== query || found.args !== JSON.stringify(args)) return undefined;
  return Math.abs(store.context.clock.now() - found.at) < KEPT_MS ? { result: found.result as Result } : undefined;
}
