import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactElement, useId, useState } from 'react';
import { StyleSheet } from 'react-native';
import { type Choice, OptionPicker, type PickerProps } from '../../ui/forms/select-field';
import { Icon } from '../../ui/icon';
import { useRowStyle } from '../../ui/lists/row-style';
import { RowText } from '../../ui/lists/row-text';
import { Text } from '../../ui/text';
import type { Tone } from '../../ui/theme/tokens';
import { Touchable } from '../../ui/touchable';

interface Props<Value> extends Omit<PickerProps<Value>, 'id' | 'onClose'> {
  subtitle?: string;
  /** Stands for a value that is none of the options. */
  fallback?: string;
  tone?: Tone;
}

/** A ruled line with something from the file on the left, and how it is taken on the right. */
export function ChoiceRow<Value extends Choice>({ subtitle, fallback, tone, ...picker }: Props<Value>): ReactElement {
  const id = useId();
  const [isOpen, setOpen] = useState(false);
  const chosen = picker.options.find(({ value }) => value === picker.value);
  const shown = chosen?.label ?? fallback;
  return (
    <>
      <Touchable
        role="combobox"
        aria-label={picker.title}
        aria-expanded={isOpen}
        aria-controls={isOpen ? id : undefined}
        accessibilityValue={{ text: shown }}
        onPress={() => setOpen(true)}
        style={useRowStyle()}
      >
        <RowText title={picker.title} subtitle={subtitle} />
        {chosen?.picture}
        <Text variant="label" tone={tone} align="right" style={styles.shown}>
          {shown}
        </Text>
        <Icon icon={ChevronDown} tone="muted" size={18} />
      </Touchable>
      {isOpen && <OptionPicker {...picker} id={id} onClose={() => setOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({ shown: { maxWidth: '45%' } });
