// So that the tables are described while the database opens, and not after its first answer.
import '@rollbook/core/tables/columns';
import { useEffect, useState } from 'react';
import { restoreLanguage } from '../../i18n/language';
import { keepAppOffline } from '../../platform/shell';
import { onWake } from '../../platform/wake';
import { type Launch, startLaunch } from './start-launch';

/** Follows the launch, then wakes the device whenever a sync is due. */
export function useLaunch(): Launch {
  const [launch, setLaunch] = useState<Launch>({ status: 'starting' });
  const device = launch.status === 'running' ? launch.device : null;

  useEffect(() => {
    const started = startLaunch();
    // The words load while the database opens, and nothing shows before them.
    const worded = restoreLanguage();
    const show = (): void => void worded.then(() => setLaunch(started.get()));
    show();
    return started.subscribe(show);
  }, []);

  useEffect(() => {
    if (!device) return;
    keepAppOffline();
    return onWake(() => device.wake());
  }, [device]);

  return launch;
}
