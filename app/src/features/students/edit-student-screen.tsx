import { editStudent } from '@rollbook/client/students/actions';
import { findStudent } from '@rollbook/client/students/queries';
import { detailsOf, studentDetails } from '@rollbook/core/students/details';
import type { Row } from '@rollbook/core/tables/tables';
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

function StudentEditor({ opened }: { opened: Row<'students'> }): ReactElement {
  const { t } = useTranslation();
  const { store } = useClub();
  const back = `/students/${opened.id}` as const;
  const goBack = useGoBack(back);
  const form = useSchemaForm(studentDetails, detailsOf(opened));
  const save = useSave(form, async (details) => {
    await editStudent(store, opened, details);
    goBack();
  });
  return (
    <FormScreen title={t('students.editor.editTitle')} back={back} form={form} save={save}>
      <StudentFields control={form.control} id={opened.id} />
    </FormScreen>
  );
}

export function EditStudentScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const student = useClubQuery(findStudent, id);
  // The form keeps the student as first read, so that no sync changes or closes it under the typist.
  const [opened, setOpened] = useState(student);
  if (student && !opened) setOpened(student);
  if (opened) return <StudentEditor opened={opened} />;
  return student === null && <MissingStudent />;
}
