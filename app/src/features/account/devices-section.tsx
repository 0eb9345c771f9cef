import { listDevices, signOutDevice } from '@rollbook/client/account/devices';
import type { DeviceListing } from '@rollbook/core/sync/devices';
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import { type ReactElement, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';
import { Tag } from '../../ui/chips';
import { useToast } from '../../ui/feedback/toast';
import { useFetched } from '../../ui/feedback/use-fetched';
import { ChangeButton, FetchedSection } from '../../ui/lists/fetched-section';
import { ListRow } from '../../ui/lists/list-row';
import { useDevice } from './device-context';

export function DevicesSection(): ReactElement {
  const { t } = useTranslation();
  const { call } = useDevice();
  const devices = useFetched(useCallback(() => listDevices(call), [call]));
  return (
    <FetchedSection
      title={t('account.devices.title')}
      note={t('account.devices.note')}
      emptyText={t('account.devices.none')}
      fetched={devices}
      row={(device) => <DeviceRow key={device.id} device={device} onChanged={devices.refresh} />}
    />
  );
}

function DeviceRow({ device, onChanged }: { device: DeviceListing; onChanged(): Promise<void> }): ReactElement {
  const { t } = useTranslation();
  const { call } = useDevice();
  const toast = useToast();
  const name = device.name ?? t('account.devices.unnamed');
  const moment = useFormat().moment(device.syncedAt ?? device.createdAt);
  const when = t(device.syncedAt ? 'account.devices.synced' : 'account.devices.signedIn', { moment });
  return (
    <ListRow
      icon={MonitorSmartphone}
      title={name}
      subtitle={when}
      trailing={
        device.isCurrent ? (
          <Tag label={t('account.devices.current')} />
        ) : (
          <ChangeButton
            label={t('account.signOut.label')}
            aria-label={t('account.devices.signOutLabel', { name, when })}
            change={() => signOutDevice(call, device.id).then(() => toast(t('account.devices.signedOut', { name })))}
            onChanged={onChanged}
          />
        )
      }
    />
  );
}
