import { eraseStudent } from '@rollbook/client/students/erase';
import type { Student } from '@rollbook/core/tables/tables';
import { useTranslation } from 'react-i18next';
import type { Action } from '../../ui/buttons';
import { useConfirm } from '../../ui/feedback/confirm';
import { useToast } from '../../ui/feedback/toast';
import { useAttempt } from '../../ui/feedback/use-attempt';
import { useClub } from '../club';
import { useStudentName } from '../namesakes';

export function useErase(student: Student): Action {
  const { t } = useTranslation();
  const nameOf = useStudentName();
  const { store } = useClub();
  const confirm = useConfirm();
  const toast = useToast();
  const attempt = useAttempt();
  async function erase(): Promise<void> {
    const isSure = await confirm({
      title: t('identity.erase.title', { name: nameOf(student, 'short') }),
      message: t('identity.erase.message'),
      confirmLabel: t('identity.erase.confirm'),
      danger: true,
    });
    if (!isSure) return;
    await eraseStudent(store, student.id);
    toast(t('identity.erase.done'));
  }
  return { label: t('identity.erase.action'), onPress: () => attempt(erase) };
}
