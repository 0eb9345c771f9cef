import { daysOf, weekdayOf } from '@rollbook/core/time/days';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../i18n/use-format';
import { Section } from '../../ui/layout/section';
import { Text } from '../../ui/text';
import { space, TARGET } from '../../ui/theme/tokens';
import { useColors } from '../../ui/theme/use-colors';
import { Touchable } from '../../ui/touchable';
import { DayNumber } from './day-grid';
import type { Page } from './page';
import { SessionChip } from './session-chip';

/** A week for a phone, with a ruled line for each day. A day's date plans a session on it. */
export const CompactWeek = memo(function CompactWeek({ page }: { page: Page }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { rule } = useColors();
  return (
    <Section>
      {daysOf(page.period).map((day) => (
        <View key={day} style={[styles.day, { borderColor: rule }]}>
          <Touchable
            aria-label={t('calendar.planOn', { day: format.day(day, 'weekday') })}
            onPress={() => page.onPlan(day)}
            style={styles.date}
          >
            <Text variant="small" tone="muted">
              {format.weekday(weekdayOf(day))}
            </Text>
            <DayNumber day={day} isToday={day === page.today} isOutside={false} />
          </Touchable>
          <View style={styles.chips}>
            {page.sessionsOn(day).map((session) => (
              <View key={session.id} style={styles.chip}>
                <SessionChip session={session} isRoomy />
              </View>
            ))}
            {page.sessionsOn(day).length === 0 && (
              <Text variant="small" tone="muted" style={styles.nothing}>
                {t('calendar.nothingPlanned')}
              </Text>
            )}
          </View>
        </View>
      ))}
    </Section>
  );
});

const styles = StyleSheet.create({
  day: { flexDirection: 'row', gap: space.xs, padding: space.xs, borderBottomWidth: 1 },
  date: { minWidth: TARGET, minHeight: TARGET, alignItems: 'center' },
  chips: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignContent: 'center', gap: space.xs },
  chip: { flexGrow: 1, flexShrink: 1, flexBasis: 120 },
  nothing: { paddingHorizontal: space.sm },
});
