import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput, View } from 'react-native';
import { IconButton } from './buttons';
import { Input } from './forms/input';
import { Icon } from './icon';
import { space, TARGET } from './theme/tokens';

interface Props {
  label: string;
  value: string;
  onChange(value: string): void;
  onSubmit?(): void;
  autoFocus?: boolean;
}

export function SearchBar({ label, value, onChange, onSubmit, autoFocus }: Props): ReactElement {
  const { t } = useTranslation();
  const input = useRef<TextInput>(null);
  function clear(): void {
    onChange('');
    input.current?.focus();
  }
  return (
    <View style={styles.bar}>
      <Input
        ref={input}
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChange}
        onSubmitEditing={onSubmit}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
      />
      <View style={styles.glass}>
        <Icon icon={Search} tone="muted" />
      </View>
      {value !== '' && (
        <View style={styles.clear}>
          <IconButton label={t('common.clearSearch')} icon={X} tone="muted" onPress={clear} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { justifyContent: 'center' },
  input: { paddingLeft: 40, paddingRight: TARGET },
  glass: { position: 'absolute', left: space.md, pointerEvents: 'none' },
  clear: { position: 'absolute', right: 0 },
});
