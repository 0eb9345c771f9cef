import { html } from 'hono/html';
import { type BeltWord, belt } from '../documents/belt';
import { fileNameOf } from '../documents/file-name';
import { aside, type Content, lines, tag, typed } from '../documents/markup';
import { type Letterhead, type PageWord, type Printable, page } from '../documents/page';
import { amounts, type Column, facts, figures, note, section, table } from '../documents/parts';
import type { Wording } from '../documents/wording';
import type { Money } from '../money/totals';
import type { HeldRank } from '../promotions/history';
import { fullName } from '../students/names';
import type { PaymentCategory, PaymentMethod } from '../tables/payments';
import type { Enrolment, Pause, Payment, Promotion, Rank, Row, Session, Student } from '../tables/tables';
import { addMonths, type Day, dayOf, type Month } from '../time/days';

export interface StudentReport {
  letterhead: Letterhead;
  student: Student;
  groups: string[];
  belts: HeldRank[];
  promotions: (Promotion & { rank: Rank | undefined })[];
  enrolments: (Enrolment & { plan: string | null })[];
  pauses: Pause[];
  waivers: Row<'waivers'>[];
  payments: Payment[];
  paid: Money[];
  visits: Pick<Session, 'title' | 'startsAt' | 'endsAt' | 'status' | 'taughtBy'>[];
}

type StudentWording = Wording<
  | PageWord
  | BeltWord
  | `exporting.columns.${'birthDate' | 'contact' | 'groups' | 'joined' | 'status' | 'notes' | 'belt' | 'startingBelt'}`
  | `exporting.columns.${'date' | 'time' | 'class' | 'paidOn' | 'amount' | 'method' | 'forMonth' | 'note'}`
  | `exporting.columns.${'alert' | 'taughtBy' | 'leftOn' | 'plan' | 'ownPrice' | 'category'}`
  | `exporting.student.${'plans' | 'pauses' | 'waivers' | 'from' | 'to' | 'month' | 'reason' | 'noPlan' | 'months'}`
  | `payments.categories.${PaymentCategory}`
  | 'payments.refund.name'
  | `exporting.cells.${'active' | 'archived'}`
  | `exporting.sheets.${'attendance' | 'payments' | 'promotions'}`
  | `exporting.student.${'kind' | 'none' | 'classesBefore'}`
  | `documents.monthly.${'visits' | 'paid'}`
  | `payments.methods.${PaymentMethod}`
  | 'sessions.standings.cancelled'
>;

const paragraphs = (text: string | null): Content => text && lines(text.split('\n').map(typed));

/** Each part only if there is something in it, so a club without plans sees none. */
function feeHistories({ enrolments, pauses, waivers }: StudentReport, { t, format }: StudentWording): Content {
  const monthly = <Entry>(heading: string, monthIn: (row: Entry) => Month | null): Column<Entry> => ({
    heading,
    percent: 22,
    cell: (row) => {
      const month = monthIn(row);
      return month && format.month(month);
    },
  });
  const listed = <Entry extends { reason: string | null }>(
    title: string,
    rows: Entry[],
    columns: Column<Entry>[],
  ): Content =>
    rows.length > 0 &&
    section(
      title,
      table([...columns, { heading: t('exporting.student.reason'), cell: ({ reason }) => paragraphs(reason) }], rows),
    );
  return [
    listed(t('exporting.student.plans'), enrolments, [
      monthly(t('exporting.student.from'), ({ fromMonth }) => fromMonth),
      {
        heading: t('exporting.columns.plan'),
        percent: 30,
        cell: ({ plan }) => (plan ? typed(plan) : t('exporting.student.noPlan')),
      },
      {
        heading: t('exporting.columns.ownPrice'),
        percent: 16,
        cell: ({ amountMinor, currency }) => amountMinor !== null && format.money(amountMinor, currency),
      },
    ]),
    listed(t('exporting.student.pauses'), pauses, [
      monthly(t('exporting.student.from'), ({ fromMonth }) => fromMonth),
      monthly(t('exporting.student.to'), ({ toMonth }) => toMonth),
    ]),
    listed(t('exporting.student.waivers'), waivers, [monthly(t('exporting.student.month'), ({ month }) => month)]),
  ];
}

function monthsCovered({ periodMonth, months }: Payment, { t, format }: StudentWording): Content {
  if (!periodMonth) return null;
  const [from, to] = [format.month(periodMonth), format.month(addMonths(periodMonth, months - 1))];
  return months > 1 ? t('exporting.student.months', { from, to }) : from;
}

function histories({ promotions, payments, visits }: StudentReport, wording: StudentWording): Content {
  const { t, format } = wording;
  const dated = <Row>(heading: string, dayIn: (row: Row) => Day): Column<Row> => ({
    heading,
    percent: 22,
    cell: (row) => format.day(dayIn(row), 'long'),
  });
  const listed = <Row>(title: string, rows: readonly Row[], columns: Column<Row>[]): Content =>
    section(title, rows.length > 0 ? table(columns, rows) : note(t('exporting.student.none')));
  const teacher: Column<StudentReport['visits'][number]> = {
    heading: t('exporting.columns.taughtBy'),
    percent: 22,
    cell: ({ taughtBy }) => taughtBy && typed(taughtBy),
  };
  return [
    listed(t('exporting.sheets.promotions'), promotions, [
      dated(t('exporting.columns.date'), ({ date }) => date),
      {
        heading: t('exporting.columns.belt'),
        percent: 46,
        cell: ({ rank, stripes, isStart }) =>
          html`${rank && belt({ rank, stripes }, wording)}${isStart && tag(t('exporting.columns.startingBelt'))}`,
      },
      {
        heading: t('exporting.columns.note'),
        cell: ({ note, classesBefore: count }) => [
          paragraphs(note),
          count > 0 && aside(t('exporting.student.classesBefore', { count })),
        ],
      },
    ]),
    listed(t('exporting.sheets.payments'), payments, [
      dated(t('exporting.columns.paidOn'), ({ paidOn }) => paidOn),
      { heading: t('exporting.columns.method'), percent: 13, cell: ({ method }) => t(`payments.methods.${method}`) },
      {
        heading: t('exporting.columns.category'),
        percent: 14,
        cell: ({ category }) => t(`payments.categories.${category}`),
      },
      {
        heading: t('exporting.columns.forMonth'),
        percent: 20,
        cell: (payment) => (payment.refundOf ? tag(t('payments.refund.name')) : monthsCovered(payment, wording)),
      },
      { heading: t('exporting.columns.note'), cell: ({ note }) => paragraphs(note) },
      {
        heading: t('exporting.columns.amount'),
        isFigure: true,
        cell: ({ amountMinor, currency }) => format.money(amountMinor, currency),
      },
    ]),
    listed(t('exporting.sheets.attendance'), visits, [
      dated(t('exporting.columns.date'), ({ startsAt }) => dayOf(startsAt)),
      { heading: t('exporting.columns.time'), percent: 24, cell: (visit) => format.span(visit) },
      {
        heading: t('exporting.columns.class'),
        cell: ({ title, status }) =>
          html`${typed(title)}${status === 'cancelled' && tag(t('sessions.standings.cancelled'))}`,
      },
      ...(visits.some(({ taughtBy }) => taughtBy) ? [teacher] : []),
    ]),
  ];
}

/** All that the club holds on one student, to hand to that student. */
export function studentDocument(report: StudentReport, wording: StudentWording): Printable {
  const { t, format } = wording;
  const { letterhead, student, groups, belts, visits, paid } = report;
  const body = [
    facts([
      [t('exporting.columns.birthDate'), student.birthDate && format.day(student.birthDate, 'long')],
      [t('exporting.columns.contact'), student.contact && typed(student.contact)],
      [t('exporting.columns.joined'), format.day(student.joinedOn, 'long')],
      [
        t('exporting.columns.status'),
        t(student.status === 'active' ? 'exporting.cells.active' : 'exporting.cells.archived'),
      ],
      [t('exporting.columns.leftOn'), student.leftOn && format.day(student.leftOn, 'long')],
      [t('exporting.columns.groups'), groups.length > 0 && lines(groups.map(typed))],
      [t('exporting.columns.belt'), belts.length > 0 && lines(belts.map((held) => belt(held, wording)))],
    ]),
    figures([
      [t('documents.monthly.visits'), format.number(visits.filter(({ status }) => status === 'held').length)],
      [t('documents.monthly.paid'), amounts(paid, format)],
    ]),
    student.alert && section(t('exporting.columns.alert'), paragraphs(student.alert)),
    student.notes && section(t('exporting.columns.notes'), paragraphs(student.notes)),
    feeHistories(report, wording),
    histories(report, wording),
  ];
  const title = fullName(student);
  const name = fileNameOf(title, letterhead.madeOn);
  return page({ letterhead, kind: t('exporting.student.kind'), title, name, body }, wording);
}
