import { lastBackupAt } from '@rollbook/client/backup/last-backup';
import { dayOf } from '@rollbook/core/time/days';
import { wallClockAt } from '@rollbook/core/time/zones';
import Save from 'lucide-react-native/icons/save';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';
import { ListRow } from '../../ui/lists/list-row';
import { useClub, useDeviceQuery } from '../club';
import { useBackup } from './use-backup';

export function BackupRow(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { club } = useClub();
  const { make, progressBar } = useBackup();
  const madeAt = useDeviceQuery(lastBackupAt);
  const about = madeAt
    ? t('backup.last', { day: format.day(dayOf(wallClockAt(madeAt, club.timeZone))) })
    : t('backup.about');
  return (
    <>
      <ListRow
        icon={Save}
        title={t('backup.make')}
        subtitle={progressBar ? t('backup.making') : about}
        onPress={make}
      />
      {progressBar}
    </>
  );
}
