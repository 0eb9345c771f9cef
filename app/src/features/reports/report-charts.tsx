import { clubReport } from '@rollbook/client/reports/charts';
import type { ReportRange } from '@rollbook/core/reports/spans';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useFormat } from '../../i18n/use-format';
import { space } from '../../ui/theme/tokens';
import { useClubQuery } from '../club';
import { ParticipantsChart, TrendChart } from './attendance-charts';
import { IncomeChart } from './income-chart';
import { TrainingsChart } from './trainings-chart';

const TWO_COLUMNS_FROM = 1000;

export function ReportCharts({ range }: { range: ReportRange }): ReactElement | null {
  const hasTwoColumns = useWindowDimensions().width >= TWO_COLUMNS_FROM;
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
  ];
  return (
    <View style={styles.grid}>
      {charts.map((chart) => (
        <View key={chart.key} style={[styles.cell, { width: hasTwoColumns ? '50%' : '100%' }]}>
          {chart}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.sm },
  cell: { padding: space.sm },
});
