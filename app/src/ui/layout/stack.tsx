import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { space } from '../theme/tokens';

interface Props extends ViewProps {
  gap?: keyof typeof space;
  padded?: boolean;
}

export function Column({ gap, padded, style, ...props }: Props): ReactElement {
  return <View style={[gap && { gap: space[gap] }, padded && { padding: space.lg }, style]} {...props} />;
}

export function Row({ gap = 'sm', wrap, style, ...props }: Props & { wrap?: boolean }): ReactElement {
  return (
    <Column
      gap={gap}
      style={[{ flexDirection: 'row', alignItems: 'center', flexWrap: wrap ? 'wrap' : 'nowrap' }, style]}
      {...props}
    />
  );
}
