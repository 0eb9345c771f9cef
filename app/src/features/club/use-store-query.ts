import type { ClubStore } from '@rollbook/client/store/club-store';
import type { Reader } from '@rollbook/client/store/reader';
import type { TableName } from '@rollbook/core/tables/tables';
import isEqual from 'fast-deep-equal/es6';
import { useEffect, useEffectEvent, useState } from 'react';

export type Query<Args extends unknown[], Result> = (db: Reader, ...args: Args) => Promise<Result>;

/**
 * Runs a query once, and again after each commit that changes what is `watched`. An unchanged result renders nothing,
 * and a failure goes to the error boundary.
 */
export function useStoreQuery<Args extends unknown[], Result>(
  store: ClubStore,
  watched: 'nothing' | 'rows' | 'everything' | readonly TableName[],
  query: Query<Args, Result>,
  args: Args,
): Result | undefined {
  const [outcome, setOutcome] = useState<{ result?: Result; error?: unknown }>({});
  const read = useEffectEvent(() => store.read((db) => query(db, ...args)));
  const argsKey = JSON.stringify(args);
  // A screen that opens behind another still needs its first result.
  const isPaused = watched === 'nothing' && 'result' in outcome;

  // biome-ignore lint/correctness/useExhaustiveDependencies: `read` uses the query and its arguments
  useEffect(() => {
    if (isPaused) return;
    let current = true;
    let running = false;
    let outdated = false;

    // Commits that land during a run share one more run, so a long download cannot pile up reads.
    async function refresh(): Promise<void> {
      outdated = true;
      if (running) return;
      running = true;
      while (current && outdated) {
        outdated = false;
        const next = await read().then(
          (result) => ({ result }),
          (error: unknown) => ({ error }),
        );
        if (current) setOutcome((last) => (isEqual(last, next) ? last : next));
      }
      running = false;
    }

    void refresh();
    const unsubscribe = store.subscribe(({ tables }) => {
      const hasChanged = typeof watched === 'string' ? tables.size > 0 : watched.some((table) => tables.has(table));
      if (watched === 'everything' || hasChanged) void refresh();
    });
    return () => {
      current = false;
      unsubscribe();
    };
  }, [store, watched, isPaused, query, argsKey]);

  if ('error' in outcome) throw outcome.error;
  return outcome.result;
}
