import { regularsOf, SESSIONS_LOOKED_AT } from '@rollbook/core/sessions/regulars';
import type { Session } from '@rollbook/core/tables/tables';
import { type Day, dayOf } from '@rollbook/core/time/days';
import { IN_LIST, list, type Reader } from '../store/reader';

/** Who usually comes to a class. Archived students are left out. */
export interface ClassHistory {
  regularIds: string[];
  /** The latest of its recent rolls with a student on it. */
  lastTime: { day: Day; studentIds: string[] } | null;
}

/** A class is a series on one weekday, on which a moved session stays. Outside a series it is a title. */
export async function classHistory(db: Reader, session: Session): Promise<ClassHistory> {
  const [sameClass, params] = session.lineageId
    ? ["lineageId = ? AND strftime('%w', plannedFor) = strftime('%w', ?)", [session.lineageId, session.plannedFor]]
    : ['title = ? COLLATE NOCASE', [session.title]];
  const held = await db.query<Pick<Session, 'id' | 'startsAt'>>(
    `SELECT id, startsAt FROM sessions WHERE ${sameClass} AND status = 'held' AND startsAt < ?
     ORDER BY startsAt DESC LIMIT ${SESSIONS_LOOKED_AT}`,
    [...params, session.startsAt],
  );
  const marks = await db.query<{ sessionId: string; studentId: string }>(
    `SELECT sessionId, studentId FROM attendance JOIN students ON students.id = studentId
     WHERE sessionId ${IN_LIST} AND status = 'active'`,
    [list(held.map(({ id }) => id))],
  );
  const rolls = held.map(({ id, startsAt }) => ({
    day: dayOf(startsAt),
    studentIds: marks.filter(({ sessionId }) => sessionId === id).map(({ studentId }) => studentId),
  }));
  return {
    regularIds: regularsOf(rolls.map(({ studentIds }) => studentIds)),
    lastTime: rolls.find(({ studentIds }) => studentIds.length > 0) ?? null,
  };
}
