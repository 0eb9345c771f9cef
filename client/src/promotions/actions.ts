import { byStudent } from '@rollbook/core/lists';
import { RuleError } from '@rollbook/core/problems';
import { checkPromotionDate, checkStripes, type PromotionDetails } from '@rollbook/core/promotions/details';
import { inProgramme, ranksFromHistory } from '@rollbook/core/promotions/history';
import type { Promotion, Rank } from '@rollbook/core/tables/tables';
import { listRanks } from '../belts/queries';
import type { ClubStore } from '../store/club-store';
import { patchSince } from '../store/patch';
import { IN_LIST, list, type Reader } from '../store/reader';
import type { Undo } from '../store/undo';
import { historiesOf } from './queries';

export type NewPromotion = Pick<Promotion, 'studentId' | 'toRankId' | 'date'> & Partial<PromotionDetails>;

/** All are recorded or none, and one Undo takes them all back. */
export const promote = (store: ClubStore, promotions: readonly NewPromotion[]): Promise<Undo> =>
  store.writeWithUndo(async (db) => {
    const studentIds = promotions.map(({ studentId }) => studentId);
    const students = await db.rows('students', `WHERE id ${IN_LIST}`, [list(studentIds)]);
    const histories = byStudent(await historiesOf(db, studentIds));
    const ranks = await listRanks(db);
    const today = await db.today();
    const attended = await attendedOnTheDay(db, promotions);
    const rows = promotions.map((promotion, index) => {
      const student = students.find(({ id }) => id === promotion.studentId);
      if (!student) throw new RuleError('gone');
      checkPromotionDate(promotion.date, student.joinedOn, today);
      const fromRankId = checkedStep(promotion, histories.get(student.id) ?? [], ranks);
      return { ...promotion, fromRankId, priorSessionIds: attended[index] };
    });
    await db.createAll('promotions', rows);
  });

/** Only what differs from `opened` is checked and written. A new date takes that day's classes as already attended. */
export const correctPromotion = (store: ClubStore, opened: Promotion, details: PromotionDetails): Promise<Undo> =>
  store.writeWithUndo(async (db) => {
    const changes = patchSince(opened, details);
    const corrected = { ...(await db.get('promotions', opened.id)), ...changes };
    if (changes.date) {
      checkPromotionDate(changes.date, (await db.get('students', opened.studentId)).joinedOn, await db.today());
      [changes.priorSessionIds] = await attendedOnTheDay(db, [corrected]);
    }
    if (changes.date || changes.toRankId || changes.stripes !== undefined) {
      const others = (await historiesOf(db, [opened.studentId])).filter(({ id }) => id !== opened.id);
      changes.fromRankId = checkedStep(corrected, others, await listRanks(db));
    }
    await db.update('promotions', changes);
  });

export const removePromotion = (store: ClubStore, id: string): Promise<Undo> =>
  store.writeWithUndo((db) => db.remove('promotions', [id]));

/** Checks the rank and its stripes, and gives the id of the rank held before. */
function checkedStep(promotion: NewPromotion, history: readonly Promotion[], ranks: readonly Rank[]): string | null {
  const rank = ranks.find(({ id }) => id === promotion.toRankId);
  if (!rank) throw new RuleError('badId', 'toRankId');
  checkStripes(promotion.stripes ?? 0, rank);
  const before = history.filter(({ date }) => date <= promotion.date);
  return inProgramme(ranksFromHistory(before, ranks), rank.programmeId)?.rank.id ?? null;
}

/** For each promotion, the sessions of its day at which the student is marked so far. */
async function attendedOnTheDay(db: Reader, promotions: readonly NewPromotion[]): Promise<string[][]> {
  const rows = await db.query<{ sessionIds: string }>(
    `SELECT (
       SELECT json_group_array(sessions.id) FROM sessions CROSS JOIN attendance ON sessionId = sessions.id
       WHERE startsAt BETWEEN (value ->> 'date') || 'T00:00' AND (value ->> 'date') || 'T23:59'
         AND studentId = value ->> 'studentId') AS sessionIds
     FROM json_each(?) ORDER BY key`,
    [list(promotions)],
  );
  return rows.map(({ sessionIds }) => JSON.parse(sessionIds) as string[]);
}
