import { readProblem } from '@rollbook/core/problems';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

function problemOf(cause: unknown): string {
  if (typeof cause === 'string') return cause;
  return cause instanceof Object && 'problem' in cause ? String(cause.problem) : 'unexpected';
}

/** Words that say what to do about a `Problem`, or about anything that was thrown. */
export function useProblemText(): (cause: unknown) => string {
  const { t } = useTranslation('problems');
  return useCallback(
    (cause) => {
      const { key, limit } = readProblem(problemOf(cause));
      return t([key, 'unexpected'], { limit });
    },
    [t],
  );
}
