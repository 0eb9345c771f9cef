import type { SessionKind } from '../tables/sessions';
import type { Day } from '../time/days';

/** The held sessions of one kind on one day. A participant is one mark, a visitor's included. */
export interface DayAttendance {
  day: Day;
  kind: SessionKind;
  sessions: number;
  participants: number;
}

export interface AttendanceSum {
  sessions: number;
  participants: number;
  byKind: Record<SessionKind, number>;
  /** Participants per held session, to one decimal. It is 0 when none was held. */
  average: number;
}

export const averageOf = (participants: number, sessions: number): number =>
  sessions && Math.round((participants * 10) / sessions) / 10;

export function sumAttendance(days: readonly DayAttendance[]): AttendanceSum {
  const byKind = { training: 0, seminar: 0, competition: 0, other: 0 };
  let sessions = 0;
  let participants = 0;
  for (const day of days) {
    sessions += day.sessions;
    participants += day.participants;
    byKind[day.kind] += day.participants;
  }
  return { sessions, participants, byKind, average: averageOf(participants, sessions) };
}
