import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../ui/text';
import { space } from '../../ui/theme/tokens';
import { useColors } from '../../ui/theme/use-colors';

export function RollHeading({ title }: { title: string }): ReactElement {
  return (
    <View style={[styles.heading, { borderColor: useColors().rule }]}>
      <Text variant="label" tone="muted" level={2}>
        {title}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: space.lg, paddingTop: space.sm, paddingBottom: space.xs, borderBottomWidth: 1 },
});
