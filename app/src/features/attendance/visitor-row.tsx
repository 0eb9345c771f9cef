import { removeMark, undoRemoveMark } from '@rollbook/client/attendance/actions';
import type { RollTarget, RollVisitor } from '@rollbook/client/attendance/queries';
import type { DropIns } from '@rollbook/client/dues/roll';
import X from 'lucide-react-native/icons/x';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../ui/buttons';
import { Tag } from '../../ui/chips';
import { useUndoable } from '../../ui/feedback/use-undoable';
import { Row } from '../../ui/layout/stack';
import { ListRow } from '../../ui/lists/list-row';
import { useClub } from '../club';
import { DropInButton } from '../dues';

export const VisitorRow = memo(function VisitorRow({
  markId,
  name,
  contact,
  target,
  dropIns,
}: RollVisitor & { target: RollTarget; dropIns?: DropIns | null }): ReactElement {
  const { t } = useTranslation();
  const { store } = useClub();
  const undoable = useUndoable();

  const remove = (): Promise<void> =>
    undoable(
      async () => {
        await removeMark(store, markId, target);
        return () => undoRemoveMark(store, markId);
      },
      t('attendance.visitorRemoved', { name }),
    );

  const trailing = (
    <Row gap="xs">
      {!dropIns && <Tag label={t('attendance.visitor')} />}
      {dropIns && <DropInButton markId={markId} name={name} dropIns={dropIns} />}
      <IconButton label={t('attendance.removeVisitor', { name })} icon={X} tone="muted" onPress={remove} />
    </Row>
  );
  // A narrow row has no room for both the tag and the drop-in.
  const details = [dropIns && t('attendance.visitor'), contact].filter(Boolean);
  return <ListRow title={name} subtitle={details.join(t('payments.separator'))} trailing={trailing} />;
});
