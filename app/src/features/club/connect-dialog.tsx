import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useProblemText } from '../../i18n/use-problem-text';
import { Button } from '../../ui/buttons';
import { Banner } from '../../ui/feedback/banner';
import { Dialog } from '../../ui/feedback/dialog';
import { Text } from '../../ui/text';
import { useDevice } from '../account';
import { useClub } from './club-context';

export function ConnectDialog({ email }: { email: string }): ReactElement {
  const { t } = useTranslation();
  const device = useDevice();
  const { name } = useClub().club;
  const problemText = useProblemText();
  const [{ busy, failure }, setProgress] = useState<{ busy?: boolean; failure?: string }>({});
  const close = (): void => device.choose('alone');

  function connect(): void {
    setProgress({ busy: true });
    device.connect().catch((error: unknown) => setProgress({ failure: problemText(error) }));
  }

  const actions = (
    <>
      <Button kind="secondary" label={t('start.connect.notNow')} disabled={busy} onPress={close} />
      <Button label={t('start.connect.upload')} busy={busy} onPress={connect} />
    </>
  );
  return (
    <Dialog title={t('start.connect.title', { name })} onClose={close} actions={actions}>
      <Text tone="muted">{t('start.connect.message', { email })}</Text>
      {failure && <Banner tone="accent" message={failure} />}
    </Dialog>
  );
}
