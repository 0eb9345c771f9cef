import type { DeletionOutlook } from '@rollbook/client/account/device';
import { RuleError } from '@rollbook/core/problems';
import { codeRequest } from '@rollbook/core/sync/requests';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';
import { Button } from '../../ui/buttons';
import { Banner } from '../../ui/feedback/banner';
import { Dialog } from '../../ui/feedback/dialog';
import { useToast } from '../../ui/feedback/toast';
import { FormDialog } from '../../ui/forms/form-dialog';
import { TextField } from '../../ui/forms/text-field';
import { useSchemaForm } from '../../ui/forms/use-form';
import { useSave } from '../../ui/forms/use-save';
import { Section } from '../../ui/layout/section';
import { StepRow } from '../../ui/lists/step-row';
import { Text } from '../../ui/text';
import { useDevice } from './device-context';

export function DeleteAccountSection(): ReactElement {
  const { t } = useTranslation();
  const device = useDevice();
  const [outlook, setOutlook] = useState<DeletionOutlook>();
  const close = (): void => setOutlook(undefined);
  return (
    <Section>
      <StepRow
        icon={Trash}
        tone="accent"
        title={t('account.delete.label')}
        subtitle={t('account.delete.hint')}
        busyText={t('account.signOut.sending')}
        step={() => device.prepareDeletion().then(setOutlook)}
      />
      {outlook &&
        (outlook.ownedClubs.length > 0 ? (
          <OwnedClubsDialog names={outlook.ownedClubs} onClose={close} />
        ) : (
          <DeleteAccountDialog unsent={outlook.unsent} onClose={close} />
        ))}
    </Section>
  );
}

function OwnedClubsDialog({ names, onClose }: { names: string[]; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const words = { count: names.length, names: useFormat().list(names) };
  return (
    <Dialog
      title={t('account.delete.ownedTitle', words)}
      onClose={onClose}
      actions={<Button label={t('common.close')} onPress={onClose} />}
    >
      <Text tone="muted">{t('account.delete.owned', words)}</Text>
    </Dialog>
  );
}

function DeleteAccountDialog({ unsent, onClose }: { unsent: number; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const device = useDevice();
  const toast = useToast();
  const form = useSchemaForm(codeRequest, { email: '' });
  const save = useSave(form, async ({ email }) => {
    if (email.toLowerCase() !== device.state.user?.email) throw new RuleError('notYourAddress', 'email');
    await device.deleteAccount();
    toast(t('account.delete.done'));
  });
  const intro = (
    <>
      <Text tone="muted">{t('account.delete.message')}</Text>
      {unsent > 0 && <Banner tone="caution" message={t('account.delete.unsent', { count: unsent })} />}
    </>
  );
  return (
    <FormDialog
      title={t('account.delete.title')}
      intro={intro}
      save={save}
      saveLabel={t('account.delete.label')}
      danger
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="email"
        label={t('account.delete.field')}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
    </FormDialog>
  );
}
