import { recordedPeriod } from '@rollbook/client/reports/queries';
import { GRAINS, type Grain, suitedGrain } from '@rollbook/core/reports/spans';
import { type Period, yearOf } from '@rollbook/core/time/days';
import { usualPeriods, wholeMonthOf } from '@rollbook/core/time/periods';
import { useRouter } from 'expo-router';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../../ui/feedback/empty-state';
import { Screen } from '../../ui/layout/screen';
import { useIsWide } from '../../ui/layout/use-is-wide';
import { PeriodPager } from '../../ui/periods/period-pager';
import { Segmented } from '../../ui/segmented';
import { useClub, useClubQuery } from '../club';
import { MonthlyPdfButton, YearSummaryButton } from '../documents';
import { ReportCharts } from './report-charts';

export function ReportsScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const isWide = useIsWide();
  const { today, club } = useClub();
  const recorded = useClubQuery(recordedPeriod);
  const [chosenPeriod, setPeriod] = useState<Period>();
  const [chosenGrain, setGrain] = useState<Grain>();
  const usual = usualPeriods(today, club.weekStart);
  const period = chosenPeriod ?? usual.last12Weeks;
  const grain = chosenGrain ?? suitedGrain(period);
  const title = t('reports.title');

  if (!recorded) {
    return (
      <Screen title={title} width="full">
        {recorded === null && (
          <EmptyState
            icon={ChartColumn}
            title={t('reports.empty.title')}
            message={t('reports.empty.message')}
            action={{ label: t('reports.empty.action'), onPress: () => router.dismissTo('/') }}
          />
        )}
      </Screen>
    );
  }

  const pdf = <MonthlyPdfButton month={wholeMonthOf(period)} isFloating={!isWide} />;
  const actions = (
    <>
      <YearSummaryButton likelyYear={yearOf(period.from < recorded.from ? today : period.from)} />
      {isWide && pdf}
    </>
  );
  const toolbar = (
    <View style={isWide && styles.beside}>
      <View style={isWide && styles.period}>
        <PeriodPager period={period} usual={usual} onChoose={setPeriod} />
      </View>
      <Segmented<Grain>
        label={t('reports.grain')}
        value={grain}
        options={GRAINS.map((value) => ({ value, label: t(`reports.${value}.grain`) }))}
        onChange={setGrain}
      />
    </View>
  );
  return (
    <Screen title={title} width="full" toolbar={toolbar} actions={actions} fab={!isWide && pdf}>
      <ReportCharts range={{ period, grain, today, weekStart: club.weekStart }} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  beside: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  period: { width: 340, flexShrink: 1 },
});
