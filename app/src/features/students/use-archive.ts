import { setStudentStatus } from '@rollbook/client/students/actions';
import { fullName } from '@rollbook/core/students/names';
import type { Student } from '@rollbook/core/tables/tables';
import { useTranslation } from 'react-i18next';
import type { Action } from '../../ui/buttons';
import { useToast } from '../../ui/feedback/toast';
import { useAttempt } from '../../ui/feedback/use-attempt';
import { useClub } from '../club';

/** Archives an active student, and makes an archived one active. */
export function useArchive(student: Student): Action {
  const { t } = useTranslation();
  const { store } = useClub();
  const toast = useToast();
  const attempt = useAttempt();
  const isActive = student.status === 'active';
  async function toggle(): Promise<void> {
    const undo = await setStudentStatus(store, student.id, isActive ? 'archived' : 'active');
    toast(t(isActive ? 'students.archive.done' : 'students.archive.undone', { name: fullName(student) }), {
      label: t('common.undo'),
      onPress: () => attempt(undo),
    });
  }
  return { label: t(isActive ? 'students.archive.action' : 'students.archive.undo'), onPress: () => attempt(toggle) };
}
