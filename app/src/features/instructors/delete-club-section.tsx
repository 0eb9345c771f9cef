import { RuleError } from '@rollbook/core/problems';
import { foldText } from '@rollbook/core/students/names';
import { clubs } from '@rollbook/core/tables/club';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { useToast } from '../../ui/feedback/toast';
import { FormDialog } from '../../ui/forms/form-dialog';
import { TextField } from '../../ui/forms/text-field';
import { useSchemaForm } from '../../ui/forms/use-form';
import { useSave } from '../../ui/forms/use-save';
import { Section } from '../../ui/layout/section';
import { ListRow } from '../../ui/lists/list-row';
import { Text } from '../../ui/text';
import { useDevice } from '../account';
import { useClub } from '../club';

const confirmation = object({ name: clubs.fields.name });

export function DeleteClubSection(): ReactNode {
  const { t } = useTranslation();
  const { role, reach } = useClub();
  const [isAsking, setAsking] = useState(false);
  if (role !== 'owner') return null;
  return (
    <Section>
      <ListRow
        icon={Trash}
        tone="accent"
        title={t('instructors.deleteClub.label')}
        subtitle={t(reach === 'server' ? 'instructors.deleteClub.hint' : 'start.delete.hint')}
        onPress={() => setAsking(true)}
      />
      {isAsking && <DeleteClubDialog onClose={() => setAsking(false)} />}
    </Section>
  );
}

function DeleteClubDialog({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const device = useDevice();
  const { club, reach } = useClub();
  const { id, name } = club;
  const toast = useToast();
  const form = useSchemaForm(confirmation, { name: '' });
  const save = useSave(form, async (typed) => {
    if (foldText(typed.name) !== foldText(name)) throw new RuleError('notClubName', 'name');
    await device.clubs.delete(id);
    toast(t('instructors.deleteClub.done', { name }));
  });
  const intro = (
    <Text tone="muted">{t(reach === 'server' ? 'instructors.deleteClub.message' : 'start.delete.message')}</Text>
  );
  return (
    <FormDialog
      title={t('instructors.deleteClub.title', { name })}
      intro={intro}
      save={save}
      saveLabel={t('instructors.deleteClub.label')}
      danger
      onClose={onClose}
    >
      <TextField control={form.control} name="name" label={t('instructors.deleteClub.field')} autoCorrect={false} />
    </FormDialog>
  );
}
