import { useIsFocused } from 'expo-router';
import { type PropsWithChildren, type ReactElement, useRef, useState } from 'react';
import { Dimensions, View } from 'react-native';
import { useToastsAbove } from '../feedback/toast';
import { useColors } from '../theme/use-colors';

/** The ruled foot of a screen, which no toast covers. */
export function Footer({ children }: PropsWithChildren): ReactElement {
  const { rule } = useColors();
  const view = useRef<View>(null);
  const [reach, setReach] = useState(0);
  useToastsAbove(useIsFocused() ? reach : 0);
  // A screen further down the stack is hidden, and has no height.
  const measure = (): void =>
    view.current?.measureInWindow((_x, y, _width, height) => height && setReach(Dimensions.get('window').height - y));
  return (
    <View ref={view} onLayout={measure} style={{ borderTopWidth: 1, borderColor: rule }}>
      {children}
    </View>
  );
}
