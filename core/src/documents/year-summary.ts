import { totalsByCurrency } from '../money/totals';
import { sumTakings, type Takings, type TakingsSum } from '../reports/income';
import { PAYMENT_CATEGORIES, PAYMENT_METHODS, type PaymentCategory, type PaymentMethod } from '../tables/payments';
import { addMonths, type Month, yearOf } from '../time/days';
import { fileNameOf } from './file-name';
import type { Content } from './markup';
import { type Letterhead, type PageWord, type Printable, page } from './page';
import { beside, type Column, dense, figures, note, section, table } from './parts';
import type { Wording } from './wording';

export interface YearSummary {
  letterhead: Letterhead;
  firstMonth: Month;
  takings: Takings[];
}

type YearWording = Wording<
  | PageWord
  | 'common.range'
  | 'documents.total'
  | `books.year.${'kind' | 'fileName' | 'month' | 'received' | 'refunds' | 'net' | 'basis'}`
  | `books.year.${'byCategory' | 'byMethod' | 'refundsByCategory' | 'refundsByMethod'}`
  | `payments.editor.${'category' | 'method'}`
  | `payments.categories.${PaymentCategory}`
  | `payments.methods.${PaymentMethod}`
>;

/** One category or method. */
interface Group {
  label: string;
  takings: Takings[];
}

function yearIn(currency: string, takings: Takings[], months: Month[], { t, format }: YearWording): Content {
  const money = (amountMinor: number): string => format.money(amountMinor, currency);
  const cellOf = (parts: Takings[], figure: keyof TakingsSum): string =>
    sumTakings(parts)[figure] === 0 ? '–' : money(sumTakings(parts)[figure]);
  const column = (heading: string, parts: Takings[], figure: keyof TakingsSum): Column<Month> => ({
    heading,
    isFigure: true,
    cell: (month) =>
      cellOf(
        parts.filter((part) => part.month === month),
        figure,
      ),
    total: money(sumTakings(parts)[figure]),
  });
  const byMonth = (groups: Group[]): Content =>
    dense(
      table(
        [
          { heading: t('books.year.month'), cell: (month) => format.month(month), total: t('documents.total') },
          ...groups
            .filter((group) => sumTakings(group.takings).receivedMinor > 0)
            .map((group) => column(group.label, group.takings, 'receivedMinor')),
          column(t('books.year.refunds'), takings, 'refundedMinor'),
          column(t('books.year.net'), takings, 'amountMinor'),
        ],
        months,
      ),
    );
  const { receivedMinor, refundedMinor, amountMinor } = sumTakings(takings);
  const refunds = (heading: string, groups: Group[]): Content =>
    dense(
      table<Group>(
        [
          { heading, cell: ({ label }) => label, total: t('documents.total') },
          {
            heading: t('books.year.refunds'),
            isFigure: true,
            cell: (group) => cellOf(group.takings, 'refundedMinor'),
            total: money(refundedMinor),
          },
        ],
        groups.filter((group) => sumTakings(group.takings).refundedMinor < 0),
      ),
    );
  const categories = PAYMENT_CATEGORIES.map((key) => ({
    label: t(`payments.categories.${key}`),
    takings: takings.filter(({ category }) => category === key),
  }));
  const methods = PAYMENT_METHODS.map((key) => ({
    label: t(`payments.methods.${key}`),
    takings: takings.filter(({ method }) => method === key),
  }));
  return [
    figures([
      [t('books.year.received'), money(receivedMinor)],
      [t('books.year.refunds'), money(refundedMinor)],
      [t('books.year.net'), money(amountMinor)],
    ]),
    note(t('books.year.basis')),
    section(t('books.year.byCategory', { currency }), byMonth(categories)),
    section(t('books.year.byMethod', { currency }), byMonth(methods)),
    refundedMinor < 0 &&
      beside([
        section(t('books.year.refundsByCategory'), refunds(t('payments.editor.category'), categories)),
        section(t('books.year.refundsByMethod'), refunds(t('payments.editor.method'), methods)),
      ]),
  ];
}

/** It names nobody, since it is made to leave the club. */
export function yearDocument({ letterhead, firstMonth, takings }: YearSummary, wording: YearWording): Printable {
  const { t, format } = wording;
  const months = Array.from({ length: 12 }, (_, step) => addMonths(firstMonth, step));
  const lastMonth = addMonths(firstMonth, 11);
  const used = totalsByCurrency(takings.map(({ currency }) => ({ currency, amountMinor: 0 })));
  const body = (used.length > 0 ? used : [letterhead.club]).map(({ currency }) =>
    yearIn(
      currency,
      takings.filter((part) => part.currency === currency),
      months,
      wording,
    ),
  );
  const isCalendarYear = yearOf(firstMonth) === yearOf(lastMonth);
  const year = String(yearOf(firstMonth));
  const title = isCalendarYear
    ? year
    : t('common.range', { from: format.month(firstMonth), to: format.month(lastMonth) });
  const name = fileNameOf(t('books.year.fileName', { club: letterhead.club.name }), isCalendarYear ? year : firstMonth);
  return page({ letterhead, kind: t('books.year.kind'), title, name, body }, wording);
}
