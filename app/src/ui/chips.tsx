import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import type { Action } from './buttons';
import { Icon, type IconType } from './icon';
import { useIsWide } from './layout/use-is-wide';
import { Text } from './text';
import { RADIUS, space, TARGET, type Tone } from './theme/tokens';
import { useColors } from './theme/use-colors';
import { Touchable } from './touchable';

export interface Option<Value> {
  value: Value;
  label: string;
  icon?: IconType;
  /** Drawn before the label in a picker's list. */
  picture?: ReactElement;
}

interface ChipProps extends Action {
  /** Left out, the chip is a plain button. */
  selected?: boolean;
  role?: 'checkbox' | 'radio';
  isFinal?: boolean;
  /** For a label that is only a sign. */
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

export function Chip({ label, icon, selected, role = 'checkbox', isFinal, style, ...props }: ChipProps): ReactElement {
  const colors = useColors();
  const isWide = useIsWide();
  const tone = selected ? 'accent' : 'ink';
  return (
    <Touchable
      {...(selected !== undefined && { role, 'aria-checked': selected, isFinal })}
      {...props}
      style={[
        styles.chip,
        !isWide && styles.filling,
        selected
          ? {
              backgroundColor: colors.soft.accent,
              borderColor: colors.accent,
              boxShadow: `inset 0 0 0 1px ${colors.accent}`,
            }
          : { backgroundColor: colors.surface, borderColor: colors.outline },
        style,
      ]}
    >
      {icon && <Icon icon={icon} tone={selected ? 'accent' : 'muted'} size={16} />}
      <Text variant="label" tone={tone} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

/** A status or a kind. It cannot be tapped. */
export function Tag({ label, tone = 'muted', icon }: { label: string; tone?: Tone; icon?: IconType }): ReactElement {
  return (
    <View style={[styles.tag, { backgroundColor: useColors().soft[tone] }]}>
      {icon && <Icon icon={icon} tone={tone} size={14} />}
      <Text variant="label" tone={tone} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: TARGET,
    minWidth: TARGET,
    maxWidth: '100%',
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderRadius: RADIUS,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
  // On a phone each line of chips is filled, so that wrapping leaves no ragged edge.
  filling: { flexGrow: 1 },
  tag: {
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderRadius: RADIUS,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
  },
  label: { flexShrink: 1 },
});
