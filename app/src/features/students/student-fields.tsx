import { listGroups } from '@rollbook/client/groups/queries';
import { listStudents } from '@rollbook/client/students/queries';
import { likelyDuplicate, type StudentDetails } from '@rollbook/core/students/details';
import { fullName } from '@rollbook/core/students/names';
import type { ReactElement, ReactNode } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../ui/feedback/banner';
import { DayField } from '../../ui/forms/day-field';
import { FieldRow } from '../../ui/forms/form';
import { MultiChoiceField } from '../../ui/forms/multi-choice-field';
import { TextField } from '../../ui/forms/text-field';
import { useClubQuery } from '../club';
import { PlanField } from '../plans';
import { StartingBeltFields } from '../promotions';

interface Props {
  form: UseFormReturn<StudentDetails>;
  /** Left out for a new student. */
  id?: string;
}

function DuplicateWarning({ form: { control }, id }: Props): ReactNode {
  const { t } = useTranslation();
  const students = useClubQuery(listStudents) ?? [];
  const [firstName, lastName, birthDate] = useWatch({ control, name: ['firstName', 'lastName', 'birthDate'] });
  const duplicate =
    firstName &&
    likelyDuplicate(
      { firstName, lastName, birthDate },
      students.filter((other) => other.id !== id),
    );
  if (!duplicate) return null;
  const warning = duplicate.status === 'archived' ? 'archivedNamesake' : 'namesake';
  return <Banner tone="caution" message={t(`students.editor.${warning}`, { name: fullName(duplicate) })} />;
}

export function StudentFields({ form, id }: Props): ReactElement {
  const { t } = useTranslation();
  const { control } = form;
  const groups = useClubQuery(listGroups) ?? [];
  return (
    <>
      <FieldRow>
        <TextField
          control={control}
          name="firstName"
          label={t('students.fields.firstName')}
          autoCapitalize="words"
          autoCorrect={false}
          autoFocus={!id}
        />
        <TextField
          control={control}
          name="lastName"
          label={t('students.fields.lastName')}
          optional
          autoCapitalize="words"
          autoCorrect={false}
        />
      </FieldRow>
      <DuplicateWarning form={form} id={id} />
      <TextField
        control={control}
        name="contact"
        label={t('students.fields.contact')}
        hint={t('students.fields.contactHint')}
        optional
        autoCapitalize="none"
        autoCorrect={false}
      />
      <FieldRow>
        <DayField control={control} name="birthDate" label={t('students.fields.birthDate')} optional />
        <DayField control={control} name="joinedOn" label={t('students.fields.joinedOn')} />
      </FieldRow>
      {groups.length > 0 && (
        <MultiChoiceField
          control={control}
          name="groupIds"
          label={t('students.fields.groups')}
          optional
          options={groups.map((group) => ({ value: group.id, label: group.name }))}
        />
      )}
      {!id && <PlanField control={control} name="planId" />}
      <StartingBeltFields form={form} studentId={id} />
      <TextField
        control={control}
        name="alert"
        label={t('attendance.alert.label')}
        hint={t('attendance.alert.hint')}
        optional
      />
      <TextField control={control} name="notes" label={t('students.fields.notes')} optional multiline />
    </>
  );
}
