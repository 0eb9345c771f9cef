import { RuleError } from '@rollbook/core/problems';
import { useState } from 'react';
import { type FieldValues, get, type Path, type UseFormReturn } from 'react-hook-form';
import { useProblemText } from '../../i18n/use-problem-text';
import { focusFirstError } from '../focus/focus';

export interface Save {
  submit(): Promise<void>;
  busy: boolean;
  /** Why the last save failed, unless a field shows it. */
  failure: string | undefined;
}

// Kept by form, so that two save buttons on one form cannot both be at work.
const saving = new WeakSet<object>();
const lastSaved = new WeakMap<object, string>();

/** Whether leaving the form now would lose nothing. */
export const isSavedOrSaving = <Values extends FieldValues>(form: UseFormReturn<Values>): boolean =>
  saving.has(form.control) || lastSaved.get(form.control) === JSON.stringify(form.getValues());

/** Checks the form and hands its values to `write`, once however often it is tapped. */
export function useSave<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  write: (values: Values) => unknown,
): Save {
  const problemText = useProblemText();
  const [busy, setBusy] = useState(false);
  const [failure, setFailure] = useState<string>();

  function show(error: unknown): void {
    if (error instanceof RuleError && error.field && get(form.getValues(), error.field) !== undefined) {
      form.setError(error.field as Path<Values>, { message: error.problem }, { shouldFocus: true });
      focusFirstError();
    } else {
      setFailure(problemText(error));
    }
  }

  async function writeAndRemember(values: Values): Promise<void> {
    const entered = JSON.stringify(form.getValues());
    await write(values);
    lastSaved.set(form.control, entered);
  }

  async function submit(): Promise<void> {
    if (saving.has(form.control)) return;
    saving.add(form.control);
    setBusy(true);
    setFailure(undefined);
    await form.handleSubmit(writeAndRemember, focusFirstError)().catch(show);
    saving.delete(form.control);
    setBusy(false);
  }

  return { submit, busy, failure };
}
