import { nextPaymentOf } from '@rollbook/core/dues/next-payment';
import { type Balance, balanceOf, keptFees, nextUncoveredMonth } from '@rollbook/core/payments/balance';
import { fullName, type Named, sortByName } from '@rollbook/core/students/names';
import type { Payment } from '@rollbook/core/tables/tables';
import { ALL_TIME, addDays, type Day, monthOf, type Period } from '@rollbook/core/time/days';
import { ledgersOf } from '../dues/accounts';
import { IN_LIST, list, type Reader } from '../store/reader';
import { NOT_MERGED } from '../students/merged';
import { type Among, type Doubt, doublesAmong, doubtsAmong } from './doubts';

const PAYER_KINDS = ['active', 'visitor', 'archived'] as const;

export interface Payer {
  id: string;
  name: string;
  kind: (typeof PAYER_KINDS)[number];
}

export type ListedPayment = Pick<
  Payment,
  'id' | 'amountMinor' | 'currency' | 'method' | 'paidOn' | 'category' | 'periodMonth' | 'months' | 'refundOf' | 'note'
> & { payer: Payer; doubt: Doubt | null };

export type LikelyPayment = Pick<Payment, 'method' | 'periodMonth' | 'months'> & { amountMinor: number | null };

const NEWEST_FIRST = 'ORDER BY paidOn DESC, refundOf IS NULL, periodMonth DESC, id';
/** Older entries are flagged on their rows only, so that the search stays short however old the club is. */
const DOUBTS_SOUGHT_FOR_DAYS = 90;

export async function listPayments(db: Reader, among: Among): Promise<ListedPayment[]> {
  const [condition, ...params] = among;
  const rows = await db.query<
    Omit<ListedPayment, 'payer' | 'doubt'> & Named & { payerId: string; kind: Payer['kind'] }
  >(
    `SELECT entry.id AS id, amountMinor, currency, method, paidOn, category, periodMonth, months, refundOf, note,
       coalesce(entry.studentId, visitorId) AS payerId, coalesce(firstName, visitors.name, '') AS firstName, lastName,
       coalesce(status, 'visitor') AS kind
     FROM payments AS entry LEFT JOIN students ON students.id = entry.studentId
     LEFT JOIN visitors ON visitors.id = visitorId
     WHERE ${condition} ${NEWEST_FIRST}`,
    params,
  );
  const doubts = await doubtsAmong(db, among);
  return rows.map(({ payerId, firstName, lastName, kind, ...payment }) => ({
    ...payment,
    payer: { id: payerId, name: fullName({ firstName, lastName }), kind },
    doubt: doubts.get(payment.id) ?? null,
  }));
}

const withIds = (ids: Iterable<string>): Among => [`entry.id ${IN_LIST}`, list(ids)];

export const paymentsIn = (db: Reader, { from, to }: Period): Promise<ListedPayment[]> =>
  listPayments(db, ['entry.paidOn BETWEEN ? AND ?', from, to]);

export const listedPaymentsOf = (db: Reader, studentId: string): Promise<ListedPayment[]> =>
  listPayments(db, ['entry.studentId = ?', studentId]);

export const listedRefundsOf = (db: Reader, paymentId: string): Promise<ListedPayment[]> =>
  listPayments(db, ['entry.refundOf = ?', paymentId]);

export const listedPayment = async (db: Reader, id: string): Promise<ListedPayment | null> =>
  (await listPayments(db, withIds([id])))[0] ?? null;

export async function recentDoubts(db: Reader, today: Day): Promise<ListedPayment[]> {
  const since = addDays(today, -DOUBTS_SOUGHT_FOR_DAYS);
  const doubts = await doubtsAmong(db, ['entry.paidOn BETWEEN ? AND ?', since, ALL_TIME.to]);
  return doubts.size > 0 ? listPayments(db, withIds(doubts.keys())) : [];
}

/** With the entries that it may repeat. */
export async function doubtAbout(db: Reader, id: string): Promise<{ doubt: Doubt; twins: ListedPayment[] } | null> {
  const doubt = (await doubtsAmong(db, withIds([id]))).get(id);
  if (!doubt) return null;
  const doubles = await doublesAmong(db, withIds([id]));
  return { doubt, twins: await listPayments(db, withIds(doubles.map(({ twinId }) => twinId))) };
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
    `SELECT id, firstName, lastName, status AS kind, joinedOn FROM students WHERE ${NOT_MERGED}
     UNION ALL SELECT id, name, NULL, 'visitor', NULL FROM visitors WHERE studentId IS NULL ORDER BY joinedOn, id`,
  );
  const payers = sortByName(people, locale).map(({ id, kind, ...name }) => ({ id, kind, name: fullName(name) }));
  return PAYER_KINDS.flatMap((kind) => payers.filter((payer) => payer.kind === kind));
}

/** What a plan asks for next. Without one it is the last fee, and for a student the next month not yet covered. */
export async function likelyPayment(db: Reader, payerId: string | null): Promise<LikelyPayment> {
  const today = await db.today();
  if (!payerId) return { amountMinor: null, method: 'cash', periodMonth: monthOf(today), months: 1 };
  const payments = await paymentsOf(db, payerId);
  const method = payments.find(({ refundOf }) => !refundOf)?.method ?? 'cash';
  const ledger = (await ledgersOf(db, [payerId])).get(payerId);
  const next = ledger && nextPaymentOf(ledger, today);
  if (next) return { ...next, method };
  const [last] = keptFees(payments);
  return {
    amountMinor: last?.currency === (await db.club()).currency ? last.amountMinor : null,
    method,
    periodMonth: (await db.find('visitors', payerId)) ? null : nextUncoveredMonth(payments, today),
    months: last?.months ?? 1,
  };
}
