import { type DoorClass, OPENS_MINUTES_BEFORE } from '@rollbook/client/kiosk/queries';
import { dayOf } from '@rollbook/core/time/days';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../i18n/use-format';
import { EmptyState } from '../../ui/feedback/empty-state';
import { Column } from '../../ui/layout/stack';
import { useIsWide } from '../../ui/layout/use-is-wide';
import { Text } from '../../ui/text';
import { useClub } from '../club';

export function NextClass({ session }: { session: DoorClass | null }): ReactElement {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const format = useFormat();
  const { today } = useClub();
  if (!session)
    return <EmptyState icon={CalendarOff} title={t('kiosk.next.none')} message={t('kiosk.closed.message')} />;
  const day = dayOf(session.startsAt);
  const when = { day: format.day(day, 'weekday'), time: format.span(session) };
  return (
    <Column gap="md" style={styles.centre}>
      <Text variant="heading" tone="accent" align="center">
        {t('kiosk.next.title')}
      </Text>
      <Text variant="display" level={2} align="center">
        {session.title}
      </Text>
      <Text variant={isWide ? 'title' : 'heading'} align="center">
        {t(day === today ? 'kiosk.next.today' : 'kiosk.next.later', when)}
      </Text>
      <Text tone="muted" align="center">
        {t('kiosk.next.opens', { count: OPENS_MINUTES_BEFORE })}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({ centre: { flexGrow: 1, justifyContent: 'center' } });
