import { Device } from '@rollbook/client/account/device';
import { restoreLanguage } from '../../i18n/language';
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
  // The words load beside the storage, and nothing shows before them.
  const worded = restoreLanguage();
  const show = (next: Launch): void => void worded.then(() => launch.set(next));
  claimStorage((claim) => {
    if (claim.status !== 'held') return show(claim);
    Device.launch(ports).then(
      (device) => show({ status: 'running', device }),
      () => show({ status: 'unavailable', cause: 'blocked' }),
    );
  });
  return launch;
}

/** In a browser the database's worker takes as long to start as the router, so the two start side by side. */
export function launchEarly(): void {
  early = startLaunch();
}
