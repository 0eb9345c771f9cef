import { Device } from '@rollbook/client/account/device';
import { useEffect, useState } from 'react';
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
    claimStorage((claim) => {
      if (claim.status !== 'held') return setLaunch(claim);
      Device.launch(ports).then(
        (launched) => setLaunch({ status: 'running', device: launched }),
        () => setLaunch({ status: 'unavailable', cause: 'blocked' }),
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
