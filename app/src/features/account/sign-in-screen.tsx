import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CAN_CHANGE_SERVER } from '../../platform/server-url';
import { Button } from '../../ui/buttons';
import { LanguageButton } from '../language';
import { AddressStep } from './address-step';
import { CodeStep } from './code-step';
import { Cover } from './cover';
import { useDevice, useDeviceState } from './device-context';
import { InvitedBanner } from './invited-banner';
import { ServerStep } from './server-step';
import { useBackButton } from './use-back-button';
import { WaysToStart } from './ways-to-start';

export function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const device = useDevice();
  const { user, course } = useDeviceState();
  const [{ email, isSent }, setStep] = useState({ email: user?.email ?? '', isSent: false });
  const [asksForServer, setAsksForServer] = useState(device.serverUrl === '');

  function stepBack(): (() => void) | undefined {
    if (isSent) return () => setStep({ email, isSent: false });
    if (asksForServer && device.serverUrl) return () => setAsksForServer(false);
    if (course === 'connecting') return () => device.choose('alone');
    return user ? () => device.continueOffline() : undefined;
  }
  useBackButton(stepBack());

  return (
    <Cover>
      <InvitedBanner />
      {asksForServer ? (
        <ServerStep onDone={() => setAsksForServer(false)} />
      ) : isSent ? (
        <CodeStep email={email} onChangeAddress={() => setStep({ email, isSent: false })} />
      ) : (
        <AddressStep email={email} isReturning={!!user} onSent={(sentTo) => setStep({ email: sentTo, isSent: true })} />
      )}
      {CAN_CHANGE_SERVER && !user && !isSent && !asksForServer && (
        <Button
          kind="quiet"
          label={t('server.change', { host: new URL(device.serverUrl).host })}
          onPress={() => setAsksForServer(true)}
        />
      )}
      {course === 'connecting' && (
        <Button kind="secondary" label={t('start.connect.notNow')} onPress={() => device.choose('alone')} />
      )}
      {!user && !isSent && course === 'signIn' && <WaysToStart />}
      {user && course !== 'connecting' && (
        <Button kind="secondary" label={t('account.signIn.continueOffline')} onPress={() => device.continueOffline()} />
      )}
      {!isSent && <LanguageButton />}
    </Cover>
  );
}
