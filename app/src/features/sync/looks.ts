import type { SyncStatus } from '@rollbook/client/sync/status';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import KeyRound from 'lucide-react-native/icons/key-round';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { Trouble } from './use-sync';

export const LOOKS = {
  synced: { tone: 'good', icon: CloudCheck },
  syncing: { tone: 'muted', icon: RefreshCw },
  pending: { tone: 'caution', icon: CloudUpload },
  offline: { tone: 'muted', icon: CloudOff },
  offlinePending: { tone: 'caution', icon: CloudOff },
  setAside: { tone: 'accent', icon: TriangleAlert },
  failed: { tone: 'accent', icon: CircleAlert },
  outOfSpace: { tone: 'accent', icon: CircleAlert },
  signIn: { tone: 'accent', icon: KeyRound },
} as const;

export function lookOf(status: SyncStatus, trouble: Trouble | null): keyof typeof LOOKS {
  const { pending, setAside, lastSyncedAt, failures } = status;
  if (trouble === 'offline' && pending > 0) return 'offlinePending';
  if (trouble === 'failed' && status.isDeviceFull) return 'outOfSpace';
  if (trouble) return trouble;
  if (setAside > 0) return 'setAside';
  if (pending > 0) return 'pending';
  return lastSyncedAt === null || failures > 0 ? 'syncing' : 'synced';
}
