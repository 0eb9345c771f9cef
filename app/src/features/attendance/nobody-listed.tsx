import { useRouter } from 'expo-router';
import FileInput from 'lucide-react-native/icons/file-input';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../ui/feedback/empty-state';
import { useClub } from '../club';

export function NobodyListed({ hasGroups }: { hasGroups: boolean }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { role } = useClub();
  const importList = {
    label: t('importing.fromStudents'),
    icon: FileInput,
    onPress: () => router.push('/club/import'),
  };
  if (hasGroups)
    return (
      <EmptyState
        icon={Users}
        title={t('attendance.emptyGroups.title')}
        message={t('attendance.emptyGroups.message')}
      />
    );
  return (
    <EmptyState
      icon={Users}
      title={t('attendance.noStudents.title')}
      message={t('attendance.noStudents.message')}
      action={{ label: t('attendance.noStudents.action'), onPress: () => router.push('/students/new') }}
      otherAction={role === 'owner' ? importList : undefined}
    />
  );
}
