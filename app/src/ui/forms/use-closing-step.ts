import type { Href } from 'expo-router';
import { useRef } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useAttempt } from '../feedback/use-attempt';
import { useUndoOffer } from '../feedback/use-undoable';
import { useGoBack } from '../layout/use-go-back';

type ClosingStep = (step: () => Promise<() => unknown>, message: string) => Promise<void>;

/** Runs a step that ends an editor without saving, such as deleting its subject, and offers to undo it. */
export function useClosingStep<Values extends FieldValues>(form: UseFormReturn<Values>, back: Href): ClosingStep {
  const offerUndo = useUndoOffer();
  const attempt = useAttempt();
  const goBack = useGoBack(back);
  const isClosing = useRef(false);
  return (step, message) =>
    attempt(async () => {
      if (isClosing.current) return;
      isClosing.current = true;
      // Unsaved changes go with their subject, so leaving asks nothing about them.
      form.reset(form.getValues());
      const undo = await step().catch((error: unknown) => {
        isClosing.current = false;
        throw error;
      });
      offerUndo(message, undo);
      goBack();
    });
}
