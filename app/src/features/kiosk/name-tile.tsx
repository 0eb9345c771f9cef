import type { DoorStudent } from '@rollbook/client/kiosk/queries';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Belt } from '../../ui/belt';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout/stack';
import { Text } from '../../ui/text';
import { RADIUS, space } from '../../ui/theme/tokens';
import { useColors } from '../../ui/theme/use-colors';
import { Touchable } from '../../ui/touchable';
import { useRankName } from '../promotions';
import { useDoorName } from './use-door-name';

interface Props {
  student: DoorStudent;
  isPresent: boolean;
  onPress(): void;
}

export function NameTile({ student, isPresent, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const nameOf = useDoorName();
  const colors = useColors();
  const rankName = useRankName();
  const name = nameOf(student);
  const label = [name, ...student.ranks.map(rankName), ...(isPresent ? [t('kiosk.present')] : [])];
  const look = isPresent
    ? { backgroundColor: colors.soft.good, borderColor: colors.good }
    : { backgroundColor: colors.surface, borderColor: colors.rule };
  return (
    <Touchable aria-label={label.join(t('common.listSeparator'))} onPress={onPress} style={[styles.tile, look]}>
      <Column gap="sm" style={styles.words}>
        <Text variant="heading">{name}</Text>
        <Row wrap>
          {student.ranks.map(({ rank, stripes }) => (
            <Belt key={rank.programmeId} rank={rank} stripes={stripes} />
          ))}
        </Row>
      </Column>
      <Column style={!isPresent && styles.unseen}>
        <Icon icon={CircleCheck} tone="good" size={32} />
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    minHeight: 88,
    margin: space.xs,
    padding: space.md,
    borderWidth: 1,
    borderRadius: RADIUS,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
  },
  words: { flex: 1 },
  // The tick keeps its room, or a long name would wrap anew and move the tiles under the finger.
  unseen: { opacity: 0 },
});
