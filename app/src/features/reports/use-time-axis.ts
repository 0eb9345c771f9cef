import type { OverTime } from '@rollbook/client/reports/charts';
import type { Span } from '@rollbook/core/reports/spans';
import { monthOf, yearOf } from '@rollbook/core/time/days';
import { wholeMonthOf } from '@rollbook/core/time/periods';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';
import type { Chart } from '../../ui/charts/chart';

const WEEKS_IN_YEAR = 53;

/** Names a report's weeks or months, and gives each its values to draw and its cells to read. */
export function useTimeAxis<Sum>(
  { grain, spans, total }: OverTime<Sum>,
  valuesOf: (sum: Sum) => number[],
  cellsOf: (sum: Sum) => string[],
): Pick<Chart, 'pointLabel' | 'partialLabel' | 'points' | 'totals'> {
  const { t } = useTranslation();
  const format = useFormat();
  function nameOf(span: Span): string {
    const month = wholeMonthOf(span);
    return month ? format.month(month) : format.period(span);
  }
  const tickOf = ({ from }: Span): string =>
    grain === 'week' && spans.length <= WEEKS_IN_YEAR
      ? format.day(from, 'short')
      : t('reports.shortMonth', { month: format.monthName(monthOf(from), 'short'), year: yearOf(from) });
  return {
    pointLabel: t(`reports.${grain}.name`),
    partialLabel: t(`reports.${grain}.partial`),
    points: spans.map((span) => ({
      name: nameOf(span),
      tick: tickOf(span),
      isPartial: span.isPartial,
      values: valuesOf(span),
      cells: cellsOf(span),
    })),
    totals: cellsOf(total),
  };
}
