import { foldText, fullName, type Named } from '@rollbook/core/students/names';
import type { Mark, Payment, Session, Student } from '@rollbook/core/tables/tables';
import { dayOf } from '@rollbook/core/time/days';
import { recentSince, type VisitorDetails } from '@rollbook/core/visitors/joining';
import type { Reader } from '../store/reader';
import { NOT_MERGED } from '../students/merged';
import { visitorIdOf } from './nameless';

/** Selects the marks that hold a visitor's name and no visitor. */
export const NAME_ONLY = 'isVisitor AND visitorId IS NULL';

export type Visit = Pick<Session, 'id' | 'title' | 'startsAt'>;

export interface ListedVisitor extends VisitorDetails {
  id: string;
  /** Latest first, as are the payments. A cancelled session is no visit. */
  visits: Visit[];
  payments: Payment[];
  /** A student of the same name, who may be the same person. */
  namesakeId: string | null;
}

const latestOf = ({ visits, payments }: ListedVisitor): string => {
  const [visited, paid] = [visits[0]?.startsAt ?? '', payments[0]?.paidOn ?? ''];
  return visited && dayOf(visited) >= paid ? visited : paid;
};

/** Those who have not become students, whoever came or paid last first. */
export async function listVisitors(db: Reader): Promise<ListedVisitor[]> {
  const students = await db.query<Named & Pick<Student, 'id'>>(
    `SELECT id, firstName, lastName FROM students WHERE ${NOT_MERGED}`,
  );
  const studentIds = new Map(students.map((student) => [foldText(fullName(student)), student.id]));
  const byId = new Map<string, ListedVisitor>();
  const add = (id: string, name: string, contact: string | null): void => {
    byId.set(id, { id, name, contact, visits: [], payments: [], namesakeId: studentIds.get(foldText(name)) ?? null });
  };
  for (const { id, name, contact } of await db.rows('visitors', 'WHERE studentId IS NULL')) add(id, name, contact);

  const marks = await db.query<
    Visit & Pick<Session, 'status'> & Pick<Mark, 'visitorId' | 'visitorName' | 'visitorContact'>
  >(
    `SELECT sessions.id, title, startsAt, status, visitorId, visitorName, visitorContact
     FROM attendance CROSS JOIN sessions ON sessions.id = sessionId WHERE isVisitor ORDER BY startsAt DESC`,
  );
  for (const { id, title, startsAt, status, ...mark } of marks) {
    const visitorId = visitorIdOf(db, mark);
    if (!mark.visitorId && !byId.has(visitorId)) add(visitorId, mark.visitorName as string, mark.visitorContact);
    const visits = byId.get(visitorId)?.visits;
    if (status !== 'cancelled' && !visits?.some((visit) => visit.id === id)) visits?.push({ id, title, startsAt });
  }
  for (const payment of await db.rows('payments', 'WHERE visitorId IS NOT NULL ORDER BY paidOn DESC, id'))
    byId.get(payment.visitorId as string)?.payments.push(payment);
  return [...byId.values()].sort((a, b) => latestOf(b).localeCompare(latestOf(a)) || a.name.localeCompare(b.name));
}

/** How many of the listed visitors came in the last month. Null if nobody is listed at all. */
export async function countRecentVisitors(db: Reader): Promise<number | null> {
  const hasAny = await db.value<number>(
    `SELECT EXISTS (SELECT 1 FROM visitors WHERE studentId IS NULL) OR EXISTS (SELECT 1 FROM attendance WHERE ${NAME_ONLY})`,
  );
  if (!hasAny) return null;
  const marks = await db.query<Pick<Mark, 'visitorId' | 'visitorName' | 'visitorContact'>>(
    `SELECT visitorId, visitorName, visitorContact FROM attendance CROSS JOIN sessions ON sessions.id = sessionId
     WHERE isVisitor AND startsAt >= ? AND status <> 'cancelled'
       AND (visitorId IS NULL OR EXISTS (SELECT 1 FROM visitors WHERE id = visitorId AND visitors.studentId IS NULL))`,
    [recentSince(await db.today())],
  );
  return new Set(marks.map((mark) => visitorIdOf(db, mark))).size;
}

/** Null once they have joined or been deleted. */
export const findVisitor = async (db: Reader, id: string): Promise<ListedVisitor | null> =>
  (await listVisitors(db)).find((visitor) => visitor.id === id) ?? null;
