import type { ClubRows } from '@rollbook/client/club/fill-club';
import type { TFunction } from 'i18next';
import Eye from 'lucide-react-native/icons/eye';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { templatePlan } from '../../i18n/belt-templates';
import { demoNames } from '../../i18n/demo-names';
import { clock } from '../../platform/clock';
import { deviceRegion } from '../../platform/region';
import { ProgressBar } from '../../ui/feedback/progress-bar';
import { useAttempt } from '../../ui/feedback/use-attempt';
import { Section } from '../../ui/layout/section';
import { ListRow } from '../../ui/lists/list-row';
import { useDevice } from './device-context';
import { RestoreRow } from './restore-row';

async function loadDemoRows(t: TFunction): Promise<ClubRows> {
  const { demoRows } = await import('@rollbook/client/club/demo-club');
  return demoRows(clock.now(), deviceRegion().timeZone, (key) => templatePlan(t, key), demoNames(t));
}

export function WaysToStart(): ReactElement {
  const { t } = useTranslation();
  const device = useDevice();
  const attempt = useAttempt();
  const [progress, setProgress] = useState<number | null>(null);
  const isBusy = progress !== null;

  async function openDemo(): Promise<void> {
    setProgress(0);
    await attempt(() => device.openDemo(() => loadDemoRows(t), setProgress));
    setProgress(null);
  }

  return (
    <Section title={t('start.withoutAccount')}>
      <ListRow icon={Smartphone} title={t('start.here')} chevron onPress={() => isBusy || device.choose('alone')} />
      <ListRow
        icon={Eye}
        title={t(isBusy ? 'start.demo.making' : 'start.demo.label')}
        chevron
        onPress={() => isBusy || openDemo()}
      />
      {isBusy && <ProgressBar label={t('start.demo.making')} progress={progress || undefined} />}
      <RestoreRow />
    </Section>
  );
}
