import { type SessionSummary, sessionsIn } from '@rollbook/client/sessions/queries';
import { currentClass } from '@rollbook/core/sessions/current-class';
import { useRouter } from 'expo-router';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../i18n/use-format';
import { Button } from '../../ui/buttons';
import { Icon } from '../../ui/icon';
import { Section } from '../../ui/layout/section';
import { useIsLargeText } from '../../ui/layout/use-is-cramped';
import { ListRow } from '../../ui/lists/list-row';
import { Text } from '../../ui/text';
import { space, TARGET } from '../../ui/theme/tokens';
import { useColors } from '../../ui/theme/use-colors';
import { Touchable } from '../../ui/touchable';
import { useClassNow } from '../attendance';
import { useClub, useClubQuery, useWallClock } from '../club';
import { SessionRow } from './session-row';
import { useSessionWords } from './use-session-words';

export function useTodaysSessions(): SessionSummary[] | undefined {
  const { today } = useClub();
  return useClubQuery(sessionsIn, { from: today, to: today });
}

export const TodaysClasses = (): ReactElement => <TodaysList classes={useTodaysSessions()} />;

/** Each is one tap from its roll. The current class comes first, so that a full day never hides it below the edge. */
export const TodaysList = memo(function TodaysList({ classes }: { classes?: SessionSummary[] }): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const { club, today } = useClub();
  const now = useWallClock(club.timeZone);
  const classNow = useClassNow();
  if (!classes) return null;
  const current = currentClass(classes, now);
  return (
    <Section
      title={t('attendance.today', { day: format.day(today, 'short') })}
      action={<Button kind="quiet" {...classNow} />}
    >
      <View style={styles.classes}>
        {current && <TodaysClass key={current.id} session={current} turn={current.startsAt <= now ? 'now' : 'next'} />}
        {classes.map((session) => session !== current && <TodaysClass key={session.id} session={session} />)}
      </View>
      {classes.length === 0 && <ListRow tone="muted" title={t('attendance.noClassesToday')} />}
    </Section>
  );
});

function TodaysClass({ session, turn }: { session: SessionSummary; turn?: 'now' | 'next' }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const router = useRouter();
  const { spoken } = useSessionWords(session);
  const colors = useColors();
  const isLargeText = useIsLargeText();
  const tone = turn ? 'onAccent' : 'accent';
  const when = turn && t(`attendance.current.${turn}`);
  return (
    <View style={[styles.class, isLargeText && styles.stacked, { borderColor: colors.rule }]}>
      <SessionRow session={session} label={t('calendar.todaysSession', { session: spoken })} />
      {session.status !== 'cancelled' && (
        <Touchable
          aria-label={t('calendar.rollOf', { session: when ? format.list([when, spoken]) : spoken })}
          onPress={() => router.push(`/sessions/${session.id}/roll`)}
          style={[
            styles.roll,
            isLargeText && styles.rollBelow,
            { borderColor: colors.rule, backgroundColor: turn ? colors.accent : colors.soft.accent },
          ]}
        >
          <Icon icon={ListChecks} tone={tone} />
          <Text variant="label" tone={tone}>
            {when ?? t('calendar.roll')}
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
  stacked: { flexDirection: 'column' },
  rollBelow: { flexDirection: 'row', gap: space.sm, minHeight: TARGET },
  roll: { minWidth: 72, padding: space.sm, borderBottomWidth: 1, alignItems: 'center', justifyContent: 'center' },
});
