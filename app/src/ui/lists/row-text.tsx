import type { PropsWithChildren, ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { Text } from '../text';
import type { Tone } from '../theme/tokens';

export interface RowTextProps {
  title: string;
  titleLines?: number;
  subtitle?: string | null;
  tone?: Tone;
}

export function RowText({
  title,
  titleLines = 2,
  subtitle,
  tone,
  style,
  children,
}: PropsWithChildren<RowTextProps & { style?: StyleProp<ViewStyle> }>): ReactElement {
  return (
    <View style={[{ flex: 1 }, style]}>
      <Text tone={tone} numberOfLines={titleLines} style={{ fontWeight: '500' }}>
        {title}
      </Text>
      {subtitle ? (
        <Text variant="small" tone="muted" numberOfLines={2}>
          {subtitle}
        </Text>
      ) : null}
      {children}
    </View>
  );
}
