import { needsSignIn } from '@rollbook/client/account/device-state';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAttempt } from '../../ui/feedback/use-attempt';
import { UiProvider } from '../../ui/provider';
import { DeviceContext, SignInScreen, useDevice, useDeviceState } from '../account';
import { NoticeScreen } from './notice-screens';
import { RootStack } from './root-stack';
import { useLaunch } from './use-launch';

export function RootLayout(): ReactElement {
  return (
    <UiProvider>
      <Launcher />
    </UiProvider>
  );
}

function Launcher(): ReactNode {
  const { t } = useTranslation();
  const launch = useLaunch();
  switch (launch.status) {
    case 'starting':
      return null;
    case 'elsewhere':
      return (
        <NoticeScreen
          notice="elsewhere"
          action={{ label: t('account.launch.elsewhere.action'), onPress: launch.takeOver }}
        />
      );
    case 'unavailable':
      return <NoticeScreen notice={launch.cause} />;
    case 'running':
      return (
        <DeviceContext value={launch.device}>
          <SignInGate />
        </DeviceContext>
      );
  }
}

/** Sign-in has no address: it stands in front of the screen that was asked for, and a half-filled form waits behind it. */
function SignInGate(): ReactElement {
  const { t } = useTranslation();
  const device = useDevice();
  const state = useDeviceState();
  const attempt = useAttempt();
  if (state.storageFailed) {
    return (
      <NoticeScreen
        notice="blocked"
        otherAction={{ label: t('club.switch'), onPress: () => attempt(() => device.clubs.close()) }}
      />
    );
  }
  return (
    <>
      {(state.user || state.course !== 'signIn') && (
        <View key={state.user?.id} style={{ flex: 1, display: needsSignIn(state) ? 'none' : 'flex' }}>
          <RootStack />
        </View>
      )}
      {needsSignIn(state) && <SignInScreen />}
    </>
  );
}
