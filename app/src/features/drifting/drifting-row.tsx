import type { Drifter } from '@rollbook/client/drifting/queries';
import { setStudentStatus } from '@rollbook/client/students/actions';
import { addMonthsToDay } from '@rollbook/core/time/days';
import { useRouter } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import MessageSquare from 'lucide-react-native/icons/message-square';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../i18n/use-format';
import { IconButton } from '../../ui/buttons';
import { useUndoable } from '../../ui/feedback/use-undoable';
import { Row } from '../../ui/layout/stack';
import { Text } from '../../ui/text';
import { space } from '../../ui/theme/tokens';
import { useColors } from '../../ui/theme/use-colors';
import { Touchable } from '../../ui/touchable';
import { useClub } from '../club';
import { useStudentName } from '../namesakes';
import { driftText } from './drift-text';

const MONTHS_WITHOUT_YEAR = 6;

export function DriftingRow({ student, onContact }: { student: Drifter; onContact(): void }): ReactElement {
  const { t } = useTranslation();
  const nameOf = useStudentName();
  const format = useFormat();
  const colors = useColors();
  const router = useRouter();
  const undoable = useUndoable();
  const { store, today } = useClub();
  const { id, lastVisit } = student;
  const name = nameOf(student);
  const day = format.day(lastVisit, lastVisit < addMonthsToDay(today, -MONTHS_WITHOUT_YEAR) ? 'long' : 'dayAndMonth');
  const archive = (): Promise<void> =>
    undoable(() => setStudentStatus(store, id, 'archived'), t('students.archive.done', { name }));
  return (
    <Row gap="xs" style={[styles.row, { backgroundColor: colors.surface, borderColor: colors.rule }]}>
      <Touchable onPress={() => router.push(`/students/${id}`)} style={styles.words}>
        <Text numberOfLines={2} style={styles.name}>
          {name}
        </Text>
        <Text variant="small" tone="muted">
          {driftText(t, student)}
        </Text>
        <Text variant="small" tone="muted">
          {t('drifting.lastCame', { day })}
        </Text>
      </Touchable>
      <IconButton label={t('drifting.contact', { name })} icon={MessageSquare} tone="accent" onPress={onContact} />
      <IconButton label={t('drifting.archive', { name })} icon={Archive} tone="muted" onPress={archive} />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingRight: space.xs, borderBottomWidth: 1 },
  words: { flex: 1, paddingVertical: space.md, paddingLeft: space.lg },
  name: { fontWeight: '500' },
});
