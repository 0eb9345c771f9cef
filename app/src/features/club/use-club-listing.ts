import { useCallback, useEffect, useState } from 'react';
import { onWake } from '../../platform/wake';
import { useDevice, useDeviceState } from '../account';

type Status = 'loading' | 'loaded' | 'failed';

/** Keeps the catalogue in step with the server's list of the account's clubs. */
export function useClubListing(): { status: Status; retry(): void } {
  const device = useDevice();
  const isAccepted = useDeviceState().token === 'accepted';
  const [status, setStatus] = useState<Status>('loading');

  const refresh = useCallback(() => {
    device.refreshClubs().then(
      () => setStatus('loaded'),
      () => setStatus('failed'),
    );
  }, [device]);

  useEffect(() => {
    if (!isAccepted) return;
    refresh();
    return onWake(refresh);
  }, [isAccepted, refresh]);

  return isAccepted ? { status, retry: refresh } : { status: 'failed', retry: () => device.askToSignIn() };
}
