import { planSeries, repeatSession } from '@rollbook/client/series/actions';
import { editFollowing } from '@rollbook/client/series/edit-following';
import { sessionInSeries } from '@rollbook/client/series/queries';
import { editSession, planSession } from '@rollbook/client/sessions/actions';
import { likelySession } from '@rollbook/client/sessions/queries';
import { changesTo } from '@rollbook/core/sessions/form';
import { isDay } from '@rollbook/core/time/days';
import { useLocalSearchParams, useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFirstFound } from '../../ui/forms/use-first-found';
import { useGoBack } from '../../ui/layout/use-go-back';
import { useClub, useClubQuery } from '../club';
import { type Plan, SessionEditor } from './session-editor';
import { SessionGone } from './session-gone';

export function NewSessionScreen(): ReactElement | null {
  const { t } = useTranslation();
  const router = useRouter();
  const goBack = useGoBack('/');
  const { store, today } = useClub();
  const { day, repeat } = useLocalSearchParams<{ day?: string; repeat?: string }>();
  const isClass = repeat === 'weekly';
  const likely = useClubQuery(likelySession, day && isDay(day) ? day : today);

  async function plan({ input, repeat }: Plan): Promise<void> {
    if (repeat) {
      await planSeries(store, input, repeat);
      goBack();
    } else {
      router.replace(`/sessions/${(await planSession(store, input)).id}`);
    }
  }

  if (!likely) return null;
  const title = t(isClass ? 'timetable.newClass' : 'sessions.new');
  return <SessionEditor title={title} back="/" initial={likely} mayRepeat isClass={isClass} onSave={plan} />;
}

export function EditSessionScreen(): ReactElement | null {
  const { t } = useTranslation();
  const router = useRouter();
  const { store } = useClub();
  const { id, scope: givenScope } = useLocalSearchParams<{ id: string; scope?: string }>();
  const isClass = givenScope === 'following';
  const back = isClass ? '/timetable' : (`/sessions/${id}` as const);
  const goBack = useGoBack(back);
  const opened = useFirstFound(useClubQuery(sessionInSeries, id));
  if (!opened) return opened === null ? <SessionGone /> : null;
  const { session, recurrence } = opened;

  async function edit({ input, repeat, scope }: Plan): Promise<void> {
    const changes = changesTo(session, input);
    if (scope === 'following') await editFollowing(store, id, changes, repeat);
    else if (repeat) await repeatSession(store, id, input, repeat);
    else await editSession(store, id, changes);
    // A class that has moved to other days has no session left to go back to.
    if (isClass || (await store.read((db) => db.find('sessions', id)))) goBack();
    else router.dismissTo('/');
  }

  return (
    <SessionEditor
      title={t(isClass ? 'timetable.class.changeTitle' : 'sessions.edit')}
      back={back}
      isClass={isClass && !!recurrence}
      initial={session}
      recurrence={recurrence}
      mayRepeat={!!recurrence || (!session.lineageId && session.status === 'planned')}
      onSave={edit}
    />
  );
}
