import { hasEntries } from '@rollbook/client/club/first-steps';
import type { Syncer } from '@rollbook/client/sync/syncer';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import Save from 'lucide-react-native/icons/save';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFact } from '../../platform/fact';
import { isStorageKept } from '../../platform/storage';
import { type Action, Button } from '../../ui/buttons';
import { Banner } from '../../ui/feedback/banner';
import { Dialog } from '../../ui/feedback/dialog';
import { NoticeStrip } from '../../ui/feedback/notice-strip';
import { useReminder } from '../../ui/feedback/use-reminder';
import { Text } from '../../ui/text';
import { useDevice, useDeviceState } from '../account';
import { BackupReminder, useBackup } from '../backup';
import { useClubQuery } from '../club';
import { useSync } from '../sync';
import { InstallRemedy, Remedy } from './remedy';

/** Speaks up while entries exist only on this device: loudly if a browser has not promised to keep them. */
export function StorageNotice(): ReactNode {
  const { open } = useDeviceState();
  const isKept = useFact(isStorageKept);
  if (!open) return null;
  if (isKept) return open.reach === 'device' && <BackupReminder key={open.id} />;
  if (open.reach === 'device') return <ClubWarning key={open.id} clubId={open.id} />;
  return open.reach === 'server' && <PendingWarning syncer={open.syncer} />;
}

function ClubWarning({ clubId }: { clubId: string }): ReactNode {
  const { t } = useTranslation();
  const device = useDevice();
  if (!useClubQuery(hasEntries)) return null;
  return (
    <Warning
      subject={clubId}
      message={t('install.risk.club')}
      advice={t('install.risk.connect')}
      action={{ label: t('install.risk.connectNow'), onPress: () => device.choose('connecting') }}
    />
  );
}

function BackupRemedy({ onMade }: { onMade(): void }): ReactElement {
  const { t } = useTranslation();
  const { make, progressBar } = useBackup(onMade);
  return (
    <>
      <Remedy icon={Save} text={t('backup.remedy')} action={{ label: t('backup.make'), onPress: make }} />
      {progressBar}
    </>
  );
}

function PendingWarning({ syncer }: { syncer: Syncer }): ReactNode {
  const { t } = useTranslation();
  const { status, trouble, retry } = useSync(syncer);
  // Without trouble, an entry is on its way.
  if (!trouble || status.pending === 0) return null;
  return (
    <Warning
      subject="pending"
      message={t('install.risk.pending', { count: status.pending })}
      advice={t('install.risk.sync')}
      action={{ label: t('install.risk.syncNow'), onPress: retry }}
    />
  );
}

interface WarningProps {
  /** Each subject is put off by itself. */
  subject: string;
  message: string;
  /** How the entries get to a server. */
  advice: string;
  action: Action;
}

function Warning({ subject, message, advice, action }: WarningProps): ReactElement | null {
  const { t } = useTranslation();
  const reminder = useReminder(`storageWarning.${subject}`);
  const [isOpen, setOpen] = useState(false);
  if (!reminder.isDue) return null;
  const close = (): void => setOpen(false);
  function act(): void {
    close();
    action.onPress();
  }
  const actions = (
    <>
      <Button kind="quiet" label={t('install.risk.later')} onPress={reminder.putOff} />
      <Button label={t('common.done')} onPress={close} />
    </>
  );
  return (
    <NoticeStrip>
      <Banner
        tone="caution"
        icon={HardDrive}
        message={message}
        action={{ label: t('install.risk.open'), onPress: () => setOpen(true) }}
      />
      {isOpen && (
        <Dialog title={t('install.risk.title')} onClose={close} actions={actions}>
          <Text tone="muted">{t('install.risk.why')}</Text>
          <Remedy icon={CloudUpload} text={advice} action={{ ...action, onPress: act }} />
          <BackupRemedy onMade={reminder.putOff} />
          <InstallRemedy />
        </Dialog>
      )}
    </NoticeStrip>
  );
}
