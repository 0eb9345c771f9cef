import Check from 'lucide-react-native/icons/check';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../icon';
import { RADIUS } from '../theme/tokens';
import { useColors } from '../theme/use-colors';
import { Touchable } from '../touchable';
import { useRowStyle } from './row-style';
import { RowText, type RowTextProps } from './row-text';

interface Props extends RowTextProps {
  checked: boolean;
  onChange(checked: boolean): void;
  trailing?: ReactNode;
}

/** A checkbox as wide as the row, for a thumb that is not looking. */
export function CheckRow({ checked, onChange, trailing, ...text }: Props): ReactElement {
  const colors = useColors();
  return (
    <Touchable role="checkbox" aria-checked={checked} onPress={() => onChange(!checked)} style={useRowStyle(checked)}>
      <View
        style={[
          styles.box,
          checked ? { backgroundColor: colors.accent, borderColor: colors.accent } : { borderColor: colors.outline },
        ]}
      >
        {checked && <Icon icon={Check} tone="onAccent" size={18} strokeWidth={3} />}
      </View>
      <RowText {...text} />
      {trailing}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  box: { width: 28, height: 28, borderWidth: 2, borderRadius: RADIUS, alignItems: 'center', justifyContent: 'center' },
});
