import { editStudent } from '@rollbook/client/students/actions';
import { findStudentDetails } from '@rollbook/client/students/queries';
import { type StudentDetails, studentDetails } from '@rollbook/core/students/details';
import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '../../ui/forms/form-screen';
import { useSchemaForm } from '../../ui/forms/use-form';
import { useSave } from '../../ui/forms/use-save';
import { useGoBack } from '../../ui/layout/use-go-back';
import { useClub, useClubQuery } from '../club';
import { MissingStudent } from './missing-student';
import { StudentFields } from './student-fields';

function StudentEditor({ id, opened }: { id: string; opened: StudentDetails }): ReactElement {
  const { t } = useTranslation();
  const { store } = useClub();
  const back = `/students/${id}` as const;
  const goBack = useGoBack(back);
  const form = useSchemaForm(studentDetails, opened);
  const save = useSave(form, async (details) => {
    await editStudent(store, { ...opened, id }, details);
    goBack();
  });
  return (
    <FormScreen title={t('students.editor.editTitle')} back={back} form={form} save={save}>
      <StudentFields form={form} id={id} />
    </FormScreen>
  );
}

export function EditStudentScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const details = useClubQuery(findStudentDetails, id);
  // The form keeps the student as first read, so that no sync changes or closes it under the typist.
  const [opened, setOpened] = useState(details);
  if (details && !opened) setOpened(details);
  if (opened) return <StudentEditor id={id} opened={opened} />;
  return details === null && <MissingStudent />;
}
