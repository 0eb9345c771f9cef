import { useCallback } from 'react';
import { useProblemText } from '../../i18n/use-problem-text';
import { useToast } from './toast';

/** Runs a step that has no form to show its failure in, and shows it in a toast. */
export function useAttempt(): (step: () => unknown) => Promise<void> {
  const toast = useToast();
  const problemText = useProblemText();
  return useCallback(
    async (step) => {
      try {
        await step();
      } catch (error) {
        toast(problemText(error));
      }
    },
    [toast, problemText],
  );
}
