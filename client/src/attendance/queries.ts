import type { Session, Student, Visitor } from '@rollbook/core/tables/tables';
import { IN_LIST, list, type Reader } from '../store/reader';

export type RollStudent = Pick<Student, 'id' | 'firstName' | 'lastName' | 'joinedOn'>;

export interface RollVisitor {
  markId: string;
  name: string;
  contact: string | null;
}

export interface Roll {
  session: Session;
  /** Everyone active, and archived students who attended. In no order. */
  students: RollStudent[];
  /** The groups that the roll lists. With none, it lists everyone. */
  groupNames: string[];
  /** Who is listed without a search: the invited, and anyone marked. */
  listedIds: string[];
  presentIds: string[];
  visitors: RollVisitor[];
  count: number;
}

/** Null once the session has been deleted. */
export async function rollOf(db: Reader, sessionId: string): Promise<Roll | null> {
  const session = await db.find('sessions', sessionId);
  if (!session) return null;
  const marks = await db.query<{ studentId: string }>(
    'SELECT studentId FROM attendance WHERE sessionId = ? AND studentId IS NOT NULL',
    [sessionId],
  );
  const students = await db.query<RollStudent>(
    `SELECT id, firstName, lastName, joinedOn FROM students
     WHERE status = 'active' OR id IN (SELECT studentId FROM attendance WHERE sessionId = ?)`,
    [sessionId],
  );
  const visitors = await visitorsAt(db, sessionId);
  const presentIds = marks.map(({ studentId }) => studentId);
  const groupNames = await invitedGroupNames(db, session);
  const invited =
    groupNames.length === 0
      ? students
      : await db.query<{ id: string }>(
          `SELECT students.id FROM studentGroups JOIN students ON students.id = studentId
           WHERE groupId ${IN_LIST} AND status = 'active'`,
          [list(session.groupIds)],
        );
  const listedIds = [...new Set([...invited.map(({ id }) => id), ...presentIds])];
  return { session, students, groupNames, listedIds, presentIds, visitors, count: marks.length + visitors.length };
}

/** A session may still name a group that has been deleted, which invites nobody. */
export const invitedGroupNames = async (db: Reader, { groupIds }: Session): Promise<string[]> =>
  (await db.rows('groups', `WHERE id ${IN_LIST} ORDER BY name`, [list(groupIds)])).map(({ name }) => name);

export const knownVisitors = (db: Reader): Promise<Visitor[]> => db.rows('visitors', 'ORDER BY id');

/** In the order that they were added. */
export const visitorsAt = (db: Reader, sessionId: string): Promise<RollVisitor[]> =>
  db.query<RollVisitor>(
    `SELECT attendance.id AS markId, coalesce(name, visitorName) AS name, coalesce(contact, visitorContact) AS contact
     FROM attendance LEFT JOIN visitors ON visitors.id = visitorId
     WHERE sessionId = ? AND isVisitor ORDER BY markedAt, attendance.id`,
    [sessionId],
  );
