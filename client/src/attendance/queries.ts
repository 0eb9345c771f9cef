import type { Session, Student } from '@rollbook/core/tables/tables';
import type { Reader } from '../store/reader';

export type RollStudent = Pick<Student, 'id' | 'firstName' | 'lastName'>;

export interface RollVisitor {
  markId: string;
  name: string;
  contact: string | null;
}

export interface Roll {
  session: Session;
  /** Everyone active, and archived students who attended. In no order. */
  students: RollStudent[];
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
    `SELECT id, firstName, lastName FROM students
     WHERE status = 'active' OR id IN (SELECT studentId FROM attendance WHERE sessionId = ?)`,
    [sessionId],
  );
  const visitors = await visitorsAt(db, sessionId);
  const presentIds = marks.map(({ studentId }) => studentId);
  return { session, students, presentIds, visitors, count: marks.length + visitors.length };
}

/** In the order that they were added. */
export const visitorsAt = (db: Reader, sessionId: string): Promise<RollVisitor[]> =>
  db.query<RollVisitor>(
    `SELECT attendance.id AS markId, coalesce(name, visitorName) AS name, coalesce(contact, visitorContact) AS contact
     FROM attendance LEFT JOIN visitors ON visitors.id = visitorId
     WHERE sessionId = ? AND isVisitor ORDER BY markedAt, attendance.id`,
    [sessionId],
  );
