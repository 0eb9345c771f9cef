import type { SessionSummary } from '@rollbook/client/sessions/queries';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';

interface Words {
  /** The count once it has been held, else how it stands. */
  state: string;
  timeAndPlace: string;
  /** All that a row or a chip shows by colour, icon or text, for a screen reader. */
  spoken: string;
}

export function useSessionWords(session: SessionSummary): Words {
  const { t } = useTranslation();
  const format = useFormat();
  const times = format.span(session);
  const { title, kind, location, standing, count, closedFor } = session;
  const stands = closedFor ? t('timetable.closedFor', { reason: closedFor }) : t(`sessions.standings.${standing}`);
  const state = standing === 'held' ? t('sessions.present', { count }) : stands;
  const timeAndPlace = location ? format.list([times, location]) : times;
  return { state, timeAndPlace, spoken: format.list([title, t(`sessions.kinds.${kind}`), timeAndPlace, state]) };
}
