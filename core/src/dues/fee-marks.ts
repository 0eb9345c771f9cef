import type { Standing } from './standing';

export type FeeMark = 'owes' | 'cardEnding';

/** What the roll points out about a student, if anything. */
export function feeMarkOf(standing: Standing | null): FeeMark | null {
  if (standing?.state === 'due' || standing?.state === 'overdue') return 'owes';
  return standing?.state === 'classesLeft' && standing.classes <= 1 ? 'cardEnding' : null;
}
