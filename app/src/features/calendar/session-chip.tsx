import type { SessionSummary } from '@rollbook/client/sessions/queries';
import { timeOf } from '@rollbook/core/time/days';
import { useRouter } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../i18n/use-format';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/layout/stack';
import { Text } from '../../ui/text';
import { RADIUS, space, TARGET } from '../../ui/theme/tokens';
import { useColors } from '../../ui/theme/use-colors';
import { Touchable } from '../../ui/touchable';
import { KIND_ICONS } from '../sessions';
import { useSessionWords } from './use-session-words';

export function SessionChip({ session, isRoomy }: { session: SessionSummary; isRoomy: boolean }): ReactElement {
  const router = useRouter();
  const format = useFormat();
  const colors = useColors();
  const { state, spoken } = useSessionWords(session);
  const { id, title, kind, startsAt, standing, count } = session;
  const isCancelled = standing === 'cancelled';
  const tone = isCancelled ? 'muted' : kind;
  return (
    <Touchable
      aria-label={spoken}
      onPress={() => router.push(`/sessions/${id}`)}
      style={[styles.chip, { backgroundColor: colors.soft[tone], borderColor: colors[tone] }]}
    >
      <Row gap="xs" wrap style={styles.top}>
        <Icon icon={KIND_ICONS[kind]} tone={tone} size={14} />
        <Text variant="small" tone={tone} numberOfLines={1}>
          {format.time(timeOf(startsAt))}
        </Text>
        {standing === 'noRoll' && (
          <View style={styles.count}>
            <Icon icon={CircleDashed} tone="caution" size={14} />
          </View>
        )}
        {standing === 'held' && (
          <Row gap="xs" style={styles.count}>
            <Icon icon={Check} tone="muted" size={12} strokeWidth={3} />
            <Text variant="small" tone="muted">
              {format.number(count)}
            </Text>
          </Row>
        )}
      </Row>
      <Text variant="label" numberOfLines={isRoomy ? 3 : 1} style={isCancelled && styles.cancelled}>
        {title}
      </Text>
      {isRoomy && (isCancelled || standing === 'noRoll') && (
        <Text variant="small" tone="muted">
          {state}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexGrow: 1,
    minHeight: TARGET,
    borderLeftWidth: 3,
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: RADIUS,
  },
  top: { rowGap: 0 },
  count: { marginLeft: 'auto', gap: 2 },
  cancelled: { textDecorationLine: 'line-through' },
});
