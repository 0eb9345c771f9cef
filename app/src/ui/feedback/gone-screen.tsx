import { type Href, useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { IconType } from '../icon';
import { Screen } from '../layout/screen';
import { EmptyState } from './empty-state';

interface Props {
  title: string;
  /** Whose "gone" words to show. */
  subject: 'families' | 'promotions' | 'sessions' | 'settings' | 'students' | 'timetable' | 'payments';
  icon: IconType;
  /** The list that it stood in. */
  home: Href;
}

/** Stands in for the screen of something that was deleted, or has not reached this device. */
export function GoneScreen({ title, subject, icon, home }: Props): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <Screen title={title} back={home}>
      <EmptyState
        icon={icon}
        title={t(`${subject}.gone.title`)}
        message={t(`${subject}.gone.message`)}
        action={{ label: t(`${subject}.gone.action`), onPress: () => router.dismissTo(home) }}
      />
    </Screen>
  );
}
