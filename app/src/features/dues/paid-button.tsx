import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../ui/icon';
import { useIsWide } from '../../ui/layout/use-is-wide';
import { Text } from '../../ui/text';
import { RADIUS, space, TARGET } from '../../ui/theme/tokens';
import { useColors } from '../../ui/theme/use-colors';
import { Touchable } from '../../ui/touchable';

interface Props {
  label: string;
  'aria-label': string;
}

export function PaidButton({ label, method, ...props }: Props & { method: string; onPress(): void }): ReactElement {
  const { accent } = useColors();
  return (
    <Touchable style={[styles.box, useIsWide() && styles.wide, { borderColor: accent }]} {...props}>
      <Text variant="strong" tone="accent">
        {label}
      </Text>
      <Text variant="small" tone="muted">
        {method}
      </Text>
    </Touchable>
  );
}

/** Takes the button's place and size, and ignores the second half of a double tap. */
export function PaidStamp({ label, ...props }: Props): ReactElement {
  const { soft } = useColors();
  return (
    <View
      accessible
      role="status"
      style={[styles.box, useIsWide() && styles.wide, { backgroundColor: soft.good, borderColor: soft.good }]}
      {...props}
    >
      <Icon icon={Check} tone="good" size={22} strokeWidth={2.5} />
      <Text variant="label" tone="good">
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    minWidth: 80,
    minHeight: TARGET,
    paddingHorizontal: space.sm,
    borderWidth: 1,
    borderRadius: RADIUS,
    alignItems: 'center',
    justifyContent: 'center',
  },
  // Room for the longest method, so that the amounts before it line up.
  wide: { minWidth: 120 },
});
