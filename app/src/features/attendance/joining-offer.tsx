import { joinBySession } from '@rollbook/client/attendance/actions';
import type { RollStudent } from '@rollbook/client/attendance/roster';
import { fullName } from '@rollbook/core/students/names';
import type { Session } from '@rollbook/core/tables/tables';
import { dayOf } from '@rollbook/core/time/days';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';
import { Banner } from '../../ui/feedback/banner';
import { useUndoable } from '../../ui/feedback/use-undoable';
import { useClub } from '../club';
import type { Ticks } from './use-ticks';

interface Props {
  session: Session;
  students: readonly RollStudent[];
  ticked: Ticks['ticked'];
}

/** One offer for all who are marked before their joining date, so that filling in an old roll is never interrupted. */
export function JoiningOffer({ session, students, ticked }: Props): ReactElement | null {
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
