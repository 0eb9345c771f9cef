import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../ui/layout/screen';
import { useDeviceState } from '../account';
import { PendingSection } from './pending-section';
import { ReviewsSection } from './reviews-section';
import { StateSection } from './state-section';

export function SyncScreen(): ReactElement {
  const { t } = useTranslation();
  const { open } = useDeviceState();
  return (
    <Screen title={t('sync.title')} back="/club">
      {open && <StateSection syncer={open.syncer} />}
      <ReviewsSection />
      <PendingSection />
    </Screen>
  );
}
