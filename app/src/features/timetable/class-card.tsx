import { dayOf, weekdayOf } from '@rollbook/core/time/days';
import type { StandingClass } from '@rollbook/core/timetable/standing-classes';
import { limitsOf } from '@rollbook/core/timetable/words';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../i18n/use-format';
import { Text } from '../../ui/text';
import { RADIUS, space, TARGET } from '../../ui/theme/tokens';
import { useColors } from '../../ui/theme/use-colors';
import { Touchable } from '../../ui/touchable';

export function ClassCard({ standing, onPress }: { standing: StandingClass; onPress(): void }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const colors = useColors();
  const { title, kind, startsAt, location, taughtBy } = standing;
  const times = format.span(standing);
  const details = [location, taughtBy].flatMap((text) => text ?? []);
  const limits = limitsOf(standing, { t, format });
  const weekday = format.weekday(weekdayOf(dayOf(startsAt)), 'long');
  return (
    <Touchable
      aria-label={format.list([title, weekday, times, ...details, ...limits])}
      onPress={onPress}
      style={[styles.card, { backgroundColor: colors.soft[kind], borderColor: colors[kind] }]}
    >
      <Text variant="small" tone={kind}>
        {times}
      </Text>
      <Text variant="label" numberOfLines={3}>
        {title}
      </Text>
      {[...new Set(details)].map((detail) => (
        <Text key={detail} variant="small" tone="muted" numberOfLines={1}>
          {detail}
        </Text>
      ))}
      {limits.length > 0 && <Text variant="small">{format.list(limits)}</Text>}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    minHeight: TARGET,
    borderLeftWidth: 3,
    borderRadius: RADIUS,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
  },
});
