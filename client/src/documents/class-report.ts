import type { ClassReport } from '@rollbook/core/documents/class-report';
import { ranksFromHistory } from '@rollbook/core/promotions/history';
import { standingOf } from '@rollbook/core/sessions/status';
import type { Named } from '@rollbook/core/students/names';
import { dayOf } from '@rollbook/core/time/days';
import { visitorsAt } from '../attendance/queries';
import { listRanks } from '../belts/queries';
import type { Reader } from '../store/reader';
import { letterheadOf } from './letterhead';

const MARKED = 'IN (SELECT studentId FROM attendance WHERE sessionId = ?)';

/** Belts are those held on the day of the class, in its programme if it names one. */
export async function classReport(db: Reader, sessionId: string): Promise<ClassReport> {
  const session = await db.get('sessions', sessionId);
  const students = await db.query<Named & { id: string }>(
    `SELECT id, firstName, lastName FROM students WHERE id ${MARKED} ORDER BY id`,
    [sessionId],
  );
  const history = await db.rows('promotions', `WHERE studentId ${MARKED} AND date <= ?`, [
    sessionId,
    dayOf(session.startsAt),
  ]);
  const ranks = (await listRanks(db)).filter(
    (rank) => !session.programmeId || rank.programmeId === session.programmeId,
  );
  return {
    letterhead: await letterheadOf(db),
    session,
    standing: standingOf(session, await db.clubTime()),
    students: students.map(({ id, ...name }) => ({
      ...name,
      belts: ranksFromHistory(
        history.filter(({ studentId }) => studentId === id),
        ranks,
      ),
    })),
    visitorNames: (await visitorsAt(db, sessionId)).map(({ name }) => name),
  };
}
