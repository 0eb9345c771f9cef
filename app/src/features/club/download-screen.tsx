import { catalogueOf } from '@rollbook/client/account/device-state';
import type { OpenClub } from '@rollbook/client/account/open-club';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/buttons';
import { Banner } from '../../ui/feedback/banner';
import { EmptyState } from '../../ui/feedback/empty-state';
import { ProgressBar } from '../../ui/feedback/progress-bar';
import { useAttempt } from '../../ui/feedback/use-attempt';
import { Screen } from '../../ui/layout/screen';
import { useDevice, useDeviceState } from '../account';
import { useSync } from '../sync';

export function DownloadScreen({ open }: { open: OpenClub }): ReactElement {
  const { t } = useTranslation();
  const device = useDevice();
  const attempt = useAttempt();
  const name = catalogueOf(useDeviceState()).clubs.find(({ id }) => id === open.id)?.name ?? '';
  const { status, trouble, retry } = useSync(open.syncer);
  const footer = (
    <>
      {trouble ? (
        <Banner
          tone="caution"
          message={t(status.isDeviceFull ? 'club.download.deviceFull' : 'club.download.stalled')}
          action={{ label: t('common.retry'), onPress: retry }}
        />
      ) : (
        <ProgressBar label={t('club.download.progress')} progress={status.progress ?? undefined} />
      )}
      <Button kind="quiet" label={t('club.switch')} onPress={() => attempt(() => device.clubs.close())} />
    </>
  );
  return (
    <Screen title={t('common.appName')} footer={footer}>
      <EmptyState
        icon={CloudDownload}
        title={t('club.download.title', { name })}
        message={t('club.download.message')}
      />
    </Screen>
  );
}
