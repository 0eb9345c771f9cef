import { chargedMonths, isUsable, type LedgerMonth } from '../dues/charges';
import type { Tariff } from '../dues/terms';
import type { Payment, Visitor } from '../tables/tables';
import { addDays, addMonths, type Day, dayOf, daysBetween, firstDayOf, monthOf } from '../time/days';
import type { Member } from './members';
import type { Payer } from './payers';
import { DROP_IN_MINOR } from './plans';
import { SAMPLE_CLUB, type Setting } from './setting';
import type { Visits } from './visits';

type Sale = Pick<Payment, 'category' | 'amountMinor' | 'note'>;

const SEMINAR: Sale = { category: 'seminar', amountMinor: 3000, note: null };
const SALES: Sale[] = [
  { category: 'grading', amountMinor: 2500, note: null },
  { category: 'grading', amountMinor: 2500, note: null },
  { category: 'equipment', amountMinor: 9000, note: 'Club gi' },
  { category: 'equipment', amountMinor: 3500, note: 'Rash guard' },
  { category: 'other', amountMinor: 2000, note: 'Competition bus' },
];
const DAYS_BETWEEN_SALES = 300;
const REFUNDED = 0.02;

function payment({ random, ownerId }: Setting, amountMinor: number, paidOn: Day, details: Partial<Payment>): Payment {
  return {
    id: random.id(),
    studentId: null,
    visitorId: null,
    amountMinor,
    currency: SAMPLE_CLUB.currency,
    method: 'cash',
    paidOn,
    category: 'fees',
    periodMonth: null,
    months: 1,
    refundOf: null,
    splitId: null,
    isDistinct: false,
    paidAsVisitor: false,
    note: null,
    recordedBy: ownerId,
    ...details,
  };
}

function settle(setting: Setting, payer: Payer, charged: LedgerMonth, before: LedgerMonth | undefined): Payment[] {
  const { month, terms, chargedMinor } = charged;
  if (!terms || chargedMinor === 0) return [];
  const { id: studentId, joinedOn } = payer.member.student;
  const details = { studentId, method: payer.method };
  if (terms.plan.kind === 'recurring') {
    const paidOn = month === monthOf(joinedOn) ? joinedOn : addDays(firstDayOf(month), payer.daysLate);
    const covered = { periodMonth: month, months: terms.plan.everyMonths };
    return paidOn > setting.today ? [] : [payment(setting, chargedMinor, paidOn, { ...details, ...covered })];
  }
  const days = payer.account.visits.filter((day) => monthOf(day) === month);
  if (terms.plan.kind === 'dropIn') {
    const classesOn = (day: Day): number => days.filter((other) => other === day).length;
    return [...new Set(days)].map((day) => payment(setting, terms.priceMinor * classesOn(day), day, details));
  }
  const card = before?.card ?? null;
  const onOldCard = days.filter((day, index) => isUsable(card, terms.plan.id, day) && index < card.classesLeft);
  return [payment(setting, chargedMinor, days[onOldCard.length] as Day, details)];
}

/** What the dues function charges is what is paid, except for the months that the payer is behind. */
function feesOf(setting: Setting, tariff: Tariff, payer: Payer): Payment[] {
  const lastPaid = addMonths(monthOf(payer.member.lastDay), -payer.monthsBehind);
  const payments: Payment[] = [];
  let before: LedgerMonth | undefined;
  for (const charged of chargedMonths(payer.enrolment.fromMonth, payer.account, tariff)) {
    if (charged.month > lastPaid) break;
    payments.push(...settle(setting, payer, charged, before));
    before = charged;
  }
  return payments;
}

/** What siblings pay on one day is one payment, split among them. */
export function feesOfAll(setting: Setting, tariff: Tariff, payers: readonly Payer[]): Payment[] {
  const firstParts = new Map<string, Payment>();
  return payers.flatMap((payer) => {
    const fees = feesOf(setting, tariff, payer);
    const { familyId } = payer.member.student;
    for (const part of familyId ? fees : []) {
      const first = firstParts.get(`${familyId} ${part.paidOn}`);
      if (first) first.splitId = part.splitId = first.id;
      else firstParts.set(`${familyId} ${part.paidOn}`, part);
    }
    return fees;
  });
}

/** Seminars, gradings and kit, which no dues depend on. */
export function salesTo(setting: Setting, { person, sessions }: Visits<Member>): Payment[] {
  const { random } = setting;
  const { id: studentId, joinedOn } = person.student;
  const sell = (sale: Sale, day: Day): Payment =>
    payment(setting, sale.amountMinor, day, { ...sale, studentId, method: random.pick(['cash', 'card'] as const) });
  const trainings = sessions.filter(({ kind }) => kind === 'training');
  return [
    ...sessions.filter(({ kind }) => kind === 'seminar').map(({ startsAt }) => sell(SEMINAR, dayOf(startsAt))),
    ...random
      .some(trainings, Math.round(daysBetween(joinedOn, person.lastDay) / DAYS_BETWEEN_SALES))
      .map(({ startsAt }) => sell(random.pick(SALES), dayOf(startsAt))),
  ];
}

export function refundsOf(setting: Setting, sales: readonly Payment[]): Payment[] {
  const { random, today } = setting;
  const kit = sales.filter(({ category, paidOn }) => category === 'equipment' && addDays(paidOn, 7) <= today);
  return random.some(kit, Math.ceil(kit.length * REFUNDED)).map(({ id, studentId, amountMinor, ...sale }) =>
    payment(setting, -amountMinor, addDays(sale.paidOn, 7), {
      studentId,
      method: sale.method,
      category: sale.category,
      refundOf: id,
      note: 'Wrong size',
    }),
  );
}

/** A visitor's first class is free. */
export const dropInsOf = (setting: Setting, { person, sessions }: Visits<Visitor>): Payment[] =>
  sessions
    .slice(1)
    .map(({ startsAt }) => payment(setting, DROP_IN_MINOR, dayOf(startsAt), { visitorId: person.id, note: 'Drop-in' }));
