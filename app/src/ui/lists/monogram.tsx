import { initialsOf } from '@rollbook/core/students/names';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../text';
import { RADIUS } from '../theme/tokens';
import { useColors } from '../theme/use-colors';

export function Monogram({ name, size = 36 }: { name: string; size?: number }): ReactElement {
  const backgroundColor = useColors().soft.muted;
  return (
    <View
      aria-hidden
      style={{
        width: size,
        height: size,
        borderRadius: RADIUS,
        backgroundColor,
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      <Text variant="figure" tone="muted" allowFontScaling={false} style={{ fontSize: size * 0.45, lineHeight: size }}>
        {initialsOf(name)}
      </Text>
    </View>
  );
}
