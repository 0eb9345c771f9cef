import { RECOVERY_DIGITS } from '@rollbook/client/kiosk/lock';
import { SIGN_IN_CODE_DIGITS } from '@rollbook/core/sync/requests';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { currentLanguage } from '../../i18n/language';
import { useProblemText } from '../../i18n/use-problem-text';
import { Button } from '../../ui/buttons';
import { Banner } from '../../ui/feedback/banner';
import { useDevice, useDeviceState } from '../account';
import { KeypadDialog } from './keypad-dialog';

/** The account's address is never shown or asked for: the code goes to whoever is signed in, and to nobody else. */
export function LeaveDialog({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const problemText = useProblemText();
  const device = useDevice();
  const email = useDeviceState().user?.email;
  const [way, setWay] = useState<'pin' | 'recovery' | 'mail'>('pin');
  const [failure, setFailure] = useState<string>();

  function sendCode(address: string): void {
    device.requestCode(address, currentLanguage()).then(
      () => setWay('mail'),
      (error: unknown) => setFailure(problemText(error)),
    );
  }

  const unlock = (digits: string): Promise<void> =>
    way === 'mail' && email
      ? device.kiosk.unlockAfter(() => device.verifyCode(email, digits))
      : device.kiosk.unlock(digits);

  return (
    <KeypadDialog
      key={way}
      title={t('kiosk.leave.title')}
      message={t(`kiosk.leave.${way}`)}
      mostDigits={way === 'mail' ? SIGN_IN_CODE_DIGITS : RECOVERY_DIGITS}
      submitLabel={t('kiosk.leave.submit')}
      onSubmit={unlock}
      onClose={onClose}
    >
      {way === 'pin' && <Button kind="quiet" label={t('kiosk.leave.forgot')} onPress={() => setWay('recovery')} />}
      {way === 'recovery' && failure && <Banner tone="accent" message={failure} />}
      {way === 'recovery' && email && (
        <Button kind="quiet" label={t('kiosk.leave.sendCode')} onPress={() => sendCode(email)} />
      )}
    </KeypadDialog>
  );
}
