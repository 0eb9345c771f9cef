import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import { Pressable, type PressableProps, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { keyProps } from './focus/key-props';
import { useColors } from './theme/use-colors';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  onPress(): void;
  /** For a radio whose choice closes its dialog: the arrow keys then pass over it without choosing. */
  isFinal?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
  ref?: Ref<View>;
}

/** Whatever can be tapped: it darkens under the pointer, and more under the finger. */
export function Touchable({
  onPress,
  role = 'button',
  disabled,
  isFinal,
  style,
  children,
  ...props
}: TouchableProps): ReactElement {
  const { wash } = useColors();
  const [isHovered, setHovered] = useState(false);
  const washed = <View style={[styles.wash, { backgroundColor: wash }]} />;
  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={() => onPress()}
      onHoverIn={() => setHovered(true)}
      onHoverOut={() => setHovered(false)}
      style={[styles.touchable, style, disabled && styles.disabled]}
      {...(!disabled && keyProps(role, onPress, isFinal))}
      {...props}
    >
      {({ pressed }) => (
        <>
          {(isHovered || pressed) && !disabled && washed}
          {pressed && washed}
          {children}
        </>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  // The browser's focus ring is drawn inside, where a list or a sheet cannot clip it.
  touchable: { overflow: 'hidden', outlineOffset: -2 },
  wash: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  disabled: { opacity: 0.45 },
});
