import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors } from '../theme/use-colors';
import { useIsWide } from './use-is-wide';

/** A list beside its detail. Without room or a detail, the list alone. */
export function SplitView({ list, detail }: { list: ReactNode; detail: ReactNode }): ReactElement {
  const isSplit = useIsWide() && !!detail;
  const { rule } = useColors();
  return (
    <View style={styles.split}>
      <View style={isSplit ? [styles.list, { borderColor: rule }] : styles.fill}>{list}</View>
      {isSplit && <View style={styles.fill}>{detail}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  split: { flex: 1, flexDirection: 'row' },
  list: { width: '38%', minWidth: 320, maxWidth: 440, borderRightWidth: 1 },
  fill: { flex: 1 },
});
