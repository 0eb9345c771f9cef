import { type FamilyDetails, familyForm } from '@rollbook/core/families/forms';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormDialog } from '../../ui/forms/form-dialog';
import { TextField } from '../../ui/forms/text-field';
import { useSchemaForm } from '../../ui/forms/use-form';
import { useSave } from '../../ui/forms/use-save';

interface Props {
  title: string;
  details: FamilyDetails;
  onSave(details: FamilyDetails): Promise<unknown>;
  onClose(): void;
}

export function FamilyDialog({ title, details: { payerName, contact }, onSave, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const form = useSchemaForm(familyForm, { payerName, contact });
  const save = useSave(form, (values) => onSave(values).then(onClose));
  return (
    <FormDialog title={title} save={save} onClose={onClose}>
      <TextField control={form.control} name="payerName" label={t('families.payer')} autoCapitalize="words" autoFocus />
      <TextField
        control={form.control}
        name="contact"
        label={t('families.contactField')}
        autoCapitalize="none"
        optional
      />
    </FormDialog>
  );
}
