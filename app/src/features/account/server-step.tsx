import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';
import { Button } from '../../ui/buttons';
import { Form } from '../../ui/forms/form';
import { TextField } from '../../ui/forms/text-field';
import { useSchemaForm } from '../../ui/forms/use-form';
import { useSave } from '../../ui/forms/use-save';
import { Column } from '../../ui/layout/stack';
import { Text } from '../../ui/text';
import { useDevice } from './device-context';

const schema = object({ address: string().required('notAServerAddress') });

export function ServerStep({ onDone }: { onDone(): void }): ReactElement {
  const { t } = useTranslation();
  const device = useDevice();
  const form = useSchemaForm(schema, { address: device.serverUrl });
  const save = useSave(form, ({ address }) => device.chooseServer(address).then(onDone));
  return (
    <>
      <Column gap="xs">
        <Text variant="title" level={1}>
          {t('server.title')}
        </Text>
        <Text tone="muted">{t('server.intro')}</Text>
      </Column>
      <Form save={save}>
        <TextField
          control={form.control}
          name="address"
          label={t('server.address')}
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="go"
        />
      </Form>
      <Button label={t('server.submit')} busy={save.busy} onPress={save.submit} />
      {device.serverUrl !== '' && (
        <Button kind="quiet" label={t('server.keep', { host: new URL(device.serverUrl).host })} onPress={onDone} />
      )}
    </>
  );
}
