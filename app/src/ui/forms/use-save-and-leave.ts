import type { Href } from 'expo-router';
import { useRef } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useGoBack } from '../layout/use-go-back';
import { type Save, useSave } from './use-save';

/** Saves an editor's form, once, and goes back. */
export function useSaveAndLeave<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  back: Href,
  write: (values: Values) => Promise<unknown>,
): Save {
  const goBack = useGoBack(back);
  // On a phone the editor can still be tapped while it slides away.
  const isSaved = useRef(false);
  return useSave(form, async (values) => {
    if (isSaved.current) return;
    await write(values);
    isSaved.current = true;
    goBack();
  });
}
