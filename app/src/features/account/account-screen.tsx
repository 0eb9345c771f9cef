import { type Href, router } from 'expo-router';
import CircleUser from 'lucide-react-native/icons/circle-user';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../ui/layout/screen';
import { ListRow } from '../../ui/lists/list-row';
import { DeleteAccountSection } from './delete-account-section';
import { useDeviceState } from './device-context';
import { DevicesSection } from './devices-section';
import { PasskeysSection } from './passkeys-section';

/** The screen has one address inside a club and one outside. */
function useHome(): '/club' | '/my-clubs' {
  return useDeviceState().open ? '/club' : '/my-clubs';
}

export function AccountRow(): ReactElement {
  const { t } = useTranslation();
  const path: Href = `${useHome()}/account`;
  return (
    <ListRow
      icon={CircleUser}
      title={t('account.yours')}
      subtitle={t('account.hint')}
      chevron
      onPress={() => router.push(path)}
    />
  );
}

export function AccountScreen(): ReactElement {
  const { t } = useTranslation();
  const { user } = useDeviceState();
  return (
    <Screen title={t('account.yours')} subtitle={user?.email} back={useHome()}>
      <DevicesSection />
      <PasskeysSection />
      <DeleteAccountSection />
    </Screen>
  );
}
