import { useRouter } from 'expo-router';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../ui/lists/list-row';

export function SyncRow(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  return <ListRow icon={RefreshCw} title={t('sync.title')} chevron onPress={() => router.push('/club/sync')} />;
}
