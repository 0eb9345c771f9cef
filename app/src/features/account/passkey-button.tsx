import KeyRound from 'lucide-react-native/icons/key-round';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useProblemText } from '../../i18n/use-problem-text';
import { authenticator } from '../../platform/authenticator';
import { Button } from '../../ui/buttons';
import { Banner } from '../../ui/feedback/banner';
import { useDevice } from './device-context';

export function PasskeyButton(): ReactElement | null {
  const { t } = useTranslation();
  const device = useDevice();
  const problemText = useProblemText();
  const [{ busy, failure }, setProgress] = useState<{ busy?: boolean; failure?: string }>({});
  if (!authenticator.isAvailable()) return null;

  function signIn(): void {
    setProgress({ busy: true });
    device.signInWithPasskey(authenticator).catch((error: unknown) => setProgress({ failure: problemText(error) }));
  }

  return (
    <>
      <Button kind="secondary" icon={KeyRound} label={t('passkeys.signIn')} busy={busy} onPress={signIn} />
      {failure && <Banner tone="accent" message={failure} action={{ label: t('common.retry'), onPress: signIn }} />}
    </>
  );
}
