import { useRef } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { type Save, useSave } from '../../ui/forms/use-save';
import { useGoBack } from '../../ui/layout/use-go-back';

export function useSaveAndLeave<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  write: (values: Values) => Promise<unknown>,
): Save {
  const goBack = useGoBack('/payments');
  // On a phone the editor can still be tapped while it slides away.
  const isSaved = useRef(false);
  return useSave(form, async (values) => {
    if (isSaved.current) return;
    await write(values);
    isSaved.current = true;
    goBack();
  });
}
