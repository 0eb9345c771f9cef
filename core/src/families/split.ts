import { type Ledger, unpaidOf } from '../dues/ledger';
import { nextPaymentOf } from '../dues/next-payment';
import { compare, sum } from '../lists';
import { RuleError } from '../problems';
import { MOST_MONTHS_COVERED } from '../tables/payments';
import type { Payment } from '../tables/tables';
import { addMonths, type Day, type Month, monthOf } from '../time/days';

export interface Member {
  id: string;
  isArchived: boolean;
  /** Null for someone who has never been on a plan. */
  ledger: Ledger | null;
}

/** One member's part of a family's payment. */
export type Part = { studentId: string } & Pick<Payment, 'amountMinor' | 'periodMonth' | 'months'>;

const unpaidMonths = ({ ledger }: Member): Ledger['months'] =>
  ledger?.months.filter((month) => unpaidOf(month) > 0) ?? [];

/** In proportion to the weights. The units that rounding leaves over go to the first who have any weight. */
function apportion(amountMinor: number, weights: readonly number[]): number[] {
  // An amount times a price can pass what a number holds exactly.
  const whole = BigInt(sum(weights));
  const shares = weights.map((weight) => Number((BigInt(amountMinor) * BigInt(weight)) / whole));
  let over = amountMinor - sum(shares);
  return shares.map((share, index) => (weights[index] && over-- > 0 ? share + 1 : share));
}

/** Who shares what no debt takes: those with a fee to come, by its size; failing them, those on a plan, then anyone. */
function surplusWeights(members: readonly Member[], now: Month): number[] {
  const terms = members.map(({ ledger, isArchived }) =>
    isArchived ? null : ledger?.months.findLast((month) => month.month >= now && month.terms && !month.isPaused)?.terms,
  );
  const candidates = [
    terms.map((own) => (own?.plan.kind === 'recurring' ? Math.ceil(own.priceMinor / own.plan.everyMonths) : 0)),
    terms.map((own) => own?.priceMinor ?? 0),
    members.map(({ isArchived, ledger }) => Number(!isArchived && !!ledger)),
    members.map(({ isArchived }) => Number(!isArchived)),
  ];
  return candidates.find((weights) => sum(weights) > 0) ?? members.map(() => 1);
}

/** The run of unpaid months that a member's part starts on. The ledger carries what is over to the next ones. */
function monthsCovered(member: Member, amountMinor: number): Pick<Part, 'periodMonth' | 'months'> {
  const unpaid = unpaidMonths(member);
  const periodMonth = unpaid[0]?.month;
  if (!periodMonth) return { periodMonth: null, months: 1 };
  let left = amountMinor;
  let months = 0;
  for (const month of unpaid.slice(0, MOST_MONTHS_COVERED)) {
    if (left <= 0 || month.month !== addMonths(periodMonth, months)) break;
    left -= unpaidOf(month);
    months++;
  }
  return { periodMonth, months };
}

/** The parts add up to the amount, and none is zero. The oldest debts go first, and within a month the first member. */
export function splitPayment(amountMinor: number, members: readonly Member[], today: Day): Part[] {
  if (members.length === 0) throw new RuleError('noPayer', 'studentIds');
  const now = monthOf(today);
  const debts = members
    .flatMap((member) => unpaidMonths(member).map((month) => ({ member, month: month.month, owed: unpaidOf(month) })))
    .filter(({ month }) => month <= now)
    .sort((a, b) => compare(a.month, b.month));
  const settled = new Map<Member, number>();
  let left = amountMinor;
  for (const { member, owed } of debts) {
    const part = Math.min(left, owed);
    settled.set(member, (settled.get(member) ?? 0) + part);
    left -= part;
  }
  const surplus = apportion(left, surplusWeights(members, now));
  return members.flatMap((member, index) => {
    const part = (settled.get(member) ?? 0) + (surplus[index] ?? 0);
    return part > 0 ? { studentId: member.id, amountMinor: part, ...monthsCovered(member, part) } : [];
  });
}

export const owedBy = (members: readonly Member[]): number => sum(members.map(({ ledger }) => ledger?.owedMinor ?? 0));

/** What the family most likely pays: its debts, or with none the fees that fall due next. */
export function likelyAmount(members: readonly Member[], today: Day): number {
  const next = members.flatMap(({ ledger }) => (ledger && nextPaymentOf(ledger, today)) ?? []);
  const soonest = next.map(({ periodMonth }) => periodMonth).sort()[0];
  return (
    owedBy(members) || sum(next.map(({ periodMonth, amountMinor }) => (periodMonth === soonest ? amountMinor : 0)))
  );
}

/** Someone who has left shares a payment only while they owe. */
export const likelySharers = (members: readonly Member[]): string[] =>
  members.filter(({ isArchived, ledger }) => !isArchived || !!ledger?.owedMinor).map(({ id }) => id);
