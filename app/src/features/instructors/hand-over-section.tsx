import { handOver } from '@rollbook/client/club/instructors';
import { id } from '@rollbook/core/tables/fields';
import Crown from 'lucide-react-native/icons/crown';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { useToast } from '../../ui/feedback/toast';
import { ChoiceField } from '../../ui/forms/choice-field';
import { FormDialog } from '../../ui/forms/form-dialog';
import { useSchemaForm } from '../../ui/forms/use-form';
import { useSave } from '../../ui/forms/use-save';
import { Section } from '../../ui/layout/section';
import { ListRow } from '../../ui/lists/list-row';
import { Text } from '../../ui/text';
import { useClub } from '../club';
import type { NamedInstructor } from './use-instructors';
import { useOpenClub } from './use-open-club';

const choice = object({ heirId: id() });

export function HandOverSection({ instructors }: { instructors: NamedInstructor[] }): ReactNode {
  const { t } = useTranslation();
  const [isAsking, setAsking] = useState(false);
  const heirs = instructors.filter(({ role }) => role !== 'owner');
  if (heirs.length === 0) return null;
  return (
    <Section>
      <ListRow
        icon={Crown}
        title={t('instructors.handOver.label')}
        subtitle={t('instructors.handOver.hint')}
        onPress={() => setAsking(true)}
      />
      {isAsking && <HandOverDialog heirs={heirs} onClose={() => setAsking(false)} />}
    </Section>
  );
}

function HandOverDialog({ heirs, onClose }: { heirs: NamedInstructor[]; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const open = useOpenClub();
  const { club } = useClub();
  const toast = useToast();
  const form = useSchemaForm(choice, { heirId: '' });
  const save = useSave(form, async ({ heirId }) => {
    await handOver(open, heirId);
    toast(t('instructors.handOver.done', { name: heirs.find(({ userId }) => userId === heirId)?.name }));
    onClose();
  });
  const intro = <Text tone="muted">{t('instructors.handOver.message')}</Text>;
  return (
    <FormDialog
      title={t('instructors.handOver.title', { name: club.name })}
      intro={intro}
      save={save}
      saveLabel={t('instructors.handOver.confirm')}
      danger
      onClose={onClose}
    >
      <ChoiceField
        control={form.control}
        name="heirId"
        label={t('instructors.handOver.field')}
        options={heirs.map(({ userId, name }) => ({ value: userId, label: name }))}
      />
    </FormDialog>
  );
}
