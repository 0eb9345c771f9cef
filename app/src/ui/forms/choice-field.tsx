import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Chip, type Option } from '../chips';
import { Row } from '../layout/stack';
import { Field, type FieldProps } from './field';

/** One of a few options, all in view. */
export function ChoiceField<Values extends FieldValues, Value extends string | number>({
  options,
  ...props
}: FieldProps<Values> & { options: readonly Option<Value>[] }): ReactElement {
  return (
    <Field<Values, Value> {...props}>
      {({ value, onChange, aria }) => (
        <Row wrap role="radiogroup" {...aria}>
          {options.map((option) => (
            <Chip
              key={option.value}
              role="radio"
              label={option.label}
              icon={option.icon}
              selected={option.value === value}
              onPress={() => onChange(option.value)}
            />
          ))}
        </Row>
      )}
    </Field>
  );
}
