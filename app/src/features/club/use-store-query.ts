import type { ClubStore } from '@rollbook/client/store/club-store';
import { QueryWatch, type Watched } from '@rollbook/client/store/query-watch';
import { type Query, resultAhead } from '@rollbook/client/store/read-ahead';
import isEqual from 'fast-deep-equal/es6';
import { useEffect, useRef, useState } from 'react';

/**
 * Runs a query once, and again after each commit that changes what is `watched`. An unchanged result renders nothing,
 * and a failure goes to the error boundary.
 */
export function useStoreQuery<Args extends unknown[], Result>(
  store: ClubStore,
  watched: Watched,
  query: Query<Args, Result>,
  args: Args,
): Result | undefined {
  const [outcome, setOutcome] = useState<{ result?: Result; error?: unknown }>(
    () => resultAhead(store, query, args) ?? {},
  );
  const watch = useRef<QueryWatch<Result>>(undefined);
  const argsKey = JSON.stringify(args);
  // A screen that opens behind another still needs its first result.
  const isPaused = watched === 'nothing' && 'result' in outcome;

  // biome-ignore lint/correctness/useExhaustiveDependencies: the arguments are compared as JSON
  useEffect(() => {
    watch.current = new QueryWatch(
      store,
      (db) => query(db, ...args),
      (next) => setOutcome((last) => (isEqual(last, next) ? last : next)),
    );
    return watch.current.stop;
  }, [store, query, argsKey]);

  // biome-ignore lint/correctness/useExhaustiveDependencies: each new watch must be told too
  useEffect(() => {
    if (isPaused) watch.current?.pause();
    else watch.current?.watch(watched);
  }, [store, query, argsKey, watched, isPaused]);

  if ('error' in outcome) throw outcome.error;
  return outcome.result;
}
