import { Device } from '@rollbook/client/account/device';
import { useEffect, useState } from 'react';
import { restoreLanguage } from '../../i18n/language';
import { ports } from '../../platform/ports';
import { keepAppOffline } from '../../platform/shell';
import { claimStorage } from '../../platform/storage';
import type { StorageClaim } from '../../platform/storage-claim';
import { onWake } from '../../platform/wake';

export type Launch =
  { status: 'starting' } | { status: 'running'; device: Device } | Exclude<StorageClaim, { status: 'held' }>;

/** Claims the device's storage, then starts the device and wakes it whenever a sync is due. */
export function useLaunch(): Launch {
  const [launch, setLaunch] = useState<Launch>({ status: 'starting' });
  const device = launch.status === 'running' ? launch.device : null;

  useEffect(() => {
    // The words load beside the storage, and nothing shows before them.
    const worded = restoreLanguage();
    const show = (next: Launch): void => void worded.then(() => setLaunch(next));
    claimStorage((claim) => {
      if (claim.status !== 'held') return show(claim);
      Device.launch(ports).then(
        (launched) => show({ status: 'running', device: launched }),
        () => show({ status: 'unavailable', cause: 'blocked' }),
      );
    });
  }, []);

  useEffect(() => {
    if (!device) return;
    keepAppOffline();
    return onWake(() => device.wake());
  }, [device]);

  return launch;
}
