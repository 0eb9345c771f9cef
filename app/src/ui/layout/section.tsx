import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../text';
import { RADIUS, space } from '../theme/tokens';
import { useColors } from '../theme/use-colors';
import { Column, Row } from './stack';

interface Props {
  title?: string;
  action?: ReactNode;
  note?: string;
  /** For content other than rows, which bring their own padding. */
  padded?: boolean;
  children: ReactNode;
}

/** A ruled sheet under a heading. */
export function Section({ title, action, note, padded, children }: Props): ReactElement {
  const colors = useColors();
  return (
    <Column gap="sm">
      {title && (
        <Row wrap style={styles.heading}>
          <Text variant="heading" level={2}>
            {title}
          </Text>
          {action}
        </Row>
      )}
      <View style={[styles.sheet, { backgroundColor: colors.surface, borderColor: colors.rule }]}>
        <View style={padded ? styles.padded : styles.rows}>{children}</View>
      </View>
      {note && (
        <Text variant="small" tone="muted">
          {note}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  heading: { justifyContent: 'space-between' },
  sheet: { borderWidth: 1, borderRadius: RADIUS, overflow: 'hidden' },
  // The last row's rule would double the sheet's edge.
  rows: { marginBottom: -1 },
  padded: { padding: space.lg, gap: space.md },
});
