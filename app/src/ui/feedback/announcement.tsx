import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../text';
import { useAnnouncement } from './use-announcement';

/** Unseen, and spoken by a screen reader whenever the message changes. */
export function Announcement({ message }: { message: string | undefined }): ReactElement {
  useAnnouncement(message);
  return (
    <View role="status" style={styles.unseen}>
      {message && <Text>{message}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  unseen: { position: 'absolute', width: 1, height: 1, overflow: 'hidden', opacity: 0 },
});
