import { previewOf } from '@rollbook/core/series/form';
import { horizonOf, MONTHS_AHEAD } from '@rollbook/core/series/lineage';
import type { Recurrence } from '@rollbook/core/series/recurrence';
import { MOST_SESSIONS_IN_SERIES } from '@rollbook/core/tables/sessions';
import { type Day, yearOf } from '@rollbook/core/time/days';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';
import { Banner } from '../../ui/feedback/banner';
import { useClub } from '../club';

/** "8 sessions, the last on 3 February" */
export function RepeatPreview({ recurrence }: { recurrence: Recurrence }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { today } = useClub();
  const result = previewOf(recurrence);
  if (!result) return <Banner tone="caution" message={t('series.problems.noSessions')} />;

  const { first, end, fullOn } = result;
  const dayText = (day: Day): string => format.day(day, yearOf(day) === yearOf(today) ? 'dayAndMonth' : 'long');
  let preview: string = end
    ? t('series.preview.ending', { count: end.count, last: dayText(end.last) })
    : t('series.preview.endless');
  if (first !== recurrence.startDate) preview = t('series.preview.first', { preview, first: dayText(first) });
  if (!end || end.last > horizonOf(today)) preview = t('series.preview.ahead', { preview, months: MONTHS_AHEAD });
  return (
    <>
      <Banner icon={Repeat} message={preview} />
      {fullOn && (end || fullOn <= horizonOf(horizonOf(today))) && (
        <Banner message={t('series.preview.full', { most: MOST_SESSIONS_IN_SERIES, day: dayText(fullOn) })} />
      )}
    </>
  );
}
