import { RuleError } from '../problems';
import type { Session } from '../tables/tables';
import type { WallClock } from '../time/days';

export type SessionStatus = Session['status'];
export type StatusChange = 'markHeld' | 'reopen' | 'restore';

/** The status after a change. A change that a colleague has already made is no error. */
export function statusAfter(change: StatusChange, status: SessionStatus, markCount: number): SessionStatus {
  if (change === 'restore') {
    if (status !== 'cancelled') return status;
    return markCount > 0 ? 'held' : 'planned';
  }
  if (status === 'cancelled') throw new RuleError('sessionCancelled');
  if (change === 'markHeld') return 'held';
  if (markCount > 0) throw new RuleError('hasAttendance');
  return 'planned';
}

export const statusAfterMark = (status: SessionStatus): SessionStatus => (status === 'planned' ? 'held' : status);

/** What a screen says of a session. A past session with no roll is never held by itself. */
export type Standing = SessionStatus | 'noRoll';

export const standingOf = (session: Pick<Session, 'status' | 'endsAt'>, now: WallClock): Standing =>
  session.status === 'planned' && session.endsAt < now ? 'noRoll' : session.status;
