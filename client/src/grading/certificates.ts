import type { Certificates } from '@rollbook/core/documents/certificates';
import { RuleError } from '@rollbook/core/problems';
import { type Named, sortByName } from '@rollbook/core/students/names';
import type { Day } from '@rollbook/core/time/days';
import { listRanks } from '../belts/queries';
import type { Reader } from '../store/reader';

export const latestPromotionDay = (db: Reader): Promise<Day | null> =>
  db.value<Day>('SELECT max(date) FROM promotions WHERE NOT isStart');

/** For everyone who was promoted on a day. */
export async function certificatesOf(db: Reader, date: Day, locale?: string): Promise<Certificates> {
  const ranks = await listRanks(db);
  const promoted = await db.query<Named & { toRankId: string; stripes: number }>(
    `SELECT firstName, lastName, toRankId, max(stripes) AS stripes FROM promotions JOIN students ON students.id = studentId
     WHERE date = ? AND NOT isStart GROUP BY studentId, toRankId`,
    [date],
  );
  const awards = sortByName(promoted, locale).flatMap(({ toRankId, stripes, ...name }) => {
    const rank = ranks.find(({ id }) => id === toRankId);
    return rank ? { ...name, next: { rank, stripes } } : [];
  });
  if (awards.length === 0) throw new RuleError('nobodyPromoted', 'date');
  return { club: await db.club(), date, awards };
}
