import type { Account } from '../dues/account';
import { lastChargedMonth } from '../dues/charges';
import { type Placement, standingIn } from '../dues/terms';
import { addMonths, laterOf, type Month } from '../time/days';

const TERMS = ['planId', 'amountMinor', 'reason'] as const;

function placementIn(month: Month, account: Account): Placement | undefined {
  const last = lastChargedMonth(account);
  const placement = last === null || month <= last ? standingIn(month, account.enrolments) : undefined;
  return placement?.planId ? placement : undefined;
}

/** The months in which a record's plan changes, or stops because the student left. */
function turnsOf(account: Account): Month[] {
  const last = lastChargedMonth(account);
  return [...account.enrolments.map(({ fromMonth }) => fromMonth), ...(last ? [addMonths(last, 1)] : [])];
}

/** Null while either record is active. */
export function lastChargedOfBoth(kept: Account, other: Account): Month | null {
  const [a, b] = [lastChargedMonth(kept), lastChargedMonth(other)];
  return a === null || b === null ? null : laterOf(a, b);
}

/**
 * The enrolments of two records made one. Each month is on the kept record's plan, or else on the other's, and a month
 * that neither was charged for is on none.
 */
export function mergedEnrolments(kept: Account, other: Account): Placement[] {
  const last = lastChargedOfBoth(kept, other);
  const merged: Placement[] = [];
  for (const fromMonth of [...new Set([...turnsOf(kept), ...turnsOf(other)])].sort()) {
    // Leaving needs no entry, and one who comes back is on their plan again.
    if (last !== null && fromMonth > last) break;
    const before = merged.at(-1);
    const placement =
      placementIn(fromMonth, kept) ??
      placementIn(fromMonth, other) ??
      (before && { ...before, planId: null, amountMinor: null, reason: null });
    if (!placement || TERMS.every((field) => placement[field] === before?.[field])) continue;
    const { planId, amountMinor, currency, reason } = placement;
    merged.push({ fromMonth, planId, amountMinor, currency, reason });
  }
  return merged;
}
