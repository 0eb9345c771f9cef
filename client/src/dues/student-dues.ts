import { type ExplainedMonth, explainedMonths } from '@rollbook/core/dues/explanation';
import { type Standing, standingOf } from '@rollbook/core/dues/standing';
import type { Day } from '@rollbook/core/time/days';
import type { Reader } from '../store/reader';
import { ledgersOf } from './accounts';

export interface DuesMonth extends ExplainedMonth {
  waiverReason: string | null;
}

export interface StudentDues {
  standing: Standing | null;
  months: DuesMonth[];
}

export async function duesOfStudent(db: Reader, studentId: string, today: Day): Promise<StudentDues> {
  const ledger = (await ledgersOf(db, [studentId])).get(studentId);
  if (!ledger) return { standing: null, months: [] };
  const waivers = await db.rows('waivers', 'WHERE studentId = ?', [studentId]);
  const reasons = new Map(waivers.map(({ month, reason }) => [month, reason]));
  return {
    standing: standingOf(ledger, today),
    months: explainedMonths(ledger, today).map((month) => ({
      ...month,
      waiverReason: reasons.get(month.month) ?? null,
    })),
  };
}
