import { cancellingClosure, underClosures } from '@rollbook/core/closures/rule';
import type { Closure } from '@rollbook/core/tables/tables';
import { ALL_TIME, clockRange, type Period } from '@rollbook/core/time/days';
import type { Reader } from '../store/reader';

/** The closures that touch a period, earliest first. */
export const closuresIn = (db: Reader, { from, to }: Period): Promise<Closure[]> =>
  db.rows('closures', 'WHERE endDate >= ? AND startDate <= ? ORDER BY startDate, id', [from, to]);

/** Those that are not over yet. */
export const comingClosures = async (db: Reader): Promise<Closure[]> =>
  closuresIn(db, { from: await db.today(), to: ALL_TIME.to });

export const findClosure = (db: Reader, id: string): Promise<Closure | null> => db.find('closures', id);

export async function closureOfSession(db: Reader, sessionId: string): Promise<Closure | null> {
  const session = await db.find('sessions', sessionId);
  return (session && cancellingClosure(session, await db.rows('closures'))) ?? null;
}

/** What closing a period would mean for its sessions. `id` names the closure if it exists already. */
export async function closureEffect(db: Reader, period: Period, id = ''): Promise<{ cancelled: number; held: number }> {
  const closure = { id, startDate: period.from, endDate: period.to, reason: null };
  const sessions = await db.rows(
    'sessions',
    "WHERE startsAt BETWEEN ? AND ? AND (status <> 'cancelled' OR closureId = ?)",
    [...clockRange(period), id],
  );
  const statuses = sessions.map((session) => underClosures(session, [closure]).status);
  return {
    cancelled: statuses.filter((status) => status === 'cancelled').length,
    held: statuses.filter((status) => status === 'held').length,
  };
}
