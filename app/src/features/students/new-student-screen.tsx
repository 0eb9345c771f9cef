import { listProgrammes } from '@rollbook/client/belts/queries';
import { addStudent } from '@rollbook/client/students/actions';
import { startingBeltOf } from '@rollbook/core/promotions/details';
import { type StudentDetails, studentDetails } from '@rollbook/core/students/details';
import { fullName } from '@rollbook/core/students/names';
import type { Programme } from '@rollbook/core/tables/tables';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../ui/feedback/toast';
import { FormScreen } from '../../ui/forms/form-screen';
import { useSchemaForm } from '../../ui/forms/use-form';
import { useSave } from '../../ui/forms/use-save';
import { useSaveAndLeave } from '../../ui/forms/use-save-and-leave';
import { useClub, useClubQuery } from '../club';
import { StudentFields } from './student-fields';

type Shared = Pick<StudentDetails, 'joinedOn'> & Partial<Pick<StudentDetails, 'groupIds' | 'planId'>>;

const blank = (
  programmes: readonly Programme[],
  { joinedOn, groupIds = [], planId = null }: Shared,
): StudentDetails => ({
  firstName: '',
  lastName: null,
  birthDate: null,
  contact: null,
  joinedOn,
  alert: null,
  notes: null,
  groupIds,
  planId,
  belts: programmes.map(({ id }) => startingBeltOf(id)),
});

function NewStudent({ programmes }: { programmes: readonly Programme[] }): ReactElement {
  const { t } = useTranslation();
  const { store, today } = useClub();
  const toast = useToast();
  const [addedCount, setAddedCount] = useState(0);
  const form = useSchemaForm(studentDetails, blank(programmes, { joinedOn: today }));

  async function add(details: StudentDetails): Promise<void> {
    toast(t('students.editor.added', { name: fullName(await addStudent(store, details)) }));
  }
  const save = useSaveAndLeave(form, '/students', add);
  const saveAndAdd = useSave(form, async (details) => {
    await add(details);
    // Students entered together mostly joined together, train together and pay alike.
    form.reset(blank(programmes, details));
    setAddedCount(addedCount + 1);
  });

  return (
    <FormScreen
      title={t('students.editor.newTitle')}
      subtitle={addedCount > 0 ? t('students.editor.addedSoFar', { count: addedCount }) : undefined}
      back="/students"
      form={form}
      save={save}
      otherSave={{ label: t('students.editor.saveAndAdd'), save: saveAndAdd, takesEnter: addedCount > 0 }}
    >
      {/* Fresh fields put the cursor back in the first name. */}
      <StudentFields key={addedCount} form={form} />
    </FormScreen>
  );
}

export function NewStudentScreen(): ReactNode {
  const programmes = useClubQuery(listProgrammes);
  return programmes && <NewStudent programmes={programmes} />;
}
