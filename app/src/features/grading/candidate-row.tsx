import { type Candidate, isDue, isReady } from '@rollbook/core/grading/candidates';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Belt } from '../../ui/belt';
import { useIsWide } from '../../ui/layout/use-is-wide';
import { CheckRow } from '../../ui/lists/check-row';
import { useRowStyle } from '../../ui/lists/row-style';
import { Text } from '../../ui/text';
import { space } from '../../ui/theme/tokens';
import { Touchable } from '../../ui/touchable';
import { useStudentName } from '../namesakes';
import { useRankName, useRequirementText } from '../promotions';

interface Props {
  candidate: Candidate;
  isTicked: boolean;
  onTick(isTicked: boolean): void;
  onChangeStep(): void;
}

export function CandidateRow({ candidate, isTicked, onTick, onChangeStep }: Props): ReactElement {
  const { t } = useTranslation();
  const nameOf = useStudentName();
  const rankName = useRankName();
  const requirementText = useRequirementText();
  const { held, next, requirements } = candidate;
  const name = nameOf({ ...candidate, id: candidate.studentId });
  const standing = isDue(candidate) ? t(isReady(candidate) ? 'grading.ready' : 'grading.near') : rankName(held);
  // What is still missing matters most, and a row has room for little.
  const told = isReady(candidate) ? requirements.slice(0, 1) : requirements.filter((each) => !isReady(each));
  return (
    <View style={styles.row}>
      <CheckRow
        title={name}
        subtitle={[standing, ...told.map(requirementText)].join(' · ')}
        checked={isTicked}
        onChange={onTick}
        style={styles.tick}
      />
      <Touchable
        aria-label={t('grading.changeStep', { name, rank: rankName(next) })}
        onPress={onChangeStep}
        style={[useRowStyle(isTicked), styles.step, useIsWide() && styles.wideStep]}
      >
        <Belt rank={next.rank} stripes={next.stripes} />
        <Text variant="small" tone="accent" align="right">
          {rankName(next)}
        </Text>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  tick: { flex: 1, paddingHorizontal: 0, paddingLeft: space.lg },
  step: {
    width: 130,
    paddingHorizontal: 0,
    paddingRight: space.lg,
    flexDirection: 'column',
    alignItems: 'flex-end',
    justifyContent: 'center',
    gap: space.xs,
  },
  wideStep: { width: 220 },
});
