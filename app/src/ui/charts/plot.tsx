import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Text } from '../text';
import { useFontScale } from '../theme/font-scale';
import { space } from '../theme/tokens';
import { useColors } from '../theme/use-colors';
import type { Chart } from './chart';
import { layOut, PLOT_HEIGHT } from './layout';
import { box, Columns, Dashed, Line } from './shapes';

interface Props {
  chart: Chart;
  chosen: number;
  onChoose(index: number): void;
}

// Larger labels would leave no room for the plot. The values under it and the table scale freely.
const MOST_TEXT_SCALE = 1.3;
const LABEL_HEIGHT = 22;
const LABEL = { tone: 'muted', numberOfLines: 1, maxFontSizeMultiplier: MOST_TEXT_SCALE } as const;

export function Plot({ chart, chosen, onChoose }: Props): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const [width, setWidth] = useState(0);
  const textScale = Math.min(useFontScale(), MOST_TEXT_SCALE);
  const layout = useMemo(() => layOut(chart, width, textScale), [chart, width, textScale]);
  const { x, y, left, step, xTicks, yTicks } = layout;
  const { points } = chart;
  const Shape = chart.shape === 'line' ? Line : Columns;
  // Below the zero line when a value is negative.
  const floor = y.range()[0] ?? 0;
  const band = (index: number): string => box(x(index) + 0.5, 0.5, Math.max(step - 1, 1), floor - 0.5);
  const level = (value: number): string => `M${left} ${Math.round(y(value)) + 0.5}H${width}`;
  const indexAt = (offset: number): number => Math.max(0, Math.min(points.length - 1, Math.floor(x.invert(offset))));
  return (
    <View
      accessible
      role="img"
      aria-label={t('charts.picture', { title: chart.title })}
      style={styles.plot}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderRelease={({ nativeEvent }) => onChoose(indexAt(nativeEvent.locationX))}
    >
      {width > left && (
        <View style={styles.drawing}>
          <Svg width={width} height={PLOT_HEIGHT}>
            {points.length > 1 && <Path d={band(chosen)} fill={colors.soft.muted} />}
            <Path d={yTicks.map(level).join('')} stroke={colors.rule} />
            <Dashed d={points.map(({ isPartial }, index) => (isPartial ? band(index) : '')).join('')} />
            <Path
              d={level(0) + xTicks.map(({ index }) => `M${x(index + 0.5)} ${floor}v5`).join('')}
              stroke={colors.outline}
            />
            <Shape chart={chart} layout={layout} />
          </Svg>
          {yTicks.map((value) => (
            <Text
              key={value}
              {...LABEL}
              align="right"
              style={[styles.label, { top: y(value) - 8 * textScale, width: left - space.sm }]}
            >
              {chart.formatTick(value)}
            </Text>
          ))}
          {xTicks.map(({ index, ...place }) => (
            <Text key={index} {...LABEL} align="center" style={[styles.label, { top: PLOT_HEIGHT, ...place }]}>
              {points[index]?.tick}
            </Text>
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  plot: { height: PLOT_HEIGHT + LABEL_HEIGHT, cursor: 'pointer' },
  // A tap's position is measured within whatever it lands on, so that must be the plot itself.
  drawing: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  label: { position: 'absolute', fontSize: 12, lineHeight: 16 },
});
