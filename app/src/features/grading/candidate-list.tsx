import {
  type Candidate,
  type GradingFilter,
  type GradingList,
  type GradingSection,
  inSections,
  isReady,
  stepsOpenTo,
} from '@rollbook/core/grading/candidates';
import type { HeldRank } from '@rollbook/core/promotions/history';
import { fullName } from '@rollbook/core/students/names';
import { type ReactElement, useId, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Belt } from '../../ui/belt';
import { OptionPicker } from '../../ui/forms/select-field';
import { CheckRow } from '../../ui/lists/check-row';
import { List } from '../../ui/lists/list';
import { Text } from '../../ui/text';
import { space } from '../../ui/theme/tokens';
import { useRankName } from '../promotions';
import { CandidateRow } from './candidate-row';
import type { Picks } from './use-picks';

interface Props {
  list: GradingList;
  shown: readonly Candidate[];
  filter: GradingFilter;
  picks: Picks;
}

const isHeading = (line: GradingSection | Candidate): line is GradingSection => 'names' in line;
const keyOf = ({ rank, stripes }: HeldRank): string => `${rank.id} ${stripes}`;

export function CandidateList({ list, shown, filter, picks }: Props): ReactElement {
  const { t } = useTranslation();
  const pickerId = useId();
  const rankName = useRankName();
  const [changing, setChanging] = useState<Candidate>();
  const groups = list.groups.filter(({ id }) => !filter.groupId || id === filter.groupId);
  const sections = inSections(shown, list.programmes, groups);
  const lines = sections.flatMap((section) =>
    sections.length > 1 || section.names.length > 0 ? [section, ...section.candidates] : section.candidates,
  );
  const ready = shown.filter(isReady);
  const steps = changing ? stepsOpenTo(changing, list.ranks) : [];
  const setTicked = (candidates: readonly Candidate[], isTicked: boolean): void =>
    isTicked ? picks.tick(candidates) : picks.untick(candidates);
  return (
    <>
      {ready.length > 1 && (
        <CheckRow
          title={t('grading.allReady', { count: ready.length })}
          checked={ready.every(({ key }) => picks.steps.has(key))}
          onChange={(isTicked) => setTicked(ready, isTicked)}
        />
      )}
      <List
        data={lines}
        startsOverOn={JSON.stringify(filter)}
        keyExtractor={({ key }) => key}
        getItemType={(line) => (isHeading(line) ? 'heading' : 'candidate')}
        renderItem={({ item }) =>
          isHeading(item) ? (
            <Text variant="heading" level={2} style={styles.heading}>
              {item.names.join(' · ') || t('grading.noGroup')}
            </Text>
          ) : (
            <CandidateRow
              candidate={item}
              isTicked={picks.steps.has(item.key)}
              onTick={(isTicked) => setTicked([item], isTicked)}
              onChangeStep={() => setChanging(item)}
            />
          )
        }
      />
      {changing && (
        <OptionPicker
          id={pickerId}
          title={t('grading.stepFor', { name: fullName(changing) })}
          value={keyOf(changing.next)}
          options={steps.map((step) => ({ value: keyOf(step), label: rankName(step), picture: <Belt {...step} /> }))}
          onPick={(key) =>
            picks.tick([{ ...changing, next: steps.find((step) => keyOf(step) === key) ?? changing.next }])
          }
          onClose={() => setChanging(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: space.lg, paddingTop: space.lg, paddingBottom: space.sm },
});
