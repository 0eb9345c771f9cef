import { RuleError } from '@rollbook/core/problems';
import { type Lineage, seriesInForce, type Turn, turnOn, turnsOf } from '@rollbook/core/series/lineage';
import { firstRecurringDay, type Recurrence, recurringDays } from '@rollbook/core/series/recurrence';
import type { Session } from '@rollbook/core/tables/tables';
import { addDays, type Day } from '@rollbook/core/time/days';
import type { Editor } from '../store/editor';
import type { Reader } from '../store/reader';
import { TOUCHED_FROM } from './derive';
import { lineageOf } from './queries';

// What editing and deleting "this and following" share.

export interface Place {
  session: Session;
  lineage: Lineage;
  turn: Turn;
}

export async function placeOf(db: Reader, sessionId: string): Promise<Place> {
  const session = await db.get('sessions', sessionId);
  const lineage = session.lineageId ? await lineageOf(db, session.lineageId) : [];
  const turn = session.plannedFor && turnOn(lineage, session.plannedFor);
  if (!turn) throw new RuleError('noLongerRepeats');
  return { session, lineage, turn };
}

/** No series is saved empty. */
export function requireFirstDay(recurrence: Recurrence): Day {
  const first = firstRecurringDay(recurrence);
  if (!first) throw new RuleError('noSessions', 'endDate');
  return first;
}

/** Ends every series but the spared ones before a day, and deletes those that this leaves with no session. */
export async function endBefore(db: Editor, lineage: Lineage, day: Day, spared: readonly string[] = []): Promise<void> {
  const lastDays = new Map(turnsOf(lineage, addDays(day, -1)).map((turn) => [turn.series.id, turn.day]));
  const patches = seriesInForce(lineage).flatMap((series) => {
    const endDate = lastDays.get(series.id);
    return endDate && goesOnAfter(series, endDate) ? { id: series.id, endDate, count: null } : [];
  });
  await db.updateAll('series', patches);
  await db.remove(
    'series',
    lineage.flatMap(({ id }) => (lastDays.has(id) || spared.includes(id) ? [] : id)),
  );
}

function goesOnAfter(recurrence: Recurrence, last: Day): boolean {
  for (const day of recurringDays(recurrence)) if (day > last) return true;
  return false;
}

/** The sessions from a day on that are real rows, and so do not follow their series by themselves. */
export async function touchedFrom(
  db: Reader,
  lineageId: string,
  day: Day,
): Promise<{ session: Session; hasMarks: boolean }[]> {
  const sessions = await db.rows('sessions', TOUCHED_FROM, [lineageId, day]);
  const marked = await db.query<{ id: string }>(
    `SELECT id FROM sessions ${TOUCHED_FROM} AND EXISTS (SELECT 1 FROM attendance WHERE sessionId = sessions.id)`,
    [lineageId, day],
  );
  const markedIds = new Set(marked.map(({ id }) => id));
  return sessions.map((session) => ({ session, hasMarks: markedIds.has(session.id) }));
}
