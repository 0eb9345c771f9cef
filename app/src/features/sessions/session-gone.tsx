import { useRouter } from 'expo-router';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../ui/feedback/empty-state';
import { Screen } from '../../ui/layout/screen';

export function SessionGone(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <Screen title={t('sessions.session')} back="/">
      <EmptyState
        icon={CalendarX}
        title={t('sessions.gone.title')}
        message={t('sessions.gone.message')}
        action={{ label: t('sessions.gone.action'), onPress: () => router.dismissTo('/') }}
      />
    </Screen>
  );
}
