import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Chip, type Option } from '../chips';
import { Row } from '../layout/stack';
import { Field, type FieldProps } from './field';

const toggled = <Value,>(chosen: Value[], value: Value): Value[] =>
  chosen.includes(value) ? chosen.filter((other) => other !== value) : [...chosen, value];

/** Any number of a few options, all in view. */
export function MultiChoiceField<Values extends FieldValues, Value extends string | number>({
  options,
  ...props
}: FieldProps<Values> & { options: readonly Option<Value>[] }): ReactElement {
  return (
    <Field<Values, Value[]> {...props}>
      {({ value, onChange, aria }) => (
        <Row wrap role="group" aria-label={props.label} aria-describedby={aria['aria-describedby']}>
          {options.map((option) => (
            <Chip
              key={option.value}
              label={option.label}
              icon={option.icon}
              selected={value?.includes(option.value) ?? false}
              onPress={() => onChange(toggled(value ?? [], option.value))}
            />
          ))}
        </Row>
      )}
    </Field>
  );
}
