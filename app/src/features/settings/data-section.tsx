import { useRouter } from 'expo-router';
import FileOutput from 'lucide-react-native/icons/file-output';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '../../ui/layout/section';
import { ListRow } from '../../ui/lists/list-row';

export function DataSection(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <Section title={t('exporting.yourData')}>
      <ListRow
        icon={FileOutput}
        title={t('exporting.title')}
        subtitle={t('exporting.summary')}
        chevron
        onPress={() => router.push('/club/export')}
      />
    </Section>
  );
}
