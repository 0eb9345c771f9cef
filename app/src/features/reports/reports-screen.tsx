import { hasFeePlans } from '@rollbook/client/dues/accounts';
import { recordedPeriod } from '@rollbook/client/reports/queries';
import { type ReportSubject, reportSubjects } from '@rollbook/client/reports/subjects';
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
import { Row } from '../../ui/layout/stack';
import { useIsWide } from '../../ui/layout/use-is-wide';
import { PeriodPager } from '../../ui/periods/period-pager';
import { Segmented } from '../../ui/segmented';
import { space } from '../../ui/theme/tokens';
import { useClub, useClubQuery } from '../club';
import { MonthlyPdfButton, YearSummaryButton } from '../documents';
import { AttendanceReport } from './attendance-report';
import { MoneyReport } from './money-report';
import { PeopleReport } from './people-report';

const REPORTS = { attendance: AttendanceReport, people: PeopleReport, money: MoneyReport };

export function ReportsScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const isWide = useIsWide();
  const { today, club } = useClub();
  const recorded = useClubQuery(recordedPeriod);
  const keepsBooks = useClubQuery(hasFeePlans);
  const subjects = useClubQuery(reportSubjects);
  const [chosenSubject, setSubject] = useState<ReportSubject>();
  const [chosenPeriod, setPeriod] = useState<Period>();
  const [chosenGrain, setGrain] = useState<Grain>();
  const usual = usualPeriods(today, club.weekStart);
  const period = chosenPeriod ?? usual.last12Weeks;
  const grain = chosenGrain ?? suitedGrain(period);
  const title = t('reports.title');

  if (!recorded || !subjects) {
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

  const yearSummary = keepsBooks && (
    <YearSummaryButton likelyYear={yearOf(period.from < recorded.from ? today : period.from)} />
  );
  // A phone's header has room for one worded button, so the year summary stands with the money there.
  const actions = (
    <>
      {isWide && yearSummary}
      <MonthlyPdfButton month={wholeMonthOf(period)} />
    </>
  );
  // A club that has recorded something but held no session has recorded a payment.
  const likelySubject = subjects.includes('attendance') ? 'attendance' : 'money';
  const subject = subjects.find((value) => value === chosenSubject) ?? likelySubject;
  const Report = REPORTS[subject];
  // People are always counted by month.
  const grains = subject !== 'people' && (
    <Segmented<Grain>
      label={t('reports.grain')}
      value={grain}
      options={GRAINS.map((value) => ({ value, label: t(`reports.${value}.grain`) }))}
      onChange={setGrain}
    />
  );
  const toolbar = (
    <View style={isWide && styles.beside}>
      {subjects.length > 1 && (
        <Segmented<ReportSubject>
          label={t('reports.subject')}
          value={subject}
          options={subjects.map((value) => ({ value, label: t(`reports.subjects.${value}`) }))}
          onChange={setSubject}
        />
      )}
      <View style={isWide && styles.period}>
        <PeriodPager period={period} usual={usual} onChoose={setPeriod} />
      </View>
      {isWide && <View style={styles.last}>{grains}</View>}
    </View>
  );
  return (
    <Screen title={title} width="full" toolbar={toolbar} actions={actions} keepsWordsWhole>
      {!isWide && grains && (
        <Row wrap style={styles.aboveCharts}>
          <View style={styles.grains}>{grains}</View>
          {subject === 'money' && yearSummary}
        </Row>
      )}
      <Report range={{ period, grain, today, weekStart: club.weekStart }} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  beside: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.xl },
  period: { width: 340 },
  grains: { flexGrow: 1, flexShrink: 1 },
  last: { marginLeft: 'auto' },
  aboveCharts: { marginTop: -space.sm, marginBottom: -space.lg },
});
