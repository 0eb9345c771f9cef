import { joinBySession } from '@rollbook/client/attendance/actions';
import type { Roll } from '@rollbook/client/attendance/queries';
import { fullName } from '@rollbook/core/students/names';
import { dayOf } from '@rollbook/core/time/days';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';
import { Banner } from '../../ui/feedback/banner';
import { useUndoable } from '../../ui/feedback/use-undoable';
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
  const undoable = useUndoable();
  const day = dayOf(session.startsAt);
  const early = students.filter(({ id, joinedOn }) => ticked.has(id) && joinedOn > day);
  const [first] = early;
  if (!first) return null;
  const words = { count: early.length, name: fullName(first), day: format.day(day, 'short') };

  const earlyIds = early.map(({ id }) => id);
  const moveBack = (): Promise<void> =>
    undoable(() => joinBySession(store, session.id, earlyIds), t('attendance.movedBack', words));

  return (
    <Banner
      message={t('attendance.joinedLater', words)}
      action={{ label: t('attendance.moveBack'), onPress: moveBack }}
    />
  );
}
