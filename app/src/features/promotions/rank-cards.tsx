import { readinessOf } from '@rollbook/client/grading/readiness';
import { progressOf, type RankProgress } from '@rollbook/client/promotions/progress';
import type { RankRecord } from '@rollbook/client/promotions/queries';
import type { StepProgress } from '@rollbook/core/grading/readiness';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../i18n/use-format';
import { Belt } from '../../ui/belt';
import { Section } from '../../ui/layout/section';
import { Column, Row } from '../../ui/layout/stack';
import { Text } from '../../ui/text';
import { useClub, useClubQuery } from '../club';
import { NextStep } from './next-step';
import { useRankName } from './use-rank-name';
import { useTimeHeld } from './use-time-held';

function Count({ label, count, note }: { label: string; count: number; note: string }): ReactElement {
  return (
    <Column role="group" aria-label={label} style={styles.count}>
      <Text variant="display">{useFormat().number(count)}</Text>
      <Text variant="small">{label}</Text>
      <Text variant="small" tone="muted">
        {note}
      </Text>
    </Column>
  );
}

interface CardProps {
  progress: RankProgress;
  step?: StepProgress;
  programme?: string;
}

function RankCard({ progress, step, programme }: CardProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const rankName = useRankName();
  const { rank, stripes, atRank, atBelt } = progress;
  const time = useTimeHeld()(atBelt.since, useClub().today);
  return (
    <Section padded>
      <Column>
        {programme && (
          <Text variant="small" tone="muted">
            {programme}
          </Text>
        )}
        <Text variant="heading" level={2}>
          {rankName(progress)}
        </Text>
      </Column>
      <Belt rank={rank} stripes={stripes} size="large" />
      <Row wrap gap="md" style={styles.counts}>
        <Count
          label={t('promotions.atRank')}
          count={atRank.sessions}
          note={t('promotions.since', { day: format.day(atRank.since) })}
        />
        <Count label={t('promotions.atBelt')} count={atBelt.sessions} note={time} />
      </Row>
      {step && step.requirements.length > 0 && <NextStep progress={step} />}
    </Section>
  );
}

/** A student's belt in each programme, with what they have attended since. Nothing in a club without ranks. */
export function RankCards({ record: { student, programmes, ranks } }: { record: RankRecord }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const progress = useClubQuery(progressOf, [student.id])?.[student.id];
  const steps = useClubQuery(readinessOf, [student.id])?.[student.id];
  if (!progress || ranks.length === 0) return null;
  if (progress.sinceJoining) {
    return (
      <Section padded>
        <Text variant="heading" level={2}>
          {t('promotions.noBelt')}
        </Text>
        <Row>
          <Count
            label={t('promotions.atRank')}
            count={progress.sinceJoining.sessions}
            note={t('promotions.sinceJoining', { day: format.day(progress.sinceJoining.since) })}
          />
        </Row>
      </Section>
    );
  }
  return progress.ranks.map((held) => (
    <RankCard
      key={held.rank.id}
      progress={held}
      step={steps?.find((step) => step.held.rank.id === held.rank.id)}
      programme={programmes.length > 1 ? programmes.find(({ id }) => id === held.rank.programmeId)?.name : undefined}
    />
  ));
}

const styles = StyleSheet.create({
  counts: { alignItems: 'flex-start' },
  count: { flexGrow: 1, flexShrink: 1, flexBasis: 120 },
});
