import { attendanceReport } from '@rollbook/client/reports/charts';
import type { ReportRange } from '@rollbook/core/reports/spans';
import type { ReactElement } from 'react';
import { useFormat } from '../../i18n/use-format';
import { useClubQuery } from '../club';
import { ParticipantsChart, TrendChart } from './attendance-charts';
import { ChartGrid } from './chart-grid';
import { ClassesChart } from './classes-chart';
import { TrainingsChart } from './trainings-chart';

export function AttendanceReport({ range }: { range: ReportRange }): ReactElement | null {
  const report = useClubQuery(attendanceReport, range, useFormat().locale);
  if (!report) return null;
  const { attendance, people, students, classes } = report;
  return (
    <ChartGrid>
      <ParticipantsChart attendance={attendance} people={people} />
      <TrendChart attendance={attendance} />
      <TrainingsChart students={students} />
      {classes.length > 1 && <ClassesChart classes={classes} />}
    </ChartGrid>
  );
}
