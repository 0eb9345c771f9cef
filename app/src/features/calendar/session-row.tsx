import type { SessionSummary } from '@rollbook/client/sessions/queries';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/layout/stack';
import { useRowStyle } from '../../ui/lists/row-style';
import { Text } from '../../ui/text';
import { space } from '../../ui/theme/tokens';
import { Touchable } from '../../ui/touchable';
import { KIND_ICONS, StandingTag } from '../sessions';
import { useSessionWords } from './use-session-words';

export function SessionRow({ session, label }: { session: SessionSummary; label?: string }): ReactElement {
  const router = useRouter();
  const { state, timeAndPlace, spoken } = useSessionWords(session);
  const { title, kind, standing } = session;
  return (
    <Touchable
      aria-label={label ?? spoken}
      onPress={() => router.push(`/sessions/${session.id}`)}
      style={[useRowStyle(), styles.row]}
    >
      <View style={styles.words}>
        <Row wrap style={styles.titleLine}>
          <Row style={styles.title}>
            <Icon icon={KIND_ICONS[kind]} tone={kind} size={16} />
            <Text variant="strong" numberOfLines={2} style={styles.title}>
              {title}
            </Text>
          </Row>
          {standing !== 'planned' && <StandingTag standing={standing} label={state} />}
        </Row>
        <Text variant="small" tone="muted" numberOfLines={2}>
          {timeAndPlace}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 1, flexShrink: 1, paddingHorizontal: space.md, paddingVertical: space.sm },
  words: { flex: 1, gap: 2 },
  titleLine: { rowGap: 0 },
  title: { flexShrink: 1 },
});
