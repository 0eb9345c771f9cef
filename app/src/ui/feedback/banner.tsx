import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { type Action, Button } from '../buttons';
import { Icon, type IconType } from '../icon';
import { Row } from '../layout/stack';
import { Text } from '../text';
import { RADIUS, space, type Tone } from '../theme/tokens';
import { useColors } from '../theme/use-colors';
import { useAnnouncement } from './use-announcement';

const ICONS: Partial<Record<Tone, IconType>> = { accent: CircleAlert, caution: TriangleAlert, good: CircleCheck };

interface Props {
  /** `accent` is for a failure. */
  tone?: Tone;
  message: string;
  icon?: IconType;
  action?: Action;
}

export function Banner({ tone = 'muted', message, icon = ICONS[tone] ?? Info, action }: Props): ReactElement {
  useAnnouncement(message);
  return (
    <Row
      wrap
      role={tone === 'accent' ? 'alert' : 'status'}
      style={[styles.banner, { backgroundColor: useColors().soft[tone] }]}
    >
      <Row gap="md" style={styles.words}>
        <Icon icon={icon} tone={tone} />
        <Text variant="small" style={styles.message}>
          {message}
        </Text>
      </Row>
      {action && <Button kind="quiet" {...action} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { borderRadius: RADIUS, justifyContent: 'flex-end', gap: 0 },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 200, padding: space.md },
  message: { flex: 1 },
});
