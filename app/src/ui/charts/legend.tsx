import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { Row } from '../layout/stack';
import { Text } from '../text';
import { space } from '../theme/tokens';
import type { Chart } from './chart';
import { box, Dashed, Filled } from './shapes';

const SIZE = 14;
const SWATCH = box(0.5, 0.5, SIZE - 1, SIZE - 1);

function Entry({ label, children }: { label: string; children: ReactNode }): ReactElement {
  return (
    <Row gap="xs">
      <Svg width={SIZE} height={SIZE}>
        {children}
      </Svg>
      <Text variant="small" tone="muted">
        {label}
      </Text>
    </Row>
  );
}

export function Legend({ chart: { series, points, partialLabel } }: { chart: Chart }): ReactElement {
  const { t } = useTranslation();
  return (
    <View role="group" aria-label={t('charts.legend')} style={styles.legend}>
      {series.map((one) => (
        <Entry key={one.label} label={one.label}>
          <Filled d={SWATCH} series={one} />
        </Entry>
      ))}
      {points.some(({ isPartial }) => isPartial) && (
        <Entry label={partialLabel}>
          <Dashed d={SWATCH} />
        </Entry>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md } });
