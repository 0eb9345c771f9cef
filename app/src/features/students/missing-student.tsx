import { useRouter } from 'expo-router';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../ui/feedback/empty-state';
import { Screen } from '../../ui/layout/screen';

export function MissingStudent(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <Screen title={t('students.student')} back="/students">
      <EmptyState
        icon={UserX}
        title={t('students.gone.title')}
        message={t('students.gone.message')}
        action={{ label: t('students.gone.action'), onPress: () => router.dismissTo('/students') }}
      />
    </Screen>
  );
}
