import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../buttons';
import { Dialog } from '../feedback/dialog';
import { Form } from './form';
import type { Save } from './use-save';

interface Props {
  title: string;
  /** Stands above the fields. */
  intro?: ReactNode;
  save: Save;
  saveLabel?: string;
  /** For a step that cannot be taken back, nor cancelled once it has begun. */
  danger?: boolean;
  onClose(): void;
  children: ReactNode;
}

export function FormDialog({ title, intro, save, saveLabel, danger, onClose, children }: Props): ReactElement {
  const { t } = useTranslation();
  const actions = (
    <>
      <Button kind="secondary" label={t('common.cancel')} disabled={danger && save.busy} onPress={onClose} />
      <Button
        kind={danger ? 'danger' : 'primary'}
        label={saveLabel ?? t('common.save')}
        busy={save.busy}
        onPress={save.submit}
      />
    </>
  );
  return (
    <Dialog title={title} onClose={onClose} actions={actions}>
      {intro}
      <Form save={save}>{children}</Form>
    </Dialog>
  );
}
