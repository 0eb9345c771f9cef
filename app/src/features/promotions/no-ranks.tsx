import { useRouter } from 'expo-router';
import Award from 'lucide-react-native/icons/award';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../ui/feedback/empty-state';
import { useClub } from '../club';

export function NoRanks(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const isOwner = useClub().role === 'owner';
  return (
    <EmptyState
      icon={Award}
      title={t('promotions.noRanks.title')}
      message={isOwner ? undefined : t('promotions.noRanks.message')}
      action={
        isOwner ? { label: t('promotions.noRanks.action'), onPress: () => router.push('/club/belts') } : undefined
      }
    />
  );
}
