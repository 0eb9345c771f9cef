import { RuleError } from '@rollbook/core/problems';
import { inputOf, type SessionInput, sessionForm, valuesOf } from '@rollbook/core/sessions/form';
import { SESSION_KINDS } from '@rollbook/core/tables/sessions';
import type { Href } from 'expo-router';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChoiceField } from '../../ui/forms/choice-field';
import { DayField } from '../../ui/forms/day-field';
import { FieldRow } from '../../ui/forms/form';
import { FormScreen } from '../../ui/forms/form-screen';
import { SwitchField } from '../../ui/forms/switch-field';
import { TextField } from '../../ui/forms/text-field';
import { TimeField } from '../../ui/forms/time-field';
import { useSchemaForm } from '../../ui/forms/use-form';
import { useSave } from '../../ui/forms/use-save';
import { KIND_ICONS } from './session-tags';
import { useEndFollowsStart } from './use-end-follows-start';

interface Props {
  title: string;
  back: Href;
  initial: SessionInput;
  onSave(input: SessionInput): Promise<void>;
}

export function SessionEditor({ title, back, initial, onSave }: Props): ReactElement {
  const { t } = useTranslation();
  const form = useSchemaForm(sessionForm, valuesOf(initial));
  const { control } = form;
  const endsLater = useWatch({ control, name: 'endsLater' });
  useEndFollowsStart(form);

  const save = useSave(form, (values) =>
    onSave(inputOf(values)).catch((error: unknown) => {
      const isAboutEnd = error instanceof RuleError && error.field === 'endsAt';
      throw isAboutEnd ? new RuleError(error.problem, values.endsLater ? 'endDay' : 'endTime') : error;
    }),
  );
  const kinds = SESSION_KINDS.map((kind) => ({
    value: kind,
    label: t(`sessions.kinds.${kind}`),
    icon: KIND_ICONS[kind],
  }));

  return (
    <FormScreen title={title} back={back} form={form} save={save}>
      <TextField control={control} name="title" label={t('sessions.fields.title')} autoFocus={!initial.title} />
      <ChoiceField control={control} name="kind" label={t('sessions.fields.kind')} options={kinds} />
      <DayField control={control} name="day" label={t('sessions.fields.day')} />
      <FieldRow>
        <TimeField control={control} name="startTime" label={t('sessions.fields.startTime')} />
        <TimeField control={control} name="endTime" label={t('sessions.fields.endTime')} />
      </FieldRow>
      <SwitchField control={control} name="endsLater" label={t('sessions.fields.endsLater')} />
      {endsLater && <DayField control={control} name="endDay" label={t('sessions.fields.endDay')} />}
      <TextField control={control} name="location" label={t('sessions.fields.location')} optional />
      <TextField control={control} name="notes" label={t('sessions.fields.notes')} optional multiline />
    </FormScreen>
  );
}
