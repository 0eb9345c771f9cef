import type { Day } from '@rollbook/core/time/days';
import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { BrowserInput } from './browser-input';
import { Field, type FieldProps } from './field';

export function DayField<Values extends FieldValues>(props: FieldProps<Values>): ReactElement {
  return <Field<Values, Day> {...props}>{(binding) => <BrowserInput type="date" {...binding} />}</Field>;
}
