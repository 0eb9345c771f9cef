import { recurrenceFrom } from '@rollbook/client/series/queries';
import { previewOf } from '@rollbook/core/series/form';
import { weekdaysFrom } from '@rollbook/core/series/recurrence';
import type { Session } from '@rollbook/core/tables/tables';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';
import { Fact } from '../../ui/lists/fact';
import { useClubQuery } from '../club';

/** "Every week on Monday, Wednesday, until 3 February 2027", or nothing for a single session. */
export function RepeatSummary({ session }: { session: Pick<Session, 'id'> }): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const recurrence = useClubQuery(recurrenceFrom, session.id);
  if (!recurrence) return null;
  const { rule, interval, weekdays, weekStart } = recurrence;
  const days = weekdaysFrom(weekStart).flatMap((day) => (weekdays.includes(day) ? format.weekday(day, 'long') : []));
  const rhythm = t(`series.summary.${rule}`, { count: interval, days: format.list(days) });
  const last = previewOf(recurrence)?.end?.last;
  const value = last ? t('series.summary.until', { rhythm, last: format.day(last, 'long') }) : rhythm;
  return <Fact icon={Repeat} label={t('series.summary.label')} value={value} />;
}
