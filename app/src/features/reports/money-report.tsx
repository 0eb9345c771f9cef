import { hasFeePlans } from '@rollbook/client/dues/accounts';
import { incomeOverTime } from '@rollbook/client/reports/charts';
import { collectionOverTime, feeCollection } from '@rollbook/client/reports/collection';
import type { ReportRange } from '@rollbook/core/reports/spans';
import type { ReactElement } from 'react';
import { useClubQuery } from '../club';
import { ChartGrid } from './chart-grid';
import { CollectionChart } from './collection-chart';
import { IncomeChart } from './income-chart';
import { IncomeSources } from './income-sources';

export function MoneyReport({ range }: { range: ReportRange }): ReactElement | null {
  const keepsBooks = useClubQuery(hasFeePlans);
  const incomes = useClubQuery(incomeOverTime, range);
  // Reads run in turn, so the slowest comes last and income does not wait for it.
  const byMonth = useClubQuery(feeCollection);
  if (!incomes) return null;
  const collection = byMonth && collectionOverTime(byMonth, range);
  const isOnlyCurrency = incomes.length === 1;
  return (
    <ChartGrid>
      {incomes.map((income) => (
        <IncomeChart key={income.currency} income={income} isOnlyCurrency={isOnlyCurrency} />
      ))}
      {incomes
        .filter(({ takings }) => keepsBooks && takings.length > 0)
        .map((income) => (
          <IncomeSources key={income.currency} income={income} isOnlyCurrency={isOnlyCurrency} />
        ))}
      {collection && <CollectionChart collection={collection} />}
    </ChartGrid>
  );
}
