import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

/** Always the same element, so that zooming loses nothing that was typed. */
export function Page({ children }: PropsWithChildren): ReactElement {
  return <View style={styles.page}>{children}</View>;
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, flexShrink: 1, overflowX: 'hidden', overflowY: 'auto' } as ViewStyle,
});
