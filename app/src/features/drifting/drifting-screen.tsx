import { type Drifter, driftingStudents } from '@rollbook/client/drifting/queries';
import { RECENT_WEEKS } from '@rollbook/core/drifting/weeks';
import { useRouter } from 'expo-router';
import UserCheck from 'lucide-react-native/icons/user-check';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';
import { EmptyState } from '../../ui/feedback/empty-state';
import { Screen } from '../../ui/layout/screen';
import { List } from '../../ui/lists/list';
import { Text } from '../../ui/text';
import { useClubQuery } from '../club';
import { DriftingRow } from './drifting-row';
import { MissYouDialog } from './miss-you-dialog';

export function DriftingScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const students = useClubQuery(driftingStudents, useFormat().locale);
  const [contacted, setContacted] = useState<Drifter>();
  const header = { title: t('drifting.title'), back: '/students' } as const;

  if (!students?.length) {
    return (
      <Screen {...header}>
        {students && (
          <EmptyState
            icon={UserCheck}
            title={t('drifting.empty.title')}
            message={t('drifting.empty.message', { weeks: RECENT_WEEKS })}
            action={{ label: t('drifting.empty.action'), onPress: () => router.dismissTo('/students') }}
          />
        )}
      </Screen>
    );
  }

  return (
    <Screen
      {...header}
      scroll={false}
      toolbar={<Text tone="muted">{t('drifting.count', { count: students.length })}</Text>}
    >
      <List
        data={students}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <DriftingRow student={item} onContact={() => setContacted(item)} />}
      />
      {contacted && <MissYouDialog student={contacted} onClose={() => setContacted(undefined)} />}
    </Screen>
  );
}
