import type { Promotion } from '@rollbook/core/tables/tables';
import { list, type Reader } from '../store/reader';

export interface Start extends Pick<Promotion, 'id' | 'studentId' | 'date' | 'priorSessionIds'> {
  programmeId: string | null;
  /** Several classes on one day count once. */
  countsDays?: boolean;
}

/** Held sessions attended from each start on, by the start's id. One statement, however many there are. */
export async function countSessions(db: Reader, starts: readonly Start[]): Promise<Map<string, number>> {
  const distinct = new Map(starts.map((start) => [start.id, start]));
  const counts = await db.query<{ id: string; attended: number }>(
    `WITH starts AS MATERIALIZED (
       SELECT value ->> 'id' AS id, value ->> 'studentId' AS studentId, value ->> 'date' AS date,
         value ->> 'programmeId' AS programmeId, value ->> 'priorSessionIds' AS priorSessionIds,
         value ->> 'countsDays' AS countsDays
       FROM json_each(?))
     SELECT starts.id, (
       SELECT count(DISTINCT iif(starts.countsDays, substr(startsAt, 1, 10), sessions.rowid))
       FROM attendance JOIN sessions ON sessions.id = sessionId
       WHERE attendance.studentId = starts.studentId AND status = 'held' AND startsAt >= starts.date
         AND coalesce(sessions.programmeId = starts.programmeId, TRUE)
         AND NOT (substr(startsAt, 1, 10) = starts.date AND instr(starts.priorSessionIds, sessionId))) AS attended
     FROM starts`,
    [list(distinct.values())],
  );
  return new Map(counts.map(({ id, attended }) => [id, attended]));
}
