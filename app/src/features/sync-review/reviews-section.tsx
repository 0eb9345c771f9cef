import { countNotices, listReviews } from '@rollbook/client/sync/set-aside';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';
import { Section } from '../../ui/layout/section';
import { useDeviceQuery } from '../club';
import { ReviewRow } from './review-row';

const MOST_LISTED = 20;

export function ReviewsSection(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const reviews = useDeviceQuery(listReviews, MOST_LISTED);
  const more = (useDeviceQuery(countNotices) ?? 0) - MOST_LISTED;
  if (!reviews?.length) return null;
  return (
    <Section
      title={t('sync.review.title')}
      note={more > 0 ? t('sync.review.more', { more: format.number(more) }) : t('sync.review.note')}
    >
      {reviews.map((review) => (
        <ReviewRow key={review.notice.id} review={review} />
      ))}
    </Section>
  );
}
