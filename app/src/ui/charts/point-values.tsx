import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../buttons';
import { Row } from '../layout/stack';
import { Text } from '../text';
import { RADIUS, space } from '../theme/tokens';
import { useColors } from '../theme/use-colors';
import type { Chart, Point } from './chart';

interface Props {
  chart: Chart;
  chosen: number;
  onChoose(index: number): void;
}

/** The chosen point's figures. Its arrows serve a keyboard, and columns too thin for a finger. */
export function PointValues({ chart: { title, columns, points }, chosen, onChoose }: Props): ReactElement {
  const { t } = useTranslation();
  const { name, isPartial, cells } = points[chosen] as Point;
  return (
    <Row gap="xs" style={[styles.strip, { backgroundColor: useColors().ground }]}>
      <IconButton
        label={t('charts.earlier', { title })}
        icon={ChevronLeft}
        disabled={chosen === 0}
        onPress={() => onChoose(chosen - 1)}
      />
      <View role="status" aria-live="polite" aria-label={t('charts.values', { title })} style={styles.words}>
        <Text variant="label" align="center">
          {isPartial ? t('charts.partial', { name }) : name}
        </Text>
        <View style={styles.values}>
          {columns.map((column, index) => (
            <Text key={column} variant="small" tone="muted">
              {column} <Text variant="label">{cells[index]}</Text>
            </Text>
          ))}
        </View>
      </View>
      <IconButton
        label={t('charts.later', { title })}
        icon={ChevronRight}
        disabled={chosen === points.length - 1}
        onPress={() => onChoose(chosen + 1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  strip: { borderRadius: RADIUS },
  words: { flex: 1, paddingVertical: space.sm },
  values: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: space.md },
});
