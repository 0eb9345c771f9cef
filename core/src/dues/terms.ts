import type { Enrolment, FeePlan, Pause, PlanPrice } from '../tables/tables';
import type { Month } from '../time/days';

/** What a club charges. */
export interface Tariff {
  currency: string;
  plans: readonly FeePlan[];
  prices: readonly PlanPrice[];
}

export type Placement = Pick<Enrolment, 'fromMonth' | 'planId' | 'amountMinor' | 'currency' | 'reason'>;
export type Break = Pick<Pause, 'fromMonth' | 'toMonth'>;

/** The plan that a student is on in some month, at the price that is theirs. */
export interface Terms {
  plan: FeePlan;
  priceMinor: number;
  /** Why the price is not the plan's. */
  reason: string | null;
}

export function standingIn<Dated extends { fromMonth: Month }>(
  month: Month,
  rows: readonly Dated[],
): Dated | undefined {
  let standing: Dated | undefined;
  for (const row of rows) {
    if (row.fromMonth <= month && (!standing || row.fromMonth > standing.fromMonth)) standing = row;
  }
  return standing;
}

export const firstMonthOf = (rows: readonly { fromMonth: Month }[]): Month | undefined =>
  rows.map(({ fromMonth }) => fromMonth).sort()[0];

export function priceIn(month: Month, plan: FeePlan, tariff: Tariff): number {
  if (plan.kind === 'free') return 0;
  const prices = tariff.prices.filter(({ planId, currency }) => planId === plan.id && currency === tariff.currency);
  const price = standingIn(month, prices) ?? standingIn(firstMonthOf(prices) ?? month, prices);
  return price?.amountMinor ?? 0;
}

export function termsIn(month: Month, enrolments: readonly Placement[], tariff: Tariff): Terms | null {
  const enrolment = standingIn(month, enrolments);
  const plan = enrolment && tariff.plans.find(({ id }) => id === enrolment.planId);
  if (!plan) return null;
  const ownPrice = enrolment.currency === tariff.currency && plan.kind !== 'free' ? enrolment.amountMinor : null;
  return { plan, priceMinor: ownPrice ?? priceIn(month, plan, tariff), reason: enrolment.reason };
}

export const isPausedIn = (month: Month, pauses: readonly Break[]): boolean =>
  pauses.some(({ fromMonth, toMonth }) => fromMonth <= month && (!toMonth || month <= toMonth));
