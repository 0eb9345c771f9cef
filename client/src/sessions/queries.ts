import { cancellingClosure } from '@rollbook/core/closures/rule';
import type { SessionInput } from '@rollbook/core/sessions/form';
import { type Standing, standingOf } from '@rollbook/core/sessions/status';
import { likelySpan } from '@rollbook/core/sessions/times';
import type { Named } from '@rollbook/core/students/names';
import type { Session } from '@rollbook/core/tables/tables';
import { addDays, clockRange, type Day, dayOf, type Period, timeOf, weekdayOf } from '@rollbook/core/time/days';
import { invitedGroupNames, type RollVisitor, visitorsAt } from '../attendance/queries';
import { closuresIn } from '../closures/queries';
import type { Reader } from '../store/reader';

export interface SessionSummary
  extends Pick<Session, 'id' | 'title' | 'kind' | 'startsAt' | 'endsAt' | 'location' | 'status'> {
  standing: Standing;
  /** Everyone marked, visitors included. A cancelled session keeps its marks. */
  count: number;
  /** The reason of the closure that cancelled it. */
  closedFor: string | null;
}

export interface SessionDetail {
  session: Session;
  standing: Standing;
  groupNames: string[];
  /** A club with one programme never sees the word. */
  programmeName: string | null;
  count: number;
  students: (Named & { id: string })[];
  visitors: RollVisitor[];
}

/** The sessions that start in a period, earliest first. */
export async function sessionsIn(db: Reader, period: Period): Promise<SessionSummary[]> {
  const now = await db.clubTime();
  const sessions = await db.json<(Omit<SessionSummary, 'standing' | 'closedFor'> & Pick<Session, 'closureId'>)[]>(
    `SELECT json_group_array(json_object('id', id, 'title', title, 'kind', kind, 'startsAt', startsAt, 'endsAt', endsAt,
       'location', location, 'status', status, 'closureId', closureId,
       'count', (SELECT count(*) FROM attendance WHERE sessionId = listed.id)))
     FROM (SELECT * FROM sessions WHERE startsAt BETWEEN ? AND ? ORDER BY startsAt, title, id) AS listed`,
    clockRange(period),
  );
  const closures = await closuresIn(db, period);
  return sessions.map((session) => ({
    ...session,
    standing: standingOf(session, now),
    closedFor: cancellingClosure(session, closures)?.reason ?? null,
  }));
}

export const hasSessions = async (db: Reader): Promise<boolean> =>
  (await db.value('SELECT id FROM sessions LIMIT 1')) !== null;

export const countMarks = async (db: Reader, sessionId: string): Promise<number> =>
  (await db.value<number>('SELECT count(*) FROM attendance WHERE sessionId = ?', [sessionId])) ?? 0;

/** Null once the session has been deleted. */
export async function sessionDetail(db: Reader, id: string): Promise<SessionDetail | null> {
  const session = await db.find('sessions', id);
  if (!session) return null;
  const students = await db.query<Named & { id: string }>(
    'SELECT students.id AS id, firstName, lastName FROM attendance JOIN students ON students.id = studentId WHERE sessionId = ?',
    [id],
  );
  const visitors = await visitorsAt(db, id);
  return {
    session,
    standing: standingOf(session, await db.clubTime()),
    groupNames: await invitedGroupNames(db, session),
    programmeName: await db.value<string>(
      'SELECT name FROM programmes WHERE id = ? AND (SELECT count(*) FROM programmes) > 1',
      [session.programmeId],
    ),
    count: students.length + visitors.length,
    students,
    visitors,
  };
}

const RECENT_DAYS = 28;

/** What a new session on a day most likely is: the latest training on that weekday, or else one at the usual place. */
export async function likelySession(db: Reader, day: Day): Promise<SessionInput> {
  const recent = await db.rows(
    'sessions',
    "WHERE startsAt BETWEEN ? AND ? AND kind = 'training' AND status <> 'cancelled' ORDER BY startsAt DESC",
    clockRange({ from: addDays(day, -RECENT_DAYS), to: day }),
  );
  const planned = new Set(
    recent.filter(({ startsAt }) => dayOf(startsAt) === day).map(({ startsAt }) => timeOf(startsAt)),
  );
  const usual = recent.find(
    ({ startsAt }) => weekdayOf(dayOf(startsAt)) === weekdayOf(day) && !planned.has(timeOf(startsAt)),
  );
  return {
    title: usual?.title ?? '',
    notes: null,
    kind: 'training',
    location: (usual ?? recent[0])?.location ?? null,
    groupIds: usual?.groupIds ?? [],
    programmeId: usual?.programmeId ?? null,
    taughtBy: usual?.taughtBy ?? null,
    ...likelySpan(day, usual),
  };
}
