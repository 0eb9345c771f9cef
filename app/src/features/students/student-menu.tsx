import { DAYS_KEPT } from '@rollbook/client/deleted/expiry';
import { deleteStudent } from '@rollbook/client/students/actions';
import { isErased } from '@rollbook/client/students/erase';
import { lostWithStudent } from '@rollbook/client/students/queries';
import type { Student } from '@rollbook/core/tables/tables';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Eraser from 'lucide-react-native/icons/eraser';
import Merge from 'lucide-react-native/icons/merge';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';
import { Button } from '../../ui/buttons';
import { Dialog } from '../../ui/feedback/dialog';
import { useUndoable } from '../../ui/feedback/use-undoable';
import { Menu } from '../../ui/menu';
import { Text } from '../../ui/text';
import { useClub, useClubQuery } from '../club';
import { useRecordItems } from '../export';
import { useStudentName } from '../namesakes';
import { MergeDialog } from './merge-dialog';
import { useArchive } from './use-archive';
import { useErase } from './use-erase';

interface Props {
  student: Student;
  onDeleted?(): void;
}

function DeleteDialog({ student, onDeleted, onClose }: Props & { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const nameOf = useStudentName();
  const format = useFormat();
  const { store } = useClub();
  const undoable = useUndoable();
  const archive = useArchive(student);
  const lost = useClubQuery(lostWithStudent, student.id);
  if (!lost) return null;

  const name = nameOf(student, 'short');
  const isActive = student.status === 'active';
  const sum = format.list(lost.paid.map(({ amountMinor, currency }) => format.money(amountMinor, currency)));
  async function remove(): Promise<void> {
    onClose();
    await undoable(
      async () => {
        const undo = await deleteStudent(store, student.id);
        onDeleted?.();
        return undo;
      },
      t('students.delete.done', { name }),
    );
  }
  function archiveInstead(): void {
    onClose();
    archive.onPress();
  }
  return (
    <Dialog
      title={t('students.delete.title', { name })}
      onClose={onClose}
      actions={
        <>
          <Button kind="secondary" label={t('common.cancel')} onPress={onClose} />
          <Button kind="danger" label={t('common.delete')} onPress={remove} />
          {isActive && <Button label={t('students.delete.instead')} onPress={archiveInstead} />}
        </>
      }
    >
      <Text>
        {t('students.delete.loses', {
          days: DAYS_KEPT,
          visits: t('students.delete.visits', { count: lost.visits }),
          paid: sum ? t('students.delete.paid', { sum }) : t('students.delete.nothingPaid'),
        })}
      </Text>
      {isActive && <Text tone="muted">{t('students.delete.orArchive')}</Text>}
    </Dialog>
  );
}

export function StudentMenu({ student, onDeleted }: Props): ReactElement {
  const { t } = useTranslation();
  // Kept by id, so that a sync which puts another student on show cannot turn the question on them.
  const [askedId, setAskedId] = useState<string>();
  const [mergingId, setMergingId] = useState<string>();
  const erase = useErase(student);
  const hasDetails = !useClubQuery(isErased, student.id);
  const recordItems = useRecordItems(student.id);
  const archive = useArchive(student);
  return (
    <>
      <Menu
        label={t('common.more')}
        items={[
          ...recordItems,
          { ...archive, icon: student.status === 'active' ? Archive : ArchiveRestore },
          ...(hasDetails
            ? [
                { label: t('identity.merge.action'), icon: Merge, onPress: () => setMergingId(student.id) },
                { ...erase, icon: Eraser, danger: true },
              ]
            : []),
          { label: t('students.delete.action'), icon: Trash, danger: true, onPress: () => setAskedId(student.id) },
        ]}
      />
      {mergingId === student.id && <MergeDialog student={student} onClose={() => setMergingId(undefined)} />}
      {askedId === student.id && (
        <DeleteDialog student={student} onDeleted={onDeleted} onClose={() => setAskedId(undefined)} />
      )}
    </>
  );
}
