import type { Account, Paid } from '@rollbook/core/dues/account';
import { type Ledger, ledgerOf } from '@rollbook/core/dues/ledger';
import type { Tariff } from '@rollbook/core/dues/terms';
import { byStudent } from '@rollbook/core/lists';
import type { Student } from '@rollbook/core/tables/tables';
import type { Day, Month } from '@rollbook/core/time/days';
import { IN_LIST, list, type Reader } from '../store/reader';

export const tariffOf = async (db: Reader): Promise<Tariff> => ({
  currency: (await db.club()).currency,
  plans: await db.rows('feePlans'),
  prices: await db.rows('planPrices'),
});

/** One row a student costs far less to fetch than one a payment or a visit. */
async function packedLists<Item>(db: Reader, sql: string, params: string[]): Promise<(studentId: string) => Item[]> {
  const rows = await db.query<{ studentId: string; items: string }>(sql, params);
  const lists = new Map(rows.map(({ studentId, items }) => [studentId, items]));
  return (studentId) => JSON.parse(lists.get(studentId) ?? '[]');
}

type PaidValues = [string, number, string, Paid['category'], Day, Month | null, number, string | null];

function toPaid([id, amountMinor, currency, category, paidOn, periodMonth, months, refundOf]: PaidValues): Paid {
  return { id, amountMinor, currency, category, paidOn, periodMonth, months, refundOf };
}

// Years of history before a student's first plan cannot count, so these leave it unread.
const paymentsSql = (chosen: string): string => `
  SELECT studentId, json_group_array(json_array(
    id, amountMinor, currency, category, paidOn, periodMonth, months, refundOf)) AS items
  FROM (SELECT studentId, min(fromMonth) AS firstMonth FROM enrolments ${chosen} GROUP BY studentId)
  CROSS JOIN payments USING (studentId)
  WHERE refundOf IS NOT NULL
    OR (category = 'fees' AND NOT paidAsVisitor AND (months > 1 OR coalesce(periodMonth, paidOn) >= firstMonth))
  GROUP BY studentId`;

// A class that was paid for as a visitor is not charged again.
const visitsSql = (chosen: string): string => `
  SELECT studentId, json_group_array(substr(startsAt, 1, 10)) AS items
  FROM (SELECT studentId, min(fromMonth) AS firstMonth FROM enrolments
        JOIN feePlans ON feePlans.id = planId AND kind IN ('card', 'dropIn') ${chosen} GROUP BY studentId)
  CROSS JOIN attendance USING (studentId) CROSS JOIN sessions ON sessions.id = sessionId
  WHERE status = 'held' AND kind = 'training' AND startsAt >= firstMonth
    AND (studentId, substr(startsAt, 1, 10)) NOT IN (
      SELECT studentId, paidOn FROM payments WHERE paidAsVisitor AND category = 'fees' AND studentId IS NOT NULL)
  GROUP BY studentId`;

/** The accounts of those who have ever been on a plan: all of them, or those among `studentIds`. */
export async function accountsOf(db: Reader, studentIds?: readonly string[]): Promise<Map<string, Account>> {
  const [chosen, params] = studentIds ? [`WHERE studentId ${IN_LIST}`, [list(studentIds)]] : ['', []];
  const students = await db.query<Pick<Student, 'id' | 'status' | 'leftOn'>>(
    `SELECT id, status, leftOn FROM students WHERE id IN (SELECT studentId FROM enrolments ${chosen})`,
    params,
  );
  if (students.length === 0) return new Map();
  const enrolments = byStudent(await db.rows('enrolments', chosen, params));
  const pauses = byStudent(await db.rows('pauses', chosen, params));
  const waivers = byStudent(await db.rows('waivers', chosen, params));
  const payments = await packedLists<PaidValues>(db, paymentsSql(chosen), params);
  const visits = await packedLists<Day>(db, visitsSql(chosen), params);
  return new Map(
    students.map(({ id, status, leftOn }) => [
      id,
      {
        status,
        leftOn,
        enrolments: enrolments.get(id) ?? [],
        pauses: pauses.get(id) ?? [],
        waivedMonths: waivers.get(id)?.map(({ month }) => month) ?? [],
        payments: payments(id).map(toPaid),
        visits: visits(id),
      },
    ]),
  );
}

export interface DuesSetting {
  tariff: Tariff;
  today: Day;
}

export const duesSettingOf = async (db: Reader): Promise<DuesSetting> => ({
  tariff: await tariffOf(db),
  today: await db.today(),
});

/** By student. Someone who has never been on a plan has none. */
export async function ledgersIn(
  db: Reader,
  { tariff, today }: DuesSetting,
  studentIds?: readonly string[],
): Promise<Map<string, Ledger>> {
  const accounts = await accountsOf(db, studentIds);
  return new Map([...accounts].map(([id, account]) => [id, ledgerOf(account, tariff, today)]));
}

export const ledgersOf = async (db: Reader, studentIds?: readonly string[]): Promise<Map<string, Ledger>> =>
  ledgersIn(db, await duesSettingOf(db), studentIds);

/** A club that has set up no plan sees nothing of dues. */
export const hasFeePlans = async (db: Reader): Promise<boolean> =>
  !!(await db.value<number>('SELECT 1 FROM feePlans LIMIT 1'));
