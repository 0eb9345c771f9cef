import type { MonthlyReport, PersonsMonth } from '@rollbook/core/documents/monthly-report';
import { addTo } from '@rollbook/core/lists';
import { foldText } from '@rollbook/core/students/names';
import type { Payment, Student } from '@rollbook/core/tables/tables';
import { type Month, monthPeriod, type Period } from '@rollbook/core/time/days';
import { attendanceByDay, countDifferentPeople, visitorMarks, visitsByStudent } from '../reports/queries';
import { IN_LIST, list, type Reader } from '../store/reader';
import { letterheadOf } from './letterhead';

type PaymentsByPayer = Map<string, PersonsMonth['payments']>;

async function paymentsByPayer(db: Reader, { from, to }: Period): Promise<PaymentsByPayer> {
  const payments = await db.query<
    Pick<Payment, 'amountMinor' | 'currency' | 'method' | 'paidOn'> & { payerId: string }
  >(
    `SELECT coalesce(studentId, visitorId) AS payerId, amountMinor, currency, method, paidOn
     FROM payments WHERE paidOn BETWEEN ? AND ? ORDER BY paidOn, id`,
    [from, to],
  );
  const byPayer: PaymentsByPayer = new Map();
  for (const { payerId, ...payment } of payments) addTo(byPayer, payerId, payment);
  return byPayer;
}

/** Active students who had joined by then, and any other who came or paid. */
async function studentsIn(db: Reader, period: Period, payments: PaymentsByPayer): Promise<PersonsMonth[]> {
  const visits = await visitsByStudent(db, period);
  const students = await db.query<Pick<Student, 'id' | 'firstName' | 'lastName' | 'status'>>(
    `SELECT id, firstName, lastName, status FROM students
     WHERE (status = 'active' AND joinedOn <= ?) OR id ${IN_LIST} ORDER BY id`,
    [period.to, list([...visits.keys(), ...payments.keys()])],
  );
  return students.map(({ id, status, ...name }) => ({
    ...name,
    isArchived: status === 'archived',
    visits: visits.get(id) ?? 0,
    payments: payments.get(id) ?? [],
  }));
}

async function visitorsIn(db: Reader, period: Period, payments: PaymentsByPayer): Promise<PersonsMonth[]> {
  const visitors = new Map<string, PersonsMonth>();
  function visitor(key: string, firstName: string): PersonsMonth {
    const found = visitors.get(key) ?? {
      firstName,
      lastName: null,
      isArchived: false,
      visits: 0,
      payments: payments.get(key) ?? [],
    };
    visitors.set(key, found);
    return found;
  }
  for (const { visitorId, name } of await visitorMarks(db, period))
    visitor(visitorId ?? foldText(name), name).visits += 1;
  for (const { id, name } of await db.rows('visitors', `WHERE id ${IN_LIST}`, [list(payments.keys())]))
    visitor(id, name);
  return [...visitors.values()];
}

/** Visits are counted by the queries behind the charts, so that the two agree. */
export async function monthlyReport(db: Reader, month: Month): Promise<MonthlyReport> {
  const period = monthPeriod(month);
  const payments = await paymentsByPayer(db, period);
  return {
    letterhead: await letterheadOf(db),
    month,
    attendance: await attendanceByDay(db, period),
    differentPeople: await countDifferentPeople(db, period),
    students: await studentsIn(db, period, payments),
    visitors: await visitorsIn(db, period, payments),
  };
}
