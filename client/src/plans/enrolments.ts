import { enrolmentId } from '@rollbook/core/ids';
import { RuleError } from '@rollbook/core/problems';
import type { Enrolment } from '@rollbook/core/tables/tables';
import { laterOf, type Month, monthOf } from '@rollbook/core/time/days';
import type { ClubStore } from '../store/club-store';
import type { Editor } from '../store/editor';
import { IN_LIST, list } from '../store/reader';
import type { Undo } from '../store/undo';

export interface Placing extends Partial<Pick<Enrolment, 'amountMinor' | 'reason'>> {
  planId: string;
  /** This month if left out, so that old history makes no debt. */
  fromMonth?: Month;
  /** Starts those who joined after `fromMonth` in the month in which they joined. */
  notBeforeJoining?: boolean;
}

export const putOnPlan = (store: ClubStore, studentIds: readonly string[], placing: Placing): Promise<Undo> =>
  store.writeWithUndo((db) => enrol(db, studentIds, placing));

/** `fromMonth` is the first month that is not charged: this one if left out. */
export const takeOffPlan = (store: ClubStore, studentId: string, fromMonth?: Month): Promise<Undo> =>
  store.writeWithUndo(async (db) => {
    const month = fromMonth ?? monthOf(await db.today());
    const enrolments = await db.rows('enrolments', 'WHERE studentId = ? ORDER BY fromMonth', [studentId]);
    if (enrolments.findLast((enrolment) => enrolment.fromMonth < month)?.planId) {
      return replaceFrom(db, [{ studentId, fromMonth: month, planId: null }]);
    }
    await db.remove(
      'enrolments',
      enrolments.flatMap(({ id, fromMonth: start }) => (start >= month ? id : [])),
    );
  });

export async function enrol(db: Editor, studentIds: readonly string[], placing: Placing): Promise<void> {
  const { fromMonth = monthOf(await db.today()), notBeforeJoining, ...terms } = placing;
  const plan = await db.get('feePlans', terms.planId);
  const chosen = list(studentIds);
  if (plan.retired) {
    const members = await db.value<number>(
      `SELECT count(DISTINCT studentId) FROM enrolments WHERE planId = ? AND studentId ${IN_LIST}`,
      [plan.id, chosen],
    );
    if (members !== studentIds.length) throw new RuleError('planRetired', 'planId');
  }
  const students = notBeforeJoining ? await db.rows('students', `WHERE id ${IN_LIST}`, [chosen]) : [];
  const joinedIn = new Map(students.map(({ id, joinedOn }) => [id, monthOf(joinedOn)]));
  await replaceFrom(
    db,
    studentIds.map((studentId) => {
      const joined = joinedIn.get(studentId) ?? fromMonth;
      return { ...terms, studentId, fromMonth: laterOf(joined, fromMonth) };
    }),
  );
}

type Start = Partial<Enrolment> & Pick<Enrolment, 'studentId' | 'fromMonth'>;

/** What is said from a month holds from then on, so whatever was to follow it goes. */
async function replaceFrom(db: Editor, starts: readonly Start[]): Promise<void> {
  const monthFor = new Map(starts.map(({ studentId, fromMonth }) => [studentId, fromMonth]));
  const present = await db.rows('enrolments', `WHERE studentId ${IN_LIST}`, [list(monthFor.keys())]);
  await db.createAll(
    'enrolments',
    starts.map((start) => ({ ...start, id: enrolmentId(start.studentId, start.fromMonth) })),
  );
  await db.remove(
    'enrolments',
    present.flatMap(({ id, studentId, fromMonth }) => (fromMonth > (monthFor.get(studentId) as Month) ? id : [])),
  );
}
