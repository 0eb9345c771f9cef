import { joinFamily, startFamily } from '@rollbook/client/families/actions';
import type { Relative } from '@rollbook/client/families/queries';
import type { Student } from '@rollbook/core/tables/tables';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/buttons';
import { useUndoable } from '../../ui/feedback/use-undoable';
import { useClub } from '../club';
import { FamilyDialog } from './family-dialog';
import { RelativePicker } from './relative-picker';

/** Joins the family of the student who is picked, or starts one with them. */
export function AddToFamily({ student, onClose }: { student: Student; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const { store } = useClub();
  const undoable = useUndoable();
  const [others, setOthers] = useState<Relative[]>();
  function pick(relative: Relative): void {
    const { family } = relative;
    if (!family) {
      setOthers([relative]);
      return;
    }
    onClose();
    void undoable(() => joinFamily(store, student.id, family.id), t('families.joined', { name: family.payerName }));
  }
  if (!others) {
    const alone = <Button kind="quiet" label={t('families.startAlone')} onPress={() => setOthers([])} />;
    return <RelativePicker studentId={student.id} otherAction={alone} onPick={pick} onClose={onClose} />;
  }
  return (
    <FamilyDialog
      title={t('families.start')}
      details={{ payerName: '', contact: student.contact ?? others[0]?.contact ?? null }}
      onSave={(details) => startFamily(store, details, [student.id, ...others.map(({ id }) => id)])}
      onClose={onClose}
    />
  );
}
