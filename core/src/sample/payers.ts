import type { Account } from '../dues/account';
import { type Tariff, termsIn } from '../dues/terms';
import { enrolmentId, waiverId } from '../ids';
import type { PaymentMethod } from '../tables/payments';
import type { Enrolment, Pause, Row } from '../tables/tables';
import { addMonths, type Day, dayOf, daysBetween, monthOf, monthsBetween } from '../time/days';
import type { Member } from './members';
import { type PlanName, planId } from './plans';
import type { Setting } from './setting';
import type { Visits } from './visits';

/** A family has one habit for all its students. */
interface Habit {
  method: PaymentMethod;
  daysLate: number;
}

/** A member, with what they are charged and how they pay it. */
export interface Payer extends Habit {
  member: Member;
  enrolment: Enrolment;
  waivers: Row<'waivers'>[];
  account: Account;
  /** How many of their last months are not paid. */
  monthsBehind: number;
}

const METHODS: PaymentMethod[] = ['transfer', 'transfer', 'transfer', 'card', 'card', 'cash'];
/** Most pay on the first, so that the club is mostly paid up on any day. */
const DAYS_LATE = [0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 2, 4, 9];
/** One in so many of those who pay monthly and alone is behind, by these numbers of months in turn. */
const ONE_BEHIND_IN = 3;
const MONTHS_BEHIND = [2, 1, 1, 3, 1, 1, 1, 1, 1, 1];
const LEFT_OWING = 0.02;
const QUARTERLY = 0.33;
const ON_CARDS = 0.3;
const MOST_CLASSES_A_WEEK_ON_A_CARD = 1.5;
const SIBLINGS_PAY = 0.8;
const ONCE_WAIVED = 0.05;
const WAIVER_REASONS = ['Helped at the tournament', 'Brought a friend', 'Between jobs', 'Ill for most of the month'];

const trainingDays = ({ sessions }: Visits<Member>): Day[] =>
  sessions.filter(({ kind }) => kind === 'training').map(({ startsAt }) => dayOf(startsAt));

/** The few on the rarer plans are picked, not drawn, so that every club has some. */
function choosePlans({ random, today }: Setting, visits: readonly Visits<Member>[]): Map<Member, PlanName> {
  const aWeek = (visit: Visits<Member>): number =>
    (7 * visit.sessions.length) / (1 + daysBetween(visit.person.student.joinedOn, visit.person.lastDay));
  const plans = new Map<Member, PlanName>();
  const regulars = visits
    .filter(({ person }) => person.programme === 'Adults' && person.lastDay === today && !person.driftsFrom)
    .sort((a, b) => aWeek(a) - aWeek(b));
  const put = (name: PlanName, oneIn: number, fits: (visit: Visits<Member>) => boolean): void => {
    const chosen = regulars.filter((visit) => !plans.has(visit.person) && fits(visit));
    for (const { person } of chosen.slice(0, Math.ceil(visits.length / oneIn))) plans.set(person, name);
  };
  put('10-class card', 70, (visit) => trainingDays(visit).length % 10 === 9);
  put('Drop-in', 120, ({ sessions }) => sessions.length > 0 && sessions.length < 40);
  put('Assistant coaches', 80, ({ person }) => person.firstBelt > 0);

  const usualPlan = (visit: Visits<Member>): PlanName => {
    if (visit.person.programme === 'Kids') return 'Kids monthly';
    if (aWeek(visit) < MOST_CLASSES_A_WEEK_ON_A_CARD && random.chance(ON_CARDS)) return '10-class card';
    return random.chance(QUARTERLY) ? 'Adults quarterly' : 'Adults monthly';
  };
  return new Map(visits.map((visit) => [visit.person, plans.get(visit.person) ?? usualPlan(visit)]));
}

function enrol({ clubId }: Setting, tariff: Tariff, member: Member, plan: PlanName, isSibling: boolean): Enrolment {
  const { id: studentId, joinedOn } = member.student;
  const fromMonth = monthOf(joinedOn);
  const enrolment: Enrolment = {
    id: enrolmentId(studentId, fromMonth),
    studentId,
    fromMonth,
    planId: planId(plan, clubId),
    amountMinor: null,
    currency: tariff.currency,
    reason: null,
  };
  const terms = isSibling && termsIn(fromMonth, [enrolment], tariff);
  return terms ? { ...enrolment, amountMinor: terms.priceMinor * SIBLINGS_PAY, reason: 'Sibling discount' } : enrolment;
}

function waiversOf({ random }: Setting, { student, lastDay }: Member): Row<'waivers'>[] {
  const months = monthsBetween(monthOf(student.joinedOn), monthOf(lastDay));
  if (months < 6 || !random.chance(ONCE_WAIVED)) return [];
  const month = addMonths(monthOf(lastDay), -random.integer(3, months - 1));
  return [{ id: waiverId(student.id, month), studentId: student.id, month, reason: random.pick(WAIVER_REASONS) }];
}

export function generatePayers(
  setting: Setting,
  tariff: Tariff,
  visits: readonly Visits<Member>[],
  allPauses: readonly Pause[],
): Payer[] {
  const { random } = setting;
  const plans = choosePlans(setting, visits);
  const habits = new Map<string, Habit>();
  let alone = 0;
  return visits.map((visit) => {
    const member = visit.person;
    const { id, familyId, status, leftOn } = member.student;
    const plan = plans.get(member) as PlanName;
    const isMonthly = plan === 'Adults monthly' || plan === 'Kids monthly';
    const familyHabit = habits.get(familyId ?? id);
    const habit = familyHabit ?? { method: random.pick(METHODS), daysLate: random.pick(DAYS_LATE) };
    habits.set(familyId ?? id, habit);
    const enrolment = enrol(setting, tariff, member, plan, !!familyHabit);
    const waivers = isMonthly ? waiversOf(setting, member) : [];
    const pauses = allPauses.filter(({ studentId }) => studentId === id);

    let monthsBehind = 0;
    if (isMonthly && status === 'archived') monthsBehind = Number(random.chance(LEFT_OWING));
    else if (isMonthly && !familyId && pauses.every(({ toMonth }) => toMonth)) {
      const turn = alone++ / ONE_BEHIND_IN;
      monthsBehind = MONTHS_BEHIND[turn % MONTHS_BEHIND.length] ?? 0;
    }
    const account: Account = {
      status,
      leftOn,
      enrolments: [enrolment],
      pauses,
      waivedMonths: waivers.map(({ month }) => month),
      payments: [],
      visits: trainingDays(visit),
    };
    return { ...habit, member, enrolment, waivers, account, monthsBehind };
  });
}
