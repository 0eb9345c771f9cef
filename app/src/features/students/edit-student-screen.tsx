import { editStudent } from '@rollbook/client/students/actions';
import { findStudentDetails } from '@rollbook/client/students/queries';
import { type StudentDetails, studentDetails } from '@rollbook/core/students/details';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '../../ui/forms/form-screen';
import { useFirstFound } from '../../ui/forms/use-first-found';
import { useSchemaForm } from '../../ui/forms/use-form';
import { useSaveAndLeave } from '../../ui/forms/use-save-and-leave';
import { useClub, useClubQuery } from '../club';
import { MissingStudent } from './missing-student';
import { StudentFields } from './student-fields';

function StudentEditor({ id, opened }: { id: string; opened: StudentDetails }): ReactElement {
  const { t } = useTranslation();
  const { store } = useClub();
  const back = `/students/${id}` as const;
  const form = useSchemaForm(studentDetails, opened);
  const save = useSaveAndLeave(form, back, (details) => editStudent(store, { ...opened, id }, details));
  return (
    <FormScreen title={t('students.editor.editTitle')} back={back} form={form} save={save}>
      <StudentFields form={form} id={id} />
    </FormScreen>
  );
}

export function EditStudentScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const opened = useFirstFound(useClubQuery(findStudentDetails, id));
  if (opened) return <StudentEditor id={id} opened={opened} />;
  return opened === null && <MissingStudent />;
}
