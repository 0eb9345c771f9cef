import { useEffect, useState } from 'react';
import { keepAppOffline } from '../../platform/shell';
import { onWake } from '../../platform/wake';
import { type Launch, startLaunch } from './start-launch';

/** Follows the launch, then wakes the device whenever a sync is due. */
export function useLaunch(): Launch {
  const [launch, setLaunch] = useState<Launch>({ status: 'starting' });
  const device = launch.status === 'running' ? launch.device : null;

  useEffect(() => {
    const started = startLaunch();
    setLaunch(started.get());
    return started.subscribe(() => setLaunch(started.get()));
  }, []);

  useEffect(() => {
    if (!device) return;
    keepAppOffline();
    return onWake(() => device.wake());
  }, [device]);

  return launch;
}
