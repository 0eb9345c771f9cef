import { clubReport } from '@rollbook/client/reports/charts';
import { collectionOverTime, feeCollection } from '@rollbook/client/reports/collection';
import type { ReportRange } from '@rollbook/core/reports/spans';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useFormat } from '../../i18n/use-format';
import { space } from '../../ui/theme/tokens';
import { useClubQuery } from '../club';
import { ParticipantsChart, TrendChart } from './attendance-charts';
import { CollectionChart } from './collection-chart';
import { IncomeChart } from './income-chart';
import { IncomeSources } from './income-sources';
import { TrainingsChart } from './trainings-chart';

const TWO_COLUMNS_FROM = 1000;

function Cell({ children }: PropsWithChildren): ReactElement {
  const hasTwoColumns = useWindowDimensions().width >= TWO_COLUMNS_FROM;
  return <View style={[styles.cell, { width: hasTwoColumns ? '50%' : '100%' }]}>{children}</View>;
}

/** Its query starts once the other charts are drawn, so they do not wait for it. */
function CollectionCell({ range }: { range: ReportRange }): ReactNode {
  const byMonth = useClubQuery(feeCollection);
  const collection = byMonth && collectionOverTime(byMonth, range);
  return (
    collection && (
      <Cell>
        <CollectionChart collection={collection} />
      </Cell>
    )
  );
}

export function ReportCharts({ range }: { range: ReportRange }): ReactElement | null {
  const report = useClubQuery(clubReport, range, useFormat().locale);
  if (!report) return null;
  const { attendance, people, students, incomes } = report;
  const charts = [
    <ParticipantsChart key="participants" attendance={attendance} people={people} />,
    <TrendChart key="trend" attendance={attendance} />,
    <TrainingsChart key="trainings" students={students} />,
    ...incomes.map((income) => (
      <IncomeChart key={income.currency} income={income} isOnlyCurrency={incomes.length === 1} />
    )),
    ...incomes
      .filter(({ takings }) => takings.length > 0)
      .map((income) => (
        <IncomeSources key={`sources-${income.currency}`} income={income} isOnlyCurrency={incomes.length === 1} />
      )),
  ];
  return (
    <View style={styles.grid}>
      {charts.map((chart) => (
        <Cell key={chart.key}>{chart}</Cell>
      ))}
      <CollectionCell range={range} />
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.sm },
  cell: { padding: space.sm },
});
