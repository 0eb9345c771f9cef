import type { PaymentMethod } from '../tables/payments';
import type { Payment, Visitor } from '../tables/tables';
import { addDays, addMonths, type Day, dayOf, firstDayOf, monthOf, yearOf } from '../time/days';
import type { ProgrammeName } from './academy';
import type { Member } from './members';
import { SAMPLE_CLUB, type Setting } from './setting';
import type { Visits } from './visits';

const MONTHLY_FEES_MINOR: Record<ProgrammeName, number> = { Adults: 8500, Kids: 5500 };
/** Fees have gone up by this much every second year. */
const RISE_MINOR = 500;
const DROP_IN_MINOR = 1500;
const METHODS: PaymentMethod[] = ['transfer', 'transfer', 'transfer', 'card', 'card', 'cash'];
const MONTHS_MISSED = 0.02;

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
    note: null,
    recordedBy: ownerId,
    ...details,
  };
}

/** Most pay in the first days of each month, and some are always late. */
export function monthlyFeesOf(setting: Setting, { student, programme, lastDay }: Member): Payment[] {
  const { random, today } = setting;
  const usualMethod = random.pick(METHODS);
  const mostDaysLate = random.pick([1, 3, 3, 6, 6, 12, 24]);
  const payments: Payment[] = [];
  for (let month = monthOf(student.joinedOn); month <= monthOf(lastDay); month = addMonths(month, 1)) {
    const isFirst = month === monthOf(student.joinedOn);
    const paidOn = isFirst ? student.joinedOn : addDays(firstDayOf(month), random.integer(0, mostDaysLate));
    if (paidOn > today || random.chance(MONTHS_MISSED)) continue;
    const fee = MONTHLY_FEES_MINOR[programme] - RISE_MINOR * Math.floor((yearOf(today) - yearOf(month)) / 2);
    const method = random.chance(0.9) ? usualMethod : random.pick(METHODS);
    payments.push(payment(setting, fee, paidOn, { studentId: student.id, periodMonth: month, method }));
  }
  return payments;
}

/** A visitor's first class is free. */
export const dropInsOf = (setting: Setting, { person, sessions }: Visits<Visitor>): Payment[] =>
  sessions
    .slice(1)
    .map(({ startsAt }) => payment(setting, DROP_IN_MINOR, dayOf(startsAt), { visitorId: person.id, note: 'Drop-in' }));
