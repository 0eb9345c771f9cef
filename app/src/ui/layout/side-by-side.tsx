import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Row } from './stack';

/** Two columns of sections where there is room for both, and else one under the other. */
export function SideBySide({ first, second }: { first: ReactNode; second: ReactNode }): ReactElement {
  return (
    <Row wrap gap="xl" style={styles.columns}>
      <Column gap="xl" style={styles.column}>
        {first}
      </Column>
      <Column gap="xl" style={styles.column}>
        {second}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  columns: { alignItems: 'flex-start' },
  column: { flexGrow: 1, flexShrink: 1, flexBasis: 400 },
});
