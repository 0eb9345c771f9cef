import { addProgramme, removeProgramme, renameProgramme } from '@rollbook/client/belts/programmes';
import { TEMPLATE_KEYS, type TemplateKey } from '@rollbook/core/belts/templates';
import { programmes } from '@rollbook/core/tables/club';
import type { Programme } from '@rollbook/core/tables/tables';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { templatePlan } from '../../i18n/belt-templates';
import { IconButton } from '../../ui/buttons';
import { FormScreen } from '../../ui/forms/form-screen';
import { TextField } from '../../ui/forms/text-field';
import { useClosingStep } from '../../ui/forms/use-closing-step';
import { useSchemaForm } from '../../ui/forms/use-form';
import { useSaveAndLeave } from '../../ui/forms/use-save-and-leave';
import { OwnerOnly, OwnersRow, useClub } from '../club';
import { TemplateField, templateChoice } from './template-choice';

const LIST = '/club/belts';
const programmeForm = object({ name: programmes.fields.name });
const newProgrammeForm = programmeForm.shape({ template: templateChoice });

export function NewProgrammeScreen(): ReactElement {
  const { t } = useTranslation();
  const { store } = useClub();
  const form = useSchemaForm(newProgrammeForm, { name: '', template: null });
  const save = useSaveAndLeave(form, LIST, async ({ name, template }) => {
    await addProgramme(store, { name, ranks: template ? templatePlan(t, template).ranks : [] });
  });

  function nameAfter(template: TemplateKey): void {
    const name = form.getValues('name');
    const isTyped = name && !TEMPLATE_KEYS.some((key) => t(`belts.templates.${key}`) === name);
    if (!isTyped) form.setValue('name', t(`belts.templates.${template}`), { shouldValidate: true });
  }

  const place = { title: t('belts.programme.add'), back: LIST };
  return (
    <OwnerOnly {...place}>
      <FormScreen {...place} form={form} save={save}>
        <TextField
          control={form.control}
          name="name"
          label={t('belts.programme.name')}
          hint={t('belts.programme.nameHint')}
        />
        <TemplateField control={form.control} name="template" label={t('belts.title')} onPick={nameAfter} />
      </FormScreen>
    </OwnerOnly>
  );
}

function EditProgramme({ opened: { id, name } }: { opened: Programme }): ReactElement {
  const { t } = useTranslation();
  const { store } = useClub();
  const form = useSchemaForm(programmeForm, { name });
  const closeWith = useClosingStep(form, LIST);
  const save = useSaveAndLeave(form, LIST, async (values) => {
    if (values.name !== name) await renameProgramme(store, id, values.name);
  });
  const remove = (
    <IconButton
      label={t('belts.programme.delete')}
      icon={Trash}
      tone="accent"
      onPress={() => closeWith(() => removeProgramme(store, id), t('belts.programme.deleted', { name }))}
    />
  );
  return (
    <FormScreen title={t('belts.programme.edit')} back={LIST} actions={remove} form={form} save={save}>
      <TextField control={form.control} name="name" label={t('belts.programme.name')} />
    </FormScreen>
  );
}

export function EditProgrammeScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <OwnersRow table="programmes" title={t('belts.programme.edit')} back={LIST}>
      {(programme) => <EditProgramme opened={programme} />}
    </OwnersRow>
  );
}
