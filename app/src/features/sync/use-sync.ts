import { hasFailed, type SyncStatus } from '@rollbook/client/sync/status';
import type { Syncer } from '@rollbook/client/sync/syncer';
import { useSyncExternalStore } from 'react';
import { useDevice, useDeviceState } from '../account';

export type Trouble = 'signIn' | 'failed' | 'offline';

interface Sync {
  status: SyncStatus;
  trouble: Trouble | null;
  retry(): void;
}

/** How a club's sync is going, and the one step that may help. */
export function useSync(syncer: Syncer): Sync {
  const device = useDevice();
  const { token } = useDeviceState();
  const status = useSyncExternalStore(syncer.subscribe, () => syncer.status);
  const retry = (): void => void syncer.sync();
  if (token !== 'accepted') return { status, trouble: 'signIn', retry: () => device.askToSignIn() };
  if (hasFailed(status)) return { status, trouble: 'failed', retry };
  return { status, trouble: status.isOffline ? 'offline' : null, retry };
}
