import { editVisitor } from '@rollbook/client/visitors/actions';
import type { ListedVisitor } from '@rollbook/client/visitors/queries';
import { visitorForm } from '@rollbook/core/visitors/joining';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FormDialog } from '../../ui/forms/form-dialog';
import { TextField } from '../../ui/forms/text-field';
import { useSchemaForm } from '../../ui/forms/use-form';
import { useSave } from '../../ui/forms/use-save';
import { useClub } from '../club';

export function DetailsDialog({ visitor, onClose }: { visitor: ListedVisitor; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const { store } = useClub();
  const [opened] = useState(visitor);
  const form = useSchemaForm(visitorForm, { name: opened.name, contact: opened.contact });
  const save = useSave(form, (values) => editVisitor(store, opened, values).then(onClose));
  return (
    <FormDialog title={t('visitors.correct')} save={save} onClose={onClose}>
      <TextField control={form.control} name="name" label={t('visitors.name')} autoCapitalize="words" autoFocus />
      <TextField
        control={form.control}
        name="contact"
        label={t('visitors.contactField')}
        autoCapitalize="none"
        optional
      />
    </FormDialog>
  );
}
