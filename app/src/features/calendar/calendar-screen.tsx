import { closuresIn } from '@rollbook/client/closures/queries';
import { firstSteps } from '@rollbook/client/club/first-steps';
import { hasSessions, sessionsIn } from '@rollbook/client/sessions/queries';
import { hasSeries } from '@rollbook/client/timetable/queries';
import { byStartDay, type CalendarView, periodShown } from '@rollbook/core/sessions/calendar';
import type { Day } from '@rollbook/core/time/days';
import { useRouter } from 'expo-router';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useCallback, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button, IconButton } from '../../ui/buttons';
import { EmptyState } from '../../ui/feedback/empty-state';
import { END_CLEARANCE, Screen } from '../../ui/layout/screen';
import { Section } from '../../ui/layout/section';
import { Column } from '../../ui/layout/stack';
import { useIsWide } from '../../ui/layout/use-is-wide';
import { COLUMN_WIDTH, space } from '../../ui/theme/tokens';
import { useClassNow } from '../attendance';
import { useClub, useClubQuery, useDeviceQuery } from '../club';
import { SyncBadge } from '../sync';
import { ClosureRow } from '../timetable';
import { CompactMonth } from './compact-month';
import { CompactWeek } from './compact-week';
import { DayAgenda } from './day-agenda';
import { FirstSteps } from './first-steps';
import type { Page } from './page';
import { Pager } from './pager';
import { TodaysList, useTodaysSessions } from './todays-classes';
import { WideGrid } from './wide-grid';

export function CalendarScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const isWide = useIsWide();
  const { club, role, today } = useClub();
  const [view, setView] = useState<CalendarView>('month');
  // Until a day is chosen the calendar follows today, also past midnight.
  const [choice, choose] = useState<Day | null>(null);
  const scroller = useRef<ScrollView>(null);
  const todayHeight = useRef(0);
  const chosenDay = choice ?? today;
  const period = useMemo(() => periodShown(view, chosenDay, club.weekStart), [view, chosenDay, club.weekStart]);
  const classNow = useClassNow();
  // Queries run in this order, and today's classes are what the app is opened for.
  const classes = useTodaysSessions();
  // They are read before the first frame, which need not wait to learn that the club has sessions.
  const isStarted = useClubQuery(hasSessions) ?? (classes?.length ? true : undefined);
  const hasTimetable = useClubQuery(hasSeries);
  const closures = useClubQuery(closuresIn, period);
  const sessions = useClubQuery(sessionsIn, period);
  const steps = useDeviceQuery(firstSteps);
  const checklist = role === 'owner' && steps && <FirstSteps steps={steps} todaysClasses={classes} />;

  // This screen renders again as another opens over it, which must not draw the whole month again.
  const page = useMemo((): Page => {
    const days = byStartDay(sessions ?? []);
    return {
      period,
      today,
      chosenDay,
      closures: closures ?? [],
      sessionsOn: (day) => days.get(day) ?? [],
      onPlan: (day) => router.push({ pathname: '/sessions/new', params: { day } }),
    };
  }, [period, today, chosenDay, closures, sessions, router]);
  const plan = { label: t('calendar.plan'), icon: Plus, onPress: () => page.onPlan(chosenDay) };
  const timetable = { label: t('timetable.title'), icon: CalendarRange, onPress: () => router.push('/timetable') };

  // On a phone a day's sessions may lie below the edge, where choosing it would seem to do nothing.
  const showDay = useCallback(
    (day: Day): void => {
      choose(day);
      scroller.current?.scrollTo({ y: day === today ? 0 : todayHeight.current + space.lg });
    },
    [today],
  );

  const showWeek = useCallback((day: Day): void => {
    choose(day);
    setView('week');
  }, []);

  return (
    <Screen
      title={t('calendar.title')}
      subtitle={club.name}
      width="full"
      scroll={false}
      actions={
        <>
          <SyncBadge />
          {hasTimetable && isWide && <Button kind="secondary" {...timetable} />}
          {isStarted && (isWide ? <Button {...plan} /> : <IconButton {...plan} filled />)}
        </>
      }
    >
      {isStarted === false && steps !== undefined && (
        <ScrollView contentContainerStyle={[styles.content, styles.start]}>
          {checklist}
          <EmptyState
            icon={CalendarPlus}
            title={t('calendar.empty')}
            message={t('calendar.emptyHint')}
            action={plan}
            otherAction={classNow}
          />
        </ScrollView>
      )}
      {isStarted && (
        <ScrollView ref={scroller} contentContainerStyle={styles.content}>
          <View
            style={styles.today}
            onLayout={({ nativeEvent }) => {
              todayHeight.current = nativeEvent.layout.height;
            }}
          >
            <TodaysList classes={classes} />
            {checklist}
          </View>
          {/* Drawing an empty month first would hold up today's classes. */}
          {sessions && (
            <>
              <Column gap="sm">
                <Pager
                  page={page}
                  view={view}
                  onView={setView}
                  onChoose={choose}
                  link={hasTimetable && !isWide ? timetable : undefined}
                />
                {isWide && <WideGrid page={page} view={view} onShowWeek={showWeek} />}
                {!isWide && view === 'month' && <CompactMonth page={page} onChoose={showDay} />}
                {!isWide && view === 'week' && <CompactWeek page={page} />}
              </Column>
              {!isWide && view === 'month' && <DayAgenda page={page} />}
              {page.closures.length > 0 && (
                <Section>
                  {page.closures.map((closure) => (
                    <ClosureRow key={closure.id} closure={closure} />
                  ))}
                </Section>
              )}
              {hasTimetable === false && (
                <Button
                  kind="quiet"
                  label={t('timetable.close')}
                  icon={CalendarOff}
                  onPress={() => router.push('/timetable/closures/new')}
                />
              )}
            </>
          )}
        </ScrollView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  start: { flexGrow: 1, width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center' },
  today: { gap: space.lg },
  content: { paddingHorizontal: space.lg, paddingBottom: END_CLEARANCE, gap: space.lg },
});
