import type { HeldRank } from '@rollbook/core/promotions/history';
import { useTranslation } from 'react-i18next';

/** "Blue, 2 stripes". */
export function useRankName(): (held: HeldRank | undefined) => string {
  const { t } = useTranslation();
  return (held) =>
    held ? t('promotions.rank', { name: held.rank.name, count: held.stripes }) : t('promotions.noBelt');
}
