import { addVisitor } from '@rollbook/client/attendance/actions';
import type { RollTarget } from '@rollbook/client/attendance/queries';
import { visitorForm } from '@rollbook/core/visitors/joining';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormDialog } from '../../ui/forms/form-dialog';
import { TextField } from '../../ui/forms/text-field';
import { useSchemaForm } from '../../ui/forms/use-form';
import { useSave } from '../../ui/forms/use-save';
import { useClub } from '../club';
import { ReturningVisitors } from './returning-visitors';

interface Props {
  target: RollTarget;
  likelyName: string;
  onAdded(markId: string): void;
  onClose(): void;
}

export function VisitorDialog({ target, likelyName, onAdded, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { store } = useClub();
  const form = useSchemaForm(visitorForm, { name: likelyName, contact: null });
  const typed = useWatch({ control: form.control, name: 'name' });
  const save = useSave(form, async (visitor) => {
    onAdded((await addVisitor(store, target, visitor)).id);
  });
  return (
    <FormDialog title={t('attendance.addVisitor')} save={save} saveLabel={t('common.add')} onClose={onClose}>
      <TextField
        control={form.control}
        name="name"
        label={t('attendance.visitorName')}
        autoFocus
        autoCapitalize="words"
        autoCorrect={false}
      />
      <TextField control={form.control} name="contact" label={t('attendance.visitorContact')} optional />
      <ReturningVisitors typed={typed} onChoose={({ name, contact }) => form.reset({ name, contact })} />
    </FormDialog>
  );
}
