import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button } from '../buttons';
import { Text } from '../text';
import { useFontScale } from '../theme/font-scale';
import { space } from '../theme/tokens';
import { useColors } from '../theme/use-colors';
import type { Chart } from './chart';

const FIRST_ROWS = 14;
const MORE_ROWS = 60;
const NAME_WIDTH = 120;
const CHARACTER_WIDTH = 8;

interface RowProps {
  kind: 'head' | 'point' | 'total';
  name: string;
  cells: string[];
  columns: { heading: string; width: number }[];
}

function TableRow({ kind, name, cells, columns }: RowProps): ReactElement {
  const colors = useColors();
  const isHead = kind === 'head';
  const look = { variant: kind === 'point' ? 'small' : 'label', tone: isHead ? 'muted' : 'ink' } as const;
  return (
    <View role="row" style={[styles.row, { borderColor: isHead ? colors.outline : colors.rule }]}>
      <Text {...look} role={isHead ? 'columnheader' : 'rowheader'} style={styles.name}>
        {name}
      </Text>
      {columns.map(({ heading, width }, index) => (
        <Text key={heading} {...look} role={isHead ? 'columnheader' : 'cell'} align="right" style={{ width }}>
          {cells[index]}
        </Text>
      ))}
    </View>
  );
}

/** A chart's figures, the latest first. */
export function ChartTable({ chart }: { chart: Chart }): ReactElement {
  const { t } = useTranslation();
  const fontScale = useFontScale();
  const [rowCount, setRowCount] = useState(FIRST_ROWS);
  const columns = chart.columns.map((heading, index) => ({
    heading,
    width: Math.max(heading.length, chart.totals[index]?.length ?? 0) * CHARACTER_WIDTH * fontScale + space.md,
  }));
  const minWidth = columns.reduce((sum, { width }) => sum + width, NAME_WIDTH * fontScale);
  return (
    <>
      <ScrollView horizontal tabIndex={0} contentContainerStyle={[styles.sheet, { minWidth }]}>
        <View role="table" aria-label={chart.title} style={styles.name}>
          <TableRow kind="head" name={chart.pointLabel} cells={chart.columns} columns={columns} />
          <TableRow kind="total" name={t('charts.wholePeriod')} cells={chart.totals} columns={columns} />
          {chart.points
            .slice(-rowCount)
            .reverse()
            .map(({ name, isPartial, cells }) => (
              <TableRow
                key={name}
                kind="point"
                name={isPartial ? t('charts.partial', { name }) : name}
                cells={cells}
                columns={columns}
              />
            ))}
        </View>
      </ScrollView>
      {chart.points.length > rowCount && (
        <Button kind="quiet" label={t('charts.showMore')} onPress={() => setRowCount(rowCount + MORE_ROWS)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  sheet: { width: '100%' },
  row: { flexDirection: 'row', alignItems: 'center', paddingVertical: space.sm, borderBottomWidth: 1 },
  name: { flex: 1 },
});
