import { type Day, daysOf } from '@rollbook/core/time/days';
import Plus from 'lucide-react-native/icons/plus';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';
import { Section } from '../../ui/layout/section';
import { ListRow } from '../../ui/lists/list-row';
import { Text } from '../../ui/text';
import type { Page } from './page';
import { SessionRow } from './session-row';

/** Today's sessions already stand on top, so for today this is the next day that has any. */
function dayListed({ period, today, chosenDay, sessionsOn }: Page): Day | undefined {
  if (chosenDay !== today) return chosenDay;
  return daysOf(period).find((day) => day > today && sessionsOn(day).length > 0);
}

/** The sessions of the day chosen in a phone's month. */
export const DayAgenda = memo(function DayAgenda({ page }: { page: Page }): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const day = dayListed(page);
  if (!day) return null;
  const dayName = format.day(day, 'weekday');
  const sessions = page.sessionsOn(day);
  const isAhead = day !== page.chosenDay;
  return (
    <Section
      title={isAhead ? t('calendar.comingUp') : dayName}
      action={
        (isAhead || sessions.length === 0) && (
          <Text variant="small" tone="muted">
            {isAhead ? dayName : t('calendar.nothingPlanned')}
          </Text>
        )
      }
    >
      {sessions.map((session) => (
        <SessionRow key={session.id} session={session} />
      ))}
      {!isAhead && (
        <ListRow
          icon={Plus}
          tone="accent"
          title={t('calendar.planOn', { day: dayName })}
          onPress={() => page.onPlan(day)}
        />
      )}
    </Section>
  );
});
