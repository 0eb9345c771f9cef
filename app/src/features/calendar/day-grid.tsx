import { weeksOf } from '@rollbook/core/sessions/calendar';
import { type Day, type Period, weekdayOf } from '@rollbook/core/time/days';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../i18n/use-format';
import { Section } from '../../ui/layout/section';
import { Text } from '../../ui/text';
import { RADIUS, space } from '../../ui/theme/tokens';
import { useColors } from '../../ui/theme/use-colors';

/** Seven columns cannot grow with the text as a list can. */
const MOST_SCALE = 1.3;

/** Ruled weeks under the names of their days. */
export function DayGrid({ period, renderDay }: { period: Period; renderDay(day: Day): ReactNode }): ReactElement {
  const format = useFormat();
  const { rule } = useColors();
  const weeks = weeksOf(period);
  return (
    <Section>
      <View aria-hidden style={[styles.week, { borderColor: rule }]}>
        {weeks[0]?.map((day) => (
          <Text
            key={day}
            variant="small"
            tone="muted"
            align="center"
            numberOfLines={1}
            maxFontSizeMultiplier={MOST_SCALE}
            style={[styles.day, styles.weekday]}
          >
            {format.weekday(weekdayOf(day))}
          </Text>
        ))}
      </View>
      {weeks.map((week) => (
        <View key={week[0]} style={[styles.week, { borderColor: rule }]}>
          {week.map((day) => (
            <View key={day} style={styles.day}>
              {renderDay(day)}
            </View>
          ))}
        </View>
      ))}
    </Section>
  );
}

export function DayNumber({
  day,
  isToday,
  isOutside,
}: {
  day: Day;
  isToday: boolean;
  isOutside: boolean;
}): ReactElement {
  const { accent } = useColors();
  const tone = isOutside ? 'muted' : 'ink';
  return (
    <View style={[styles.number, isToday && { backgroundColor: accent }]}>
      <Text
        variant={isOutside ? 'small' : 'label'}
        tone={isToday ? 'onAccent' : tone}
        maxFontSizeMultiplier={MOST_SCALE}
      >
        {useFormat().number(Number(day.slice(-2)))}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  week: { flexDirection: 'row', borderBottomWidth: 1 },
  day: { flex: 1, minWidth: 0 },
  weekday: { paddingVertical: space.xs },
  number: { minWidth: 26, minHeight: 24, borderRadius: RADIUS, alignItems: 'center', justifyContent: 'center' },
});
