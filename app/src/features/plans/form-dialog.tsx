import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/buttons';
import { Dialog } from '../../ui/feedback/dialog';
import { Form } from '../../ui/forms/form';
import type { Save } from '../../ui/forms/use-save';

interface Props {
  title: string;
  save: Save;
  onClose(): void;
  children: ReactNode;
}

export function FormDialog({ title, save, onClose, children }: Props): ReactElement {
  const { t } = useTranslation();
  const actions = (
    <>
      <Button kind="secondary" label={t('common.cancel')} onPress={onClose} />
      <Button label={t('common.save')} busy={save.busy} onPress={save.submit} />
    </>
  );
  return (
    <Dialog title={title} onClose={onClose} actions={actions}>
      <Form save={save}>{children}</Form>
    </Dialog>
  );
}
