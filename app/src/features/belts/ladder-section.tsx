import type { Ladder } from '@rollbook/client/belts/queries';
import { moveRank } from '@rollbook/client/belts/ranks';
import { sharingAName } from '@rollbook/core/club/unique-names';
import type { Rank } from '@rollbook/core/tables/tables';
import { useRouter } from 'expo-router';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Belt } from '../../ui/belt';
import { Button, IconButton } from '../../ui/buttons';
import { Tag } from '../../ui/chips';
import { Banner } from '../../ui/feedback/banner';
import { useToast } from '../../ui/feedback/toast';
import { useAttempt } from '../../ui/feedback/use-attempt';
import { Section } from '../../ui/layout/section';
import { Column, Row } from '../../ui/layout/stack';
import { ListRow } from '../../ui/lists/list-row';
import { space } from '../../ui/theme/tokens';
import { useClub } from '../club';

function MoveButtons({ rank, place, total }: { rank: Rank; place: number; total: number }): ReactElement {
  const { t } = useTranslation();
  const { store } = useClub();
  const toast = useToast();
  const attempt = useAttempt();
  const { id, name } = rank;
  const move = (step: -1 | 1): Promise<void> =>
    attempt(async () => {
      await moveRank(store, id, step);
      toast(t('belts.order.moved', { name, place: place + step, total }));
    });
  return (
    <Row style={styles.arrows}>
      <IconButton
        icon={ArrowUp}
        label={t('belts.order.up', { name })}
        disabled={place === 1}
        onPress={() => move(-1)}
      />
      <IconButton
        icon={ArrowDown}
        label={t('belts.order.down', { name })}
        disabled={place === total}
        onPress={() => move(1)}
      />
    </Row>
  );
}

interface Props extends Ladder {
  isNamed: boolean;
  mode: 'read' | 'edit' | 'order';
}

export function LadderSection({ programme, ranks, isNamed, mode }: Props): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const namesakes = sharingAName(ranks);
  const isEditing = mode === 'edit';
  const { id, name } = programme;

  function noteOn(rank: Rank): string | null {
    if (namesakes.has(rank.id)) return t('belts.sameName.flag');
    return rank.maxStripes > 0 && mode !== 'order' ? t('belts.rank.stripes', { count: rank.maxStripes }) : null;
  }

  const editButton = isEditing && (
    <IconButton
      icon={Pencil}
      label={t('belts.programme.editNamed', { name })}
      onPress={() => router.push(`/club/programmes/${id}`)}
    />
  );
  return (
    <Column gap="sm">
      {namesakes.size > 0 && <Banner tone="caution" message={t('belts.sameName.notice')} />}
      <Section title={isNamed ? name : undefined} action={editButton}>
        {ranks.length === 0 && <ListRow tone="muted" title={t('belts.programme.noRanks')} />}
        {ranks.map((rank, index) => (
          <ListRow
            key={rank.id}
            leading={<Belt rank={rank} />}
            title={rank.name}
            subtitle={noteOn(rank)}
            tone={rank.retired ? 'muted' : undefined}
            trailing={
              mode === 'order' ? (
                <MoveButtons rank={rank} place={index + 1} total={ranks.length} />
              ) : (
                rank.retired && <Tag label={t('belts.rank.retired')} />
              )
            }
            chevron={isEditing}
            onPress={isEditing ? () => router.push(`/club/ranks/${rank.id}`) : undefined}
          />
        ))}
      </Section>
      {isEditing && (
        <Button
          kind="quiet"
          icon={Plus}
          label={t('belts.rank.add')}
          aria-label={isNamed ? t('belts.rank.addTo', { name }) : undefined}
          onPress={() => router.push({ pathname: '/club/ranks/new', params: { programmeId: id } })}
          style={styles.add}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  arrows: { gap: 0, marginVertical: -space.sm, marginRight: -space.md },
  add: { alignSelf: 'flex-start' },
});
