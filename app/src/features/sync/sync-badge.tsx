import { hasFailed, type SyncStatus } from '@rollbook/client/sync/status';
import type { Syncer } from '@rollbook/client/sync/syncer';
import { useIsFocused } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import KeyRound from 'lucide-react-native/icons/key-round';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Tag } from '../../ui/chips';
import { useToast } from '../../ui/feedback/toast';
import { useAnnouncement } from '../../ui/feedback/use-announcement';
import { RADIUS, TARGET } from '../../ui/theme/tokens';
import { Touchable } from '../../ui/touchable';
import { useDeviceState } from '../account';
import { type Trouble, useSync } from './use-sync';

const LOOKS = {
  synced: { tone: 'good', icon: CloudCheck },
  syncing: { tone: 'muted', icon: RefreshCw },
  pending: { tone: 'caution', icon: CloudUpload },
  offline: { tone: 'muted', icon: CloudOff },
  offlinePending: { tone: 'caution', icon: CloudOff },
  failed: { tone: 'accent', icon: CircleAlert },
  signIn: { tone: 'accent', icon: KeyRound },
} as const;

function lookOf({ pending, lastSyncedAt, failures }: SyncStatus, trouble: Trouble | null): keyof typeof LOOKS {
  if (trouble === 'offline' && pending > 0) return 'offlinePending';
  if (trouble) return trouble;
  if (pending > 0) return 'pending';
  return lastSyncedAt === null || failures > 0 ? 'syncing' : 'synced';
}

/** Only the focused screen's badge is there, so that a change is announced once. */
export function SyncBadge(): ReactNode {
  const { open } = useDeviceState();
  return useIsFocused() && open && <Badge syncer={open.syncer} />;
}

function Badge({ syncer }: { syncer: Syncer }): ReactElement {
  const { t } = useTranslation();
  const { status, trouble, retry } = useSync(syncer);
  const toast = useToast();
  const [isRetrying, setRetrying] = useState(false);
  const look = isRetrying ? 'syncing' : lookOf(status, trouble);
  const tag = <Tag label={t(`sync.${look}`, { count: status.pending })} {...LOOKS[look]} />;
  // A phone speaks only of trouble, not of every tap on the roll.
  useAnnouncement(trouble ? t(`sync.${trouble}`) : undefined);

  // Without this a retry that fails at once would look like a dead button.
  async function retryVisibly(): Promise<void> {
    setRetrying(true);
    await syncer.sync();
    setRetrying(false);
    if (hasFailed(syncer.status)) toast(t('sync.failedAgain'));
  }

  return (
    <View role="status" style={styles.badge}>
      {look === 'failed' || look === 'signIn' ? (
        <Touchable onPress={look === 'failed' ? retryVisibly : retry} style={styles.button}>
          {tag}
        </Touchable>
      ) : (
        tag
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { maxWidth: '100%' },
  button: { minHeight: TARGET, justifyContent: 'center', borderRadius: RADIUS },
});
