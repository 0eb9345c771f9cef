import { isDue, isReady } from '@rollbook/core/grading/candidates';
import type { Requirement, StepProgress } from '@rollbook/core/grading/readiness';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Tag } from '../../ui/chips';
import { ProgressBar } from '../../ui/feedback/progress-bar';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout/stack';
import { Text } from '../../ui/text';
import { space } from '../../ui/theme/tokens';
import { useColors } from '../../ui/theme/use-colors';
import { useRankName } from './use-rank-name';
import { useRequirementText } from './use-requirement-text';

function RequirementLine({ requirement }: { requirement: Requirement }): ReactElement {
  const { t } = useTranslation();
  const { measure, needed, reached } = requirement;
  const text = useRequirementText()(requirement);
  const isMet = isReady(requirement);
  return (
    <Column gap="xs">
      <Row style={styles.apart} aria-label={isMet ? t('grading.met', { requirement: text }) : text} role="group">
        <Text variant="small" style={styles.words}>
          {text}
        </Text>
        {isMet && <Icon icon={Check} tone="good" size={18} />}
      </Row>
      {!isMet && measure !== 'age' && <ProgressBar label={text} progress={(reached ?? 0) / needed} />}
    </Column>
  );
}

export function NextStep({ progress }: { progress: StepProgress }): ReactElement {
  const { t } = useTranslation();
  const title = t('grading.nextStep', { rank: useRankName()(progress.next) });
  return (
    <Column gap="sm" style={[styles.step, { borderColor: useColors().rule }]}>
      <Row wrap style={styles.apart}>
        <Text variant="strong" style={styles.words}>
          {title}
        </Text>
        {isDue(progress) && (
          <Tag
            label={t(isReady(progress) ? 'grading.ready' : 'grading.near')}
            tone={isReady(progress) ? 'good' : 'caution'}
          />
        )}
      </Row>
      {progress.requirements.map((requirement) => (
        <RequirementLine key={requirement.measure} requirement={requirement} />
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  step: { paddingTop: space.md, borderTopWidth: 1 },
  apart: { justifyContent: 'space-between' },
  words: { flexShrink: 1 },
});
