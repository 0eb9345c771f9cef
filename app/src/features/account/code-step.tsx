import { SIGN_IN_CODE_DIGITS, verifyRequest } from '@rollbook/core/sync/requests';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { currentLanguage } from '../../i18n/language';
import { Button } from '../../ui/buttons';
import { useToast } from '../../ui/feedback/toast';
import { useAttempt } from '../../ui/feedback/use-attempt';
import { Form } from '../../ui/forms/form';
import { TextField } from '../../ui/forms/text-field';
import { useSchemaForm } from '../../ui/forms/use-form';
import { useSave } from '../../ui/forms/use-save';
import { Column, Row } from '../../ui/layout/stack';
import { Text } from '../../ui/text';
import { useDevice } from './device-context';

export function CodeStep({ email, onChangeAddress }: { email: string; onChangeAddress(): void }): ReactElement {
  const { t } = useTranslation();
  const device = useDevice();
  const toast = useToast();
  const attempt = useAttempt();
  const form = useSchemaForm(verifyRequest, { email, code: '' });
  const save = useSave(form, ({ code }) => device.verifyCode(email, code));

  async function resend(): Promise<void> {
    await device.requestCode(email, currentLanguage());
    form.reset();
    toast(t('account.code.resent'));
  }

  return (
    <>
      <Column gap="xs">
        <Text variant="title" level={1}>
          {t('account.code.title')}
        </Text>
        <Text tone="muted">{t('account.code.intro', { digits: SIGN_IN_CODE_DIGITS, email })}</Text>
      </Column>
      <Form save={save}>
        <TextField
          control={form.control}
          name="code"
          label={t('account.code.label')}
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
          enterKeyHint="go"
          style={styles.code}
        />
      </Form>
      <Button label={t(save.failure ? 'common.retry' : 'account.code.submit')} busy={save.busy} onPress={save.submit} />
      <Row wrap gap="xs" style={styles.ways}>
        <Button kind="quiet" label={t('account.code.resend')} onPress={() => attempt(resend)} />
        <Button kind="quiet" label={t('account.code.changeAddress')} onPress={onChangeAddress} />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  code: { fontSize: 24, letterSpacing: 8, textAlign: 'center', fontVariant: ['tabular-nums'] },
  ways: { justifyContent: 'center' },
});
