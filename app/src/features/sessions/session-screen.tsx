import { deleteSession, undoDeleteSession } from '@rollbook/client/sessions/actions';
import { sessionDetail } from '@rollbook/client/sessions/queries';
import { dayOf } from '@rollbook/core/time/days';
import { useLocalSearchParams, useRouter } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Clock from 'lucide-react-native/icons/clock';
import ListChecks from 'lucide-react-native/icons/list-checks';
import MapPin from 'lucide-react-native/icons/map-pin';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';
import { Button, IconButton } from '../../ui/buttons';
import { useToast } from '../../ui/feedback/toast';
import { useAttempt } from '../../ui/feedback/use-attempt';
import { Screen } from '../../ui/layout/screen';
import { Section } from '../../ui/layout/section';
import { Row } from '../../ui/layout/stack';
import { useGoBack } from '../../ui/layout/use-go-back';
import { Fact } from '../../ui/lists/fact';
import { Menu } from '../../ui/menu';
import { useClub, useClubQuery } from '../club';
import { Attendees } from './attendees';
import { SessionGone } from './session-gone';
import { KindTag, StandingTag } from './session-tags';
import { useSessionTimes } from './use-session-times';

export function SessionScreen(): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const timesOf = useSessionTimes();
  const router = useRouter();
  const goBack = useGoBack('/');
  const toast = useToast();
  const attempt = useAttempt();
  const { store } = useClub();
  const { id } = useLocalSearchParams<{ id: string }>();
  const detail = useClubQuery(sessionDetail, id);
  if (!detail) return detail === null ? <SessionGone /> : null;
  const { session, standing } = detail;

  async function remove(): Promise<void> {
    await deleteSession(store, id);
    goBack();
    toast(t('sessions.deleted', { title: session.title }), {
      label: t('common.undo'),
      onPress: () => attempt(() => undoDeleteSession(store, id)),
    });
  }

  const actions = (
    <>
      <IconButton label={t('common.edit')} icon={Pencil} onPress={() => router.push(`/sessions/${id}/edit`)} />
      <Menu
        label={t('common.more')}
        items={[{ label: t('sessions.delete'), icon: Trash, danger: true, onPress: () => attempt(remove) }]}
      />
    </>
  );
  const footer = (
    <Button
      label={t('sessions.takeAttendance')}
      icon={ListChecks}
      onPress={() => router.push(`/sessions/${id}/roll`)}
    />
  );

  return (
    <Screen title={session.title} back="/" actions={actions} footer={footer}>
      <Row wrap>
        <KindTag kind={session.kind} />
        <StandingTag standing={standing} />
      </Row>
      <Section>
        <Fact
          icon={CalendarDays}
          label={t('sessions.fields.day')}
          value={format.day(dayOf(session.startsAt), 'full')}
        />
        <Fact icon={Clock} label={t('sessions.fields.time')} value={timesOf(session)} />
        {session.location && <Fact icon={MapPin} label={t('sessions.fields.location')} value={session.location} />}
        {session.notes && <Fact icon={NotebookPen} label={t('sessions.fields.notes')} value={session.notes} />}
      </Section>
      <Attendees detail={detail} />
    </Screen>
  );
}
