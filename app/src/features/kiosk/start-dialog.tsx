import { checkPin, newRecoveryCode, PIN_DIGITS } from '@rollbook/client/kiosk/lock';
import { RuleError } from '@rollbook/core/problems';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useProblemText } from '../../i18n/use-problem-text';
import { Button } from '../../ui/buttons';
import { Banner } from '../../ui/feedback/banner';
import { Dialog } from '../../ui/feedback/dialog';
import { Text } from '../../ui/text';
import { useDevice, useDeviceState } from '../account';
import { KeypadDialog } from './keypad-dialog';

interface Props {
  onClose(): void;
}

function RecoveryStep({ pin, onClose }: Props & { pin: string }): ReactElement {
  const { t } = useTranslation();
  const problemText = useProblemText();
  const { kiosk } = useDevice();
  const { user } = useDeviceState();
  const [code] = useState(newRecoveryCode);
  const [failure, setFailure] = useState<string>();
  const start = (): Promise<void> => kiosk.lock(pin, code).catch((error: unknown) => setFailure(problemText(error)));
  const actions = (
    <>
      <Button kind="secondary" label={t('common.cancel')} onPress={onClose} />
      <Button label={t('kiosk.start.submit')} onPress={start} />
    </>
  );
  return (
    <Dialog title={t('kiosk.start.recoveryTitle')} onClose={onClose} actions={actions}>
      <Text>{t('kiosk.start.recovery')}</Text>
      <Text variant="title" align="center">
        {code.match(/\d{4}/g)?.join(' ')}
      </Text>
      <Text tone="muted">{t(user ? 'kiosk.start.orByMail' : 'kiosk.start.onlyWay')}</Text>
      {failure && <Banner tone="accent" message={failure} />}
    </Dialog>
  );
}

export function StartDialog({ onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const [pin, setPin] = useState<string>();
  const [isRepeated, setRepeated] = useState(false);

  function take(digits: string): void {
    if (!pin) {
      checkPin(digits);
      setPin(digits);
    } else if (digits === pin) {
      setRepeated(true);
    } else {
      setPin(undefined);
      throw new RuleError('pinsDiffer');
    }
  }

  if (pin && isRepeated) return <RecoveryStep pin={pin} onClose={onClose} />;
  return (
    <KeypadDialog
      title={t(pin ? 'kiosk.start.repeatTitle' : 'kiosk.start.chooseTitle')}
      message={t('kiosk.start.choose', PIN_DIGITS)}
      mostDigits={PIN_DIGITS.most}
      submitLabel={t('kiosk.start.next')}
      onSubmit={take}
      onClose={onClose}
    />
  );
}
