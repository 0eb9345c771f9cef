import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, type IconType } from '../icon';
import { Text } from '../text';
import { space } from '../theme/tokens';
import { useRowStyle } from './row-style';

/** A labelled value on a detail screen, in full and ready to be copied. */
export function Fact({ label, value, icon }: { label: string; value: string; icon?: IconType }): ReactElement {
  return (
    <View style={[useRowStyle(), { paddingVertical: space.md }]}>
      {icon && <Icon icon={icon} tone="muted" />}
      <View style={{ flex: 1 }}>
        <Text variant="small" tone="muted">
          {label}
        </Text>
        <Text selectable>{value}</Text>
      </View>
    </View>
  );
}
