import type { Href } from 'expo-router';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useGoBack } from '../layout/use-go-back';
import { useOnce } from './use-once';
import { type Save, useSave } from './use-save';

/** Saves an editor's form, once, and goes back. */
export function useSaveAndLeave<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  back: Href,
  write: (values: Values) => Promise<unknown>,
): Save {
  const goBack = useGoBack(back);
  const writeAndLeave = useOnce((values: Values) => write(values).then(goBack));
  return useSave(form, writeAndLeave);
}
