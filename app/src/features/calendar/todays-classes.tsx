import { type SessionSummary, sessionsIn } from '@rollbook/client/sessions/queries';
import { useRouter } from 'expo-router';
import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../i18n/use-format';
import { Icon } from '../../ui/icon';
import { Section } from '../../ui/layout/section';
import { Text } from '../../ui/text';
import { space } from '../../ui/theme/tokens';
import { useColors } from '../../ui/theme/use-colors';
import { Touchable } from '../../ui/touchable';
import { useClub, useClubQuery } from '../club';
import { SessionRow } from './session-row';
import { useSessionWords } from './use-session-words';

/** Each is one tap from its roll. On a day without classes this takes no room. */
export function TodaysClasses(): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const { today } = useClub();
  const classes = useClubQuery(sessionsIn, { from: today, to: today });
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
  const colors = useColors();
  return (
    <View style={[styles.class, { borderColor: colors.rule }]}>
      <SessionRow session={session} label={t('calendar.todaysSession', { session: spoken })} />
      {session.status !== 'cancelled' && (
        <Touchable
          aria-label={t('calendar.rollOf', { session: spoken })}
          onPress={() => router.push(`/sessions/${session.id}/roll`)}
          style={[styles.roll, { borderColor: colors.rule, backgroundColor: colors.soft.accent }]}
        >
          <Icon icon={ListChecks} tone="accent" />
          <Text variant="label" tone="accent">
            {t('calendar.roll')}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The last rule of each line would double the sheet's edge.
  classes: { flexDirection: 'row', flexWrap: 'wrap', marginRight: -1 },
  class: { flexGrow: 1, flexShrink: 1, flexBasis: 320, flexDirection: 'row', borderRightWidth: 1 },
  roll: { minWidth: 72, padding: space.sm, borderBottomWidth: 1, alignItems: 'center', justifyContent: 'center' },
});
