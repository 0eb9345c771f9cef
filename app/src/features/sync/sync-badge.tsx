import type { Syncer } from '@rollbook/client/sync/syncer';
import { useIsFocused, useRouter } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Tag } from '../../ui/chips';
import { RADIUS, TARGET } from '../../ui/theme/tokens';
import { Touchable } from '../../ui/touchable';
import { useDeviceState } from '../account';
import { LOOKS, lookOf } from './looks';
import { useSync } from './use-sync';

/** Only the focused screen's badge is there, so that hidden screens do not follow every change. */
export function SyncBadge(): ReactNode {
  const { open } = useDeviceState();
  return useIsFocused() && open?.reach === 'server' && <Badge syncer={open.syncer} />;
}

function Badge({ syncer }: { syncer: Syncer }): ReactElement {
  const { t } = useTranslation();
  const { status, trouble, retry } = useSync(syncer);
  const router = useRouter();
  const look = lookOf(status, trouble);
  const count = look === 'setAside' ? status.setAside : status.pending;

  function open(): void {
    if (look === 'failed' || look === 'signIn') retry();
    if (look !== 'signIn') router.push('/club/sync');
  }

  return (
    <View style={styles.badge}>
      <Touchable onPress={open} style={styles.button}>
        <Tag label={t(`sync.${look}`, { count })} {...LOOKS[look]} />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { maxWidth: '100%' },
  button: { minHeight: TARGET, justifyContent: 'center', borderRadius: RADIUS },
});
