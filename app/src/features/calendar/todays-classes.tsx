import { type SessionSummary, sessionsIn } from '@rollbook/client/sessions/queries';
import { useRouter } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../i18n/use-format';
import { Icon } from '../../ui/icon';
import { Section } from '../../ui/layout/section';
import { Row } from '../../ui/layout/stack';
import { Text } from '../../ui/text';
import { useColors } from '../../ui/theme/use-colors';
import { useClub, useClubQuery } from '../club';
import { SessionRow } from './session-row';
import { useSessionWords } from './use-session-words';

/** Each is one tap from its roll. On a day without classes this takes no room. */
export function TodaysClasses(): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const { today } = useClub();
  const classes = useClubQuery(sessionsIn, { from: today, to: today })?.filter(({ status }) => status !== 'cancelled');
  if (!classes?.length) return null;
  return (
    <Section
      title={t('calendar.today')}
      action={
        <Text variant="small" tone="muted">
          {format.day(today, 'weekday')}
        </Text>
      }
    >
      <View style={styles.classes}>
        {classes.map((session) => (
          <TodaysClass key={session.id} session={session} />
        ))}
      </View>
    </Section>
  );
}

function TodaysClass({ session }: { session: SessionSummary }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { spoken } = useSessionWords(session);
  const toRoll = (
    <Row gap="xs">
      <Text variant="strong" tone="accent">
        {t('calendar.roll')}
      </Text>
      <Icon icon={ChevronRight} tone="accent" size={18} />
    </Row>
  );
  return (
    <View style={[styles.class, { borderColor: useColors().rule }]}>
      <SessionRow
        session={session}
        label={t('calendar.rollOf', { session: spoken })}
        trailing={toRoll}
        onPress={() => router.push(`/sessions/${session.id}/roll`)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // The last rule of each line would double the sheet's edge.
  classes: { flexDirection: 'row', flexWrap: 'wrap', marginRight: -1 },
  class: { flexGrow: 1, flexShrink: 1, flexBasis: 320, borderRightWidth: 1 },
});
