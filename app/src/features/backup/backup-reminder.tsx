import { isBackupDue } from '@rollbook/client/backup/last-backup';
import Save from 'lucide-react-native/icons/save';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/buttons';
import { Banner } from '../../ui/feedback/banner';
import { NoticeStrip } from '../../ui/feedback/notice-strip';
import { useReminder } from '../../ui/feedback/use-reminder';
import { Row } from '../../ui/layout/stack';
import { useClub, useDeviceQuery } from '../club';
import { useBackup } from './use-backup';

/** For a club that no server keeps a copy of. */
export function BackupReminder(): ReactNode {
  const { t } = useTranslation();
  const reminder = useReminder(`backupReminder.${useClub().club.id}`);
  const isDue = useDeviceQuery(isBackupDue);
  const { make, progressBar } = useBackup();
  if (!isDue || !reminder.isDue) return null;
  return (
    <NoticeStrip>
      <Banner icon={Save} message={t(progressBar ? 'backup.making' : 'backup.reminder')} />
      {progressBar ?? (
        <Row wrap style={{ justifyContent: 'flex-end' }}>
          <Button kind="quiet" label={t('backup.later')} onPress={reminder.putOff} />
          <Button kind="quiet" label={t('backup.make')} onPress={make} />
        </Row>
      )}
    </NoticeStrip>
  );
}
