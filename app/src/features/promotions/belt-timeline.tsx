import { type BeltSpell, beltTimeline } from '@rollbook/client/promotions/timeline';
import type { Programme } from '@rollbook/core/tables/tables';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../i18n/use-format';
import { Belt } from '../../ui/belt';
import { Section } from '../../ui/layout/section';
import { Column, Row } from '../../ui/layout/stack';
import { Text } from '../../ui/text';
import { space } from '../../ui/theme/tokens';
import { useColors } from '../../ui/theme/use-colors';
import { useClub, useClubQuery } from '../club';
import { useTimeHeld } from './use-time-held';

function Spell({ spell, isOldest }: { spell: BeltSpell; isOldest: boolean }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const colors = useColors();
  const timeHeld = useTimeHeld();
  const { today } = useClub();
  const { rank, stripes, since, until, sessions } = spell;
  const time = (until === null || until > since) && timeHeld(since, until ?? today);
  return (
    <Row role="listitem" gap="md" style={styles.spell}>
      <View style={styles.track}>
        <View style={[styles.dot, { backgroundColor: until ? colors.outline : colors.accent }]} />
        {!isOldest && <View style={[styles.line, { backgroundColor: colors.rule }]} />}
      </View>
      <Column gap="xs" style={[styles.facts, !isOldest && styles.spaced]}>
        <Row wrap style={styles.apart}>
          <Text variant="strong">{rank.name}</Text>
          <Text variant="small" tone="muted">
            {format.day(since)}
          </Text>
        </Row>
        <Belt rank={rank} stripes={stripes} size="large" />
        <Text variant="small" tone="muted">
          {[time, t('grading.sessions', { count: sessions })].filter(Boolean).join(' · ')}
        </Text>
      </Column>
    </Row>
  );
}

export function BeltTimeline({ studentId, programmes }: { studentId: string; programmes: Programme[] }): ReactNode {
  const { t } = useTranslation();
  const timeline = useClubQuery(beltTimeline, studentId) ?? [];
  return programmes.map(({ id, name }) => {
    const spells = timeline.filter(({ rank }) => rank.programmeId === id);
    if (spells.length === 0) return null;
    const title = programmes.length > 1 ? t('grading.timelineIn', { programme: name }) : t('grading.timeline');
    return (
      <Section key={id} title={title} padded>
        <View role="list" aria-label={title}>
          {spells.map((spell) => (
            <Spell key={spell.rank.id} spell={spell} isOldest={spell === spells.at(-1)} />
          ))}
        </View>
      </Section>
    );
  });
}

const styles = StyleSheet.create({
  spell: { alignItems: 'stretch' },
  track: { alignItems: 'center' },
  dot: { width: 10, height: 10, marginVertical: 6, borderRadius: 5 },
  line: { flex: 1, width: 2 },
  facts: { flex: 1 },
  spaced: { paddingBottom: space.lg },
  apart: { justifyContent: 'space-between' },
});
