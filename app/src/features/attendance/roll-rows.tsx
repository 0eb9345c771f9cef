import { removeMark, undoRemoveMark } from '@rollbook/client/attendance/actions';
import type { RollVisitor } from '@rollbook/client/attendance/queries';
import type { DropIns } from '@rollbook/client/dues/roll';
import type { Standing } from '@rollbook/core/dues/standing';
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
import { space, TARGET } from '../../ui/theme/tokens';
import { useClub } from '../club';
import { DropInButton, FeeMarkButton } from '../dues';
import type { Tap } from './use-ticks';

interface StudentProps extends Tap {
  /** What a tap still being written will make of `present`. The next tap undoes that. */
  becoming?: boolean;
  hasFailed: boolean;
  belt?: HeldRank;
  /** In a club with fee plans every row keeps room for a mark, so that one appearing moves nothing. */
  hasPlans: boolean;
  markedStanding?: Standing;
  onTap(tap: Tap): void;
  onFee(student: Pick<Tap, 'studentId' | 'name'>): void;
}

/** Takes only stable values, so that a tap draws one row again and not the list. */
export const StudentRow = memo(function StudentRow({
  studentId,
  name,
  present,
  becoming,
  hasFailed,
  belt,
  hasPlans,
  markedStanding,
  onTap,
  onFee,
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
            {hasPlans && <View style={styles.markRoom} />}
          </>
        }
      />
      {markedStanding && (
        <View style={styles.mark}>
          <FeeMarkButton name={name} standing={markedStanding} onPress={() => onFee({ studentId, name })} />
        </View>
      )}
    </View>
  );
});

export const VisitorRow = memo(function VisitorRow({
  markId,
  name,
  contact,
  dropIns,
}: RollVisitor & { dropIns?: DropIns | null }): ReactElement {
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
      {!dropIns && <Tag label={t('attendance.visitor')} />}
      {dropIns && <DropInButton markId={markId} name={name} dropIns={dropIns} />}
      <IconButton label={t('attendance.removeVisitor', { name })} icon={X} tone="muted" onPress={remove} />
    </Row>
  );
  // A narrow row has no room for both the tag and the drop-in.
  const details = [dropIns && t('attendance.visitor'), contact].filter(Boolean);
  return <ListRow title={name} subtitle={details.join(t('payments.separator'))} trailing={trailing} />;
});

const styles = StyleSheet.create({
  saving: { opacity: 0.7 },
  markRoom: { width: TARGET - space.lg - space.md },
  mark: { position: 'absolute', top: 0, right: 0, bottom: 0, justifyContent: 'center' },
});
