import type { SessionDetail } from '@rollbook/client/sessions/queries';
import { dayOf } from '@rollbook/core/time/days';
import Award from 'lucide-react-native/icons/award';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import UserRound from 'lucide-react-native/icons/user-round';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';
import { Section } from '../../ui/layout/section';
import { Fact } from '../../ui/lists/fact';
import { RepeatSummary } from './repeat-summary';

export function SessionFacts({
  detail: { session, groupNames, programmeName },
}: {
  detail: SessionDetail;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Section>
      <Fact icon={CalendarDays} label={t('sessions.fields.day')} value={format.day(dayOf(session.startsAt), 'full')} />
      <Fact icon={Clock} label={t('sessions.fields.time')} value={format.span(session)} />
      <RepeatSummary session={session} />
      {session.location && <Fact icon={MapPin} label={t('sessions.fields.location')} value={session.location} />}
      {session.taughtBy && <Fact icon={UserRound} label={t('timetable.taughtBy')} value={session.taughtBy} />}
      {groupNames.length > 0 && (
        <Fact icon={UsersRound} label={t('sessions.invited')} value={format.list(groupNames)} />
      )}
      {programmeName && <Fact icon={Award} label={t('sessions.programme')} value={programmeName} />}
      {session.notes && <Fact icon={NotebookPen} label={t('sessions.fields.notes')} value={session.notes} />}
    </Section>
  );
}
