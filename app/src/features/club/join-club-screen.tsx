import { acceptInviteRequest, INVITE_CODE_LENGTH, typedCode } from '@rollbook/core/sync/requests';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '../../ui/forms/form-screen';
import { TextField } from '../../ui/forms/text-field';
import { useSchemaForm } from '../../ui/forms/use-form';
import { useSave } from '../../ui/forms/use-save';
import { useDevice } from '../account';
import { useLikelyName, YourNameField } from './your-name-field';

const joining = acceptInviteRequest.shape({ code: typedCode });

export function JoinClubScreen(): ReactElement {
  const { t } = useTranslation();
  const device = useDevice();
  const form = useSchemaForm(joining, { code: '', displayName: useLikelyName() });
  const save = useSave(form, ({ code, displayName }) => device.joinClub(code, displayName));
  return (
    <FormScreen title={t('club.join.title')} back="/my-clubs" form={form} save={save} saveLabel={t('club.join.submit')}>
      <TextField
        control={form.control}
        name="code"
        label={t('club.join.code')}
        hint={t('club.join.codeHint', { length: INVITE_CODE_LENGTH })}
        autoCapitalize="characters"
        autoCorrect={false}
        autoFocus
      />
      <YourNameField control={form.control} name="displayName" />
    </FormScreen>
  );
}
