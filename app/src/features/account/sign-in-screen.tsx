import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/buttons';
import { AddressStep } from './address-step';
import { CodeStep } from './code-step';
import { Cover } from './cover';
import { useDevice, useDeviceState } from './device-context';
import { InvitedBanner } from './invited-banner';
import { WaysToStart } from './ways-to-start';

export function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const device = useDevice();
  const { user, course } = useDeviceState();
  const [{ email, isSent }, setStep] = useState({ email: user?.email ?? '', isSent: false });
  return (
    <Cover>
      <InvitedBanner />
      {isSent ? (
        <CodeStep email={email} onChangeAddress={() => setStep({ email, isSent: false })} />
      ) : (
        <AddressStep email={email} isReturning={!!user} onSent={(sentTo) => setStep({ email: sentTo, isSent: true })} />
      )}
      {course === 'connecting' && (
        <Button kind="secondary" label={t('start.connect.notNow')} onPress={() => device.choose('alone')} />
      )}
      {!user && !isSent && course === 'signIn' && <WaysToStart />}
      {user && course !== 'connecting' && (
        <Button kind="secondary" label={t('account.signIn.continueOffline')} onPress={() => device.continueOffline()} />
      )}
    </Cover>
  );
}
