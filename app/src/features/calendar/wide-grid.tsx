import { closureOn } from '@rollbook/core/closures/rule';
import type { CalendarView } from '@rollbook/core/sessions/calendar';
import { type Day, monthOf } from '@rollbook/core/time/days';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../i18n/use-format';
import { Button } from '../../ui/buttons';
import { Text } from '../../ui/text';
import { space } from '../../ui/theme/tokens';
import { useColors } from '../../ui/theme/use-colors';
import { Touchable } from '../../ui/touchable';
import { DayGrid, DayNumber } from './day-grid';
import type { Page } from './page';
import { SessionChip } from './session-chip';

const LINES_IN_A_MONTH_DAY = 3;

interface Props {
  page: Page;
  view: CalendarView;
  onShowWeek(day: Day): void;
}

/** A month or a week with its sessions written in. The blank part of a day plans a session on it. */
export const WideGrid = memo(function WideGrid({ page, view, onShowWeek }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const colors = useColors();
  const isWeek = view === 'week';

  function renderDay(day: Day): ReactElement {
    const sessions = page.sessionsOn(day);
    const shown =
      isWeek || sessions.length <= LINES_IN_A_MONTH_DAY ? sessions : sessions.slice(0, LINES_IN_A_MONTH_DAY - 1);
    const closure = closureOn(page.closures, day);
    const more = { count: sessions.length - shown.length, day: format.day(day, 'weekday') };
    return (
      <View style={[styles.day, isWeek && styles.tall, { borderColor: colors.rule }]}>
        <Touchable
          aria-label={t('calendar.planOn', { day: more.day })}
          onPress={() => page.onPlan(day)}
          style={styles.blank}
        >
          <DayNumber
            day={day}
            isToday={day === page.today}
            isOutside={!isWeek && monthOf(day) !== monthOf(page.chosenDay)}
          />
        </Touchable>
        {closure && (
          <Text variant="small" tone="caution" align="center" numberOfLines={2}>
            {closure.reason ? t('timetable.closedFor', { reason: closure.reason }) : t('timetable.closed')}
          </Text>
        )}
        {shown.map((session) => (
          <View key={session.id}>
            <SessionChip session={session} isRoomy={isWeek} />
          </View>
        ))}
        {more.count > 0 && (
          <Button
            kind="quiet"
            label={t('calendar.more', more)}
            aria-label={t('calendar.moreOn', more)}
            onPress={() => onShowWeek(day)}
          />
        )}
      </View>
    );
  }

  return <DayGrid period={page.period} renderDay={renderDay} />;
});

const styles = StyleSheet.create({
  // The rule of a week's first day lies under the sheet's edge.
  day: {
    flexGrow: 1,
    minHeight: 96,
    padding: space.xs,
    paddingTop: space.xxl,
    gap: space.xs,
    marginLeft: -1,
    borderLeftWidth: 1,
  },
  tall: { minHeight: 400 },
  blank: { position: 'absolute', inset: 0, padding: space.xs, alignItems: 'center' },
});
