import { useSyncExternalStore } from 'react';

/** Something the platform knows and may change its mind about. */
export interface Fact<Value> {
  get(): Value;
  set(value: Value): void;
  subscribe(listener: () => void): () => void;
}

export function createFact<Value>(first: Value): Fact<Value> {
  let current = first;
  const listeners = new Set<() => void>();
  return {
    get: () => current,
    set(value): void {
      current = value;
      for (const listener of [...listeners]) listener();
    },
    subscribe(listener): () => void {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

export const useFact = <Value>(fact: Fact<Value>): Value => useSyncExternalStore(fact.subscribe, fact.get);
