import { endsOnLaterDay, type Span } from '@rollbook/core/sessions/times';
import { dayOf, timeOf } from '@rollbook/core/time/days';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';

/** "18:00 – 19:30", with the day of the end when that is a later one. */
export function useSessionTimes(): (span: Span) => string {
  const { t } = useTranslation();
  const format = useFormat();
  return (span) => {
    const [start, end] = [timeOf(span.startsAt), timeOf(span.endsAt)];
    if (!endsOnLaterDay(span)) return format.timeRange(start, end);
    const to = t('sessions.dayAndTime', { day: format.day(dayOf(span.endsAt), 'short'), time: format.time(end) });
    return t('common.range', { from: format.time(start), to });
  };
}
