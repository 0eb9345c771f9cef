import { joinBySession } from '@rollbook/client/attendance/actions';
import type { Roll } from '@rollbook/client/attendance/queries';
import { fullName } from '@rollbook/core/students/names';
import { dayOf } from '@rollbook/core/time/days';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';
import { Banner } from '../../ui/feedback/banner';
import { useToast } from '../../ui/feedback/toast';
import { useAttempt } from '../../ui/feedback/use-attempt';
import { useClub } from '../club';
import type { Ticks } from './use-ticks';

/** One offer for all who are marked before their joining date, so that filling in an old roll is never interrupted. */
export function JoiningOffer({
  roll: { session, students },
  ticked,
}: {
  roll: Roll;
  ticked: Ticks['ticked'];
}): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const { store } = useClub();
  const toast = useToast();
  const attempt = useAttempt();
  const day = dayOf(session.startsAt);
  const early = students.filter(({ id, joinedOn }) => ticked.has(id) && joinedOn > day);
  const [first] = early;
  if (!first) return null;
  const words = { count: early.length, name: fullName(first), day: format.day(day, 'short') };

  async function moveBack(): Promise<void> {
    const undo = await joinBySession(
      store,
      session.id,
      early.map(({ id }) => id),
    );
    toast(t('attendance.movedBack', words), { label: t('common.undo'), onPress: () => attempt(undo) });
  }

  return (
    <Banner
      message={t('attendance.joinedLater', words)}
      action={{ label: t('attendance.moveBack'), onPress: () => attempt(moveBack) }}
    />
  );
}
