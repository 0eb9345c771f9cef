import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { COLUMN_WIDTH, space } from '../theme/tokens';
import { useColors } from '../theme/use-colors';

/** Stands under a screen, so that no row moves under a finger when it appears. */
export function NoticeStrip({ children, inset = 0 }: PropsWithChildren<{ inset?: number }>): ReactElement {
  return (
    <ScrollView
      style={[styles.strip, { backgroundColor: useColors().ground }]}
      contentContainerStyle={[styles.column, { paddingBottom: inset + space.sm }]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, maxHeight: '40%' },
  column: {
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: space.lg,
    paddingTop: space.sm,
  },
});
