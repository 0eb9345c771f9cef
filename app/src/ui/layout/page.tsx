import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useIsCramped } from './use-is-cramped';

/** Holds a header, a body and a footer, and scrolls them as one when they are cramped. */
export function Page({ children }: PropsWithChildren): ReactElement {
  if (!useIsCramped()) return <View style={styles.page}>{children}</View>;
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ page: { flexGrow: 1, flexShrink: 1 }, content: { flexGrow: 1 } });
