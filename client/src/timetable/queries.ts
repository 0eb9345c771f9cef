import { horizonOf, turnsOf } from '@rollbook/core/series/lineage';
import type { Day } from '@rollbook/core/time/days';
import type { Timetable } from '@rollbook/core/timetable/document';
import { timetableOf } from '@rollbook/core/timetable/standing-classes';
import { comingClosures } from '../closures/queries';
import { letterheadOf } from '../documents/letterhead';
import { touchedFrom } from '../series/following';
import { lineageOf, listLineages } from '../series/queries';
import type { Reader } from '../store/reader';

export const hasSeries = async (db: Reader): Promise<boolean> =>
  (await db.value('SELECT id FROM series LIMIT 1')) !== null;

export async function readTimetable(db: Reader): Promise<Timetable> {
  const lineages = [...(await listLineages(db)).values()];
  return {
    letterhead: await letterheadOf(db),
    week: timetableOf(lineages, await db.today(), (await db.club()).weekStart),
    closures: await comingClosures(db),
  };
}

/** What a change to a class from some day on would reach. */
export interface Reach {
  /** The first session that it reaches. */
  sessionId: string;
  first: Day;
  /** The last session before it, if there is one. */
  previous: Day | null;
  /** The sessions in the calendar from the first on. */
  count: number;
  /** Those of them that have attendance, and so stay. */
  marked: number;
}

/** Null if the calendar holds no session of the class from that day on. */
export async function reachFrom(db: Reader, lineageId: string, day: Day): Promise<Reach | null> {
  const turns = new Set(turnsOf(await lineageOf(db, lineageId), horizonOf(await db.today())).map((turn) => turn.day));
  const sessions = await db.query<{ id: string; plannedFor: Day }>(
    'SELECT id, plannedFor FROM sessions WHERE lineageId = ? ORDER BY plannedFor',
    [lineageId],
  );
  const index = sessions.findIndex(({ plannedFor }) => plannedFor >= day && turns.has(plannedFor));
  const first = sessions[index];
  if (!first) return null;
  return {
    sessionId: first.id,
    first: first.plannedFor,
    previous: sessions[index - 1]?.plannedFor ?? null,
    count: sessions.length - index,
    marked: (await touchedFrom(db, lineageId, first.plannedFor)).filter(({ hasMarks }) => hasMarks).length,
  };
}
