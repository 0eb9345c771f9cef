import LogOut from 'lucide-react-native/icons/log-out';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/buttons';
import { Dialog } from '../../ui/feedback/dialog';
import { ProgressBar } from '../../ui/feedback/progress-bar';
import { useAttempt } from '../../ui/feedback/use-attempt';
import { Column } from '../../ui/layout/stack';
import { ListRow } from '../../ui/lists/list-row';
import { Text } from '../../ui/text';
import { useDevice, useDeviceState } from './device-context';

export function SignOutRow(): ReactElement {
  const { t } = useTranslation();
  const device = useDevice();
  const { user } = useDeviceState();
  const attempt = useAttempt();
  const [isSending, setSending] = useState(false);
  const [unsent, setUnsent] = useState(0);
  const stay = (): void => setUnsent(0);

  async function sendThenSignOut(): Promise<void> {
    setSending(true);
    const count = await device.clubs.sendAll().finally(() => setSending(false));
    if (count > 0) setUnsent(count);
    else await device.signOut('keep');
  }

  function signOut(choice: 'keep' | 'discard'): void {
    setUnsent(0);
    void attempt(() => device.signOut(choice));
  }

  return (
    <>
      <ListRow
        icon={LogOut}
        title={t('account.signOut.label')}
        subtitle={isSending ? t('account.signOut.sending') : user?.email}
        onPress={() => !isSending && attempt(sendThenSignOut)}
      />
      {isSending && <ProgressBar label={t('account.signOut.sending')} />}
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
