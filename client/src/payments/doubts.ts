import { CARRIED_TO_REFUNDS } from '@rollbook/core/payments/refunds';
import type { SqlValue } from '../ports';
import type { Editor } from '../store/editor';
import { IN_LIST, list, type Reader } from '../store/reader';

/** What devices that could not see each other's entries can leave behind. It is shown, and never mended unasked. */
export type Doubt = 'double' | 'overRefunded' | 'strayRefund' | 'paymentGone';

/** A condition on the payments in question, which it calls `entry`, and its values. */
export type Among = readonly [condition: string, ...params: SqlValue[]];

const PAYS_BY_THE_CLASS = `(
  SELECT kind FROM enrolments LEFT JOIN feePlans ON feePlans.id = planId
  WHERE enrolments.studentId = entry.studentId AND fromMonth <= entry.periodMonth
  ORDER BY fromMonth DESC LIMIT 1) IN ('card', 'dropIn')`;

/** Two months are compared where both payments name one, and otherwise the days. Drop-ins and cards recur within a month. */
const ALIKE = `twin.amountMinor = entry.amountMinor
  AND (twin.periodMonth = entry.periodMonth OR twin.paidOn = entry.paidOn)
  AND coalesce(twin.periodMonth = entry.periodMonth, true) AND twin.rowid != entry.rowid
  AND twin.currency = entry.currency AND twin.category = entry.category AND twin.refundOf IS entry.refundOf
  AND (twin.paidOn = entry.paidOn OR NOT coalesce(${PAYS_BY_THE_CLASS}, false))`;

function lookAlikes(db: Reader, [condition, ...params]: Among): Promise<{ id: string; twinId: string }[]> {
  // One statement for each kind of payer lets each use its index.
  const pairs = (payer: string): string =>
    `SELECT entry.id, twin.id AS twinId FROM payments AS entry CROSS JOIN payments AS twin ON twin.${payer} = entry.${payer}
     WHERE (${condition}) AND ${ALIKE}`;
  return db.query(`${pairs('studentId')} UNION ALL ${pairs('visitorId')}`, [...params, ...params]);
}

export const doublesAmong = (db: Reader, [condition, ...params]: Among): ReturnType<typeof lookAlikes> =>
  lookAlikes(db, [`(${condition}) AND NOT entry.isDistinct AND NOT twin.isDistinct`, ...params]);

/** Whoever repeats an entry of their own that this device holds, such as a second equal part payment, means it. */
export async function acceptOwnRepeats(db: Editor, ids: readonly string[]): Promise<void> {
  const repeats = await lookAlikes(db, [`entry.id ${IN_LIST} AND twin.recordedBy = ?`, list(ids), db.context.userId]);
  await db.updateAll(
    'payments',
    repeats.map(({ id }) => ({ id, isDistinct: true })),
  );
}

const FOLLOWS_PAYMENT = CARRIED_TO_REFUNDS.map((field) => `paid.${field} IS entry.${field}`).join(' AND ');

/** By the id of each payment or refund that is in doubt. */
export async function doubtsAmong(db: Reader, among: Among): Promise<Map<string, Doubt>> {
  const [condition, ...params] = among;
  const refunds = await db.query<{ id: string; doubt: Doubt }>(
    `SELECT entry.id, CASE
         WHEN paid.id IS NULL THEN 'paymentGone'
         WHEN NOT (${FOLLOWS_PAYMENT}) THEN 'strayRefund'
         WHEN paid.amountMinor + (SELECT sum(amountMinor) FROM payments WHERE refundOf = paid.id) < 0 THEN 'overRefunded'
       END AS doubt
     FROM payments AS entry INDEXED BY refundsByPayment LEFT JOIN payments AS paid ON paid.id = entry.refundOf
     WHERE entry.refundOf IS NOT NULL AND (${condition}) AND doubt IS NOT NULL`,
    params,
  );
  const doubts = new Map((await doublesAmong(db, among)).map(({ id }): [string, Doubt] => [id, 'double']));
  for (const { id, doubt } of refunds) doubts.set(id, doubt);
  return doubts;
}
