import { type Balance, balanceOf, nextUncoveredMonth } from '@rollbook/core/payments/balance';
import { fullName, type Named, sortByName } from '@rollbook/core/students/names';
import type { Payment } from '@rollbook/core/tables/tables';
import { type Day, monthOf, type Period } from '@rollbook/core/time/days';
import type { Reader } from '../store/reader';
import { NOT_MERGED } from '../students/merged';

const PAYER_KINDS = ['active', 'visitor', 'archived'] as const;

export interface Payer {
  id: string;
  name: string;
  kind: (typeof PAYER_KINDS)[number];
}

export type ListedPayment = Pick<
  Payment,
  'id' | 'amountMinor' | 'currency' | 'method' | 'paidOn' | 'periodMonth' | 'note'
> & { payer: Omit<Payer, 'id'> };

export type LikelyPayment = Pick<Payment, 'method' | 'periodMonth'> & { amountMinor: number | null };

const NEWEST_FIRST = 'ORDER BY paidOn DESC, periodMonth DESC, payments.id';

export async function paymentsIn(db: Reader, { from, to }: Period): Promise<ListedPayment[]> {
  const rows = await db.query<Omit<ListedPayment, 'payer'> & Named & Pick<Payer, 'kind'>>(
    `SELECT payments.id, amountMinor, currency, method, paidOn, periodMonth, note,
       coalesce(firstName, visitors.name, '') AS firstName, lastName, coalesce(status, 'visitor') AS kind
     FROM payments LEFT JOIN students ON students.id = studentId LEFT JOIN visitors ON visitors.id = visitorId
     WHERE paidOn BETWEEN ? AND ? ${NEWEST_FIRST}`,
    [from, to],
  );
  return rows.map(({ firstName, lastName, kind, ...payment }) => ({
    ...payment,
    payer: { name: fullName({ firstName, lastName }), kind },
  }));
}

export const hasPayments = async (db: Reader): Promise<boolean> =>
  (await db.value('SELECT 1 FROM payments LIMIT 1')) !== null;

export const findPayment = (db: Reader, id: string): Promise<Payment | null> => db.find('payments', id);

/** A student's or a visitor's, the newest first. */
export const paymentsOf = (db: Reader, payerId: string): Promise<Payment[]> =>
  db.rows('payments', `WHERE studentId = ? OR visitorId = ? ${NEWEST_FIRST}`, [payerId, payerId]);

export const balanceOfStudent = async (db: Reader, studentId: string, today: Day): Promise<Balance> =>
  balanceOf(await paymentsOf(db, studentId), today);

/** Active students, then visitors, then archived students, who may still settle up. */
export async function listPayers(db: Reader, locale?: string): Promise<Payer[]> {
  const people = await db.query<Named & Omit<Payer, 'name'>>(
    `SELECT id, firstName, lastName, status AS kind FROM students WHERE ${NOT_MERGED}
     UNION ALL SELECT id, name, NULL, 'visitor' FROM visitors ORDER BY id`,
  );
  const payers = sortByName(people, locale).map(({ id, kind, ...name }) => ({ id, kind, name: fullName(name) }));
  return PAYER_KINDS.flatMap((kind) => payers.filter((payer) => payer.kind === kind));
}

/** What someone most likely pays now: what they paid last, and for a student the next month not yet covered. */
export async function likelyPayment(db: Reader, payerId: string | null): Promise<LikelyPayment> {
  const today = await db.today();
  if (!payerId) return { amountMinor: null, method: 'cash', periodMonth: monthOf(today) };
  const payments = await paymentsOf(db, payerId);
  const [last] = payments;
  return {
    amountMinor: last?.currency === (await db.club()).currency ? last.amountMinor : null,
    method: last?.method ?? 'cash',
    periodMonth: (await db.find('visitors', payerId)) ? null : nextUncoveredMonth(payments, today),
  };
}
