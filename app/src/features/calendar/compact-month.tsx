import { closureOn } from '@rollbook/core/closures/rule';
import { type Day, monthOf } from '@rollbook/core/time/days';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../i18n/use-format';
import { Icon } from '../../ui/icon';
import { RADIUS, space, TARGET } from '../../ui/theme/tokens';
import { useColors } from '../../ui/theme/use-colors';
import { Touchable } from '../../ui/touchable';
import { KIND_ICONS } from '../sessions';
import { DayGrid, DayNumber } from './day-grid';
import type { Page } from './page';

const KIND_SIZE = 11;

/** A month for a phone: each day shows which kinds of session it has. */
export const CompactMonth = memo(function CompactMonth({
  page,
  onChoose,
}: {
  page: Page;
  onChoose(day: Day): void;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const colors = useColors();

  function renderDay(day: Day): ReactElement {
    const sessions = page.sessionsOn(day);
    const kinds = new Set(sessions.filter(({ status }) => status !== 'cancelled').map(({ kind }) => kind));
    const isClosed = !!closureOn(page.closures, day);
    const name = format.day(day, 'weekday');
    const isChosen = day === page.chosenDay;
    return (
      <Touchable
        aria-label={t('calendar.dayWithSessions', {
          day: isClosed ? t('timetable.closedDay', { day: name }) : name,
          count: sessions.length,
        })}
        aria-current={isChosen || undefined}
        onPress={() => onChoose(day)}
        style={[styles.day, isChosen && { borderRadius: RADIUS, boxShadow: `inset 0 0 0 2px ${colors.accent}` }]}
      >
        <DayNumber day={day} isToday={day === page.today} isOutside={monthOf(day) !== monthOf(page.chosenDay)} />
        <View style={styles.kinds}>
          {isClosed && (
            <View style={[styles.kind, { backgroundColor: colors.soft.muted }]}>
              <Icon icon={CalendarOff} tone="muted" size={KIND_SIZE} strokeWidth={2.5} />
            </View>
          )}
          {[...kinds].map((kind) => (
            <View key={kind} style={[styles.kind, { backgroundColor: colors.soft[kind] }]}>
              <Icon icon={KIND_ICONS[kind]} tone={kind} size={KIND_SIZE} strokeWidth={2.5} />
            </View>
          ))}
        </View>
      </Touchable>
    );
  }

  return <DayGrid period={page.period} renderDay={renderDay} />;
});

const styles = StyleSheet.create({
  day: { flexGrow: 1, minHeight: TARGET, padding: space.xs, alignItems: 'center', gap: 2 },
  kinds: { flexDirection: 'row', flexWrap: 'wrap', alignSelf: 'stretch', gap: 1 },
  kind: { flexGrow: 1, paddingVertical: 2, borderRadius: RADIUS / 2, alignItems: 'center' },
});
