import type { Income } from '@rollbook/client/reports/charts';
import { digitsOf } from '@rollbook/core/money/currencies';
import { sumTakings } from '@rollbook/core/reports/income';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';
import { TimeChart } from '../../ui/charts/time-chart';
import { useTimeAxis } from './use-time-axis';

export function IncomeChart({ income, isOnlyCurrency }: { income: Income; isOnlyCurrency: boolean }): ReactElement {
  const { t } = useTranslation();
  const { money, number } = useFormat();
  const { currency, total, grain, takings } = income;
  const { refundedMinor } = sumTakings(takings);
  const label = t('reports.income.title');
  const axis = useTimeAxis(
    income,
    ({ amountMinor }) => [amountMinor / 10 ** digitsOf(currency)],
    ({ amountMinor }) => [money(amountMinor, currency)],
  );
  return (
    <TimeChart
      chart={{
        ...axis,
        title: isOnlyCurrency ? label : t('reports.income.titleIn', { currency }),
        shape: 'columns',
        unit: t(`reports.${grain}.income`, { currency }),
        formatTick: number,
        series: [{ label, tone: 'good' }],
        columns: [label],
      }}
      figures={[
        {
          value: money(total.amountMinor, currency),
          label: t(refundedMinor ? 'reports.income.net' : 'reports.income.received'),
        },
        ...(refundedMinor ? [{ value: money(-refundedMinor, currency), label: t('reports.income.refunded') }] : []),
      ]}
      nothing={takings.length === 0 ? t('reports.income.none') : undefined}
    />
  );
}
