import {
  cancelSession,
  deleteSession,
  editSession,
  markHeld,
  type NewSession,
  planSession,
  reopenSession,
  restoreSession,
  type SessionChanges,
  undoDeleteSession,
} from '@rollbook/client/sessions/actions';
import type { Session } from '@rollbook/core/tables/tables';
import { addMinutes } from '@rollbook/core/time/days';
import type { Actions, User } from './action';
import { closures } from './closures';

export function aSession(user: User): NewSession {
  const day = user.day(-3, 6);
  return { title: user.text(), startsAt: `${day}T18:00`, endsAt: `${day}T20:00` };
}

export const aChangeTo = (user: User, { startsAt, endsAt }: Session): SessionChanges =>
  user.random.pick<SessionChanges>([
    { title: user.text() },
    { location: user.text() },
    { taughtBy: user.text() },
    { startsAt: addMinutes(startsAt, 90) },
    { endsAt: addMinutes(endsAt, -60) },
    { startsAt: addMinutes(startsAt, 24 * 60), endsAt: addMinutes(endsAt, 24 * 60) },
  ]);

export const sessions: Actions = {
  ...closures,
  planSession: [1, (user) => planSession(user.store, aSession(user))],
  editSession: [
    4,
    async (user) => {
      const session = await user.pick('sessions');
      await editSession(user.store, session.id, aChangeTo(user, session));
    },
  ],
  cancelSession: [2, async (user) => user.keepUndo(cancelSession(user.store, await user.pickId('sessions')))],
  restoreSession: [
    1,
    async (user) => restoreSession(user.store, await user.pickId('sessions', "status = 'cancelled'")),
  ],
  markHeld: [1, async (user) => markHeld(user.store, await user.pickId('sessions'))],
  reopenSession: [1, async (user) => reopenSession(user.store, await user.pickId('sessions', "status = 'held'"))],
  deleteSession: [
    3,
    async (user) => {
      const id = await user.pickId('sessions');
      await deleteSession(user.store, id);
      user.undos.push(() => undoDeleteSession(user.store, id));
    },
  ],
};
