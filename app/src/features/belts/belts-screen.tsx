import { listLadders } from '@rollbook/client/belts/queries';
import { useRouter } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/buttons';
import { Screen } from '../../ui/layout/screen';
import { Text } from '../../ui/text';
import { useClub, useClubQuery } from '../club';
import { LadderSection } from './ladder-section';
import { NoRanksScreen } from './no-ranks';

export function BeltsScreen(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const isOwner = useClub().role === 'owner';
  const ladders = useClubQuery(listLadders);
  const [isOrdering, setOrdering] = useState(false);
  if (!ladders) return null;
  // A club with one programme never sees the word.
  const hasSeveral = ladders.length > 1;
  if (!hasSeveral && !ladders[0]?.ranks.length) return <NoRanksScreen />;

  const canOrder = isOwner && (isOrdering || ladders.some(({ ranks }) => ranks.length > 1));
  const orderButton = canOrder && (
    <Button
      kind={isOrdering ? 'primary' : 'quiet'}
      label={t(isOrdering ? 'common.done' : 'belts.order.start')}
      onPress={() => setOrdering(!isOrdering)}
    />
  );
  const ownersMode = isOrdering ? 'order' : 'edit';
  return (
    <Screen title={t('belts.title')} subtitle={t('belts.lowestFirst')} back="/club" actions={orderButton}>
      {ladders.map((ladder) => (
        <LadderSection
          key={ladder.programme.id}
          {...ladder}
          isNamed={hasSeveral}
          mode={isOwner ? ownersMode : 'read'}
        />
      ))}
      {!isOrdering && (
        <Button kind="secondary" label={t('grading.open')} onPress={() => router.push('/students/grading')} />
      )}
      {!isOwner && (
        <Text variant="small" tone="muted">
          {t('settings.ownerChanges')}
        </Text>
      )}
      {isOwner && !isOrdering && (
        <Button
          kind="secondary"
          label={t(hasSeveral ? 'belts.programme.add' : 'belts.programme.addSecond')}
          onPress={() => router.push('/club/programmes/new')}
        />
      )}
    </Screen>
  );
}
