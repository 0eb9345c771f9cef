import { listMissedRankIds } from '@rollbook/client/belts/queries';
import { restoreMissedRanks } from '@rollbook/client/belts/ranks';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../ui/feedback/banner';
import { useAttempt } from '../../ui/feedback/use-attempt';
import { useClub, useClubQuery } from '../club';

export function MissedRanksBanner(): ReactNode {
  const { t } = useTranslation();
  const { store, role } = useClub();
  const attempt = useAttempt();
  const count = useClubQuery(listMissedRankIds)?.length;
  if (!count || role !== 'owner') return null;
  const restore = { label: t('belts.missed.restore'), onPress: () => attempt(() => restoreMissedRanks(store)) };
  return <Banner tone="caution" message={t('belts.missed.message', { count })} action={restore} />;
}
