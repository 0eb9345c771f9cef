import { Children, isValidElement, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { space } from '../../ui/theme/tokens';

const TWO_COLUMNS_FROM = 1000;

export function ChartGrid({ children }: PropsWithChildren): ReactElement {
  const width = useWindowDimensions().width >= TWO_COLUMNS_FROM ? '50%' : '100%';
  return (
    <View style={styles.grid}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((chart) => (
          <View key={chart.key} style={[styles.cell, { width }]}>
            {chart}
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.sm },
  cell: { padding: space.sm },
});
