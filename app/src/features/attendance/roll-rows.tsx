import { removeMark, undoRemoveMark } from '@rollbook/client/attendance/actions';
import type { RollVisitor } from '@rollbook/client/attendance/queries';
import type { HeldRank } from '@rollbook/core/promotions/history';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import X from 'lucide-react-native/icons/x';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Belt } from '../../ui/belt';
import { IconButton } from '../../ui/buttons';
import { Tag } from '../../ui/chips';
import { useUndoable } from '../../ui/feedback/use-undoable';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/layout/stack';
import { CheckRow } from '../../ui/lists/check-row';
import { ListRow } from '../../ui/lists/list-row';
import { useClub } from '../club';
import type { Tap } from './use-ticks';

interface StudentProps extends Tap {
  /** What a tap still being written will make of `present`. The next tap undoes that. */
  becoming?: boolean;
  hasFailed: boolean;
  belt?: HeldRank;
  onTap(tap: Tap): void;
}

/** Takes only stable values, so that a tap draws one row again and not the list. */
export const StudentRow = memo(function StudentRow({
  studentId,
  name,
  present,
  becoming,
  hasFailed,
  belt,
  onTap,
}: StudentProps): ReactElement {
  const { t } = useTranslation();
  const isSaving = becoming !== undefined;
  return (
    <View aria-busy={isSaving} style={isSaving && styles.saving}>
      <CheckRow
        title={name}
        checked={present}
        onChange={() => onTap({ studentId, name, present: !(becoming ?? present) })}
        trailing={
          <>
            {hasFailed && <Tag label={t('attendance.rowNotSaved')} tone="caution" />}
            {isSaving && <Icon icon={Ellipsis} tone="accent" />}
            {belt && <Belt {...belt} />}
          </>
        }
      />
    </View>
  );
});

export const VisitorRow = memo(function VisitorRow({ markId, name, contact }: RollVisitor): ReactElement {
  const { t } = useTranslation();
  const { store } = useClub();
  const undoable = useUndoable();

  const remove = (): Promise<void> =>
    undoable(
      async () => {
        await removeMark(store, markId);
        return () => undoRemoveMark(store, markId);
      },
      t('attendance.visitorRemoved', { name }),
    );

  const trailing = (
    <Row gap="xs">
      <Tag label={t('attendance.visitor')} />
      <IconButton label={t('attendance.removeVisitor', { name })} icon={X} tone="muted" onPress={remove} />
    </Row>
  );
  return <ListRow title={name} subtitle={contact ?? undefined} trailing={trailing} />;
});

const styles = StyleSheet.create({ saving: { opacity: 0.7 } });
