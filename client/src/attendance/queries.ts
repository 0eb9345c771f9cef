import type { Session, Visitor } from '@rollbook/core/tables/tables';
import { IN_LIST, list, type Reader } from '../store/reader';

/** A session's id, or a class that nobody planned, which exists only while someone is marked. */
export type RollTarget = string | Session;

export const idOfTarget = (target: RollTarget): string => (typeof target === 'string' ? target : target.id);

export interface RollVisitor {
  markId: string;
  name: string;
  contact: string | null;
}

/** What a tick changes, and so all that it reads again. */
export interface Roll {
  session: Session;
  presentIds: string[];
  visitors: RollVisitor[];
  count: number;
}

/** Null once the session has been deleted. */
export async function rollOf(db: Reader, target: RollTarget): Promise<Roll | null> {
  const session = (await db.find('sessions', idOfTarget(target))) ?? target;
  if (typeof session === 'string') return null;
  const marks = await db.query<{ studentId: string }>(
    'SELECT studentId FROM attendance WHERE sessionId = ? AND studentId IS NOT NULL',
    [session.id],
  );
  const visitors = await visitorsAt(db, session.id);
  const presentIds = marks.map(({ studentId }) => studentId);
  return { session, presentIds, visitors, count: marks.length + visitors.length };
}

/** A session may still name a group that has been deleted, which invites nobody. */
export const invitedGroupNames = async (db: Reader, { groupIds }: Pick<Session, 'groupIds'>): Promise<string[]> =>
  (await db.rows('groups', `WHERE id ${IN_LIST} ORDER BY name`, [list(groupIds)])).map(({ name }) => name);

/** Those who have become students are found as students. */
export const knownVisitors = (db: Reader): Promise<Visitor[]> =>
  db.rows('visitors', 'WHERE studentId IS NULL ORDER BY id');

/** In the order that they were added. */
export const visitorsAt = (db: Reader, sessionId: string): Promise<RollVisitor[]> =>
  db.query<RollVisitor>(
    `SELECT attendance.id AS markId, coalesce(name, visitorName) AS name, coalesce(contact, visitorContact) AS contact
     FROM attendance LEFT JOIN visitors ON visitors.id = visitorId
     WHERE sessionId = ? AND isVisitor ORDER BY markedAt, attendance.id`,
    [sessionId],
  );
