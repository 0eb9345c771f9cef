import { html } from 'hono/html';
import { sumOf } from '../lists';
import { type Money, totalsByCurrency } from '../money/totals';
import { type DayAttendance, sumAttendance } from '../reports/attendance';
import { fullName, type Named, sortByName } from '../students/names';
import { PAYMENT_METHODS, type PaymentMethod } from '../tables/payments';
import { SESSION_KINDS, type SessionKind } from '../tables/sessions';
import type { Payment } from '../tables/tables';
import type { Month } from '../time/days';
import { fileNameOf } from './file-name';
import { aside, type Content, lines, tag, typed } from './markup';
import { type Letterhead, type PageWord, type Printable, page } from './page';
import { amounts, beside, type Column, figures, note, section, table } from './parts';
import type { Wording } from './wording';

type MonthPayment = Money & Pick<Payment, 'method' | 'paidOn'>;

export interface PersonsMonth extends Named {
  isArchived: boolean;
  visits: number;
  /** Earliest first. */
  payments: MonthPayment[];
}

export interface MonthlyReport {
  letterhead: Letterhead;
  month: Month;
  attendance: DayAttendance[];
  differentPeople: number;
  students: PersonsMonth[];
  visitors: PersonsMonth[];
}

type MonthlyWording = Wording<
  | PageWord
  | `documents.${'name' | 'students' | 'visitors' | 'total'}`
  | `documents.monthly.${'kind' | 'fileName' | 'held' | 'sessions' | 'visits' | 'people' | 'income' | 'attendance'}`
  | `documents.monthly.${'payments' | 'payment' | 'refund' | 'refunded' | 'paid' | 'archived' | 'noStudents' | 'method'}`
  | 'payments.editor.method'
  | `payments.methods.${PaymentMethod}`
  | 'sessions.fields.kind'
  | `sessions.kinds.${SessionKind}`
>;

const paymentsOf = (people: readonly PersonsMonth[]): MonthPayment[] => people.flatMap(({ payments }) => payments);

const isRefund = ({ amountMinor }: MonthPayment): boolean => amountMinor < 0;

function kindsTable({ attendance }: MonthlyReport, { t, format }: MonthlyWording): Content {
  const counted = (heading: string, count: 'sessions' | 'participants'): Column<SessionKind> => ({
    heading,
    isFigure: true,
    cell: (kind) => format.number(sumAttendance(attendance.filter((day) => day.kind === kind))[count]),
    total: format.number(sumAttendance(attendance)[count]),
  });
  return table(
    [
      { heading: t('sessions.fields.kind'), cell: (kind) => t(`sessions.kinds.${kind}`), total: t('documents.total') },
      counted(t('documents.monthly.sessions'), 'sessions'),
      counted(t('documents.monthly.visits'), 'participants'),
    ],
    SESSION_KINDS,
  );
}

function methodsTable(payments: readonly MonthPayment[], { t, format }: MonthlyWording): Content {
  const by = (method: PaymentMethod): MonthPayment[] => payments.filter((payment) => payment.method === method);
  const countOf = (some: readonly MonthPayment[]): string => format.number(some.filter((one) => !isRefund(one)).length);
  return table<PaymentMethod>(
    [
      {
        heading: t('payments.editor.method'),
        cell: (method) => t(`payments.methods.${method}`),
        total: t('documents.total'),
      },
      {
        heading: t('documents.monthly.payments'),
        isFigure: true,
        cell: (method) => countOf(by(method)),
        total: countOf(payments),
      },
      {
        heading: t('documents.monthly.paid'),
        isFigure: true,
        cell: (method) => amounts(totalsByCurrency(by(method)), format),
        total: amounts(totalsByCurrency(payments), format),
      },
    ],
    PAYMENT_METHODS,
  );
}

function peopleTable(people: readonly PersonsMonth[], { t, format }: MonthlyWording): Content {
  const described = (payment: MonthPayment): string =>
    t(isRefund(payment) ? 'documents.monthly.refund' : 'documents.monthly.payment', {
      day: format.day(payment.paidOn, 'short'),
      method: t(`payments.methods.${payment.method}`),
      amount: format.money(payment.amountMinor, payment.currency),
    });
  return table<PersonsMonth>(
    [
      {
        heading: t('documents.name'),
        cell: (person) => html`${typed(fullName(person))}${person.isArchived && tag(t('documents.monthly.archived'))}`,
        total: t('documents.total'),
      },
      {
        heading: t('documents.monthly.visits'),
        isFigure: true,
        cell: ({ visits }) => format.number(visits),
        total: format.number(sumOf(people, ({ visits }) => visits)),
      },
      {
        heading: t('documents.monthly.payments'),
        percent: 38,
        cell: ({ payments }) => lines(payments.map(described).map(aside)),
      },
      {
        heading: t('documents.monthly.paid'),
        isFigure: true,
        cell: ({ payments }) => amounts(totalsByCurrency(payments), format),
        total: amounts(totalsByCurrency(paymentsOf(people)), format),
      },
    ],
    sortByName(people, format.locale),
  );
}

export function monthlyDocument(report: MonthlyReport, wording: MonthlyWording): Printable {
  const { t, format } = wording;
  const { letterhead, month, attendance, students, visitors } = report;
  const { sessions, participants } = sumAttendance(attendance);
  const payments = paymentsOf([...students, ...visitors]);
  const income =
    payments.length > 0 ? totalsByCurrency(payments) : [{ amountMinor: 0, currency: letterhead.club.currency }];
  const body = [
    figures([
      [t('documents.monthly.held'), format.number(sessions)],
      [t('documents.monthly.visits'), format.number(participants)],
      [t('documents.monthly.people'), format.number(report.differentPeople)],
      [t('documents.monthly.income'), amounts(income, format)],
    ]),
    beside([
      section(t('documents.monthly.attendance'), kindsTable(report, wording)),
      section(t('documents.monthly.income'), methodsTable(payments, wording)),
    ]),
    note(t('documents.monthly.method')),
    totalsByCurrency(payments.filter(isRefund)).map(({ amountMinor, currency }) =>
      note(t('documents.monthly.refunded', { amount: format.money(-amountMinor, currency) })),
    ),
    section(
      t('documents.students'),
      students.length > 0 ? peopleTable(students, wording) : note(t('documents.monthly.noStudents')),
    ),
    visitors.length > 0 && section(t('documents.visitors'), peopleTable(visitors, wording)),
  ];
  const name = fileNameOf(t('documents.monthly.fileName', { club: letterhead.club.name }), month);
  return page({ letterhead, kind: t('documents.monthly.kind'), title: format.month(month), name, body }, wording);
}
