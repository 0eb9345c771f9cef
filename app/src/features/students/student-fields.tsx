import { listStudents } from '@rollbook/client/students/queries';
import { likelyDuplicate, type StudentDetails } from '@rollbook/core/students/details';
import { fullName } from '@rollbook/core/students/names';
import type { ReactElement, ReactNode } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../ui/feedback/banner';
import { DayField } from '../../ui/forms/day-field';
import { FieldRow } from '../../ui/forms/form';
import { TextField } from '../../ui/forms/text-field';
import { useClubQuery } from '../club';

interface Props {
  control: Control<StudentDetails>;
  /** Left out for a new student. */
  id?: string;
}

function DuplicateWarning({ control, id }: Props): ReactNode {
  const { t } = useTranslation();
  const students = useClubQuery(listStudents) ?? [];
  const [firstName, lastName, birthDate] = useWatch({ control, name: ['firstName', 'lastName', 'birthDate'] });
  const duplicate =
    firstName &&
    likelyDuplicate(
      { firstName, lastName, birthDate },
      students.filter((other) => other.id !== id),
    );
  return duplicate ? (
    <Banner tone="caution" message={t('students.editor.namesake', { name: fullName(duplicate) })} />
  ) : null;
}

export function StudentFields({ control, id }: Props): ReactElement {
  const { t } = useTranslation();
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
      <DuplicateWarning control={control} id={id} />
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
      <TextField control={control} name="notes" label={t('students.fields.notes')} optional multiline />
    </>
  );
}
