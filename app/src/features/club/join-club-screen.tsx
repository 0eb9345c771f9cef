import { joinByInvite } from '@rollbook/client/club/join-club';
import { acceptInviteRequest, INVITE_CODE_LENGTH, typedCode } from '@rollbook/core/sync/requests';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../ui/feedback/toast';
import { FormScreen } from '../../ui/forms/form-screen';
import { TextField } from '../../ui/forms/text-field';
import { useSchemaForm } from '../../ui/forms/use-form';
import { useSave } from '../../ui/forms/use-save';
import { Text } from '../../ui/text';
import { useDevice, useDeviceState } from '../account';
import { useLikelyName, YourNameField } from './your-name-field';

const joining = acceptInviteRequest.shape({ code: typedCode });

export const JoinClubScreen = (): ReactElement => <JoinForm />;

/** Where an invite's link leads. The code stays in the address until it is used, so a reload does not lose it. */
export function InviteScreen(): ReactElement {
  const { '#': code } = useLocalSearchParams<{ '#'?: string }>();
  return <JoinForm key={code} linkedCode={code} onJoined={() => router.replace('/')} />;
}

function JoinForm({ linkedCode, onJoined }: { linkedCode?: string; onJoined?(): void }): ReactElement {
  const { t } = useTranslation();
  const device = useDevice();
  const { user, open } = useDeviceState();
  const toast = useToast();
  const form = useSchemaForm(joining, { code: linkedCode ?? '', displayName: useLikelyName() });
  const save = useSave(form, async ({ code, displayName }) => {
    const { name, wasMember } = await joinByInvite(device, code, displayName);
    if (wasMember) toast(t('club.join.wasMember', { name }));
    onJoined?.();
  });
  return (
    <FormScreen
      title={t(linkedCode ? 'club.join.invitedTitle' : 'club.join.title')}
      back={open ? '/' : '/my-clubs'}
      form={form}
      save={save}
      saveLabel={t('club.join.submit')}
    >
      {linkedCode && <Text>{t('club.join.invited', { email: user?.email })}</Text>}
      <TextField
        control={form.control}
        name="code"
        label={t('club.join.code')}
        hint={linkedCode ? undefined : t('club.join.codeHint', { length: INVITE_CODE_LENGTH })}
        autoCapitalize="characters"
        autoCorrect={false}
        autoFocus={!linkedCode}
      />
      <YourNameField control={form.control} name="displayName" />
    </FormScreen>
  );
}
