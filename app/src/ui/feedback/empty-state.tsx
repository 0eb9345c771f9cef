import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { type Action, Button } from '../buttons';
import { Icon, type IconType } from '../icon';
import { Text } from '../text';
import { RADIUS, space } from '../theme/tokens';
import { useColors } from '../theme/use-colors';

interface Props {
  icon: IconType;
  title: string;
  message?: string;
  action?: Action;
  /** A second way on, shown more quietly. */
  otherAction?: Action;
}

export function EmptyState({ icon, title, message, action, otherAction }: Props): ReactElement {
  const { accent } = useColors();
  return (
    <View style={styles.empty}>
      <View style={[styles.seal, { borderColor: accent }]}>
        <View style={[styles.sealFace, { borderColor: accent }]}>
          <Icon icon={icon} tone="accent" size={28} strokeWidth={1.75} />
        </View>
      </View>
      <Text variant="heading" align="center" style={styles.words}>
        {title}
      </Text>
      {message && (
        <Text tone="muted" align="center" style={styles.words}>
          {message}
        </Text>
      )}
      {action && <Button {...action} style={styles.action} />}
      {otherAction && <Button kind="quiet" {...otherAction} />}
    </View>
  );
}

const styles = StyleSheet.create({
  empty: { flexGrow: 1, padding: space.xl, alignItems: 'center', justifyContent: 'center', gap: space.sm },
  seal: {
    padding: 2,
    marginBottom: space.md,
    borderWidth: 2,
    borderRadius: RADIUS + 2,
    transform: [{ rotate: '-4deg' }],
  },
  sealFace: { padding: space.md, borderWidth: 1, borderRadius: RADIUS - 2 },
  words: { width: '100%', maxWidth: 340 },
  action: { marginTop: space.lg },
});
