import { compare } from '../lists';
import type { Closure, Session } from '../tables/tables';
import { type Day, dayOf, isWithin, type Period } from '../time/days';

type ClosedDays = Pick<Closure, 'startDate' | 'endDate'>;
type Closable = Pick<Session, 'startsAt' | 'status' | 'closureId'>;

export const periodOf = ({ startDate, endDate }: ClosedDays): Period => ({ from: startDate, to: endDate });

/** Where closures overlap, every device names the same one. */
export const closureOn = (closures: readonly Closure[], day: Day): Closure | undefined =>
  closures.filter((closure) => isWithin(day, periodOf(closure))).sort((a, b) => compare(a.id, b.id))[0];

export const isCancelledByClosure = ({ status, closureId }: Omit<Closable, 'startsAt'>): boolean =>
  status === 'cancelled' && !!closureId;

export const cancellingClosure = (session: Closable, closures: readonly Closure[]): Closure | undefined =>
  isCancelledByClosure(session) ? closureOn(closures, dayOf(session.startsAt)) : undefined;

/**
 * A session as the closures leave it: the same object if they change nothing. One that is held, was cancelled by
 * hand, or was restored in spite of its closure is left alone.
 */
export function underClosures<S extends Closable>(session: S, closures: readonly Closure[]): S {
  const day = dayOf(session.startsAt);
  const closure = closureOn(closures, day);
  if (isCancelledByClosure(session)) return closure ? session : { ...session, status: 'planned', closureId: null };
  if (!closure || session.status !== 'planned') return session;
  const wasRestored = closures.some((own) => own.id === session.closureId && isWithin(day, periodOf(own)));
  return wasRestored ? session : { ...session, status: 'cancelled', closureId: closure.id };
}

/** The first day on which two lists of closures may differ, or undefined if they close the same days. */
export function firstDifference(before: readonly Closure[], after: readonly Closure[]): Day | undefined {
  const onlyIn = (these: readonly Closure[], those: readonly Closure[]): Closure[] =>
    these.filter((a) => !those.some((b) => a.id === b.id && a.startDate === b.startDate && a.endDate === b.endDate));
  return [...onlyIn(before, after), ...onlyIn(after, before)].map(({ startDate }) => startDate).sort()[0];
}
