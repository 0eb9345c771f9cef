import { DETAIL_FIELDS, type DetailField, type KeptEntry } from '@rollbook/client/sync/kept-entries';
import type { NamedRow, Names } from '@rollbook/client/sync/named-rows';
import { fullName } from '@rollbook/core/students/names';
import type { Row, TableName } from '@rollbook/core/tables/tables';
import { dayOf, timeOf, type WallClock } from '@rollbook/core/time/days';
import type { TFunction } from 'i18next';
import type words from '../../i18n/en/sync.json';
import type { Format } from '../../i18n/format';

type Choice = keyof typeof words.choices;
/** A table that is missing here does not compile. */
type Namers = { [T in TableName]: (row: Row<T>, names: Names) => string };

export interface RowWords {
  /** "Payment of €50.00 by Ana Silva". */
  describeRow(named: NamedRow): string;
  /** What was done to a row, and what else it takes to do that again. */
  describeEntry(entry: KeptEntry): { title: string; details: string };
}

export function createRowWords(t: TFunction, format: Format): RowWords {
  const unknown = t('sync.rows.unknown');
  const when = (clock: WallClock): string =>
    t('sync.rows.when', { day: format.day(dayOf(clock)), time: format.time(timeOf(clock)) });
  const session = (name = unknown, startsAt?: WallClock): string =>
    startsAt ? t('sync.rows.sessions', { name, when: when(startsAt) }) : name;

  const namers: Namers = {
    clubs: ({ name }) => t('sync.rows.clubs', { name }),
    memberships: ({ displayName }) => t('sync.rows.memberships', { name: displayName }),
    programmes: ({ name }) => t('sync.rows.programmes', { name }),
    ranks: ({ name }) => t('sync.rows.ranks', { name }),
    groups: ({ name }) => t('sync.rows.groups', { name }),
    feePlans: ({ name }) => t('sync.rows.feePlans', { name }),
    planPrices: ({ amountMinor, currency, fromMonth }, { plan = unknown }) =>
      t('sync.rows.planPrices', { amount: format.money(amountMinor, currency), plan, month: format.month(fromMonth) }),
    families: ({ payerName }) => t('sync.rows.families', { name: payerName }),
    students: (student) => t('sync.rows.students', { name: fullName(student) }),
    erasures: () => t('sync.rows.erasures'),
    merges: (_, { person = unknown }) => t('sync.rows.merges', { person }),
    visitors: ({ name }) => t('sync.rows.visitors', { name }),
    studentGroups: (_, { person = unknown, group = unknown }) => t('sync.rows.studentGroups', { person, group }),
    promotions: ({ isStart }, { person = unknown, rank = unknown }) =>
      t(isStart ? 'sync.rows.startingRank' : 'sync.rows.promotions', { person, rank }),
    enrolments: ({ planId, fromMonth }, { person = unknown, plan = unknown }) =>
      t(planId ? 'sync.rows.enrolments' : 'sync.rows.endOfPlan', { person, plan, month: format.month(fromMonth) }),
    pauses: ({ fromMonth }, { person = unknown }) => t('sync.rows.pauses', { person, month: format.month(fromMonth) }),
    waivers: ({ month }, { person = unknown }) => t('sync.rows.waivers', { person, month: format.month(month) }),
    series: ({ title }) => t('sync.rows.series', { name: title }),
    closures: ({ startDate, endDate }) =>
      t('sync.rows.closures', { from: format.day(startDate), to: format.day(endDate) }),
    sessions: ({ title, startsAt }) => session(title, startsAt),
    attendance: ({ visitorName }, names) =>
      t('sync.rows.attendance', {
        person: names.person ?? visitorName ?? unknown,
        session: session(names.session, names.sessionStartsAt),
      }),
    payments: ({ amountMinor, currency }, { person = unknown }) =>
      t(amountMinor < 0 ? 'sync.rows.refund' : 'sync.rows.payments', {
        amount: format.money(Math.abs(amountMinor), currency),
        person,
      }),
  };

  const choice = (value: Choice): string => t(`sync.choices.${value}`);
  const writers: Record<DetailField, (value: never) => string> = {
    status: choice,
    kind: choice,
    method: choice,
    birthDate: format.day,
    joinedOn: format.day,
    date: format.day,
    paidOn: format.day,
    startDate: format.day,
    endDate: format.day,
    periodMonth: format.month,
    weekdays: (days: number[]) => format.list(days.map((day) => format.weekday(day))),
    startTime: format.time,
    endTime: format.time,
    endsAt: when,
    stripes: format.number,
    count: format.number,
    location: String,
    contact: String,
    visitorContact: String,
    taughtBy: String,
    alert: String,
    note: String,
    notes: String,
  };

  const describeRow = ({ table, row, names }: NamedRow): string => namers[table](row as never, names);

  function describeDetail({ row, change }: KeptEntry, field: DetailField): string[] {
    if (!(field in row)) return [];
    const cleared = change === 'update' ? t('sync.entry.cleared') : '';
    const value = row[field] === null ? cleared : writers[field](row[field] as never);
    return value ? [t('sync.entry.detail', { label: t(`sync.details.${field}`), value })] : [];
  }

  return {
    describeRow,
    describeEntry: (entry) => ({
      title: t(`sync.entry.${entry.change}`, { row: describeRow(entry) }),
      details: DETAIL_FIELDS.flatMap((field) => describeDetail(entry, field)).join(t('sync.entry.separator')),
    }),
  };
}
