import { peopleReport } from '@rollbook/client/reports/people';
import type { ReportRange } from '@rollbook/core/reports/spans';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '../../ui/text';
import { useClubQuery } from '../club';
import { ChartGrid } from './chart-grid';
import { ActiveChart, TurnoverChart, VisitorsChart } from './membership-charts';
import { TeachersChart } from './teachers-chart';

export function PeopleReport({ range }: { range: ReportRange }): ReactElement | null {
  const { t } = useTranslation();
  const report = useClubQuery(peopleReport, range);
  if (!report) return null;
  const { membership, teachers } = report;
  return (
    <ChartGrid>
      {membership ? <ActiveChart membership={membership} /> : <Text tone="muted">{t('reports.trainings.none')}</Text>}
      {membership && membership.total.joined + membership.total.left > 0 && <TurnoverChart membership={membership} />}
      {membership && membership.total.visitorsJoined > 0 && <VisitorsChart membership={membership} />}
      {teachers.named.length > 0 && <TeachersChart teachers={teachers} />}
    </ChartGrid>
  );
}
