import type { Income } from '@rollbook/client/reports/charts';
import { takingsBy } from '@rollbook/core/reports/income';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';
import { BarList } from '../../ui/charts/bar-list';
import { ChartCard } from '../../ui/charts/chart-card';

export function IncomeSources({ income, isOnlyCurrency }: { income: Income; isOnlyCurrency: boolean }): ReactElement {
  const { t } = useTranslation();
  const { money } = useFormat();
  const { currency, takings } = income;
  const shared = {
    valueHeading: t('reports.income.title'),
    tone: 'good',
    formatValue: (amountMinor: number) => money(amountMinor, currency),
  } as const;
  return (
    <ChartCard
      title={isOnlyCurrency ? t('books.sources.title') : t('books.sources.titleIn', { currency })}
      figures={[]}
    >
      <BarList
        {...shared}
        title={t('books.sources.method')}
        nameHeading={t('payments.editor.method')}
        bars={takingsBy(takings, 'method').map(({ key, amountMinor }) => ({
          id: key,
          name: t(`payments.methods.${key}`),
          value: amountMinor,
        }))}
      />
      <BarList
        {...shared}
        title={t('books.sources.category')}
        nameHeading={t('payments.editor.category')}
        bars={takingsBy(takings, 'category').map(({ key, amountMinor }) => ({
          id: key,
          name: t(`payments.categories.${key}`),
          value: amountMinor,
        }))}
      />
    </ChartCard>
  );
}
