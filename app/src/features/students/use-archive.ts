import { setStudentStatus } from '@rollbook/client/students/actions';
import { fullName } from '@rollbook/core/students/names';
import type { Student } from '@rollbook/core/tables/tables';
import { useTranslation } from 'react-i18next';
import type { Action } from '../../ui/buttons';
import { useUndoable } from '../../ui/feedback/use-undoable';
import { useClub } from '../club';

/** Archives an active student, and makes an archived one active. */
export function useArchive(student: Student): Action {
  const { t } = useTranslation();
  const { store } = useClub();
  const undoable = useUndoable();
  const isActive = student.status === 'active';
  const toggle = (): Promise<void> =>
    undoable(
      () => setStudentStatus(store, student.id, isActive ? 'archived' : 'active'),
      t(isActive ? 'students.archive.done' : 'students.archive.undone', { name: fullName(student) }),
    );
  return { label: t(isActive ? 'students.archive.action' : 'students.archive.undo'), onPress: toggle };
}
