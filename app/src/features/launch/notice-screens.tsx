import { router } from 'expo-router';
import AppWindow from 'lucide-react-native/icons/app-window';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import Lock from 'lucide-react-native/icons/lock';
import Signpost from 'lucide-react-native/icons/signpost';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { restartApp } from '../../platform/shell';
import { type Action, Button } from '../../ui/buttons';
import { EmptyState } from '../../ui/feedback/empty-state';
import { Screen } from '../../ui/layout/screen';
import { UiProvider } from '../../ui/provider';

const ICONS = { elsewhere: AppWindow, insecure: Lock, blocked: HardDrive, crashed: TriangleAlert, notFound: Signpost };

interface Props {
  notice: keyof typeof ICONS;
  action?: Action;
  otherAction?: Action;
}

/** Stands where the app cannot go on. Its action restarts the app, unless it is given another. */
export function NoticeScreen({ notice, action, otherAction }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('common.appName')} footer={otherAction && <Button kind="secondary" {...otherAction} />}>
      <EmptyState
        icon={ICONS[notice]}
        title={t(`account.launch.${notice}.title`)}
        message={t(`account.launch.${notice}.message`)}
        action={action ?? { label: t('account.launch.restart'), onPress: restartApp }}
      />
    </Screen>
  );
}

export function NotFoundScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <NoticeScreen
      notice="notFound"
      action={{ label: t('account.launch.notFound.action'), onPress: () => router.replace('/') }}
    />
  );
}

/** Takes the place of the whole root layout, its providers included. */
export function CrashScreen(): ReactElement {
  return (
    <UiProvider>
      <NoticeScreen notice="crashed" />
    </UiProvider>
  );
}
