import { requireOwnName } from '@rollbook/core/club/unique-names';
import { planPriceId } from '@rollbook/core/ids';
import { RuleError } from '@rollbook/core/problems';
import { changedFields } from '@rollbook/core/tables/rows';
import type { FeePlan } from '@rollbook/core/tables/tables';
import { type Month, monthOf } from '@rollbook/core/time/days';
import type { ClubStore } from '../store/club-store';
import type { Editor } from '../store/editor';
import { patchSince } from '../store/patch';
import type { Undo } from '../store/undo';
import { firstMonthOnPlan } from './queries';

/** A free plan needs no amount. */
export type PlanDetails = Partial<Omit<FeePlan, 'id' | 'retired'>> & { amountMinor?: number };

export const addPlan = (store: ClubStore, { amountMinor, ...details }: PlanDetails): Promise<FeePlan> =>
  store.write(async (db) => {
    const plan = await db.create('feePlans', details);
    requireOwnName(plan.id, await db.rows('feePlans'));
    if (plan.kind !== 'free') await writePrice(db, plan.id, monthOf(await db.today()), amountMinor);
    return plan;
  });

/** Once anyone has been on a plan only its name can change, since the rest would rewrite past dues. */
export const editPlan = (store: ClubStore, opened: FeePlan, { amountMinor, ...details }: PlanDetails): Promise<void> =>
  store.write(async (db) => {
    const before = await db.get('feePlans', opened.id);
    const plan = await db.update('feePlans', patchSince(opened, details));
    if (plan.name !== before.name) requireOwnName(plan.id, await db.rows('feePlans'));
    const changesTerms = changedFields('feePlans', before, plan).some((field) => field !== 'name');
    if (!changesTerms && amountMinor === undefined) return;
    if (await firstMonthOnPlan(db, plan.id)) throw new RuleError('planTermsFixed');
    if (amountMinor !== undefined) await writePrice(db, plan.id, monthOf(await db.today()), amountMinor);
  });

/** A retired plan takes nobody new. Those who are on it stay. */
export const setPlanRetired = (store: ClubStore, id: string, retired: boolean): Promise<Undo> =>
  store.writeWithUndo((db) => db.update('feePlans', { id, retired }));

export const deletePlan = (store: ClubStore, id: string): Promise<Undo> =>
  store.writeWithUndo(async (db) => {
    if (await firstMonthOnPlan(db, id)) throw new RuleError('planInUse');
    await db.remove('feePlans', [id]);
  });

/** From this month or a later one. It replaces any change that was planned for after that. */
export const changePrice = (store: ClubStore, planId: string, fromMonth: Month, amountMinor: number): Promise<Undo> =>
  store.writeWithUndo(async (db) => {
    if (fromMonth < monthOf(await db.today())) throw new RuleError('priceBackwards', 'fromMonth');
    await writePrice(db, planId, fromMonth, amountMinor);
  });

async function writePrice(db: Editor, planId: string, fromMonth: Month, amountMinor?: number): Promise<void> {
  const prices = await db.rows('planPrices', 'WHERE planId = ? ORDER BY fromMonth', [planId]);
  const [first] = prices;
  const usedFrom = await firstMonthOnPlan(db, planId);
  // The first price also holds for the months before it, which must keep it when it is replaced.
  if (first && usedFrom && usedFrom < fromMonth && fromMonth <= first.fromMonth) {
    await db.create('planPrices', { ...first, id: planPriceId(planId, usedFrom), fromMonth: usedFrom });
  }
  await db.create('planPrices', { id: planPriceId(planId, fromMonth), planId, fromMonth, amountMinor });
  await db.remove(
    'planPrices',
    prices.flatMap((price) => (price.fromMonth > fromMonth ? price.id : [])),
  );
}
