import Check from 'lucide-react-native/icons/check';
import { type ReactElement, type ReactNode, useId } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { Icon } from '../icon';
import { RADIUS, space } from '../theme/tokens';
import { useColors } from '../theme/use-colors';
import { Touchable } from '../touchable';
import { useRowStyle } from './row-style';
import { RowText, type RowTextProps } from './row-text';

interface Props extends RowTextProps {
  checked: boolean;
  onChange(checked: boolean): void;
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
  /** Small pictures under the title, and what they say to a screen reader. */
  signs?: { drawn: ReactNode; spoken: string };
}

/** A checkbox as wide as the row, for a thumb that is not looking. */
export function CheckRow({ checked, onChange, trailing, signs, style, ...text }: Props): ReactElement {
  const colors = useColors();
  const signsId = useId();
  // A browser reads the description from the page, and a phone from the hint.
  const described = signs && { 'aria-label': text.title, 'aria-describedby': signsId, accessibilityHint: signs.spoken };
  return (
    <Touchable
      role="checkbox"
      aria-checked={checked}
      onPress={() => onChange(!checked)}
      style={[useRowStyle(checked), style]}
      {...described}
    >
      <View
        style={[
          styles.box,
          checked ? { backgroundColor: colors.accent, borderColor: colors.accent } : { borderColor: colors.outline },
        ]}
      >
        {checked && <Icon icon={Check} tone="onAccent" size={18} strokeWidth={3} />}
      </View>
      <RowText {...text}>
        {signs && (
          <View id={signsId} role="img" aria-label={signs.spoken} style={styles.signs}>
            {signs.drawn}
          </View>
        )}
      </RowText>
      {trailing}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  signs: { height: 16, flexDirection: 'row', alignItems: 'center', gap: space.sm },
  box: { width: 28, height: 28, borderWidth: 2, borderRadius: RADIUS, alignItems: 'center', justifyContent: 'center' },
});
