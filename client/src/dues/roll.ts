import { type NextPayment, nextPaymentOf } from '@rollbook/core/dues/next-payment';
import { type Standing, standingOf } from '@rollbook/core/dues/standing';
import { priceIn } from '@rollbook/core/dues/terms';
import type { PaymentMethod } from '@rollbook/core/tables/payments';
import { type Day, dayOf, earlierOf, monthOf } from '@rollbook/core/time/days';
import type { Reader } from '../store/reader';
import { ledgersOf, tariffOf } from './accounts';
import { habitsOf } from './habits';

export interface FeeOffer extends NextPayment {
  standing: Standing | null;
  method: PaymentMethod;
}

/** What a student would pay at the door, and how. */
export async function feeOfferOf(db: Reader, studentId: string): Promise<FeeOffer | null> {
  const [ledger, today] = [(await ledgersOf(db, [studentId])).get(studentId), await db.today()];
  const next = ledger && nextPaymentOf(ledger, today);
  if (!next) return null;
  const { method } = (await habitsOf(db, [studentId]))(studentId);
  return { ...next, method, standing: standingOf(ledger, today) };
}

export interface DropIns {
  prices: { name: string; amountMinor: number }[];
  /** A visitor pays on the day of their class, even if its roll is filled in later. */
  paidOn: Day;
  /** By mark. A mark that holds only a name has nobody to pay. */
  visitors: Record<string, { visitorId: string; paidMinor: number }>;
}

/** Null in a club that has no drop-in price. A roll without visitors names no session, and so reads nothing. */
export async function dropInsAt(db: Reader, sessionId: string | null): Promise<DropIns | null> {
  const session = sessionId && (await db.find('sessions', sessionId));
  if (!session) return null;
  const [tariff, today] = [await tariffOf(db), await db.today()];
  const paidOn = earlierOf(dayOf(session.startsAt), today);
  const prices = tariff.plans
    .filter(({ kind, retired }) => kind === 'dropIn' && !retired)
    .map((plan) => ({ name: plan.name, amountMinor: priceIn(monthOf(paidOn), plan, tariff) }))
    .filter(({ amountMinor }) => amountMinor > 0)
    .sort((a, b) => b.amountMinor - a.amountMinor);
  if (prices.length === 0) return null;
  const visitors = await db.query<{ id: string; visitorId: string; paidMinor: number }>(
    `SELECT id, visitorId, (
       SELECT total(amountMinor) FROM payments
       WHERE payments.visitorId = attendance.visitorId AND paidOn = ? AND category = 'fees' AND currency = ?) AS paidMinor
     FROM attendance WHERE sessionId = ? AND visitorId IS NOT NULL`,
    [paidOn, tariff.currency, sessionId],
  );
  return { prices, paidOn, visitors: Object.fromEntries(visitors.map(({ id, ...visitor }) => [id, visitor])) };
}
