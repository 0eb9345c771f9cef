import { needsSignIn } from '@rollbook/client/account/device-state';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAttempt } from '../../ui/feedback/use-attempt';
import { UiProvider } from '../../ui/provider';
import { DeviceContext, SignInScreen, useDevice, useDeviceState } from '../account';
import { Kiosk } from '../kiosk';
import { NoticeScreen } from './notice-screens';
import { RootStack } from './root-stack';
import type { Launch } from './start-launch';
import { useLaunch } from './use-launch';

export function RootLayout(): ReactNode {
  const launch = useLaunch();
  if (launch.status === 'starting') return null;
  return launch.status === 'running' ? (
    <DeviceContext value={launch.device}>
      <KioskGate />
    </DeviceContext>
  ) : (
    <UiProvider>
      <LaunchNotice launch={launch} />
    </UiProvider>
  );
}

function LaunchNotice({ launch }: { launch: Exclude<Launch, { status: 'starting' | 'running' }> }): ReactElement {
  const { t } = useTranslation();
  switch (launch.status) {
    case 'elsewhere':
      return (
        <NoticeScreen
          notice="elsewhere"
          action={{ label: t('account.launch.elsewhere.action'), onPress: launch.takeOver }}
        />
      );
    case 'unavailable':
      return <NoticeScreen notice={launch.cause} />;
  }
}

/** Nothing of the instructor's is mounted behind the kiosk. The key also drops their last toast, and its Undo. */
function KioskGate(): ReactElement {
  const { isKiosk } = useDeviceState();
  return <UiProvider key={String(isKiosk)}>{isKiosk ? <Kiosk /> : <SignInGate />}</UiProvider>;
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
