import type { Day } from '@rollbook/core/time/days';
import { useRouter } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';
import { IconButton } from '../../ui/buttons';
import { Tag } from '../../ui/chips';
import { Section } from '../../ui/layout/section';
import { ListRow } from '../../ui/lists/list-row';
import type { Page } from './page';
import { SessionRow } from './session-row';

export function DayAgenda({ page, day }: { page: Page; day: Day }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const dayName = useFormat().day(day, 'weekday');
  const sessions = page.sessionsOn(day);
  return (
    <Section title={dayName} action={day === page.today && <Tag label={t('calendar.today')} tone="accent" />}>
      {sessions.map((session) => (
        <SessionRow key={session.id} session={session} onPress={() => router.push(`/sessions/${session.id}`)} />
      ))}
      {sessions.length === 0 && (
        <ListRow
          title={t('calendar.nothingPlanned')}
          tone="muted"
          trailing={
            <IconButton
              label={t('calendar.planOn', { day: dayName })}
              icon={Plus}
              tone="accent"
              onPress={() => page.onPlan(day)}
            />
          }
        />
      )}
    </Section>
  );
}
