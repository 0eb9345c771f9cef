import type { RollStudent } from '@rollbook/client/attendance/roster';
import type { Standing } from '@rollbook/core/dues/standing';
import { isBirthday } from '@rollbook/core/students/details';
import type { Day } from '@rollbook/core/time/days';
import Award from 'lucide-react-native/icons/award';
import Cake from 'lucide-react-native/icons/cake';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { memo, type ReactElement, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../i18n/use-format';
import { Belt } from '../../ui/belt';
import { Tag } from '../../ui/chips';
import { Icon } from '../../ui/icon';
import { CheckRow } from '../../ui/lists/check-row';
import { space, TARGET } from '../../ui/theme/tokens';
import { useColors } from '../../ui/theme/use-colors';
import { FeeMarkButton } from '../dues';
import { useStudentName } from '../namesakes';
import { useRankName } from '../promotions';
import { AlertButton } from './alert-button';
import type { RecentTaps } from './recent-taps';
import type { Tap } from './use-ticks';

interface Props {
  student: RollStudent;
  day: Day;
  /** As the roll last read it. */
  present: boolean;
  recent: RecentTaps;
  hasFailed: boolean;
  isReady: boolean;
  /** In a club with fee plans every row keeps room for a mark, so that one appearing moves nothing. */
  hasPlans: boolean;
  inGrid: boolean;
  markedStanding?: Standing;
  onTap(tap: Tap): void;
  onFee(student: Tap): void;
}

/** Takes only stable values, so that a tap draws one row again and not the list. */
export const StudentRow = memo(function StudentRow({
  student,
  day,
  present,
  recent,
  hasFailed,
  isReady,
  hasPlans,
  inGrid,
  markedStanding,
  onTap,
  onFee,
}: Props): ReactElement {
  const { t } = useTranslation();
  const nameOf = useStudentName();
  const format = useFormat();
  const { rule } = useColors();
  const rankName = useRankName();
  const { id: studentId, belt, birthDate, alert } = student;
  const name = nameOf(student);
  const isChecked = useSyncExternalStore(recent.subscribe, () => recent.savedFor(studentId) ?? present);
  const isSaving = useSyncExternalStore(recent.subscribe, () => recent.isSlow(studentId));
  const hasBirthday = !!birthDate && isBirthday(day, birthDate);
  const spoken = [
    belt && rankName(belt),
    isReady && t('attendance.ready'),
    hasBirthday && t('attendance.birthday'),
  ].filter((words) => typeof words === 'string');
  const drawn = (
    <>
      {belt && <Belt {...belt} size="small" />}
      {isReady && <Icon icon={Award} tone="good" size={16} />}
      {hasBirthday && <Icon icon={Cake} tone="accent" size={16} />}
    </>
  );
  const buttonCount = Number(hasPlans) + Number(!!alert);
  return (
    <View
      aria-busy={isSaving}
      style={[styles.cell, inGrid && { borderRightWidth: 1, borderColor: rule }, isSaving && styles.saving]}
    >
      <CheckRow
        title={name}
        titleLines={4}
        style={styles.cell}
        signs={spoken.length > 0 ? { drawn, spoken: format.list(spoken) } : undefined}
        checked={isChecked}
        onChange={() => onTap({ studentId, name })}
        trailing={
          <>
            {hasFailed && <Tag label={t('attendance.rowNotSaved')} tone="caution" />}
            {/* Its room is kept, or a long name would wrap anew under the finger. */}
            <View style={[styles.progress, { marginRight: Math.max(0, buttonCount * TARGET - space.lg) }]}>
              {isSaving && <Icon icon={Ellipsis} tone="accent" size={space.lg} />}
            </View>
          </>
        }
      />
      <View style={styles.buttons}>
        {markedStanding && (
          <FeeMarkButton name={name} standing={markedStanding} onPress={() => onFee({ studentId, name })} />
        )}
        {alert && <AlertButton name={name} alert={alert} />}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  // Beside a taller row, it is as tall.
  cell: { flexGrow: 1 },
  saving: { opacity: 0.7 },
  progress: { width: space.lg, marginLeft: -space.md },
  buttons: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    flexDirection: 'row',
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
});
