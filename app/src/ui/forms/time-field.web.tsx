import type { Time } from '@rollbook/core/time/days';
import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { BrowserInput } from './browser-input';
import { Field, type FieldProps } from './field';

export function TimeField<Values extends FieldValues>(props: FieldProps<Values>): ReactElement {
  return <Field<Values, Time> {...props}>{(binding) => <BrowserInput type="time" {...binding} />}</Field>;
}
