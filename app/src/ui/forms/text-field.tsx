import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { TextInputProps } from 'react-native';
import { Field, type FieldProps } from './field';
import { Input } from './input';

type Props<Values extends FieldValues> = FieldProps<Values> &
  Omit<TextInputProps, 'value' | 'onChangeText' | 'onFocus' | 'onBlur'>;

export function TextField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  optional,
  ...input
}: Props<Values>): ReactElement {
  return (
    <Field<Values, string> {...{ control, name, label, hint, optional }}>
      {({ value, onChange, focusRef, aria }) => (
        // Empty is null, as in a stored row, so that typing and deleting leaves the form unchanged.
        <Input
          ref={focusRef}
          value={value ?? ''}
          onChangeText={(text) => onChange(text || null)}
          autoComplete="off"
          {...aria}
          {...input}
        />
      )}
    </Field>
  );
}
