import LogOut from 'lucide-react-native/icons/log-out';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/buttons';
import { Dialog } from '../../ui/feedback/dialog';
import { useAttempt } from '../../ui/feedback/use-attempt';
import { Column } from '../../ui/layout/stack';
import { StepRow } from '../../ui/lists/step-row';
import { Text } from '../../ui/text';
import { useDevice, useDeviceState } from './device-context';

export function SignOutRow(): ReactElement {
  const { t } = useTranslation();
  const device = useDevice();
  const { user } = useDeviceState();
  const attempt = useAttempt();
  const [unsent, setUnsent] = useState(0);
  const stay = (): void => setUnsent(0);

  async function sendThenSignOut(): Promise<void> {
    const count = await device.clubs.sendAll();
    if (count > 0) setUnsent(count);
    else await device.signOut('keep');
  }

  function signOut(choice: 'keep' | 'discard'): void {
    setUnsent(0);
    void attempt(() => device.signOut(choice));
  }

  return (
    <>
      <StepRow
        icon={LogOut}
        title={t('account.signOut.label')}
        subtitle={user?.email}
        busyText={t('account.signOut.sending')}
        step={sendThenSignOut}
      />
      {unsent > 0 && (
        <Dialog title={t('account.signOut.unsentTitle', { count: unsent })} onClose={stay}>
          <Text>{t('account.signOut.unsentMessage')}</Text>
          <Column gap="sm" style={{ paddingBottom: 12 }}>
            <Button label={t('account.signOut.stay')} onPress={stay} />
            <Button kind="secondary" label={t('account.signOut.keep')} onPress={() => signOut('keep')} />
            <Button kind="danger" label={t('account.signOut.discard')} onPress={() => signOut('discard')} />
          </Column>
        </Dialog>
      )}
    </>
  );
}
