import { groupBy } from '@rollbook/core/lists';
import { type Lineage, repeatFrom, turnOn } from '@rollbook/core/series/lineage';
import type { Recurrence } from '@rollbook/core/series/recurrence';
import type { Session } from '@rollbook/core/tables/tables';
import type { Reader } from '../store/reader';

/** Every lineage, by its id. */
export async function listLineages(db: Reader): Promise<Map<string, Lineage>> {
  const all = await db.rows('series');
  if (all.length === 0) return new Map();
  const pending = await db.query<{ id: string }>("SELECT id FROM pending WHERE tableName = 'series'");
  const unsent = new Set(pending.map(({ id }) => id));
  const known = all.map((series) => (unsent.has(series.id) ? { ...series, updatedAt: null } : series));
  return groupBy(known, ({ lineageId }) => lineageId);
}

export const lineageOf = async (db: Reader, lineageId: string): Promise<Lineage> =>
  (await listLineages(db)).get(lineageId) ?? [];

/** How a session's class goes on from it. Null for a single session, and for one that its series has left behind. */
export async function recurrenceFrom(db: Reader, sessionId: string): Promise<Recurrence | null> {
  const session = await db.find('sessions', sessionId);
  if (!session?.lineageId || !session.plannedFor) return null;
  const lineage = await lineageOf(db, session.lineageId);
  const turn = turnOn(lineage, session.plannedFor);
  return turn ? { ...repeatFrom(lineage, turn), startDate: turn.day, weekStart: turn.series.weekStart } : null;
}

export interface SessionInSeries {
  session: Session;
  recurrence: Recurrence | null;
}

/** Null once the session has been deleted. */
export async function sessionInSeries(db: Reader, id: string): Promise<SessionInSeries | null> {
  const session = await db.find('sessions', id);
  return session && { session, recurrence: await recurrenceFrom(db, id) };
}
