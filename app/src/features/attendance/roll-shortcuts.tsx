import { markStudents } from '@rollbook/client/attendance/actions';
import type { ClassHistory } from '@rollbook/client/attendance/class-history';
import type { RollTarget } from '@rollbook/client/attendance/queries';
import { reachOfEveryone } from '@rollbook/core/sessions/regulars';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../i18n/use-format';
import { tapFeedback } from '../../platform/haptics';
import { useConfirm } from '../../ui/feedback/confirm';
import { useUndoable } from '../../ui/feedback/use-undoable';
import { Row } from '../../ui/layout/stack';
import { Text } from '../../ui/text';
import { useFontScale } from '../../ui/theme/font-scale';
import { RADIUS, space, TARGET } from '../../ui/theme/tokens';
import { useColors } from '../../ui/theme/use-colors';
import { Touchable } from '../../ui/touchable';
import { useClub } from '../club';
import type { Ticks } from './use-ticks';

const LEAST_WIDTH = 136;

interface Props {
  target: RollTarget;
  listedIds: readonly string[];
  history: ClassHistory;
  ticked: Ticks['ticked'];
}

/** Each says whom it marks, and only ever adds ticks. */
export function RollShortcuts({ target, listedIds, history: { regularIds, lastTime }, ticked }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { store } = useClub();
  const { rule } = useColors();
  const confirm = useConfirm();
  const undoable = useUndoable();
  const reach = reachOfEveryone(listedIds, regularIds, ticked);
  const unticked = (ids: readonly string[]): string[] => ids.filter((id) => !ticked.has(id));

  async function mark(studentIds: readonly string[], asksFirst = false): Promise<void> {
    const ids = unticked(studentIds);
    const count = ids.length;
    const question = {
      title: t('attendance.everyone.question', { count }),
      message: t('attendance.everyone.warning'),
      confirmLabel: t('attendance.everyone.confirm', { count }),
    };
    tapFeedback();
    if (asksFirst && !(await confirm(question))) return;
    await undoable(() => markStudents(store, target, ids), t('attendance.marked', { count }));
  }

  return (
    <Row wrap style={[styles.shortcuts, { borderColor: rule }]}>
      <Shortcut
        label={t('attendance.everyone.label')}
        reach={t(`attendance.everyone.${reach.who}`, { count: reach.studentIds.length })}
        disabled={unticked(reach.studentIds).length === 0}
        onPress={() => mark(reach.studentIds, reach.asksFirst)}
      />
      {lastTime && (
        <Shortcut
          label={t('attendance.lastTime.label')}
          reach={t('attendance.lastTime.detail', {
            count: lastTime.studentIds.length,
            day: format.day(lastTime.day, 'short'),
          })}
          disabled={unticked(lastTime.studentIds).length === 0}
          onPress={() => mark(lastTime.studentIds)}
        />
      )}
    </Row>
  );
}

interface ShortcutProps {
  label: string;
  reach: string;
  disabled: boolean;
  onPress(): void;
}

function Shortcut({ label, reach, ...props }: ShortcutProps): ReactElement {
  const { surface, outline } = useColors();
  const flexBasis = LEAST_WIDTH * useFontScale();
  return (
    <Touchable style={[styles.shortcut, { flexBasis, backgroundColor: surface, borderColor: outline }]} {...props}>
      <Text variant="label" align="center">
        {label}
      </Text>
      <Text variant="small" tone="muted" numberOfLines={1}>
        {reach}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  shortcuts: { paddingHorizontal: space.lg, paddingVertical: space.sm, alignItems: 'stretch', borderBottomWidth: 1 },
  shortcut: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: TARGET,
    padding: space.xs,
    borderWidth: 1,
    borderRadius: RADIUS,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
