import { byHour, type StandingClass, type TimetableDay } from '@rollbook/core/timetable/standing-classes';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../i18n/use-format';
import { Section } from '../../ui/layout/section';
import { Text } from '../../ui/text';
import { space, TARGET } from '../../ui/theme/tokens';
import { useColors } from '../../ui/theme/use-colors';
import { ClassCard } from './class-card';

interface Props {
  week: TimetableDay[];
  onOpen(standing: StandingClass): void;
}

/** For a laptop: a column for each weekday, and a row for each hour in which a class starts. */
export function WeekGrid({ week, onOpen }: Props): ReactElement {
  const format = useFormat();
  const ruled = { borderColor: useColors().rule };
  return (
    <Section>
      <View aria-hidden style={[styles.line, ruled]}>
        {week.map(({ weekday }) => (
          <Text key={weekday} variant="label" align="center" numberOfLines={1} style={styles.heading}>
            {format.weekday(weekday, 'long')}
          </Text>
        ))}
      </View>
      {byHour(week).map(({ hour, days }) => (
        <View key={hour} style={[styles.line, ruled]}>
          {days.map(({ weekday, classes }) => (
            <View key={weekday} style={[styles.cell, ruled]}>
              {classes.map((standing) => (
                <ClassCard key={standing.key} standing={standing} onPress={() => onOpen(standing)} />
              ))}
            </View>
          ))}
        </View>
      ))}
    </Section>
  );
}

/** For a phone: a ruled line for each weekday that has a class. */
export function WeekList({ week, onOpen }: Props): ReactElement {
  const format = useFormat();
  const ruled = { borderColor: useColors().rule };
  const days = week.filter(({ classes }) => classes.length > 0);
  return (
    <Section>
      {days.map(({ weekday, classes }) => (
        <View key={weekday} style={[styles.line, styles.day, ruled]}>
          <Text variant="label" align="center" style={styles.weekday}>
            {format.weekday(weekday)}
          </Text>
          <View style={styles.cards}>
            {classes.map((standing) => (
              <View key={standing.key} style={styles.card}>
                <ClassCard standing={standing} onPress={() => onOpen(standing)} />
              </View>
            ))}
          </View>
        </View>
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', borderBottomWidth: 1 },
  heading: { flex: 1, paddingVertical: space.sm },
  // The rule of the first column lies under the sheet's edge.
  cell: { flex: 1, minWidth: 0, padding: space.xs, gap: space.xs, marginLeft: -1, borderLeftWidth: 1 },
  day: { padding: space.xs, gap: space.xs },
  weekday: { minWidth: TARGET, paddingTop: space.xs },
  cards: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
  card: { flexGrow: 1, flexShrink: 1, flexBasis: 120 },
});
