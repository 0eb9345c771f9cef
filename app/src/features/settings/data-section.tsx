import { DAYS_KEPT } from '@rollbook/client/deleted/expiry';
import { useRouter } from 'expo-router';
import FileInput from 'lucide-react-native/icons/file-input';
import FileOutput from 'lucide-react-native/icons/file-output';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '../../ui/layout/section';
import { ListRow } from '../../ui/lists/list-row';
import { BackupRow } from '../backup';
import { useClub } from '../club';

export function DataSection(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { role } = useClub();
  return (
    <Section title={t('exporting.yourData')}>
      {role === 'owner' && (
        <ListRow
          icon={FileInput}
          title={t('importing.title')}
          subtitle={t('importing.summary')}
          chevron
          onPress={() => router.push('/club/import')}
        />
      )}
      <ListRow
        icon={FileOutput}
        title={t('exporting.title')}
        subtitle={t('exporting.summary')}
        chevron
        onPress={() => router.push('/club/export')}
      />
      <BackupRow />
      <ListRow
        icon={Trash}
        title={t('deleted.title')}
        subtitle={t('deleted.summary', { days: DAYS_KEPT })}
        chevron
        onPress={() => router.push('/club/deleted')}
      />
    </Section>
  );
}
