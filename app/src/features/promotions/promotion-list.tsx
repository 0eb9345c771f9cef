import type { RankRecord } from '@rollbook/client/promotions/queries';
import type { Promotion, Rank } from '@rollbook/core/tables/tables';
import { useRouter } from 'expo-router';
import Award from 'lucide-react-native/icons/award';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../i18n/use-format';
import { Belt } from '../../ui/belt';
import { Button } from '../../ui/buttons';
import { EmptyState } from '../../ui/feedback/empty-state';
import { Section } from '../../ui/layout/section';
import { Column } from '../../ui/layout/stack';
import { ListRow } from '../../ui/lists/list-row';
import { Text } from '../../ui/text';
import { BeltTimeline } from './belt-timeline';
import { NoRanks } from './no-ranks';
import { useRankName } from './use-rank-name';

export function PromotionList({ record }: { record: RankRecord }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const router = useRouter();
  const rankName = useRankName();
  const { student, programmes, ranks, history } = record;
  if (ranks.length === 0) return <NoRanks />;

  const rankOf = ({ toRankId }: Promotion): Rank | undefined => ranks.find(({ id }) => id === toRankId);
  function nameOf(entry: Promotion): string {
    const rank = rankOf(entry);
    return rank ? rankName({ rank, stripes: entry.stripes }) : t('promotions.removedBelt');
  }
  function row(promotion: Promotion): ReactElement {
    const rank = rankOf(promotion);
    const programme = programmes.length > 1 && programmes.find(({ id }) => id === rank?.programmeId)?.name;
    return (
      <View key={promotion.id} role="listitem">
        <ListRow
          title={nameOf(promotion)}
          subtitle={[format.day(promotion.date), programme, promotion.note].filter(Boolean).join(' · ')}
          leading={rank && <Belt rank={rank} stripes={promotion.stripes} />}
          chevron
          onPress={() => router.push(`/students/${student.id}/promotions/${promotion.id}`)}
        />
      </View>
    );
  }

  const promotions = history.filter(({ isStart }) => !isStart);
  return (
    <Column gap="lg">
      <BeltTimeline studentId={student.id} programmes={programmes} />
      {promotions.length === 0 ? (
        <EmptyState icon={Award} title={t('promotions.empty.title')} message={t('promotions.empty.message')} />
      ) : (
        <Section title={t('promotions.title')}>
          <View role="list" aria-label={t('promotions.title')}>
            {promotions.map(row)}
          </View>
        </Section>
      )}
      {history
        .filter(({ isStart }) => isStart)
        .map((start) => (
          <Text key={start.id} variant="small" tone="muted" align="center">
            {t('promotions.started', { rank: nameOf(start), day: format.day(start.date) })}
          </Text>
        ))}
      <Button kind="quiet" label={t('grading.open')} onPress={() => router.push('/students/grading')} />
    </Column>
  );
}
