import { readLastSync } from '@rollbook/client/sync/last-sync';
import type { SyncStatus } from '@rollbook/client/sync/status';
import type { Syncer } from '@rollbook/client/sync/syncer';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';
import { Button } from '../../ui/buttons';
import { ProgressBar } from '../../ui/feedback/progress-bar';
import { useToast } from '../../ui/feedback/toast';
import { Icon } from '../../ui/icon';
import { Section } from '../../ui/layout/section';
import { Column, Row } from '../../ui/layout/stack';
import { Text } from '../../ui/text';
import { useDeviceQuery } from '../club';
import { LOOKS, lookOf, useSync } from '../sync';

function causeOf({ refusal }: SyncStatus): 'unavailable' | 'owner_only' | null {
  return refusal === 'unavailable' || refusal === 'owner_only' ? refusal : null;
}

export function StateSection({ syncer }: { syncer: Syncer }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const toast = useToast();
  const { status, trouble, retry } = useSync(syncer);
  const lastSync = useDeviceQuery(readLastSync);
  const [isAsked, setAsked] = useState(false);
  const look = lookOf(status, trouble);
  const cause = look === 'failed' ? causeOf(status) : null;

  // Without a word, a try that ends at once would look like a dead button.
  async function syncNow(): Promise<void> {
    setAsked(true);
    await syncer.sync();
    setAsked(false);
    const { isOffline, failures } = syncer.status;
    if (isOffline) toast(t('sync.stillOffline'));
    else toast(t(failures > 0 ? 'sync.failedAgain' : 'sync.done'));
  }

  return (
    <Section padded>
      <Row gap="md" role="status">
        <Icon {...LOOKS[look]} size={28} />
        <Column style={{ flex: 1 }}>
          <Text variant="heading" level={2}>
            {t(`sync.state.${look}.title`)}
          </Text>
          {lastSync !== undefined && (
            <Text variant="small" tone="muted">
              {lastSync ? t('sync.lastSync', { when: format.moment(lastSync) }) : t('sync.neverSynced')}
            </Text>
          )}
        </Column>
      </Row>
      <Text tone="muted">{t(cause ? `sync.causes.${cause}` : `sync.state.${look}.message`)}</Text>
      {status.progress !== null && <ProgressBar label={t('sync.syncing')} progress={status.progress} />}
      {trouble === 'signIn' ? (
        <Button label={t('sync.signIn')} onPress={retry} />
      ) : (
        <Button kind={trouble ? 'primary' : 'secondary'} label={t('sync.now')} busy={isAsked} onPress={syncNow} />
      )}
    </Section>
  );
}
