import { addVisitor, markFormerStudent, markNewStudent, type NewVisitor } from '@rollbook/client/attendance/actions';
import { idOfTarget, type RollTarget, type RollVisitor } from '@rollbook/client/attendance/queries';
import type { FormerStudent } from '@rollbook/client/students/queries';
import { markId } from '@rollbook/core/ids';
import { splitName } from '@rollbook/core/import/cells/people';
import { capitalised } from '@rollbook/core/students/names';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import History from 'lucide-react-native/icons/history';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { tapFeedback } from '../../platform/haptics';
import { useAttempt } from '../../ui/feedback/use-attempt';
import { useUndoOffer } from '../../ui/feedback/use-undoable';
import { ListRow } from '../../ui/lists/list-row';
import { useClub } from '../club';
import { useStudentName } from '../namesakes';
import { useFormerStudents } from './use-former-students';
import { useReturningVisitors } from './use-returning-visitors';

interface Props {
  target: RollTarget;
  typed: string;
  present: readonly RollVisitor[];
  /** With the id of the new line: a student's own, or a visitor's mark. */
  onAdded(lineId: string): void;
}

/** Under what a search finds: former students and earlier visitors of that name, and the two ways to add someone new. */
export function NewcomerOffers({ target, typed, present, onAdded }: Props): ReactElement {
  const { t } = useTranslation();
  const nameOf = useStudentName();
  const { store } = useClub();
  const attempt = useAttempt();
  const offerUndo = useUndoOffer();
  const isAdding = useRef(false);
  const name = capitalised(typed);
  const former = useFormerStudents(typed);
  const returning = useReturningVisitors(typed, ({ id }) =>
    present.every((visitor) => visitor.markId !== markId(id, idOfTarget(target))),
  );

  // A double tap must not make two people.
  async function once(add: () => Promise<void>): Promise<void> {
    if (isAdding.current) return;
    isAdding.current = true;
    tapFeedback();
    await attempt(add);
    isAdding.current = false;
  }

  const markVisitor = (visitor: NewVisitor): Promise<void> =>
    once(async () => onAdded((await addVisitor(store, target, visitor)).id));

  const markStudent = (): Promise<void> =>
    once(async () => {
      const id = store.context.newId();
      offerUndo(t('attendance.studentAdded', { name }), await markNewStudent(store, target, splitName(name), id));
      onAdded(id);
    });

  const welcomeBack = (student: FormerStudent): Promise<void> =>
    once(async () => {
      const undo = await markFormerStudent(store, target, student.id);
      offerUndo(t('students.archive.undone', { name: nameOf(student) }), undo);
      onAdded(student.id);
    });

  return (
    <>
      {former.map((student) => (
        <ListRow
          key={student.id}
          icon={ArchiveRestore}
          title={nameOf(student)}
          subtitle={t('attendance.former')}
          onPress={() => welcomeBack(student)}
        />
      ))}
      {returning.map((visitor) => (
        <ListRow
          key={visitor.id}
          icon={History}
          title={visitor.name}
          subtitle={[t('attendance.returning'), visitor.contact].filter(Boolean).join(t('payments.separator'))}
          onPress={() => markVisitor(visitor)}
        />
      ))}
      <ListRow
        icon={UserPlus}
        tone="accent"
        title={t('attendance.addAsVisitor', { name })}
        onPress={() => markVisitor({ name })}
      />
      <ListRow icon={Users} tone="accent" title={t('attendance.addAsStudent', { name })} onPress={markStudent} />
    </>
  );
}
