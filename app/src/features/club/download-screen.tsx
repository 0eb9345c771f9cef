import { catalogueOf } from '@rollbook/client/account/device-state';
import type { OpenClub } from '@rollbook/client/account/open-club';
import type { Href } from 'expo-router';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/buttons';
import { Banner } from '../../ui/feedback/banner';
import { EmptyState } from '../../ui/feedback/empty-state';
import { ProgressBar } from '../../ui/feedback/progress-bar';
import { useAttempt } from '../../ui/feedback/use-attempt';
import { Screen } from '../../ui/layout/screen';
import { Text } from '../../ui/text';
import { useDevice, useDeviceState } from '../account';
import { useSync } from '../sync';

interface Props extends PropsWithChildren {
  /** For a screen that stands in for one which needs the club's history. */
  back?: Href;
}

/** The first download's progress. Its children are what can be done meanwhile. */
export function DownloadScreen(props: Props): ReactElement | null {
  const { open } = useDeviceState();
  return open && <Download open={open} {...props} />;
}

function Download({ open, back, children }: Props & { open: OpenClub }): ReactElement {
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
  const title = t('club.download.title', { name });
  return (
    <Screen title={children ? title : t('common.appName')} back={back} footer={footer}>
      {children ? (
        <>
          <Text tone="muted">{t('club.download.headStart')}</Text>
          {children}
        </>
      ) : (
        <EmptyState icon={CloudDownload} title={title} message={t('club.download.message')} />
      )}
    </Screen>
  );
}
