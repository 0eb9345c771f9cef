import type { Candidate } from '@rollbook/core/grading/candidates';
import type { HeldRank } from '@rollbook/core/promotions/history';
import { useState } from 'react';

export interface Picks {
  /** The step of each ticked candidate, by their key. */
  steps: ReadonlyMap<string, HeldRank>;
  /** Ticks them for their `next`. */
  tick(candidates: readonly Candidate[]): void;
  untick(candidates: readonly Candidate[]): void;
  /** The candidate as they would be promoted. */
  asPicked(candidate: Candidate): Candidate;
}

/** A tick keeps the step that it showed, so that a colleague's promotion of the same student cannot make it two. */
export function usePicks(): Picks {
  const [steps, setSteps] = useState<Picks['steps']>(new Map());
  return {
    steps,
    tick: (candidates) =>
      setSteps((last) => new Map([...last, ...candidates.map(({ key, next }) => [key, next] as const)])),
    untick: (candidates) =>
      setSteps((last) => {
        const kept = new Map(last);
        for (const { key } of candidates) kept.delete(key);
        return kept;
      }),
    asPicked: (candidate) => ({ ...candidate, next: steps.get(candidate.key) ?? candidate.next }),
  };
}
