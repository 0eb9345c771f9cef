import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column, Row } from '../layout/stack';
import { Text } from '../text';
import { RADIUS, space, TARGET } from '../theme/tokens';
import { TYPE } from '../theme/type';
import { useColors } from '../theme/use-colors';

export interface Figure {
  value: string;
  label: string;
}

interface Props {
  title: string;
  figures: Figure[];
  action?: ReactNode;
  /** Says why the chart is flat. */
  nothing?: string | undefined;
  children: ReactNode;
}

/** A chart under its title and its main figures. */
export function ChartCard({ title, figures, action, nothing, children }: Props): ReactElement {
  const colors = useColors();
  return (
    <Column
      role="region"
      aria-label={title}
      gap="md"
      style={[styles.card, { backgroundColor: colors.surface, borderColor: colors.rule }]}
    >
      <View>
        <Row style={styles.heading}>
          <Text variant="heading" level={2} style={styles.title}>
            {title}
          </Text>
          {action}
        </Row>
        <View style={styles.figures}>
          {figures.map(({ value, label }) => (
            <Text key={label} tone="muted" style={styles.figure}>
              <Text variant="title">{value}</Text> {label}
            </Text>
          ))}
        </View>
      </View>
      {nothing && <Text tone="muted">{nothing}</Text>}
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, padding: space.lg, paddingTop: space.xs, borderWidth: 1, borderRadius: RADIUS },
  heading: { minHeight: TARGET, marginRight: -space.md },
  title: { flex: 1 },
  figure: { lineHeight: TYPE.title.lineHeight },
  figures: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.lg },
});
