import type { OverTime } from '@rollbook/client/reports/charts';
import type { AttendanceSum } from '@rollbook/core/reports/attendance';
import { SESSION_KINDS } from '@rollbook/core/tables/sessions';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';
import { TimeChart } from '../../ui/charts/time-chart';
import { useTimeAxis } from './use-time-axis';

const TEXTURES = { training: 'solid', seminar: 'stripes', competition: 'dots', other: 'bars' } as const;

interface Props {
  attendance: OverTime<AttendanceSum>;
}

export function ParticipantsChart({ attendance, people }: Props & { people: number }): ReactElement {
  const { t } = useTranslation();
  const { number } = useFormat();
  const { total, grain } = attendance;
  const kinds = SESSION_KINDS.filter((kind) => total.byKind[kind] > 0);
  const series = kinds.map((kind) => ({ label: t(`sessions.kinds.${kind}`), tone: kind, texture: TEXTURES[kind] }));
  const valuesOf = ({ byKind }: AttendanceSum): number[] => kinds.map((kind) => byKind[kind]);
  const axis = useTimeAxis(attendance, valuesOf, (sum) => [sum.participants, ...valuesOf(sum)].map(number));
  return (
    <TimeChart
      chart={{
        ...axis,
        title: t('reports.participants.title'),
        shape: 'columns',
        unit: t(`reports.${grain}.participants`),
        formatTick: number,
        series,
        columns: [t('charts.total'), ...series.map(({ label }) => label)],
      }}
      figures={[
        { value: number(total.participants), label: t('reports.participants.total', { count: total.participants }) },
        { value: number(people), label: t('reports.participants.people', { count: people }) },
      ]}
      nothing={total.sessions === 0 ? t('reports.noSessions') : undefined}
    />
  );
}

export function TrendChart({ attendance }: Props): ReactElement {
  const { t } = useTranslation();
  const { number } = useFormat();
  const { total } = attendance;
  const axis = useTimeAxis(
    attendance,
    ({ average }) => [average],
    ({ average, sessions }) => [average, sessions].map(number),
  );
  return (
    <TimeChart
      chart={{
        ...axis,
        title: t('reports.trend.title'),
        shape: 'line',
        unit: t('reports.trend.unit'),
        formatTick: number,
        series: [{ label: t('reports.trend.average'), tone: 'ink' }],
        columns: [t('reports.trend.average'), t('reports.trend.sessions')],
      }}
      figures={[
        { value: number(total.average), label: t('reports.trend.perSession') },
        { value: number(total.sessions), label: t('reports.trend.held', { count: total.sessions }) },
      ]}
      nothing={total.sessions === 0 ? t('reports.noSessions') : undefined}
    />
  );
}
