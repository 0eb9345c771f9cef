import { Device } from '@rollbook/client/account/device';
import { createFact, type Fact } from '../../platform/fact';
import { ports } from '../../platform/ports';
import { claimStorage } from '../../platform/storage';
import type { StorageClaim } from '../../platform/storage-claim';

export type Launch =
  { status: 'starting' } | { status: 'running'; device: Device } | Exclude<StorageClaim, { status: 'held' }>;

let early: Fact<Launch> | undefined;

/** Claims the device's storage, then starts the device. */
export function startLaunch(): Fact<Launch> {
  if (early) return early;
  const launch = createFact<Launch>({ status: 'starting' });
  claimStorage((claim) => {
    if (claim.status !== 'held') return launch.set(claim);
    Device.launch(ports).then(
      (device) => launch.set({ status: 'running', device }),
      () => launch.set({ status: 'unavailable', cause: 'blocked' }),
    );
  });
  return launch;
}

/** In a browser the database's worker takes as long to start as the router, so the two start side by side. */
export function launchEarly(): void {
  early = startLaunch();
}
