import { joinByInvite } from '@rollbook/client/club/join-club';
import { acceptInviteRequest, INVITE_CODE_LENGTH, typedCode } from '@rollbook/core/sync/requests';
import type { Href } from 'expo-router';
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

const joining = acceptInviteRequest.pick(['displayName']).shape({ code: typedCode });

export const JoinClubScreen = (): ReactElement => <JoinForm back="/my-clubs" />;

interface Props {
  linkedCode?: string;
  back: Href;
  onJoined?(): void;
}

export function JoinForm({ linkedCode, back, onJoined }: Props): ReactElement {
  const { t } = useTranslation();
  const device = useDevice();
  const { user } = useDeviceState();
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
      back={back}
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
