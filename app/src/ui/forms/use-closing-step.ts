import type { Href } from 'expo-router';
import { useRef } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useToast } from '../feedback/toast';
import { useAttempt } from '../feedback/use-attempt';
import { useGoBack } from '../layout/use-go-back';

type ClosingStep = (step: () => Promise<() => unknown>, message: string) => Promise<void>;

/** Runs a step that ends an editor without saving, such as deleting its subject, and offers to undo it. */
export function useClosingStep<Values extends FieldValues>(form: UseFormReturn<Values>, back: Href): ClosingStep {
  const { t } = useTranslation();
  const toast = useToast();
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
      toast(message, { label: t('common.undo'), onPress: () => attempt(undo) });
      goBack();
    });
}
