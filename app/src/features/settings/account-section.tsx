import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAttempt } from '../../ui/feedback/use-attempt';
import { Section } from '../../ui/layout/section';
import { ListRow } from '../../ui/lists/list-row';
import { AccountRow, SignOutRow, useDevice } from '../account';
import { useClub } from '../club';
import { InstallRow } from '../install';
import { LanguageRow } from '../language';
import { SyncRow } from '../sync';

export function AccountSection(): ReactElement {
  const { t } = useTranslation();
  const device = useDevice();
  const attempt = useAttempt();
  const { reach } = useClub();
  return (
    <Section title={t(reach === 'server' ? 'account.title' : 'start.thisDevice')}>
      <ListRow
        icon={ArrowLeftRight}
        title={t('club.switch')}
        chevron
        onPress={() => attempt(() => device.clubs.close())}
      />
      {reach === 'device' && (
        <ListRow
          icon={CloudUpload}
          title={t('start.connect.label')}
          subtitle={t('start.connect.hint')}
          chevron
          onPress={() => device.choose('connecting')}
        />
      )}
      <LanguageRow />
      <InstallRow />
      {reach === 'server' && (
        <>
          <SyncRow />
          <AccountRow />
          <SignOutRow />
        </>
      )}
    </Section>
  );
}
