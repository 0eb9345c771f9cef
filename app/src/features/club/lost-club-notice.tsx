import type { LostClub } from '@rollbook/client/account/catalogue';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../ui/feedback/banner';
import { useAttempt } from '../../ui/feedback/use-attempt';
import { useDevice } from '../account';

/** It cannot be closed while it is all that is left of somebody's entries. */
export function LostClubNotice({ club: { id, name, reason, unsent } }: { club: LostClub }): ReactElement {
  const { t } = useTranslation();
  const device = useDevice();
  const attempt = useAttempt();
  const notice = t(`club.picker.lost.${reason}`, { name });
  if (unsent.length > 0)
    return <Banner tone="caution" message={t('club.picker.lostUnsent', { notice, count: unsent.length })} />;
  return (
    <Banner
      tone="caution"
      message={notice}
      action={{ label: t('common.close'), onPress: () => attempt(() => device.clubs.dismissLost(id)) }}
    />
  );
}
