import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { Icon, type IconType } from './icon';
import { Text } from './text';
import { RADIUS, space, TARGET, type Tone } from './theme/tokens';
import { useColors } from './theme/use-colors';
import { Touchable } from './touchable';

export interface Action {
  label: string;
  onPress(): void;
  icon?: IconType;
}

type Kind = 'primary' | 'secondary' | 'quiet' | 'danger';

interface ButtonProps extends Action {
  kind?: Kind;
  busy?: boolean;
  disabled?: boolean;
  /** A fuller name for screen readers, where the label leans on what stands beside it. */
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

const TONES: Record<Kind, Tone> = { primary: 'onAccent', secondary: 'ink', quiet: 'accent', danger: 'accent' };

export function Button({
  label,
  icon,
  kind = 'primary',
  busy = false,
  onPress,
  style,
  ...props
}: ButtonProps): ReactElement {
  const colors = useColors();
  const tone = TONES[kind];
  const looks: Record<Kind, ViewStyle> = {
    primary: { backgroundColor: colors.accent, outlineOffset: 2 },
    secondary: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.outline },
    quiet: { paddingHorizontal: space.md },
    danger: { borderWidth: 1, borderColor: colors.accent },
  };
  return (
    <Touchable
      aria-busy={busy}
      onPress={() => !busy && onPress()}
      style={[styles.button, looks[kind], style]}
      {...props}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[tone]} size={20} />
      ) : (
        icon && <Icon icon={icon} tone={tone} />
      )}
      <Text variant="strong" tone={tone} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps extends Required<Action> {
  tone?: Tone;
  /** For a screen's main action. */
  filled?: boolean;
  disabled?: boolean;
}

export function IconButton({ label, icon, tone, filled, ...props }: IconButtonProps): ReactElement {
  const { accent } = useColors();
  return (
    <Touchable
      aria-label={label}
      style={[styles.iconButton, filled && { backgroundColor: accent, outlineOffset: 2 }]}
      {...props}
    >
      <Icon icon={icon} tone={filled ? 'onAccent' : tone} size={22} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: TARGET,
    minWidth: 72,
    maxWidth: '100%',
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: RADIUS,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
  },
  label: { flexShrink: 1 },
  iconButton: { width: TARGET, height: TARGET, borderRadius: RADIUS, alignItems: 'center', justifyContent: 'center' },
});
