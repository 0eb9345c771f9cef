import { type ReactElement, type Ref, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { scaledType, useFontScale } from '../theme/font-scale';
import { space } from '../theme/tokens';
import { TYPE } from '../theme/type';
import { useColors } from '../theme/use-colors';
import { boxStyle } from './box-style';
import { useSubmit } from './form';

interface Props extends Omit<TextInputProps, 'onFocus' | 'onBlur'> {
  'aria-label': string;
  'aria-invalid'?: boolean;
  ref?: Ref<TextInput>;
}

export function Input({ style, ...props }: Props): ReactElement {
  const colors = useColors();
  const submit = useSubmit();
  const scale = useFontScale();
  const [isFocused, setFocused] = useState(false);
  const ring = props['aria-invalid'] ? colors.accent : colors.ink;
  return (
    <TextInput
      placeholderTextColor={colors.muted}
      cursorColor={colors.accent}
      // React Native for Web reads only `blurOnSubmit`.
      {...(!props.multiline && { onSubmitEditing: () => submit?.(), blurOnSubmit: false })}
      onFocus={() => setFocused(true)}
      onBlur={() => setFocused(false)}
      style={scaledType(
        [
          styles.input,
          boxStyle(colors, props['aria-invalid']),
          { color: colors.ink },
          props.multiline && styles.multiline,
          isFocused && [styles.focused, { outlineColor: ring }],
          style,
        ],
        scale,
      )}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: { fontSize: TYPE.body.fontSize, paddingVertical: space.md },
  multiline: { minHeight: 96, textAlignVertical: 'top' },
  focused: { outlineStyle: 'solid', outlineWidth: 2, outlineOffset: -1 },
});
