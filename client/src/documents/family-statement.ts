import type { FamilyStatement } from '@rollbook/core/documents/family-statement';
import { statementOf } from '@rollbook/core/families/statement';
import { fullName } from '@rollbook/core/students/names';
import { ALL_TIME, type Period } from '@rollbook/core/time/days';
import { accountsOf, tariffOf } from '../dues/accounts';
import { studentsOfFamily } from '../families/queries';
import type { Reader } from '../store/reader';
import { letterheadOf } from './letterhead';

/** It ends today at the latest, since nothing is charged ahead. A member who was never on a plan has no lines. */
export async function familyStatement(db: Reader, familyId: string, asked: Period): Promise<FamilyStatement> {
  const family = await db.get('families', familyId);
  const [tariff, today] = [await tariffOf(db), await db.today()];
  const students = await studentsOfFamily(db, familyId);
  const accounts = await accountsOf(
    db,
    students.map(({ id }) => id),
  );
  const period = { from: asked.from, to: asked.from <= today && today < asked.to ? today : asked.to };
  const members = students.map((student) => {
    const account = accounts.get(student.id);
    const statement = account
      ? statementOf(account, tariff, period, today)
      : { openingMinor: 0, lines: [], closingMinor: 0 };
    return { ...statement, name: fullName(student) };
  });
  if (period.from === ALL_TIME.from) {
    period.from = members.flatMap(({ lines }) => lines.map(({ day }) => day)).sort()[0] ?? today;
  }
  return { letterhead: await letterheadOf(db), family, period, members };
}
