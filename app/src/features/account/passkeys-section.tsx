import { addPasskey, listPasskeys, removePasskey } from '@rollbook/client/account/passkeys';
import type { PasskeyListing } from '@rollbook/core/sync/passkeys';
import KeyRound from 'lucide-react-native/icons/key-round';
import { type ReactElement, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';
import { authenticator } from '../../platform/authenticator';
import { deviceName } from '../../platform/device-name';
import { useToast } from '../../ui/feedback/toast';
import { useFetched } from '../../ui/feedback/use-fetched';
import { Column } from '../../ui/layout/stack';
import { ChangeButton, FetchedSection } from '../../ui/lists/fetched-section';
import { ListRow } from '../../ui/lists/list-row';
import { useDevice } from './device-context';

export function PasskeysSection(): ReactElement {
  const { t } = useTranslation();
  const { call } = useDevice();
  const toast = useToast();
  const passkeys = useFetched(useCallback(() => listPasskeys(call), [call]));
  const add = (): Promise<void> => addPasskey(call, authenticator, deviceName()).then(() => toast(t('passkeys.added')));
  return (
    <Column gap="md">
      <FetchedSection
        title={t('passkeys.title')}
        note={t('passkeys.note')}
        emptyText={t('passkeys.none')}
        fetched={passkeys}
        row={(passkey) => <PasskeyRow key={passkey.id} passkey={passkey} onChanged={passkeys.refresh} />}
      />
      {authenticator.isAvailable() && (
        <ChangeButton kind="primary" label={t('passkeys.add')} change={add} onChanged={passkeys.refresh} />
      )}
    </Column>
  );
}

function PasskeyRow({ passkey, onChanged }: { passkey: PasskeyListing; onChanged(): Promise<void> }): ReactElement {
  const { t } = useTranslation();
  const { call } = useDevice();
  const toast = useToast();
  const name = passkey.name ?? t('passkeys.unnamed');
  const moment = useFormat().moment(passkey.usedAt ?? passkey.createdAt);
  const when = t(passkey.usedAt ? 'passkeys.used' : 'passkeys.made', { moment });
  return (
    <ListRow
      icon={KeyRound}
      title={name}
      subtitle={when}
      trailing={
        <ChangeButton
          label={t('passkeys.remove')}
          aria-label={t('passkeys.removeLabel', { name, when })}
          change={() => removePasskey(call, passkey.id).then(() => toast(t('passkeys.removed')))}
          onChanged={onChanged}
        />
      }
    />
  );
}
