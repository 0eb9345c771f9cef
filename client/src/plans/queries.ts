import { priceIn, type Terms, termsIn } from '@rollbook/core/dues/terms';
import { byStudent } from '@rollbook/core/lists';
import type { FeePlan, Pause, PlanPrice } from '@rollbook/core/tables/tables';
import { laterOf, type Month, monthOf } from '@rollbook/core/time/days';
import { tariffOf } from '../dues/accounts';
import type { Reader } from '../store/reader';
import { type ListedStudent, listStudents } from '../students/queries';

/** With this month's price. */
export type PricedPlan = FeePlan & { priceMinor: number };
export type Candidate = ListedStudent & { groupIds: string[]; planId: string | null };

/** Null for a plan that nobody has ever been on. */
export const firstMonthOnPlan = (db: Reader, planId: string): Promise<Month | null> =>
  db.value<Month>('SELECT min(fromMonth) FROM enrolments WHERE planId = ?', [planId]);

/** By name, with the retired ones last. */
export async function listPlans(db: Reader): Promise<PricedPlan[]> {
  const { compare } = new Intl.Collator(undefined, { numeric: true });
  const [tariff, month] = [await tariffOf(db), monthOf(await db.today())];
  return tariff.plans
    .map((plan) => ({ ...plan, priceMinor: priceIn(month, plan, tariff) }))
    .sort((a, b) => Number(a.retired) - Number(b.retired) || compare(a.name, b.name));
}

/** The plan that each active student was last put on, even if it starts in a month to come. */
const LATEST_PLANS = `SELECT studentId, planId, max(fromMonth) FROM enrolments
  JOIN students ON students.id = studentId WHERE status = 'active' AND (planId IS NOT NULL OR fromMonth <= ?)
  GROUP BY studentId`;

/** Active students by plan id. A plan with none is left out. */
export async function countPlanMembers(db: Reader): Promise<Record<string, number>> {
  const counts = await db.query<{ planId: string; members: number }>(
    `SELECT planId, count(*) AS members FROM (${LATEST_PLANS}) WHERE planId IS NOT NULL GROUP BY planId`,
    [monthOf(await db.today())],
  );
  return Object.fromEntries(counts.map(({ planId, members }) => [planId, members]));
}

/** Active students by name, with their groups and plan. */
export async function listCandidates(db: Reader, locale?: string): Promise<Candidate[]> {
  const plans = byStudent(
    await db.query<{ studentId: string; planId: string | null }>(LATEST_PLANS, [monthOf(await db.today())]),
  );
  const places = byStudent(
    await db.query<{ studentId: string; groupId: string }>('SELECT studentId, groupId FROM studentGroups'),
  );
  return (await listStudents(db, locale))
    .filter(({ status }) => status === 'active')
    .map((student) => ({
      ...student,
      groupIds: places.get(student.id)?.map(({ groupId }) => groupId) ?? [],
      planId: plans.get(student.id)?.[0]?.planId ?? null,
    }));
}

export interface PlanDetail {
  plan: PricedPlan;
  /** Newest first. */
  prices: PlanPrice[];
  members: number;
  isInUse: boolean;
}

export async function findPlan(db: Reader, id: string): Promise<PlanDetail | null> {
  const plan = (await listPlans(db)).find((other) => other.id === id);
  if (!plan) return null;
  return {
    plan,
    prices: await db.rows('planPrices', 'WHERE planId = ? ORDER BY fromMonth DESC', [id]),
    members: (await countPlanMembers(db))[id] ?? 0,
    isInUse: !!(await firstMonthOnPlan(db, id)),
  };
}

/** Terms that start in a month. With none, the student is on no plan from then. */
export interface Spell {
  fromMonth: Month;
  terms: Terms | null;
  ownPriceMinor: number | null;
}

export interface Membership {
  isArchived: boolean;
  /** The plan that they are on, if any, and then what is to follow. */
  spells: Spell[];
  /** Those that have not ended. */
  pauses: Pause[];
}

export async function membershipOf(db: Reader, studentId: string): Promise<Membership> {
  const [tariff, now] = [await tariffOf(db), monthOf(await db.today())];
  const enrolments = await db.rows('enrolments', 'WHERE studentId = ? ORDER BY fromMonth', [studentId]);
  const spells = enrolments.map(({ fromMonth, amountMinor }) => ({
    fromMonth,
    terms: termsIn(laterOf(fromMonth, now), enrolments, tariff),
    ownPriceMinor: amountMinor,
  }));
  const current = spells.findLast(({ fromMonth }) => fromMonth <= now);
  return {
    isArchived: (await db.find('students', studentId))?.status !== 'active',
    spells: spells.filter((spell) => spell.fromMonth > now || (spell === current && spell.terms)),
    pauses: await db.rows('pauses', 'WHERE studentId = ? AND (toMonth IS NULL OR toMonth >= ?) ORDER BY fromMonth', [
      studentId,
      now,
    ]),
  };
}
