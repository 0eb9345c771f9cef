import { editSession, planSession } from '@rollbook/client/sessions/actions';
import { likelySession, sessionDetail } from '@rollbook/client/sessions/queries';
import { changesTo, type SessionInput } from '@rollbook/core/sessions/form';
import type { Session } from '@rollbook/core/tables/tables';
import { isDay } from '@rollbook/core/time/days';
import { useLocalSearchParams, useRouter } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useGoBack } from '../../ui/layout/use-go-back';
import { useClub, useClubQuery } from '../club';
import { SessionEditor } from './session-editor';
import { SessionGone } from './session-gone';

export function NewSessionScreen(): ReactElement | null {
  const { t } = useTranslation();
  const router = useRouter();
  const { store, today } = useClub();
  const { day } = useLocalSearchParams<{ day?: string }>();
  const likely = useClubQuery(likelySession, day && isDay(day) ? day : today);

  async function plan(input: SessionInput): Promise<void> {
    const { id } = await planSession(store, input);
    router.replace(`/sessions/${id}`);
  }

  return likely ? <SessionEditor title={t('sessions.new')} back="/" initial={likely} onSave={plan} /> : null;
}

export function EditSessionScreen(): ReactElement | null {
  const { t } = useTranslation();
  const { store } = useClub();
  const { id } = useLocalSearchParams<{ id: string }>();
  const goBack = useGoBack(`/sessions/${id}`);
  const detail = useClubQuery(sessionDetail, id);
  // Changes are measured from the session as it was opened, whatever a sync brings meanwhile.
  const [opened, setOpened] = useState<Session>();
  if (detail && !opened) setOpened(detail.session);
  if (!opened) return detail === null ? <SessionGone /> : null;

  const edit = async (input: SessionInput): Promise<void> => {
    await editSession(store, id, changesTo(opened, input));
    goBack();
  };

  return <SessionEditor title={t('sessions.edit')} back={`/sessions/${id}`} initial={opened} onSave={edit} />;
}
