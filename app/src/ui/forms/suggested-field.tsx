import type { ReactElement } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { Chip } from '../chips';
import { Column, Row } from '../layout/stack';
import type { FieldProps } from './field';
import { TextField } from './text-field';

const MOST_SHOWN = 6;

/** Free text, with the likely answers one tap away. Typing narrows them. */
export function SuggestedField<Values extends FieldValues>({
  suggestions,
  ...props
}: FieldProps<Values> & { suggestions: readonly string[] }): ReactElement {
  const { field } = useController({ control: props.control, name: props.name });
  const text: string = field.value ?? '';
  const search = suggestions.includes(text) ? '' : text.trim().toLowerCase();
  const shown = suggestions.filter((one) => one !== text && one.toLowerCase().includes(search)).slice(0, MOST_SHOWN);
  return (
    <Column gap="sm">
      <TextField {...props} />
      {shown.length > 0 && (
        <Row wrap>
          {shown.map((suggestion) => (
            <Chip key={suggestion} label={suggestion} onPress={() => field.onChange(suggestion)} />
          ))}
        </Row>
      )}
    </Column>
  );
}
