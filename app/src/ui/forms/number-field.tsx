import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Field, type FieldProps } from './field';
import { Input } from './input';

/** Anything but digits stays as typed, for the schema to refuse in words. */
const read = (text: string): number | string | null => (/^\d{1,15}$/.test(text) ? Number(text) : text || null);

/** A whole number. */
export function NumberField<Values extends FieldValues>(props: FieldProps<Values>): ReactElement {
  return (
    <Field<Values, number | string> {...props}>
      {({ value, onChange, focusRef, aria }) => (
        <Input
          ref={focusRef}
          inputMode="numeric"
          selectTextOnFocus
          value={String(value ?? '')}
          onChangeText={(text) => onChange(read(text))}
          {...aria}
        />
      )}
    </Field>
  );
}
