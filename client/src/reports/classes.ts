import { averageOf } from '@rollbook/core/reports/attendance';
import { clockRange, type Period, type Time, type Weekday } from '@rollbook/core/time/days';
import type { Reader } from '../store/reader';
import { HELD_IN } from './queries';

/** The trainings that share a weekday, a start and a title, whether or not a series made them. */
export interface WeeklyClass {
  weekday: Weekday;
  time: Time;
  title: string;
  /** Participants per held session. */
  average: number;
}

export async function busiestClasses(db: Reader, period: Period): Promise<WeeklyClass[]> {
  const rows = await db.query<Omit<WeeklyClass, 'average'> & { sessions: number; participants: number }>(
    `SELECT (strftime('%w', startsAt) + 6) % 7 + 1 AS weekday, substr(startsAt, 12) AS time, title, count(*) AS sessions,
       sum((SELECT count(*) FROM attendance WHERE sessionId = sessions.id)) AS participants
     FROM sessions WHERE ${HELD_IN} AND kind = 'training' GROUP BY 1, 2, 3 ORDER BY 1, 2, 3`,
    clockRange(period),
  );
  return rows
    .map(({ sessions, participants, ...slot }) => ({ ...slot, average: averageOf(participants, sessions) }))
    .sort((a, b) => b.average - a.average);
}
