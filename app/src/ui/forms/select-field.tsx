import { searchByName } from '@rollbook/core/students/names';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactElement, useId, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../buttons';
import type { Option } from '../chips';
import { Dialog } from '../feedback/dialog';
import { Icon } from '../icon';
import { Section } from '../layout/section';
import { Column } from '../layout/stack';
import { List } from '../lists/list';
import { ListRow } from '../lists/list-row';
import { SearchBar } from '../search-bar';
import { Text } from '../text';
import { type ControlAria, Field, type FieldProps } from './field';
import { PickerButton } from './picker-button';

export type Choice = string | number;
const SEARCHABLE_FROM = 9;
// A ladder of belts stays under this, and so keeps its order.
const CHOICE_FIRST_FROM = 30;

export interface PickerProps<Value> {
  id: string;
  title: string;
  value: Value | null;
  options: readonly Option<Value>[];
  onPick(value: Value): void;
  onClose(): void;
}

export function OptionPicker<Value extends Choice>({
  id,
  title,
  value,
  options,
  onPick,
  onClose,
}: PickerProps<Value>): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const isLong = options.length >= SEARCHABLE_FROM;
  // A very long list starts with the present choice, which would otherwise be far out of view.
  const isFirst = (option: Option<Value>): boolean => options.length >= CHOICE_FIRST_FROM && option.value === value;
  const ordered = [...options].sort((a, b) => Number(isFirst(b)) - Number(isFirst(a)));
  const found = searchByName(ordered, query, ({ label }) => label);
  function pick(option: Option<Value> | undefined): void {
    if (!option) return;
    onPick(option.value);
    onClose();
  }
  const row = (option: Option<Value>, key?: Choice): ReactElement => (
    <ListRow
      key={key}
      title={option.label}
      icon={option.icon}
      leading={option.picture}
      selected={option.value === value}
      trailing={option.value === value && <Icon icon={Check} tone="accent" />}
      onPress={() => pick(option)}
    />
  );
  return (
    <Dialog
      id={id}
      title={title}
      scroll={!isLong}
      onClose={onClose}
      actions={<Button kind="secondary" label={t('common.cancel')} onPress={onClose} />}
    >
      {isLong ? (
        <>
          <Column padded gap="lg" style={{ paddingTop: 0 }}>
            <SearchBar
              autoFocus
              label={t('common.search')}
              value={query}
              onChange={setQuery}
              onSubmit={() => query && pick(found[0])}
            />
            {found.length === 0 && <Text tone="muted">{t('common.noMatches')}</Text>}
          </Column>
          <List
            startsOverOn={query}
            data={found}
            keyExtractor={(option) => String(option.value)}
            renderItem={({ item }) => row(item)}
          />
        </>
      ) : (
        <Section>{options.map((option) => row(option, option.value))}</Section>
      )}
    </Dialog>
  );
}

interface SelectProps<Value> {
  value: Value | null;
  options: readonly Option<Value>[];
  aria: ControlAria;
  onChange(value: Value): void;
}

/** One of many options, with a search when they are too many to scan. By itself it serves as a list's filter. */
export function Select<Value extends Choice>({ value, options, aria, onChange }: SelectProps<Value>): ReactElement {
  const pickerId = useId();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <PickerButton
        shown={options.find((option) => option.value === value)?.label}
        icon={ChevronDown}
        aria={aria}
        isOpen={isOpen}
        pickerId={pickerId}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <OptionPicker
          id={pickerId}
          title={aria['aria-label']}
          value={value}
          options={options}
          onPick={onChange}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

/** An option whose value is empty text stands for "none". */
export function SelectField<Values extends FieldValues>({
  options,
  ...props
}: FieldProps<Values> & { options: readonly Option<Choice>[] }): ReactElement {
  return (
    <Field<Values, Choice> {...props}>
      {({ value, onChange, aria }) => <Select value={value ?? ''} options={options} aria={aria} onChange={onChange} />}
    </Field>
  );
}
