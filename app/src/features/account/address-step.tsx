import { codeRequest } from '@rollbook/core/sync/requests';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { currentLanguage } from '../../i18n/language';
import { Button } from '../../ui/buttons';
import { Form } from '../../ui/forms/form';
import { TextField } from '../../ui/forms/text-field';
import { useSchemaForm } from '../../ui/forms/use-form';
import { useSave } from '../../ui/forms/use-save';
import { Column } from '../../ui/layout/stack';
import { Text } from '../../ui/text';
import { useDevice } from './device-context';
import { PasskeyButton } from './passkey-button';

interface Props {
  email: string;
  /** Someone was signed in, and the server has rejected their token. */
  isReturning: boolean;
  onSent(email: string): void;
}

export function AddressStep({ email, isReturning, onSent }: Props): ReactElement {
  const { t } = useTranslation();
  const device = useDevice();
  const form = useSchemaForm(codeRequest, { email });
  const save = useSave(form, async (values) => {
    await device.requestCode(values.email, currentLanguage());
    onSent(values.email);
  });
  return (
    <>
      <Column gap="xs">
        <Text variant="title" level={1}>
          {t(isReturning ? 'account.signIn.againTitle' : 'account.signIn.title')}
        </Text>
        <Text tone="muted">{t(isReturning ? 'account.signIn.againIntro' : 'account.signIn.intro')}</Text>
      </Column>
      <Form save={save}>
        <TextField
          control={form.control}
          name="email"
          label={t('account.signIn.email')}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="send"
        />
      </Form>
      <Button label={t(save.failure ? 'common.retry' : 'account.signIn.send')} busy={save.busy} onPress={save.submit} />
      <PasskeyButton />
    </>
  );
}
