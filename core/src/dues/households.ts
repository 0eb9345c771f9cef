import { sumOf } from '../lists';
import { keepOrder } from '../sessions/roll-order';
import { fullName, searchByName } from '../students/names';
import type { PaymentMethod } from '../tables/payments';
import type { Student } from '../tables/tables';
import type { Day, Month } from '../time/days';
import type { NextPayment } from './next-payment';

/** How someone last paid. */
export interface Habit {
  method: PaymentMethod;
  lastPaidOn: Day | null;
}

/** A student who owes, with the payment that settles it. */
export type Debt = Pick<Student, 'id' | 'firstName' | 'lastName' | 'status'> & NextPayment & Habit;

/** Whom a reminder goes to: a family's payer, or a student who is in none. */
export interface Household {
  /** The family's, or the student's. */
  id: string;
  payerName: string | null;
  contact: string | null;
  /** Never empty. */
  debts: readonly Debt[];
}

export const totalOf = (debts: readonly Debt[]): number => sumOf(debts, (debt) => debt.amountMinor);

export const sinceOf = (debts: readonly Debt[]): Month =>
  debts.map(({ periodMonth }) => periodMonth).sort()[0] as Month;

/** A family pays as it last did for any of them. */
export const methodOf = (debts: readonly Debt[]): PaymentMethod =>
  debts.reduce((last, debt) => ((debt.lastPaidOn ?? '') > (last.lastPaidOn ?? '') ? debt : last)).method;

/** A family is found whole, by its payer or by any of its students. */
export const searchHouseholds = (households: readonly Household[], query: string): readonly Household[] =>
  searchByName(households, query, ({ payerName, debts }) => [payerName, ...debts.map(fullName)].join(' '));

/** The list after the club has changed: whoever has paid keeps their place, and new debts join the end. */
export function keepHouseholds(shown: readonly Household[], owing: readonly Household[]): Household[] {
  const homeOf = new Map(owing.flatMap(({ id, debts }) => debts.map((debt) => [debt.id, id])));
  const staying = shown
    .map((household) => ({
      ...household,
      debts: household.debts.filter(({ id }) => (homeOf.get(id) ?? household.id) === household.id),
    }))
    .filter(({ debts }) => debts.length > 0);
  const shownDebts = new Map(staying.map(({ id, debts }) => [id, debts]));
  return keepOrder(
    staying,
    owing.map((household) => ({ ...household, debts: keepOrder(shownDebts.get(household.id) ?? [], household.debts) })),
  );
}
